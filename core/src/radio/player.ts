import {Cushion, JitterBuffer, type Tape} from './jitterBuffer';
import type {Playback, RadioPorts} from './ports';
import type {Talker} from './state';

export interface Playable extends Tape {
  talker: Talker;
  /** The speaker let go, as opposed to the link breaking. */
  readonly complete: boolean;
}

interface Playing {
  call: Playable;
  /** Null while the speaker opens. */
  buffer: JitterBuffer | null;
}

const isLive = (call: Playable): boolean => call.talker.source === 'live';

/** Plays one call at a time. Missed calls and replays give way to a live call, and to talking. */
export class Player {
  private queue: Playable[] = [];
  private playing: Playing | null = null;
  private userIsTalking = false;
  private readonly cushion = new Cushion();

  constructor(
    private readonly ports: RadioPorts,
    private readonly onChange: () => void,
  ) {}

  get talker(): Talker | null {
    return this.playing?.call.talker ?? null;
  }

  add(call: Playable): void {
    if (call.talker.source === 'replay') {
      if (this.talker?.source === 'replay') this.interrupt();
      this.queue = this.queue.filter(({talker}) => talker.source !== 'replay');
    }
    if (!this.queue.includes(call)) this.queue.push(call);
    this.advance();
  }

  /** The call has grown or ended. */
  update(call: Playable): void {
    if (this.playing?.call === call) this.playing.buffer?.update();
  }

  setUserTalking(userIsTalking: boolean): void {
    if (userIsTalking === this.userIsTalking) return;
    this.userIsTalking = userIsTalking;
    this.advance();
  }

  stop(): void {
    this.interrupt();
    this.queue = [];
  }

  private advance(): void {
    const next = this.queue.find(isLive) ?? (this.userIsTalking ? undefined : this.queue[0]);
    if (this.playing && this.playing.call !== next) {
      // Among equals, the one that has begun carries on.
      const keeps = isLive(this.playing.call) || (next && !isLive(next));
      if (!keeps) this.interrupt();
    }
    if (!this.playing && next) void this.open(next);
    if (this.playing?.buffer) this.playing.buffer.urgent = this.queue.filter(isLive).length > 1;
    this.onChange();
  }

  /** A missed call keeps its place and resumes later. A replay can be asked for again. */
  private interrupt(): void {
    const {playing} = this;
    if (!playing) return;
    this.playing = null;
    playing.buffer?.abort();
    if (playing.call.talker.source === 'replay') this.remove(playing.call);
  }

  private async open(call: Playable): Promise<void> {
    const playing: Playing = {call, buffer: null};
    this.playing = playing;
    let playback: Playback;
    try {
      playback = await this.ports.audio.speaker.open(call.talker.speaker.name);
    } catch {
      // A phone call has the speaker, say. The call is still there for "Say again".
      if (this.playing === playing) this.finish(call);
      return;
    }
    if (this.playing !== playing) return playback.abort();
    playing.buffer = new JitterBuffer(this.ports.clock, this.cushion, call, playback, () => {
      if (call.complete && call.position > 0 && !this.userIsTalking) this.ports.audio.cue('end');
      this.finish(call);
    });
    this.advance();
    this.update(call);
  }

  private finish(call: Playable): void {
    this.playing = null;
    this.remove(call);
    this.advance();
  }

  private remove(call: Playable): void {
    this.queue = this.queue.filter(queued => queued !== call);
  }
}
