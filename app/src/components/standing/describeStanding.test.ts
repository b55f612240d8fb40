import type {UnknownAction} from '@reduxjs/toolkit';

import type {NearbySite, Site, Standing} from '@jobsite/core/protocol';
import {type LinkState, STOPPED_RADIO} from '@jobsite/core/radio';
import {offsetM} from '@jobsite/core/rules';
import {type RootState, rootReducer} from 'src/redux';
import {type LocationPermission, accessChanged, fixTaken} from 'src/redux/locationSlice';
import {endingShiftChanged} from 'src/redux/phoneSlice';
import {radioChanged} from 'src/redux/radioSlice';
import {signedIn} from 'src/redux/sessionSlice';
import {siteReceived} from 'src/redux/sitesSlice';
import {standingReceived} from 'src/redux/standingSlice';
import {aNearbySite, aSite, aStanding, aUser} from 'src/testing/records';

import {selectCircumstances} from './circumstances';
import {describeStanding} from './describeStanding';

const link = (state: LinkState) => radioChanged({...STOPPED_RADIO, link: state});
const allow = (permission: LocationPermission) =>
  accessChanged({permission, precision: 'precise', canAskAgain: true});
const fix = (metres: number, accuracyM = 5) =>
  fixTaken({...offsetM(aSite(), metres), accuracyM, takenAt: 0});
const site = (fields?: Partial<Site>) => siteReceived(aSite(fields));

function summary(fields: Partial<Standing>, actions: UnknownAction[] = [], shownSiteId?: string) {
  const standing = aStanding(fields);
  const start = [signedIn({token: 't', user: aUser()}), link('online'), allow('always')];
  const state = [...start, standingReceived(standing), ...actions].reduce<RootState | undefined>(
    rootReducer,
    undefined,
  );
  return describeStanding(standing, selectCircumstances(state!, shownSiteId));
}

const NOWHERE: Partial<Standing> = {
  status: 'outside',
  onShift: false,
  activeSiteId: null,
  sites: [],
};
const QUAY = aNearbySite({siteId: 'site-2', mapId: 'site-2', name: 'Quay', state: 'offered'});
const beside = (status: Standing['status'], fields: Partial<NearbySite>) => ({
  ...NOWHERE,
  status,
  sites: [QUAY, aNearbySite(fields)],
});

test.each<[string, Partial<Standing>, UnknownAction[]]>([
  ['Outside every site', NOWHERE, [fix(900)]],
  ['Finding your location', NOWHERE, []],
  ['Location too poor to join', NOWHERE, [fix(0, 800)]],
  ['Your location is not known', NOWHERE, [allow('denied')]],
  ['Reconnecting', NOWHERE, [link('reconnecting')]],
  ['Outside your site', {...NOWHERE, sites: [QUAY]}, []],
  ['Which site are you working at?', beside('must_pick', {state: 'offered'}), []],
  ['Mill Road is paused', beside('paused', {state: 'offered', paused: true}), []],
  ['You blocked Mill Road', beside('blocked', {state: 'blocked'}), []],
  ['Not approved at Mill Road', beside('rejected', {state: 'rejected'}), []],
  ['Waiting for approval at Mill Road', {status: 'pending'}, []],
  ['Finding you at Mill Road', {status: 'needs_fix'}, []],
  ['Location too poor to join', {status: 'needs_fix'}, [fix(0, 800)]],
  ['Mill Road is out of tokens', {status: 'out_of_tokens'}, []],
  ['Muted at Mill Road', {muted: true}, []],
  ['You are leaving Mill Road', {exitPending: true}, [fix(215)]],
  ['Connecting', {}, [link('stopped')]],
  ['Connecting', {}, [link('connecting')]],
  ['Reconnecting', {}, [link('reconnecting')]],
  ['No signal', {}, [radioChanged({...STOPPED_RADIO, link: 'online', signal: 'stalled'})]],
  ['Ending your shift', {}, [endingShiftChanged(true)]],
])('"%s" is said, with a next step and no green dot', (state, standing, actions) => {
  const said = summary(standing, actions);
  expect(said).toMatchObject({state, next: expect.stringMatching(/\.$/)});
  expect(said.tone).not.toBe('good');
});

test('a join names the site and its foreman, and offers the shift', () => {
  expect(summary({status: 'off_shift', onShift: false})).toMatchObject({
    state: 'Off shift at Mill Road',
    next: expect.stringContaining('Dana'),
    button: {title: 'Start shift'},
  });
});

test('neither a blurry fix nor a walk to the gate alarms someone on the channel', () => {
  expect(summary({}, [fix(0, 800)]).tone).toBe('good');
  const gate = aNearbySite({siteId: 'gate', ...offsetM(aSite(), 220), radiusM: 30});
  expect(summary({exitPending: true, sites: [aNearbySite(), gate]}, [fix(215)]).tone).toBe('good');
});

test.each([
  [{state: 'offered'}, true],
  [{state: 'approved'}, true],
  [{state: 'rejected'}, false],
  [{state: 'blocked'}, false],
  [{paused: true}, false],
] as const)('a second fence that is %j offers the switch: %s', (fields, offered) => {
  const sites = [aNearbySite(), {...QUAY, ...fields}];
  expect(summary({sites}).next.includes('switch')).toBe(offered);
});

test('an owner looking at another of their sites may switch to it from afar, and a named foreman may not', () => {
  expect(summary({}, [site({id: 'site-2'})], 'site-2')).toMatchObject({
    state: 'Your radio is on Mill Road',
    button: {siteId: 'site-2'},
  });
  const named = summary({}, [site({id: 'site-2', ownerId: 'user-9'})], 'site-2');
  expect([named.state, named.button]).toEqual(['On the channel at Mill Road', undefined]);
});

test("a map's line names the site only when it is another one, and an Off Site with its Main Site", () => {
  const sites = [site({parentSiteId: 'site-2'}), site({id: 'site-2', name: 'Quay'})];
  expect(summary({}, [], 'site-1').state).toBe('On the channel');
  expect(summary({}, sites).state).toBe('On the channel at Mill Road (Quay)');
});
