import type { Formatter } from '@/i18n/formatter';

import { formatRunTime, getRunKey } from './figures';
import type { ShoreResult, TrajectoryInput } from './schema';

const QUARTER_HOURS_BELOW_H = 3;

/** Rounds `t` down, so that a contact is never stated later than calculated. */
function roundContactTime(t: number): number {
  const elapsedH = Math.abs(t);
  const stepH = elapsedH < QUARTER_HOURS_BELOW_H ? 0.25 : 1;
  return Math.floor(elapsedH / stepH) * stepH;
}

function describeSpreadContact(
  input: TrajectoryInput,
  contactT: number,
  formatter: Formatter,
): string {
  const elapsedH = roundContactTime(contactT);
  if (elapsedH === 0) return formatter.t('trajectory.spreadTouchesAtOnce');
  return formatter.t('trajectory.spreadTouches', {
    time: formatRunTime(input, elapsedH, formatter),
  });
}

/** Says whether, where and when the track and its spread reach the shore. */
export function describeShore(input: TrajectoryInput, shore: ShoreResult, formatter: Formatter) {
  const { t, formatHours, formatPosition } = formatter;
  const { status, contact, spreadContactT } = shore;
  const runKey = getRunKey(input);

  if (status === 'inland' || status === 'inshore') {
    return { headline: t(`${runKey}.${status}`), details: [t(`trajectory.${status}Detail`)] };
  }
  const details =
    spreadContactT === null ? [] : [describeSpreadContact(input, spreadContactT, formatter)];
  if (contact) {
    const time = formatRunTime(input, roundContactTime(contact.t), formatter);
    return {
      headline: t(`${runKey}.landfall`, { time, position: formatPosition(contact, 'dm') }),
      details,
    };
  }
  const duration = formatHours(input.durationH);
  return {
    headline: t(`${runKey}.${details.length > 0 ? 'trackClear' : 'allClear'}`, { duration }),
    details,
  };
}
