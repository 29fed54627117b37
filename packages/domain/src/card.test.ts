import { describe, expect, test } from 'vitest';
import { type CardInput, cardBrand, readCard } from './card';

const VISA = '4242424242424242';
const AMEX = '3782 822463 10005';

function read(changes: Partial<CardInput>, thisMonth: string | null = '2027-01') {
  return readCard({ number: VISA, expiry: '01/29', securityCode: '123', ...changes }, thisMonth);
}

describe('the number', () => {
  test.each([
    VISA,
    '4242 4242 4242 4242',
    '4242-4242-4242-4242',
    ' 4242\u00a04242\u00a04242\u00a04242\n',
  ])('may be typed as %j', (number) => {
    expect(read({ number })).toEqual({
      card: { number: VISA, expiryMonth: 1, expiryYear: 2029, securityCode: '123', brand: 'Visa' },
    });
  });

  test.each([
    ['Mastercard', '5555 5555 5555 4444', '123'],
    ['Mastercard', '2223 0031 2200 3222', '123'],
    ['American Express', AMEX, '1234'],
  ])('may be %s %s', (brand, number, securityCode) => {
    expect(read({ number, securityCode })).toMatchObject({ card: { brand } });
  });

  test.each([
    '4242 4242 4242 4241',
    '4242 4242 4242',
    '4242 4242 4242 424x',
    '0000 0000 0000 0000',
  ])('is refused as %j', (number) => {
    expect(read({ number })).toEqual({ problems: { number: 'Check the card number.' } });
  });

  test('shows its brand from the first digits', () => {
    expect(cardBrand('')).toBeNull();
    expect(cardBrand('42')).toMatchObject({ name: 'Visa', gaps: [4, 8, 12] });
    expect(cardBrand('37')).toEqual({
      name: 'American Express',
      gaps: [4, 10],
      longestNumber: 15,
      securityCodeLength: 4,
    });
  });
});

describe('the expiry', () => {
  test.each([
    '1/29',
    '01/29',
    '01/2029',
    '1/2029',
    '01 / 29',
    '01-29',
    '01 29',
    '0129',
    '012029',
    ' 01/29 ',
  ])('reads %j as January 2029', (expiry) => {
    expect(read({ expiry })).toMatchObject({ card: { expiryMonth: 1, expiryYear: 2029 } });
  });

  test.each(['12/29', '1229', '122029'])('reads %j as December 2029', (expiry) => {
    expect(read({ expiry })).toMatchObject({ card: { expiryMonth: 12, expiryYear: 2029 } });
  });

  test.each(['00/29', '13/29', '01/2', '01/202', '01/1929', '2029-01', '01/01/29'])(
    'refuses %j',
    (expiry) => {
      expect(read({ expiry })).toEqual({ problems: { expiry: 'Enter the expiry as MM/YY.' } });
    },
  );

  test('lasts to the end of its month', () => {
    expect(read({ expiry: '9/27' }, '2027-09')).toHaveProperty('card');
    expect(read({ expiry: '9/27' }, '2027-10')).toEqual({
      problems: { expiry: 'This card has expired.' },
    });
  });

  test("is not judged by a device's clock", () => {
    expect(read({ expiry: '01/20' }, null)).toMatchObject({ card: { expiryYear: 2020 } });
  });
});

describe('the security code', () => {
  test('keeps its leading zeros and loses outer spaces', () => {
    expect(read({ securityCode: ' 007 ' })).toMatchObject({ card: { securityCode: '007' } });
  });

  test.each([
    [VISA, '12', 3],
    [VISA, '1234', 3],
    [VISA, '12x', 3],
    [AMEX, '123', 4],
  ])('for %s is refused as %j', (number, securityCode, digits) => {
    expect(read({ number, securityCode })).toEqual({
      problems: { securityCode: `Enter the ${digits}-digit security code.` },
    });
  });
});

test('an empty form gets every problem at once', () => {
  expect(read({ number: '', expiry: '', securityCode: '' })).toEqual({
    problems: {
      number: 'Enter your card number.',
      expiry: 'Enter the expiry as MM/YY.',
      securityCode: 'Enter the 3-digit security code.',
    },
  });
});
