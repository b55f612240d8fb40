import type {Cancel, Cue} from '@jobsite/core/radio';

/** What keeps the radio alive on one operating system. */
export interface Os {
  /** Keeps the OS's channel, service or notification in step with the shift. */
  start(endShift: () => void): void;
  /** Asks for whatever a shift uses and the user has not yet answered. A refusal stops nothing. */
  askForShiftPermissions(): Promise<void>;
}

/** `title` is what iOS shows on the lock screen meanwhile. */
export type AudioUse = {kind: 'talk'} | {kind: 'listen' | 'tone'; title: string};

/** The OS's say on when the app may make or record sound. */
export interface AudioGate {
  /** `onChange` tells, never before this returns, when the audio is given and when it is taken. */
  hold(use: AudioUse, onChange: (granted: boolean) => void): Cancel;
  /** Cues that the OS has its own sound for, or no room for. They still vibrate. */
  readonly silentCues: readonly Cue[];
}
