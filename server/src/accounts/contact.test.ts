import {expect, test} from 'vitest';

import {nodeApi} from '../nodeClient';
import {testServer} from '../testing/testServer';
import {parseContact} from './contact';
import {findAccount} from './findAccount';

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
  '208 555 0142 ext. 7',
  'call 208 555 0142',
])('%j is no contact', typed => {
  expect(parseContact(typed, 'US')).toBeNull();
});

test.each([
  '1 208 555 014',
  '310 0142',
  '+44 7700 90012',
  '+52 1 55 5555 014',
  '+49 151 2345678',
  '+503 7012 345',
  '+61 412 345 67',
])('%j is short of a mobile number', typed => {
  expect(parseContact(typed, 'US')?.short).toBe(true);
});

test('a short number opens no account, but one that has it still signs in', async () => {
  const {url, services} = await testServer();
  const {reader, writer} = services.storage;
  const api = nodeApi(url);
  const contact = '+44 7700 90012';
  const signIn = contact => api('verifyCode', {body: {contact, code: '000000'}});
  const refused = {code: 'invalid_contact'};
  await expect(api('requestCode', {body: {contact}})).rejects.toMatchObject(refused);
  await expect(signIn(contact)).rejects.toMatchObject(refused);

  const {user} = await signIn('dana@example.com');
  await writer.updateTable('users').set({contact: '+44770090012'}).execute();
  await api('requestCode', {body: {contact}});
  expect((await signIn(contact)).user.id).toBe(user.id);
  expect(await findAccount(reader, contact, 'US')).toBe(user.id);
});
