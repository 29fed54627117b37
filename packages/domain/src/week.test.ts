import { expect, test } from 'vitest';
import { describeDay, findOverlaps } from './week';

const read = (written: string) =>
  written.split(', ').map((period) => {
    const [weekday, open = '', close = ''] = period.split(/[ -]/);
    return { weekday: Number(weekday), open, close };
  });

test.each([
  ['1 06:30-14:00, 1 17:00-20:00', []],
  ['1 06:30-14:00, 1 14:00-20:00', []],
  ['1 00:00-24:00, 2 00:00-24:00', []],
  ['5 18:00-02:00, 6 02:00-09:00', []],
  ['1 06:30-14:00, 1 13:59-20:00', [1]],
  ['1 08:00-09:00, 1 06:30-14:00', [0]],
  ['1 08:00-09:00, 1 08:00-09:00', [1]],
  ['5 18:00-02:00, 6 01:00-09:00', [1]],
  ['1 06:00-14:00, 7 22:00-07:00', [0]],
])('%s overlaps at %j', (written, positions) => {
  expect(findOverlaps(read(written)).map(({ position }) => position)).toEqual(positions);
});

test('describes a day', () => {
  expect(describeDay([])).toBe('Closed');
  expect(describeDay(read('1 00:00-24:00'))).toBe('Open 24 hours');
  expect(describeDay(read('1 18:00-02:00, 1 06:30-14:00'))).toBe(
    '6:30 am to 2:00 pm, 6:00 pm to 2:00 am',
  );
});
