import {SECOND_MS} from '@jobsite/core/protocol';
import type {Cancel} from '@jobsite/core/radio';
import {store} from 'src/redux';
import {selectStanding} from 'src/redux/standingSlice';
import {selectTarget} from 'src/redux/targetSlice';
import {radio} from 'src/socket';
import {whenOnline} from 'src/socket/whenOnline';

/** A button in a pocket usually finds the socket dead, so the press waits this long for a new one. */
export const LINK_WAIT_MS = 5 * SECOND_MS;

/**
 * Presses for a button outside the app, on the same target as the one on the map. Returns the
 * release. `onRefused` is called when the press never reaches the microphone.
 */
export function pressFromOutside(onRefused: () => void = () => {}): Cancel {
  let pressed = false;
  radio.checkLink();
  const stopWaiting = whenOnline(LINK_WAIT_MS, () => {
    const state = store.getState();
    const siteId = selectStanding(state)?.activeSiteId;
    if (siteId) radio.press(siteId, selectTarget(state));
    pressed = radio.state.talk.phase !== 'idle';
    if (!pressed) onRefused();
  });
  return () => {
    stopWaiting();
    if (pressed) radio.release();
  };
}
