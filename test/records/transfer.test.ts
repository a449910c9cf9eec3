import * as fc from 'fast-check';
import { set } from 'react-hook-form';

import { createStorage } from '@/device/storage';
import { RECORD_KINDS } from '@/recordKinds';
import { readArchive } from '@/records/archive';
import { loadAllRecords } from '@/records/transfer';

import { createArchiveText, importText } from '../support/importText';
import {
  createDispersantInput,
  createQuantifyInput,
  createRecord,
  createTrajectoryInput,
} from '../support/inputs';
import { MemoryFileStore } from '../support/memoryFileStore';

const FLIGHT = createRecord('flight', {
  ...createQuantifyInput({ name: 'Été' }),
  result: { minM3: 1 },
});
const RECORDS = {
  trajectory: [
    createRecord('drift', {
      ...createTrajectoryInput({ durationH: 1, tide: { floodToDeg: 9, peakKn: 1, peakAtH: 0 } }),
      result: {},
    }),
  ],
  quantify: [FLIGHT],
  dispersant: [createRecord('plan', createDispersantInput({ linkedQuantId: 'flight' }))],
};
const ARCHIVE = createArchiveText(RECORDS);
const EDITED_ARCHIVE = createArchiveText({ ...RECORDS, quantify: [{ ...FLIGHT, dorN: 10 }] });

/** Imports `texts` in turn, and returns the last response and the records found after a restart. */
async function importAndRestart(...texts: string[]) {
  const files = new MemoryFileStore();
  const storage = createStorage(files);
  let response;
  for (const text of texts) response = await importText(storage, text);
  return {
    response,
    records: await loadAllRecords(createStorage(files), RECORD_KINDS),
    fileNames: [...files.disk.keys()],
  };
}

it('works each result out again', async () => {
  expect((await importAndRestart(ARCHIVE)).records?.quantify).toMatchObject([
    { result: { minM3: 92.7488 } },
  ]);
});

it.each([
  ['times in another zone', ARCHIVE.replaceAll('T22:00:00.000Z', ' 23:30:00+01:30')],
  ['a byte-order mark', `\ufeff${ARCHIVE}`],
  [
    'tabs and Windows line ends',
    `${JSON.stringify(JSON.parse(ARCHIVE), null, '\t')}\n\n`.replaceAll('\n', '\r\n'),
  ],
])('imports a file with %s alike', async (_name, text) => {
  expect(await importAndRestart(text)).toEqual(await importAndRestart(ARCHIVE));
});

it('keeps a different record with the same id as a copy, and moves its links with it', async () => {
  expect((await importAndRestart(ARCHIVE, EDITED_ARCHIVE)).records).toMatchObject({
    quantify: [
      { id: 'flight-copy1', name: 'Été (copy)', dorN: 10 },
      { id: 'flight', name: 'Été', dorN: 20 },
    ],
    dispersant: [{ linkedQuantId: 'flight-copy1' }, { linkedQuantId: 'flight' }],
  });
});

it('adds nothing on a second import, also of copies', async () => {
  const once = await importAndRestart(ARCHIVE, EDITED_ARCHIVE);
  expect(
    (await importAndRestart(ARCHIVE, EDITED_ARCHIVE, EDITED_ARCHIVE, ARCHIVE)).records,
  ).toEqual(once.records);
});

it.each([
  ['notOurs', ''],
  ['notOurs', '[1, 2]'],
  ['damaged', ARCHIVE.slice(0, -20)],
  ['damaged', createArchiveText({ trajectory: 5 })],
  ['newerVersion', createArchiveText(RECORDS, 2)],
  [
    'invalidRecord',
    createArchiveText({ ...RECORDS, dispersant: [{ ...RECORDS.dispersant[0], dorN: 0 }] }),
  ],
])('refuses a file as %s and writes nothing', async (response, text) => {
  expect(await importAndRestart(text)).toMatchObject({ response, fileNames: [] });
});

it('refuses a file over 50 MB without reading it', async () => {
  const readBytes = jest.fn();
  expect(await readArchive({ byteCount: 50_000_001, readBytes })).toBe('tooLarge');
  expect(readBytes).not.toHaveBeenCalled();
});

function listPaths(value: unknown): string[] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    key,
    ...listPaths(child).map((path) => `${key}.${path}`),
  ]);
}

it('either refuses a mutated file or stores records that load undamaged', async () => {
  const replacement = fc.oneof(fc.jsonValue({ maxDepth: 1 }), fc.double(), fc.nat(400));
  const mutatedValue = fc
    .tuple(fc.constantFrom(...listPaths(JSON.parse(ARCHIVE))), replacement)
    .map(([path, value]) => {
      const archive = JSON.parse(ARCHIVE);
      set(archive, path, value);
      return JSON.stringify(archive);
    });
  const mutatedText = fc
    .tuple(fc.nat(ARCHIVE.length), fc.string({ maxLength: 2 }))
    .map(([index, text]) => ARCHIVE.slice(0, index) + text + ARCHIVE.slice(index + 1));

  await fc.assert(
    fc.asyncProperty(fc.oneof(mutatedValue, mutatedText), async (text) => {
      // JSON stores NaN as null, which the loader would quarantine.
      expect((await importAndRestart(text)).fileNames.join()).not.toContain('damaged');
    }),
  );
});
