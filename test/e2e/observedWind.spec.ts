import { expect, test } from './support/fixtures';
import { CURRENT_ONLY_DRIFT } from './support/scenarios';

for (const query of ['', '?wind=throws']) {
  test(`reports that wind is unavailable at /${query}`, async ({ app }) => {
    await app.launch(query);
    await app.openNewEditor('trajectory', CURRENT_ONLY_DRIFT);
    await app.tap('action.fetchWind');
    await app.expectTexts({ toast: /Observed wind not available here/ });
  });
}

test('marks a fetched wind as observed until it is edited', async ({ app, page }) => {
  await app.launch('?wind=fixed');
  await app.openNewEditor('trajectory', CURRENT_ONLY_DRIFT);
  await app.tap('action.fetchWind');
  await app.expectValues({ windSpeedKn: '12', windFromDeg: '270' });
  await expect(page.getByText('Wind (observed)')).toBeVisible();
  await app.fillFields({ windSpeedKn: 14 });
  await expect(page.getByText('Wind (observed)')).toHaveCount(0);
});
