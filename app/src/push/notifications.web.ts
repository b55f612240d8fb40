import {showToast} from 'src/components/indicators/toast';
import {store} from 'src/redux';
import {destinationChanged} from 'src/redux/phoneSlice';

import type {Notice} from './notice';

const posted = new Map<string, Notification>();

export function startNotifications(): void {}

export async function askForNotifications(): Promise<void> {
  // Safari on an iPhone has no notifications in a tab.
  await globalThis.Notification?.requestPermission();
}

/** A page starts a shift from its own button, never from a tap here. */
export async function showNotification(notice: Notice): Promise<void> {
  const {id, title, body, onScreenAlready, opens} = notice;
  if (document.hidden && globalThis.Notification?.permission === 'granted') {
    const notification = new Notification(title, {body, tag: id});
    notification.onclick = () => {
      window.focus();
      if (opens) store.dispatch(destinationChanged(opens));
    };
    posted.set(id, notification);
  } else if (!onScreenAlready) showToast(`${title}. ${body}`);
}

export async function dismissNotification(id: string): Promise<void> {
  posted.get(id)?.close();
  posted.delete(id);
}
