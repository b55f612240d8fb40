import * as Notifications from 'expo-notifications';
import {Platform} from 'react-native';

import {errorMessage} from 'src/apis';
import {showToast} from 'src/components/indicators/toast';
import {warn} from 'src/helpers/warn';
import {type RootState, store} from 'src/redux';
import {follow} from 'src/redux/follow';
import {isGranted} from 'src/redux/locationSlice';
import {selectAppOpen, selectWorking} from 'src/redux/phoneSlice';
import {pushChanged} from 'src/redux/pushSlice';
import {selectToken} from 'src/redux/sessionSlice';
import {selectStanding} from 'src/redux/standingSlice';

import type {PushMessage} from './messages';

const CHANNEL_ID = 'sites';

export async function askForNotifications(): Promise<void> {
  await createChannel();
  const {granted, canAskAgain} = await Notifications.getPermissionsAsync();
  if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
}

/** Android 13 shows its prompt only once a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Site news',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export async function showNotification(message: PushMessage): Promise<void> {
  const {kind, siteId, title, body, startsShift = false} = message;
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    // A newer count of waiting workers takes the place of the last.
    identifier: `${kind}:${siteId}`,
    content: {title, body, sound: true, data: {siteId, startsShift}},
    trigger: Platform.OS === 'android' ? {channelId: CHANNEL_ID} : null,
  });
}

export function startNotifications(startShift: (siteId: string) => Promise<void>): void {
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
    const {siteId, startsShift} = response.notification.request.content.data ?? {};
    const state = store.getState();
    // A shift costs a token, so yesterday's notification starts none.
    const site = selectStanding(state)?.sites.find(near => near.siteId === siteId);
    if (!startsShift || !site || selectWorking(state)) return;
    startShift(site.siteId).catch(error => showToast(errorMessage(error)));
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
