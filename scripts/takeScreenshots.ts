// Writes the README's pictures from the built preview.
import { chromium } from '@playwright/test';

import { AppDriver } from '../test/e2e/support/appDriver';
import { getLaunchOptions, PHONE_VIEWPORT } from '../test/e2e/support/browser';
import {
  enterBrittanyDrift,
  enterThreeSlickFlight,
  enterVessels,
  METRIC_FLEET,
  OUESSANT_DRIFT,
} from '../test/e2e/support/scenarios';
import { serveDirectory } from './serveDirectory';

/** Outlasts a scroll and a toast. */
const SETTLE_MS = 2500;

async function takeScreenshots() {
  const browser = await chromium.launch(getLaunchOptions());
  const baseURL = await serveDirectory('dev/out');
  const page = await browser.newPage({
    baseURL,
    viewport: PHONE_VIEWPORT,
    deviceScaleFactor: 1.5,
    locale: 'en-GB',
  });
  const app = new AppDriver(page);

  async function saveScreenshot(name: string) {
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: `docs/images/${name}.png` });
  }

  await app.launch();
  await saveScreenshot('convert');

  await app.openNewEditor('trajectory', OUESSANT_DRIFT);
  await app.calculate();
  await saveScreenshot('trajectory');
  await app.saveAndClose();

  await enterThreeSlickFlight(app);
  await app.calculate();
  await saveScreenshot('quantify');

  await app.tap('action.planSpraying');
  await enterVessels(app, METRIC_FLEET.slice(1));
  await app.tap('tab.settings', 'language.fr', 'appearance.night', 'tab.dispersant');
  await app.calculate();
  await saveScreenshot('dispersant');

  await app.tap('tab.settings', 'appearance.dark');
  await enterBrittanyDrift(app);
  await app.calculate();
  await page.waitForTimeout(SETTLE_MS);
  await app.locate('sketch.track').evaluate((sketch) => sketch.scrollIntoView());
  await saveScreenshot('track');
  await browser.close();
}

void takeScreenshots();
