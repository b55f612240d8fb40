import type {DenialReason, EndReason, Target, TargetKind} from '../protocol';
import type {MicrophoneFault} from './ports';

/** `connecting` is the first try only. `signed_out` means that the server refused the token. */
export type LinkState = 'stopped' | 'connecting' | 'online' | 'reconnecting' | 'signed_out';

/** How the last press turned out. */
export type TalkOutcome =
  | {kind: 'sent'; reason: EndReason; reachedCount: number}
  | {kind: 'busy'; speakerName: string}
  | {kind: 'denied'; reason: DenialReason}
  | {kind: 'microphone'; fault: MicrophoneFault}
  /** Pressed with no link. */
  | {kind: 'offline'}
  /** The link broke during the call, so some of it may not have been heard. */
  | {kind: 'dropped'};

export type TalkState =
  /** An outcome clears itself after a few seconds. A denied microphone waits to be dismissed. */
  | {phase: 'idle'; outcome: TalkOutcome | null}
  /** Pressed, and waiting for the floor or the microphone. */
  | {phase: 'requesting'; target: Target}
  /** `secondsLeft` is null until the countdown to the cap begins. */
  | {phase: 'talking'; target: Target; recipientCount: number; secondsLeft: number | null}
  /** Released, and sending the last syllable. */
  | {phase: 'releasing'; target: Target};

export interface CallInfo {
  transmissionId: string;
  siteId: string;
  speaker: {id: string; name: string};
  /** On a call that this phone hears, `user` means "to you alone". */
  targetKind: TargetKind;
}

export interface Talker extends CallInfo {
  /** `others` holds the floor for a call that this phone is not sent. */
  source: 'live' | 'missed' | 'replay' | 'others';
}

export interface RecentCall extends CallInfo {
  /** Epoch milliseconds on the server's clock. */
  at: number;
  durationMs: number;
}

/** Plain data. Each part keeps its identity until it changes. */
export interface RadioState {
  link: LinkState;
  talk: TalkState;
  /** Who is being played, else who holds the floor. Never this user. */
  talker: Talker | null;
  /** What "Say again" can play, newest first. */
  recentCalls: RecentCall[];
}

export const STOPPED_RADIO: RadioState = {
  link: 'stopped',
  talk: {phase: 'idle', outcome: null},
  talker: null,
  recentCalls: [],
};
