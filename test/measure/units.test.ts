import {
  convertUnit,
  findDomainError,
  listUnits,
  type UnitCategory,
  type UnitId,
} from '@/measure/units';

import fixture from '../fixtures/units.json';

const BASE_UNITS: Record<string, UnitId> = {
  m: 'm',
  'm^3': 'm3',
  'm/s': 'mps',
  'm^2': 'm2',
  'liter/min': 'Lpm',
  kg: 'kg',
  micron: 'um',
};

describe.each(fixture.cases)('$category unit $id', ({ category, id, base, factor }) => {
  it('is listed in its category', () => {
    expect(listUnits(category as UnitCategory)).toContain(id);
  });

  it('matches GNU units to 1e-12', () => {
    const actual = convertUnit(1, id as UnitId, BASE_UNITS[base]!);
    expect(Math.abs(actual / factor - 1)).toBeLessThan(1e-12);
  });
});

it('converts 1 L/min to 9.05733 bbl/day', () => {
  expect(convertUnit(1, 'Lpm', 'bblpd')).toBeCloseTo(9.05733, 5);
});

it.each<[number, UnitId, number, UnitId]>([
  [32, 'F', 0, 'C'],
  [100, 'C', 212, 'F'],
  [-40, 'C', -40, 'F'],
  [0, 'K', -459.67, 'F'],
])('converts %d %s to exactly %d %s', (value, from, expected, to) => {
  expect(convertUnit(value, from, to) + 0).toBe(expected);
});

it.each<[number, UnitId, number, UnitId]>([
  [10, 'api', 1, 'sg'],
  [35, 'api', 0.8498, 'sg'],
  [1, 'tpm3', 62.428, 'lbPerFt3'],
  [100, 'cSt', 1, 'St'],
  [1000, 'cP', 1, 'Pas'],
  [1, 'P', 100, 'mPas'],
])('converts %d %s to %d %s', (value, from, expected, to) => {
  expect(convertUnit(value, from, to)).toBeCloseTo(expected, 3);
});

it.each([
  [0.4, 0],
  [3, 1],
  [16, 4],
  [17, 5],
  [21, 5],
  [34, 8],
  [63, 11],
  [64, 12],
  [100, 12],
])('converts %d kn to Beaufort force %d', (speedKn, force) => {
  expect(convertUnit(speedKn, 'kn', 'bft')).toBe(force);
});

it.each<[number, UnitId, string | null]>([
  [-273.15, 'C', null],
  [-273.16, 'C', 'belowAbsoluteZero'],
  [-460, 'F', 'belowAbsoluteZero'],
  [13, 'bft', 'notBeaufort'],
  [4.5, 'bft', 'notBeaufort'],
  [-131.5, 'api', 'notApiGravity'],
])('finds the domain error of %d %s to be %s', (value, unit, expected) => {
  expect(findDomainError(value, unit)).toBe(expected);
});
