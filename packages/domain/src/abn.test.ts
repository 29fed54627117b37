import { expect, test } from 'vitest';
import { isValidAbn } from './abn';

const VALID = '51824753556';

test('accepts a valid ABN, and none that differs from it by one digit', () => {
  expect(isValidAbn(VALID)).toBe(true);
  for (let at = 0; at < VALID.length; at++) {
    for (const digit of '0123456789'.replace(VALID.charAt(at), ''))
      expect(isValidAbn(VALID.slice(0, at) + digit + VALID.slice(at + 1))).toBe(false);
  }
});

test.each(['', '5182475355', '518247535560', '5182475355x'])('refuses "%s"', (typed) => {
  expect(isValidAbn(typed)).toBe(false);
});
