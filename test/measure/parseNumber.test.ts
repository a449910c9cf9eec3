import * as fc from 'fast-check';

import { parseDirection, parseHours, parseNumber, parseRatio } from '@/measure/parseNumber';

import { createTextArbitrary } from '../support/arbitraries';

const ENGLISH = { isCommaGrouping: true };
const FRENCH = { isCommaGrouping: false };

describe('parseNumber', () => {
  it.each([
    ['1.5', 1.5],
    ['1,5', 1.5],
    [' 12 ', 12],
    [',5', 0.5],
    ['5.', 5],
    ['−5,25', -5.25],
    ['-0', 0],
    ['3 000', 3000],
    ['1\u202f234,5', 1234.5],
    ['1,234.5', 1234.5],
    ['1.234,5', 1234.5],
    ['1,234,567', 1234567],
    ['0,125', 0.125],
    ['3.000', 3],
    ['0.000 001', 1e-6],
    ['2e3', 2000],
  ])('reads %j as %d in both languages', (text, value) => {
    expect(parseNumber(text, ENGLISH)).toEqual({ value });
    expect(parseNumber(text, FRENCH)).toEqual({ value });
  });

  it('reads 3,000 as three thousand where the comma groups digits', () => {
    expect(parseNumber('3,000', ENGLISH)).toEqual({ value: 3000 });
  });

  it('reads 3,000 as three where the comma is a decimal mark', () => {
    expect(parseNumber('3,000', FRENCH)).toEqual({ value: 3 });
  });

  it.each(['1.2.3', '12abc', '1 5', '-', '--1', '0x10', 'Infinity', '1,2,3', '9'.repeat(400)])(
    'refuses malformed text %#',
    (text) => {
      expect(parseNumber(text, ENGLISH)).toEqual({ error: 'notNumber' });
    },
  );

  it('treats blank text as missing, not zero', () => {
    expect(parseNumber('  ', ENGLISH)).toEqual({ error: 'required' });
  });
});

describe('parseHours', () => {
  it.each(['1.5', '1,5', '1h30', '1H30', '1 h 30 min', '1:30', '90 min', '1,5 h', 'H+1.5'])(
    'reads %j as an hour and a half',
    (text) => {
      expect(parseHours(text, FRENCH)).toEqual({ value: 1.5 });
    },
  );

  it.each(['1h75', '1h5', 'h'])('refuses %j', (text) => {
    expect(parseHours(text, FRENCH)).toEqual({ error: 'notHours' });
  });
});

describe('parseRatio', () => {
  it.each(['20', '1:20', '1/20', '1 : 20'])('reads %j as 20', (text) => {
    expect(parseRatio(text, ENGLISH)).toEqual({ value: 20 });
  });

  it.each(['20:1', '2:20', '1:'])('refuses %j', (text) => {
    expect(parseRatio(text, ENGLISH)).toEqual({ error: 'notRatio' });
  });
});

describe('parseDirection', () => {
  it.each([
    ['360', 0],
    ['090°', 90],
    ['270 °T', 270],
    ['sw', 225],
    ['SO', 225],
    ['ONO', 292.5],
  ])('reads %j as %d', (text, value) => {
    expect(parseDirection(text, ENGLISH)).toEqual({ value });
  });
});

it.each([parseNumber, parseHours, parseRatio, parseDirection])(
  'fuzz: %p returns a finite number or an error',
  (parse) => {
    const texts = createTextArbitrary([...'.,- +e:/h°', '000', 'min', 'NE']);
    fc.assert(
      fc.property(texts, fc.boolean(), (text, isCommaGrouping) => {
        const { value, error } = parse(text, { isCommaGrouping });
        expect(Number.isFinite(value)).toBe(error === undefined);
      }),
    );
  },
);
