import type {RadioAudio} from '@jobsite/core/radio';

import {vibrate} from './haptics';
import {microphone} from './native/microphone';
import {buzzInPocket} from './native/pocketBuzz';
import {playTone, speaker} from './native/speaker';

export const audio: RadioAudio = {
  microphone,
  speaker,
  cue(cue) {
    vibrate(cue);
    buzzInPocket(cue);
    playTone(cue);
  },
};
