import { describe, expect, test } from 'vitest';
import type { z } from 'zod';
import {
  cents,
  email,
  id,
  idempotencyKey,
  instant,
  mobileNumber,
  personName,
  text,
} from './fields';

function complaints(field: z.ZodType, value: unknown): string[] {
  return field.safeParse(value).error?.issues.map(({ message }) => message) ?? [];
}

describe('a mobile number', () => {
  test.each([
    '0412 345 678',
    '0412345678',
    '+61412345678',
    '(04) 1234-5678',
    '0412.345.678',
    '412 345 678',
    '61412345678',
    '+61 0412 345 678',
    '+61 (0)412 345 678',
    ' 0412\u00a0345\u00a0678 ',
    '\u202d0412 345 678\u202c',
    '０４１２３４５６７８',
  ])('may be typed or pasted as %j', (typed) => {
    expect(mobileNumber.parse(typed)).toBe('+61412345678');
  });

  test.each([
    ['+44 7400 123456', '+447400123456'],
    ['0011 44 7400 123456', '+447400123456'],
    ['+64 21 123 4567', '+64211234567'],
    ['+1 (202) 555-0143', '+12025550143'],
  ])('may be from overseas, as %s', (typed, stored) => {
    expect(mobileNumber.parse(typed)).toBe(stored);
  });

  test.each([
    '',
    'none',
    '0412',
    '0412 345',
    '0412 345 67',
    '0412 345 6789',
    '0412 345 67O',
    '+999 123 456',
  ])('is refused as %j, with an example', (typed) => {
    expect(complaints(mobileNumber, typed)).toEqual([expect.stringContaining('0412 345 678')]);
  });
});

describe('an email address', () => {
  test.each([
    [' Mei.Tan@Example.COM\n', 'mei.tan@example.com'],
    ["sean.o'brien+cafe@health.example.org", "sean.o'brien+cafe@health.example.org"],
  ])('typed as %j is kept as %s', (typed, stored) => {
    expect(email.parse(typed)).toBe(stored);
  });

  test.each([
    '',
    'mei',
    'mei@example',
    'mei tan@example.com',
    'mei@example,com',
    'mei@example.com\nBcc: jo@example.com',
  ])('is refused as %j', (typed) => {
    expect(complaints(email, typed)).toEqual(['Enter a valid email address.']);
  });

  test('is refused in plain words when too long', () => {
    expect(complaints(email, `${'m'.repeat(250)}@example.com`)).toEqual([
      'Use at most 254 characters.',
    ]);
  });
});

describe('typed text', () => {
  test.each(["Siobhán O'Neil-Ng", '陈美', 'Jo ☕😀', '<b>Jo</b>', '=1+1'])(
    'keeps the name %s as it is',
    (name) => {
      expect(personName.parse(` ${name} `)).toBe(name);
    },
  );

  test.each([
    ['only spaces', '   ', 'Enter a name.'],
    ['61 characters', 'x'.repeat(61), 'Use at most 60 characters.'],
    ['a NUL', 'Jo\0', 'Remove the unreadable characters.'],
    ['half an emoji', 'Jo\ud83d', 'Remove the unreadable characters.'],
  ])('refuses a name with %s', (_, name, message) => {
    expect(complaints(personName, name)).toEqual([message]);
  });

  test('does not count outer spaces towards its limit', () => {
    expect(text(3).parse('  hot  ')).toBe('hot');
  });
});

test('an instant means the same with any offset', () => {
  expect(instant.parse('2027-01-07T07:30:00+08:00')).toEqual(new Date('2027-01-06T23:30:00Z'));
});

test.each([
  ['an instant with no offset', instant, '2027-01-07T07:30:00'],
  ['an instant on a date that does not exist', instant, '2027-02-30T07:30:00Z'],
  ['part of a cent', cents, 4.5],
  ['negative cents', cents, -1],
  ['cents as text', cents, '500'],
  ['more than $100,000', cents, 10_000_001],
  ['an id with a slash', id, 'a/b'],
  ['a key short enough to guess', idempotencyKey, 'k'.repeat(20)],
])('refuses %s', (_, field, value) => {
  expect(complaints(field, value)).toHaveLength(1);
});
