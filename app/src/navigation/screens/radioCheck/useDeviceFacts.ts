import {hasServicesEnabledAsync} from 'expo-location';
import {useEffect, useState} from 'react';

import {SECOND_MS} from '@jobsite/core/protocol';
import {warn} from 'src/helpers/warn';
import {deviceSettings} from 'src/platform/deviceSettings';
import {microphoneAccess} from 'src/platform/microphoneAccess';
import {notificationAccess} from 'src/platform/notificationAccess';
import type {Access} from 'src/platform/types';
import {useAppSelector} from 'src/redux';
import {selectAppOpen} from 'src/redux/phoneSlice';

/** Null is "this platform does not say". */
export interface DeviceFacts {
  microphone: Access;
  notifications: Access | null;
  /** The phone's own switch. Android leaves the app's permission granted while it is off. */
  locationOn: boolean;
  volume: number | null;
  batteryLimited: boolean | null;
}

async function readFacts(): Promise<DeviceFacts> {
  return {
    microphone: await microphoneAccess(),
    notifications: await notificationAccess(),
    locationOn: await hasServicesEnabledAsync(),
    volume: deviceSettings.volume(),
    batteryLimited: deviceSettings.isBatteryLimited(),
  };
}

/** Read every second, since the user changes these outside the app and no event tells of it. */
export function useDeviceFacts(): DeviceFacts | null {
  const [facts, setFacts] = useState<DeviceFacts | null>(null);
  const appOpen = useAppSelector(selectAppOpen);
  useEffect(() => {
    if (!appOpen) return;
    const read = (): void => void readFacts().then(setFacts, warn);
    read();
    const timer = setInterval(read, SECOND_MS);
    return () => clearInterval(timer);
  }, [appOpen]);
  return facts;
}
