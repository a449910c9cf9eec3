// Intl.NumberFormat rounds differently on iOS and Android, so digits are laid out here.

export type Separators = { decimal: string; group: string };

export type Precision = {
  /** Decimals to round to. */
  decimals: number;
  /** Significant digits that a small value keeps even if it needs more decimals. */
  significant?: number;
  /** Decimals that stay when trailing zeros are removed. */
  padded?: number;
};

const MAX_DECIMALS = 12;

export function roundTo(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  // Adding 0 turns -0 into 0.
  return Math.round(value * scale) / scale + 0;
}

/** Rounds `value` to 12 significant digits, so that 0.1 + 0.2 is 0.3. */
export function removeFloatError(value: number): number {
  return Number(value.toPrecision(12));
}

function joinDigits(isNegative: boolean, literal: string, padded: number, separators: Separators) {
  const [integer = '', fraction = ''] = literal.split('.');
  const sign = isNegative && /[1-9]/.test(literal) ? '-' : '';
  const grouped = integer.replace(/\B(?=(\d{3})+$)/g, separators.group);
  const trimmed = fraction.replace(/0+$/, '').padEnd(padded, '0');
  return sign + grouped + (trimmed === '' ? '' : separators.decimal + trimmed);
}

/** Formats finite `value` to at most `digitCount` significant digits, without an exponent. */
export function formatSignificant(value: number, digitCount: number, separators: Separators) {
  const [mantissa = '', exponent] = Math.abs(value)
    .toExponential(digitCount - 1)
    .split('e');
  const digits = mantissa.replace('.', '');
  const integerLength = Number(exponent) + 1;
  const literal =
    integerLength > 0
      ? `${digits.slice(0, integerLength).padEnd(integerLength, '0')}.${digits.slice(integerLength)}`
      : `0.${'0'.repeat(-integerLength)}${digits}`;
  return joinDigits(value < 0, literal, 0, separators);
}

/** Formats finite `value` to `precision`, without an exponent. */
export function formatDecimal(value: number, precision: Precision, separators: Separators) {
  const magnitude = Math.abs(value);
  if (magnitude >= 1e15) return formatSignificant(value, 15, separators);

  const { decimals, significant, padded = 0 } = precision;
  const significantDecimals =
    significant && magnitude > 0 ? significant - 1 - Math.floor(Math.log10(magnitude)) : 0;
  const decimalCount = Math.min(Math.max(decimals, significantDecimals), MAX_DECIMALS);
  return joinDigits(value < 0, magnitude.toFixed(decimalCount), padded, separators);
}

/**
 * Formats `value` for a text input, without grouping. A value short enough to have been typed
 * keeps all its digits; the result of a unit conversion is cut to six.
 */
export function formatEditable(value: number, decimalMark: string): string {
  const isShort = Number(value.toPrecision(10)) === Number(value.toPrecision(13));
  return formatSignificant(value, isShort ? 10 : 6, { decimal: decimalMark, group: '' });
}

export function padInteger(value: number, length: number): string {
  return String(value).padStart(length, '0');
}
