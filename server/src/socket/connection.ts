import {randomInt} from 'node:crypto';
import type {Duplex} from 'node:stream';
import {WebSocket} from 'ws';

import {CLOSE, type ServerEvent} from '@jobsite/core/protocol';

import type {Caller} from '../http/handlers';
import {type Frame, eventFrame, joined} from './frames';
import type {Pacer, TurnResult} from './pacer';

/** More than a whole call. A phone this far behind does better to reconnect and catch up. */
const MAX_UNSENT_BYTES = 1024 * 1024;
/** Bulk frames are shared between sockets, so a long queue of them costs little. */
const MAX_BULK_BYTES = 8 * 1024 * 1024;
/** One TLS record. Voice never waits behind more bulk than this. */
const BULK_TURN_BYTES = 16 * 1024;
/** A second of a full site's moves. It adds little to a write that is being made anyway. */
const RIDE_BYTES = 4 * 1024;
/** Each socket's rides fall on different messages, so a second's moves hold up none for long. */
const MESSAGES_PER_RIDE = 5;

/**
 * One phone's socket, with two lanes. Voice and floor events are written at once. The roster and
 * positions queue as bulk, in order, and go out with voice or when the pacer gives it a turn.
 */
export class Connection implements Caller {
  readonly userId: string;
  readonly sessionId: string;
  private bulk: Frame[] = [];
  private bulkBytes = 0;
  private voiceMessages = randomInt(MESSAGES_PER_RIDE);
  private hadVoiceSinceTurn = false;

  constructor(
    {userId, sessionId}: Caller,
    private readonly webSocket: WebSocket,
    private readonly stream: Duplex,
    private readonly pacer: Pacer,
  ) {
    this.userId = userId;
    this.sessionId = sessionId;
  }

  get isOpen(): boolean {
    return this.webSocket.readyState === WebSocket.OPEN;
  }

  write(frame: Frame): void {
    if (!this.isOpen) return;
    if (this.stream.writableLength > MAX_UNSENT_BYTES) this.webSocket.terminate();
    else this.stream.write(frame);
  }

  /** A write costs far more than its bytes do, so a short queue of bulk rides along. */
  writeVoice(frame: Frame): void {
    const {bulkBytes} = this;
    this.hadVoiceSinceTurn = true;
    const isRide = ++this.voiceMessages % MESSAGES_PER_RIDE === 0;
    if (!isRide || bulkBytes === 0 || bulkBytes > RIDE_BYTES) return this.write(frame);
    this.bulkBytes = 0;
    this.write(joined([frame, ...this.bulk.splice(0)]));
  }

  send(event: ServerEvent): void {
    this.write(eventFrame(event));
  }

  queue(frame: Frame): void {
    if (!this.isOpen) return;
    this.bulk.push(frame);
    this.bulkBytes += frame.length;
    if (this.bulkBytes > MAX_BULK_BYTES) this.close(CLOSE.tooSlow, 'Too far behind');
    else this.pacer.request(this);
  }

  unqueue(isStale: (frame: Frame) => boolean): void {
    this.bulk = this.bulk.filter(frame => !isStale(frame));
    this.bulkBytes = this.bulk.reduce((sum, {length}) => sum + length, 0);
  }

  /** Writes one turn's bulk, unless voice is likely to carry it. */
  takeTurn(): TurnResult {
    const mayRide = this.hadVoiceSinceTurn && this.bulkBytes <= RIDE_BYTES;
    this.hadVoiceSinceTurn = false;
    if (!this.isOpen) this.bulk = [];
    if (this.bulk.length === 0) return 'done';
    if (mayRide) return 'later';
    if (this.stream.writableLength > 0) return 'more';
    let count = 0;
    let bytes = 0;
    for (const {length} of this.bulk) {
      if (count > 0 && bytes + length > BULK_TURN_BYTES) break;
      count += 1;
      bytes += length;
    }
    this.bulkBytes -= bytes;
    this.write(joined(this.bulk.splice(0, count)));
    return this.bulk.length > 0 ? 'more' : 'done';
  }

  close(code: number, reason: string): void {
    this.webSocket.close(code, reason);
  }
}
