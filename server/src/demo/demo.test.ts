import {describe, expect, onTestFinished, test} from 'vitest';

import {DEMO_PLACE} from '@jobsite/core/radio';
import {belongsTo, distanceM, offsetM} from '@jobsite/core/rules';

import {startCrew} from '.';
import {signInLocally} from '../nodeClient';
import {hex, recordingRadio} from '../nodeClient/testing/recordingRadio';
import {DEMO_CONTACT} from '../settings';
import {EVERYONE, speech, until} from '../testing/phone';
import {testServer} from '../testing/testServer';
import {CAST, contactOf} from './cast';

const signIn = (url: string, contact: string) =>
  signInLocally(url, contact, {displayName: 'User', trade: null});

async function openDemo(url: string) {
  const crew = await startCrew(url, 300);
  onTestFinished(() => crew.stop());
  const foreman = await signIn(url, DEMO_CONTACT);
  const id = (await foreman.api('getStanding')).activeSiteId!;
  const map = () => foreman.api('getMap', {id});
  const crewList = async () => (await map()).members.filter(({role}) => role === 'worker');
  return {crew, foreman, id, map, crewList};
}

describe('the simulated crew', () => {
  test('fills a funded site with marked workers who walk about, and no other account', async () => {
    const {url, jobsite} = await testServer();
    const {foreman, map, crewList} = await openDemo(url);
    const {sites, groups, layout} = await map();
    const workers = await crewList();

    expect(await foreman.api('getStanding')).toMatchObject({status: 'on_channel'});
    expect(sites.find(({type}) => type === 'main')).toMatchObject({
      ...DEMO_PLACE,
      tokenBalance: 89,
    });
    expect(sites.find(({type}) => type === 'off')).toMatchObject({tokenBalance: 19});
    expect(groups.map(group => workers.filter(belongsTo(group)).length).sort()).toEqual([
      2, 2, 3, 3,
    ]);
    expect(layout).toMatchObject({plan: {placement: {widthM: 280}}, spots: {length: 4}});
    expect(workers.filter(({onChannel}) => onChannel)).toHaveLength(12);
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

  test('says that it heard a call, and plays it back to the caller alone', async () => {
    const {url} = await testServer();
    const {foreman, id} = await openDemo(url);
    const said = speech(20);
    const {radio, played} = await recordingRadio(url, foreman, said);
    radio.press(id, EVERYONE);
    await expect.poll(() => hex(played)).toEqual(hex(said));
    await expect
      .poll(() => radio.state.recent)
      .toMatchObject([{speaker: {name: 'Echo (sim)'}, targetKind: 'user'}]);
    const calls = async () => (await foreman.api('listTransmissions', {id})).items;
    await expect
      .poll(calls)
      .toContainEqual(expect.objectContaining({targetKind: 'all', heardCount: 12}));
  });

  test("on a second start keeps its people, the user's decisions and a new name", async () => {
    const server = await testServer();
    const first = await openDemo(server.url);
    const before = await first.map();
    const {userId} = before.members.find(({state}) => state === 'pending')!;
    await first.foreman.api('approveMembers', {id: first.id, body: {userIds: [userId]}});
    await first.foreman.api('updateSite', {id: first.id, body: {name: 'Renamed'}});
    await first.crew.stop();
    await server.restart();

    const second = await openDemo(server.url);
    const after = await second.map();
    const idsOn = ({sites, groups, members}: typeof before) =>
      [...sites, ...groups]
        .map(({id}) => id)
        .concat(members.map(({userId}) => userId))
        .sort();
    expect(idsOn(after)).toEqual(idsOn(before));
    expect(after.members.filter(({state}) => state === 'pending')).toHaveLength(1);
    await until(async () => (await second.crewList()).some(({reachable}) => reachable));
  });
});

describe("the demo leaves the user's own things alone", () => {
  type Demo = Awaited<ReturnType<typeof openDemo>>;
  const move = ({api}: Demo['foreman'], siteId: string, amount: number, to: 'pool' | 'site') =>
    api('moveTokens', {body: {id: crypto.randomUUID(), siteId, amount, to}});
  const edit = ({foreman, id}: Demo, body: object) => foreman.api('updateSite', {id, body});
  const ELSEWHERE = offsetM(DEMO_PLACE, 5000);

  test.each<[string, (demo: Demo) => Promise<unknown>, boolean]>([
    ['its site is emptied', ({foreman, id}) => move(foreman, id, 89, 'pool'), true],
    ['its site is moved', demo => edit(demo, ELSEWHERE), true],
    ['its site is archived', demo => edit(demo, {status: 'archived'}), false],
    ['its account is deleted', ({foreman}) => foreman.api('deleteMe'), false],
  ])('when %s, and after a restart', async (_what, change, keepsWorking) => {
    const {url} = await testServer();
    const demo = await openDemo(url);
    const sims = await Promise.all(CAST.map(each => signIn(url, contactOf(each))));
    const standings = () => Promise.all(sims.map(({api}) => api('getStanding')));
    await change(demo);
    if (!keepsWorking) await until(async () => (await standings()).every(each => !each.onShift));

    // Their own site lies where the demo's was, which is where the app suggests.
    const user = await signIn(url, DEMO_CONTACT);
    const body = {type: 'main', name: 'Mine', ...DEMO_PLACE, approvalRequired: false} as const;
    const {id} = await user.api('createSite', {body});
    await user.api('verifyReceipt', {body: {store: 'local', receipt: `tokens_50:${id}`}});
    await move(user, id, 50, 'site');
    await user.api('setShift', {body: {onShift: true, siteId: id}});
    const theirs = async () => ({
      wallet: await user.api('getWallet'),
      ledger: await user.api('listLedger'),
      activeSiteId: (await user.api('getStanding')).activeSiteId,
      groups: (await user.api('getMap', {id})).groups,
    });
    const before = await theirs();

    await demo.crew.stop();
    await openDemo(url);
    expect(await theirs()).toEqual(before);
    expect(before.wallet.sites).toContainEqual({siteId: id, balance: 50});
    expect((await user.api('getMap', {id})).members).toMatchObject([{userId: user.userId}]);
    const working = (await standings()).filter(({status}) => status === 'on_channel');
    expect(working).toHaveLength(keepsWorking ? 12 : 0);
  });
});
