import { sumValues } from '@/measure/sum';

import { formatFigureValue, type Fact, type Figure } from './figures';
import { markup, type Markup } from './markup';
import { CONTENT_WIDTH, estimateTextHeight, type Block } from './pagination';

// Font sizes and paddings in the height estimates follow stylesheet.ts.

export function createTitle(kicker: string, title: string): Block {
  const content = markup`<p class="kicker">${kicker}</p><h1>${title}</h1>`;
  return { content, height: 28 + estimateTextHeight(title, 24), startsPage: true };
}

export function createHeading(text: string): Block {
  return { content: markup`<h2>${text}</h2>`, height: 36, keepsWithNext: true };
}

export function createParagraph(text: string): Block {
  return { content: markup`<p>${text}</p>`, height: 5 + estimateTextHeight(text, 11) };
}

/** The report's answer, boxed, with supporting sentences. */
export function createAnswer(headline: string, details: string[]): Block {
  const width = CONTENT_WIDTH - 30;
  const content = markup`<div class="answer"><strong>${headline}</strong>${details.map((detail) => markup`<div>${detail}</div>`)}</div>`;
  const detailHeight = sumValues(details, (detail) => estimateTextHeight(detail, 12, width));
  return { content, height: 34 + estimateTextHeight(headline, 17, width) + detailHeight };
}

export function createWarning(text: string): Block {
  const content = markup`<p class="warning"><b>!</b>${text}</p>`;
  return { content, height: 16 + estimateTextHeight(text, 11.5, CONTENT_WIDTH - 40) };
}

/** One row of tiles. `isLarge` sets the values in type that reads across a wheelhouse. */
export function createTileRow(figures: Figure[], isLarge = false): Block {
  const weights = figures.map(({ isWide }) => (isWide ? 2 : 1));
  const unitWidth = CONTENT_WIDTH / sumValues(weights, (weight) => weight);
  const heights = figures.map((figure) => {
    const width = unitWidth * (figure.isWide ? 2 : 1) - 26;
    const valueHeight = isLarge ? 84 : estimateTextHeight(formatFigureValue(figure), 17, width);
    const captions = [figure.label, figure.note].filter(Boolean).join('\n');
    return valueHeight + estimateTextHeight(captions, isLarge ? 15 : 11, width);
  });
  const tiles = figures.map(
    ({ label, value, unit, note, isWide }) =>
      markup`<div class="${isWide ? 'wide' : ''}"><div>${label}</div><strong>${value} <small>${unit}</small></strong><div>${note}</div></div>`,
  );
  const content = markup`<div class="tiles ${isLarge ? 'large' : ''}">${tiles}</div>`;
  return { content, height: 24 + Math.max(...heights) };
}

export function createDrawing(drawing: Markup, height: number): Block {
  return { content: markup`<div class="drawing">${drawing}</div>`, height: height + 8 };
}

/** Labelled blank lines, side by side, to fill in by hand. */
export function createSignatureLine(labels: string[]): Block {
  const content = markup`<div class="signature">${labels.map((label) => markup`<div>${label}</div>`)}</div>`;
  return { content, height: 62 };
}

export type Column = { label: string; weight: number; isNumeric?: boolean };
export type Row = { cells: string[]; style?: 'strong' | 'dimmed' | 'blank' };

export function createNumericColumn(label: string, weight: number): Column {
  return { label, weight, isNumeric: true };
}

const BLANK_ROW_HEIGHT = 29;

/** Returns one block per row. Columns without any label get no header row. */
export function createTable(columns: Column[], rows: Row[]): Block[] {
  const totalWeight = sumValues(columns, ({ weight }) => weight);

  function createRow(tag: 'th' | 'td', { cells, style }: Row): Block {
    const heights = columns.map(({ weight }, index) =>
      estimateTextHeight(cells[index] ?? '', 11, (CONTENT_WIDTH * weight) / totalWeight - 10),
    );
    const content = markup`<tr class="${style}">${columns.map(
      ({ isNumeric }, index) =>
        markup`<${tag} class="${isNumeric && 'numeric'}">${cells[index]}</${tag}>`,
    )}</tr>`;
    return { content, height: style === 'blank' ? BLANK_ROW_HEIGHT : 5.2 + Math.max(...heights) };
  }

  const labels = columns.map(({ label }) => label);
  const headerRow = labels.some(Boolean) ? createRow('th', { cells: labels }) : null;
  const widths = columns.map(
    ({ weight }) => markup`<col style="width:${(100 * weight) / totalWeight}%">`,
  );
  const tableHeader = {
    content: markup`<colgroup>${widths}</colgroup><thead>${headerRow?.content}</thead>`,
    height: 8 + (headerRow?.height ?? 0),
  };
  return rows.map((row) => ({ ...createRow('td', row), tableHeader }));
}

/** A table of labels and values. */
export function createFactTable(facts: Fact[]): Block[] {
  const columns = [
    { label: '', weight: 2 },
    { label: '', weight: 5 },
  ];
  return createTable(
    columns,
    facts.map((cells) => ({ cells })),
  );
}
