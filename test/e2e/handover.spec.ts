import { readKmz } from '../support/readKmz';
import type { AppDriver } from './support/appDriver';
import { expect, readPdfPages, test } from './support/fixtures';
import {
  CURRENT_ONLY_DRIFT,
  enterVessels,
  METRIC_FLEET,
  OUESSANT_DRIFT,
  planSprayingOfFlight,
  saveOneRecordOfEachKind,
} from './support/scenarios';

async function saveLinkedOperation(app: AppDriver) {
  await planSprayingOfFlight(app);
  await enterVessels(app, METRIC_FLEET);
  await app.saveRecord();
}

async function backUpRecords(app: AppDriver): Promise<string> {
  await app.tap('tab.settings');
  return (await app.shareFile('action.backUp')).bytes.toString();
}

test('restores every record and link from a backup', async ({ app }) => {
  await saveOneRecordOfEachKind(app);
  await saveLinkedOperation(app);
  const backup = await backUpRecords(app);
  await app.deleteAllData();
  await app.pickImportFile(backup);
  await app.expectTexts({ dialog: /Add 5 records\?/ });
  await app.tap('action.confirm');
  await app.expectTexts({ toast: /5 records imported/ });
  await app.launch();
  expect(JSON.parse(await backUpRecords(app)).records).toEqual(JSON.parse(backup).records);
});

test('adds nothing from a file whose records are already there', async ({ app }) => {
  await saveOneRecordOfEachKind(app);
  await app.pickImportFile(await backUpRecords(app));
  await app.expectTexts({ dialog: /Nothing to add.*3 records are already here/ });
});

test('names the cause when a file is refused', async ({ app }) => {
  await app.tap('tab.settings');
  await app.pickImportFile('{"type":"FeatureCollection"}');
  await app.expectTexts({ 'dialog.message': 'It is not a Sillage file. Nothing was changed.' });
});

test('names the record and the field that make a file invalid', async ({ app }) => {
  await saveLinkedOperation(app);
  await app.pickImportFile((await backUpRecords(app)).replace('"swathM":18', '"swathM":0'));
  await app.expectTexts({
    'dialog.message': /record 1 of Dispersant has no valid “vessels\.1\.swathM”/,
  });
});

test('shares an operation together with its quantification', async ({ app }) => {
  await saveLinkedOperation(app);
  const { records } = JSON.parse((await app.shareFile('action.shareRecord')).bytes.toString());
  expect(records.dispersant).toMatchObject([{ linkedQuantId: records.quantify[0].id }]);
});

test('marks an exercise in every export and in the list', async ({ app }) => {
  const mark = 'EXERCISE / EXERCICE';
  await app.openNewEditor('trajectory', OUESSANT_DRIFT);
  await app.calculate();
  await app.tap('isExercise');
  for (const pageText of await readPdfPages(app)) expect(pageText).toContain(mark);
  expect(readKmz((await app.shareFile('action.exportKmz')).bytes).name).toContain(mark);
  expect((await app.shareFile('action.shareSummary')).bytes.toString()).toContain(mark);
  await app.saveAndClose();
  await app.expectTexts({ 'record.row': /Exercise/ });
});

test('exports in another language without changing that of the app', async ({ app }) => {
  await app.openNewEditor('trajectory', CURRENT_ONLY_DRIFT);
  await app.calculate();
  await app.tap('exportLanguage.fr');
  expect((await app.shareFile('action.shareSummary')).bytes.toString()).toContain(
    'Vitesse de dérive : 1,0 nd',
  );
  await app.expectTexts({ 'action.calculate': 'Calculate' });
});

test('keeps a name and an operator that look like markup as text', async ({ app }) => {
  const name = 'Été <b>A & B</b> 1/2';
  await app.tap('tab.settings', 'language.fr');
  await app.fillFields({ operatorName: '<i>PC</i>' });
  await app.openNewEditor('trajectory', { ...CURRENT_ONLY_DRIFT, name });
  await app.calculate();
  const kmz = await app.shareFile('action.exportKmz');
  expect(kmz.name).toMatch(/^Ete-b-A-B-b-1-2_\w+\.kmz$/);
  expect(readKmz(kmz.bytes).name).toBe(name);
  expect((await readPdfPages(app))[0]).toMatch(new RegExp(`${name}.*<i>PC</i>`));
});
