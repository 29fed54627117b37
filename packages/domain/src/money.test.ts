import fc from 'fast-check';
import { expect, test } from 'vitest';
import { SEEDED } from '../test/seeded';
import { allocate, formatMoney, fractionOf, parseDollars, sum, toDecimal } from './money';

test.each([
  [1334, 133],
  [1335, 134],
  [1245, 125],
])('a tenth of %i rounds half up to %i', (cents, tenth) => {
  expect(fractionOf(cents, 10, 100)).toBe(tenth);
});

test.each([
  [0, '0.00', '$0.00'],
  [5, '0.05', '$0.05'],
  [1201, '12.01', '$12.01'],
  [100_000, '1000.00', '$1,000.00'],
  [123_456_789, '1234567.89', '$1,234,567.89'],
  [-50, '-0.50', '−$0.50'],
])('%i cents is %s to a gateway and %s to a person', (cents, decimal, words) => {
  expect([toDecimal(cents), formatMoney(cents)]).toEqual([decimal, words]);
});

test.each([
  [120, [500, 700], [50, 70]],
  [100, [1, 1, 1], [33, 34, 33]],
  [1, [0, 5, 0], [0, 1, 0]],
  [0, [0, 0], [0, 0]],
])('%i shared by %j is %j', (cents, weights, shares) => {
  expect(allocate(cents, weights)).toEqual(shares);
});

test('shares are whole cents that add up, and none exceeds its weight', () => {
  const anyWeights = fc.array(fc.oneof(fc.nat(3), fc.nat(200_000)), { maxLength: 50, size: 'max' });
  fc.assert(
    fc.property(anyWeights, fc.nat(), (weights, pick) => {
      const cents = pick % (sum(weights) + 1);
      const shares = allocate(cents, weights);
      expect(sum(shares)).toBe(cents);
      expect(
        shares.filter(
          (share, at) => !Number.isInteger(share) || share < 0 || share > (weights[at] ?? 0),
        ),
      ).toEqual([]);
    }),
    SEEDED,
  );
});

test.each([
  ['4.5', 450],
  [' $4.50 ', 450],
  ['4,50', 450],
  ['.5', 50],
  ['19.99', 1999],
  ['$1,200', 120_000],
  ['-0.50', -50],
  ['', null],
  ['4.505', null],
  ['1.200,50', null],
  ['1e3', null],
])('reads the typed amount "%s" as %s', (typed, cents) => {
  expect(parseDollars(typed)).toBe(cents);
});
