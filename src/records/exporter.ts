import type { Formatter } from '@/i18n/formatter';
import type { Report } from '@/reports/document';
import type { ExportContext } from '@/reports/figures';

/** A file format beyond the PDF. */
export type FileFormat<Outcome> = {
  /** The test id, after `action.`. */
  action: string;
  label: string;
  detail: string;
  suffix: string;
  mimeType: string;
  createContent(outcome: Outcome, context: ExportContext): Uint8Array<ArrayBuffer>;
};

/** How the outcome of one kind of record leaves the app. */
export type Exporter<Outcome> = {
  createReport(outcome: Outcome, formatter: Formatter): Report;
  listBriefingLines(outcome: Outcome, formatter: Formatter): string[];
  listFileFormats?(formatter: Formatter): FileFormat<Outcome>[];
};
