import type { Formatter } from '@/i18n/formatter';
import { formatDirection } from '@/measure/direction';
import { formatFactLine, formatFigureLine, type Fact } from '@/reports/figures';

import type { TrajectoryOutcome } from './calculate';
import { getWindageRange } from './drift/assumptions';
import { createEndFigure, createSpreadFigure, getRunKey, listMotionFigures } from './figures';
import type { Conditions, TrajectoryInput } from './schema';
import { describeShore } from './shoreText';

/** `20.0 kn from 270° (W)` */
function formatFlow(
  speedKn: number,
  degrees: number,
  sense: 'from' | 'toward',
  formatter: Formatter,
): string {
  const speed = formatter.formatQuantity('speed', speedKn);
  if (speedKn === 0) return speed;
  const point = `${formatDirection(degrees)} (${formatter.formatCompassPoint(degrees)})`;
  return `${speed} ${formatter.t(`direction.${sense}`, { point })}`;
}

export function formatConditions(conditions: Conditions, formatter: Formatter) {
  return {
    wind: formatFlow(conditions.windSpeedKn, conditions.windFromDeg, 'from', formatter),
    current: formatFlow(conditions.currentSpeedKn, conditions.currentToDeg, 'toward', formatter),
  };
}

export function listInputFacts(input: TrajectoryInput, formatter: Formatter): Fact[] {
  const { t, formatPosition, formatFullTime, formatHours, formatPercent } = formatter;
  const { tide, changes } = input;
  const runKey = getRunKey(input);
  const { wind, current } = formatConditions(input, formatter);
  const facts: Fact[] = [
    [t(`${runKey}.start`), `${formatPosition(input, 'dm')}, ${formatFullTime(input.startUtc)}`],
    [t(`${runKey}.duration`), formatHours(input.durationH)],
    [t(input.windSource === 'observed' ? 'trajectory.observedWind' : 'trajectory.wind'), wind],
    [t('trajectory.current'), current],
    [t('trajectory.windage'), formatPercent(input.windagePct, 2)],
  ];
  if (tide) {
    const flow = formatFlow(tide.peakKn, tide.floodToDeg, 'toward', formatter);
    facts.push([
      t('trajectory.tide.title'),
      t('trajectory.tide.summary', { flow, time: formatFullTime(tide.peakUtc) }),
    ]);
  }
  if (changes.length > 0) facts.push([t('trajectory.changes.count'), String(changes.length)]);
  return facts;
}

export function listWarnings({ input, forecast }: TrajectoryOutcome, { t }: Formatter): string[] {
  return [
    ...(input.isBackward ? [t('trajectory.backwardWarning')] : []),
    ...(forecast.isLatitudeClamped ? [t('trajectory.poleWarning')] : []),
  ];
}

export function describeSpread(
  { windagePct }: TrajectoryInput,
  { t, formatPercent }: Formatter,
): string {
  const { min, max } = getWindageRange(windagePct);
  return t('trajectory.method.spread', { min: formatPercent(min, 2), max: formatPercent(max, 2) });
}

export function listShoreLines(
  { input, result }: TrajectoryOutcome,
  formatter: Formatter,
): string[] {
  const { headline, details } = describeShore(input, result.shore, formatter);
  return [`${headline}.`, ...details];
}

/** States the whole forecast as lines of plain text, for the briefing and the KMZ. */
export function listForecastLines(outcome: TrajectoryOutcome, formatter: Formatter): string[] {
  const figures = [
    ...listMotionFigures(outcome, formatter),
    createSpreadFigure(outcome, formatter),
  ];
  const { label, note = '' } = createEndFigure(outcome, formatter);
  return [
    ...listWarnings(outcome, formatter),
    ...listShoreLines(outcome, formatter),
    `${formatFactLine([label, note], formatter)}.`,
    figures.map((figure) => `${formatFigureLine(figure, formatter)}.`).join(' '),
    listInputFacts(outcome.input, formatter)
      .map((fact) => `${formatFactLine(fact, formatter)}.`)
      .join(' '),
  ];
}
