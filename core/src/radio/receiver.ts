import {
  type AudioFrame,
  CATCH_UP_MS,
  MINUTE_MS,
  type ServerEventOf,
  type Signal,
  TRANSMISSION_CAP_MS,
  TRANSMISSION_IDLE_MS,
} from '../protocol';
import {IncomingTransmission} from './incoming';
import {Player} from './player';
import type {Cancel, RadioPorts} from './ports';
import type {ServerClock} from './serverClock';
import type {Caller, RecentTransmission, SpeakerTest, StateListener, Talker} from './state';

const RECENT_COUNT = 5;
/** More than a catch-up can hold, so that one announced twice is known the second time. */
const REMEMBERED_COUNT = 20;
/** For this long, a broadcast does not take Reply from someone who called this user by name. */
const NAMED_CALLER_KEPT_MS = MINUTE_MS;

export interface ReceiverOwner {
  onState: StateListener;
  onHeard(transmissionId: string, receiptWithinMs: number): void;
  /** It is over, and this phone did not play all of it. */
  onUnheard(transmission: RecentTransmission): void;
  /** One stopped short of its end. Whether it was missed is for the server to say. */
  onBrokenOff(): void;
}

/** A transmission between its opening and closing `talker`. */
interface Floor {
  talker: Talker;
  stream: number | null;
  /** Null when this phone is not sent the audio. */
  transmission: IncomingTransmission | null;
  cancelExpiry: Cancel;
}

type Ending = Pick<ServerEventOf<'talker'>, 'endReason' | 'receiptWithinMs'>;

function sourceOf({stream, missed, replayed}: ServerEventOf<'talker'>): Talker['source'] {
  if (stream === null) return 'others';
  if (replayed) return 'replay';
  return missed ? 'catch_up' : 'live';
}

const isByName = ({targetKind}: Pick<Talker, 'targetKind'>): boolean =>
  targetKind === 'user' || targetKind === 'selection';

/** Turns the server's talker events and audio into transmissions, and keeps the last few. */
export class Receiver {
  /** Where the server's catch-up should resume. */
  cursor: string | null = null;
  private connectedAt = 0;
  private readonly floors = new Map<string, Floor>();
  /** Newest first. */
  private remembered: IncomingTransmission[] = [];
  private lastCaller: {caller: Caller; from: IncomingTransmission} | null = null;
  private readonly player: Player;

  constructor(
    private readonly ports: RadioPorts,
    private readonly serverClock: ServerClock,
    private readonly userId: string,
    private readonly owner: ReceiverOwner,
  ) {
    this.player = new Player(ports, {
      onChange: () => this.showTalker(),
      onDone: (transmission, heard) => {
        if (heard) owner.onHeard(transmission.talker.transmissionId, transmission.receiptWithinMs);
        else this.reportUnheard(transmission);
      },
    });
  }

  get isCatchingUp(): boolean {
    return [...this.floors.values()].some(({talker}) => talker.source === 'catch_up');
  }

  /** Whether it is still arriving or playing, so that it may yet be heard. */
  isUnderWay(transmissionId: string): boolean {
    return this.floors.has(transmissionId) || this.player.has(transmissionId);
  }

  setSignal(signal: Signal): void {
    this.player.setSignal(signal);
  }

  onHello({heard, now}: ServerEventOf<'hello'>): void {
    this.cursor = heard;
    this.connectedAt = Date.parse(now);
  }

  onTalker(event: ServerEventOf<'talker'>): void {
    const {transmissionId, siteId, speaker, targetKind, stream} = event;
    if (!speaker) return this.closeFloor(transmissionId, event);
    if (speaker.id === this.userId) return;
    // Catch-up names it again for as long as the server lacks a receipt.
    if (!event.replayed && this.find(transmissionId)?.endReason) return;
    this.closeFloor(transmissionId);

    const talker: Talker = {transmissionId, siteId, speaker, targetKind, source: sourceOf(event)};
    const transmission = stream === null ? null : this.open(talker, event.startedAt);
    // Someone moved to another channel meanwhile may never be told of its end.
    const cancelExpiry = this.ports.clock.after(TRANSMISSION_CAP_MS + TRANSMISSION_IDLE_MS, () =>
      this.closeFloor(transmissionId),
    );
    this.floors.set(transmissionId, {talker, stream, transmission, cancelExpiry});
    if (transmission) this.player.add(transmission);
    this.showTalker();
  }

  onAudio(frame: AudioFrame): void {
    let transmission: IncomingTransmission | null = null;
    for (const floor of this.floors.values()) {
      if (floor.stream === frame.stream) transmission = floor.transmission;
    }
    if (!transmission) return;
    const wasBrush = transmission.isBrush;
    transmission.add(frame);
    const {talker, nextIndex} = transmission;
    if (talker.source !== 'replay') this.cursor = `${talker.transmissionId}:${nextIndex - 1}`;
    this.player.update(transmission);
    if (wasBrush && !transmission.isBrush) this.showTalker();
  }

  /** Nothing more will arrive for now. What has arrived is still played. */
  closeFloors(): void {
    for (const transmissionId of [...this.floors.keys()]) this.closeFloor(transmissionId);
  }

  setUserTalking(userIsTalking: boolean): void {
    this.player.setUserTalking(userIsTalking);
  }

  /** This phone's copy of a transmission that is over, the most recent unless named. */
  copyOf(transmissionId?: string): IncomingTransmission | undefined {
    if (!transmissionId) return this.recent()[0];
    return this.playable().find(({talker}) => talker.transmissionId === transmissionId);
  }

  replay(transmission: IncomingTransmission): void {
    this.player.add(transmission.asReplay());
  }

  /** Drops these people's names and voices. */
  forget(isGone: SpeakerTest): void {
    const isTheirs = ({talker}: {talker: Talker}): boolean =>
      isGone(talker.speaker.id, talker.siteId);
    if (this.lastCaller && isTheirs(this.lastCaller.from)) this.lastCaller = null;
    this.remembered = this.remembered.filter(each => !isTheirs(each));
    this.player.remove(isTheirs);
    for (const [id, floor] of this.floors) if (isTheirs(floor)) this.closeFloor(id);
    this.showRecent();
  }

  stop(): void {
    this.player.stop();
    this.remembered = [];
    this.closeFloors();
  }

  private find(transmissionId: string): IncomingTransmission | undefined {
    return this.remembered.find(({talker}) => talker.transmissionId === transmissionId);
  }

  private open(talker: Talker, startTime?: string): IncomingTransmission {
    const known = this.find(talker.transmissionId);
    if (known && talker.source !== 'replay') {
      return Object.assign(known, {talker, ended: false, endReason: null});
    }
    const now = this.serverClock.now();
    const startedAt = startTime ? Date.parse(startTime) : now;
    const transmission = new IncomingTransmission(talker, startedAt);
    // A phone that was suspended finds old instructions waiting in its socket.
    const inTransitMs = now - Math.max(startedAt, this.connectedAt);
    transmission.skipped = talker.source !== 'replay' && inTransitMs > CATCH_UP_MS;
    const others = this.remembered.filter(each => each !== known);
    const recent = this.recent();
    this.remembered = [transmission, ...others].filter(
      (each, place) => place < REMEMBERED_COUNT || recent.includes(each),
    );
    return transmission;
  }

  private closeFloor(transmissionId: string, {endReason, receiptWithinMs = 0}: Ending = {}): void {
    const floor = this.floors.get(transmissionId);
    if (!floor) return;
    this.floors.delete(transmissionId);
    floor.cancelExpiry();
    const {transmission} = floor;
    if (transmission) {
      Object.assign(transmission, {ended: true, endReason: endReason ?? null, receiptWithinMs});
      if (!endReason) this.owner.onBrokenOff();
      if (transmission.skipped) this.reportUnheard(transmission);
      this.player.update(transmission);
      this.showRecent();
    }
    this.showTalker();
  }

  private reportUnheard(transmission: IncomingTransmission): void {
    const {endReason, packets, talker} = transmission;
    if (endReason && packets.length > 0 && talker.source !== 'replay') {
      this.owner.onUnheard(transmission.summary());
    }
  }

  private playable(): IncomingTransmission[] {
    return this.remembered.filter(({ended, packets}) => ended && packets.length > 0);
  }

  /** A brushed button never takes the place of words. */
  private recent(): IncomingTransmission[] {
    const playable = this.playable();
    const spoken = playable.filter(({isBrush}) => !isBrush);
    return (spoken.length > 0 ? spoken : playable).slice(0, RECENT_COUNT);
  }

  private showRecent(): void {
    this.owner.onState({recent: this.recent().map(each => each.summary())});
  }

  private showTalker(): void {
    this.followCaller();
    const holder = [...this.floors.values()]
      .filter(({talker}) => talker.source === 'live' || talker.source === 'others')
      .pop();
    this.owner.onState({
      talker: this.player.current?.talker ?? holder?.talker ?? null,
      lastCaller: this.lastCaller?.caller ?? null,
    });
  }

  private followCaller(): void {
    const {current, isSounding} = this.player;
    const last = this.lastCaller;
    const now = this.serverClock.now();
    if (last?.caller.playedUntil === null) {
      if (last.from === current) return;
      last.caller = {...last.caller, playedUntil: now};
    }
    if (!current || !isSounding || current.isBrush) return;
    const {source, ...info} = current.talker;
    const keepsReply =
      last && isByName(last.caller) && now - last.caller.playedUntil! < NAMED_CALLER_KEPT_MS;
    if (!isByName(info) && (keepsReply || source === 'replay')) return;
    this.lastCaller = {caller: {...info, playedFrom: now, playedUntil: null}, from: current};
  }
}
