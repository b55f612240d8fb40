import fc from 'fast-check';
import {describe, expect, test} from 'vitest';

import {FIX_FRESH_MS} from '../protocol';
import {distanceM, offsetM} from '../rules';
import {type XY, cameraFitting, fromScreen, gapBetween, metresPerPixel, toScreen} from './camera';
import {markerAt, markersWithin} from './picking';
import {PHONE, type Place, SITE, crowd, mapScene} from './testing/mapScene';

const within = (metres: number) => fc.integer({min: -metres, max: metres});
const placeWithin = (metres: number) => fc.tuple(within(metres), within(metres));

/** Up to five gangs, from all on one spot to kilometres apart. */
const bunchedCrew = (most: number) =>
  fc
    .tuple(fc.constantFrom(0, 10, 60, 200, 2000), fc.constantFrom(0, 2, 8, 30))
    .chain(([apartM, gangM]) =>
      fc.tuple(
        fc.array(placeWithin(apartM), {minLength: 1, maxLength: 5}),
        fc.array(fc.tuple(fc.nat(), placeWithin(gangM)), {
          minLength: 1,
          maxLength: most,
          size: 'max',
        }),
      ),
    )
    .map(([gangs, people]) =>
      people.map(([gang, [north, east]]): Place => {
        const [gangNorth, gangEast] = gangs[gang % gangs.length]!;
        return [gangNorth + north, gangEast + east];
      }),
    );
const anySize = fc.constantFrom(PHONE, {width: 320, height: 300}, {width: 900, height: 600});

const leastGap = (pins: XY[]) =>
  Math.min(...pins.flatMap((a, index) => pins.slice(index + 1).map(b => gapBetween(a, b))));
const slotsOf = (pins: {slots: number[]}[]) => pins.flatMap(pin => pin.slots).sort((a, b) => a - b);
const placesOf = (pins: (XY & {key: string})[]) =>
  Object.fromEntries(pins.map(({key, x, y}) => [key, [x, y]]));

describe('a crew of up to 20', () => {
  test('opens as faces, 40 px apart or more, and a tap picks the face under it', () => {
    fc.assert(
      fc.property(bunchedCrew(20), anySize, placeWithin(14), (places, size, [down, across]) => {
        const {onScreen, layOut, viewport, covered, positions} = mapScene(places, {size});
        const faces = onScreen().filter(({look}) => look.kind === 'person');
        expect(slotsOf(faces)).toEqual([...places.keys()]);
        expect(leastGap(onScreen())).toBeGreaterThanOrEqual(40);
        for (const {x, y} of faces) {
          expect(Math.min(x, y, size.width - x, size.height - y)).toBeGreaterThanOrEqual(24);
          expect(x < covered[0]!.x - 24 || y > covered[0]!.height + 24).toBe(true);
        }

        const {pins, subjects} = layOut();
        for (const pin of pins) {
          const {x, y} = toScreen(pin, viewport);
          const touch = fromScreen({x: x + across, y: y + down}, viewport);
          expect(markerAt(pins, touch, viewport)).toBe(pin);
          const position = positions.get(subjects.get(pin.key)!.people[0]!.slot)!;
          const offPx = distanceM(pin.truePlace ?? pin, position) / metresPerPixel(viewport);
          expect(offPx).toBeLessThan(pin.truePlace ? 1 : 23);
        }
      }),
      {seed: 16, numRuns: 150},
    );
  });

  test('is framed closely, however wide its fence', () => {
    const {viewport} = mapScene(crowd(5, 6), {sites: [{...SITE, radiusM: 2000}]});
    expect(metresPerPixel(viewport)).toBeCloseTo(0.2);
  });

  test('has its far flaggers at the edges, with direction and distance', () => {
    const {pins, edgePins} = mapScene([[0, -750], [0, 750], ...crowd(6, 10)]).layOut();
    expect(pins).toHaveLength(6);
    expect(edgePins).toMatchObject([
      {x: 32, bearing: expect.closeTo(270, 0), distanceM: expect.closeTo(750, -1)},
      {x: 352, bearing: expect.closeTo(90, 0), distanceM: expect.closeTo(750, -1)},
    ]);
  });
});

describe('a crew of any size', () => {
  test('has everyone in one pin, with pins 40 px apart, as people walk and the map pans', () => {
    fc.assert(
      fc.property(bunchedCrew(200), bunchedCrew(200), placeWithin(150), (start, later, [x, y]) => {
        const {onScreen, walk, viewport} = mapScene(start);
        const opened = onScreen();
        later.slice(0, start.length).forEach((place, slot) => walk(slot, place));
        const walked = onScreen();
        const centre = fromScreen({x: 195 + x, y: 220 + y}, viewport);
        for (const pins of [opened, walked, onScreen({}, {viewport: {...viewport, centre}})]) {
          expect(slotsOf(pins)).toEqual([...start.keys()]);
          expect(leastGap(pins)).toBeGreaterThanOrEqual(40);
        }
      }),
      {seed: 16, numRuns: 60},
    );
  });
});

describe('pins hold still', () => {
  test.each([5, 20])('while the fixes of %d people wander by 4 m', count => {
    const places = crowd(count, 12);
    const {onScreen, walk} = mapScene(places);
    const first = placesOf(onScreen());
    for (let second = 1; second <= 30; second++) {
      places.forEach(([north, east], slot) => {
        const angle = second * second + slot;
        walk(slot, [north + 4 * Math.sin(angle), east + 4 * Math.cos(angle)]);
      });
      expect(placesOf(onScreen())).toEqual(first);
    }
  });

  test('under a finger, and follow once it lifts', () => {
    const {onScreen, walk, people} = mapScene(crowd(5, 5));
    const first = placesOf(onScreen());
    walk(0, [-30, 0]);
    expect(placesOf(onScreen({}, {held: true}))).toEqual(first);
    expect(placesOf(onScreen())).toEqual({...first, [people[0]!.userId]: [200, 352]});
  });

  test('and only one that changed is a new object', () => {
    const {layOut, walk, people} = mapScene([
      [0, 0],
      [0, 100],
      [100, 0],
    ]);
    const first = layOut().pins;
    walk(0, [1, 0]);
    walk(1, [30, 100]);
    const second = layOut({selection: {[people[2]!.userId]: ''}}).pins;
    expect(second.map((pin, index) => pin === first[index])).toEqual([true, false, false]);
    expect(second[1]!.look).toBe(first[1]!.look);
  });
});

describe('in a tower of 300', () => {
  const facesOf = (pins: {look: {kind: string}; slots: number[]}[]) =>
    slotsOf(pins.filter(({look}) => look.kind === 'person'));

  test('foremen, the talker, the last caller and a small selection have pins, and move no other', () => {
    const {onScreen, people} = mapScene(crowd(300, 25), {fields: {7: {role: 'foreman'}}});
    const idOf = (slot: number) => people[slot]!.userId;
    const before = onScreen();
    const after = onScreen(
      {talkerId: idOf(1), selection: {[idOf(2)]: '', [idOf(3)]: ''}},
      {wantedIds: [idOf(4)]},
    );
    expect(facesOf(before)).toContain(7);
    expect(facesOf(after)).toEqual([1, 2, 3, 4, ...facesOf(before)]);
    expect(placesOf(after)).toMatchObject(placesOf(before));

    const selection = Object.fromEntries(people.slice(0, 97).map(({userId}) => [userId, '']));
    expect(facesOf(onScreen({selection}))).toEqual(facesOf(before));
  });

  test('a cluster tells its trades, and who in it is waiting, muted, unreachable or chosen', () => {
    const {layOut, people} = mapScene(crowd(300, 0), {
      fields: {
        0: {state: 'pending', trade: 'Roofing'},
        1: {mutedByForeman: true, trade: 'electrical'},
        2: {reachable: false, trade: null},
      },
    });
    expect(layOut({includedIds: new Set([people[9]!.userId])}).pins.map(pin => pin.look)).toEqual([
      {
        kind: 'cluster',
        count: 300,
        trades: [
          {trade: 'Electrical', count: 298},
          {trade: 'Roofing', count: 1},
          {trade: null, count: 1},
        ],
        hindered: {pending: 1, muted: 1, unreachable: 1, off_channel: 0},
        targetedCount: 1,
      },
    ]);
  });

  test('an Off Site out of view is one pin at the edge, with its people', () => {
    const yard = {id: 'yard', name: 'Yard', ...offsetM(SITE, 900), radiusM: 50};
    const inYard = crowd(10, 5).map(([north, east]): Place => [900 + north, east]);
    const {layOut} = mapScene([...inYard, ...crowd(300, 25)], {
      sites: [SITE, yard],
      fields: {...inYard.map(() => ({siteId: yard.id}))},
    });
    expect(layOut().edgePins).toMatchObject([
      {look: {kind: 'site', name: 'Yard', count: 10}, y: 32, distanceM: expect.closeTo(900, -1.5)},
    ]);
  });
});

test('a pin is stale after 5 minutes', () => {
  const {layOut} = mapScene([[0, 0]]);
  expect(layOut({}, {now: FIX_FRESH_MS}).pins).toMatchObject([{look: {stale: false}}]);
  expect(layOut({}, {now: FIX_FRESH_MS + 1}).pins).toMatchObject([{look: {stale: true}}]);
});

describe('at a metre to a pixel', () => {
  const SIZE = {width: 400, height: 400};
  const VIEW = {...cameraFitting([SITE], SIZE, 0), ...SIZE};
  const [west, east] = [offsetM(SITE, 0, -30), offsetM(SITE, 0, 30)];

  test.each([SITE, {lat: -17, lng: 179.9995, radiusM: 200}])('a fence at $lng fits', site => {
    const view = {...cameraFitting([site], SIZE, 0), ...SIZE};
    expect(metresPerPixel(view)).toBeCloseTo(1, 2);
    const {x, y} = toScreen(offsetM(site, 100, 150), view);
    expect([Math.round(x), Math.round(y)]).toEqual([350, 100]);
  });

  test('a touch means the nearest marker, within a thumb of it', () => {
    expect(markerAt([west, east], offsetM(SITE, 0, 2), VIEW)).toBe(east);
    expect(markerAt([west, east], offsetM(SITE, 40, 30), VIEW)).toBeUndefined();
  });

  test('a touch on a name means its face, though the face below is nearer', () => {
    expect(markerAt([offsetM(SITE, -64), SITE], offsetM(SITE, -37), VIEW)).toBe(SITE);
  });

  test.each([0.85, 1, 2])('a loop of %d turns holds what it went round', turns => {
    const loop = Array.from({length: 40 * turns}, (_, step) => ({
      x: 230 + 25 * Math.cos((step * Math.PI) / 20),
      y: 200 + 25 * Math.sin((step * Math.PI) / 20),
    }));
    expect(markersWithin([west, east], loop, VIEW)).toEqual([east]);
  });

  test("a loop drawn past the map's edge holds only the people in view", () => {
    const places = crowd(400, 400);
    const {pins, subjects} = mapScene(places).layOut({}, {viewport: VIEW});
    const loop = [-300, 700].flatMap((x, side) =>
      (side ? [700, -300] : [-300, 700]).map(y => ({x, y})),
    );
    const held = markersWithin(pins, loop, VIEW).flatMap(({key}) => subjects.get(key)!.people);
    const inView = [...places.keys()].filter(slot => places[slot]!.every(m => Math.abs(m) <= 200));
    expect(held.map(({slot}) => slot).sort((a, b) => a - b)).toEqual(inView);
  });
});
