import type { Formatter } from '@/i18n/formatter';
import { scaleRange } from '@/measure/range';
import {
  formatFactLine,
  formatFigureLine,
  formatFigureValue,
  type Fact,
  type Figure,
} from '@/reports/figures';

import type { QuantifyOutcome } from './calculate';
import type { BonnCode } from './codes';
import type { QuantifyInput } from './schema';
import type { Slick } from './slick';

export function formatCodeName(code: BonnCode, { t }: Formatter): string {
  return `${code} · ${t(`quantify.codes.${code}.name`)}`;
}

export function formatSlickName(index: number, { t }: Formatter): string {
  return t('quantify.slickNumber', { number: index + 1 });
}

/** `10 km²`, or `12 × 2 km, 40% oiled` */
export function formatSlickSize(
  slick: Slick,
  { t, formatAmount, formatQuantity, formatPercent }: Formatter,
): string {
  if (slick.sizeMode === 'area') return formatQuantity('slickArea', slick.areaKm2);
  const box = `${formatAmount('slickLength', slick.lengthKm).value} × ${formatQuantity('slickLength', slick.widthKm)}`;
  return t('quantify.boxSize', { box, share: formatPercent(slick.oiledPct, 2) });
}

export function createOilFigure(
  { allOil }: QuantifyOutcome,
  { t, formatRange }: Formatter,
): Figure {
  return {
    id: 'oilM3',
    label: t('quantify.oilVolume'),
    ...formatRange('oilVolume', allOil.volumeM3),
  };
}

export function listTotalFigures(
  { input, allOil }: QuantifyOutcome,
  formatter: Formatter,
): Figure[] {
  const { t, formatRange, formatRatio, formatQuantity } = formatter;
  return [
    {
      id: 'oilT',
      label: t('quantify.oilMass', { density: formatQuantity('density', input.densityTpm3) }),
      ...formatRange('oilMass', scaleRange(allOil.volumeM3, input.densityTpm3)),
      isWide: true,
    },
    {
      id: 'dispersantM3',
      label: t('quantify.dispersantNeed', { ratio: formatRatio(input.dorN) }),
      ...formatRange('dispersantVolume', scaleRange(allOil.volumeM3, 1 / input.dorN)),
      isWide: true,
    },
  ];
}

/** Lists the figures of codes 4 and 5 alone; none if neither was seen. */
export function listThickFigures(
  { input, thickOil }: QuantifyOutcome,
  formatter: Formatter,
): Figure[] {
  if (thickOil.areaKm2 === 0) return [];
  const { t, formatRange, formatAmount } = formatter;
  return [
    {
      id: 'thickDispersantM3',
      label: t('quantify.thick.dispersant'),
      ...formatRange('dispersantVolume', scaleRange(thickOil.volumeM3, 1 / input.dorN)),
    },
    {
      id: 'thickOilM3',
      label: t('quantify.thick.oil'),
      ...formatRange('oilVolume', thickOil.volumeM3),
    },
    {
      id: 'thickAreaKm2',
      label: t('quantify.thick.area'),
      ...formatAmount('slickArea', thickOil.areaKm2),
    },
  ];
}

/** Lists the sentences under the oil volume. */
export function listOilDetails(
  { allOil }: QuantifyOutcome,
  { t, formatQuantity }: Formatter,
): string[] {
  if (allOil.areaKm2 === 0) return [t('quantify.noCoverage')];
  const area = t('quantify.oilArea', { area: formatQuantity('slickArea', allOil.areaKm2) });
  return allOil.volumeM3.isOpenEnded ? [area, t('quantify.openEnded')] : [area];
}

export function listObservationFacts(
  input: QuantifyInput,
  { t, formatFullTime, formatQuantity }: Formatter,
): Fact[] {
  const area = formatQuantity('slickArea', input.totalAreaKm2);
  return [
    [t('quantify.observed'), formatFullTime(input.observedUtc)],
    [t('quantify.area'), `${area}, ${t('quantify.slickCount', { count: input.slicks.length })}`],
  ];
}

export function listEstimateLines(outcome: QuantifyOutcome, formatter: Formatter): string[] {
  const { t, formatPosition } = formatter;
  const { input } = outcome;
  const thickParts = listThickFigures(outcome, formatter).map(
    (figure) => `${figure.label} ${formatFigureValue(figure)}`,
  );
  const facts: Fact[] = [
    [t('quantify.thick.title'), thickParts.join(' / ') || t('quantify.thick.none')],
    ...listObservationFacts(input, formatter),
    ...input.slicks.flatMap(({ position }, index): Fact[] =>
      position ? [[formatSlickName(index, formatter), formatPosition(position, 'dm')]] : [],
    ),
  ];
  const figures = [createOilFigure(outcome, formatter), ...listTotalFigures(outcome, formatter)];
  return [
    ...figures.map((figure) => formatFigureLine(figure, formatter)),
    ...facts.map((fact) => formatFactLine(fact, formatter)),
  ];
}
