import {AUDIO_FRAME, type ServerEvent, type Standing, decodeAudioFrame} from '../protocol';
import {Connection} from './connection';
import {PingQueue} from './pingQueue';
import type {RadioPorts} from './ports';
import {Receiver} from './receiver';
import type {ServerClock} from './serverClock';
import {channelOf, standingCue} from './standingCue';
import type {LinkState, RadioState} from './state';
import {Talk} from './talk';

export interface Credentials {
  token: string;
  userId: string;
}

export interface SessionOwner {
  serverClock: ServerClock;
  /** Settles when the sign-in before this one has finished with storage. */
  storageAtRest: Promise<void>;
  onState(change: Partial<RadioState>): void;
  onEvent(event: ServerEvent): void;
  /** A position frame or a roster frame. */
  onMapFrame(bytes: Uint8Array): void;
}

/** Wires up the parts that belong to one sign-in, so that none of it outlives the sign-in. */
export class Session {
  readonly connection: Connection;
  readonly talk: Talk;
  readonly receiver: Receiver;
  readonly pings: PingQueue;
  private standing: Standing | null = null;

  constructor(
    private readonly ports: RadioPorts,
    readonly credentials: Credentials,
    private readonly owner: SessionOwner,
  ) {
    const {token, userId} = credentials;
    this.receiver = new Receiver(ports, owner.serverClock, userId, owner.onState);
    this.connection = new Connection(ports, token, owner.serverClock, {
      heard: () => this.receiver.heard,
      onLink: link => this.onLink(link),
      onEvent: event => this.onEvent(event),
      onBinary: bytes => this.onBinary(bytes),
    });
    this.talk = new Talk(ports, this.connection, talk => {
      this.receiver.setUserTalking(talk.phase !== 'idle');
      owner.onState({talk});
    });
    this.pings = new PingQueue(ports, this.connection, userId, owner.storageAtRest);
  }

  /** Resolves once storage is at rest. */
  stop(): Promise<void> {
    this.receiver.stop();
    this.talk.stop();
    this.connection.stop('stopped');
    return this.pings.close();
  }

  private onLink(link: LinkState): void {
    if (link === 'online') void this.pings.upload();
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
        this.receiver.heard = event.heard;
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
    }
    this.owner.onEvent(event);
  }

  private onStanding(standing: Standing): void {
    const cue = standingCue(this.standing, standing);
    this.standing = standing;
    if (!channelOf(standing)) this.receiver.closeFloors();
    if (cue) this.ports.audio.cue(cue);
  }

  private onBinary(bytes: Uint8Array): void {
    if (bytes[0] !== AUDIO_FRAME) return this.owner.onMapFrame(bytes);
    const frame = decodeAudioFrame(bytes);
    if (frame) this.receiver.onAudio(frame);
  }
}
