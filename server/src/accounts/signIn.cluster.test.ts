import {expect, test} from 'vitest';

import {nodeApi} from '../nodeClient';
import {startBroker} from '../testing/cluster';
import {scratchStore, testServer} from '../testing/testServer';
import {startPostOffice} from './testing/postOffice';

test('codes, their tries and their send limit are one across nodes', async () => {
  const office = await startPostOffice();
  const {databaseUrl} = await scratchStore();
  const shared = {...office.settings, databaseUrl, valkeyUrl: (await startBroker()).url};
  const nodes = [await testServer(shared), await testServer(shared)];
  const contact = 'dana@example.com';
  const urlOf = turn => nodes[turn % 2].url;
  const send = turn => office.requestCode(urlOf(turn), contact);
  const signIns = async (code, length) => {
    const body = {contact, code};
    const tries = Array.from({length}, (_, turn) => nodeApi(urlOf(turn))('verifyCode', {body}));
    return (await Promise.allSettled(tries)).filter(({status}) => status === 'fulfilled').length;
  };

  expect(await signIns(await send(0), 4)).toBe(1);
  const code = await send(1);
  await signIns('wrong', 5);
  expect(await signIns(code, 2)).toBe(0);

  for (const turn of [2, 3, 4]) await send(turn);
  await expect(send(5)).rejects.toMatchObject({status: 429});
});
