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
} from '@jobsite/core/protocol';
import type {Cancel} from '@jobsite/core/radio';

import type {Services} from '../services';
import type {Connection} from '../socket/connection';
import {type FloorHolder, leaseOf, releaseFloor, takeFloor} from './floorLease';
import type {JobRadio} from './jobRadio';
import {type TransmissionHeader, type VoiceMessage, packAudio, voiceChannel} from './messages';
import {planTransmission} from './plan';
import type {RelayedTransmission} from './relayedTransmission';

const MAX_PACKETS = TRANSMISSION_CAP_MS / PACKET_MS;
const BYTES_PER_MS = LIMITS.transmissionBytes / TRANSMISSION_CAP_MS;
/** A link that stalled before its `key_up` got through delivers this much at once. */
const HEAD_START_MS = 15 * SECOND_MS;
const RENEW_MS = SECOND_MS;

export interface SpeakerHost {
  services: Services;
  /** The radio of the site's job, holding all that any node has acknowledged. */
  radioOf(connection: Connection, siteId: string): Promise<JobRadio | undefined>;
  onGranted(onAir: OnAir): void;
  /** Resolves once the call is logged, or that has been waited for long enough. */
  onEnded(onAir: OnAir): Promise<void>;
}

export interface OnAir {
  radio: JobRadio;
  holder: FloorHolder;
  transmission: RelayedTransmission;
}

/** One press of the talk button, on the speaker's node, from `key_up` to `floor_ended`. */
export class OutgoingTransmission {
  /** Settles when the speaker has been told the outcome. */
  readonly finished: Promise<void>;
  private readonly floorFreed = Promise.withResolvers<void>();
  private readonly ended = Promise.withResolvers<EndReason>();
  private readonly pressedAt: number;
  private endReason: EndReason | null = null;
  private onAir: OnAir | null = null;
  /** Audio that came before the grant. */
  private early: Uint8Array[] = [];
  private packetCount = 0;
  private relayedCount = 0;
  private byteCount = 0;
  private lastAudioAt: number;
  private lastRelay: Promise<unknown> = Promise.resolve();
  private cancelTimer?: Cancel;

  constructor(
    private readonly host: SpeakerHost,
    private readonly connection: Connection,
    readonly keyUp: KeyUp,
    previous: OutgoingTransmission | undefined,
  ) {
    this.pressedAt = this.lastAudioAt = host.services.clock.now();
    this.finished = this.run(previous?.floorFreed.promise).finally(() => {
      this.end('removed');
      this.floorFreed.resolve();
    });
  }

  speak({index, packets}: AudioFrame): void {
    // A client that leaves `pressId` out uses 0 each time, so only the index tells an old tail.
    if (this.endReason || (this.packetCount === 0 && index !== 0)) return;
    const allowed = packets.slice(0, MAX_PACKETS - this.packetCount);
    this.lastAudioAt = this.host.services.clock.now();
    for (const packet of allowed) this.byteCount += packet.length;
    if (this.byteCount > (this.lastAudioAt - this.pressedAt + HEAD_START_MS) * BYTES_PER_MS) {
      this.end('removed');
      return this.connection.close(CLOSE.flooding, 'Audio above 128 kbit/s');
    }

    this.packetCount += allowed.length;
    if (this.onAir) this.relay(this.onAir, allowed);
    else this.early.push(...allowed);
    if (this.packetCount === MAX_PACKETS) this.end('time_limit');
  }

  end(reason: EndReason): void {
    this.ended.resolve((this.endReason ??= reason));
  }

  private async run(previous: Promise<void> | undefined): Promise<void> {
    const {services} = this.host;
    await previous;
    const onAir = await this.request().catch(() => this.deny('unavailable'));
    if (!onAir) return;

    const {radio, holder, transmission} = onAir;
    this.watchClock(onAir);
    const ownReason = await this.ended.promise;
    this.cancelTimer?.();
    await this.lastRelay;
    // If the broker is away, the lease runs out by itself.
    await releaseFloor(services, holder, ownReason).catch(() => undefined);
    radio.isSharedById.delete(holder.id);
    this.floorFreed.resolve();

    const {packetCount, end} = transmission;
    const {onChannel, reach} = radio.room;
    const reached = [...onChannel.values()].filter(
      each => transmission.isFor(each) && reach.has(each.userId),
    );
    await this.host.onEnded(onAir);
    this.connection.send({
      type: 'floor_ended',
      pressId: this.keyUp.pressId,
      transmissionId: holder.id,
      reason: end!.reason,
      packetCount,
      reachedCount: packetCount > 0 ? reached.length : 0,
    });
  }

  private async request(): Promise<OnAir | null> {
    const {host, connection, keyUp} = this;
    const {pressId, siteId} = keyUp;
    const radio = await host.radioOf(connection, siteId);
    if (!radio) return this.deny('not_on_channel');
    const header = planTransmission(
      radio.room,
      connection.userId,
      keyUp,
      host.services.clock.now(),
    );
    if (typeof header === 'string') return this.deny(header);

    this.watchRoom(radio, header);
    const holder = {...header, sessionId: connection.sessionId};
    const rival = await takeFloor(host.services, holder);
    if (rival) {
      const transmissionId = rival.id;
      connection.send({
        type: 'floor_busy',
        pressId,
        transmissionId,
        speakerName: rival.speaker.name,
      });
      radio.tellWhenOver(transmissionId, connection);
      return null;
    }

    const recipientCount = header.recipientSlots.length;
    connection.send({type: 'floor_granted', pressId, transmissionId: header.id, recipientCount});
    // Bun holds a reply back until its turn ends, and telling a large channel takes 20 ms.
    await nextTurn();
    radio.isSharedById.set(header.id, false);
    const otherNodes = this.publish(holder, {type: 'Started', header});
    const transmission = radio.relay.begin(header);
    if (await otherNodes) radio.isSharedById.set(header.id, true);

    const onAir = (this.onAir = {radio, holder, transmission});
    if (this.endReason !== 'removed' && this.early.length > 0) this.relay(onAir, this.early);
    host.onGranted(onAir);
    return onAir;
  }

  private deny(reason: DenialReason): null {
    this.connection.send({type: 'floor_denied', pressId: this.keyUp.pressId, reason});
    return null;
  }

  /** A crew whose phones all share this node costs the broker only its lease. */
  private relay({radio, holder, transmission}: OnAir, packets: Uint8Array[]): void {
    const {id} = holder;
    const index = this.relayedCount;
    this.relayedCount += packets.length;
    if (!radio.isSharedById.get(id)) return transmission.add(packets);
    this.lastRelay = this.publish(holder, {
      type: 'Audio',
      id,
      index,
      audio: packAudio(packets),
    }).then(otherNodes => otherNodes !== null && transmission.add(packets));
  }

  /** Resolves to how many other nodes were told, or to null if the floor is lost. */
  private async publish(holder: FloorHolder, message: VoiceMessage): Promise<number | null> {
    const {broker} = this.host.services;
    const otherNodes = await broker
      .publishHolding(leaseOf(holder), voiceChannel(holder.jobId), message)
      .catch(() => null);
    // If a foreman took the floor away, word of that is on its way, and is the better reason.
    const lose = (): void => this.end('unavailable');
    if (otherNodes === null) void broker.flush().then(lose, lose);
    return otherNodes;
  }

  /** Ends the press if its speaker leaves the channel, or if somebody else ends the transmission. */
  private watchRoom({room, relay}: JobRadio, {id, speaker, speakerSlot}: TransmissionHeader): void {
    const checkSpeaker = (): void => {
      if (room.onChannel.get(speaker.id)?.slot !== speakerSlot) this.end('removed');
    };
    const checkEnd = ({header, end}: RelayedTransmission): void => {
      if (header.id === id) this.end(end!.reason);
    };
    room.on('channel', checkSpeaker);
    relay.on('ended', checkEnd);
    void this.ended.promise.then(() => {
      room.off('channel', checkSpeaker);
      relay.off('ended', checkEnd);
    });
  }

  /** Ends the press at the cap or when it falls silent, and meanwhile keeps its lease alive. */
  private watchClock(onAir: OnAir): void {
    const {clock} = this.host.services;
    const {id, startedAt} = onAir.transmission.header;
    const capInMs = startedAt + TRANSMISSION_CAP_MS - clock.now();
    const idleInMs = Math.max(startedAt, this.lastAudioAt) + TRANSMISSION_IDLE_MS - clock.now();
    if (capInMs <= 0) return this.end('time_limit');
    if (idleInMs <= 0) return this.end('idle');
    this.cancelTimer = clock.after(Math.min(capInMs, idleInMs, RENEW_MS), () => {
      void this.publish(onAir.holder, {type: 'Audio', id, index: 0, audio: ''});
      this.watchClock(onAir);
    });
  }
}
