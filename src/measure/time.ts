import type { Limits } from './limits';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

export const YEAR_LIMITS: Limits = { min: 1900, max: 2199 };

/** Returns the ISO string of `epochMs`, cut to the minute that forms show. */
export function createUtc(epochMs: number): string {
  return new Date(Math.floor(epochMs / MINUTE_MS) * MINUTE_MS).toISOString();
}

export function getCurrentUtc(): string {
  return createUtc(Date.now());
}

/** Returns `utc` moved by `hours`, to the nearest minute. */
export function addHours(utc: string, hours: number): string {
  return createUtc(Date.parse(utc) + Math.round(hours * 60) * MINUTE_MS);
}

export function getHoursBetween(fromUtc: string, toUtc: string): number {
  return (Date.parse(toUtc) - Date.parse(fromUtc)) / HOUR_MS;
}

/** Formats `utc` for a text input: `2027-01-07 22:30`. */
export function formatEditableTime(utc: string): string {
  return utc.slice(0, 16).replace('T', ' ');
}
