import { expect, test } from 'vitest';
import { healthShares } from './healthy-options';

test.each([
  [[5, 3, 2, 0], { greenPercent: 50, redPercent: 20, green: 'met', red: 'met' }],
  [[124, 75, 51, 0], { greenPercent: 49, redPercent: 21, green: 'missed', red: 'missed' }],
  [[4, 3, 1, 2], { greenPercent: 40, redPercent: 10, green: 'unknown', red: 'unknown' }],
  [[1, 7, 0, 2], { unrated: 2, green: 'missed', red: 'met' }],
])('green, amber, red and unrated counts of %j', (counts, expected) => {
  const ratings = (['green', 'amber', 'red', null] as const).flatMap((rating, at) =>
    Array.from({ length: counts[at] ?? 0 }, () => rating),
  );
  expect(healthShares(ratings)).toMatchObject(expected);
});
