/** What a platform hands to the radio client. */
import type {Api} from '../protocol';

export type Cancel = () => void;

export interface Clock {
  /** Epoch milliseconds on this device. */
  now(): number;
  after(ms: number, run: () => void): Cancel;
}

export const SAMPLE_RATE = 48_000;
export const PACKET_SAMPLES = 960;
export const OPUS_BITRATE = 16_000;

export type MicrophoneFault = 'denied' | 'interrupted' | 'unavailable';

export interface Capture {
  /** Closes the microphone. Resolves once the last packet has been handed over. */
  stop(): Promise<void>;
}

export interface Microphone {
  /** Streams 20 ms mono Opus packets until stopped. After a fault the microphone is closed. */
  open(onPacket: (packet: Uint8Array) => void, onFault: (fault: MicrophoneFault) => void): Capture;
}

/** One call being played. It is a plain queue: the jitter buffer decides what goes in, and when. */
export interface Playback {
  /**
   * Decodes a packet, and plays it straight after the one before. The samples go through a
   * `TimeStretcher`, which shortens those of a `hurried` packet so that a late call catches up.
   */
  play(packet: Uint8Array, hurried: boolean): void;
  /** How much is still to be heard. Without it the jitter buffer reckons by the clock. */
  queuedMs?(): number;
  /** Lets what is queued finish, then frees the decoder. */
  end(): void;
  /** Silences it at once. */
  abort(): void;
  /** False if any of it met zero volume, a phone call or a dead device. Asked once it is over. */
  wasAudible?(): boolean;
}

export interface Speaker {
  /**
   * Resolves once sound can be heard: iOS first has to activate the audio session. Later calls
   * wait behind this one, so it rejects when sound is not coming.
   */
  open(speakerName: string): Promise<Playback>;
}

export type Cue =
  | 'go_ahead'
  | 'busy'
  /** The floor that a press was refused is free. */
  | 'free'
  | 'countdown'
  /** What the user is saying waits for the link. */
  | 'stalled'
  | 'end'
  | 'cut_off'
  | 'unheard'
  | 'missed'
  | 'reply_ended'
  | 'joined'
  /** The first fix outside the fence. */
  | 'leaving'
  | 'lost';

export interface RadioAudio {
  microphone: Microphone;
  speaker: Speaker;
  /** A tone, with its matching vibration. */
  cue(cue: Cue): void;
}

/** The part of the standard WebSocket that browsers, React Native and `ws` share. */
export interface RadioSocket {
  binaryType: string;
  addEventListener(type: 'message', listener: (event: {data?: unknown}) => void): void;
  addEventListener(type: 'close', listener: (event: {code?: number}) => void): void;
  send(data: string | Uint8Array<ArrayBuffer>): void;
  close(): void;
}

export interface RadioServer {
  /** `path` is `/socket` with its query. */
  openSocket(path: string, token: string): RadioSocket;
  api: Api;
  /** The HTTP status behind an error of `api`, or null when the server did not answer. */
  statusOf(error: unknown): number | null;
}

/** AsyncStorage, in the app. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface RadioPorts {
  server: RadioServer;
  clock: Clock;
  audio: RadioAudio;
  /** Without it, queued pings last only as long as the process. */
  storage?: KeyValueStorage;
  /** Spreads out reconnections and receipts. `Math.random` unless given. */
  random?: () => number;
}
