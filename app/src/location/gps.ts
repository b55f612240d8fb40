import * as Location from 'expo-location';

import {SECOND_MS} from '@jobsite/core/protocol';
import {warn} from 'src/helpers/warn';
import {clock} from 'src/platform/clock';
import type {Fix} from 'src/redux/locationSlice';
import {radio} from 'src/socket/radio';

import {toEstimate} from './estimate';
import {ReceiverClock} from './receiverClock';
import type {Gps} from './types';

/** With no distance filter, a worker who stands still keeps getting fixes. */
export const GPS_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  timeInterval: 3 * SECOND_MS,
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

const receiver = new ReceiverClock({device: () => clock.now(), server: () => radio.serverNow()});

/** For locations that the OS has just handed over together. */
export function toFixes(locations: Location.LocationObject[]): Fix[] {
  if (locations.length === 0) return [];
  const newest = Math.max(...locations.map(({timestamp}) => timestamp));
  const skewMs = receiver.takenAt(newest) - newest;
  return locations.map(({coords, timestamp}) => ({
    ...toEstimate(coords),
    takenAt: Math.round(timestamp + skewMs),
  }));
}

const toFix = (location: Location.LocationObject): Fix => toFixes([location])[0]!;

export const gps: Gps = {
  watch(onFix) {
    const watching = Location.watchPositionAsync(GPS_OPTIONS, at => onFix(toFix(at))).catch(warn);
    return () => void watching.then(subscription => subscription?.remove());
  },
  read: async () => toFix(await Location.getCurrentPositionAsync(GPS_OPTIONS)),
};
