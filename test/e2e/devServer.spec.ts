import { test } from './support/fixtures';
import { CURRENT_ONLY_DRIFT } from './support/scenarios';

test('npm run dev serves an app that calculates, saves and lists', async ({ app }) => {
  await app.openNewEditor('trajectory', CURRENT_ONLY_DRIFT);
  await app.calculate();
  await app.saveAndClose();
  await app.expectTexts({ 'record.row': /1\.0\skn, 090°/ });
});
