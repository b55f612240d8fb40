import type {Cancel, Cue} from '@jobsite/core/radio';

/** `title` is what iOS shows on the lock screen meanwhile. */
export type AudioUse =
  | {kind: 'talk'}
  | {kind: 'listen'; title: string}
  | {kind: 'tone'; title: string; soundsWhileTalking: boolean};

/** The OS's say on when the app may make or record sound. */
export interface AudioGate {
  /** `onChange` tells, never before this returns, when the audio is given and when it is taken. */
  hold(use: AudioUse, onChange: (granted: boolean) => void): Cancel;
  /** Whether what is played now can be heard. */
  isAudible(): boolean;
  /** Cues that the OS has its own sound for, or no room for. They still vibrate. */
  readonly silentCues: readonly Cue[];
}

export type Access = 'granted' | 'denied' | 'undetermined';

/** The device's own settings that bear on a call. Null is "this platform does not say". */
export interface DeviceSettings {
  /** From 0 to 1. iOS says only while the app has the audio. */
  volume(): number | null;
  /** Whether the OS may stop the app in a pocket to save power. */
  isBatteryLimited(): boolean | null;
  askToLiftBatteryLimit(): Promise<void>;
}
