import {type AudioBufferQueueSourceNode, AudioContext} from 'react-native-audio-api';

import {SECOND_MS} from '@jobsite/core/protocol';
import {SAMPLE_RATE} from '@jobsite/core/radio';
import {warn} from 'src/helpers/warn';
import {clock} from 'src/platform/clock';

/** The library restarts the device by itself after a change of route, well within this. */
const STALL_MS = SECOND_MS;

/** Kept between calls, since each context brings a JavaScript runtime of its own. */
let sharedContext: AudioContext | null = null;
let openCount = 0;
let contextWork = Promise.resolve();

/** Resuming, suspending and closing finish on another thread, so they take turns. */
function inTurn(work: () => Promise<void>): Promise<void> {
  const done = contextWork.then(work);
  contextWork = done.catch(() => {});
  return done;
}

/** A context opens Android's stream only once, so one whose stream has died is thrown away. */
async function resumeContext(): Promise<AudioContext> {
  const context = (sharedContext ??= new AudioContext({sampleRate: SAMPLE_RATE}));
  try {
    await context.resume();
    return context;
  } catch (error) {
    sharedContext = null;
    await context.close();
    throw error;
  }
}

/** A gapless queue of sound. The device runs only while one is open, as iOS's session does. */
export class Output {
  /** Rejects if the device will not start, even with a new context. */
  readonly ready: Promise<void>;
  private line: {context: AudioContext; queue: AudioBufferQueueSourceNode} | null = null;
  private closed = false;
  private stalled = false;
  private stoppedSince: number | null = null;
  private endsAtSeconds = 0;

  constructor() {
    openCount += 1;
    this.ready = this.connect();
  }

  /** Whether the device has failed to play some of what it was given. */
  get lostSound(): boolean {
    return this.stalled || this.line?.context.state !== 'running';
  }

  write(samples: Float32Array<ArrayBuffer>): void {
    if (!this.line) return;
    const {context, queue} = this.line;
    const buffer = context.createBuffer(1, samples.length, SAMPLE_RATE);
    // This copies the array's whole backing store, so `samples` must not be a view of a larger one.
    buffer.copyToChannel(samples, 0);
    queue.enqueueBuffer(buffer);
    this.endsAtSeconds = Math.max(this.endsAtSeconds, context.currentTime) + buffer.duration;
  }

  queuedMs(): number {
    this.reconnectIfStalled();
    if (!this.line) return 0;
    return Math.max(0, this.endsAtSeconds - this.line.context.currentTime) * SECOND_MS;
  }

  /** Resolves once the device has stopped, if this was the last sound. */
  close(): Promise<void> {
    this.closed = true;
    this.disconnect();
    openCount -= 1;
    return inTurn(async () => {
      if (openCount === 0) await sharedContext?.suspend();
    }).catch(warn);
  }

  private connect(): Promise<void> {
    return inTurn(async () => {
      const context = await resumeContext().catch(resumeContext);
      if (this.closed) return;
      const queue = context.createBufferQueueSource();
      queue.connect(context.destination);
      // The library refuses its own default offset.
      queue.start(0, 0);
      this.line = {context, queue};
    });
  }

  private disconnect(): void {
    const queue = this.line?.queue;
    this.line = this.stoppedSince = null;
    this.endsAtSeconds = 0;
    queue?.clearBuffers();
    queue?.stop();
    queue?.disconnect();
  }

  /** A stream dies with no event. Its queue would never empty, and every later call would wait. */
  private reconnectIfStalled(): void {
    if (!this.line || this.line.context.state === 'running') {
      this.stoppedSince = null;
    } else if (clock.now() - (this.stoppedSince ??= clock.now()) >= STALL_MS) {
      this.stalled = true;
      this.disconnect();
      this.connect().catch(warn);
    }
  }
}
