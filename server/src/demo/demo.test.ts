import {describe, expect, onTestFinished, test} from 'vitest';

import {DEMO_PLACE} from '@jobsite/core/radio';
import {distanceM} from '@jobsite/core/rules';

import {DEMO_CONTACT, startCrew} from '.';
import {signInLocally} from '../nodeClient';
import {hex, recordingRadio} from '../nodeClient/testing/recordingRadio';
import {EVERYONE, speech, until} from '../testing/phone';
import {testServer} from '../testing/testServer';

async function openDemo(url: string) {
  const crew = await startCrew(url);
  onTestFinished(() => crew.stop());
  const foreman = await signInLocally(url, DEMO_CONTACT, {displayName: 'Unused', trade: null});
  const id = (await foreman.api('getStanding')).activeSiteId!;
  const map = () => foreman.api('getMap', {id});
  const crewList = async () => (await map()).members.filter(({role}) => role === 'worker');
  return {crew, foreman, id, map, crewList};
}

describe('the simulated crew', () => {
  test('fills a funded site with marked workers who walk about, and no other account', async () => {
    const {url, jobsite} = await testServer();
    const {foreman, map, crewList} = await openDemo(url);
    const {sites, groups} = await map();
    const workers = await crewList();

    expect(await foreman.api('getStanding')).toMatchObject({status: 'on_channel'});
    expect(sites.find(({type}) => type === 'main')).toMatchObject({
      ...DEMO_PLACE,
      tokenBalance: 90,
    });
    expect(sites.find(({type}) => type === 'off')).toMatchObject({tokenBalance: 19});
    expect(groups.map(({memberIds}) => memberIds.length).sort()).toEqual([2, 2, 2, 3]);
    expect(workers.filter(({onChannel}) => onChannel)).toHaveLength(11);
    expect(workers.filter(({state}) => state === 'pending')).toHaveLength(2);
    expect(workers.filter(({displayName}) => !displayName.endsWith('(sim)'))).toEqual([]);

    const ana = workers.find(({displayName}) => displayName.startsWith('Ana'))!;
    expect((await fetch(url + ana.photoUrl)).headers.get('content-type')).toBe('image/jpeg');
    await until(async () => {
      const later = (await crewList()).find(({userId}) => userId === ana.userId)!;
      return distanceM(later.position!, ana.position!) > 0.5;
    });
    expect((await (await jobsite.person()).api('listSites')).items).toEqual([]);
  });

  test('plays a call back to the caller alone', async () => {
    const {url} = await testServer();
    const {foreman, id} = await openDemo(url);
    const said = speech(20);
    const {radio, played} = await recordingRadio(url, foreman, said);
    radio.press(id, EVERYONE);
    await expect.poll(() => hex(played)).toEqual(hex(said));
    await expect
      .poll(() => radio.state.recentCalls)
      .toMatchObject([{speaker: {name: 'Echo (sim)'}, targetKind: 'user'}]);
  });

  test("on a second start keeps its people and the user's decisions, and tops the site up", async () => {
    const server = await testServer();
    const first = await openDemo(server.url);
    const before = await first.map();
    const {userId} = before.members.find(({state}) => state === 'pending')!;
    await first.foreman.api('approveMembers', {id: first.id, body: {userIds: [userId]}});
    const move = {id: crypto.randomUUID(), siteId: first.id, amount: 89, to: 'pool'} as const;
    await first.foreman.api('moveTokens', {body: move});
    await first.crew.stop();
    await server.restart();

    const after = await (await openDemo(server.url)).map();
    const idsOn = ({sites, groups, members}: typeof before) =>
      [...sites, ...groups]
        .map(({id}) => id)
        .concat(members.map(({userId}) => userId))
        .sort();
    expect(idsOn(after)).toEqual(idsOn(before));
    expect(after.members.filter(({state}) => state === 'pending')).toHaveLength(1);
    expect(after.sites.find(({id}) => id === first.id)!.tokenBalance).toBe(100);
  });
});
