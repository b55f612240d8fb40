import {SECOND_MS} from '@jobsite/core/protocol';
import type {Cancel} from '@jobsite/core/radio';
import {warn} from 'src/helpers/warn';

import RadioService, {type MediaKey} from '../../../modules/radio-service';
import {clock} from '../clock';
import {focusGate} from './focusGate';

/** From android.view.KeyEvent. */
const KEY_CODES = {headsetHook: 79, playPause: 85, stop: 86, play: 126, pause: 127};
const KEY_DOWN = 0;

// Cars and headsets send "play" by themselves as they connect, and when they think a call is over.
const AFTER_CONNECTING_MS = 10 * SECOND_MS;
const AFTER_TALKING_MS = 2 * SECOND_MS;

function isMeantForRadio({keyCode, musicActive, sinceConnectedMs}: MediaKey): boolean {
  // While the radio has the focus, the only "music" is its own call.
  if (musicActive && !focusGate.hasFocus) return false;
  if (keyCode === KEY_CODES.headsetHook || keyCode === KEY_CODES.playPause) return true;
  // "Pause" never is: an earbud sends it on being taken out.
  return (
    keyCode === KEY_CODES.play &&
    sinceConnectedMs >= AFTER_CONNECTING_MS &&
    clock.now() - focusGate.headset.closedAt >= AFTER_TALKING_MS
  );
}

/** Any press may close the microphone. `mayOpen` says whether it may also open it. */
export function onHeadsetButton(listener: (press: {mayOpen: boolean}) => void): Cancel {
  const subscription = RadioService.addListener('onMediaKey', key => {
    if (key.keyAction !== KEY_DOWN || key.repeatCount > 0) return;
    if (Object.values(KEY_CODES).includes(key.keyCode)) listener({mayOpen: isMeantForRadio(key)});
  });
  RadioService.takeMediaKeys(true).catch(warn);
  return () => {
    RadioService.takeMediaKeys(false).catch(warn);
    subscription.remove();
  };
}
