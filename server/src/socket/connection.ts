import type {ServerWebSocket} from 'bun';
import {randomInt} from 'node:crypto';

import {CLOSE, type ClientHeartbeat, LINK_DEAD_MS, type ServerEvent} from '@jobsite/core/protocol';

import type {Caller} from '../http/handlers';
import {type Frame, eventFrame} from './frames';
import type {Pacer, TurnResult} from './pacer';

/** What `send` returns when the socket is closed, or too far behind to take more. */
const DROPPED = 0;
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
  /** The phone is in a pocket, so news that can wait must not wake its modem. */
  isResting = false;
  /** Called as it stops resting. */
  onWake?: () => void;
  private wasPinged = false;
  /** A quiet peer is pinged, and then dropped. Counting spells forgives a stall of ours. */
  private readonly silence = setInterval(() => {
    if (this.wasPinged) this.socket.terminate();
    else this.socket.ping();
    this.wasPinged = true;
  }, LINK_DEAD_MS / 2).unref();
  private bulk: Frame[] = [];
  private bulkBytes = 0;
  private voiceMessages = randomInt(MESSAGES_PER_RIDE);
  private hadVoiceSinceTurn = false;

  constructor(
    {userId, sessionId}: Caller,
    private readonly socket: ServerWebSocket<unknown>,
    private readonly pacer: Pacer,
  ) {
    this.userId = userId;
    this.sessionId = sessionId;
  }

  get isOpen(): boolean {
    return this.socket.readyState === WebSocket.OPEN;
  }

  noteLife(): void {
    this.wasPinged = false;
    this.silence.refresh();
  }

  onPong(_payload: Buffer): void {
    this.noteLife();
  }

  onHeartbeat(_heartbeat: ClientHeartbeat, now: string): void {
    this.send({type: 'heartbeat', now});
  }

  onClosed(): void {
    clearInterval(this.silence);
  }

  write({data}: Frame): void {
    if (this.socket.send(data) === DROPPED) this.socket.terminate();
  }

  /** A write costs far more than its bytes do, so a short queue of bulk rides along. */
  writeVoice(frames: Frame[]): void {
    const {bulkBytes} = this;
    this.hadVoiceSinceTurn = true;
    const isRide = ++this.voiceMessages % MESSAGES_PER_RIDE === 0;
    if (!isRide || bulkBytes === 0 || bulkBytes > RIDE_BYTES) return this.writeTogether(frames);
    this.bulkBytes = 0;
    this.writeTogether([...frames, ...this.bulk.splice(0)]);
  }

  send(event: ServerEvent): void {
    this.write(eventFrame(event));
  }

  queue(frame: Frame): void {
    if (!this.isOpen) return;
    this.bulk.push(frame);
    this.bulkBytes += frame.bytes;
    if (this.bulkBytes > MAX_BULK_BYTES) this.close(CLOSE.tooSlow, 'Too far behind');
    else this.pacer.request(this);
  }

  unqueue(isStale: (frame: Frame) => boolean): void {
    this.bulk = this.bulk.filter(frame => !isStale(frame));
    this.bulkBytes = this.bulk.reduce((sum, {bytes}) => sum + bytes, 0);
  }

  /** Writes one turn's bulk, unless voice is likely to carry it. */
  takeTurn(): TurnResult {
    const mayRide = this.hadVoiceSinceTurn && this.bulkBytes <= RIDE_BYTES;
    this.hadVoiceSinceTurn = false;
    if (!this.isOpen) this.bulk = [];
    if (this.bulk.length === 0) return 'done';
    if (mayRide) return 'later';
    if (this.socket.getBufferedAmount() > 0) return 'more';
    let count = 0;
    let bytes = 0;
    for (const frame of this.bulk) {
      if (count > 0 && bytes + frame.bytes > BULK_TURN_BYTES) break;
      count += 1;
      bytes += frame.bytes;
    }
    this.bulkBytes -= bytes;
    this.writeTogether(this.bulk.splice(0, count));
    return this.bulk.length > 0 ? 'more' : 'done';
  }

  close(code: number, reason: string): void {
    this.socket.close(code, reason);
  }

  private writeTogether(frames: Frame[]): void {
    if (frames.length === 1) this.write(frames[0]!);
    else this.socket.cork(() => frames.forEach(frame => this.write(frame)));
  }
}
