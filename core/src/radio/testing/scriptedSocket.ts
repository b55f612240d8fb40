import {
  type AudioFrame,
  type ClientEvent,
  HEARD_NOTHING,
  type ServerEvent,
  decodeAudioFrame,
  encodeAudioFrame,
} from '../../protocol';
import type {RadioSocket} from '../ports';

/** A server event, an audio frame, or raw bytes such as a position frame. */
export type ScriptStep = ServerEvent | AudioFrame | Uint8Array;

type Listener = (event: {data?: unknown; code?: number}) => void;

/** An in-memory socket that replays scripted events, and records what the client sent. */
export class ScriptedSocket implements RadioSocket {
  binaryType = 'blob';
  closed = false;
  /** Set false to play a link that has died without closing. */
  answersHeartbeats = true;
  /** Every event but heartbeats. */
  readonly sent: ClientEvent[] = [];
  readonly sentAudio: AudioFrame[] = [];
  private readonly listeners = {message: [] as Listener[], close: [] as Listener[]};

  constructor(
    readonly path: string,
    readonly token: string,
    private readonly serverNow: () => number = () => Date.now(),
  ) {}

  addEventListener(type: 'message' | 'close', listener: Listener) {
    this.listeners[type].push(listener);
  }

  send(data: string | Uint8Array) {
    if (this.closed) throw new Error('Sent on a closed socket');
    if (typeof data !== 'string') return void this.sentAudio.push(decodeAudioFrame(data)!);
    const event = JSON.parse(data) as ClientEvent;
    if (event.type !== 'heartbeat') this.sent.push(event);
    else if (this.answersHeartbeats) this.replay({type: 'heartbeat', now: this.timestamp()});
  }

  close() {
    this.closed = true;
  }

  sentOf<Type extends ClientEvent['type']>(type: Type) {
    return this.sent.filter(event => event.type === type) as Extract<ClientEvent, {type: Type}>[];
  }

  /** Accepts the connection. */
  greet(userId: string, heard = HEARD_NOTHING) {
    this.replay({type: 'hello', userId, now: this.timestamp(), heard});
  }

  replay(...steps: ScriptStep[]) {
    for (const step of steps) {
      if (step instanceof Uint8Array) this.deliver(step.slice().buffer);
      else this.deliver('type' in step ? JSON.stringify(step) : encodeAudioFrame(step).buffer);
    }
  }

  deliver(data: string | ArrayBuffer) {
    for (const listener of this.listeners.message) listener({data});
  }

  /** Closes it from the server's side. */
  drop(code = 1006) {
    this.closed = true;
    for (const listener of this.listeners.close) listener({code});
  }

  private timestamp() {
    return new Date(this.serverNow()).toISOString();
  }
}

/** Stands in for `openSocket`, and keeps each socket that was opened. */
export class ScriptedSockets {
  readonly all: ScriptedSocket[] = [];

  constructor(private readonly serverNow?: () => number) {}

  get latest() {
    const socket = this.all[this.all.length - 1];
    if (!socket) throw new Error('No socket has been opened');
    return socket;
  }

  readonly openSocket = (path: string, token: string) => {
    this.all.push(new ScriptedSocket(path, token, this.serverNow));
    return this.latest;
  };
}
