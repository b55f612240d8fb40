import {expect, test} from 'vitest';

import {CLOSE} from '@jobsite/core/protocol';

import {startPostOffice} from '../accounts/testing/postOffice';
import {nodeApi} from '../nodeClient';
import {startCluster} from '../testing/cluster';
import {Phone, until} from '../testing/phone';
import {runCommand} from '../testing/processes';

async function servingCluster() {
  const post = await startPostOffice();
  const cluster = await startCluster(['serve'], {SMTP_URL: post.settings.smtpUrl});
  return {...cluster, signIn: (contact: string) => post.signIn(cluster.urls[0]!, contact)};
}

test("a user's request limit is one across nodes, and spares other users", async () => {
  const {urls, signIn} = await servingCluster();
  const [flooder, other] = [await signIn('a@example.com'), await signIn('b@example.com')];

  // Each node alone would allow its half.
  const statuses = new Set<number>();
  await Promise.all(
    Array.from({length: 20}, async (_, lane) => {
      const api = nodeApi(urls[lane % 2]!, flooder.token);
      for (let call = 0; call < 31; call++)
        await api('getMe').catch(({status}) => statuses.add(status));
    }),
  );

  expect([...statuses]).toEqual([429]);
  expect(await other.api('getMe')).toMatchObject({id: other.id});
});

test('`sessions revoke` closes sockets and refuses the token on every node', async () => {
  const {urls, databaseUrl, signIn} = await servingCluster();
  const {token} = await signIn('a@example.com');
  const phones = urls.map(url => new Phone(url, token));
  await Promise.all(phones.map(phone => phone.event('hello')));

  await runCommand(['sessions', 'revoke', 'a@example.com'], {DATABASE_URL: databaseUrl!});

  for (const url of urls)
    await expect(nodeApi(url, token)('getMe')).rejects.toMatchObject({status: 401});
  for (const phone of phones) expect(await until(() => phone.closeCode)).toBe(CLOSE.signedOut);
});
