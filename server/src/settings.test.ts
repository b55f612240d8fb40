import {expect, test} from 'vitest';

import {readSettings} from './settings';

const MAIL = {SMTP_URL: 'smtp://127.0.0.1:2525'};

test('serve starts on loopback with nothing of local mode', () => {
  expect(readSettings('serve', {crew: true, lan: true}, MAIL)).toMatchObject({
    mode: 'serve',
    host: '127.0.0.1',
    demoContact: null,
    trustProxy: [],
    metricsPort: null,
    sandboxBuyers: [],
  });
});

test('local mode leaves loopback by its flag alone', () => {
  expect(readSettings('local', {}, {HOST: '0.0.0.0'}).host).toBe('127.0.0.1');
  expect(readSettings('local', {lan: true}, {}).host).toBe('0.0.0.0');
});

test('serve leaves loopback only with TLS or a named proxy', () => {
  expect(() => readSettings('serve', {host: '::'}, MAIL)).toThrow('TLS_CERT_FILE');
  const proxied = {...MAIL, TRUST_PROXY: '127.0.0.1, 127.0.1.0/24'};
  expect(readSettings('serve', {host: '::'}, proxied).trustProxy).toEqual([
    '127.0.0.1',
    '127.0.1.0/24',
  ]);
});

test('a flag wins over its variable, and an empty variable is unset', () => {
  const variables = {PORT: '1', DATABASE_URL: '', PHONE_REGION: ' gb '};
  expect(readSettings('local', {port: '2'}, variables)).toMatchObject({
    port: 2,
    databaseUrl: null,
    phoneRegion: 'GB',
  });
});

test.each([
  [{PORT: '80a'}, 'PORT must be a whole number'],
  [{PORT: '65536'}, 'PORT must be a whole number'],
  [{SMTP_URL: 'mail.example.com:587'}, 'SMTP_URL must be a URL that starts with smtp://'],
  [{TRUST_PROXY: 'true'}, 'TRUST_PROXY must list IP addresses'],
  [{VALKEY_URL: 'redis://127.0.0.1'}, 'DATABASE_URL is missing'],
  [{SMS_HOOK_URL: 'http://127.0.0.1/sms'}, 'SMS_HOOK_SECRET is missing'],
  [{TLS_CERT_FILE: '/no/such.pem'}, 'TLS_CERT_FILE names no file'],
  [{TLS_CERT_FILE: 'package.json', TLS_KEY_FILE: 'package.json'}, 'must be PEM'],
  [
    {APP_STORE_BUNDLE_ID: 'a', APP_STORE_APP_ID: '1', APP_STORE_ROOT_CERTS: 'package.json'},
    'not a certificate',
  ],
  [{PHONE_REGION: 'UK'}, 'PHONE_REGION must be a two-letter country code'],
])('%o is refused by name', (variables, message) => {
  expect(() => readSettings('serve', {}, {...MAIL, ...variables})).toThrow(message);
});

test('localhost is the address that a proxy on this machine dials', () => {
  expect(readSettings('serve', {host: 'localhost'}, MAIL).host).toBe('127.0.0.1');
});

test('a refusal never repeats a secret', () => {
  const secrets = {SMTP_URL: 'imap://me:hunter2@127.0.0.1', WAKE_HOOK_SECRET: 'hunter2'};
  expect(() => readSettings('serve', {}, secrets)).toThrow(/^(?![^]*hunter2)Check these/);
});
