import {
  type Cancel,
  type Cue,
  type Playback,
  type Speaker,
  TimeStretcher,
} from '@jobsite/core/radio';
import {clock} from 'src/platform/clock';
import {gate} from 'src/platform/os/gate';
import type {AudioUse} from 'src/platform/os/types';

import {toneSamples} from '../tones';
import {holdAudio} from './access';
import {Decoder} from './opus';
import {Output} from './output';

/** What has left the queue is still on its way, a long one through a Bluetooth headset. */
const DEVICE_DELAY_MS = 250;

/** iOS sounds nothing in the background without a name to show for it. */
const TONE_TITLES: Partial<Record<Cue, string>> = {
  busy: 'Not sent',
  joined: 'On the channel',
  lost: 'Off the channel',
};

/** Plays while the OS allows it. What is written during an interruption is dropped. */
class Sound {
  readonly ready: Promise<void>;
  private output: Output | null = null;
  private release!: Cancel;

  constructor(use: AudioUse) {
    this.ready = new Promise((resolve, reject) => {
      let wasGranted = false;
      this.release = holdAudio(use, granted => {
        this.output?.close();
        this.output = granted ? new Output() : null;
        wasGranted ||= granted;
        if (wasGranted) return resolve();
        this.abort();
        reject(new Error('The phone is using its audio for something else'));
      });
    });
  }

  write(samples: Float32Array<ArrayBuffer>): void {
    this.output?.write(samples);
  }

  queuedMs(): number {
    return this.output?.queuedMs() ?? 0;
  }

  end(): void {
    clock.after(this.queuedMs() + DEVICE_DELAY_MS, () => this.abort());
  }

  abort(): void {
    this.output?.close();
    this.output = null;
    this.release();
  }
}

export const speaker: Speaker = {
  async open(speakerName): Promise<Playback> {
    const sound = new Sound({kind: 'listen', title: `${speakerName} is talking`});
    await sound.ready;
    const decoder = new Decoder();
    const stretcher = new TimeStretcher();
    return {
      play(packet, hurried) {
        for (const samples of decoder.decode(packet))
          sound.write(stretcher.apply(samples, hurried));
      },
      queuedMs: () => sound.queuedMs(),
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
  if (gate.silentCues.includes(cue)) return;
  const sound = new Sound({kind: 'tone', title: TONE_TITLES[cue] ?? ''});
  sound.ready.then(
    () => {
      sound.write(toneSamples(cue));
      sound.end();
    },
    // The vibration has said it.
    () => {},
  );
}
