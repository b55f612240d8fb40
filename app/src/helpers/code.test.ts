import {readCode} from './code';

test.each([
  ['12', '123', '123'],
  ['123', '12', '12'],
  ['', '123 456', '123456'],
  ['', '１２３４５６', '123456'],
  ['123456', '1234567', '123456'],
  ['111111', '111111654321', '654321'],
  ['12', '12654-321', '654321'],
  ['', '9:41 AM. 654321 is your Jobsite Push Talk code. It works for 10 minutes.', '654321'],
  ['', '12345678', null],
  ['', '208 555 0142', null],
])('%j edited into %j is the code %j', (before, typed, code) => {
  expect(readCode(typed, before)).toBe(code);
});
