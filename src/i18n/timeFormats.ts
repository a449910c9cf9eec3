import type { TFunction } from 'i18next';

import { padInteger } from '@/measure/formatNumber';
import { MINUTE_MS } from '@/measure/time';

export function createTimeFormats(t: TFunction) {
  const monthNames = t('time.months').split(' ');

  /** Formats the UTC fields of `date`. */
  function formatDateTime(date: Date, hasYear: boolean): string {
    const day = `${date.getUTCDate()} ${monthNames[date.getUTCMonth()]}`;
    const clock = `${padInteger(date.getUTCHours(), 2)}:${padInteger(date.getUTCMinutes(), 2)}`;
    return hasYear ? `${day} ${date.getUTCFullYear()} ${clock}` : `${day} ${clock}`;
  }

  /** Formats `minuteCount` as hours, followed by a colon and minutes unless they are 0. */
  function formatMinuteCount(minuteCount: number): string {
    const hours = String(Math.floor(minuteCount / 60));
    return minuteCount % 60 === 0 ? hours : `${hours}:${padInteger(minuteCount % 60, 2)}`;
  }

  return {
    /** `8 Jan 14:00`, for a column whose header says UTC. */
    formatShortTime: (utc: string) => formatDateTime(new Date(utc), false),

    /** `8 Jan 14:00 UTC`, for a sentence. A line never breaks between the day and the month. */
    formatTime: (utc: string) =>
      `${formatDateTime(new Date(utc), false).replace(' ', '\u00a0')} UTC`,

    /** `8 Jan 2027 14:00 UTC` */
    formatFullTime: (utc: string) => `${formatDateTime(new Date(utc), true)} UTC`,

    /** `8 Jan 15:00 (UTC+1)`, in the time zone of the device. */
    formatLocalTime(utc: string): string {
      const offsetMinutes = Math.round(-new Date(utc).getTimezoneOffset());
      const shifted = new Date(Date.parse(utc) + offsetMinutes * MINUTE_MS);
      const offset = (offsetMinutes < 0 ? '−' : '+') + formatMinuteCount(Math.abs(offsetMinutes));
      return `${formatDateTime(shifted, false)} (UTC${offset})`;
    },

    /** `H+16`, `H−2:30` */
    formatHourOffset(hours: number): string {
      return `H${hours < 0 ? '−' : '+'}${formatMinuteCount(Math.round(Math.abs(hours) * 60))}`;
    },
  };
}
