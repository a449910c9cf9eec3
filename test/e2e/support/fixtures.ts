import { test as baseTest, expect } from '@playwright/test';
import { extractText } from 'unpdf';

import { AppDriver } from './appDriver';

/** `app` is a fresh install. An uncaught error in the page fails the test. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page }, runTest) => {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    const app = new AppDriver(page);
    await app.launch();
    await runTest(app);
    expect(errors).toEqual([]);
  },
});

/** Exports the PDF and returns the text of each page. A page that overflows fails the test. */
export async function readPdfPages(app: AppDriver): Promise<string[]> {
  const { bytes, sectionCount } = await app.exportPdf();
  const { text } = await extractText(new Uint8Array(bytes));
  expect(text).toHaveLength(sectionCount);
  return text.map((pageText) => pageText.replace(/\s+/g, ' '));
}

export { expect };
