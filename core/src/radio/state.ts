import type {DenialReason, EndReason, Signal, Target, TargetKind} from '../protocol';
import type {MicrophoneFault} from './ports';

/** `connecting` is the first try only. `signed_out` means that the server refused the token. */
export type LinkState = 'stopped' | 'connecting' | 'online' | 'reconnecting' | 'signed_out';

/** Why the last press made no transmission, or that the floor it was refused is now free. */
export type TalkOutcome =
  | {kind: 'busy'; speakerName: string; transmissionId: string}
  | {kind: 'free'}
  | {kind: 'denied'; reason: DenialReason}
  | {kind: 'microphone'; fault: MicrophoneFault}
  /** Pressed with no link. */
  | {kind: 'offline'}
  /** It ended before the microphone gave any sound. */
  | {kind: 'empty'};

export type TalkState =
  /** `busy` lasts while the floor is held. Other outcomes clear after a few seconds. */
  | {phase: 'idle'; outcome: TalkOutcome | null}
  /** Pressed, and waiting for the floor or the microphone. */
  | {phase: 'requesting'; target: Target}
  /** `secondsLeft` is null until the countdown to the cap begins. */
  | {phase: 'talking'; target: Target; recipientCount: number; secondsLeft: number | null}
  /** Released, and sending the last syllable. */
  | {phase: 'releasing'; target: Target};

/** Why some of what the user said did not go out. */
export type CutOff = Exclude<EndReason, 'released'> | 'microphone';

/** What became of one of this user's transmissions. */
export interface Delivery {
  pressId: number;
  /** Null when the server never answered. */
  transmissionId: string | null;
  target: Target;
  recipientCount: number;
  /** The recipients whose phones say that they played it to the end. */
  heardCount: number;
  cutOff: CutOff | null;
  /** Receipts have had time to come. A late one still counts. */
  settled: boolean;
}

export interface TransmissionInfo {
  transmissionId: string;
  siteId: string;
  speaker: {id: string; name: string};
  /** On a transmission that this phone is sent, `user` means "to you alone". */
  targetKind: TargetKind;
}

export interface Talker extends TransmissionInfo {
  /** `others` holds the floor for a transmission that this phone is not playing. */
  source: 'live' | 'catch_up' | 'replay' | 'others';
}

/** Times here and below are epoch milliseconds on the server's clock. */
export interface Caller extends TransmissionInfo {
  playedFrom: number;
  /** Null while they are being played. */
  playedUntil: number | null;
}

export interface RecentTransmission extends TransmissionInfo {
  startedAt: number;
  durationMs: number;
  /** The speaker was cut off, or this phone has only a part. */
  cutOff: boolean;
}

export interface MissedTransmission extends Omit<RecentTransmission, 'speaker'> {
  /** Null once the job may no longer name them. */
  speaker: TransmissionInfo['speaker'] | null;
  /** When the server stops holding its audio. */
  playableUntil: number;
  /** The user has put its notice away. It stays listed. */
  seen: boolean;
}

/** Plain data. Each part keeps its identity until it changes. */
export interface RadioState {
  link: LinkState;
  signal: Signal;
  /** Somebody has this user's map open. */
  isWatched: boolean;
  talk: TalkState;
  /** Something that the user said is waiting for the link. */
  speechHeld: boolean;
  /** The latest of this user's transmissions, oldest first, while they are worth showing. */
  deliveries: Delivery[];
  /** Who is being played, else who holds the floor. Never this user. */
  talker: Talker | null;
  /** Whom a reply is for. */
  lastCaller: Caller | null;
  /** What "Say again" can play, newest first. */
  recent: RecentTransmission[];
  /** Those to this user alone come first, and then the newest. */
  missed: MissedTransmission[];
}

export const STOPPED_RADIO: RadioState = {
  link: 'stopped',
  signal: 'good',
  isWatched: false,
  talk: {phase: 'idle', outcome: null},
  speechHeld: false,
  deliveries: [],
  talker: null,
  lastCaller: null,
  recent: [],
  missed: [],
};

/** Picks out people by who they are, and the site that they spoke from. */
export type SpeakerTest = (speakerId: string, siteId: string) => boolean;

export type StateListener = (change: Partial<RadioState>) => void;

/** Whether a talk button is down. */
export const isKeyed = ({phase}: TalkState): boolean =>
  phase === 'requesting' || phase === 'talking';
