import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import {SECOND_MS} from '@jobsite/core/protocol';
import {api} from 'src/apis';
import {warn} from 'src/helpers/warn';
import {clock} from 'src/platform/clock';
import {type RootState, persistor, store} from 'src/redux';
import {follow} from 'src/redux/follow';
import {type Fix, approachChanged, ringsChanged, selectOwnFix} from 'src/redux/locationSlice';
import {selectAppOpen, selectWorking} from 'src/redux/phoneSlice';
import {selectStanding} from 'src/redux/standingSlice';
import {radio} from 'src/socket';
import {whenOnline} from 'src/socket/whenOnline';

import {GPS_OPTIONS, toFixes} from './gps';
import {reporter, whenDelivered} from './reporting';
import {selectCanJoin, selectTracksInPocket, selectUsesGps} from './tracking';
import {APPROACH_LIMIT_MS, approachIsOver, needsNewRings, regionsOf} from './wakeRings';

const FIXES_TASK = 'jobsite.fixes';
const RINGS_TASK = 'jobsite.rings';
/** iOS gives a woken app about ten seconds. */
const LINK_WAIT_MS = 6 * SECOND_MS;

const POCKET_OPTIONS: Location.LocationTaskOptions = {
  ...GPS_OPTIONS,
  // Documented as the default, but iOS pauses for good without it.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
};

let markStarted: () => void;
const started = new Promise<void>(resolve => (markStarted = resolve));

// The OS may start the app for these, so they are defined as the bundle loads.
TaskManager.defineTask<{locations: Location.LocationObject[]}>(
  FIXES_TASK,
  async ({data, error}) => {
    if (error) return;
    await started;
    for (const fix of toFixes(data.locations)) {
      if (selectUsesGps(store.getState())) reporter.offer(fix);
    }
    await finishTask();
  },
);

TaskManager.defineTask(RINGS_TASK, async ({error}) => {
  if (error) return;
  await started;
  const state = store.getState();
  if (selectWatchesRings(state) && !selectWorking(state) && !selectAppOpen(state)) {
    store.dispatch(approachChanged(clock.now()));
  }
  radio.checkLink();
  await finishTask();
});

let approachHeld = false;

/**
 * Two seconds after its last task, Expo closes an Android app that has no screen. So one task stays
 * pending through an approach, whose fixes may be further apart than that.
 */
async function finishTask(): Promise<void> {
  await deliverAndSave();
  if (approachHeld || !isApproaching()) return;
  approachHeld = true;
  await whenApproachEnds();
  approachHeld = false;
  await deliverAndSave();
}

/** The OS may end the app at any time, and the news of a join comes over the socket. */
async function deliverAndSave(): Promise<void> {
  await whenDelivered();
  await new Promise<void>(resolve => whenOnline(LINK_WAIT_MS, resolve));
  await persistor.flush();
}

const isApproaching = (): boolean => store.getState().location.approach !== null;

function whenApproachEnds(): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = store.subscribe(() => {
      if (isApproaching()) return;
      unsubscribe();
      resolve();
    });
  });
}

const selectWatchesRings = (state: RootState): boolean =>
  selectCanJoin(state) && state.location.permission === 'always';

export function startBackgroundLocation(): void {
  // With location switched off, Expo starts nothing on Android and reports no fault. So it is asked
  // again whenever the app opens or closes.
  follow(
    state => ({
      on: selectTracksInPocket(state) && selectUsesGps(state),
      appOpen: selectAppOpen(state),
    }),
    ({on}) =>
      inTurn(() =>
        on ? Location.startLocationUpdatesAsync(FIXES_TASK, POCKET_OPTIONS) : stop(FIXES_TASK),
      ),
  );
  followRings();
  followApproach();
  markStarted();
}

let taskWork = Promise.resolve();

/** A stop that overtook its start would leave the GPS running. */
function inTurn(work: () => Promise<void>): void {
  taskWork = taskWork.then(work).catch(warn);
}

async function stop(task: string): Promise<void> {
  if (await TaskManager.isTaskRegisteredAsync(task)) await TaskManager.unregisterTaskAsync(task);
}

function followRings(): void {
  let fetching = false;
  follow(
    state => (selectWatchesRings(state) ? selectOwnFix(state) : null),
    fix => {
      if (!fix || fetching || !needsNewRings(store.getState().location.rings, fix)) return;
      fetching = true;
      void fetchRings(fix)
        .catch(warn)
        .then(() => (fetching = false));
    },
  );

  const selectRings = (state: RootState): RootState['location']['rings'] =>
    selectWatchesRings(state) ? state.location.rings : null;
  let lastRings = selectRings(store.getState());
  follow(
    state => ({rings: selectRings(state), appOpen: selectAppOpen(state)}),
    ({rings, appOpen}) => {
      // Registering reports the ring that the phone is in, so a wake-up must not do it again. The
      // open app does, because Android forgets the rings whenever location is switched off.
      const mayKeep = !appOpen && rings === lastRings;
      lastRings = rings;
      inTurn(async () => {
        if (!rings) return stop(RINGS_TASK);
        if (mayKeep && (await TaskManager.isTaskRegisteredAsync(RINGS_TASK))) return;
        await Location.startGeofencingAsync(RINGS_TASK, regionsOf(rings));
      });
    },
  );
}

async function fetchRings(fix: Fix): Promise<void> {
  // The centre is saved, and about 100 m is as exact as it needs to be.
  const centre = {lat: Number(fix.lat.toFixed(3)), lng: Number(fix.lng.toFixed(3))};
  const {rings: circles, refreshRadiusM} = await api('getWakeRings', {body: centre});
  const area = {...centre, radiusM: refreshRadiusM};
  store.dispatch(ringsChanged({circles, area, fetchedAt: fix.takenAt}));
}

function followApproach(): void {
  const end = (): void => void store.dispatch(approachChanged(null));
  follow(
    state => ({
      since: state.location.approach,
      working: selectWorking(state),
      fix: selectOwnFix(state),
      rings: state.location.rings,
      sites: selectStanding(state)?.sites,
    }),
    ({since, working, fix, rings, sites = []}) => {
      if (since === null) return;
      const leftMs = since + APPROACH_LIMIT_MS - clock.now();
      const over = fix && fix.takenAt >= since && approachIsOver(fix, rings, sites);
      return working || over || leftMs <= 0 ? end() : clock.after(leftMs, end);
    },
  );
}
