import {SECOND_MS} from '@jobsite/core/protocol';
import {type Cancel, isKeyed} from '@jobsite/core/radio';
import {audio} from 'src/audio';
import {store} from 'src/redux';
import {selectStanding} from 'src/redux/standingSlice';
import {selectTarget} from 'src/redux/targetSlice';
import {radio} from 'src/socket';
import {whenOnline} from 'src/socket/whenOnline';

import {isRadioOff} from './radioOff';

/** A button in a pocket usually finds the socket dead, so the press waits this long for a new one. */
const LINK_WAIT_MS = 5 * SECOND_MS;

/**
 * Presses for a button outside the app, on the same target as the one on the map. Returns the
 * release. `onOver` is called if the press is refused or ends first.
 */
export function pressFromOutside(onOver: () => void = () => {}): Cancel {
  let stopWatching: Cancel | null = null;
  const forget = (): void => {
    stopWatching?.();
    stopWatching = null;
  };
  const noteEnd = (): void => {
    if (isKeyed(radio.state.talk)) return;
    forget();
    onOver();
  };

  radio.checkLink();
  const stopWaiting = whenOnline(LINK_WAIT_MS, () => {
    const state = store.getState();
    const siteId = selectStanding(state)?.activeSiteId;
    // With no service, Android would record silence and report no fault.
    if (siteId && !isRadioOff()) radio.press(siteId, selectTarget(state));
    else audio.cue('busy');
    stopWatching = radio.subscribe(noteEnd);
    noteEnd();
  });
  return () => {
    stopWaiting();
    // Once its own press is over, any press is another button's.
    if (!stopWatching) return;
    forget();
    radio.release();
  };
}

let releaseLatch: Cancel | null = null;

/** For buttons that report a tap and cannot be held: a headset's, and the notification's. */
export const latch = {
  get isOpen(): boolean {
    return releaseLatch !== null || isKeyed(radio.state.talk);
  },
  open(): void {
    if (!latch.isOpen) releaseLatch = pressFromOutside(() => (releaseLatch = null));
  },
  /** Ends a press that a tap began. */
  release(): void {
    releaseLatch?.();
    releaseLatch = null;
  },
  /** Ends the press, whichever button began it. */
  close(): void {
    latch.release();
    radio.release();
  },
};
