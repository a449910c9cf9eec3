import * as fc from 'fast-check';

import { renderReport, selectPaper } from '@/reports/document';
import { calculateTrajectory } from '@/trajectory/calculate';
import { createBasicKmz, createDetailedKmz } from '@/trajectory/exports/kmz';
import { createTrajectoryReport } from '@/trajectory/exports/report';

import { createNumberArbitrary } from '../support/arbitraries';
import { createExportContext, createTrajectoryInput, ENGLISH, FRENCH } from '../support/inputs';
import { readKmz } from '../support/readKmz';

function calculateEastward(fields: Record<string, unknown> = {}) {
  return calculateTrajectory(
    createTrajectoryInput({ durationH: 10, currentSpeedKn: 1, currentToDeg: 90, ...fields }),
  );
}

it('writes one doc.kml with lon,lat and a decimal point, also in French', async () => {
  const { entryNames, features } = readKmz(
    createBasicKmz(await calculateEastward(), createExportContext({ formatter: FRENCH })),
  );
  expect(entryNames).toEqual(['doc.kml']);
  expect(features[1]?.geometry).toEqual({ type: 'Point', coordinates: [-4.764298, 45] });
});

it('splits a track at the date line, inside one placemark', async () => {
  const outcome = await calculateEastward({ lat: 0, lon: 179.5, durationH: 1, currentSpeedKn: 60 });
  expect(
    readKmz(createBasicKmz(outcome, createExportContext())).features[2]?.geometry,
  ).toMatchObject({
    geometries: [
      {
        coordinates: [
          [179.5, 0],
          [180, 0],
        ],
      },
      {
        coordinates: [
          [-180, 0],
          [-179.5, 0],
        ],
      },
    ],
  });
});

it('strips control characters from a name and keeps the rest as text', async () => {
  const context = createExportContext({ name: ']]></name>\u0000 & 🛢\ud83d' });
  expect(readKmz(createBasicKmz(await calculateEastward(), context)).name).toBe(']]></name> & 🛢');
});

it('describes the landfall at the end point, which keeps its position', async () => {
  const outcome = await calculateEastward({ lon: -1.35 });
  const end = readKmz(createBasicKmz(outcome, createExportContext())).features[1];
  expect(end?.properties?.description).toMatch(/beyond the shore.*Reaches the shore at about H\+6/);
  expect(end?.geometry).toMatchObject({ coordinates: [-1.114298, 45] });
});

it('time-stamps each hourly position in the detailed KMZ', async () => {
  const { features } = readKmz(
    createDetailedKmz(await calculateEastward({ durationH: 1.5 }), createExportContext()),
  );
  expect(features.flatMap(({ properties }) => properties?.timestamp ?? [])).toEqual([
    '2027-01-07T22:00:00Z',
    '2027-01-07T23:00:00Z',
    '2027-01-07T23:30:00Z',
  ]);
});

it('exports finite numbers for any drift that the form allows', async () => {
  const createExtremeArbitrary = (min: number, max: number) =>
    fc.oneof(fc.constantFrom(min, max), createNumberArbitrary(min, max));
  const fields = fc.record({
    lat: createExtremeArbitrary(-90, 90),
    lon: createExtremeArbitrary(-180, 180),
    durationH: createExtremeArbitrary(0.5, 240),
    currentSpeedKn: createExtremeArbitrary(0, 100),
    currentToDeg: createExtremeArbitrary(0, 359.9),
  });
  await fc.assert(
    fc.asyncProperty(fields, async (drift) => {
      const outcome = await calculateEastward(drift);
      const html = renderReport(
        createTrajectoryReport(outcome, ENGLISH),
        createExportContext(),
        selectPaper('FR'),
      );
      const kml = new TextDecoder().decode(createDetailedKmz(outcome, createExportContext()));
      expect(
        /NaN|Infinity|undefined|<coordinates><|<MultiGeometry><\//.exec(html + kml)?.[0],
      ).toBeUndefined();
    }),
    { numRuns: 40 },
  );
});
