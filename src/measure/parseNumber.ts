import { findCompassDegrees } from './direction';
import { MAX_PARSED_LENGTH, normalizeText, type Parsed } from './parsed';

export type NumberSyntax = {
  /** Whether `3,000` is three thousand (true) or three (false). */
  isCommaGrouping: boolean;
};

const PLAIN_DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d{1,2})?$/i;
const SPACE_GROUPED = /^\d{1,3}( \d{3})*([.,](\d{3} )*\d*)?$/;
const COMMA_GROUPED = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const POINT_GROUPED = /^[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/;

/** Rewrites unsigned `digits` as a JavaScript literal, or returns null if it is malformed. */
function convertToLiteral(digits: string, syntax: NumberSyntax): string | null {
  const isPlain = PLAIN_DECIMAL.test(digits);
  if (COMMA_GROUPED.test(digits) && (syntax.isCommaGrouping || !isPlain)) {
    return digits.replaceAll(',', '');
  }
  if (isPlain || SPACE_GROUPED.test(digits)) return digits.replaceAll(' ', '').replace(',', '.');
  if (POINT_GROUPED.test(digits)) return digits.replaceAll('.', '').replace(',', '.');
  return null;
}

/** Parses a decimal number with either decimal mark and optional digit grouping. */
export function parseNumber(text: string, syntax: NumberSyntax): Parsed<number> {
  if (text.length > MAX_PARSED_LENGTH) return { error: 'notNumber' };
  const normalized = normalizeText(text);
  if (normalized === '') return { error: 'required' };

  const literal = convertToLiteral(normalized.replace(/^[+-] ?/, ''), syntax);
  const magnitude = Number(literal ?? NaN);
  if (!Number.isFinite(magnitude)) return { error: 'notNumber' };
  return { value: normalized.startsWith('-') && magnitude !== 0 ? -magnitude : magnitude };
}

/** Parses a duration in hours: `1.5`, `1h30`, `1:30`, `90 min` or `H+12`. */
export function parseHours(text: string, syntax: NumberSyntax): Parsed<number> {
  const normalized = normalizeText(text).toLowerCase();
  if (normalized === '') return { error: 'required' };

  const clock = /^(\d{1,6}) ?[h:] ?([0-5]\d) ?(?:min|mn|m)?$/.exec(normalized);
  if (clock) return { value: Number(clock[1]) + Number(clock[2]) / 60 };
  const minutes = /^(\d{1,6}) ?(?:min|mn)$/.exec(normalized);
  if (minutes) return { value: Number(minutes[1]) / 60 };

  const hours = parseNumber(normalized.replace(/^h ?\+|(h|hrs?|hours?|heures?)$/, ''), syntax);
  return hours.error ? { error: 'notHours' } : hours;
}

/** Parses the N of a 1:N ratio: `20`, `1:20` or `1/20`. */
export function parseRatio(text: string, syntax: NumberSyntax): Parsed<number> {
  const normalized = normalizeText(text);
  if (normalized === '') return { error: 'required' };
  const denominator = parseNumber(normalized.replace(/^1 ?[:/]/, ''), syntax);
  return denominator.error ? { error: 'notRatio' } : denominator;
}

/** Parses a direction in degrees true or as a compass point. 360 becomes 0. */
export function parseDirection(text: string, syntax: NumberSyntax): Parsed<number> {
  const normalized = normalizeText(text).toUpperCase();
  if (normalized === '') return { error: 'required' };
  const compassDegrees = findCompassDegrees(normalized.replaceAll('O', 'W'));
  if (compassDegrees !== null) return { value: compassDegrees };

  const degrees = parseNumber(normalized.replace(/[°º]? ?[TV]?$/, ''), syntax);
  if (degrees.error) return { error: 'notDirection' };
  return { value: degrees.value === 360 ? 0 : degrees.value };
}
