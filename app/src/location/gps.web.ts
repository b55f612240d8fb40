import {SECOND_MS} from '@jobsite/core/protocol';
import type {Fix} from 'src/redux/locationSlice';

import {toEstimate} from './estimate';
import type {Gps} from './types';

const READ_LIMIT_MS = 15 * SECOND_MS;

// expo-location's web watch files its callback under its own id and reports under the browser's,
// so it goes deaf once the two differ. Its one-off reading takes a cached fix of any age.
const listeners = new Set<(fix: Fix) => void>();
let watchId: number | null = null;

/** A browser answers a new watch at once, but not while an older one is open on a still page. */
function restartWatch(): void {
  if (watchId !== null) navigator.geolocation.clearWatch(watchId);
  watchId = null;
  if (listeners.size === 0) return;
  watchId = navigator.geolocation.watchPosition(
    ({coords}) => {
      // The browser dates a position by when it last changed, though it holds now.
      const fix = {...toEstimate(coords), takenAt: Date.now()};
      for (const listener of [...listeners]) listener(fix);
    },
    null,
    {enableHighAccuracy: true, maximumAge: 0},
  );
}

export const gps: Gps = {
  watch(onFix) {
    listeners.add(onFix);
    restartWatch();
    return () => {
      if (listeners.delete(onFix) && listeners.size === 0) restartWatch();
    };
  },
  read: () =>
    new Promise((resolve, reject) => {
      const stop = gps.watch(fix => {
        clearTimeout(limit);
        stop();
        resolve(fix);
      });
      const limit = setTimeout(() => {
        stop();
        reject(new Error('The browser gave no position'));
      }, READ_LIMIT_MS);
    }),
};
