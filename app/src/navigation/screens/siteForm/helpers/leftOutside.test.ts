import {aMember} from '@jobsite/core/map/testing';
import type {Circle, Member} from '@jobsite/core/protocol';
import {offsetM} from '@jobsite/core/rules';
import {aMap, aSite} from 'src/testing/records';

import {leftOutside} from './leftOutside';

const NOW = Date.parse('2027-01-04T09:00:00Z');
const site = aSite();
const gate = aSite({id: 'gate', parentSiteId: site.id, ...offsetM(site, 500), radiusM: 30});

const at = (metres: number, ageMs = 0) => ({
  ...offsetM(site, metres),
  accuracyM: 5,
  at: new Date(NOW - ageMs).toISOString(),
});
const person = (name: string, fields: Partial<Member>) =>
  aMember(0, {userId: name, displayName: name, ...fields});

const map = aMap({
  sites: [site, gate],
  members: [
    person('Owner', {userId: site.ownerId, position: at(-190)}),
    person('Named foreman', {role: 'foreman', position: at(-120)}),
    person('North', {position: at(150)}),
    person('Silent', {position: at(0, 6 * 60_000)}),
    person('Off shift', {onShift: false, position: null}),
    person('Flagger', {siteId: gate.id, position: at(500)}),
  ],
});

const after = (fence: Partial<Circle>, withOffSites = false) =>
  leftOutside(map, {site, fence: {...site, ...fence}, withOffSites}, NOW);

test('a move names who is left behind and whose place is not known, but never the owner', () => {
  expect(after(offsetM(site, 100))).toEqual({
    outsideNames: ['Named foreman'],
    unknownNames: ['Off shift', 'Silent'],
  });
});

test('the flagger is left behind only if the gate moves too', () => {
  expect(after(offsetM(site, 100), true).outsideNames).toEqual(['Flagger', 'Named foreman']);
});

test('a smaller fence leaves people out, and a larger one cannot', () => {
  expect(after({radiusM: 140}).outsideNames).toEqual(['North']);
  expect(after({radiusM: 300})).toEqual({outsideNames: [], unknownNames: []});
});
