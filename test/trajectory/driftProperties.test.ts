import { polygonContains } from 'd3-polygon';
import * as fc from 'fast-check';

import { addHours } from '@/measure/time';
import { forecastDrift } from '@/trajectory/drift/forecast';
import { measureSpread, outlinePositions } from '@/trajectory/drift/spread';
import { fillDirections } from '@/trajectory/schema';

import { createNumberArbitrary } from '../support/arbitraries';
import { measureGreatCircleNm } from '../support/distance';
import { createTrajectoryInput } from '../support/inputs';

const direction = createNumberArbitrary(0, 359.9);
const conditions = fc.record({
  windSpeedKn: createNumberArbitrary(1, 60),
  windFromDeg: direction,
  currentSpeedKn: createNumberArbitrary(0.2, 3),
  currentToDeg: direction,
});
const scenario = fc.record({
  lat: createNumberArbitrary(-65, 65),
  lon: createNumberArbitrary(-180, 180),
  durationH: fc.integer({ min: 1, max: 96 }),
  windagePct: createNumberArbitrary(0, 10),
  tide: fc.option(
    fc.record({
      floodToDeg: direction,
      peakKn: createNumberArbitrary(0, 6),
      peakAtH: fc.integer({ min: -12, max: 12 }),
    }),
  ),
});

/** An input with one change, at any hour inside its duration. */
const changingInput = fc
  .tuple(scenario, conditions, conditions, createNumberArbitrary(0.01, 0.99))
  .map(([fields, first, second, fraction]) =>
    createTrajectoryInput({
      ...fields,
      ...first,
      changes: [{ atH: fields.durationH * fraction, ...second }],
    }),
  );

it('is not altered by a change that repeats the conditions', () => {
  fc.assert(
    fc.property(changingInput, (input) => {
      const repeated = forecastDrift({
        ...input,
        changes: [{ ...input, atH: input.changes[0]!.atH }],
      });
      expect(
        measureGreatCircleNm(repeated.end, forecastDrift({ ...input, changes: [] }).end),
      ).toBeLessThan(1e-6);
    }),
  );
});

it('returns to the start when run backward from the end', () => {
  fc.assert(
    fc.property(changingInput, (input) => {
      const { lat, lon } = forecastDrift(input).end;
      const change = input.changes[0]!;
      const backward = forecastDrift({
        ...input,
        ...fillDirections(change),
        lat,
        lon,
        isBackward: true,
        startUtc: addHours(input.startUtc, input.durationH),
        changes: [{ ...input, atH: input.durationH - change.atH }],
      });
      expect(measureGreatCircleNm(backward.end, input)).toBeLessThan(1e-6);
    }),
  );
});

it('lies inside the outline of its extreme assumptions', () => {
  fc.assert(
    fc.property(changingInput, (input) => {
      const { end } = forecastDrift(input);
      expect(polygonContains(outlinePositions(end.extremes), [end.lon, end.lat])).toBe(true);
    }),
  );
});

it('spreads a 10 nmi current by 50% along and 25% across, each way', () => {
  const { start, end } = forecastDrift(
    createTrajectoryInput({ lat: 0, durationH: 10, currentSpeedKn: 1, currentToDeg: 90 }),
  );
  expect(measureSpread(start, end)).toEqual({
    alongNm: expect.closeTo(10),
    acrossNm: expect.closeTo(5),
  });
});

it('spreads 100 nmi of wind from 1% to the user’s 6%, and by 20° each way', () => {
  const input = createTrajectoryInput({
    lat: 0,
    durationH: 10,
    windSpeedKn: 10,
    windFromDeg: 270,
    windagePct: 6,
  });
  const { start, end } = forecastDrift(input);
  const radians = Math.PI / 9;
  expect(measureSpread(start, end)).toEqual({
    alongNm: expect.closeTo(6 - Math.cos(radians)),
    acrossNm: expect.closeTo(12 * Math.sin(radians)),
  });
});
