import { MAX_PARSED_LENGTH, type Parsed } from './parsed';
import { AXES, type Axis, type Position } from './position';
import {
  normalizePositionText,
  tokenizePosition,
  type NumberToken,
  type Token,
} from './positionTokens';

/** One latitude or longitude. `sign` is null when the text names no hemisphere. */
export type Coordinate = { magnitude: number; sign: 1 | -1 | null };

const isNumber = (token: Token) => token.type === 'number';
const isLetter = (token: Token) => token.type === 'letter';

/** Splits the run-together forms DDMM.m and DDMMSS.s; other `digits` stay whole. */
function splitCompactDigits(digits: string, axis: Axis): string[] {
  const pattern =
    axis === 'lat' ? /^(\d\d)(\d\d)?(\d\d(?:\.\d+)?)$/ : /^(\d{2,3})(\d\d)?(\d\d(?:\.\d+)?)$/;
  return pattern.exec(digits)?.slice(1).filter(Boolean) ?? [digits];
}

function readSign(first: NumberToken): Coordinate['sign'] {
  if (first.sign === '') return null;
  return first.sign === '-' ? -1 : 1;
}

function readCoordinate(tokens: Token[], axis: Axis): Parsed<Coordinate> {
  const numbers = tokens.filter(isNumber);
  const [letter, extraLetter] = tokens.filter(isLetter);
  const [first, ...rest] = numbers;
  const hasMisplacedMark = numbers.some(({ markIndex }, index) => ![-1, index].includes(markIndex));
  if (!first || rest.length > 2 || extraLetter || hasMisplacedMark) return { error: 'notPosition' };
  if (rest.some(({ sign }) => sign !== '')) return { error: 'notPosition' };
  if (letter && letter.axis !== axis) return { error: 'wrongAxis' };
  if (letter && first.sign !== '') return { error: 'signAndLetter' };

  const isCompact = letter && rest.length === 0 && first.markIndex === -1;
  const parts = isCompact
    ? splitCompactDigits(first.digits, axis)
    : numbers.map(({ digits }) => digits);
  if (parts.slice(0, -1).some((part) => part.includes('.'))) return { error: 'fractionNotLast' };

  const [degrees = 0, minutes = 0, seconds = 0] = parts.map(Number);
  if (minutes >= 60) return { error: 'minutesTooLarge' };
  if (seconds >= 60) return { error: 'secondsTooLarge' };
  const magnitude = degrees + minutes / 60 + seconds / 3600;
  if (magnitude > AXES[axis].maxDegrees) {
    return { error: axis === 'lat' ? 'latitudeOutOfRange' : 'longitudeOutOfRange' };
  }
  if (!letter) return { value: { magnitude, sign: readSign(first) } };
  return { value: { magnitude, sign: letter.isNegative ? -1 : 1 } };
}

export function applySign({ magnitude, sign }: Coordinate): number {
  return sign === -1 && magnitude !== 0 ? -magnitude : magnitude;
}

/** Parses the text of one latitude or longitude field. */
export function parseCoordinate(text: string, axis: Axis): Parsed<Coordinate> {
  if (text.length > MAX_PARSED_LENGTH) return { error: 'notPosition' };
  if (text.trim() === '') return { error: 'required' };
  const normalized = normalizePositionText(text)
    .replace(/(\d)-(?=\d)/g, '$1 ')
    .replace(/^,/, '.');
  const tokens = /\d ?[,;/] ?\d/.test(normalized) ? null : tokenizePosition(normalized);
  return tokens ? readCoordinate(tokens, axis) : { error: 'notPosition' };
}

/** Returns the index of the first token of the second coordinate, given two letters. */
function findLetteredSplit(tokens: Token[]): number {
  const [firstIndex = 0, secondIndex = 0] = tokens.flatMap((token, index) =>
    isLetter(token) ? [index] : [],
  );
  const lettersLead = firstIndex < tokens.findIndex(isNumber);
  return lettersLead ? secondIndex : firstIndex + 1;
}

/** Returns the index of the first token of the second coordinate, or -1 if there is none. */
function findUnletteredSplit(tokens: Token[]): number {
  const numbers = tokens.filter(isNumber);
  const followsSeparator = (token: Token) =>
    tokens[tokens.indexOf(token) - 1]?.type === 'separator';
  const explicitStart = numbers
    .slice(1)
    .find((token) => token.sign !== '' || token.markIndex === 0 || followsSeparator(token));
  const isUnmarked = numbers.every(({ markIndex }) => markIndex === -1);
  const isEvenCount = numbers.length % 2 === 0;
  const start = explicitStart ?? (isUnmarked && isEvenCount ? numbers[numbers.length / 2] : null);
  return start ? tokens.indexOf(start) : -1;
}

function readPosition(latTokens: Token[], lonTokens: Token[]): Parsed<Position> {
  const lat = readCoordinate(latTokens, 'lat');
  if (lat.error) return lat;
  const lon = readCoordinate(lonTokens, 'lon');
  if (lon.error) return lon;
  return { value: { lat: applySign(lat.value), lon: applySign(lon.value) } };
}

/** Returns the tokens of the only fully marked position inside a longer message, if any. */
function findEmbeddedTokens(text: string): Token[] | null {
  const matches = text.match(/[+-]?[\d.]+ ?°[^A-Z]*[NS][^A-Z]+°[^A-Z]*[EWO](?![A-Z])/g);
  return matches?.length === 1 ? tokenizePosition(matches[0]) : null;
}

/** Without letters, `48 - 5` and `48-5` may hold a sign, and `48,5,5` has two readings. */
const AMBIGUOUS_SEPARATOR = /[\d°'"] ?- |(?:^|[^\d.])\d+-\d/;
const AMBIGUOUS_COMMAS = /^\D*\d+,\d+,\d+\D*$/;

/** Parses a latitude and a longitude as messages, GPS sets and charts write them. */
export function parsePosition(text: string): Parsed<Position> {
  if (text.length > MAX_PARSED_LENGTH) return { error: 'notPosition' };
  if (text.trim() === '') return { error: 'required' };
  const normalized = normalizePositionText(text);
  const tokens = tokenizePosition(normalized) ?? findEmbeddedTokens(normalized);
  if (!tokens?.some(isNumber)) return { error: 'notPosition' };

  const [firstLetter, secondLetter] = tokens.filter(isLetter);
  if (firstLetter && !secondLetter) return { error: 'onlyOneCoordinate' };
  if (firstLetter && firstLetter.axis === secondLetter?.axis) {
    return { error: firstLetter.axis === 'lat' ? 'twoLatitudes' : 'twoLongitudes' };
  }
  if (!firstLetter && (AMBIGUOUS_SEPARATOR.test(normalized) || AMBIGUOUS_COMMAS.test(text))) {
    return { error: 'ambiguousSeparator' };
  }

  const splitIndex = firstLetter ? findLetteredSplit(tokens) : findUnletteredSplit(tokens);
  if (splitIndex === -1) return { error: 'onlyOneCoordinate' };
  const first = tokens.slice(0, splitIndex);
  const second = tokens.slice(splitIndex);
  const isLongitudeFirst = firstLetter
    ? firstLetter.axis === 'lon'
    : /^\D*(lon|lng).*lat/i.test(text);
  return isLongitudeFirst ? readPosition(second, first) : readPosition(first, second);
}
