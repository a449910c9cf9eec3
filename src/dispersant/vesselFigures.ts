import type { Formatter } from '@/i18n/formatter';
import type { Quantity } from '@/measure/quantities';
import { MISSING_VALUE, type Figure } from '@/reports/figures';

import type { Vessel } from './schema';
import { USUAL_SPEED_LIMITS, type VesselPlan } from './vesselPlan';

export function formatVesselName(name: string, index: number, { t }: Formatter): string {
  return name.trim() || t('dispersant.vesselNumber', { number: index + 1 });
}

export function formatPlanName({ vessel, index }: VesselPlan, formatter: Formatter): string {
  return formatVesselName(vessel.name, index, formatter);
}

/** Joins the figures that were entered for `vessel`. */
export function summarizeVessel(
  vessel: Vessel,
  { formatQuantity, formatHours }: Formatter,
): string {
  const { swathM, pumpLpm, tankL, sprayHours } = vessel;
  return [
    formatQuantity('swath', swathM),
    vessel.solveFor === 'pump' && formatQuantity('speed', vessel.speedKn),
    pumpLpm !== null && formatQuantity('pumpRate', pumpLpm),
    tankL !== null && formatQuantity('tank', tankL),
    sprayHours !== null && formatHours(sprayHours),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function formatOptionalAmount(
  quantity: Quantity,
  value: number | null | undefined,
  formatter: Formatter,
) {
  return typeof value === 'number'
    ? formatter.formatAmount(quantity, value)
    : { value: MISSING_VALUE };
}

export function formatEndurance(minutes: number | null, { formatNumber }: Formatter) {
  return minutes === null
    ? { value: MISSING_VALUE }
    : { value: formatNumber(minutes, { decimals: 0, significant: 2 }), unit: 'min' };
}

export function createVesselFigures(plan: VesselPlan, formatter: Formatter) {
  const { t, formatNumber } = formatter;
  const { tankLoadCount } = plan;

  function createFigure(
    key: Exclude<keyof VesselPlan, 'vessel' | 'index' | `is${string}` | 'workableSpeedKn'>,
    amount: Pick<Figure, 'value' | 'unit'>,
  ): Figure {
    return { id: `vessels.${plan.index}.${key}`, label: t(`dispersant.figures.${key}`), ...amount };
  }

  return {
    speed: createFigure('speedKn', formatter.formatAmount('speed', plan.speedKn)),
    pumpRate: createFigure('pumpLpm', formatter.formatAmount('pumpRate', plan.pumpLpm)),
    endurance: createFigure('enduranceMin', formatEndurance(plan.enduranceMin, formatter)),
    tankLoads: createFigure('tankLoadCount', {
      value:
        tankLoadCount === null
          ? MISSING_VALUE
          : formatNumber(tankLoadCount, { decimals: 2, significant: 1 }),
    }),
    dose: createFigure('doseLpha', formatter.formatAmount('dose', plan.doseLpha)),
    area: createFigure('areaHa', formatOptionalAmount('sprayedArea', plan.areaHa, formatter)),
    dispersant: createFigure(
      'dispersantM3',
      formatOptionalAmount('dispersantVolume', plan.dispersantM3, formatter),
    ),
    oilTreated: createFigure(
      'oilTreatedM3',
      formatOptionalAmount('oilVolume', plan.oilTreatedM3, formatter),
    ),
  };
}

export function describeCapacityProblem(
  plan: VesselPlan,
  { t, formatQuantity }: Formatter,
): string | null {
  const { isOverCapacity, workableSpeedKn, vessel } = plan;
  if (!isOverCapacity) return null;
  const problem = t('dispersant.overCapacity', {
    capacity: formatQuantity('pumpRate', vessel.pumpLpm ?? 0),
  });
  if (workableSpeedKn === null) return `${problem} ${t('dispersant.noWorkableSpeed')}`;
  return `${problem} ${t('dispersant.workableSpeed', { speed: formatQuantity('speed', workableSpeedKn) })}`;
}

export function describeSpeedProblem(
  { isSpeedUnusual }: VesselPlan,
  { t }: Formatter,
): string | null {
  return isSpeedUnusual ? t('dispersant.unusualSpeed', USUAL_SPEED_LIMITS) : null;
}

export function listVesselWarnings(plan: VesselPlan, formatter: Formatter): string[] {
  return [describeCapacityProblem(plan, formatter), describeSpeedProblem(plan, formatter)].filter(
    (text) => text !== null,
  );
}
