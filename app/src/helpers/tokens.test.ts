import {typedAmount} from './tokens';

test.each([
  ['20', 20],
  [' 20 ', 20],
  ['1,000', 1000],
  ['1 000', 1000],
  ['1.000', 1000],
  ['1\u202f000', 1000],
  ['1’000', 1000],
  ['1,00,000', 100_000],
  ['２０', 20],
])('"%s" is %i tokens', (text, amount) => {
  expect(typedAmount.parse(text)).toBe(amount);
});

test.each([
  ['', 'Enter a whole number'],
  ['1.5', 'Enter a whole number'],
  ['1,5', 'Enter a whole number'],
  ['1e3', 'Enter a whole number'],
  ['0.500', 'Enter a whole number'],
  ['1,000.50', 'Enter a whole number'],
  ['2.000.000', 'Move at most 1,000,000 tokens at a time'],
  ['0', 'Move 1 token or more'],
  ['-3', 'Move 1 token or more'],
])('"%s" is refused with "%s"', (text, message) => {
  expect(typedAmount.safeParse(text).error?.issues[0]?.message).toBe(message);
});
