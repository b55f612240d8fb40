import type {ServerWebSocket} from 'bun';
import {randomInt} from 'node:crypto';
import {performance} from 'node:perf_hooks';

import {
  CLOSE,
  type ClientHeartbeat,
  LINK_DEAD_MS,
  RESTING_HEARTBEAT_MS,
  SECOND_MS,
  type ServerEvent,
  type ServerEventOf,
} from '@jobsite/core/protocol';

import type {Caller} from '../http/handlers';
import {BulkLane, type Burst} from './bulkLane';
import {type Frame, eventFrame} from './frames';
import {LinkMeter, type RoundTrip} from './linkMeter';
import {nodeStalledMs} from './nodeStalls';
import type {Pacer, TurnResult} from './pacer';

/** What `send` returns when the socket is closed, or too far behind to take more. */
const DROPPED = 0;
/** Bulk frames are shared between sockets, so a long queue of them costs little. */
const MAX_BULK_BYTES = 8 * 1024 * 1024;
/** A second of a 10,000-person site's moves. It adds little to a write that is made anyway. */
const RIDE_BYTES = 14 * 1024;
/** Each socket's rides fall on different messages, so a second's moves hold up none for long. */
const MESSAGES_PER_RIDE = 5;
/** A pong costs about what a message does, so a link that keeps well is timed ever more seldom. */
const MESSAGES_PER_PING = {least: 4, growth: 1.3, most: 40};
/** So many round trips are timed before a call needs to know the quickest. */
const BASELINE_SAMPLES = 3;
/** Bulk is sent on the strength of no older a round trip. */
const BULK_PING_MS = 3 * SECOND_MS;
/** Behind more bulk than this, a ping is late on a link that is ample for speech. */
const LONG_BURST_BYTES = 2048;
const QUIET_AFTER_MS = SECOND_MS;
const PACKETS_PER_RECEIPT = 12;
const SPELL_MS = LINK_DEAD_MS / 2;
const RESTING_SPELLS = Math.floor((RESTING_HEARTBEAT_MS + LINK_DEAD_MS) / SPELL_MS);
/** Tells the answer to our ping from a pong that was sent unasked. */
const PING_PAYLOAD = '?';

interface Ping extends Burst {
  isExcused: boolean;
  /** The node's total as the ping was sent. */
  stalledMs: number;
}

/**
 * One phone's socket, with two lanes. Voice and floor events are written at once. The roster and
 * positions queue as bulk, in order, and go out with voice or when the pacer gives it a turn.
 * WebSocket pings travel among both, and their round trips fit each lane to the link.
 */
export class Connection implements Caller {
  readonly userId: string;
  readonly sessionId: string;
  /** The phone is in a pocket, so news that can wait must not wake its modem. */
  isResting = false;
  /** Called as it stops resting. */
  onWake?: () => void;
  private readonly meter = new LinkMeter();
  private readonly bulk = new BulkLane();
  private readonly silence = setInterval(() => this.onSilentSpell(), SPELL_MS).unref();
  private silentSpells = 0;
  private isOnLastSpell = false;
  /** The one ping that may be unanswered. */
  private ping: Ping | null = null;
  private pingedAt = 0;
  private messagesPerPing = MESSAGES_PER_PING.least;
  private messagesToPing = randomInt(MESSAGES_PER_PING.least, 3 * MESSAGES_PER_PING.least);
  /** What the phone believes of its link. Null for one that has not asked to be told. */
  private signal: ServerEventOf<'signal'> | null = null;
  private packetsSinceReceipt = 0;
  private voiceMessages = randomInt(MESSAGES_PER_RIDE);
  private hasFreshVoice = false;
  private quietFrom = 0;

  constructor(
    {userId, sessionId}: Caller,
    private readonly socket: ServerWebSocket<unknown>,
    private readonly pacer: Pacer,
  ) {
    this.userId = userId;
    this.sessionId = sessionId;
    this.sendPing();
  }

  get isOpen(): boolean {
    return this.socket.readyState === WebSocket.OPEN;
  }

  /** How much bulk is still waiting for the link. */
  get queuedBytes(): number {
    return this.bulk.queuedBytes;
  }

  /** The fewest packets that a message of speech should hold on this link. */
  get packetsPerMessage(): number {
    return this.meter.packetsPerMessage;
  }

  private get isQuiet(): boolean {
    return !this.hasFreshVoice && performance.now() >= this.quietFrom;
  }

  noteLife(): void {
    this.silentSpells = 0;
    this.isOnLastSpell = false;
    this.silence.refresh();
  }

  onPong(payload: Buffer): void {
    this.noteLife();
    const {ping, meter, bulk} = this;
    if (!ping || payload.length !== PING_PAYLOAD.length) return;
    this.ping = null;
    const roundTrip = this.roundTripOf(ping);
    bulk.confirm(ping, meter.add(roundTrip), roundTrip.stalledMs);
    if (meter.isInDoubt) this.messagesToPing = this.messagesPerPing = MESSAGES_PER_PING.least;
    if (bulk.queuedBytes > 0) this.pacer.request(this);
    this.tellChangeOfSignal();
  }

  onHeartbeat({isResting = false, adapts}: ClientHeartbeat, now: string): void {
    if (adapts) {
      this.bulk.maySplit = true;
      this.signal ??= {type: 'signal', quality: 'good', packetsPerMessage: 1};
    }
    this.dateVoice();
    if (this.meter.isInDoubt || this.meter.sampleCount < BASELINE_SAMPLES) this.sendPing();
    this.send({type: 'heartbeat', now});
    const wakes = this.isResting && !isResting;
    this.isResting = isResting;
    if (wakes) this.onWake?.();
  }

  /** The phone has sent speech. Receipts let its user know at once when that stops arriving. */
  onVoice(packetCount: number): void {
    // Speakers are few, and their trouble is every listener's, so they are always timed often.
    this.messagesToPing = Math.min(this.messagesToPing, MESSAGES_PER_PING.least);
    if (this.countMessage()) this.sendPing();
    this.packetsSinceReceipt += packetCount;
    if (this.packetsSinceReceipt >= PACKETS_PER_RECEIPT) this.tellSignal();
    else this.tellChangeOfSignal();
  }

  onClosed(): void {
    clearInterval(this.silence);
  }

  write({data}: Frame): void {
    if (this.socket.send(data) === DROPPED) this.socket.terminate();
  }

  /** A write costs far more than its bytes do, so a ping or a short queue of bulk rides along. */
  writeVoice(frames: Frame[]): void {
    const {queuedBytes} = this.bulk;
    this.hasFreshVoice = true;
    const isRide = ++this.voiceMessages % MESSAGES_PER_RIDE === 0;
    const hasRiders = isRide && queuedBytes > 0 && queuedBytes <= RIDE_BYTES;
    const isPingDue = this.countMessage();
    if (frames.length === 1 && !hasRiders && !isPingDue) return this.write(frames[0]!);
    this.socket.cork(() => {
      for (const frame of frames) this.write(frame);
      if (hasRiders) this.writeBulk();
      if (isPingDue) this.sendPing();
    });
  }

  send(event: ServerEvent): void {
    this.write(eventFrame(event));
  }

  queue(frame: Frame): void {
    if (!this.isOpen) return;
    this.bulk.add(frame);
    if (this.bulk.queuedBytes > MAX_BULK_BYTES) this.close(CLOSE.tooSlow, 'Too far behind');
    else this.pacer.request(this);
  }

  unqueue(isStale: (frame: Frame) => boolean): void {
    this.bulk.remove(isStale);
  }

  /** Writes one turn's bulk, unless voice is likely to carry it. */
  takeTurn(): TurnResult {
    const {bulk} = this;
    const mayRide = this.hasFreshVoice && bulk.queuedBytes <= RIDE_BYTES;
    this.dateVoice();
    if (!this.isOpen || bulk.queuedBytes === 0) return 'done';
    if (mayRide) return 'later';
    this.socket.cork(() => this.writeBulk());
    // A full lane gets its next turn when the pong comes.
    return bulk.queuedBytes > 0 && !bulk.isFull(this.isQuiet) ? 'more' : 'done';
  }

  close(code: number, reason: string): void {
    this.socket.close(code, reason);
  }

  /** Writing voice only sets a flag, since reading the clock for every listener would add up. */
  private dateVoice(): void {
    if (this.hasFreshVoice) this.quietFrom = performance.now() + QUIET_AFTER_MS;
    this.hasFreshVoice = false;
  }

  private writeBulk(): void {
    const {bulk, isQuiet} = this;
    const before = bulk.unconfirmedBytes;
    for (const frame of bulk.take(isQuiet)) this.write(frame);
    if (bulk.isFull(isQuiet) || performance.now() - this.pingedAt >= BULK_PING_MS) {
      this.sendPing(bulk.unconfirmedBytes - before);
    }
  }

  /** Counts a message of speech, in either direction. Returns whether a ping is due. */
  private countMessage(): boolean {
    const {ping} = this;
    if (ping) this.meter.noteUnanswered(this.roundTripOf(ping));
    if (--this.messagesToPing > 0 || ping) return false;
    const {growth, most} = MESSAGES_PER_PING;
    this.messagesPerPing = Math.min(growth * this.messagesPerPing, most);
    // Uneven, so that an audience does not answer all at once.
    this.messagesToPing = this.messagesPerPing * (1 + Math.random() / 2);
    return true;
  }

  private sendPing(burstBytes = 0): void {
    if (this.ping) return;
    const {isQuiet} = this;
    // A sleeping modem takes a second or so to wake.
    const isExcused = burstBytes > LONG_BURST_BYTES || (this.isResting && isQuiet);
    const bytes = this.bulk.unconfirmedBytes;
    this.ping = {bytes, burstBytes, isQuiet, isExcused, stalledMs: nodeStalledMs()};
    this.pingedAt = performance.now();
    this.socket.ping(PING_PAYLOAD);
  }

  private roundTripOf({isExcused, stalledMs}: Ping): RoundTrip {
    const ms = performance.now() - this.pingedAt;
    return {ms, isExcused, stalledMs: nodeStalledMs() - stalledMs};
  }

  private tellChangeOfSignal(): void {
    const {signal, meter} = this;
    const isSame =
      signal?.quality === meter.quality && signal.packetsPerMessage === meter.packetsPerMessage;
    if (!isSame) this.tellSignal();
  }

  private tellSignal(): void {
    if (!this.signal) return;
    const {quality, packetsPerMessage} = this.meter;
    this.signal = {type: 'signal', quality, packetsPerMessage};
    this.packetsSinceReceipt = 0;
    this.send(this.signal);
  }

  /** A quiet peer is pinged, and then dropped. After a stall of ours, its answer may lie unread. */
  private onSilentSpell(): void {
    if (this.isOnLastSpell && this.ping) {
      const {ms, stalledMs} = this.roundTripOf(this.ping);
      if (ms - stalledMs > SPELL_MS / 2) this.socket.terminate();
      return;
    }
    if (++this.silentSpells < RESTING_SPELLS && this.isResting && !this.ping) return;
    this.isOnLastSpell = true;
    this.sendPing();
  }
}
