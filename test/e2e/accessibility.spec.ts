import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import type { AppDriver } from './support/appDriver';
import { expect, test } from './support/fixtures';
import {
  enterBrittanyDrift,
  enterThreeSlickFlight,
  enterVessels,
  METRIC_FLEET,
} from './support/scenarios';

async function listSeriousFaults(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Lists the visible targets under 44 pt, and the texts that are wider than their boxes. */
function listLayoutFaults(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const targets = document.querySelectorAll<HTMLElement>(
      'button, input, [role=radio], [role=tab], [role=switch]',
    );
    const texts = document.querySelectorAll<HTMLElement>('[dir=auto]:not(input)');
    return [
      ...[...targets].filter(
        ({ offsetParent, offsetWidth, offsetHeight }) =>
          offsetParent && Math.min(offsetWidth, offsetHeight) < 44,
      ),
      ...[...texts].filter(({ scrollWidth, clientWidth }) => scrollWidth > clientWidth + 1),
    ].map(({ outerHTML }) => outerHTML);
  });
}

async function expectNoFault({ page }: AppDriver) {
  expect([...(await listSeriousFaults(page)), ...(await listLayoutFaults(page))]).toEqual([]);
}

const CONFIGURATIONS = [
  { appearance: 'light', locale: 'en-GB', width: 390 },
  { appearance: 'dark', locale: 'fr-FR', width: 1024 },
  { appearance: 'night', locale: 'fr-FR', width: 320 },
];

for (const { appearance, locale, width } of CONFIGURATIONS) {
  test.describe(`${appearance}, ${locale}, ${width} pt`, () => {
    test.use({ locale, viewport: { width, height: 800 } });
    test.beforeEach(({ app }) => app.tap('tab.settings', `appearance.${appearance}`));

    test('Settings, About, Convert and a dialog have no fault', async ({ app }) => {
      for (const testID of ['tab.settings', 'action.about', 'tab.convert', 'convert.from']) {
        await app.tap(testID);
        await expectNoFault(app);
      }
    });

    test('the trajectory editor and list have no fault', async ({ app }) => {
      await enterBrittanyDrift(app);
      await app.calculate();
      await expectNoFault(app);
      await app.tap('isExercise');
      await app.saveAndClose();
      await expectNoFault(app);
    });

    test('the quantification and the operation have no fault, with errors or results', async ({
      app,
    }) => {
      await enterThreeSlickFlight(app);
      await app.calculate();
      await expectNoFault(app);
      await app.tap('action.planSpraying', 'action.addStock', 'action.calculate');
      await expectNoFault(app);
      await enterVessels(app, METRIC_FLEET);
      await app.calculate();
      await expectNoFault(app);
    });
  });
}
