import * as Location from 'expo-location';

import {SECOND_MS} from '@jobsite/core/protocol';
import {warn} from 'src/helpers/warn';
import type {Fix} from 'src/redux/locationSlice';

import type {Gps} from './types';

/** With no distance filter, a worker who stands still keeps getting fixes. */
export const GPS_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  timeInterval: 3 * SECOND_MS,
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

/** Blurry enough that the fence rules believe nothing of it. */
const UNKNOWN_ACCURACY_M = 10_000;

export const toFix = ({coords, timestamp}: Location.LocationObject): Fix => ({
  lat: coords.latitude,
  lng: coords.longitude,
  // iOS marks an invalid position with a negative accuracy.
  accuracyM: coords.accuracy === null || coords.accuracy < 0 ? UNKNOWN_ACCURACY_M : coords.accuracy,
  takenAt: Math.round(timestamp),
});

export const gps: Gps = {
  watch(onFix) {
    const watching = Location.watchPositionAsync(GPS_OPTIONS, at => onFix(toFix(at))).catch(warn);
    return () => void watching.then(subscription => subscription?.remove());
  },
  read: async () => toFix(await Location.getCurrentPositionAsync(GPS_OPTIONS)),
};
