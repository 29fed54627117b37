import { expect, test } from 'vitest';
import { DEFAULT_REWARD_RULES, describeReward, earnsStamp } from './rewards';

test.each([
  [378, false],
  [399, false],
  [400, true],
])('paying %i earns a stamp: %s', (paidCents, earned) => {
  expect(earnsStamp(DEFAULT_REWARD_RULES, paidCents)).toBe(earned);
});

test('a free order earns no stamp, even with no minimum', () => {
  const rules = { ...DEFAULT_REWARD_RULES, stampMinimumCents: 0 };
  expect([earnsStamp(rules, 0), earnsStamp(rules, 1)]).toEqual([false, true]);
});

test.each([
  ['free_item', 0, 'Free item'],
  ['free_item', 700, 'Free item up to $7.00'],
  ['percent_off', 10, '10% off'],
] as const)('%s of %i reads "%s"', (kind, value, words) => {
  expect(describeReward({ kind, value })).toBe(words);
});
