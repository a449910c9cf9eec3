/** Why typed text was refused. Each code has a translated message under `problem`. */
export type ParseError =
  | 'required'
  | 'notNumber'
  | 'notHours'
  | 'notRatio'
  | 'notDirection'
  | 'notBeaufort'
  | 'notApiGravity'
  | 'belowAbsoluteZero'
  | 'notTime'
  | 'missingClockTime'
  | 'impossibleDate'
  | 'impossibleClockTime'
  | 'ambiguousDate'
  | 'yearOutOfRange'
  | 'notPosition'
  | 'onlyOneCoordinate'
  | 'twoLatitudes'
  | 'twoLongitudes'
  | 'wrongAxis'
  | 'signAndLetter'
  | 'ambiguousSeparator'
  | 'minutesTooLarge'
  | 'secondsTooLarge'
  | 'fractionNotLast'
  | 'latitudeOutOfRange'
  | 'longitudeOutOfRange';

export type Parsed<Value> = { value: Value; error?: never } | { value?: never; error: ParseError };

/** Parsers refuse longer text without reading it. */
export const MAX_PARSED_LENGTH = 300;

/** Trims `text`, and replaces typographic dashes and runs of whitespace with ASCII. */
export function normalizeText(text: string): string {
  return text
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

export function removeAccents(text: string): string {
  return text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
}
