import {type MessageDescriptor, i18n} from '@lingui/core';
import {msg, t} from '@lingui/core/macro';

import {
  type Cue,
  type Playback,
  type Speaker,
  TimeStretcher,
  toneSamples,
} from '@jobsite/core/radio';
import {audioGate} from 'src/platform/audioGate';

import {Decoder} from './opus';
import {Sound} from './sound';

/** iOS sounds nothing in the background without a name to show for it. */
const TONE_TITLES: Partial<Record<Cue, MessageDescriptor>> = {
  busy: msg`Not sent`,
  joined: msg`On the channel`,
  lost: msg`Off the channel`,
  cut_off: msg`Call cut off`,
  unheard: msg`Not heard`,
  stalled: msg`No signal`,
  free: msg`Channel free`,
  missed: msg`Missed call`,
  reply_ended: msg`Reply ended`,
  leaving: msg`Leaving the site`,
};

export const speaker: Speaker = {
  async open(name): Promise<Playback> {
    const sound = new Sound({kind: 'listen', title: t`${name} is talking`});
    await sound.ready;
    const decoder = new Decoder();
    const stretcher = new TimeStretcher();
    return {
      play(packet, hurried) {
        for (const samples of decoder.decode(packet))
          sound.write(stretcher.apply(samples, hurried));
      },
      queuedMs: () => sound.queuedMs(),
      wasAudible: () => !sound.silenced,
      end() {
        for (const samples of decoder.flush()) sound.write(samples);
        decoder.close();
        sound.end();
      },
      abort() {
        decoder.close();
        sound.abort();
      },
    };
  },
};

export function playTone(cue: Cue): void {
  if (audioGate.silentCues.includes(cue)) return;
  const title = i18n._(TONE_TITLES[cue] ?? msg`Radio`);
  const sound = new Sound({kind: 'tone', title, soundsWhileTalking: cue === 'stalled'});
  sound.ready.then(
    () => {
      sound.write(toneSamples(cue));
      sound.end();
    },
    // The vibration has said it.
    () => {},
  );
}
