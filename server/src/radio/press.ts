import {randomUUID} from 'node:crypto';
import {setImmediate as nextTurn} from 'node:timers/promises';

import {
  type AudioFrame,
  CLOSE,
  type DenialReason,
  type EndReason,
  type KeyUp,
  LIMITS,
  PACKET_MS,
  SECOND_MS,
  TRANSMISSION_CAP_MS,
  TRANSMISSION_IDLE_MS,
  encodeAudioFrame,
} from '@jobsite/core/protocol';
import type {Cancel} from '@jobsite/core/radio';

import type {CallAudio, CallStart, Lease} from '../pubsub/broker';
import type {Services} from '../services';
import type {Connection} from '../socket/connection';
import {logTransmission} from './log';
import {type CallPlan, planCall} from './plan';

const MAX_PACKETS = TRANSMISSION_CAP_MS / PACKET_MS;
const BYTES_PER_MS = LIMITS.transmissionBytes / TRANSMISSION_CAP_MS;
/** A link that stalled before its `key_up` got through delivers this much at once. */
const HEAD_START_MS = 10 * SECOND_MS;
const RENEW_MS = SECOND_MS;

export interface PressHost {
  onGranted(callId: string, plan: CallPlan): void;
  reachedCount(callId: string): number;
}

/** One press of the talk button, on the speaker's node, from `key_up` to `floor_ended`. */
export class Press {
  readonly pressId: number;
  /** Settles when the speaker has been told the outcome. */
  readonly finished: Promise<void>;
  /** Settles earlier, as soon as the floor is free for this phone's next press. */
  readonly floorFreed: Promise<void>;
  plan: CallPlan | null = null;

  private readonly callId = randomUUID();
  private readonly pressedAt: number;
  private readonly ended: Promise<EndReason>;
  private resolveEnded!: (reason: EndReason) => void;
  private endReason: EndReason | null = null;
  private lease: Lease | null = null;
  /** Audio that came before the grant. */
  private early: CallAudio[] = [];
  private packetCount = 0;
  private byteCount = 0;
  private lastAudioAt: number;
  private cancelTimer: Cancel = () => undefined;

  constructor(
    private readonly services: Services,
    private readonly host: PressHost,
    private readonly connection: Connection,
    private readonly keyUp: KeyUp,
    previous: Promise<void> | undefined,
  ) {
    this.pressId = keyUp.pressId;
    this.pressedAt = this.lastAudioAt = services.clock.now();
    this.ended = new Promise(resolve => (this.resolveEnded = resolve));
    let onFloorFreed!: () => void;
    this.floorFreed = new Promise(resolve => (onFloorFreed = resolve));
    this.finished = this.run(previous, onFloorFreed).finally(onFloorFreed);
  }

  speak({index, packets}: AudioFrame): void {
    // A client that leaves `pressId` out uses 0 each time, so only the index tells an old tail.
    if (this.endReason || (this.packetCount === 0 && index !== 0)) return;
    const allowed = packets.slice(0, MAX_PACKETS - this.packetCount);
    this.lastAudioAt = this.services.clock.now();
    for (const packet of allowed) this.byteCount += packet.length;
    if (this.byteCount > (this.lastAudioAt - this.pressedAt + HEAD_START_MS) * BYTES_PER_MS) {
      this.connection.close(CLOSE.flooding, 'Audio above 128 kbit/s');
      return this.end('removed');
    }

    const frame = encodeAudioFrame({stream: 0, index: this.packetCount, packets: allowed});
    const message: CallAudio = {kind: 'call_audio', callId: this.callId, frame};
    this.packetCount += allowed.length;
    if (this.lease) this.relay(this.lease, message);
    else this.early.push(message);
    if (this.packetCount === MAX_PACKETS) this.end('time_limit');
  }

  end(reason: EndReason): void {
    this.endReason ??= reason;
    this.resolveEnded(this.endReason);
  }

  private async run(previous: Promise<void> | undefined, onFloorFreed: () => void): Promise<void> {
    const {broker, clock, log} = this.services;
    const {pressId, callId, connection} = this;
    await previous;
    const granted = await this.request().catch(() => this.deny('unavailable'));
    if (!granted) {
      this.early = [];
      return this.end('removed');
    }

    const startedAt = clock.now();
    this.watchClock(granted.lease, startedAt);
    const reason = await this.ended;
    this.cancelTimer();
    const durationMs = Math.min(clock.now() - startedAt, TRANSMISSION_CAP_MS);
    // If the broker is away, the lease runs out by itself.
    await broker.releaseFloor(granted.lease).catch(() => undefined);
    onFloorFreed();
    const {targetKind} = this.keyUp;
    await logTransmission(this.services, granted.plan, {
      id: callId,
      targetKind,
      startedAt,
      durationMs,
    }).catch((err: unknown) => log.error({err}, 'a transmission was not logged'));
    connection.send({
      type: 'floor_ended',
      pressId,
      reason,
      transmissionId: callId,
      packetCount: this.packetCount,
      reachedCount: this.host.reachedCount(callId),
    });
  }

  private async request(): Promise<{plan: CallPlan; lease: Lease} | null> {
    const {live, broker} = this.services;
    const {pressId, callId, connection, keyUp} = this;
    await live.sync();
    if (!live.writable) return this.deny('unavailable');
    const plan = planCall(live.state, connection.userId, keyUp);
    if (typeof plan === 'string') return this.deny(plan);
    this.plan = plan;

    const {speaker, speakerName, recipients, floorSiteIds} = plan;
    const start: CallStart = {
      kind: 'call_start',
      callId,
      siteId: speaker.siteId,
      mapId: speaker.mapId,
      floorSiteIds,
      speaker: {id: speaker.userId, name: speakerName},
      targetKind: keyUp.targetKind,
      recipientSlots: recipients.map(row => row.slot),
      revision: live.revision,
    };
    const lease = {callId, siteIds: floorSiteIds, speakerName};
    const holderName = await broker.takeFloor(lease);
    if (holderName !== null) {
      connection.send({
        type: 'floor_busy',
        pressId,
        speakerName: holderName,
        transmissionId: callId,
      });
      return null;
    }

    const recipientCount = recipients.length;
    connection.send({type: 'floor_granted', pressId, transmissionId: callId, recipientCount});
    // Bun holds a reply back until its turn ends, and telling a large channel takes 20 ms.
    await nextTurn();
    this.lease = lease;
    this.relay(lease, start);
    if (this.endReason !== 'removed') for (const message of this.early) this.relay(lease, message);
    this.early = [];
    this.host.onGranted(callId, plan);
    return {plan, lease};
  }

  private deny(reason: DenialReason): null {
    this.connection.send({type: 'floor_denied', pressId: this.pressId, reason});
    return null;
  }

  private relay(lease: Lease, message: CallStart | CallAudio): void {
    const lose = (): void => this.end('unavailable');
    this.services.broker.relay(lease, message).then(held => held || lose(), lose);
  }

  /** Ends the press at the cap or when it falls silent, and meanwhile keeps its lease alive. */
  private watchClock(lease: Lease, startedAt: number): void {
    const {clock} = this.services;
    const capInMs = startedAt + TRANSMISSION_CAP_MS - clock.now();
    const idleInMs = Math.max(startedAt, this.lastAudioAt) + TRANSMISSION_IDLE_MS - clock.now();
    if (capInMs <= 0) return this.end('time_limit');
    if (idleInMs <= 0) return this.end('idle');
    this.cancelTimer = clock.after(Math.min(capInMs, idleInMs, RENEW_MS), () => {
      this.relay(lease, {kind: 'call_audio', callId: this.callId});
      this.watchClock(lease, startedAt);
    });
  }
}
