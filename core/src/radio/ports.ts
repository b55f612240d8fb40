/** What a platform hands to the radio client. */

export type Cancel = () => void;

export interface Clock {
  /** Epoch milliseconds on this device. */
  now(): number;
  after(ms: number, run: () => void): Cancel;
}

export const SAMPLE_RATE = 48_000;
export const PACKET_SAMPLES = 960;
export const OPUS_BITRATE = 24_000;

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
  /** Decodes a packet, and plays it straight after the one before. */
  play(packet: Uint8Array): void;
  /** Lets what is queued finish, then frees the decoder. */
  end(): void;
  /** Silences it at once. */
  abort(): void;
}

export interface Speaker {
  /** Resolves once sound can be heard: iOS first has to activate the audio session. */
  open(speakerName: string): Promise<Playback>;
}

export type Cue = 'go_ahead' | 'busy' | 'end' | 'countdown' | 'joined' | 'lost';

export interface RadioAudio {
  microphone: Microphone;
  speaker: Speaker;
  /** A tone, with its matching vibration. */
  cue(cue: Cue): void;
}
