import { expect, readPdfPages, test } from './support/fixtures';
import { enterThreeSlickFlight, METALLIC_SLICK } from './support/scenarios';

test('quantifies a three-slick flight on screen and on paper', async ({ app }) => {
  await enterThreeSlickFlight(app);
  await app.calculate();
  await app.expectTexts({
    'result.oilM3': '92.749 – ≥ 323.056',
    'result.thickOilM3': '80.4 – ≥ 192',
    'result.thickAreaKm2': '0.96',
  });
  expect((await readPdfPages(app))[0]).toMatch(
    /92\.749 – ≥ 323\.056 m³.*83\.47 – ≥ 290\.75 t.*4\.637 – ≥ 16\.153 m³/,
  );
});

test('shows the water that is left as coverage is typed', async ({ app }) => {
  await app.openNewEditor('quantify', { 'codes.0.coveragePct': 35, 'codes.1.coveragePct': '12,5' });
  await app.expectTexts({ 'codes.total': '47.5% oil, 52.5% water' });
});

test('uses an edited thickness until it is reset', async ({ app }) => {
  await app.openNewEditor('quantify', { ...METALLIC_SLICK, 'codes.2.maxUm': 20 });
  await app.calculate();
  await app.expectTexts({ 'result.oilM3': '25–100' });
  await app.tap('action.resetThickness', 'action.calculate');
  await app.expectTexts({ 'result.oilM3': '25–250' });
});

test('keeps the other slicks when one is removed', async ({ app }) => {
  await enterThreeSlickFlight(app);
  await app.tap('slicks.1.remove', 'slicks.0.remove');
  await app.calculate();
  await app.expectTexts({ 'result.oilM3': '0.258–3.472' });
});

test('opens a trajectory at the place and time of a slick', async ({ app }) => {
  await app.openNewEditor('quantify', { observedUtc: '072230Z JAN 27' });
  await app.tap('slicks.0.position.add');
  await app.fillFields({ 'slicks.0.position.lat': 48.5, 'slicks.0.position.lon': -5.5 });
  await app.tap('slicks.0.position.forecast');
  await app.expectValues({ lat: '48.5', lon: '5.5', startUtc: '2027-01-07 22:30' });
  await expect(app.locate('lon.hemisphere.W')).toBeChecked();
});
