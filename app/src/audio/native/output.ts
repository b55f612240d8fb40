import {type AudioBufferQueueSourceNode, AudioContext} from 'react-native-audio-api';

import {SECOND_MS} from '@jobsite/core/protocol';
import {SAMPLE_RATE} from '@jobsite/core/radio';
import {warn} from 'src/helpers/warn';

let sharedContext: AudioContext | undefined;
let openCount = 0;
/** Resuming and suspending finish on another thread, so they take turns. */
let contextWork = Promise.resolve();

/** A gapless queue of sound. The device runs only while one is open, as iOS's session does. */
export class Output {
  private readonly context = (sharedContext ??= new AudioContext({sampleRate: SAMPLE_RATE}));
  private readonly queue: AudioBufferQueueSourceNode = this.context.createBufferQueueSource();
  private endsAtSeconds = 0;

  constructor() {
    openCount += 1;
    this.queue.connect(this.context.destination);
    // The library refuses its own default offset.
    this.queue.start(0, 0);
    this.followOpenCount();
  }

  write(samples: Float32Array<ArrayBuffer>): void {
    const buffer = this.context.createBuffer(1, samples.length, SAMPLE_RATE);
    // This copies the array's whole backing store, so `samples` must not be a view of a larger one.
    buffer.copyToChannel(samples, 0);
    this.queue.enqueueBuffer(buffer);
    this.endsAtSeconds = Math.max(this.endsAtSeconds, this.context.currentTime) + buffer.duration;
  }

  queuedMs(): number {
    return Math.max(0, this.endsAtSeconds - this.context.currentTime) * SECOND_MS;
  }

  close(): void {
    this.queue.clearBuffers();
    this.queue.stop();
    this.queue.disconnect();
    openCount -= 1;
    this.followOpenCount();
  }

  private followOpenCount(): void {
    const change = openCount > 0 ? 'resume' : 'suspend';
    contextWork = contextWork.then(() => this.context[change]()).catch(warn);
  }
}
