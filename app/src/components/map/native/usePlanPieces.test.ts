import {renderHook, waitFor} from '@testing-library/react-native';
import {Platform} from 'react-native';

import {distanceM, offsetM} from '@jobsite/core/rules';

import type {PlanOverlay} from '../types';
import {usePlanPieces} from './usePlanPieces';

const {pictures} = require('expo-image-manipulator');
const CENTRE = {lat: 40, lng: -105};

function planOf(width: number, height: number, bearing = 0): PlanOverlay {
  pictures.size = {width, height};
  const placement = {...CENTRE, widthM: 200, bearing};
  return {uri: `file:///plan-${width}.webp`, aspect: height / width, opacity: 0.9, placement};
}

async function show(plan: PlanOverlay) {
  const shown = renderHook(usePlanPieces, {initialProps: plan});
  await waitFor(() => expect(shown.result.current).not.toEqual([]));
  return shown;
}

const cropOf = ({uri}: PlanOverlay) => JSON.parse(atob(uri.split(',')[1]!));

afterEach(() => jest.restoreAllMocks());

test("the largest plan is cut small enough for Google's iOS map, and nothing is left", async () => {
  const crops = (await show(planOf(3072, 2171))).result.current.map(cropOf);
  expect(Math.max(...crops.flatMap(({width, height}) => [width, height]))).toBeLessThan(1024);
  expect(crops.reduce((sum, {width, height}) => sum + width * height, 0)).toBe(3072 * 2171);
  expect(pictures.saved.map(({exists}: {exists: boolean}) => exists)).toEqual(
    crops.map(() => false),
  );
  expect(pictures.held).toBe(0);
});

test('its pieces turn as one, without being cut again', async () => {
  const {result, rerender} = await show(planOf(2000, 1200));
  const cuts = pictures.saved.length;
  const topLeft = () => result.current[0]!;
  expect(cropOf(topLeft())).toEqual({originX: 0, originY: 0, width: 1000, height: 600});
  expect(distanceM(topLeft().placement, offsetM(CENTRE, 30, -50))).toBeLessThan(0.001);

  rerender(planOf(2000, 1200, 90));
  expect(distanceM(topLeft().placement, offsetM(CENTRE, 50, 30))).toBeLessThan(0.001);
  expect(topLeft()).toMatchObject({aspect: 0.6, placement: {widthM: 100, bearing: 90}});
  expect(pictures.saved).toHaveLength(cuts);
});

test("a new plan never shows the old one's pieces", async () => {
  const {result, rerender} = await show(planOf(2000, 1200));
  rerender(planOf(1280, 900));
  expect(result.current).toEqual([]);
  await waitFor(() => expect(result.current).toHaveLength(2));
});

test('Android takes it whole', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const plan = planOf(3072, 2171);
  expect((await show(plan)).result.current).toEqual([plan]);
});
