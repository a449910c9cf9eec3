import { formatDecimal, padInteger } from './formatNumber';

export type Position = { lat: number; lon: number };
export type Axis = keyof Position;

/** Decimal degrees; degrees and minutes; degrees, minutes and seconds. */
export type PositionFormat = 'dd' | 'dm' | 'dms';

export const AXES = {
  lat: { maxDegrees: 90, degreeDigits: 2, positive: 'N', negative: 'S' },
  lon: { maxDegrees: 180, degreeDigits: 3, positive: 'E', negative: 'W' },
} as const;

/** Wraps `lon` into [-180, 180]. */
export function wrapLongitude(lon: number): number {
  return Math.abs(lon) <= 180 ? lon : lon - 360 * Math.round(lon / 360);
}

/** Splits the magnitude of `value`, rounding first so that `minutes` stays below 60. */
export function splitDegrees(value: number, minuteDecimals: number) {
  const stepsPerMinute = 10 ** minuteDecimals;
  const stepsPerDegree = 60 * stepsPerMinute;
  const stepCount = Math.round(Math.abs(value) * stepsPerDegree);
  return {
    degrees: Math.floor(stepCount / stepsPerDegree),
    minutes: (stepCount % stepsPerDegree) / stepsPerMinute,
  };
}

function formatMagnitude(value: number, axis: Axis, format: PositionFormat): string {
  const formatDegrees = (degrees: number) => `${padInteger(degrees, AXES[axis].degreeDigits)}°`;
  const formatTenths = (part: number) => part.toFixed(1).padStart(4, '0');

  if (format === 'dd') return `${Math.abs(value).toFixed(4)}°`;
  if (format === 'dm') {
    const { degrees, minutes } = splitDegrees(value, 1);
    return `${formatDegrees(degrees)}${formatTenths(minutes)}′`;
  }
  const tenthCount = Math.round(Math.abs(value) * 36000);
  const degrees = Math.floor(tenthCount / 36000);
  const minutes = Math.floor(tenthCount / 600) % 60;
  const seconds = (tenthCount % 600) / 10;
  return `${formatDegrees(degrees)}${padInteger(minutes, 2)}′${formatTenths(seconds)}″`;
}

function formatCoordinate(value: number, axis: Axis, format: PositionFormat): string {
  const magnitude = formatMagnitude(value, axis, format);
  const isNegative = value < 0 && /[1-9]/.test(magnitude);
  return magnitude + (isNegative ? AXES[axis].negative : AXES[axis].positive);
}

/** Formats `position` with hemisphere letters. West is W in French too, as on French charts. */
export function formatPosition(position: Position, format: PositionFormat, decimalMark: string) {
  const lat = formatCoordinate(position.lat, 'lat', format);
  const lon = formatCoordinate(wrapLongitude(position.lon), 'lon', format);
  return `${lat} ${lon}`.replaceAll('.', decimalMark);
}

/** Formats `position` in signed decimal degrees: `45.0000, -4.7643`. */
export function formatSignedPosition(position: Position, decimalMark: string): string {
  const separators = { decimal: decimalMark, group: '' };
  return [position.lat, wrapLongitude(position.lon)]
    .map((value) => formatDecimal(value, { decimals: 4, padded: 4 }, separators))
    .join(decimalMark === ',' ? ' ; ' : ', ');
}
