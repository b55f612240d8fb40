import {Database} from 'bun:sqlite';
import {readFileSync} from 'node:fs';
import {expect} from 'vitest';

import {scratchFolder} from '../../cli/testing/commands';
import {nodeApi} from '../../nodeClient';
import {Person} from '../../testing/jobsite';
import {sqliteFile} from '../storage';

/** Just after the fixture was written, while its shifts and passes still run. */
export const FIXTURE_TIME = Date.parse('2027-01-04T15:01:00Z');

/** A new folder that holds the first release's store. */
export function fixtureStore() {
  const dataDir = scratchFolder();
  const dump = readFileSync(new URL('format-1.sql', import.meta.url), 'utf8');
  const db = new Database(sqliteFile(dataDir));
  db.run(`begin; ${dump} commit;`);
  db.close();
  return dataDir;
}

/** Checks, as its users would, that a server has all of the fixture's data and can add to it. */
export async function expectFixtureData(url: string, now: () => number) {
  const signIn = async (contact: string) => {
    const {token, user} = await nodeApi(url)('verifyCode', {body: {contact, code: '000000'}});
    return new Person(url, user.id, user.displayName, contact, token, now);
  };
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
