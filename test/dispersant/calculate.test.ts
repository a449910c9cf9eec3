import * as fc from 'fast-check';

import { planOperation } from '@/dispersant/calculate';
import { listPlanWarnings } from '@/dispersant/figures';
import { createLinkFields, listThicknessBases } from '@/dispersant/thicknessBasis';
import { summarizeForSpraying } from '@/quantify/calculate';

import { createNumberArbitrary } from '../support/arbitraries';
import {
  createDispersantInput,
  createQuantifyInput,
  createVessel,
  ENGLISH,
} from '../support/inputs';

const FLIGHT = { id: 'flight', summary: summarizeForSpraying(createQuantifyInput()) };

function planFleet(vessels: object[], fields: object = {}) {
  return planOperation(createDispersantInput({ ...fields, vessels: vessels.map(createVessel) }));
}

const planOneVessel = (vessel: object, fields?: object) => planFleet([vessel], fields).vessels[0]!;

const target = fc.record({
  dorN: createNumberArbitrary(5, 100),
  thicknessUm: createNumberArbitrary(20, 2000),
});
const swath = createNumberArbitrary(2, 60);

it('works out every figure of a vessel', () => {
  // 30 m × 5 kn × 30.867 is 4630.05 m²/min.
  expect(planOneVessel({ tankL: 1000, sprayHours: 2 })).toMatchObject({
    pumpLpm: expect.closeTo(23.15025, 5),
    doseLpha: expect.closeTo(50, 5),
    enduranceMin: expect.closeTo(43.196, 3),
    areaHa: expect.closeTo(55.5606, 4),
    oilTreatedM3: expect.closeTo(55.5606, 4),
    dispersantM3: expect.closeTo(2.77803, 5),
    tankLoadCount: expect.closeTo(2.77803, 5),
  });
});

it('returns the first speed after solving the pump rate and then the speed', () => {
  fc.assert(
    fc.property(target, swath, createNumberArbitrary(1, 20), (fields, swathM, speedKn) => {
      const { pumpLpm } = planOneVessel({ swathM, speedKn }, fields);
      expect(
        planOneVessel({ swathM, pumpLpm, speedKn: null, solveFor: 'speed' }, fields).speedKn,
      ).toBeCloseTo(speedKn, 9);
    }),
  );
});

it('suggests a speed at which the pump is within its capacity', () => {
  fc.assert(
    fc.property(
      target,
      swath,
      createNumberArbitrary(0.1, 0.99),
      (fields, swathM, capacityShare) => {
        const pumpLpm = planOneVessel({ swathM, speedKn: 10 }, fields).pumpLpm * capacityShare;
        const { workableSpeedKn } = planOneVessel({ swathM, speedKn: 10, pumpLpm }, fields);
        expect(
          planOneVessel({ swathM, speedKn: workableSpeedKn, pumpLpm }, fields).isOverCapacity,
        ).toBe(false);
      },
    ),
  );
});

it.each([
  [1.9, true],
  [2, false],
  [15, false],
  [15.1, true],
])('flags %d kn as unusual: %s', (speedKn, isSpeedUnusual) => {
  expect(planOneVessel({ speedKn }).isSpeedUnusual).toBe(isSpeedUnusual);
});

it('names the vessels that the totals leave out', () => {
  expect(listPlanWarnings(planFleet([{ sprayHours: 2 }, { name: 'Tug' }, {}]), ENGLISH)).toEqual([
    'Left out of the totals for lack of spraying hours: Tug, Vessel 3.',
  ]);
});

it('ignores a last row that was left blank', () => {
  expect(planFleet([{}, { swathM: null, speedKn: null }]).vessels).toHaveLength(1);
});

it('sets the dispersant used against the stock', () => {
  expect(planFleet([{ sprayHours: 2 }], { stockL: 2000 }).stock).toEqual({
    balanceL: expect.closeTo(-778.03),
    treatableOilM3: 40,
  });
});

it('offers the minimum and maximum of codes 4 and 5, and the mean of all oil', () => {
  expect(listThicknessBases(FLIGHT.summary).map(({ thicknessUm }) => thicknessUm)).toEqual([
    83.75,
    200,
    expect.closeTo(207.9024 / 14.8),
  ]);
});

it('says when the fleet could treat more than the thick oil that is there', () => {
  const getExcess = (sprayHours: number) =>
    planFleet([{ sprayHours }], createLinkFields(FLIGHT)).slick?.exceededOilM3;
  // The vessel covers the 0.96 km² in 3.46 h.
  expect([getExcess(3.4), getExcess(3.5)]).toEqual([null, 80.4]);
});

it('limits the share of the slick treated to what the stock can treat', () => {
  const { slick } = planFleet([{ sprayHours: 10 }], { ...createLinkFields(FLIGHT), stockL: 1000 });
  expect(slick?.treatedPct).toEqual({
    min: expect.closeTo(2000 / 323.056),
    max: expect.closeTo(2000 / 92.7488),
  });
});
