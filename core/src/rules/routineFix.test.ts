import fc from 'fast-check';
import {expect, test} from 'vitest';

import {ABSENT, applyReport, applyRoutineFixes, chooseShift, distanceM, offsetM} from '.';
import {HOUR_MS, MINUTE_MS} from '../protocol';

const CENTRE = {lat: 38, lng: -99};
const mostly = (usual, ...others) => fc.constantFrom(...Array(12).fill(usual), ...others);

const anyStep = fc.record({
  waitMs: mostly(5000, 0, 2 * MINUTE_MS, 6 * MINUTE_MS, 3 * HOUR_MS),
  metresNorth: mostly(10, 50, 190, 215, 400, 5000),
  accuracyM: mostly(5, 60, 500),
  ageMs: mostly(0, -1000, 10_000, 6 * MINUTE_MS),
  offShift: mostly(false, true),
  background: fc.boolean(),
  onShift: mostly(undefined, true, true, true, false),
  earlierFix: fc.option(fc.record({ms: mostly(1000, 0, -1000), metres: mostly(5, 300)}), {freq: 2}),
  movesFence: mostly(false, true),
});

test('routine fixes have the outcome that all the rules give them', () => {
  const fences = [0, 350].map(metres => ({
    ...offsetM(CENTRE, metres),
    ...{id: `site ${metres}`, jobId: `site ${metres}`, ownerId: `owner ${metres}`, radiusM: 200},
    ...{status: 'live', isFunded: true, timeZone: 'UTC', fenceRevision: 0},
  }));
  const world = {
    now: Date.parse('2026-06-01T12:00:00Z'),
    fence: siteId => fences.find(({id}) => id === siteId),
    fencesOf: id => fences.filter(({jobId}) => jobId === id),
    fencesAround: point => fences.filter(fence => distanceM(point, fence) < fence.radiusM + 20),
  };
  let person = {id: 'worker', presence: ABSENT, places: {}, memberships: {}, events: []};
  let routineCount = 0;

  for (const step of fc.sample(anyStep, {seed: 1, numRuns: 5000})) {
    const {accuracyM, offShift, background, onShift} = step;
    world.now += step.waitMs;
    fences[0].fenceRevision += Number(step.movesFence);
    if (onShift !== undefined) person = chooseShift(person, {onShift}, world);
    const fix = {
      ...offsetM(CENTRE, step.metresNorth),
      accuracyM,
      offShift,
      at: world.now - step.ageMs,
    };
    const {earlierFix: back} = step;
    const earlier = back ? [{...fix, ...offsetM(fix, back.metres), at: fix.at - back.ms}] : [];
    const report = {fixes: [...earlier, fix], background};
    const [routine, whole] = [applyRoutineFixes, applyReport].map(apply =>
      apply(person, report, world),
    );
    if (routine) expect(routine).toEqual(whole);
    routineCount += Number(routine !== null);
    person = {...whole.person, events: []};
  }
  expect(routineCount).toBeGreaterThan(500);
});
