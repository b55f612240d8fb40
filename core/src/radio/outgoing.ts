import {CATCH_UP_MS, PACKET_MS, SECOND_MS, type ServerEventOf, type Target} from '../protocol';
import type {Connection} from './connection';
import type {Sent} from './deliveries';
import type {RadioPorts} from './ports';
import type {CutOff, TalkOutcome} from './state';
import {Timer} from './timer';

/** Sent again from a little before the break, since half a sentence can mean its opposite. */
export const CONTEXT_PACKETS = (2 * SECOND_MS) / PACKET_MS;
/** Past this, a flapping link would make listeners sit through the same words over and over. */
const MOST_RESENDS = 2;
const BACKLOG_PACKETS_PER_FRAME = 25;

export type FloorEvent = ServerEventOf<
  'floor_granted' | 'floor_busy' | 'floor_denied' | 'floor_ended'
>;

export interface Address {
  siteId: string;
  target: Target;
}

export interface OutgoingOwner {
  ports: RadioPorts;
  connection: Connection;
  nextPressId(): number;
  /** Its `recipientCount` or `isHeld` changed. */
  onProgress(transmission: OutgoingTransmission): void;
  /** Some or all of it went out, or was lost. */
  onSent(sent: Sent): void;
  /** Nothing more will be sent. There is an outcome when it never went on the air. */
  onOver(transmission: OutgoingTransmission, outcome: TalkOutcome | null): void;
}

/** One `key_up`, carrying the packets from `firstPacket` on. */
interface Attempt {
  pressId: number;
  firstPacket: number;
  /** When each of its packets was sent. */
  sentAt: number[];
  keyedDown: boolean;
  transmissionId: string | null;
}

/**
 * What the user says in one press, on its way to the server. It keeps every packet, so that if a
 * blackout costs it the floor, it can take the floor again and send what did not arrive.
 */
export class OutgoingTransmission {
  /** Null until the floor is granted. */
  recipientCount: number | null = null;
  /** Waiting for a stalled or lost link. */
  isHeld = false;
  microphoneFailed = false;
  private wasHeld = false;
  private readonly packets: Uint8Array[] = [];
  private attempt!: Attempt;
  /** Set while the attempt's socket is gone: how many packets are known to have arrived. */
  private strandedAt: number | null = null;
  private resendsLeft = MOST_RESENDS;
  private closed = false;
  private over = false;
  private readonly deadline: Timer;

  constructor(
    private readonly owner: OutgoingOwner,
    readonly address: Address,
  ) {
    this.deadline = new Timer(owner.ports.clock);
    this.keyUp(0);
  }

  get packetCount(): number {
    return this.packets.length;
  }

  add(packet: Uint8Array): void {
    this.packets.push(packet);
    if (this.strandedAt === null) this.sendPackets([packet]);
  }

  /** The last packet has been added. */
  close(): void {
    this.closed = true;
    if (this.strandedAt === null && !this.over) this.keyDown();
  }

  /** The user has gone on to say something else, which this must not come after. */
  supersede(): void {
    this.resendsLeft = 0;
  }

  stop(): void {
    this.over = true;
    this.isHeld = false;
    this.deadline.clear();
  }

  onFloor(event: FloorEvent): void {
    if (event.pressId !== this.attempt.pressId) return;
    if (event.type === 'floor_granted') {
      this.attempt.transmissionId = event.transmissionId;
      this.recipientCount = event.recipientCount;
      this.setHeld(false);
      this.owner.onProgress(this);
    } else if (event.type === 'floor_ended') {
      this.onEnded(event);
    } else if (this.recipientCount !== null) {
      // Refused the floor for the rest of what was begun.
      this.lose();
    } else if (event.type === 'floor_busy') {
      const {speakerName, transmissionId} = event;
      this.finish({kind: 'busy', speakerName, transmissionId});
    } else {
      this.finish({kind: 'denied', reason: event.reason});
    }
  }

  onStall(stalled: boolean): void {
    if (this.strandedAt === null) this.setHeld(stalled);
  }

  onLinkLost(): void {
    const {firstPacket, sentAt} = this.attempt;
    const {deliveredUntil} = this.owner.connection;
    this.strandedAt ??= firstPacket + sentAt.filter(at => at < deliveredUntil).length;
    this.setHeld(true);
  }

  async onLinkBack(): Promise<void> {
    const {attempt} = this;
    const arrivedWhole = attempt.keyedDown && (await this.wasReleased(attempt));
    if (this.over || this.strandedAt === null || this.attempt !== attempt) return;
    if (arrivedWhole) this.end(null);
    else if (!this.owner.connection.online) return;
    else if (this.resendsLeft > 0) this.resend(this.strandedAt);
    else this.lose();
  }

  private async wasReleased({transmissionId: id}: Attempt): Promise<boolean> {
    if (!id) return false;
    // Without an answer it is sent again: a repeat does less harm than a loss.
    const logged = await this.owner.ports.server.api('getTransmission', {id}).catch(() => null);
    return logged?.endReason === 'released';
  }

  private onEnded({reason, packetCount, reachedCount}: ServerEventOf<'floor_ended'>): void {
    const arrivedCount = this.attempt.firstPacket + packetCount;
    const allArrived = arrivedCount >= this.packets.length;
    if (reason === 'idle' && !allArrived && this.resendsLeft > 0) return this.resend(arrivedCount);
    if (this.packets.length === 0) return this.finish({kind: 'empty'});
    const isWhole = reason === 'released' || (reason === 'idle' && allArrived && this.closed);
    this.end(isWhole ? null : reason, reachedCount > 0);
  }

  private resend(arrivedCount: number): void {
    this.resendsLeft--;
    this.wasHeld = true;
    const firstPacket = Math.max(this.attempt.firstPacket, arrivedCount - CONTEXT_PACKETS);
    // What is not repeated has receipts of its own.
    if (firstPacket > this.attempt.firstPacket) this.report(null, true);
    this.keyUp(firstPacket);
  }

  private keyUp(firstPacket: number): void {
    const {siteId, target} = this.address;
    const pressId = this.owner.nextPressId();
    this.attempt = {pressId, firstPacket, sentAt: [], keyedDown: false, transmissionId: null};
    this.strandedAt = null;
    this.owner.connection.send({type: 'key_up', pressId, siteId, ...target});
    for (let at = firstPacket; at < this.packets.length; at += BACKLOG_PACKETS_PER_FRAME) {
      this.sendPackets(this.packets.slice(at, at + BACKLOG_PACKETS_PER_FRAME));
    }
    if (this.closed) this.keyDown();
  }

  private sendPackets(packets: Uint8Array[]): void {
    const {pressId: stream, sentAt} = this.attempt;
    const index = sentAt.length;
    const now = this.owner.ports.clock.now();
    sentAt.push(...packets.map(() => now));
    this.owner.connection.sendAudio({stream, index, packets});
  }

  private keyDown(): void {
    if (this.attempt.keyedDown) return;
    this.attempt.keyedDown = true;
    this.owner.connection.send({type: 'key_down', pressId: this.attempt.pressId});
  }

  private setHeld(isHeld: boolean): void {
    if (isHeld === this.isHeld || this.over) return;
    this.isHeld = isHeld;
    this.wasHeld ||= isHeld;
    // Older words would not play by themselves at a listener's end either.
    if (isHeld) this.deadline.set(CATCH_UP_MS, () => this.lose());
    else this.deadline.clear();
    this.owner.onProgress(this);
  }

  private lose(): void {
    this.close();
    this.end('disconnected');
  }

  private end(cutOff: CutOff | null, anyReached = true): void {
    this.report(cutOff ?? (this.microphoneFailed ? 'microphone' : null), anyReached);
    this.finish(null);
  }

  private report(cutOff: CutOff | null, anyReached: boolean): void {
    const {pressId, transmissionId, sentAt} = this.attempt;
    this.owner.onSent({
      pressId,
      transmissionId,
      target: this.address.target,
      recipientCount: this.recipientCount ?? 0,
      cutOff,
      anyReached,
      backlogMs: this.wasHeld ? Math.min(sentAt.length * PACKET_MS, CATCH_UP_MS) : 0,
    });
  }

  private finish(outcome: TalkOutcome | null): void {
    this.stop();
    this.owner.onOver(this, outcome);
  }
}
