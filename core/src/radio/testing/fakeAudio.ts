import {PACKET_MS} from '../../protocol';
import type {Clock, Cue, Microphone, MicrophoneFault, RadioAudio, Speaker} from '../ports';
import {HURRIED_PACKET_MS} from '../timeStretcher';

/** A stand-in for an Opus packet that carries a number, so that a test can tell them apart. */
export const numberedPacket = (number: number) => Uint8Array.of(number >> 8, number & 0xff);
export const numberOf = (packet: Uint8Array) => (packet[0]! << 8) | packet[1]!;
export const numbers = (from: number, count: number) =>
  Array.from({length: count}, (_, offset) => from + offset);

export interface FakeCapture {
  open: boolean;
  speak(packet: Uint8Array): void;
  fail(fault: MicrophoneFault): void;
}

export interface FakePlayback {
  speakerName: string;
  state: 'open' | 'ended' | 'aborted';
  /** Each packet's number, and when a real speaker would have sounded it. */
  heard: {number: number; from: number; to: number}[];
}

/** A microphone that the test speaks into, and a speaker that records what would be heard. */
export class FakeAudio implements RadioAudio {
  readonly cues: Cue[] = [];
  readonly captures: FakeCapture[] = [];
  readonly playbacks: FakePlayback[] = [];

  constructor(private readonly clock: Pick<Clock, 'now'> = Date) {}

  get capture() {
    return this.captures[this.captures.length - 1]!;
  }

  get microphoneIsOpen() {
    return this.captures.some(({open}) => open);
  }

  get heardNumbers() {
    return this.playbacks.flatMap(({heard}) => heard.map(({number}) => number));
  }

  microphone: Microphone = {
    open: (onPacket, onFault) => {
      const capture: FakeCapture = {
        open: true,
        speak: onPacket,
        fail(fault) {
          capture.open = false;
          onFault(fault);
        },
      };
      this.captures.push(capture);
      return {stop: async () => void (capture.open = false)};
    },
  };

  speaker: Speaker = {
    open: async speakerName => {
      const playback: FakePlayback = {speakerName, state: 'open', heard: []};
      this.playbacks.push(playback);
      return {
        play: (packet, hurried) => {
          const from = Math.max(this.clock.now(), playback.heard.at(-1)?.to ?? 0);
          const to = from + (hurried ? HURRIED_PACKET_MS : PACKET_MS);
          playback.heard.push({number: numberOf(packet), from, to});
        },
        end: () => void (playback.state = 'ended'),
        abort: () => {
          playback.state = 'aborted';
          playback.heard = playback.heard.filter(({to}) => to <= this.clock.now());
        },
      };
    },
  };

  cue(cue: Cue) {
    this.cues.push(cue);
  }
}
