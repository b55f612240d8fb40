import {CATCH_UP_MS, SECOND_MS, type Signal} from '../protocol';
import {Cushions} from './cushion';
import type {IncomingTransmission} from './incoming';
import {JitterBuffer} from './jitterBuffer';
import type {Playback, RadioPorts} from './ports';
import {Timer} from './timer';

/** Someone on the air waits behind no more audio than this. */
const LONGEST_BACKLOG_MS = 10 * SECOND_MS;
/** An answer often starts over the question's last word, which is better finished than kept. */
const LAST_WORD_MS = SECOND_MS;

export interface PlayerOwner {
  onChange(): void;
  /** It has left the queue. `heard` is whether all of it came out of the speaker. */
  onDone(transmission: IncomingTransmission, heard: boolean): void;
}

interface Playing {
  transmission: IncomingTransmission;
  /** Null while the speaker opens. */
  output: {playback: Playback; buffer: JitterBuffer} | null;
}

const isReplay = ({talker}: IncomingTransmission): boolean => talker.source === 'replay';

/**
 * Plays transmissions one at a time, in the order spoken. What cannot keep its place is skipped,
 * never played late: it might come after its own correction. A replay gives way to all of them.
 */
export class Player {
  private queue: IncomingTransmission[] = [];
  private playing: Playing | null = null;
  private userIsTalking = false;
  private readonly cushions = new Cushions();
  private readonly staleTimer: Timer;

  constructor(
    private readonly ports: RadioPorts,
    private readonly owner: PlayerOwner,
  ) {
    this.staleTimer = new Timer(ports.clock);
  }

  get current(): IncomingTransmission | null {
    return this.playing?.transmission ?? null;
  }

  get isSounding(): boolean {
    return Boolean(this.playing?.output);
  }

  has(transmissionId: string): boolean {
    return this.queue.some(({talker}) => talker.transmissionId === transmissionId);
  }

  setSignal(signal: Signal): void {
    this.cushions.signal = signal;
  }

  add(transmission: IncomingTransmission): void {
    if (transmission.skipped) return;
    this.skip(this.queue.filter(isReplay));
    if (!this.queue.includes(transmission)) this.queue.push(transmission);
    this.advance();
  }

  /** It has grown or ended. */
  update(transmission: IncomingTransmission): void {
    if (this.current === transmission) return this.playing?.output?.buffer.update();
    if (transmission.talker.source === 'live' && !transmission.isBrush)
      this.makeWayFor(transmission);
  }

  remove(matches: (transmission: IncomingTransmission) => boolean): void {
    this.skip(this.queue.filter(matches));
    this.advance();
  }

  setUserTalking(userIsTalking: boolean): void {
    if (userIsTalking === this.userIsTalking) return;
    this.userIsTalking = userIsTalking;
    if (userIsTalking) this.staleTimer.set(CATCH_UP_MS, () => this.remove(({ended}) => ended));
    else this.staleTimer.clear();
    this.advance();
  }

  stop(): void {
    this.staleTimer.clear();
    this.interrupt();
    this.queue = [];
  }

  /** Skips the oldest first, so that what does play is the newest, and still in order. */
  private makeWayFor(live: IncomingTransmission): void {
    const ahead = this.queue.slice(0, Math.max(0, this.queue.indexOf(live)));
    let backlogMs = 0;
    const excess = ahead
      .reverse()
      .filter(each => (backlogMs += each.unplayedMs) > LONGEST_BACKLOG_MS);
    if (excess.length > 0) this.remove(each => excess.includes(each));
  }

  private advance(): void {
    const [next] = this.queue;
    const mustWait = this.userIsTalking && next && (next.ended || next.talker.source !== 'live');
    if (mustWait && this.playing && next.unplayedMs > LAST_WORD_MS) this.interrupt();
    if (mustWait && isReplay(next)) this.skip([next]);
    if (next && !mustWait && !this.playing) void this.open(next);
    const buffer = this.playing?.output?.buffer;
    if (buffer) buffer.urgent = this.queue.slice(1).some(({talker}) => talker.source === 'live');
    this.owner.onChange();
  }

  private skip(transmissions: IncomingTransmission[]): void {
    for (const transmission of transmissions) {
      if (this.current === transmission) this.interrupt();
      transmission.skipped = true;
      this.leaveQueue(transmission, false);
    }
  }

  /** It keeps its place in the queue, and resumes from what was not heard. */
  private interrupt(): void {
    const {playing} = this;
    this.playing = null;
    playing?.output?.buffer.abort();
    if (playing?.output?.playback.wasAudible?.() === false) playing.transmission.silenced = true;
  }

  private async open(transmission: IncomingTransmission): Promise<void> {
    const playing: Playing = {transmission, output: null};
    this.playing = playing;
    let playback: Playback;
    try {
      playback = await this.ports.audio.speaker.open(transmission.talker.speaker.name);
    } catch {
      // A phone call has the speaker, say.
      if (this.playing === playing) this.remove(each => each === transmission);
      return;
    }
    if (this.playing !== playing) return playback.abort();
    const cushion = this.cushions.of(transmission.talker.speaker.id);
    const buffer = new JitterBuffer(this.ports.clock, cushion, transmission, playback, () =>
      this.onPlayedOut(transmission, playback),
    );
    playing.output = {playback, buffer};
    this.advance();
    this.update(transmission);
  }

  private onPlayedOut(transmission: IncomingTransmission, playback: Playback): void {
    if (this.current !== transmission) return;
    this.playing = null;
    if (playback.wasAudible?.() === false) transmission.silenced = true;
    const {endReason, position, isWhole, silenced} = transmission;
    if (endReason && position > 0 && !this.userIsTalking) {
      this.ports.audio.cue(endReason === 'released' ? 'end' : 'cut_off');
    }
    this.leaveQueue(transmission, isWhole && !silenced);
    this.advance();
  }

  private leaveQueue(transmission: IncomingTransmission, heard: boolean): void {
    this.queue = this.queue.filter(queued => queued !== transmission);
    this.owner.onDone(transmission, heard);
  }
}
