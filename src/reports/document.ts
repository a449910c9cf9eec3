import type { Paper } from '@/device/services';

import { createFactTable, createHeading, createParagraph, createTitle } from './blocks';
import { EXERCISE_MARK, MISSING_VALUE, type ExportContext } from './figures';
import { markup } from './markup';
import { paginateBlocks, renderBlocks, type Block } from './pagination';
import { REPORT_STYLESHEET } from './stylesheet';

/** What a feature puts in the report frame. */
export type Report = {
  title: string;
  /** The answer, then inputs, warnings and tables. */
  body: Block[];
  method: string[];
  /** Blocks that end the first page. */
  firstPageEnd?: Block[];
  /** Pages that follow the disclaimer and are handed out on their own. */
  attachments?: Block[];
};

const A4: Paper = { width: 595, height: 842, margin: 36 };
const LETTER: Paper = { width: 612, height: 792, margin: 36 };

/** WebKit prints 1.25 CSS pixels per point; Chromium fits more. */
const PIXELS_PER_POINT = 1.25;
const HEADER_AND_FOOTER_HEIGHT = 78;

export function selectPaper(regionCode: string | null): Paper {
  return regionCode === 'US' || regionCode === 'CA' ? LETTER : A4;
}

function createClosingBlocks(report: Report, context: ExportContext): Block[] {
  const { t, formatFullTime } = context.formatter;
  return [
    createHeading(t('report.method')),
    ...report.method.map(createParagraph),
    createHeading(t('report.provenance')),
    createParagraph(t('report.disclaimer')),
    ...createFactTable([
      [t('report.issued'), formatFullTime(context.exportUtc)],
      [t('report.operator'), context.operatorName || MISSING_VALUE],
      [t('report.application'), `Sillage ${context.appVersion}`],
    ]),
  ];
}

/** Renders `report` as a self-contained HTML document, one section per printed page. */
export function renderReport(report: Report, context: ExportContext, paper: Paper): string {
  const { t, language, formatFullTime } = context.formatter;
  const blocks = [
    createTitle(report.title, context.name),
    ...report.body,
    ...createClosingBlocks(report, context),
    ...(report.attachments ?? []),
  ];
  const pageHeight =
    (paper.height - 2 * paper.margin) * PIXELS_PER_POINT - HEADER_AND_FOOTER_HEIGHT;
  const pages = paginateBlocks(blocks, pageHeight, report.firstPageEnd);

  const header = markup`<header><b>SILLAGE</b><span>${report.title} · ${context.name}</span>${
    context.isExercise && markup`<mark>${EXERCISE_MARK}</mark>`
  }</header>`;
  const footerText = [
    t('report.shortDisclaimer'),
    formatFullTime(context.exportUtc),
    context.operatorName,
  ]
    .filter(Boolean)
    .join(' · ');
  const sections = pages.map(
    (page, index) => markup`<section>${header}
<article style="min-height:${pageHeight}px">${renderBlocks(page)}</article>
<footer><span>${footerText}</span>${index + 1} / ${pages.length}</footer></section>`,
  );

  return markup`<!DOCTYPE html><html lang="${language}"><head><meta charset="utf-8">
<title>${context.name}</title><style>${REPORT_STYLESHEET}</style></head>
<body>${sections}</body></html>`.source;
}
