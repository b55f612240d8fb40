import fc from 'fast-check';
import {describe, expect, test} from 'vitest';

import {judgeFix} from './fence';
import {distanceM, offsetM} from './geo';
import {audienceOf} from './recipients';
import {isCurrent, siteDay} from './siteDay';

const centre = {lat: 40, lng: -100};

describe('distanceM', () => {
  test('gives a quarter of the globe from the equator to a pole', () => {
    expect(distanceM({lat: 0, lng: 10}, {lat: 90, lng: 0})).toBeCloseTo(10_007_543, -1);
  });

  test('takes the short way across the antimeridian', () => {
    expect(distanceM({lat: 0, lng: 179.9995}, {lat: 0, lng: -179.9995})).toBeCloseTo(111.2, 1);
  });

  test('agrees with offsetM', () => {
    const metres = fc.integer({min: -2000, max: 2000});
    const from = fc.record({
      lat: fc.integer({min: -75, max: 75}),
      lng: fc.integer({min: -180, max: 180}),
    });
    fc.assert(
      fc.property(from, metres, metres, (point, north, east) => {
        const error = distanceM(point, offsetM(point, north, east)) - Math.hypot(north, east);
        expect(Math.abs(error)).toBeLessThan(2);
      }),
      {seed: 1},
    );
  });
});

test.each([
  [199, 5, 200, 'inside'],
  [199, 100, 200, 'inside'],
  [199, 101, 200, 'neither'],
  [50, 149, 200, 'inside'],
  [50, 151, 200, 'neither'],
  [201, 20, 200, 'outside'],
  [201, 21, 200, 'neither'],
  [331, 65, 200, 'outside'],
  [329, 65, 200, 'neither'],
  [816, 600, 200, 'neither'],
  [11, 2.5, 10, 'outside'],
  [11, 3, 10, 'neither'],
  [900, 5500, 200, 'neither'],
])('a fix %d m out, good to %d m, of a %d m fence is %s', (metres, accuracyM, radiusM, verdict) => {
  expect(judgeFix({...offsetM(centre, metres), accuracyM}, {...centre, radiusM})).toBe(verdict);
});

describe('siteDay', () => {
  test.each([
    ['America/Chicago', '2026-06-02T04:59:59Z', '2026-06-01'],
    ['America/Chicago', '2026-06-02T05:00:00Z', '2026-06-02'],
    ['America/Chicago', '2026-11-02T05:59:59Z', '2026-11-01'],
    ['America/Chicago', '2026-11-02T06:00:00Z', '2026-11-02'],
    ['Asia/Kathmandu', '2026-06-01T18:14:59Z', '2026-06-01'],
    ['Asia/Kathmandu', '2026-06-01T18:15:00Z', '2026-06-02'],
  ])('in %s, %s is on %s', (timeZone, at, day) => {
    expect(siteDay({timeZone}, Date.parse(at))).toBe(day);
  });

  test('a pass dated tomorrow still counts after the pin moves west', () => {
    const now = Date.parse('2026-06-02T05:30:00Z');
    expect(isCurrent('2026-06-02', {timeZone: 'America/Denver'}, now)).toBe(true);
    expect(isCurrent('2026-05-31', {timeZone: 'America/Denver'}, now)).toBe(false);
  });
});

describe('audienceOf', () => {
  const member = (userId, siteId, more = {}) => ({
    userId,
    siteId,
    onChannel: true,
    mutedByForeman: false,
    ...more,
  });
  const members = [
    member('speaker', 'gate'),
    member('mate', 'gate'),
    member('main', 'yard'),
    member('sibling', 'road'),
    member('muted', 'gate', {mutedByForeman: true}),
    member('off', 'gate', {onChannel: false}),
  ];
  const hear = (offTargets, target) => {
    const from = {id: 'gate', parentSiteId: 'yard', offTargets};
    const {recipients, mutedCount} = audienceOf({speakerId: 'speaker', from, target}, members);
    return [recipients.map(({userId}) => userId), mutedCount];
  };

  test.each([
    ['main', ['mate', 'main']],
    ['offs', ['mate', 'sibling']],
    ['both', ['mate', 'main', 'sibling']],
  ])('everyone, from an Off Site that targets %s', (offTargets, heard) => {
    expect(hear(offTargets, {targetKind: 'all'})).toEqual([heard, 1]);
  });

  test('a selection crosses sites, and ignores strangers and the speaker', () => {
    const recipientIds = ['sibling', 'stranger', 'speaker', 'off'];
    expect(hear('main', {targetKind: 'selection', recipientIds})).toEqual([['sibling'], 0]);
  });

  test.each(['user', 'selection', 'group'])('a %s that names nobody never widens', targetKind => {
    expect(hear('both', {targetKind})).toEqual([[], 0]);
  });
});
