import type { Formatter } from '@/i18n/formatter';
import { formatDirection } from '@/measure/direction';
import type { Position } from '@/measure/position';
import { addHours } from '@/measure/time';
import type { Figure } from '@/reports/figures';

import { isBeyondShore, listLandfalls, type TrajectoryOutcome } from './calculate';
import { getTimeSign } from './drift/forcing';
import { getDistanceNm, isStationary } from './drift/forecast';
import { measureSpread } from './drift/spread';
import { getHeading, getLength, type Vector } from './drift/vector';
import type { TrajectoryInput } from './schema';

type Run = Pick<TrajectoryInput, 'isBackward' | 'startUtc'>;

/** Returns the prefix of the translations that depend on the direction of time. */
export function getRunKey({ isBackward }: Pick<Run, 'isBackward'>) {
  return isBackward ? 'trajectory.backward' : 'trajectory.forward';
}

export function getRunUtc(run: Run, elapsedH: number): string {
  return addHours(run.startUtc, getTimeSign(run) * elapsedH);
}

export function formatRunHour(
  run: Pick<Run, 'isBackward'>,
  elapsedH: number,
  formatter: Formatter,
): string {
  return formatter.formatHourOffset(getTimeSign(run) * elapsedH);
}

/** `H+16, 8 Jan 14:00 UTC` */
export function formatRunTime(run: Run, elapsedH: number, formatter: Formatter): string {
  return `${formatRunHour(run, elapsedH, formatter)}, ${formatter.formatTime(getRunUtc(run, elapsedH))}`;
}

/** `0.6 kn, 090°` */
export function formatVelocity(velocity: Vector, { formatQuantity }: Formatter): string {
  const speedKn = getLength(velocity);
  if (isStationary(speedKn)) return formatQuantity('speed', 0);
  return `${formatQuantity('speed', speedKn)}, ${formatDirection(getHeading(velocity))}`;
}

function listVelocityFigures(
  { result, forecast }: TrajectoryOutcome,
  formatter: Formatter,
): Figure[] {
  const { t, formatAmount, formatFlowDirection } = formatter;
  const label = t(forecast.isVarying ? 'trajectory.speedMadeGood' : 'trajectory.driftSpeed');
  if (isStationary(result.driftKn)) {
    return [{ id: 'driftKn', label, value: t('trajectory.stationary'), isWide: true }];
  }
  return [
    { id: 'driftKn', label, ...formatAmount('speed', result.driftKn) },
    {
      id: 'headingDeg',
      label: t(forecast.isVarying ? 'trajectory.headingMadeGood' : 'trajectory.heading'),
      value: formatDirection(result.headingDeg),
      unit: t('direction.trueLetter'),
      note: formatFlowDirection(result.headingDeg, 'toward'),
    },
  ];
}

/** Lists the speed, the heading and the distances. */
export function listMotionFigures(outcome: TrajectoryOutcome, formatter: Formatter): Figure[] {
  const { t, formatAmount } = formatter;
  const { input, result, forecast } = outcome;
  const range = {
    id: 'rangeNm',
    label: t(`${getRunKey(input)}.range`),
    ...formatAmount(
      'seaDistance',
      isStationary(result.driftKn) ? 0 : getDistanceNm(forecast.start, forecast.end),
    ),
  };
  return [
    ...listVelocityFigures(outcome, formatter),
    {
      id: 'distanceNm',
      label: t('trajectory.distance'),
      ...formatAmount('seaDistance', result.distanceNm),
    },
    ...(forecast.isVarying ? [range] : []),
  ];
}

export function createSpreadFigure(
  { forecast }: TrajectoryOutcome,
  { t, formatAmount }: Formatter,
): Figure {
  const { alongNm, acrossNm } = measureSpread(forecast.start, forecast.end);
  const formatExtent = (extentNm: number) =>
    formatAmount('seaDistance', Number(extentNm.toPrecision(2)));
  const along = formatExtent(alongNm);
  const value = `${along.value} × ${formatExtent(acrossNm).value}`;
  return { id: 'spread', label: t('trajectory.spread'), value, unit: along.unit };
}

function formatBothWays(position: Position, { formatPosition, formatSignedPosition }: Formatter) {
  return {
    value: formatSignedPosition(position),
    note: formatPosition(position, 'dm'),
    isWide: true,
  };
}

export function createEndFigure(outcome: TrajectoryOutcome, formatter: Formatter): Figure {
  const { t } = formatter;
  const { input, forecast } = outcome;
  const label = `${t(`${getRunKey(input)}.end`)}, ${formatRunTime(input, input.durationH, formatter)}`;
  const figure = { id: 'end', label, ...formatBothWays(forecast.end, formatter) };
  return isBeyondShore(outcome, input.durationH)
    ? { ...figure, note: `${figure.note}, ${t('trajectory.beyondShore')}` }
    : figure;
}

/** Lists the shore, if the track reaches it, and the end position. */
export function listPositionFigures(outcome: TrajectoryOutcome, formatter: Formatter): Figure[] {
  const label = formatter.t('trajectory.shorePoint');
  const landfalls = listLandfalls(outcome).map((position) => ({
    id: 'shore',
    label,
    ...formatBothWays(position, formatter),
  }));
  return [...landfalls, createEndFigure(outcome, formatter)];
}
