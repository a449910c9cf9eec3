import { expect, type Locator, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

export type TabName = 'convert' | 'trajectory' | 'quantify' | 'dispersant' | 'settings';

/** Text to type, by test id. */
export type FieldTexts = Record<string, string | number>;

/** Drives the preview as a user does, through test ids. */
export class AppDriver {
  constructor(readonly page: Page) {}

  /** Screens under the current one stay mounted, so only visible elements count. */
  locate(testID: string): Locator {
    return this.page.getByTestId(testID).filter({ visible: true });
  }

  async launch(query = '') {
    await this.page.goto(`/${query}`);
    await expect(this.locate('convert.result')).toBeVisible();
  }

  async tap(...testIDs: string[]) {
    for (const testID of testIDs) await this.locate(testID).click();
  }

  async fillFields(texts: FieldTexts) {
    for (const [testID, text] of Object.entries(texts)) {
      await this.locate(testID).fill(String(text));
    }
  }

  async openNewEditor(tabName: TabName, texts: FieldTexts = {}) {
    await this.tap(`tab.${tabName}`, 'action.new');
    await expect(this.locate('action.calculate')).toBeVisible();
    await this.fillFields(texts);
  }

  async calculate() {
    await this.tap('action.calculate');
    await expect(this.locate('result.answer')).toBeVisible();
  }

  async saveRecord() {
    await this.tap('action.save');
    await expect(this.locate('toast')).toHaveText(/Saved|Enregistré/);
  }

  async saveAndClose() {
    await this.saveRecord();
    await this.tap('action.back');
  }

  async deleteAllData() {
    await this.tap('tab.settings', 'action.deleteAll', 'action.confirm');
    await expect(this.locate('toast')).toHaveText(/All data deleted/);
  }

  async expectTexts(texts: Record<string, string | RegExp>) {
    for (const [testID, text] of Object.entries(texts)) {
      await expect(this.locate(testID)).toHaveText(text);
    }
  }

  async expectValues(values: Record<string, string>) {
    for (const [testID, value] of Object.entries(values)) {
      await expect(this.locate(testID)).toHaveValue(value);
    }
  }

  /** Taps `testID` and returns the file that the preview's share sheet receives. */
  async shareFile(testID: string) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.tap(testID)]);
    return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
  }

  /** Exports the report and prints it. `sectionCount` is the number of pages that the app laid out. */
  async exportPdf() {
    const [report] = await Promise.all([
      this.page.waitForEvent('popup'),
      this.tap('action.exportPdf'),
    ]);
    await report.waitForLoadState();
    const bytes = await report.pdf({ preferCSSPageSize: true });
    const sectionCount = await report.locator('section').count();
    await report.close();
    return { bytes, sectionCount };
  }

  async pickImportFile(content: Buffer | string) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.tap('action.import'),
    ]);
    await chooser.setFiles({
      name: 'records.json',
      mimeType: 'application/json',
      buffer: Buffer.from(content),
    });
  }
}
