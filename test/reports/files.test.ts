import { crc32 } from 'node:zlib';

import { selectPaper } from '@/reports/document';
import { createFileName } from '@/reports/fileName';
import { createZip } from '@/reports/zip';

import { START_UTC } from '../support/inputs';

it.each([
  ['Été [1/2] | nœud', 'Ete-1-2-noeud'],
  ['../../settings', 'settings'],
  ['油', 'Sillage'],
])('names the export of %j %s', (title, stem) => {
  expect(createFileName(title, START_UTC, '.pdf')).toBe(`${stem}_20270107T2200Z.pdf`);
});

it('writes the CRC-32 that zlib computes', () => {
  expect(new DataView(createZip('doc.kml', 'Dérive').buffer).getUint32(14, true)).toBe(
    crc32('Dérive'),
  );
});

it('prints on Letter in the US and Canada, and on A4 elsewhere', () => {
  expect(['US', 'CA', 'FR', null].map((regionCode) => selectPaper(regionCode).width)).toEqual([
    612, 612, 595, 595,
  ]);
});
