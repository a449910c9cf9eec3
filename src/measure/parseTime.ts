import { isWithinLimits } from './limits';
import { MAX_PARSED_LENGTH, normalizeText, removeAccents, type Parsed } from './parsed';
import { createUtc, MINUTE_MS, YEAR_LIMITS } from './time';

export type TimeSyntax = {
  /** Whether `07/01/2027` is known to be 7 January. */
  isDayFirst: boolean;
  /** Supplies the date when the text is only a time of day. */
  referenceUtc: string;
};

type CalendarDate = { year: number; month: number; day: number };

// prettier-ignore
const MONTH_PATTERNS = [
  /^JAN/, /^FE[BV]/, /^MAR/, /^A[PV]R/, /^MA[YI]$/, /^JUI?N/,
  /^JUI?L/, /^(AUG|AOU)/, /^SEP/, /^OCT/, /^NOV/, /^DEC/,
];

const DATE_TIME_GROUP = /^(\d\d)(\d{4}) ?(?:Z|UTC) ?([A-Z]{3,9}) ?(\d{4}|\d\d)$/;
const CLOCK_TIME =
  /(?:^|[ T])(?:(\d\d?)(?::(\d\d)(?::[0-5]\d(?:\.\d+)?)?| ?H ?(\d\d)?)|(\d\d)(\d\d)(?![+-])) ?(AM|PM)? ?(?:Z|UTC|GMT|TU)? ?(?:([+-])(0?\d|1[0-4])(?::?([0-5]\d))?)?$/;

function expandYear(digits: string): number {
  const year = Number(digits);
  if (digits.length > 2) return year;
  return year < 70 ? 2000 + year : 1900 + year;
}

function readNamedDate(day = '', monthName = '', year = ''): Parsed<CalendarDate> {
  const monthIndex = MONTH_PATTERNS.findIndex((pattern) => pattern.test(monthName));
  if (monthIndex === -1) return { error: 'notTime' };
  return { value: { year: expandYear(year), month: monthIndex + 1, day: Number(day) } };
}

function readNumericDate(match: RegExpExecArray, syntax: TimeSyntax): Parsed<CalendarDate> {
  const [first, second, year] = [Number(match[1]), Number(match[2]), expandYear(match[3] ?? '')];
  if (syntax.isDayFirst || first > 12 || first === second) {
    return { value: { year, month: second, day: first } };
  }
  if (second > 12) return { value: { year, month: first, day: second } };
  return { error: 'ambiguousDate' };
}

function parseDate(text: string, syntax: TimeSyntax): Parsed<CalendarDate> {
  const iso = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/.exec(text);
  if (iso) return { value: { year: Number(iso[1]), month: Number(iso[2]), day: Number(iso[3]) } };
  const numeric = /^(\d\d?)[-/.](\d\d?)[-/.](\d{4}|\d\d)$/.exec(text);
  if (numeric) return readNumericDate(numeric, syntax);
  const dayFirst = /^(\d\d?)(?:ER|ST|ND|RD|TH)?[ -]?([A-Z]+)\.?[ -]?(\d{4}|\d\d)$/.exec(text);
  if (dayFirst) return readNamedDate(dayFirst[1], dayFirst[2], dayFirst[3]);
  const monthFirst = /^([A-Z]+)\.? (\d\d?)(?:ST|ND|RD|TH)?,? (\d{4})$/.exec(text);
  if (monthFirst) return readNamedDate(monthFirst[2], monthFirst[1], monthFirst[3]);
  return { error: 'notTime' };
}

/** Returns the minutes from 00:00 UTC that a match of CLOCK_TIME stands for. */
function readClockMinutes(match: RegExpExecArray): Parsed<number> {
  const [, hourText, colonMinute, frenchMinute, compactHour, compactMinute, meridiem, ...zone] =
    match;
  const hour = Number(hourText ?? compactHour);
  const minute = Number(colonMinute ?? frenchMinute ?? compactMinute ?? 0);
  const isValidHour = meridiem ? hour >= 1 && hour <= 12 : hour * 60 + minute <= 24 * 60;
  if (!isValidHour || minute > 59) return { error: 'impossibleClockTime' };

  const hourOfDay = meridiem ? (hour % 12) + (meridiem === 'PM' ? 12 : 0) : hour;
  const [zoneSign, zoneHours = '0', zoneMinutes = '0'] = zone;
  const offset = (zoneSign === '-' ? -1 : 1) * (Number(zoneHours) * 60 + Number(zoneMinutes));
  return { value: hourOfDay * 60 + minute - offset };
}

/** Parses a date and time into an ISO string. Text without a zone is UTC. */
export function parseTime(text: string, syntax: TimeSyntax): Parsed<string> {
  if (text.length > MAX_PARSED_LENGTH) return { error: 'notTime' };
  const upperCase = removeAccents(normalizeText(text)).toUpperCase();
  if (upperCase === '') return { error: 'required' };
  if (parseDate(upperCase, syntax).error !== 'notTime') return { error: 'missingClockTime' };

  const normalized = upperCase.replace(DATE_TIME_GROUP, '$1 $3 $4 $2');
  const clockMatch = CLOCK_TIME.exec(normalized);
  if (!clockMatch) return { error: 'notTime' };
  const dateText = normalized.slice(0, clockMatch.index).replace(/(,| AT?| -)$/, '');
  const date = parseDate(dateText || syntax.referenceUtc.slice(0, 10), syntax);
  if (date.error) return date;
  const clockMinutes = readClockMinutes(clockMatch);
  if (clockMinutes.error) return clockMinutes;

  const { year, month, day } = date.value;
  if (!isWithinLimits(year, YEAR_LIMITS)) return { error: 'yearOutOfRange' };
  // Date.UTC carries an overflowing day into the next month.
  const midnight = new Date(Date.UTC(year, month - 1, day));
  if (midnight.getUTCMonth() !== month - 1) return { error: 'impossibleDate' };
  return { value: createUtc(midnight.getTime() + clockMinutes.value * MINUTE_MS) };
}
