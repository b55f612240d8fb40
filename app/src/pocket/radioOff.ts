import {t} from '@lingui/core/macro';
import {getPresentedNotificationsAsync} from 'expo-notifications';

import {SECOND_MS} from '@jobsite/core/protocol';
import type {Cancel} from '@jobsite/core/radio';
import {warn} from 'src/helpers/warn';
import {clock} from 'src/platform/clock';
import {dismissNotification, showNotification} from 'src/push/notifications';

const NOTICE_ID = 'radio_off';
/** An app that the user is opening counts as closed for its first moments. */
const OPENING_MS = SECOND_MS;

let wasOff: boolean | undefined;
let cancelWait: Cancel | undefined;

export const isRadioOff = (): boolean => wasOff === true;

/** Says that a shift is running with no radio. Only the open app can start one, on either OS. */
export function setRadioOff(off: boolean): void {
  if (off === wasOff) return;
  wasOff = off;
  cancelWait?.();
  if (off) cancelWait = clock.after(OPENING_MS, () => void postOnce().catch(warn));
  else dismissNotification(NOTICE_ID).catch(warn);
}

/** Any fix may launch the app afresh, and each posting would chime. */
async function postOnce(): Promise<void> {
  const shown = await getPresentedNotificationsAsync();
  if (!wasOff || shown.some(({request}) => request.identifier === NOTICE_ID)) return;
  await showNotification({
    id: NOTICE_ID,
    title: t`Radio off, tap to resume`,
    body: t`You are still on shift, and may miss calls until you open the app.`,
  });
}
