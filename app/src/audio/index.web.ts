import {type RadioAudio, toneSamples} from '@jobsite/core/radio';

import {vibrate} from './haptics';
import {audioContext, playSamples, unlockSoundOnTouch} from './web/context';
import {microphone} from './web/microphone';
import {speaker} from './web/speaker';

unlockSoundOnTouch();

export const audio: RadioAudio = {
  microphone,
  speaker,
  cue(cue) {
    // Before the first touch a tone would wait, and then sound long after its cause.
    if (!navigator.userActivation.hasBeenActive) return;
    playSamples(toneSamples(cue), audioContext().destination);
    vibrate(cue);
  },
};
