import * as fc from 'fast-check';

/** Text assembled from `fragments`, mixed with arbitrary Unicode text. */
export function createTextArbitrary(fragments: string[]): fc.Arbitrary<string> {
  const digits = fc.nat(400).map(String);
  const assembled = fc
    .array(fc.oneof(fc.constantFrom(...fragments), digits), { maxLength: 14, size: 'max' })
    .map((parts) => parts.join(''));
  return fc.oneof({ arbitrary: assembled, weight: 5 }, fc.string({ unit: 'binary' }));
}

/** Numbers spread evenly from `min` to `max` in steps of 0.001. */
export function createNumberArbitrary(min: number, max: number): fc.Arbitrary<number> {
  return fc
    .integer({ min: Math.round(min * 1000), max: Math.round(max * 1000) })
    .map((thousandths) => thousandths / 1000);
}
