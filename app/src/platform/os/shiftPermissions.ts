import {AudioManager} from 'react-native-audio-api';

import {warn} from 'src/helpers/warn';
import {askForLocationOnce} from 'src/location/permission';
import {askForNotifications} from 'src/push/notifications';

/** Asked while the app is open, because a locked phone can show no prompt. */
export async function askForShiftPermissions(): Promise<void> {
  await askForLocationOnce().catch(warn);
  await AudioManager.requestRecordingPermissions().catch(warn);
  await askForNotifications().catch(warn);
}
