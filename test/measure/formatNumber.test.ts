import * as fc from 'fast-check';

import { formatDirection } from '@/measure/direction';
import { formatDecimal, formatEditable, formatSignificant } from '@/measure/formatNumber';
import { parseNumber } from '@/measure/parseNumber';

import { createNumberArbitrary } from '../support/arbitraries';

const ENGLISH = { decimal: '.', group: ',' };

it.each([
  [1.852, '1.852'],
  [1234567, '1,234,570'],
  [999999.5, '1,000,000'],
  [1e-9, '0.000000001'],
  [1e21, '1,000,000,000,000,000,000,000'],
  [-0, '0'],
  [-40, '-40'],
])('formats %d to six significant digits as %s', (value, expected) => {
  expect(formatSignificant(value, 6, ENGLISH)).toBe(expected);
});

it('drops the sign of a value that rounds to zero', () => {
  expect(formatDecimal(-0.0001, { decimals: 2, padded: 1 }, ENGLISH)).toBe('0.0');
});

it('keeps the significant digits of a small value', () => {
  expect(formatDecimal(0.00004, { decimals: 3, significant: 2 }, ENGLISH)).toBe('0.00004');
});

it('cuts a converted value to six digits for editing', () => {
  expect(formatEditable(10 / 3, ',')).toBe('3,33333');
});

it('shows a typed value so that it parses back unchanged', () => {
  fc.assert(
    fc.property(createNumberArbitrary(-1e6, 1e6), fc.constantFrom('.', ','), (value, mark) => {
      const syntax = { isCommaGrouping: mark === '.' };
      expect(parseNumber(formatEditable(value, mark), syntax)).toEqual({ value });
    }),
  );
});

it('formats a direction that rounds to 360 as 000°', () => {
  expect(formatDirection(359.7)).toBe('000°');
});
