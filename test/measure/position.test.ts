import * as fc from 'fast-check';

import { parseCoordinate, parsePosition } from '@/measure/parsePosition';
import { formatPosition, formatSignedPosition } from '@/measure/position';

import fixture from '../fixtures/positions.json';
import { createNumberArbitrary, createTextArbitrary } from '../support/arbitraries';

const ERRORS_BY_CAUSE: Record<string, string> = {
  'minutes of 60 or more': 'minutesTooLarge',
  'both a sign and a letter': 'signAndLetter',
  'two latitudes': 'twoLatitudes',
  'latitude beyond 90': 'latitudeOutOfRange',
  'a fraction of a degree, then minutes': 'fractionNotLast',
  'only one half': 'onlyOneCoordinate',
  'not a position': 'notPosition',
};

describe('parsePosition', () => {
  it.each([
    ...fixture.cases.filter(({ refused }) => !refused),
    { text: '45,-5', lat: 45, lon: -5 },
    { text: '(48.675,5.5033)', lat: 48.675, lon: 5.5033 },
    { text: 'lon: -5.5 lat: 48.5', lat: 48.5, lon: -5.5 },
    { text: 'lat/lon 48.5 -5.5', lat: 48.5, lon: -5.5 },
    { text: '48 30 n\r\n\r\n5 30 o', lat: 48.5, lon: -5.5 },
    { text: "Slick 2 seen at 48°30'N 005°30'W at 1200Z", lat: 48.5, lon: -5.5 },
  ])('reads $text', ({ text, lat, lon }) => {
    expect(parsePosition(text)).toEqual({
      value: { lat: expect.closeTo(lat!, 5), lon: expect.closeTo(lon!, 5) },
    });
  });

  it.each(fixture.cases.filter(({ refused }) => refused))('refuses $text: $refused', (testCase) => {
    expect(parsePosition(testCase.text)).toEqual({ error: ERRORS_BY_CAUSE[testCase.refused!] });
  });

  it.each(['48.675 - 5.5033', '45-5', '48,5,5'])('refuses %j as ambiguous', (text) => {
    expect(parsePosition(text)).toEqual({ error: 'ambiguousSeparator' });
  });

  it.each(["48°40.5'", '48°40.5', '48 40.5N', '48,675'])('finds one coordinate in %j', (text) => {
    expect(parsePosition(text)).toEqual({ error: 'onlyOneCoordinate' });
  });

  it('refuses a message that holds two positions', () => {
    const text = "from 48°30'N 005°30'W to 48°40'N 005°10'W";
    expect(parsePosition(text)).toEqual({ error: 'notPosition' });
  });

  it('reads back every format that the app writes', () => {
    const positions = fc.record({
      lat: createNumberArbitrary(-90, 90),
      lon: createNumberArbitrary(-180, 180),
    });
    const formats = fc.constantFrom('dd', 'dm', 'dms', 'signed');
    fc.assert(
      fc.property(positions, formats, fc.constantFrom('.', ','), (position, format, mark) => {
        const text =
          format === 'signed'
            ? formatSignedPosition(position, mark)
            : formatPosition(position, format, mark);
        expect(parsePosition(text)).toEqual({
          value: { lat: expect.closeTo(position.lat, 2.7), lon: expect.closeTo(position.lon, 2.7) },
        });
      }),
    );
  });

  it('fuzz: returns a position on the globe or an error', () => {
    fc.assert(
      fc.property(createTextArbitrary([...'NSEWO°\'".,;/-+  ', 'lat ', 'geo:']), (text) => {
        const { value, error } = parsePosition(text);
        const isOnGlobe = !!value && Math.abs(value.lat) <= 90 && Math.abs(value.lon) <= 180;
        expect(isOnGlobe).toBe(error === undefined);
      }),
    );
  });
});

describe('parseCoordinate', () => {
  it.each([
    ['-0 30', 0.5, -1],
    ["-0°30'", 0.5, -1],
    ['-5,25', 5.25, -1],
    ["5°15'O", 5.25, -1],
    ['5-15', 5.25, null],
    ['48,675', 48.675, null],
    [',5', 0.5, null],
    ['5.', 5, null],
    ['5,', 5, null],
    ['5 E', 5, 1],
  ])('reads %j as magnitude %d with sign %p', (text, magnitude, sign) => {
    expect(parseCoordinate(text, 'lon')).toEqual({ value: { magnitude, sign } });
  });

  it.each(['1.2.3', '12abc', '48, 5', '1..5'])('refuses %j', (text) => {
    expect(parseCoordinate(text, 'lat')).toEqual({ error: 'notPosition' });
  });

  it('refuses a longitude in the latitude field', () => {
    expect(parseCoordinate('5 W', 'lat')).toEqual({ error: 'wrongAxis' });
  });
});

describe('formatPosition', () => {
  it('carries 32.9999999° into 33°00.0′', () => {
    expect(formatPosition({ lat: 32.9999999, lon: -5.1275 }, 'dm', '.')).toBe(
      '33°00.0′N 005°07.7′W',
    );
  });

  it('carries rounded seconds into minutes', () => {
    expect(formatPosition({ lat: -20.4999999, lon: 0 }, 'dms', ',')).toBe(
      '20°30′00,0″S 000°00′00,0″E',
    );
  });

  it('keeps the hemisphere of a coordinate below one degree', () => {
    expect(formatPosition({ lat: -0.5, lon: -0.5 }, 'dm', '.')).toBe('00°30.0′S 000°30.0′W');
  });
});
