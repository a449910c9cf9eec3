import type { Formatter } from '@/i18n/formatter';
import {
  createAnswer,
  createFactTable,
  createNumericColumn,
  createParagraph,
  createSignatureLine,
  createTable,
  createTileRow,
  createWarning,
} from '@/reports/blocks';
import type { Report } from '@/reports/document';
import { MISSING_VALUE } from '@/reports/figures';
import type { Block } from '@/reports/pagination';

import type { DispersantOutcome } from './calculate';
import {
  describePlan,
  listBalanceFigures,
  listFleetWarnings,
  listInputFacts,
  listPlanWarnings,
  listTotalFigures,
} from './figures';
import { createSkipperPage } from './skipperPage';
import { createVesselFigures, formatOptionalAmount, formatPlanName } from './vesselFigures';
import { hasWarning } from './vesselPlan';

function createFleetTable({ vessels }: DispersantOutcome, formatter: Formatter): Block[] {
  const { t, appendUnit, formatAmount, formatNumber } = formatter;
  const columns = [
    { label: t('dispersant.vessel'), weight: 8 },
    createNumericColumn(appendUnit(t('dispersant.figures.speedKn'), 'speed'), 4),
    createNumericColumn(appendUnit(t('dispersant.columns.pump'), 'pumpRate'), 4),
    createNumericColumn(appendUnit(t('dispersant.columns.swath'), 'swath'), 4),
    createNumericColumn(appendUnit(t('dispersant.columns.tank'), 'tank'), 4),
    createNumericColumn(t('dispersant.columns.minutesPerTank'), 4),
    createNumericColumn(t('dispersant.columns.hours'), 4),
    createNumericColumn(appendUnit(t('dispersant.columns.dispersant'), 'dispersantVolume'), 5),
  ];
  const rows = vessels.map((plan) => {
    const { swathM, tankL, sprayHours } = plan.vessel;
    const { speed, pumpRate, endurance, dispersant } = createVesselFigures(plan, formatter);
    const hours = {
      value: sprayHours === null ? MISSING_VALUE : formatNumber(sprayHours, { decimals: 2 }),
    };
    const amounts = [
      speed,
      pumpRate,
      formatAmount('swath', swathM),
      formatOptionalAmount('tank', tankL, formatter),
      endurance,
      hours,
      dispersant,
    ];
    const mark = hasWarning(plan) ? ' (!)' : '';
    return {
      cells: [formatPlanName(plan, formatter) + mark, ...amounts.map(({ value }) => value)],
    };
  });
  return createTable(columns, rows);
}

export function createDispersantReport(outcome: DispersantOutcome, formatter: Formatter): Report {
  const { t } = formatter;
  const { headline, details } = describePlan(outcome, formatter);
  const tileRows = [listTotalFigures(outcome, formatter), listBalanceFigures(outcome, formatter)];
  return {
    title: t('dispersant.reportTitle'),
    body: [
      createAnswer(headline, details),
      ...tileRows.filter((figures) => figures.length > 0).map((figures) => createTileRow(figures)),
      ...listPlanWarnings(outcome, formatter).map(createWarning),
      ...createFactTable(listInputFacts(outcome.input, formatter)),
      ...createFleetTable(outcome, formatter),
      ...listFleetWarnings(outcome, formatter).map(createWarning),
    ],
    firstPageEnd: [
      createSignatureLine([
        t('dispersant.sheet.authorisedBy'),
        t('dispersant.sheet.dateTime'),
        t('dispersant.sheet.signature'),
      ]),
      createParagraph(t('dispersant.noAuthorisation')),
    ],
    method: [t('dispersant.method'), t('dispersant.theoretical')],
    attachments: outcome.vessels.flatMap((plan) =>
      createSkipperPage(outcome.input, plan, formatter),
    ),
  };
}
