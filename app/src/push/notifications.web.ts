import {showToast} from 'src/components/indicators/toast';

import {type PushMessage, TAP_TO_START} from './messages';

export function startNotifications(): void {}

export async function askForNotifications(): Promise<void> {
  // Safari on an iPhone has no notifications in a tab.
  await globalThis.Notification?.requestPermission();
}

export async function showNotification(message: PushMessage): Promise<void> {
  const {kind, siteId, title} = message;
  // A page starts a shift from its own button.
  const body = message.body.replace(TAP_TO_START, '').trim();
  if (document.hidden && globalThis.Notification?.permission === 'granted') {
    new Notification(title, {body, tag: `${kind}:${siteId}`}).onclick = () => window.focus();
  } else if (kind === 'joined') {
    // The other two have a badge and a banner on the page.
    showToast(`${title}. ${body}`);
  }
}
