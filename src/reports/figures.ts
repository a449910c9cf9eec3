import type { Formatter } from '@/i18n/formatter';

/** A labelled, formatted value, shown alike on screen, on paper and in a text briefing. */
export type Figure = {
  /** The figure's test id, after `result.`. */
  id: string;
  label: string;
  value: string;
  unit?: string;
  note?: string;
  /** Whether the value needs a full line. */
  isWide?: boolean;
};

export type Fact = [label: string, value: string];

/** Stands for a figure whose inputs are missing. */
export const MISSING_VALUE = '—';

/** What every export states about itself. */
export type ExportContext = {
  formatter: Formatter;
  name: string;
  isExercise: boolean;
  operatorName: string;
  appVersion: string;
  exportUtc: string;
};

export function formatFigureValue({ value, unit }: Pick<Figure, 'value' | 'unit'>): string {
  return unit ? `${value}\u00a0${unit}` : value;
}

export function formatFactLine([label, value]: Fact, { t }: Formatter): string {
  return t('common.labelled', { label, value });
}

export function formatFigureLine(figure: Figure, formatter: Formatter): string {
  const line = formatFactLine([figure.label, formatFigureValue(figure)], formatter);
  return figure.note ? `${line} (${figure.note})` : line;
}

/** Bilingual, so that no reader takes a drill for a spill. */
export const EXERCISE_MARK = 'EXERCISE / EXERCICE';
