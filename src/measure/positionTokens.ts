import { normalizeText, removeAccents } from './parsed';
import type { Axis } from './position';

export type NumberToken = {
  type: 'number';
  /** Unsigned, with a decimal point. */
  digits: string;
  sign: string;
  /** 0 after a degree mark, 1 after a minute mark, 2 after a second mark, -1 if unmarked. */
  markIndex: number;
};
export type LetterToken = { type: 'letter'; axis: Axis; isNegative: boolean };
export type Token = NumberToken | LetterToken | { type: 'separator' };

const REPLACEMENTS: [RegExp, string][] = [
  [/^GEO:([^,]+,[^,;?]+).*/, '$1'],
  [/[º˚]/g, '°'],
  [/[’‘′´`]/g, "'"],
  [/[”“″]|''/g, '"'],
  [/NORTH|NORD/g, 'N'],
  [/SOUTH|SUD/g, 'S'],
  [/WEST|OUEST/g, 'W'],
  [/EAST|EST/g, 'E'],
  [/(\d) ?(?:DEGREE?S?|DEG|D)(?![A-Z])/g, '$1°'],
  [/\b(?:LAT(?:ITUDE)?|LONG?(?:ITUDE)?|LNG|POS(?:ITION|N)?|PSN)(?![A-Z])\.? ?[:=]?/g, ';'],
  [/[()[\]]/g, ' '],
  // Charts put the mark before the decimals: 40',5 is 40,5'.
  [/(\d)(['"°])([.,]\d+)(?![\d.]*°)/g, '$1$3$2'],
];

/** Rewrites the many spellings of marks, hemispheres and labels as one. */
export function normalizePositionText(text: string): string {
  const upperCase = removeAccents(normalizeText(text)).toUpperCase();
  const replaced = REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    upperCase,
  );
  // Beside decimal points, a comma can only be a separator.
  const hasDecimalPoint = /\d\.\d/.test(replaced);
  return hasDecimalPoint ? replaced : replaced.replace(/(\d+),(\d+)/g, '$1.$2');
}

const TOKEN_PATTERN = /([+-]?) ?(\d+(?:\.\d+)?|^\.\d+) ?([°'"]?)|([A-Z]+)|([,;/])|[ .]|(.)/g;
const MARKS = ['°', "'", '"'];

function createLetterToken(word: string): LetterToken | null {
  if (!/^[NSEWO]$/.test(word)) return null;
  const axis = word === 'N' || word === 'S' ? 'lat' : 'lon';
  return { type: 'letter', axis, isNegative: word !== 'N' && word !== 'E' };
}

/** Splits normalized `text` into tokens, or returns null at an unknown word or symbol. */
export function tokenizePosition(text: string): Token[] | null {
  // With hemisphere letters, a dash is a sign only when it starts a number: 48-40.5N - 5-30W.
  const spaced = /[A-Z]/.test(text) ? text.replace(/([\dA-Z°'"])-|-(?!\d)/g, '$1 ') : text;
  const tokens: Token[] = [];
  for (const match of spaced.matchAll(TOKEN_PATTERN)) {
    const [, sign = '', digits, mark = '', word, separator, unknownSymbol] = match;
    const letter = word ? createLetterToken(word) : null;
    const followsPoint = digits && sign === '' && /^\.\d/.test(spaced.slice(match.index - 1));
    if (unknownSymbol || followsPoint || (word && !letter)) return null;

    if (digits) tokens.push({ type: 'number', digits, sign, markIndex: MARKS.indexOf(mark) });
    if (letter) tokens.push(letter);
    if (separator) tokens.push({ type: 'separator' });
  }
  return tokens;
}
