import type {Cancel} from '@jobsite/core/radio';
import {audioGate} from 'src/platform/audioGate';
import {clock} from 'src/platform/clock';
import type {AudioUse} from 'src/platform/types';

import {holdAudio} from './access';
import {Output} from './output';

/** What has left the queue is still on its way, a long one through a Bluetooth headset. */
const DEVICE_DELAY_MS = 250;
const VOLUME_LOOK_EVERY_MS = 250;

/** Plays while the OS allows it. What is written during an interruption is dropped. */
export class Sound {
  /** Rejects when no sound is coming. */
  readonly ready: Promise<void>;
  /** Some of it met an interruption, a dead device or a volume of zero. */
  silenced = false;
  private output: Output | null = null;
  private release!: Cancel;
  private aborted = false;
  private lookedAt = -Infinity;

  constructor(use: AudioUse) {
    this.ready = new Promise((resolve, reject) => {
      this.release = holdAudio(use, granted => {
        if (this.aborted) return;
        void this.output?.close();
        this.output = granted ? new Output() : null;
        this.output?.ready.then(resolve, reject);
        if (granted) return;
        this.silenced = true;
        reject(new Error('The phone is using its audio for something else'));
      });
    });
    this.ready.catch(() => this.abort());
  }

  write(samples: Float32Array<ArrayBuffer>): void {
    if (Math.abs(clock.now() - this.lookedAt) >= VOLUME_LOOK_EVERY_MS) {
      this.lookedAt = clock.now();
      this.silenced ||= !audioGate.isAudible();
    }
    this.output?.write(samples);
  }

  queuedMs(): number {
    return this.output?.queuedMs() ?? 0;
  }

  end(): void {
    this.noteSilence();
    clock.after(this.queuedMs() + DEVICE_DELAY_MS, () => this.abort());
  }

  abort(): void {
    if (this.aborted) return;
    this.aborted = true;
    this.noteSilence();
    // iOS refuses to end a session whose device is still running.
    if (this.output) void this.output.close().then(this.release);
    else this.release();
    this.output = null;
  }

  private noteSilence(): void {
    this.silenced ||= !this.output || this.output.lostSound || !audioGate.isAudible();
  }
}
