import { formatCardNumber, formatExpiry, whileTyping } from './card-typing';

function typeKeys(format: (typed: string) => string, keys: string) {
  return [...keys].reduce((shown, key) => whileTyping(format, shown)(shown + key), '');
}

test.each([
  ['4242424242424242', '4242 4242 4242 4242'],
  ['4242-4242 4242-4242 ', '4242 4242 4242 4242'],
  ['378282246310005', '3782 822463 10005'],
])('the number %s reads as %s, typed or pasted', (keys, shown) => {
  expect(typeKeys(formatCardNumber, keys)).toBe(shown);
  expect(whileTyping(formatCardNumber, '')(keys)).toBe(shown);
});

test.each([
  ['0129', '01/29'],
  ['1229', '12/29'],
  ['329', '03/29'],
  ['130', '01/30'],
  ['1/29', '1/29'],
  ['01/2029', '01/2029'],
  ['012029', '01/2029'],
])('the expiry %s reads as %s, typed or pasted', (keys, shown) => {
  expect(typeKeys(formatExpiry, keys)).toBe(shown);
  expect(whileTyping(formatExpiry, '')(keys)).toBe(shown);
});

test('a deletion is never undone', () => {
  expect(whileTyping(formatCardNumber, '4242 4242')('42424242')).toBe('42424242');
  expect(whileTyping(formatExpiry, '01/29')('0129')).toBe('0129');
});
