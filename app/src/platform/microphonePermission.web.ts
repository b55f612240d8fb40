import {warn} from 'src/helpers/warn';

import type {Access} from './types';

const query = async (): Promise<PermissionStatus> =>
  navigator.permissions.query({name: 'microphone'});

const toAccess = ({state}: PermissionStatus): Access =>
  state === 'prompt' ? 'undetermined' : state;

export const checkPermission = (): Promise<Access> => query().then(toAccess);

/** A page can ask only by opening the microphone, so it is closed again at once. */
export async function requestPermission(): Promise<Access> {
  try {
    const stream = await navigator.mediaDevices.getUserMedia({audio: true});
    for (const track of stream.getTracks()) track.stop();
    return 'granted';
  } catch {
    return checkPermission();
  }
}

export function onPermissionChange(listener: (access: Access) => void): void {
  query().then(status => (status.onchange = () => listener(toAccess(status))), warn);
}
