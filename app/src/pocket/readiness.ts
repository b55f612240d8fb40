import {t} from '@lingui/core/macro';

import {showToast} from 'src/components/indicators/toast';
import {warn} from 'src/helpers/warn';
import {deviceSettings} from 'src/platform/deviceSettings';
import {askForMicrophone} from 'src/platform/microphoneAccess';
import {askForNotifications} from 'src/push/notifications';
import {follow} from 'src/redux/follow';
import {selectAppOpen, selectWorking} from 'src/redux/phoneSlice';

let askedSinceLaunch = false;
let volumeCheckDue = false;

/** Asked while the app is open, because a locked phone can show no prompt. */
export async function askForShiftPermissions(): Promise<void> {
  askedSinceLaunch = true;
  await askForMicrophone().catch(warn);
  await askForNotifications().catch(warn);
}

/** Warns once each time a shift meets the open app, as soon as the OS tells the volume. */
export function checkVolumeIfDue(): void {
  const volume = volumeCheckDue ? deviceSettings.volume() : null;
  if (volume === null) return;
  volumeCheckDue = false;
  if (volume === 0) showToast(t`Your volume is off. Turn it up to hear calls.`);
}

/** Whenever a shift meets the open app, sees to it that the user can talk and hear. */
export function followReadiness(): void {
  follow(
    state => selectWorking(state) && selectAppOpen(state),
    atWork => {
      volumeCheckDue = atWork;
      if (!atWork) return;
      // The shift may have been started on another device.
      if (!askedSinceLaunch) askForMicrophone().catch(warn);
      askedSinceLaunch = true;
      checkVolumeIfDue();
    },
  );
}
