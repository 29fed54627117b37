import { expect, test } from 'vitest';
import { period } from '../test/cafes';
import { describeToday, includesMinute } from './hours';

test.each([
  ['Closed today', []],
  ['Open 24 hours', ['00:00-24:00']],
  ['Open 24 hours', ['00:00-00:00']],
  ['Today 6:00 am to 5:00 pm', ['06:00-17:00']],
  ['Today 12:00 am to 12:00 pm', ['00:00-12:00']],
  ['Today 6:00 pm to 2:05 am', ['18:00-02:05']],
  ['Today 6:30 am to 2:00 pm, 5:00 pm to 12:00 am', ['06:30-14:00', '17:00-24:00']],
])('"%s" describes %j', (words, ranges) => {
  expect(describeToday(ranges.map(period))).toBe(words);
});

test.each([
  ['22:00-02:00', 22 * 60 - 1, false],
  ['22:00-02:00', 22 * 60, true],
  ['22:00-02:00', 0, true],
  ['22:00-02:00', 2 * 60, false],
  ['17:00-24:00', 0, false],
  ['00:00-24:00', 24 * 60 - 1, true],
])('%s includes minute %i of the day: %s', (range, minute, included) => {
  expect(includesMinute(period(range), minute)).toBe(included);
});
