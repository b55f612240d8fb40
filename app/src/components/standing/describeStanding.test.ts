import {standingStatus} from '@jobsite/core/protocol';
import {aNearbySite, aStanding} from 'src/testing/records';

import {describeStanding} from './describeStanding';

const WORKER = {poorLocation: false, runsSites: false};
const BLURRY = {...WORKER, poorLocation: true};

test('each standing, muted and a poor location read differently, each with a next step', () => {
  const summaries = [
    ...standingStatus.options.map(status => describeStanding(aStanding({status}), WORKER)),
    describeStanding(aStanding({muted: true}), WORKER),
    describeStanding(aStanding(), {...WORKER, reconnecting: true}),
    describeStanding(aStanding({status: 'needs_fix'}), BLURRY),
  ];
  expect(new Set(summaries.map(({state}) => state)).size).toBe(summaries.length);
  expect(summaries.filter(({next}) => !next)).toEqual([]);
  expect(summaries.filter(({tone}) => tone === 'good')).toHaveLength(1);
});

test('a join names the site and its foreman, and offers the shift', () => {
  expect(describeStanding(aStanding({status: 'off_shift', onShift: false}), WORKER)).toMatchObject({
    state: 'Off shift at Mill Road',
    next: expect.stringContaining('Dana'),
    start: {title: 'Start shift'},
  });
});

test('a blurry fix does not alarm someone who is on the channel', () => {
  expect(describeStanding(aStanding(), BLURRY).tone).toBe('good');
});

test.each([
  ['offered', true],
  ['approved', true],
  ['rejected', false],
] as const)('a second fence that is %s offers the switch: %s', (state, offered) => {
  const sites = [aNearbySite(), aNearbySite({siteId: 'site-2', state})];
  expect(describeStanding(aStanding({sites}), WORKER).next.includes('switch')).toBe(offered);
});

test('a foreman looking at another of their sites is told where their radio is', () => {
  const ownSiteShown = {id: 'site-2', name: 'Quay'};
  expect(describeStanding(aStanding(), {...WORKER, ownSiteShown})).toMatchObject({
    state: 'Your radio is on Mill Road',
    start: {siteId: 'site-2'},
  });
});

test("a map's line names the site only when it is another one", () => {
  const stateOn = (shownSiteId: string) =>
    describeStanding(aStanding(), {...WORKER, shownSiteId}).state;
  expect(stateOn('site-1')).toBe('On the channel');
  expect(stateOn('site-2')).toBe('On the channel at Mill Road');
});
