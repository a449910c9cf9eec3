import type { AppDriver } from './support/appDriver';
import { expect, test } from './support/fixtures';
import { CURRENT_ONLY_DRIFT } from './support/scenarios';
import { readStoredFile, writeStoredFiles } from './support/storedFiles';

async function saveTrajectory(app: AppDriver, name: string) {
  await app.openNewEditor('trajectory', { ...CURRENT_ONLY_DRIFT, name });
  await app.calculate();
  await app.saveAndClose();
}

test('reopens a record with its result after a restart', async ({ app }) => {
  await saveTrajectory(app, 'Biscay');
  await app.launch();
  await app.tap('tab.trajectory', 'record.row');
  await app.expectValues({ name: 'Biscay', currentSpeedKn: '1' });
  await app.expectTexts({ 'result.end': '45.0000, -4.7643' });
});

test('deletes a record by swiping, after confirmation', async ({ app, page }) => {
  await saveTrajectory(app, 'Biscay');
  const { y } = (await app.locate('record.row').boundingBox())!;
  await page.mouse.move(300, y + 70);
  await page.mouse.down();
  await page.mouse.move(100, y + 70, { steps: 10 });
  await page.mouse.up();
  await app.tap('action.delete', 'action.confirm');
  await expect(page.getByText('No trajectory yet')).toBeVisible();
});

test('lists a duplicate first', async ({ app }) => {
  await saveTrajectory(app, 'Biscay');
  await app.tap('record.menu', 'action.duplicate');
  await expect(app.locate('record.row')).toContainText(['Biscay (copy)', 'Biscay']);
});

test('searches a long list whatever the case and accents', async ({ app }) => {
  for (const name of ['Été', 'A', 'B', 'C', 'D', 'F']) await saveTrajectory(app, name);
  await app.fillFields({ 'records.search': 'ETE' });
  await expect(app.locate('record.row')).toHaveText([/Été/]);
});

test('asks before leaving unsaved edits', async ({ app }) => {
  await app.openNewEditor('trajectory', { name: 'Unsaved' });
  await app.tap('action.back', 'action.cancel');
  await app.expectValues({ name: 'Unsaved' });
  await app.tap('action.back', 'action.confirm');
  await expect(app.page.getByText('No trajectory yet')).toBeVisible();
  await expect(app.locate('action.resumeDraft')).toHaveCount(0);
});

test('offers unsaved text back after a restart', async ({ app, page }) => {
  await app.openNewEditor('trajectory', { name: 'Half done', windSpeedKn: '1.2.' });
  await expect.poll(() => readStoredFile(page, 'drafts.json')).toContain('1.2.');
  await app.launch();
  await app.tap('action.resumeDraft');
  await app.expectValues({ name: 'Half done', windSpeedKn: '1.2.' });
});

test('reports a damaged file and loads its backup', async ({ app, page }) => {
  await saveTrajectory(app, 'First');
  await saveTrajectory(app, 'Second');
  await writeStoredFiles(page, { 'trajectory.json': '{"version":1,"da' });
  await app.launch();
  await app.tap('tab.trajectory');
  await app.expectTexts({ 'storage.damaged': /damaged/, 'record.row': /First/ });
});

test('closes an open editor when all data is deleted', async ({ app, page }) => {
  await app.openNewEditor('trajectory', { name: 'Secret' });
  await app.deleteAllData();
  await app.tap('tab.trajectory');
  await expect(page.getByText('No trajectory yet')).toBeVisible();
  expect(await readStoredFile(page, 'drafts.json')).toBe('');
});

test('saves once on a double tap', async ({ app }) => {
  await app.openNewEditor('trajectory', CURRENT_ONLY_DRIFT);
  await app.locate('action.save').dblclick();
  await app.expectTexts({ toast: /Saved/ });
  await app.tap('action.back');
  await expect(app.locate('record.row')).toHaveCount(1);
});

test('exports once on a double tap', async ({ app, page }) => {
  const fileNames: string[] = [];
  page.on('download', (download) => fileNames.push(download.suggestedFilename()));
  await app.openNewEditor('trajectory', CURRENT_ONLY_DRIFT);
  await app.calculate();
  await app.locate('action.exportKmz').dblclick();
  await app.tap('action.shareSummary');
  await expect.poll(() => fileNames).toEqual([expect.stringMatching(/kmz$/), 'summary.txt']);
});

test('deletes one record on double taps, and still asks first', async ({ app }) => {
  await saveTrajectory(app, 'Kept');
  await saveTrajectory(app, 'Deleted');
  await app.locate('record.row').first().click();
  await expect(app.locate('result.answer')).toBeVisible();
  await app.locate('action.delete').dblclick();
  await app.locate('action.confirm').dblclick();
  await expect(app.locate('record.row')).toHaveText([/Kept/]);
});

test('calculates, exports and saves offline', async ({ app, page, context }) => {
  // The preview fetches its entry and two chunks.
  await page.waitForFunction(
    () =>
      performance.getEntriesByType('resource').filter(({ name }) => name.endsWith('.js')).length >=
      3,
  );
  await context.setOffline(true);
  await saveTrajectory(app, 'Offline');
  await app.tap('record.row');
  expect((await app.shareFile('action.exportKmz')).name).toMatch(/^Offline/);
});
