import type { Formatter } from '@/i18n/formatter';
import {
  formatFactLine,
  formatFigureLine,
  formatFigureValue,
  type Fact,
  type Figure,
} from '@/reports/figures';

import type { DispersantOutcome } from './calculate';
import type { DispersantInput, OilSummary } from './schema';
import { findThicknessBasis } from './thicknessBasis';
import {
  formatEndurance,
  formatOptionalAmount,
  formatPlanName,
  listVesselWarnings,
} from './vesselFigures';
import { getDoseLpha, type Target, type VesselPlan } from './vesselPlan';

/** `1:20 on 100 µm of oil` */
export function formatTarget(
  { dorN, thicknessUm }: Target,
  { t, formatRatio, formatQuantity }: Formatter,
): string {
  return t('dispersant.target', {
    ratio: formatRatio(dorN),
    thickness: formatQuantity('thickness', thicknessUm),
  });
}

/** `23.15 L/min at 5.0 kn` */
function formatSetting({ pumpLpm, speedKn }: VesselPlan, { t, formatQuantity }: Formatter): string {
  return t('dispersant.setting', {
    rate: formatQuantity('pumpRate', pumpLpm),
    speed: formatQuantity('speed', speedKn),
  });
}

function formatSettingLine(plan: VesselPlan, formatter: Formatter): string {
  return formatFactLine(
    [formatPlanName(plan, formatter), formatSetting(plan, formatter)],
    formatter,
  );
}

function summarizeProblems(vessels: VesselPlan[], { t }: Formatter): string[] {
  const pumpCount = vessels.filter(({ isOverCapacity }) => isOverCapacity).length;
  const speedCount = vessels.filter(({ isSpeedUnusual }) => isSpeedUnusual).length;
  return [
    ...(pumpCount > 0 ? [t('dispersant.overCapacityCount', { count: pumpCount })] : []),
    ...(speedCount > 0 ? [t('dispersant.unusualSpeedCount', { count: speedCount })] : []),
  ];
}

/** States the plan. A fleet of up to `maxListedCount` vessels gets a line per vessel. */
export function describePlan(
  { input, vessels }: DispersantOutcome,
  formatter: Formatter,
  maxListedCount = 0,
) {
  const { t } = formatter;
  const [firstPlan] = vessels;
  const target = formatTarget(input, formatter);
  const problems = summarizeProblems(vessels, formatter);
  const settings =
    vessels.length <= maxListedCount
      ? vessels.map((plan) => formatSettingLine(plan, formatter))
      : [];
  const text =
    firstPlan && vessels.length === 1
      ? {
          headline: formatSetting(firstPlan, formatter),
          details: [t('dispersant.forTarget', { target }), ...problems],
        }
      : {
          headline: `${t('dispersant.vesselCount', { count: vessels.length })}, ${target}`,
          details: [...settings, ...problems],
        };
  return { ...text, hasProblem: problems.length > 0 };
}

export function listTotalFigures({ totals }: DispersantOutcome, formatter: Formatter): Figure[] {
  const { t } = formatter;
  return [
    {
      id: 'oilTreatedM3',
      label: t('dispersant.figures.oilTreatedM3'),
      ...formatOptionalAmount('oilVolume', totals?.oilTreatedM3, formatter),
    },
    {
      id: 'dispersantM3',
      label: t('dispersant.figures.dispersantM3'),
      ...formatOptionalAmount('dispersantVolume', totals?.dispersantM3, formatter),
    },
  ];
}

/** Lists the figures that set the plan against the stock and against the linked slick. */
export function listBalanceFigures(
  { stock, slick }: DispersantOutcome,
  formatter: Formatter,
): Figure[] {
  const { t, formatAmount, formatNumber } = formatter;
  const figures: Figure[] = [];
  const isShort = (stock?.balanceL ?? 0) < 0;
  if (stock) {
    const balance = formatOptionalAmount(
      'stock',
      stock.balanceL && Math.abs(stock.balanceL),
      formatter,
    );
    figures.push(
      {
        id: 'stockBalanceL',
        label: t(isShort ? 'dispersant.stock.short' : 'dispersant.stock.left'),
        ...balance,
      },
      {
        id: 'stockTreatsM3',
        label: t('dispersant.stock.treats'),
        ...formatAmount('oilVolume', stock.treatableOilM3),
      },
    );
  }
  if (slick) {
    const bounds = [slick.treatedPct.min, slick.treatedPct.max].map((pct) =>
      formatNumber(pct, { decimals: 0, significant: 1 }),
    );
    const note = t(isShort ? 'dispersant.slickShareWithStock' : 'dispersant.slickShareNote');
    figures.push({
      id: 'slickTreatedPct',
      label: t('dispersant.slickShare'),
      value: [...new Set(bounds)].join('–'),
      unit: '%',
      note,
      isWide: true,
    });
  }
  return figures;
}

/** Lists the warnings about the operation as a whole. */
export function listPlanWarnings(
  { vessels, totals, stock, slick }: DispersantOutcome,
  formatter: Formatter,
): string[] {
  const { t, formatQuantity } = formatter;
  if (!totals) return [];
  const warnings: string[] = [];
  const omittedNames = vessels
    .filter(({ dispersantM3 }) => dispersantM3 === null)
    .map((plan) => formatPlanName(plan, formatter));
  if (omittedNames.length > 0) {
    warnings.push(t('dispersant.omitted', { names: omittedNames.join(', ') }));
  }
  if ((stock?.balanceL ?? 0) < 0) warnings.push(t('dispersant.stock.warning'));
  if (slick?.exceededOilM3) {
    warnings.push(
      t('dispersant.exceedsOil', { oil: formatQuantity('oilVolume', slick.exceededOilM3) }),
    );
  }
  return warnings;
}

/** Lists the warnings of every vessel, each with the vessel's name. */
export function listFleetWarnings(outcome: DispersantOutcome, formatter: Formatter): string[] {
  return outcome.vessels.flatMap((plan) =>
    listVesselWarnings(plan, formatter).map((text) =>
      formatFactLine([formatPlanName(plan, formatter), text], formatter),
    ),
  );
}

export function formatSourceVolume({ allOil }: OilSummary, { formatRange }: Formatter): string {
  return formatFigureValue(formatRange('oilVolume', allOil.volumeM3));
}

export function listInputFacts(input: DispersantInput, formatter: Formatter): Fact[] {
  const { t, formatRatio, formatQuantity } = formatter;
  const { linkedOil, stockL, thicknessUm } = input;
  const basis = linkedOil && findThicknessBasis(linkedOil, thicknessUm);
  const facts: Fact[] = [
    [t('field.dor'), formatRatio(input.dorN)],
    [
      t('dispersant.thickness'),
      `${formatQuantity('thickness', thicknessUm)} · ${t(`dispersant.basis.${basis?.name ?? 'manual'}`)}`,
    ],
    [t('dispersant.figures.doseLpha'), formatQuantity('dose', getDoseLpha(input))],
  ];
  if (linkedOil) {
    facts.push([
      t('quantify.recordName'),
      `${linkedOil.name} · ${formatSourceVolume(linkedOil, formatter)}`,
    ]);
  }
  if (stockL !== null) facts.push([t('dispersant.stock.label'), formatQuantity('stock', stockL)]);
  return facts;
}

export function listPlanLines(outcome: DispersantOutcome, formatter: Formatter): string[] {
  const { t } = formatter;
  const vesselLines = outcome.vessels.map((plan) => {
    const parts = [formatSettingLine(plan, formatter)];
    if (plan.enduranceMin !== null) {
      parts.push(
        t('dispersant.perTank', {
          time: formatFigureValue(formatEndurance(plan.enduranceMin, formatter)),
        }),
      );
    }
    return parts.join(', ');
  });
  const figures = outcome.totals
    ? [...listTotalFigures(outcome, formatter), ...listBalanceFigures(outcome, formatter)]
    : [];
  return [
    t('dispersant.forTarget', { target: formatTarget(outcome.input, formatter) }),
    ...vesselLines,
    ...figures.map((figure) => formatFigureLine(figure, formatter)),
    ...listPlanWarnings(outcome, formatter),
    ...listFleetWarnings(outcome, formatter),
    t('dispersant.noAuthorisation'),
  ];
}
