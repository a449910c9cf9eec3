import { calculateTrajectory } from '@/trajectory/calculate';
import { createRestartInput } from '@/trajectory/restart';
import { trajectoryInputSchema } from '@/trajectory/schema';

import changing from '../fixtures/drift-changing.json';
import openDrift from '../fixtures/drift-opendrift.json';
import steady from '../fixtures/drift-steady.json';
import { measureGreatCircleNm } from '../support/distance';
import { createTrajectoryInput } from '../support/inputs';

async function calculateResult(fields: Parameters<typeof createTrajectoryInput>[0]) {
  return (await calculateTrajectory(createTrajectoryInput(fields))).result;
}

it.each(steady.cases)('matches the rhumb line: $name', async ({ expected, ...fields }) => {
  const result = await calculateResult(fields);
  expect(result.driftKn).toBeCloseTo(expected.driftKn, 4);
  expect(result.headingDeg).toBeCloseTo(expected.headingDeg, 2);
  expect(result.distanceNm).toBeCloseTo(expected.distanceNm, 3);
  expect(Math.abs(result.endLat - expected.endLat)).toBeLessThan(0.0001);
  expect(Math.abs(result.endLon - expected.endLon)).toBeLessThan(0.0001);
});

it.each(changing.cases)(
  'matches a 10-second integration: $name',
  async ({ expected, ...fields }) => {
    const result = await calculateResult(fields);
    expect(Math.abs(result.endLat - expected.endLat)).toBeLessThan(0.001);
    expect(Math.abs(result.endLon - expected.endLon)).toBeLessThan(0.001);
  },
);

it.each(openDrift.cases)('matches OpenDrift: $name', async ({ expected, ...fields }) => {
  const { endLat, endLon } = await calculateResult(fields);
  const errorNm = measureGreatCircleNm(
    { lat: endLat, lon: endLon },
    { lat: expected.endLat, lon: expected.endLon },
  );
  expect(errorNm).toBeLessThan(0.005 * expected.pathNm + 10 / 1852);
});

it('ends a part of an hour with a short step', async () => {
  const { track } = await calculateResult({ durationH: 2.25 });
  expect(track.map(({ t }) => t)).toEqual([0, 1, 2, 2.25]);
});

it('clamps the start and every step to 89.9°', async () => {
  const { track } = await calculateResult({
    lat: 90,
    currentSpeedKn: 5,
    currentToDeg: 0,
    durationH: 2,
  });
  expect(track.map(({ lat }) => lat)).toEqual([89.9, 89.9, 89.9]);
});

it('travels 2/π of the peak rate over a tidal cycle, and makes nothing good', async () => {
  const result = await calculateResult({
    durationH: 12.42,
    tide: { floodToDeg: 80, peakKn: 3, peakAtH: 2 },
  });
  expect(result.distanceNm).toBeCloseTo((2 / Math.PI) * 3 * 12.42, 1);
  expect(result.driftKn).toBeLessThan(0.001);
});

it.each([false, true])(
  'ends at the same place after a restart when isBackward is %s',
  async (isBackward) => {
    const input = createTrajectoryInput({ ...changing.cases[0], isBackward });
    const { result } = await calculateTrajectory(input);

    const restart = await calculateTrajectory(
      trajectoryInputSchema.parse(createRestartInput(input, result.track[17]!)),
    );

    expect(restart.result.endLat).toBeCloseTo(result.endLat, 5);
    expect(restart.result.endLon).toBeCloseTo(result.endLon, 5);
  },
);

it.each([
  { durationH: 0.4 },
  { durationH: 241 },
  { lat: 90.1 },
  { lon: -180.1 },
  { windagePct: 11 },
  { windSpeedKn: 101, windFromDeg: 0 },
  { windSpeedKn: 5, windFromDeg: null },
  { currentSpeedKn: 1, currentToDeg: 359.95 },
])('refuses %j', (fields) => {
  expect(trajectoryInputSchema.safeParse({ ...createTrajectoryInput(), ...fields }).success).toBe(
    false,
  );
});
