import type { Paper } from '@/device/services';

import { createHeading, createParagraph, createTitle } from './blocks';
import { EXERCISE_MARK, formatFactLine, MISSING_VALUE, type ExportContext } from './figures';
import { markup } from './markup';
import { joinBlocks, paginateBlocks, renderBlocks, type Block } from './pagination';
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

function createClosingBlock(report: Report, context: ExportContext): Block {
  const { formatter, exportUtc, operatorName, appVersion } = context;
  const { t, formatFullTime } = formatter;
  const provenance = [
    formatFactLine([t('report.issued'), formatFullTime(exportUtc)], formatter),
    formatFactLine([t('report.operator'), operatorName || MISSING_VALUE], formatter),
    `Sillage ${appVersion}`,
  ];
  return joinBlocks([
    createHeading(t('report.method')),
    ...[report.method.join(' '), t('report.disclaimer'), provenance.join(' · ')].map(
      createParagraph,
    ),
  ]);
}

/** Renders `report` as a self-contained HTML document, one section per printed page. */
export function renderReport(report: Report, context: ExportContext, paper: Paper): string {
  const { t, language, formatFullTime } = context.formatter;
  const blocks = [
    createTitle(report.title, context.name),
    ...report.body,
    createClosingBlock(report, context),
    ...(report.attachments ?? []),
  ];
  const pageHeight =
    (paper.height - 2 * paper.margin) * PIXELS_PER_POINT - HEADER_AND_FOOTER_HEIGHT;
  const pages = paginateBlocks(blocks, pageHeight, report.firstPageEnd);

  const header = markup`<header><b>SILLAGE</b><span>${report.title} · ${context.name}</span>${
    context.isExercise && markup`<mark>${EXERCISE_MARK}</mark>`
  }</header>`;
  const footerText = [
    formatFullTime(context.exportUtc),
    context.operatorName,
    t('report.shortDisclaimer'),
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
