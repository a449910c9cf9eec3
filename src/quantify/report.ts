import type { Formatter } from '@/i18n/formatter';
import {
  createAnswer,
  createFactTable,
  createHeading,
  createNumericColumn,
  createParagraph,
  createTable,
  createTileRow,
  createWarning,
  type Row,
} from '@/reports/blocks';
import type { Report } from '@/reports/document';
import { formatFigureLine, MISSING_VALUE, type Fact } from '@/reports/figures';
import type { Block } from '@/reports/pagination';

import type { QuantifyOutcome } from './calculate';
import { BONN_CODES } from './codes';
import {
  createOilFigure,
  formatCodeName,
  formatSlickSize,
  listObservationFacts,
  listOilDetails,
  listThickFigures,
  listTotalFigures,
} from './figures';
import type { QuantifyInput } from './schema';

function createCodeTable({ codes, allOil }: QuantifyOutcome, formatter: Formatter): Block[] {
  const { t, formatAmount, formatRange, formatPercent, appendUnit } = formatter;
  const columns = [
    { label: t('quantify.code'), weight: 20 },
    createNumericColumn(t('quantify.coverageShort'), 8),
    createNumericColumn(appendUnit(t('quantify.thickness.short'), 'thickness'), 9),
    createNumericColumn(appendUnit(t('quantify.thick.area'), 'slickArea'), 7),
    createNumericColumn(appendUnit(t('quantify.volume'), 'oilVolume'), 13),
    createNumericColumn(t('quantify.shares.area'), 7),
    createNumericColumn(t('quantify.shares.volume'), 7),
  ];
  const rows = codes.map((amount): Row => ({
    cells: [
      formatCodeName(amount.code, formatter),
      formatPercent(amount.coveragePct),
      formatRange('thickness', { ...amount.volumeM3, min: amount.minUm, max: amount.maxUm }).value,
      formatAmount('slickArea', amount.areaKm2).value,
      formatRange('oilVolume', amount.volumeM3).value,
      formatPercent(amount.areaSharePct),
      formatPercent(amount.volumeSharePct),
    ],
  }));
  const totals = [
    formatAmount('slickArea', allOil.areaKm2).value,
    formatRange('oilVolume', allOil.volumeM3).value,
  ];
  return createTable(columns, [
    ...rows,
    { cells: [t('report.total'), '', '', ...totals], style: 'strong' },
  ]);
}

function createSlickTable({ slicks }: QuantifyOutcome, formatter: Formatter): Block[] {
  const { t, formatRange, formatNumber, formatPosition, appendUnit } = formatter;
  const columns = [
    { label: t('quantify.slick'), weight: 5 },
    { label: t('quantify.size'), weight: 20 },
    { label: t('quantify.coverageByCode'), weight: 17 },
    { label: t('quantify.position'), weight: 15 },
    createNumericColumn(appendUnit(t('quantify.volume'), 'oilVolume'), 13),
  ];
  const rows = slicks.map(({ slick, oil }, index) => ({
    cells: [
      String(index + 1),
      formatSlickSize(slick, formatter),
      slick.codes
        .map(({ coveragePct }) => formatNumber(coveragePct ?? 0, { decimals: 2, significant: 1 }))
        .join(' / '),
      slick.position ? formatPosition(slick.position, 'dm') : MISSING_VALUE,
      formatRange('oilVolume', oil.volumeM3).value,
    ],
  }));
  return createTable(columns, rows);
}

function listInputFacts(input: QuantifyInput, formatter: Formatter): Fact[] {
  const { t, formatQuantity, formatRatio } = formatter;
  const facts: Fact[] = [
    ...listObservationFacts(input, formatter),
    [t('field.density'), formatQuantity('density', input.densityTpm3)],
    [t('field.dor'), formatRatio(input.dorN)],
  ];
  return input.operator ? [...facts, [t('quantify.recordedBy'), input.operator]] : facts;
}

function hasCustomThickness({ codes }: QuantifyOutcome): boolean {
  return codes.some(
    ({ code, minUm, maxUm }) =>
      minUm !== BONN_CODES[code - 1]?.minUm || maxUm !== BONN_CODES[code - 1]?.maxUm,
  );
}

export function createQuantifyReport(outcome: QuantifyOutcome, formatter: Formatter): Report {
  const { t } = formatter;
  const thickFigures = listThickFigures(outcome, formatter);
  const noteLines = outcome.input.notes.split('\n').filter((line) => line.trim() !== '');
  return {
    title: t('quantify.reportTitle'),
    body: [
      createAnswer(
        formatFigureLine(createOilFigure(outcome, formatter), formatter),
        listOilDetails(outcome, formatter),
      ),
      createTileRow(listTotalFigures(outcome, formatter)),
      createHeading(t('quantify.thick.title')),
      thickFigures.length > 0
        ? createTileRow(thickFigures)
        : createParagraph(t('quantify.thick.none')),
      createHeading(t('report.inputs')),
      ...createFactTable(listInputFacts(outcome.input, formatter)),
      ...createSlickTable(outcome, formatter),
      ...(hasCustomThickness(outcome)
        ? [createWarning(t('quantify.thickness.customWarning'))]
        : []),
      createHeading(t('quantify.shares.title')),
      ...createCodeTable(outcome, formatter),
      createParagraph(t('quantify.shares.footer')),
      ...(noteLines.length > 0
        ? [createHeading(t('quantify.notes')), ...noteLines.map(createParagraph)]
        : []),
    ],
    method: [t('quantify.method'), t('quantify.thick.footer')],
  };
}
