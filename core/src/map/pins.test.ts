import fc from 'fast-check';
import {describe, expect, test} from 'vitest';

import {FIX_FRESH_MS, type Member} from '../protocol';
import {offsetM} from '../rules';
import {cameraFitting, metresPerPixel, toScreen} from './camera';
import {PIN_SPACING_PX} from './clusters';
import {markerAt, markersWithin} from './picking';
import {type Highlights, PinBoard} from './pins';
import {Positions} from './positions';
import {peopleOf} from './roster';
import {aMember} from './testing';

const SITE = {lat: 48, lng: 11, radiusM: 200};
const SIZE = {width: 400, height: 400};
const VIEW = {...cameraFitting([SITE], SIZE, 0), ...SIZE};
const PLAIN: Highlights = {selection: {}, includedIds: new Set(), talkerId: null};

/** At this camera a metre is a pixel. */
function scene(spots: [north: number, east: number][], fields: Partial<Member>[] = []) {
  const people = [...peopleOf(spots.map((_, slot) => aMember(slot, fields[slot]))).values()];
  const positions = new Positions();
  const board = new PinBoard();
  const walk = (slot: number, north: number, east: number) =>
    positions.move([{slot, at: 0, ...offsetM(SITE, north, east)}]);
  spots.forEach(([north, east], slot) => walk(slot, north, east));
  const draw = (highlights = PLAIN, now = 0) => {
    board.arrange(people, positions, VIEW);
    return board.draw(highlights, now);
  };
  return {people, board, walk, draw};
}

describe('the camera', () => {
  test.each([SITE, {lat: -17, lng: 179.9995, radiusM: 200}])('fits a fence at $lng', site => {
    const view = {...cameraFitting([site], SIZE, 0), ...SIZE};
    expect(metresPerPixel(view)).toBeCloseTo(1, 2);
    const {x, y} = toScreen(offsetM(site, 100, 150), view);
    expect([Math.round(x), Math.round(y)]).toEqual([350, 100]);
  });
});

describe('pins', () => {
  test('everyone in view is in exactly one pin nearby, and no two pins overlap', () => {
    const metres = fc.integer({min: -200, max: 200});
    const spots = fc.array(fc.tuple(metres, metres), {minLength: 1, maxLength: 120, size: 'max'});
    fc.assert(
      fc.property(spots, spots, (start, moves) => {
        const {people, board, walk, draw} = scene(start);
        draw();
        const now = start.map((spot, slot) => moves[slot] ?? spot);
        now.forEach(([north, east], slot) => walk(slot, north, east));
        const pins = draw().map(pin => ({...toScreen(pin, VIEW), people: board.peopleAt(pin.key)}));

        expect(pins.flatMap(pin => pin.people.map(({slot}) => slot)).sort()).toEqual(
          people.map(({slot}) => slot).sort(),
        );
        for (const pin of pins) {
          const gaps = pins
            .filter(other => other !== pin)
            .map(({x, y}) => Math.hypot(x - pin.x, y - pin.y));
          expect(Math.min(...gaps)).toBeGreaterThan(PIN_SPACING_PX - 3);
          const strays = pin.people.map(({slot}) =>
            Math.hypot(200 + now[slot]![1] - pin.x, 200 - now[slot]![0] - pin.y),
          );
          expect(Math.max(...strays)).toBeLessThan(PIN_SPACING_PX + 11);
        }
      }),
      {seed: 4, numRuns: 60},
    );
  });

  test('only what moved or changed is a new object', () => {
    const {people, walk, draw} = scene([
      [0, 0],
      [0, 100],
      [100, 0],
    ]);
    const first = draw();
    walk(0, 0.2, 0);
    expect(draw()).toBe(first);

    walk(1, 10, 100);
    const second = draw({...PLAIN, selection: {[people[2]!.userId]: ''}});
    expect(second.map((pin, index) => pin === first[index])).toEqual([true, false, false]);
    expect(second[1]!.look).toBe(first[1]!.look);
  });

  test('someone pacing at the edge of a cluster does not flicker', () => {
    const {walk, draw} = scene([
      [0, 0],
      [0, 50],
    ]);
    const counts = [50, 60, 54, 60, 70, 60].map(east => (walk(1, 0, east), draw().length));
    expect(counts).toEqual([1, 1, 1, 1, 2, 2]);
  });

  test('a cluster tells of who is waiting, chosen or talking inside it', () => {
    const {people, draw} = scene(
      [
        [0, 0],
        [0, 0],
        [0, 0],
      ],
      [{state: 'pending'}],
    );
    const [, second, third] = people.map(({userId}) => userId);
    expect(draw({...PLAIN, selection: {[second!]: ''}, talkerId: third!})[0]!.look).toEqual({
      kind: 'cluster',
      count: 3,
      names: null,
      pendingCount: 1,
      targetedCount: 1,
      talking: true,
    });
  });

  test('a pin is stale after 5 minutes, and one out of view is not drawn', () => {
    const {draw} = scene([
      [0, 0],
      [2000, 0],
    ]);
    expect(draw(PLAIN, FIX_FRESH_MS)).toMatchObject([{look: {stale: false}}]);
    expect(draw(PLAIN, FIX_FRESH_MS + 1)).toMatchObject([{look: {stale: true}}]);
  });
});

describe('picking', () => {
  const [west, east] = [offsetM(SITE, 0, -30), offsetM(SITE, 0, 30)];

  test('a touch means the nearest marker, within a thumb of it', () => {
    expect(markerAt([west, east], offsetM(SITE, 0, 2), VIEW)).toBe(east);
    expect(markerAt([west, east], offsetM(SITE, 40, 30), VIEW)).toBeUndefined();
  });

  test.each([0.85, 1, 2])('a loop of %d turns holds what it went round', turns => {
    const loop = Array.from({length: 40 * turns}, (_, step) => ({
      x: 230 + 25 * Math.cos((step * Math.PI) / 20),
      y: 200 + 25 * Math.sin((step * Math.PI) / 20),
    }));
    expect(markersWithin([west, east], loop, VIEW)).toEqual([east]);
  });
});
