import {expect, test} from 'vitest';

import {parseContact} from './contact';

test.each([
  ['  Dana.Reyes@Example.COM ', 'dana.reyes@example.com'],
  ['dana @example. com', 'dana@example.com'],
  ['Dana Reyes <dana@example.com>', 'dana@example.com'],
  ['mailto:dana+site@example.com.', 'dana+site@example.com'],
  ['o’neil@example.com', "o'neil@example.com"],
  ['dana＠bücher.example', 'dana@xn--bcher-kva.example'],
  ['R&D.Roofing@example.com', 'r&d.roofing@example.com'],
  ['+52 55 5555 0142', '+525555550142'],
  ['+52 1 55 5555 0142', '+525555550142'],
  ['+52 044 55 5555 0142', '+525555550142'],
  ['011 52 1 (55) 5555-0142', '+525555550142'],
  ['(208) 555-0142', '+12085550142'],
  ['1.208.555.0142', '+12085550142'],
  ['\u202a+1 (208) 555\u20110142\u202c', '+12085550142'],
  ['tel:+1-208-555-0142', '+12085550142'],
  ['２０８ ５５５ ０１４２', '+12085550142'],
  ['011 44 7700 900123', '+447700900123'],
  ['+44 (0)7700 900123', '+447700900123'],
  ['(+44) 7700 900123', '+447700900123'],
])('%j is the account %s', (typed, address) => {
  expect(parseContact(typed, 'US')?.address).toBe(address);
});

test("a number without its calling code is in the server's region", () => {
  expect(parseContact('07700 900123', 'GB')).toEqual({kind: 'phone', address: '+447700900123'});
});

test.each([
  'dana',
  'dana@example',
  'dana reyes@example.com',
  'dana@example.com, lee@example.com',
  'dana@example.com\r\nBcc: lee@example.com',
  'dana@example.com/path',
  'dana..reyes@example.com',
  '12345',
  '208 555 014',
  '1 208 555 014',
  '310 0142',
  '+44 7700 90012',
  '+52 1 55 5555 014',
  '+49 151 2345678',
  '+503 7012 345',
  '+61 412 345 67',
  '208 555 0142 ext. 7',
  'call 208 555 0142',
])('%j is no contact', typed => {
  expect(parseContact(typed, 'US')).toBeNull();
});
