import { expect, test } from './support/fixtures';

test('converts 1 L/min to barrels per day at six figures', async ({ app }) => {
  await app.tap('convert.category.flow', 'convert.table.bblpd');
  await app.expectTexts({ 'convert.result': '9.05733' });
});

test('swaps the units', async ({ app }) => {
  await app.tap('action.swap');
  await app.expectTexts({ 'convert.result': '0.539957' });
});

test('enters a negative temperature with the sign button', async ({ app }) => {
  await app.tap('convert.category.temperature');
  await app.fillFields({ 'convert.value': 40 });
  await app.tap('action.changeSign');
  await app.expectTexts({ 'convert.result': '-40' });
});

test('refuses a temperature below absolute zero', async ({ app }) => {
  await app.tap('convert.category.temperature');
  await app.fillFields({ 'convert.value': -274 });
  await app.expectTexts({
    'error.convert.value': 'This is below absolute zero',
    'convert.result': '—',
  });
});

test('converts an oil mass to a volume at the given density', async ({ app }) => {
  await app.tap('convert.category.oil');
  await app.fillFields({ 'convert.value': 100, 'convert.density': '0,8' });
  await app.expectTexts({ 'convert.result': '125' });
});

test('shows the Beaufort force beside a speed', async ({ app }) => {
  await app.tap('convert.category.speed');
  await app.fillFields({ 'convert.value': 35 });
  await app.expectTexts({ 'convert.beaufort': 'Beaufort force 8' });
});

test('writes a position in every format', async ({ app }) => {
  await app.tap('convert.category.position');
  await app.fillFields({ 'convert.position': "48°40,5'N 5°15'O" });
  await app.expectTexts({
    'convert.position.signed': '48.6750, -5.2500',
    'convert.position.dm': '48°40.5′N 005°15.0′W',
    'convert.position.dms': '48°40′30.0″N 005°15′00.0″W',
  });
});

test.describe('on a French device', () => {
  test.use({ locale: 'fr-FR' });

  test('starts in French, with a decimal comma', async ({ app }) => {
    await expect(app.locate('tab.convert')).toHaveAccessibleName('Convertir');
    await app.expectTexts({ 'convert.result': '1,852' });
  });
});
