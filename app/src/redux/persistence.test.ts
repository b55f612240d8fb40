import {aMember} from '@jobsite/core/map/testing';
import {site, siteMap, standing, user} from '@jobsite/core/protocol';
import {aMap, aSite} from 'src/testing/records';

import {mapRemembered} from './mapSlice';
import {selectSites} from './sitesSlice';
import {readDisk, restartOn} from './testing/savedState';
// What the app saved, before its state had a version, for a foreman with the map open.
import unversioned from './testing/unversionedState.json';

const mapValues = <From, To>(object: Record<string, From>, change: (value: From) => To) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));

const UNVERSIONED_DISK = mapValues<Record<string, unknown>, string>(unversioned, slice =>
  JSON.stringify(mapValues(slice, field => JSON.stringify(field))),
);

test('state saved before there were versions opens whole, and again after a second restart', async () => {
  const first = (await restartOn(UNVERSIONED_DISK)).getState();
  const second = (await restartOn(await readDisk())).getState();

  for (const [key, {_persist, ...slice}] of Object.entries(unversioned)) {
    expect(first).toMatchObject({[key.replace('jobsite.', '')]: slice});
  }
  for (const state of [first, second]) {
    expect(user.parse(state.session.user).contact).toBe('');
    expect(standing.parse(state.standing.current).status).toBe('on_channel');
    expect(selectSites(state).map(saved => site.parse(saved).usedToday)).toEqual([0, 0]);
    const map = siteMap.parse(state.map.lastKnown);
    expect(map.members.map(member => member.displayName)).toEqual(
      expect.arrayContaining(['Ana', 'Ben']),
    );
    expect(map).toMatchObject({layout: {plan: null}, groups: [{trade: null, excludedIds: []}]});
    expect(Object.values(state.target.selection)).toEqual(['Ana']);
    expect(state.push.told.warning).toBeNull();
  }
});

describe('a saved map', () => {
  const idOf = (number: number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

  async function saveAndReopen(count: number, displayName: string, trade: string) {
    const members = Array.from({length: count}, (_, slot) =>
      aMember(slot, {
        siteId: slot % 9 ? 'site-1' : 'gate',
        photoUrl: `/photos/${idOf(slot)}`,
        displayName,
        trade,
        onShift: slot >= 100,
        state: slot % 5 ? 'approved' : 'pending',
        role: slot % 50 ? 'worker' : 'foreman',
        mutedByForeman: slot % 7 === 0,
        position: {lat: 40.123456, lng: -105.123456, accuracyM: 12, at: '2027-01-04T09:00:00.000Z'},
      }),
    );
    const store = await restartOn({});
    store.dispatch(mapRemembered(aMap({sites: [aSite(), aSite({id: 'gate'})], members})));
    const disk = await readDisk();
    const {lastKnown} = (await restartOn(disk)).getState().map;
    const reopened = lastKnown!.members.toSorted((a, b) => a.slot - b.slot);
    return {members, reopened, bytes: new TextEncoder().encode(disk['jobsite.map']).length};
  }

  test('of 10,000 people with photos comes back whole, from under 2 MB', async () => {
    const {members, reopened, bytes} = await saveAndReopen(10_000, 'José Hernández', 'Electrical');
    expect(bytes).toBeLessThan(2_000_000);
    expect(reopened).toEqual(members);
  });

  test('too large to fit keeps those on shift first', async () => {
    const {reopened, bytes} = await saveAndReopen(10_000, '漢"'.repeat(20), '字'.repeat(30));
    expect(bytes).toBeLessThan(2_000_000);
    expect(reopened.length).toBeGreaterThan(4000);
    expect(reopened.filter(member => !member.onShift)).toEqual([]);
  });
});
