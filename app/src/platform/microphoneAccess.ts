import type {Cancel} from '@jobsite/core/radio';

import {checkPermission, onPermissionChange, requestPermission} from './microphonePermission';
import type {Access} from './types';

const listeners = new Set<(access: Access) => void>();

function announce(access: Access): void {
  for (const listener of listeners) listener(access);
}

onPermissionChange(announce);

export const microphoneAccess = checkPermission;

/** Shows the OS's question, unless the microphone is allowed already. */
export async function askForMicrophone(): Promise<Access> {
  const access = (await checkPermission()) === 'granted' ? 'granted' : await requestPermission();
  announce(access);
  return access;
}

export function onMicrophoneAccessChange(listener: (access: Access) => void): Cancel {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
