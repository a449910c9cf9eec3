import { expect, readPdfPages, test } from './support/fixtures';
import {
  enterVessels,
  METALLIC_SLICK,
  METRIC_FLEET,
  planSprayingOfFlight,
  SINGLE_VESSEL,
} from './support/scenarios';

test('prints the basis of a thickness taken from a quantification', async ({ app }) => {
  await planSprayingOfFlight(app);
  await enterVessels(app, METRIC_FLEET);
  await app.calculate();
  expect((await readPdfPages(app))[0]).toMatch(/83\.75 .m · Minimum of codes 4 and 5/);
});

test('keeps the thickness when its quantification changes, until it is updated', async ({
  app,
  page,
}) => {
  await planSprayingOfFlight(app);
  await app.tap('tab.quantify', 'slicks.1.remove');
  await app.saveRecord();
  await app.tap('tab.dispersant');
  await expect(page.getByText('The quantification has changed')).toBeVisible();
  await app.expectValues({ thicknessUm: '83.75' });
  await app.tap('action.updateLink');
  await app.expectValues({ thicknessUm: '80' });
});

test('keeps the thickness when its quantification is deleted', async ({ app, page }) => {
  await planSprayingOfFlight(app);
  await app.tap('tab.quantify', 'action.delete', 'action.confirm', 'tab.dispersant');
  await expect(page.getByText('The quantification has been deleted')).toBeVisible();
  await app.expectValues({ thicknessUm: '83.75' });
});

test('lets the user pick a thickness when there is no code 4 or 5', async ({ app, page }) => {
  await app.openNewEditor('quantify', { ...METALLIC_SLICK, name: 'Sheen' });
  await app.saveRecord();
  await app.openNewEditor('dispersant');
  await app.tap('action.linkQuantification');
  await app.locate('dialog').getByText('Sheen').click();
  await expect(page.getByText('It has no oil of code 4 or 5')).toBeVisible();
  await app.expectValues({ thicknessUm: '' });
  await app.tap('basis.allMean');
  await app.expectValues({ thicknessUm: '27.5' });
});

test('solves the speed from the pump rate', async ({ app }) => {
  await app.openNewEditor('dispersant', {
    ...SINGLE_VESSEL,
    'vessels.0.speedKn': 'abc',
    'vessels.0.pumpLpm': 92.6,
  });
  await app.tap('vessels.0.solveFor.speed');
  await app.calculate();
  await app.expectTexts({ 'result.vessels.0.speedKn': '20.0' });
  await expect(app.page.getByText('The speed is outside 2–15 kn')).toBeVisible();
});

test('applies the speed that the pump can keep up with', async ({ app }) => {
  await app.openNewEditor('dispersant', { thicknessUm: 93.54 });
  await enterVessels(app, [{ swathM: 30.48, speedKn: 8, pumpLpm: 26.5 }]);
  await app.calculate();
  await app.expectTexts({
    'result.vessels.0.pumpLpm': '35.2',
    'vessels.0.applySpeed': 'Use 6.0 kn',
  });
  await app.tap('vessels.0.applySpeed');
  await app.expectTexts({ 'result.vessels.0.pumpLpm': '26.4' });
  await app.expectValues({ 'vessels.0.speedKn': '6', 'vessels.0.pumpLpm': '26.5' });
});

test('copies a vessel', async ({ app }) => {
  await app.openNewEditor('dispersant', { ...SINGLE_VESSEL, 'vessels.0.name': 'Tug' });
  await app.tap('vessels.0.copy');
  await app.expectValues({ 'vessels.1.name': 'Tug (copy)', 'vessels.1.swathM': '30' });
});

test('copies a vessel from an earlier operation into the blank row', async ({ app }) => {
  await app.openNewEditor('dispersant', { ...SINGLE_VESSEL, 'vessels.0.name': 'Tug' });
  await app.saveAndClose();
  await app.tap('action.new', 'action.copyEarlierVessel', 'earlierVessel.0');
  await app.expectValues({ 'vessels.0.name': 'Tug', 'vessels.0.swathM': '30' });
  await expect(app.locate('vessels.1.name')).toHaveCount(0);
});

test('prints the plan, then one page per skipper', async ({ app }) => {
  await app.openNewEditor('dispersant', { thicknessUm: 100 });
  await enterVessels(app, METRIC_FLEET);
  await app.calculate();
  expect(await readPdfPages(app)).toEqual([
    expect.stringMatching(/3 vessels.*Authorisation: name and role/),
    ...[1, 2, 3].map((number) =>
      expect.stringMatching(`Vessel ${number}.*Pump rate against speed.*Spray log`),
    ),
  ]);
});

test('plans in US units from a dose', async ({ app }) => {
  await app.tap('tab.settings', 'unitSystem.us');
  await app.openNewEditor('dispersant');
  await app.tap('thicknessUm.unit', 'thicknessUm.unit.galUSPerAcre', 'action.addStock');
  await app.fillFields({ thicknessUm: 5, stockL: '3,000' });
  await enterVessels(app, [
    { swathM: 60, speedKn: 6, tankL: '1,000', sprayHours: 6 },
    { swathM: 40, speedKn: 5, tankL: 330, sprayHours: 6 },
    { swathM: 100, speedKn: 8, tankL: 550, sprayHours: 6 },
  ]);
  await app.calculate();
  await app.expectTexts({
    'result.vessels.0.pumpLpm': '4.18',
    'result.vessels.1.pumpLpm': '2.32',
    'result.vessels.2.pumpLpm': '9.30',
    'result.vessels.0.enduranceMin': '239',
    'result.vessels.1.enduranceMin': '142',
    'result.vessels.2.enduranceMin': '59',
    'result.stockBalanceL': '2,691',
    'result.stockTreatsM3': '1,429',
  });
});

test('keeps a typed dose when the ratio changes', async ({ app }) => {
  await app.openNewEditor('dispersant');
  await app.tap('thicknessUm.unit', 'thicknessUm.unit.Lpha');
  await app.fillFields({ thicknessUm: 50, dorN: '' });
  await app.locate('dorN').pressSequentially('1:30');
  await app.expectValues({ thicknessUm: '50' });
  await app.expectTexts({ 'hint.thicknessUm': 'Oil thickness: 150 µm' });
});

test('Plan spraying keeps the unsaved operation that is already open', async ({ app }) => {
  await planSprayingOfFlight(app);
  await app.fillFields({ name: 'First plan' });
  await app.tap('tab.quantify', 'action.back');
  await planSprayingOfFlight(app);
  await app.tap('action.back');
  await app.expectValues({ name: 'First plan' });
});
