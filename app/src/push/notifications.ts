import {t} from '@lingui/core/macro';
import * as Notifications from 'expo-notifications';
import {Platform} from 'react-native';

import {errorMessage} from 'src/apis';
import {showToast} from 'src/components/indicators/toast';
import {warn} from 'src/helpers/warn';
import {type RootState, store} from 'src/redux';
import {follow} from 'src/redux/follow';
import {isGranted} from 'src/redux/locationSlice';
import {destinationChanged, selectAppOpen, selectWorking} from 'src/redux/phoneSlice';
import {pushChanged} from 'src/redux/pushSlice';
import {selectToken} from 'src/redux/sessionSlice';
import {selectStanding} from 'src/redux/standingSlice';

import type {Notice} from './notice';

const CHANNEL_ID = 'sites';

type OnTap = Pick<Notice, 'opens' | 'startsShiftAt'>;

export async function askForNotifications(): Promise<void> {
  await createChannel();
  const {granted, canAskAgain} = await Notifications.getPermissionsAsync();
  if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
}

/** Android 13 shows its prompt only once a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t`Site news`,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export async function showNotification(notice: Notice): Promise<void> {
  const {id, title, onScreenAlready, opens, startsShiftAt} = notice;
  if (onScreenAlready && selectAppOpen(store.getState())) return;
  const body = startsShiftAt ? `${notice.body} ${t`Tap to start your shift.`}` : notice.body;
  const data: OnTap = {opens, startsShiftAt};
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {title, body, sound: !notice.silent, data},
    trigger: Platform.OS === 'android' ? {channelId: CHANNEL_ID} : null,
  });
}

/** Takes back a notice that is no longer true. */
export const dismissNotification = (id: string): Promise<void> =>
  Notifications.dismissNotificationAsync(id);

export function startNotifications(startShift: () => Promise<void>): void {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  const onTap = (response: Notifications.NotificationResponse | null): void => {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    const {opens, startsShiftAt}: OnTap = response.notification.request.content.data ?? {};
    if (opens) store.dispatch(destinationChanged(opens));
    const state = store.getState();
    // A shift costs a token, so yesterday's notification starts none.
    const site = selectStanding(state)?.sites.find(near => near.siteId === startsShiftAt);
    if (!site || selectWorking(state)) return;
    // It names no site: if they have walked into a second fence since, they are asked which.
    startShift().catch(error => showToast(errorMessage(error)));
  };
  Notifications.addNotificationResponseReceivedListener(onTap);
  onTap(Notifications.getLastNotificationResponse());

  // The first join is told by a notification, so this cannot wait for the first shift.
  let asked = false;
  follow(selectMayAsk, mayAsk => {
    if (!mayAsk || asked) return;
    asked = true;
    askForNotifications().catch(warn);
  });

  follow(selectToken, token => {
    if (!token) Notifications.dismissAllNotificationsAsync().catch(warn);
    // Android's token comes from Firebase, which this app does not use.
    else if (Platform.OS === 'ios') {
      Notifications.getDevicePushTokenAsync().then(
        ({data}) => store.dispatch(pushChanged({pushToken: String(data)})),
        warn,
      );
    }
  });
}

const selectMayAsk = (state: RootState): boolean =>
  selectToken(state) !== null && selectAppOpen(state) && isGranted(state.location.permission);
