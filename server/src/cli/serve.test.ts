import {execFileSync} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {readFileSync, writeFileSync} from 'node:fs';
import type {IncomingMessage} from 'node:http';
import {get, request} from 'node:https';
import {connect} from 'node:net';
import {join} from 'node:path';
import {expect, onTestFinished, test} from 'vitest';

import {startPostOffice} from '../accounts/testing/postOffice';
import {nodeApi} from '../nodeClient';
import {Person} from '../testing/jobsite';
import {Phone} from '../testing/phone';
import {COMMAND} from '../testing/processes';
import {listen} from '../webhooks/testing/listen';
import {
  localArgs,
  localProcess,
  refusal,
  scratchFolder,
  serverProcess,
  succeeds,
} from './testing/commands';

const serveArgs = (dataDir = scratchFolder()) => ['serve', '--data', dataDir];

async function serve(env = {}, dataDir?: string) {
  const post = await startPostOffice();
  const {smtpUrl, smsHook} = post.settings;
  const couriers = {SMTP_URL: smtpUrl, SMS_HOOK_URL: smsHook.url, SMS_HOOK_SECRET: smsHook.secret};
  const server = await serverProcess(serveArgs(dataDir), {...couriers, ...env});
  return {server, url: server.url, post, couriers};
}

function selfSigned() {
  const [cert, key] = ['cert.pem', 'key.pem'].map(name => join(scratchFolder(), name));
  const command = 'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -subj /CN=test';
  const files = ['-addext', 'subjectAltName=IP:127.0.0.1', '-out', cert!, '-keyout', key!];
  execFileSync('openssl', [...command.split(' '), ...files], {stdio: 'ignore'});
  return {TLS_CERT_FILE: cert!, TLS_KEY_FILE: key!};
}

test('names every missing setting at once', async () => {
  const output = await refusal([...serveArgs(), '--host', '0.0.0.0'], {
    DATABASE_URL: 'postgres://127.0.0.1/ptt',
  });
  for (const name of ['SMTP_URL', 'TLS_CERT_FILE', 'TRUST_PROXY', 'VALKEY_URL']) {
    expect(output).toContain(name);
  }
});

test('has no fixed code, stand-in receipt or simulated crew', async () => {
  const {url, post} = await serve();
  const contact = 'ana@example.com';
  expect(await nodeApi(url)('health')).toMatchObject({mode: 'serve', demoContact: null});
  await expect(nodeApi(url)('verifyCode', {body: {contact, code: '000000'}})).rejects.toMatchObject(
    {status: 401},
  );

  const {api} = await post.signIn(url, contact);
  const body = {store: 'local', receipt: `tokens_50:${randomUUID()}`} as const;
  await expect(api('verifyReceipt', {body})).rejects.toMatchObject({status: 400});
  expect(await api('getWallet')).toEqual({pool: 0, sites: []});
});

test("each mode refuses the other's store, also after a backup and restore", async () => {
  const [real, trial, restored] = [scratchFolder(), scratchFolder(), scratchFolder()];
  const {server, couriers} = await serve({}, real);
  await server.stop('SIGTERM');
  await (await localProcess(trial)).stop('SIGTERM');
  const backup = join(scratchFolder(), 'trial.sqlite');
  await succeeds(['backup', backup, '--data', trial]);
  await succeeds(['restore', backup, '--data', restored]);

  expect(await refusal(localArgs(real), {PORT: '0'})).toContain('real service');
  for (const dataDir of [trial, restored]) {
    expect(await refusal(serveArgs(dataDir), {...couriers, PORT: '0'})).toContain('Local mode');
  }
});

test('outlives connections that never start TLS, and reads a body of many records', async () => {
  const files = selfSigned();
  const {url} = await serve(files);
  const dial = async () => {
    const socket = connect(Number(new URL(url).port), '127.0.0.1').on('error', () => undefined);
    await once(socket, 'connect');
    return socket.resume();
  };
  const [silent, leaving, resetting, plain] = await Promise.all([dial(), dial(), dial(), dial()]);
  resetting.resetAndDestroy();
  plain.write('GET /health HTTP/1.1\r\n\r\n');
  await Promise.all([once(leaving.end(), 'close'), once(plain, 'close')]);

  const body = `${' '.repeat(300_000)}${JSON.stringify({contact: 'someone@example.com'})}`;
  const posting = request(`${url}/auth/code`, {
    method: 'POST',
    headers: {'content-type': 'application/json'},
    ca: readFileSync(files.TLS_CERT_FILE),
    agent: false,
  });
  const [reply] = (await once(posting.end(body), 'response')) as [IncomingMessage];
  expect(reply.resume().statusCode).toBeLessThan(300);
  silent.destroy();
});

test('serves TLS itself, and names a key that does not fit', async () => {
  const files = selfSigned();
  const {url, couriers} = await serve(files);

  const asking = get(`${url}/health`, {ca: readFileSync(files.TLS_CERT_FILE), agent: false});
  const [reply] = (await once(asking, 'response')) as [IncomingMessage];
  expect(reply.resume().statusCode).toBe(200);
  expect(reply.headers['strict-transport-security']).toContain('max-age');

  const mismatched = {...couriers, ...files, TLS_KEY_FILE: selfSigned().TLS_KEY_FILE, PORT: '0'};
  expect(await refusal(serveArgs(), mismatched)).toContain('TLS_KEY_FILE');
});

test('believes forwarded headers only from the named proxy', async () => {
  const takenForTls = async (env: object) => {
    const {url} = await serve(env);
    const reply = await fetch(`${url}/health`, {headers: {'x-forwarded-proto': 'https'}});
    return reply.headers.has('strict-transport-security');
  };
  expect(await takenForTls({TRUST_PROXY: '127.0.0.1'})).toBe(true);
  expect(await takenForTls({TRUST_PROXY: '127.0.0.2'})).toBe(false);
  expect(await takenForTls({})).toBe(false);
});

test('sends no code to a proxy that the environment names', async () => {
  const proxy = await listen(() => ({}));
  onTestFinished(proxy.close);
  const {url, post} = await serve({HTTP_PROXY: proxy.url});
  await post.signIn(url, '+1 415 555 2671');
  await serverProcess(['local', '--data', scratchFolder()], {HTTP_PROXY: proxy.url});
  expect(proxy.received).toEqual([]);
});

test('takes no settings or code from the folder that it is started in', async () => {
  const folder = scratchFolder();
  writeFileSync(join(folder, '.env'), 'SMTP_URL=smtp://127.0.0.1:1');
  writeFileSync(join(folder, 'bunfig.toml'), 'preload = ["./missing.js"]');
  const inFolder = ['bash', '-c', 'cd "$0" && exec "$@"', folder, ...COMMAND];
  expect(await refusal(serveArgs(), {PORT: '0'}, inFolder)).toContain('SMTP_URL or');
});

test('logs JSON with no tokens, codes, contacts or positions, even at debug', async () => {
  const {server, url, post} = await serve({LOG_LEVEL: 'debug'});
  const place = {lat: 38.123456, lng: -98.654321};
  const {token, id, api} = await post.signIn(url, 'ana@example.com');
  const texted = await post.signIn(url, '+1 415 555 2671');
  const code = await post.requestCode(url, 'ben@example.com');
  await expect(post.requestCode(url, 'nobody@example.com')).rejects.toMatchObject({status: 502});

  const ana = new Person(url, id, 'Ana', 'ana@example.com', token, Date.now);
  const site = await api('createSite', {body: {type: 'main', name: 'A', radiusM: 99, ...place}});
  const phone = await ana.connect();
  await ana.shift(true, site);
  await ana.ping(site);
  await api('searchPlaces', {query: {q: 'Quarry Road', ...place}});
  await api('registerDevice', {body: {id: randomUUID(), platform: 'ios', pttToken: 'f00dcafe'}});
  phone.socket.send(`{"type":"ping","lat":${place.lat},`);
  await phone.event('error');
  await once(new Phone(url, `${token}x`).socket, 'error');
  await fetch(`${url}/nowhere/ana@example.com?token=${token}`);
  await fetch(`${url}/%zz/ana@example.com`);
  await fetch(`${url}/auth/verify`, {
    method: 'POST',
    headers: {'content-type': 'application/json'},
    body: `{"contact":ben@example.com,"code":"${code}"}`,
  });
  await server.stop('SIGTERM');

  const lines = server.output.trim().split('\n');
  const entries = lines.map(line => JSON.parse(line));
  expect(entries).toContainEqual(expect.objectContaining({route: '/auth/code', status: 502}));
  const logged = JSON.stringify(entries.map(({time, pid, hostname, ...rest}) => rest));
  const contacts = ['@example.com', '4155552671'];
  const whereabouts = ['38.123', '98.654', 'Quarry'];
  for (const secret of [token, texted.token, 'f00dcafe', code, ...contacts, ...whereabouts]) {
    expect(logged).not.toContain(secret);
  }
});
