import {Database} from 'bun:sqlite';
import {readFileSync} from 'node:fs';
import {expect} from 'vitest';

import type {Site} from '@jobsite/core/protocol';

import {scratchFolder} from '../../cli/testing/commands';
import {nodeApi} from '../../nodeClient';
import {Person} from '../../testing/jobsite';
import {sqliteFile} from '../storage';

/** Just after the fixture was written, while its shifts and passes still run. */
export const FIXTURE_TIME = Date.parse('2027-01-04T15:01:00Z');

/** A new folder that holds a released store. */
export function fixtureStore(format = 1) {
  const dataDir = scratchFolder();
  const dump = readFileSync(new URL(`format-${format}.sql`, import.meta.url), 'utf8');
  const db = new Database(sqliteFile(dataDir));
  db.run(`begin; ${dump} commit;`);
  db.close();
  return dataDir;
}

const signInTo = (url: string, now: () => number) => async (contact: string) => {
  const {token, user} = await nodeApi(url)('verifyCode', {body: {contact, code: '000000'}});
  return new Person(url, user.id, user.displayName, contact, token, now);
};

/** Checks, as its users would, that a server has all of the fixture's data and can add to it. */
export async function expectFixtureData(url: string, now: () => number) {
  const signIn = signInTo(url, now);
  const foreman = await signIn('foreman@example.com');
  const worker = await signIn('worker@example.com');

  const sites = (await foreman.api('listSites')).items;
  const site = sites.find(({type}) => type === 'main')!;
  expect(site).toMatchObject({name: "O'Neill Tower", approvalRequired: true, tokenBalance: 17});
  expect(sites.find(({type}) => type === 'off')).toMatchObject({
    offTargets: 'main',
    tokenBalance: 5,
  });
  const members = (await foreman.members(site)).map(member => [member.displayName, member]);
  expect(Object.fromEntries(members)).toMatchObject({
    'Zoë 👷': {onChannel: true, hasDayPass: true, position: {lat: 38, lng: -99}},
    Muted: {mutedByForeman: true},
    Pending: {state: 'pending'},
  });
  expect((await worker.api('listGroups', {id: site.id})).items).toMatchObject([
    {name: 'Electrical'},
  ]);
  for (const reader of [foreman, worker]) {
    expect(await reader.log(site)).toMatchObject([{speakerName: 'Foreman'}]);
  }
  expect((await foreman.api('listLedger')).items).toHaveLength(9);
  const {items} = await foreman.api('searchPlaces', {query: {q: '12 quarry rd'}});
  expect(items[0]).toMatchObject({lat: 38.5, lng: -98.5});
  const photo = await fetch(url + (await foreman.api('getMe')).photoUrl);
  expect(Buffer.from(await photo.arrayBuffer()).toString('hex')).toMatch(/^ffd8.*ffd9$/);

  expect((await foreman.move(site, 75)).pool).toBe(1900);
  await Promise.all([foreman.connect(), worker.connect()]);
  const said = await foreman.phone.say(site);
  expect(await worker.heard()).toEqual(said);
}

export const FORMAT_2_TIME = Date.parse('2027-01-09T21:54:20.697Z');

/** In format 2, a worker who was rejected or muted on the Main Site walked to its open gate. */
export async function expectFormat2Data(url: string, now: () => number) {
  const signIn = (name: string) => signInTo(url, now)(`${name}@example.com`);
  const [owner, steady, blocker] = await Promise.all(['owner', 'steady', 'blocker'].map(signIn));
  const [site, gate, dry] = (await owner.api('listSites')).items;
  expect([site, gate, dry]).toMatchObject([
    {name: 'Mill Road', tokenBalance: 15, rememberApprovals: false, pendingCount: 1},
    {name: 'Gate', tokenBalance: 3, usedToday: 2},
    {name: 'Dry Lot', outOfTokens: false},
  ]);
  const statesOn = async (place: Site) =>
    Object.fromEntries((await owner.members(place)).map(each => [each.displayName, each.state]));
  await expect
    .poll(() => statesOn(gate))
    .toEqual({Owner: 'approved', Muted: 'approved', Rejected: 'rejected'});
  expect(await statesOn(site)).toEqual({
    Owner: 'approved',
    Steady: 'approved',
    Pending: 'pending',
    Muted: 'left',
    Departed: 'left',
    Rejected: 'rejected',
  });
  expect((await (await signIn('muted')).standing()).muted).toBe(true);
  expect((await (await signIn('passer')).standing()).status).toBe('pending');
  expect((await blocker.api('listBlocks')).items).toEqual([{siteId: site.id, name: 'Mill Road'}]);
  expect((await steady.api('listGroups', {id: site.id})).items).toMatchObject([
    {name: 'Roof', trade: null},
  ]);
  expect(await owner.log(site)).toMatchObject([{targetName: 'Steady', heardCount: null}]);
  expect(await steady.missedCalls()).toEqual([]);

  await owner.move(site, 1);
  const {items} = await owner.api('listHistory');
  expect(items.map(({poolDelta, siteDelta}) => [poolDelta, siteDelta])).toEqual([
    [-1, 1],
    [0, -2],
    [0, -1],
    [0, -4],
    [-5, 5],
    [-20, 20],
    [50, 0],
  ]);
}
