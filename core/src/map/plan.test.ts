import {describe, expect, test} from 'vitest';

import {PLAN_LIMITS} from '../protocol';
import {offsetM} from '../rules';
import {cameraFitting, toScreen} from './camera';
import {draggedPlacement, placementOver} from './plan';
import {spotNear, spotPins} from './spots';
import {SITE} from './testing/mapScene';

const SIZE = {width: 400, height: 400};
/** A metre is a pixel. */
const VIEW = {...cameraFitting([SITE], SIZE, 0), ...SIZE};

describe('a plan', () => {
  const drag = (from: number[][], to: number[][]) => {
    const fingers = (points: number[][]) => points.map(([x, y]) => ({x: x!, y: y!}));
    const placement = draggedPlacement(placementOver(SITE, 0.5), fingers(from), fingers(to), VIEW);
    const {x, y} = toScreen(placement, VIEW);
    return [x, y, placement.widthM, placement.bearing].map(Math.round);
  };

  test('moves with one finger', () => {
    expect(drag([[10, 10]], [[40, 0]])).toEqual([230, 190, 400, 0]);
  });

  // prettier-ignore
  test('scales and turns about two fingers, within its limits', () => {
    expect(drag([[100, 200], [150, 200]], [[100, 200], [100, 300]])).toEqual([100, 400, 800, 90]);
    expect(drag([[200, 200], [400, 200]], [[200, 200], [201, 200]])).toEqual([200, 200, PLAN_LIMITS.minWidthM, 0]);
  });
});

describe('named spots', () => {
  const gate = {id: 'a', name: 'Gate 2', ...offsetM(SITE, 0, 0)};
  const hoist = {id: 'b', name: 'Hoist', ...offsetM(SITE, 0, 50)};

  test.each([
    [20, 'Gate 2'],
    [30, 'Hoist'],
    [95, undefined],
  ])('someone %d m east is near %s', (east, name) => {
    expect(spotNear(offsetM(SITE, 0, east), [gate, hoist])?.name).toBe(name);
  });

  test('a name that would overlap another waits for a closer zoom', () => {
    expect(spotPins([gate, hoist], VIEW)).toMatchObject([{key: 'a'}]);
    expect(spotPins([gate, hoist], {...VIEW, zoom: VIEW.zoom + 1})).toHaveLength(2);
  });
});
