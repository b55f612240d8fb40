import {AUDIO_FRAME, type ServerEvent, type Standing, decodeAudioFrame} from '../protocol';
import {Connection} from './connection';
import {Deliveries} from './deliveries';
import {PingQueue} from './pingQueue';
import type {RadioPorts} from './ports';
import {Receipts} from './receipts';
import {Receiver} from './receiver';
import type {ServerClock} from './serverClock';
import {channelOf, standingCue} from './standingCue';
import type {LinkState, SpeakerTest, StateListener} from './state';
import {Talk} from './talk';

export interface Credentials {
  token: string;
  userId: string;
}

export interface SessionOwner {
  serverClock: ServerClock;
  /** Settles when the sign-in before this one has finished with storage. */
  storageAtRest: Promise<void>;
  onState: StateListener;
  onEvent(event: ServerEvent): void;
  /** A position frame or a roster frame. */
  onMapFrame(bytes: Uint8Array): void;
}

/** Wires up the parts that belong to one sign-in, so that none of it outlives the sign-in. */
export class Session {
  readonly connection: Connection;
  readonly talk: Talk;
  readonly deliveries: Deliveries;
  readonly receipts: Receipts;
  readonly pings: PingQueue;
  private readonly receiver: Receiver;
  private standing: Standing | null = null;

  constructor(
    private readonly ports: RadioPorts,
    readonly credentials: Credentials,
    private readonly owner: SessionOwner,
  ) {
    const {token, userId} = credentials;
    const {serverClock, onState} = owner;
    this.receiver = new Receiver(ports, serverClock, userId, {
      onState,
      onHeard: (transmissionId, withinMs) => this.receipts.onHeard(transmissionId, withinMs),
      onUnheard: transmission => this.receipts.onUnheard(transmission),
      onBrokenOff: () => this.receipts.refresh(),
    });
    this.connection = new Connection(ports, token, serverClock, {
      heard: () => this.receiver.cursor,
      onLink: link => this.onLink(link),
      onSignal: signal => {
        this.talk.onStall(signal === 'stalled');
        this.receiver.setSignal(signal);
        onState({signal});
      },
      onEvent: event => this.onEvent(event),
      onBinary: bytes => this.onBinary(bytes),
    });
    this.receipts = new Receipts(ports, serverClock, this.connection, this.receiver, onState);
    this.deliveries = new Deliveries(ports, onState);
    this.talk = new Talk(ports, this.connection, this.deliveries, change => {
      if (change.talk) this.receiver.setUserTalking(change.talk.phase !== 'idle');
      onState(change);
    });
    this.pings = new PingQueue(ports, this.connection, userId, owner.storageAtRest);
  }

  /** From this phone's own copy if that is whole, and else from the server while it has one. */
  sayAgain(transmissionId?: string): void {
    const copy = this.receiver.copyOf(transmissionId);
    const id = transmissionId ?? copy?.talker.transmissionId;
    if (!id) return;
    const serverHasIt = (this.receipts.find(id)?.playableUntil ?? 0) > this.owner.serverClock.now();
    if (!copy?.isWhole && serverHasIt && this.connection.online) {
      this.connection.send({type: 'replay', transmissionId: id});
    } else if (copy) this.receiver.replay(copy);
  }

  forgetSpeakers(isGone: SpeakerTest): void {
    this.receiver.forget(isGone);
    this.receipts.forget(isGone);
  }

  /** Resolves once storage is at rest. */
  stop(): Promise<void> {
    this.receiver.stop();
    this.receipts.stop();
    this.talk.stop();
    this.deliveries.dismiss();
    this.connection.stop('stopped');
    return this.pings.close();
  }

  private onLink(link: LinkState): void {
    if (link === 'online') {
      this.talk.onLinkBack();
      this.receipts.onLinkBack();
      void this.pings.upload();
    }
    if (link === 'reconnecting') {
      this.talk.onLinkLost();
      this.receiver.closeFloors();
      this.pings.onLinkLost();
    }
    this.owner.onState({link});
  }

  private onEvent(event: ServerEvent): void {
    switch (event.type) {
      case 'hello':
        this.receiver.onHello(event);
        this.owner.onState({isWatched: false});
        break;
      case 'watched':
        this.owner.onState({isWatched: event.isWatched});
        break;
      case 'standing':
        this.onStanding(event.standing);
        break;
      case 'talker':
        this.receiver.onTalker(event);
        break;
      case 'floor_granted':
      case 'floor_busy':
      case 'floor_denied':
      case 'floor_ended':
        this.talk.onFloor(event);
        break;
      case 'floor_free':
        this.talk.onFloorFree(event.transmissionId);
        break;
      case 'delivery':
        this.deliveries.onCount(event);
        break;
      case 'replay_refused':
        this.receipts.onReplayRefused(event.transmissionId);
        break;
    }
    this.owner.onEvent(event);
  }

  private onStanding(standing: Standing): void {
    const cue = standingCue(this.standing, standing);
    this.standing = standing;
    if (!channelOf(standing)) this.receiver.closeFloors();
    this.receipts.setOnShift(standing.onShift);
    if (cue) this.ports.audio.cue(cue);
  }

  private onBinary(bytes: Uint8Array): void {
    if (bytes[0] !== AUDIO_FRAME) return this.owner.onMapFrame(bytes);
    const frame = decodeAudioFrame(bytes);
    if (frame) this.receiver.onAudio(frame);
  }
}
