import type { Formatter } from '@/i18n/formatter';
import {
  createHeading,
  createNumericColumn,
  createParagraph,
  createTable,
  createTileRow,
  createTitle,
  createWarning,
  type Row,
} from '@/reports/blocks';
import type { Block } from '@/reports/pagination';

import { formatTarget } from './figures';
import type { Vessel } from './schema';
import {
  createVesselFigures,
  formatEndurance,
  formatPlanName,
  listVesselWarnings,
} from './vesselFigures';
import { exceedsCapacity, solvePumpLpm, type Target, type VesselPlan } from './vesselPlan';

const TABLE_SPEEDS_KN = [2, 3, 4, 5, 6, 7, 8, 10, 12, 15];
const LOG_ROW_COUNT = 9;
const LOG_COLUMNS = ['start', 'stop', 'position', 'speed', 'pumpRate', 'used', 'remarks'] as const;

function createSpeedTable(target: Target, vessel: Vessel, formatter: Formatter): Block[] {
  const { t, appendUnit, formatAmount, formatQuantity } = formatter;
  const rates = TABLE_SPEEDS_KN.map((speedKn) => solvePumpLpm(target, vessel.swathM, speedKn));
  const columns = [
    { label: appendUnit(t('dispersant.figures.speedKn'), 'speed'), weight: 2.4 },
    ...TABLE_SPEEDS_KN.map((speedKn) => createNumericColumn(String(speedKn), 1)),
  ];
  const rateCells = rates.map(
    (rate) => formatAmount('pumpRate', rate).value + (exceedsCapacity(vessel, rate) ? '*' : ''),
  );
  const enduranceCells = rates.map(
    (rate) => formatEndurance(vessel.tankL && vessel.tankL / rate, formatter).value,
  );
  const table = createTable(columns, [
    {
      cells: [appendUnit(t('dispersant.columns.pump'), 'pumpRate'), ...rateCells],
      style: 'strong',
    },
    { cells: [t('dispersant.columns.minutesPerTank'), ...enduranceCells] },
  ]);
  if (!rates.some((rate) => exceedsCapacity(vessel, rate))) return table;
  const capacity = formatQuantity('pumpRate', vessel.pumpLpm ?? 0);
  return [...table, createParagraph(`* ${t('dispersant.overCapacity', { capacity })}`)];
}

function createSprayLog({ t }: Formatter): Block[] {
  const columns = LOG_COLUMNS.map((key) => ({
    label: t(`dispersant.sheet.log.${key}`),
    weight: key === 'position' || key === 'remarks' ? 2 : 1,
  }));
  return createTable(
    columns,
    Array.from({ length: LOG_ROW_COUNT }, (): Row => ({ cells: [], style: 'blank' })),
  );
}

/** One page that a skipper can use on its own. */
export function createSkipperPage(target: Target, plan: VesselPlan, formatter: Formatter): Block[] {
  const { t, formatAmount } = formatter;
  const { speed, pumpRate, endurance, tankLoads, dose } = createVesselFigures(plan, formatter);
  const swath = {
    id: 'swathM',
    label: t('dispersant.swath'),
    ...formatAmount('swath', plan.vessel.swathM),
  };
  return [
    createTitle(
      `${t('dispersant.sheet.title')} · ${formatTarget(target, formatter)}`,
      formatPlanName(plan, formatter),
    ),
    createTileRow([speed, { ...pumpRate, isWide: true }], true),
    ...listVesselWarnings(plan, formatter).map(createWarning),
    createTileRow([swath, endurance, tankLoads, dose]),
    createHeading(t('dispersant.sheet.speedTable')),
    ...createSpeedTable(target, plan.vessel, formatter),
    createHeading(t('dispersant.sheet.log.title')),
    ...createSprayLog(formatter),
    createParagraph(t('dispersant.noAuthorisation')),
  ];
}
