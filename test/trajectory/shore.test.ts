import { calculateTrajectory } from '@/trajectory/calculate';
import { listFlipsAtSea } from '@/trajectory/shore/landfall';
import { loadShoreline } from '@/trajectory/shore/shoreline';

import { cases } from '../fixtures/shore.json';
import { measureGreatCircleNm } from '../support/distance';
import { createTrajectoryInput } from '../support/inputs';

async function assessShoreOf(fields: Record<string, unknown>) {
  return (await calculateTrajectory(createTrajectoryInput(fields))).result.shore;
}

it.each(cases.filter(({ expected }) => expected))(
  'lands within 1 nmi of GSHHG: $name',
  async ({ expected, ...fields }) => {
    const { status, contact } = await assessShoreOf(fields);
    expect(status).toBe('landfall');
    expect(measureGreatCircleNm(contact!, expected!)).toBeLessThan(1);
  },
);

it.each(cases.filter(({ expected }) => !expected))('stays at sea: $name', async (fields) => {
  expect(await assessShoreOf(fields)).toEqual({
    status: 'clear',
    contact: null,
    spreadContactT: null,
  });
});

it('times the spread by its fastest assumption', async () => {
  // The Landes coast is straight, and the spread holds 1.5 times the current.
  const { contact, spreadContactT } = await assessShoreOf({
    lat: 45,
    lon: -1.6,
    currentSpeedKn: 1,
    currentToDeg: 96,
  });
  expect(spreadContactT! / contact!.t).toBeCloseTo(1 / 1.5, 1);
});

it.each([
  ['Ouessant', 48.465, -5.08],
  ['Molène', 48.396, -4.96],
  ['Paris', 48.85, 2.35],
  ['Antarctica', -85, 10],
  ['Taveuni, on the date line', -16.85, 180],
])('knows that %s is land', async (_name, lat, lon) => {
  expect((await loadShoreline()).isLand({ lat, lon })).toBe(true);
});

it.each([
  ['the Caspian Sea', 42, 50.5],
  ['the Río de la Plata', -34.8, -57.3],
  ['the North Pole', 90, 0],
  ['a corner of four tiles', 44, -2],
  ['the Black Sea', 43, 34],
])('knows that %s is sea', async (_name, lat, lon) => {
  expect((await loadShoreline()).isLand({ lat, lon })).toBe(false);
});

it.each([
  ['Sein', 48.038, -4.855],
  ['the Chandeleur Islands', 29.9, -88.83],
])('keeps the shore of %s', async (_name, lat, lon) => {
  expect(
    (await loadShoreline()).listSegments([lon - 0.02, lat - 0.02, lon + 0.02, lat + 0.02]),
  ).not.toEqual([]);
});

it('finds no shore along the borders and tile edges of central Europe', async () => {
  expect((await loadShoreline()).listSegments([5, 46.5, 20, 50.5])).toEqual([]);
});

it('does not miss a thin island between two hourly positions', async () => {
  const input = createTrajectoryInput({
    lat: 29.9,
    lon: -88.7,
    durationH: 1,
    currentSpeedKn: 14,
    currentToDeg: 270,
  });
  const { result, shoreline } = await calculateTrajectory(input);
  expect(result.track.map(shoreline.isLand)).toEqual([false, false]);
  expect(result.shore.contact?.lon).toBeCloseTo(-88.83, 1);
});

it.each([
  ['Marseille', 43.33, 5.35, 250],
  ['Le Havre', 49.485, 0.11, 280],
  ['Cherbourg', 49.645, -1.62, 0],
])('does not strand a slick that leaves the port of %s', async (_name, lat, lon, currentToDeg) => {
  expect(
    (await assessShoreOf({ lat, lon, durationH: 4, currentSpeedKn: 1, currentToDeg })).status,
  ).toBe('clear');
});

it('gives no landfall time to a source in a port that drifts landward', async () => {
  expect(
    (await assessShoreOf({ lat: 43.33, lon: 5.36, currentSpeedKn: 1, currentToDeg: 70 })).status,
  ).toBe('inshore');
});

it('finds the shore from near the pole', async () => {
  const { contact } = await assessShoreOf({
    lat: 89.9,
    lon: -35,
    durationH: 240,
    currentSpeedKn: 2,
    currentToDeg: 180,
  });
  // Cape Morris Jesup is at 83.6°N.
  expect(contact?.lat).toBeCloseTo(83.6, 0);
});

it('offers only the hemisphere flips that lie at sea', async () => {
  expect(listFlipsAtSea(await loadShoreline(), { lat: 20, lon: 20 })).toEqual([
    { lat: 20, lon: -20 },
  ]);
});
