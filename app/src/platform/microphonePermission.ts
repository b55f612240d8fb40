import {AudioManager, type PermissionStatus} from 'react-native-audio-api';

import type {Access} from './types';

const ACCESS: Record<PermissionStatus, Access> = {
  Granted: 'granted',
  Denied: 'denied',
  Undetermined: 'undetermined',
};

/** Android reports "don't ask again" as undetermined. Only asking tells the two apart. */
export async function checkPermission(): Promise<Access> {
  return ACCESS[await AudioManager.checkRecordingPermissions()];
}

export function requestPermission(): Promise<Access> {
  return AudioManager.requestRecordingPermissions().then(
    status => ACCESS[status],
    // Android cannot ask with no screen.
    () => 'denied',
  );
}

/** A phone has no such event. Its settings are changed with the app out of sight. */
export function onPermissionChange(_listener: (access: Access) => void): void {}
