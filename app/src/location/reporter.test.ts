import fc from 'fast-check';

import {ManualClock} from '@jobsite/core/radio/testing';
import {offsetM} from '@jobsite/core/rules';
import type {Fix} from 'src/redux/locationSlice';
import {aNearbySite, aStanding} from 'src/testing/records';

import {GAP_MS, type Situation, gapMs} from './cadence';
import {Reporter} from './reporter';

const fixAt = (northM: number, accuracyM = 5, takenAt = 0): Fix => ({
  ...offsetM(aNearbySite(), northM),
  accuracyM,
  takenAt,
});

const inApp = (standing: Situation['standing']): Situation => ({
  standing,
  isAppOpen: true,
  isWatched: false,
  wakeRings: [{...aNearbySite(), radiusM: 280}],
});

test.each([
  ['standing still', fixAt(0), fixAt(1), {}, 'still'],
  ['wandering inside its error', fixAt(0, 60), fixAt(25, 60), {}, 'still'],
  ['walking', fixAt(0), fixAt(6), {}, 'moving'],
  ['far away', fixAt(0), fixAt(100), {}, 'leap'],
  ['one step over the fence', fixAt(199), fixAt(201), {}, 'leap'],
  ['a blurry fix over the fence', fixAt(199, 50), fixAt(201, 50), {}, 'still'],
  ['an unsettled exit', fixAt(210), null, {exitPending: true}, 'wanted'],
  ['a server that needs a fix', fixAt(0), null, {status: 'needs_fix' as const}, 'wanted'],
  ['outside every site', fixAt(900), null, {sites: []}, 'waiting'],
] as const)('the gap for %s', (_name, reported, latest, standing, pace) => {
  expect(gapMs(reported, latest, inApp(aStanding(standing as object)))).toBe(GAP_MS[pace]);
});

const outside = {standing: aStanding({sites: []})};
const needsFix = {standing: aStanding({status: 'needs_fix'})};
test.each([
  ['walking, with no map open', fixAt(0), fixAt(45), {}, 'still'],
  ['walking, with a map open', fixAt(0), fixAt(12), {isWatched: true}, 'moving'],
  ['wandering, with a map open', fixAt(0), fixAt(8), {isWatched: true}, 'still'],
  ['one step over the fence', fixAt(199), fixAt(201), {}, 'leap'],
  ['walking up to a fence', fixAt(260), fixAt(245), outside, 'moving'],
  ['standing outside a fence', fixAt(260), fixAt(261), outside, 'still'],
  ['driving far from any site', fixAt(3000), fixAt(3400), outside, 'still'],
  [
    'walking with no word of sites',
    fixAt(900),
    fixAt(915),
    {...outside, wakeRings: null},
    'moving',
  ],
  ['a fix that the server needs', fixAt(0), fixAt(1), needsFix, 'wanted'],
  ['one too blurry for it', fixAt(0, 900), fixAt(1, 900), needsFix, 'still'],
] as const)('in a pocket, the gap for %s', (_name, reported, latest, change, pace) => {
  const situation = {...inApp(aStanding()), isAppOpen: false, ...change};
  expect(gapMs(reported, latest, situation)).toBe(GAP_MS[pace]);
});

/** Like a browser, its receiver speaks only when it moves or is asked. */
function rig() {
  const clock = new ManualClock();
  const world = {northM: 0, answers: true, standing: aStanding()};
  const reports: {northM: number; atMs: number}[] = [];
  const read = () => ({...fixAt(world.northM, 5, clock.now()), northM: world.northM});
  const reporter: Reporter = new Reporter({
    clock,
    situation: () => inApp(world.standing),
    askForFix: () => void Promise.resolve().then(() => world.answers && reporter.offer(read())),
    report: fix =>
      reports.push({northM: (fix as ReturnType<typeof read>).northM, atMs: clock.elapsedMs}),
  });
  const move = (northM: number) => {
    world.northM = northM;
    reporter.offer(read());
  };
  reporter.start();
  return {clock, world, reports, reporter, move};
}

test('a still receiver is asked, and asked sooner once an exit is pending', async () => {
  const {clock, world, reports, reporter} = rig();
  await clock.advance(61_000);
  world.standing = aStanding({exitPending: true});
  reporter.review();
  await clock.advance(5000);
  expect(reports.map(({atMs}) => atMs)).toEqual([0, 30_000, 60_000, 63_000, 66_000]);
});

test('a receiver that fails is asked again, and a stopped reporter asks nothing', async () => {
  const {clock, world, reports, reporter, move} = rig();
  world.answers = false;
  await clock.advance(25_000);
  world.answers = true;
  await clock.advance(5000);
  expect(reports).toEqual([{northM: 0, atMs: 30_000}]);

  reporter.stop();
  move(500);
  expect([reports.length, clock.pendingTimers]).toEqual([1, 0]);
});

test('setting the clock back does not silence it', async () => {
  const {clock, reports} = rig();
  await clock.advance(1000);
  clock.startedAt -= 3_600_000;
  await clock.advance(60_000);
  expect(reports).toHaveLength(3);
});

test('on any walk, reports are never stale or too close, and the last place is reported', () => {
  const step = fc.tuple(fc.integer({min: 1, max: 40_000}), fc.integer({min: -300, max: 300}));
  return fc.assert(
    fc.asyncProperty(fc.array(step, {maxLength: 20}), async steps => {
      const {clock, world, reports, move} = rig();
      for (const [waitMs, northM] of steps) {
        await clock.advance(waitMs);
        move(northM);
      }
      await clock.advance(GAP_MS.still);
      expect(reports.at(-1)!.northM).toBe(world.northM);
      for (const [before, {atMs}] of reports.slice(1).entries()) {
        expect(atMs - reports[before]!.atMs).toBeGreaterThanOrEqual(GAP_MS.leap);
        expect(atMs - reports[before]!.atMs).toBeLessThanOrEqual(GAP_MS.still);
      }
    }),
    {seed: 7, numRuns: 60},
  );
});
