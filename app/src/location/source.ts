import {t} from '@lingui/core/macro';

import {MINUTE_MS} from '@jobsite/core/protocol';
import type {Point} from '@jobsite/core/rules';
import {clock} from 'src/platform/clock';
import {store} from 'src/redux';
import {
  type Fix,
  pretendChanged,
  selectHasLocation,
  selectPretendLocation,
} from 'src/redux/locationSlice';
import {selectIsLocalMode} from 'src/redux/sessionSlice';

import {gps} from './gps';
import {askForLocationOnce} from './permission';

const PRETEND_ACCURACY_M = 2;

/** Stands the user at `point` in place of the GPS, or with null goes back to it. */
export function pretendLocation(point: Point | null): void {
  if (point && !selectIsLocalMode(store.getState())) {
    throw new Error('A pretend location works only with a server in local mode.');
  }
  store.dispatch(pretendChanged(point && {lat: point.lat, lng: point.lng}));
}

export async function readFix(): Promise<Fix> {
  const pretend = selectPretendLocation(store.getState());
  return pretend ? {...pretend, accuracyM: PRETEND_ACCURACY_M, takenAt: clock.now()} : gps.read();
}

/** For "use my location". It asks for permission if need be, and its errors are fit to show. */
export async function currentFix(): Promise<Fix> {
  await askForLocationOnce();
  if (!selectHasLocation(store.getState())) {
    throw new Error(t`Location is turned off for this app. Allow it in Settings.`);
  }
  const fix = await readFix().catch(() => null);
  if (!fix || clock.now() - fix.takenAt > MINUTE_MS) {
    throw new Error(t`Your location was not found. Check that location is on, and try again.`);
  }
  return fix;
}
