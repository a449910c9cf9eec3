import * as fc from 'fast-check';

import { parseTime } from '@/measure/parseTime';

import { createTextArbitrary } from '../support/arbitraries';

const ENGLISH = { isDayFirst: false, referenceUtc: '2027-01-07T03:00:00.000Z' };
const FRENCH = { ...ENGLISH, isDayFirst: true };
const EXPECTED = { value: '2027-01-07T22:30:00.000Z' };

it.each([
  '2027-01-07 22:30',
  '2027-01-07T22:30:00.000Z',
  '2027-01-07T23:30+01:00',
  '2027-01-07T16:30:00-0600',
  '2027-01-08 00:30 UTC+2',
  '072230Z JAN 27',
  '072230zjan2027',
  '22:30',
  '22h30',
  '22 H 30',
  '2230Z',
  '7 janv. 2027 à 22h30',
  'Jan 7, 2027 10:30 pm',
  '7 Jan 2027 22:30 UTC',
])('reads %j', (text) => {
  expect(parseTime(text, ENGLISH)).toEqual(EXPECTED);
});

it('reads a numeric date day first in French', () => {
  expect(parseTime('07/01/2027 22:30', FRENCH)).toEqual(EXPECTED);
});

it.each(['13/01/2027 22:30', '01/13/2027 22:30'])('reads %j in its only possible order', (text) => {
  expect(parseTime(text, ENGLISH)).toEqual({ value: '2027-01-13T22:30:00.000Z' });
});

it.each([
  ['07/01/2027 22:30', 'ambiguousDate'],
  ['2027-02-30 10:00', 'impossibleDate'],
  ['2027-13-01 10:00', 'impossibleDate'],
  ['25:00', 'impossibleClockTime'],
  ['10:60', 'impossibleClockTime'],
  ['2027-01-07', 'missingClockTime'],
  ['7 Jan 2027', 'missingClockTime'],
  ['0027-01-07 10:00', 'yearOutOfRange'],
  ['tomorrow', 'notTime'],
  ['', 'required'],
])('refuses %j with %s', (text, error) => {
  expect(parseTime(text, ENGLISH)).toEqual({ error });
});

it('fuzz: returns a valid time or an error', () => {
  const texts = createTextArbitrary([...'-/.: TZh+', '2027-01-', '2027', ' JAN ', '22:30', 'pm']);
  fc.assert(
    fc.property(texts, fc.constantFrom(ENGLISH, FRENCH), (text, syntax) => {
      const { value, error } = parseTime(text, syntax);
      expect(Number.isFinite(Date.parse(value ?? ''))).toBe(error === undefined);
    }),
  );
});
