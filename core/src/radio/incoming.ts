import {type AudioFrame, type EndReason, PACKET_MS} from '../protocol';
import type {Tape} from './jitterBuffer';
import type {RecentTransmission, Talker} from './state';

/** A brushed button and its release tail come to less than this, and the shortest word to more. */
const BRUSH_MS = 300;

/** A transmission that this phone is sent, as much of it as has arrived. */
export class IncomingTransmission implements Tape {
  readonly packets: Uint8Array[] = [];
  position = 0;
  ended = false;
  /** Null until the server says that all of it was sent. */
  endReason: EndReason | null = null;
  /** How long its receipt may be put off. */
  receiptWithinMs = 0;
  /** Some of it went to a speaker that made no sound. */
  silenced = false;
  /** It lost its turn to play by itself. */
  skipped = false;
  /** The index that the next new packet will have. */
  nextIndex = 0;

  constructor(
    public talker: Talker,
    readonly startedAt: number,
  ) {}

  get isWhole(): boolean {
    return this.endReason !== null && this.nextIndex > 0 && this.packets.length === this.nextIndex;
  }

  get isBrush(): boolean {
    return this.packets.length * PACKET_MS < BRUSH_MS;
  }

  get unplayedMs(): number {
    return (this.packets.length - this.position) * PACKET_MS;
  }

  /** Keeps those of the frame's packets that are new. */
  add({index, packets}: AudioFrame): void {
    this.packets.push(...packets.slice(Math.max(0, this.nextIndex - index)));
    this.nextIndex = Math.max(this.nextIndex, index + packets.length);
  }

  /** A copy to play from the start. */
  asReplay(): IncomingTransmission {
    const {packets, endReason, nextIndex} = this;
    const copy = new IncomingTransmission({...this.talker, source: 'replay'}, this.startedAt);
    return Object.assign(copy, {packets: [...packets], ended: true, endReason, nextIndex});
  }

  summary(): RecentTransmission {
    const {source, ...info} = this.talker;
    const cutOff = !this.isWhole || this.endReason !== 'released';
    return {...info, startedAt: this.startedAt, durationMs: this.nextIndex * PACKET_MS, cutOff};
  }
}
