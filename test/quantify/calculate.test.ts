import { quantifyOil } from '@/quantify/calculate';
import { BONN_CODES } from '@/quantify/codes';
import { slickSchema } from '@/quantify/slick';

import { createQuantifyInput, createSlick } from '../support/inputs';

function quantifySlick(coverages: number[]) {
  return quantifyOil(createQuantifyInput({ slicks: [createSlick({ areaKm2: 1 }, coverages)] }));
}

it.each([
  [[100], 0.04, 0.3, false],
  [[0, 100], 0.3, 5, false],
  [[0, 0, 100], 5, 50, false],
  [[0, 0, 0, 100], 50, 200, false],
  [[0, 0, 0, 0, 100], 200, 200, true],
])('gives the Bonn range for 1 km² with coverages %j', (coverages, min, max, isOpenEnded) => {
  expect(quantifySlick(coverages).allOil.volumeM3).toEqual({ min, max, isOpenEnded });
});

it('quantifies a three-slick flight', () => {
  expect(quantifyOil(createQuantifyInput())).toMatchObject({
    result: {
      minM3: 92.7488,
      maxM3: 323.056,
      dispMinM3: expect.closeTo(4.63744, 9),
      dispMaxM3: expect.closeTo(16.1528, 9),
    },
    thickOil: { areaKm2: 0.96, volumeM3: { min: 80.4, max: 192 } },
  });
});

it('keeps the whole flight’s area and coverages in the record', () => {
  const { totalAreaKm2, codes } = createQuantifyInput();
  expect(totalAreaKm2).toBe(14.8);
  expect(codes.map(({ coveragePct }) => (totalAreaKm2 * coveragePct) / 100)).toEqual(
    [7.52, 4.16, 2.16, 0.744, 0.216].map((areaKm2) => expect.closeTo(areaKm2, 9)),
  );
});

it('sets the share of the area against the share of the minimum volume', () => {
  expect(quantifySlick([0, 0, 40, 10]).codes[1]).toMatchObject({
    areaSharePct: 20,
    volumeSharePct: expect.closeTo(500 / 7),
  });
});

it('counts an area without coverage as water', () => {
  expect(quantifySlick([])).toMatchObject({ result: { minM3: 0, maxM3: 0 }, codes: [] });
});

it.each([
  [[60.2, 20.1, 19.7], true],
  [[60.2, 20.1, 19.71], false],
  [[120], false],
  [[-1], false],
])('validates the coverages %j as %s', (coverages, isValid) => {
  expect(slickSchema.safeParse(createSlick({ areaKm2: 1 }, coverages)).success).toBe(isValid);
});

it('refuses a minimum thickness above its maximum', () => {
  const codes = BONN_CODES.map((entry) => ({ ...entry, minUm: 10 }));
  expect(() => createQuantifyInput({ codes })).toThrow('minAboveMax');
});
