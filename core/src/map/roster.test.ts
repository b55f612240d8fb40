import {describe, expect, test} from 'vitest';

import type {Group, Member, ServerEvent, Site, SiteMap} from '../protocol';
import {Positions} from './positions';
import {applyEvent, peopleOf} from './roster';
import {searchPeople} from './search';
import {type Aim, EVERYONE, audienceFor} from './targeting';
import {aMember} from './testing';

const MAIN = {id: 'site-1', name: 'Mill Road', parentSiteId: null, offTargets: null} as Site;
const GATE = {id: 'gate', name: 'Gate', parentSiteId: MAIN.id, offTargets: 'offs'} as Site;
const ana = aMember(0, {displayName: 'Ana Ruiz'});
const ben = aMember(1, {displayName: 'Ben Cole', mutedByForeman: true});
const flo = aMember(2, {displayName: 'Flo O’Brién', trade: 'Traffic', siteId: GATE.id});
const POUR = {id: 'pour', name: 'Pour', memberIds: [ana.userId, ben.userId]} as Group;
const MAP: SiteMap = {
  mapId: MAIN.id,
  sites: [MAIN, GATE],
  members: [ana, ben, flo],
  groups: [POUR],
  layout: {plan: null, spots: []},
};

const update = (siteId: string, members: Member[], removedIds: string[] = []): ServerEvent => ({
  type: 'member_update',
  siteId,
  members,
  removedIds,
});

describe('the roster', () => {
  test('drops those who left or were deleted', () => {
    const event = update(MAIN.id, [{...ana, state: 'left'}], [ben.userId]);
    expect(applyEvent(MAP, event).members).toEqual([flo]);
  });

  test('ignores another map, whose slots mean other people', () => {
    expect(applyEvent(MAP, update('elsewhere', [aMember(0, {siteId: 'elsewhere'})]))).toBe(MAP);
    expect(applyEvent(MAP, {type: 'group_removed', mapId: 'elsewhere', groupId: POUR.id})).toBe(
      MAP,
    );
  });

  test('marks who can be reached by slot, on its own map, and keeps the others as they are', () => {
    const reach = (mapId: string, reachableSlots: number[], unreachableSlots: number[]) =>
      ({type: 'reach', mapId, reachableSlots, unreachableSlots}) as const;
    const dropped = applyEvent(MAP, reach(MAIN.id, [ana.slot], [ben.slot, flo.slot, 99]));
    expect(dropped.members.map(member => member.reachable)).toEqual([true, false, false]);
    expect(dropped.members[0]).toBe(ana);
    expect(applyEvent(dropped, reach(MAIN.id, [ben.slot, flo.slot], []))).toEqual(MAP);
    expect(applyEvent(MAP, reach('elsewhere', [], [ana.slot]))).toBe(MAP);
  });

  test('shows someone in two fences once, as the membership they are working under', () => {
    const idle = {...flo, slot: 9, siteId: MAIN.id, onShift: false};
    for (const members of [
      [idle, flo],
      [flo, idle],
    ]) {
      expect([...peopleOf(members).values()]).toEqual([{...flo, memberships: members}]);
    }
  });

  test('is searched by every word, whatever the accents', () => {
    expect(searchPeople(MAP.members, ' obrien  TRAF')).toEqual([flo]);
    expect(searchPeople(MAP.members, 'ana traffic')).toEqual([]);
  });
});

describe('positions', () => {
  const seenAt = (at: number) => ({
    ...ana,
    position: {lat: 1, lng: 2, accuracyM: 0, at: new Date(at).toISOString()},
  });

  test('keep the newer fix, and forget one that is withheld', () => {
    const positions = new Positions();
    positions.move([{slot: ana.slot, lat: 3, lng: 4, at: 60_000}]);
    expect(positions.get(ana.slot)).toMatchObject({lat: 3});
    positions.merge([seenAt(70_000)]);
    expect(positions.stamp([ana])).toEqual([seenAt(70_000)]);
    positions.merge([ana]);
    expect(positions.get(ana.slot)).toBeUndefined();
  });
});

describe('the audience', () => {
  const group: Aim = {selection: {}, chosen: {kind: 'group', id: POUR.id, name: POUR.name}};
  const gate: Aim = {selection: {}, chosen: {kind: 'site', id: GATE.id, name: GATE.name}};
  const picked = (...people: Member[]): Aim => ({
    ...group,
    selection: Object.fromEntries(people.map(each => [each.userId, each.displayName])),
  });

  test.each([
    [EVERYONE, 'all', {chosenName: null, selected: []}, 2, 1],
    [group, 'group', {chosenName: 'Pour'}, 1, 1],
    [gate, 'selection', {chosenName: 'Gate'}, 1, 0],
    [picked(ana), 'user', {selected: [ana], leftOut: []}, 1, 0],
    [
      picked(ana, ben, flo),
      'selection',
      {selected: [ana, flo], leftOut: [{displayName: 'Ben Cole'}]},
      2,
      1,
    ],
  ])('names only who will hear (%#)', (aim, targetKind, names, count, mutedCount) => {
    expect(audienceFor(aim, MAP, 'me', MAIN)).toMatchObject({
      target: {targetKind},
      ...names,
      count,
      mutedCount,
    });
  });

  test("follows an Off Site's routing", () => {
    expect(audienceFor(EVERYONE, MAP, 'me', GATE).count).toBe(1);
  });

  test.each([group, gate, picked(ana), picked(ana, flo)])(
    'is nobody once its people are gone (%#)',
    aim => {
      const changed = {...MAP, sites: [MAIN], groups: [], members: [aMember(7)]};
      const {target, count} = audienceFor(aim, changed, 'me', MAIN);
      expect([target.targetKind === 'all', count]).toEqual([false, 0]);
    },
  );
});
