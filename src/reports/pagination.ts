import { sumValues } from '@/measure/sum';

import { markup, type Markup } from './markup';

// WebKit repeats neither fixed elements nor table headers on printed pages. Reports are therefore
// cut into pages here, from estimated heights, and each page gets its own header and footer.

/** An unbreakable piece of a report. */
export type Block = {
  content: Markup;
  /** An upper estimate, in CSS pixels. */
  height: number;
  /** For a table row: the table's header, repeated on each page. */
  tableHeader?: Block;
  keepsWithNext?: boolean;
  startsPage?: boolean;
};

/** The narrowest layout width among the print engines: A4 in WebKit, less the margins. */
export const CONTENT_WIDTH = 650;

/** Must match `line-height` in the stylesheet. */
const LINE_HEIGHT = 1.3;

/** Estimates the height of `text` wrapped to `width`. */
export function estimateTextHeight(text: string, fontSize: number, width = CONTENT_WIDTH): number {
  const lineCount = text.split('\n').reduce((count, line) => {
    const wideCount = line.replace(/[^A-Z\u2e80-\uffff]/g, '').length;
    const lineWidth = (line.length * 0.53 + wideCount * 0.3) * fontSize;
    return count + Math.max(1, Math.ceil(lineWidth / width));
  }, 0);
  return lineCount * fontSize * LINE_HEIGHT;
}

/** Joins `blocks`, none of which is a table row, so that they stay on one page. */
export function joinBlocks(blocks: Block[]): Block {
  return {
    content: markup`${blocks.map(({ content }) => content)}`,
    height: sumValues(blocks, ({ height }) => height),
  };
}

function getPlacedHeight(block: Block, previous: Block | undefined): number {
  const startsTable = block.tableHeader !== previous?.tableHeader;
  return block.height + (startsTable ? (block.tableHeader?.height ?? 0) : 0);
}

/** Cuts `blocks` into pages. `firstPageEnd` closes the first page, however many blocks there are. */
export function paginateBlocks(
  blocks: Block[],
  pageHeight: number,
  firstPageEnd: Block[] = [],
): Block[][] {
  const firstPage: Block[] = [];
  const pages = [firstPage];
  let page = firstPage;
  let usedHeight = sumValues(firstPageEnd, ({ height }) => height);
  blocks.forEach((block, index) => {
    const next = block.keepsWithNext ? blocks[index + 1] : undefined;
    const neededHeight =
      getPlacedHeight(block, page.at(-1)) + (next ? getPlacedHeight(next, block) : 0);
    if (page.length > 0 && (block.startsPage || usedHeight + neededHeight > pageHeight)) {
      page = [];
      pages.push(page);
      usedHeight = 0;
    }
    usedHeight += getPlacedHeight(block, page.at(-1));
    page.push(block);
  });
  firstPage.push(...firstPageEnd);
  return pages;
}

/** Renders one page, wrapping each run of table rows in a table with its header. */
export function renderBlocks(blocks: Block[]): Markup[] {
  return blocks.map(({ content, tableHeader }, index) => {
    if (!tableHeader) return content;
    const isFirstRow = blocks[index - 1]?.tableHeader !== tableHeader;
    const isLastRow = blocks[index + 1]?.tableHeader !== tableHeader;
    const opening = isFirstRow && markup`<table>${tableHeader.content}<tbody>`;
    return markup`${opening}${content}${isLastRow && markup`</tbody></table>`}`;
  });
}
