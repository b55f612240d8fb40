import {SECOND_MS} from '@jobsite/core/protocol';
import type {Cancel} from '@jobsite/core/radio';
import {audioGate} from 'src/platform/audioGate';
import {clock} from 'src/platform/clock';
import type {AudioUse} from 'src/platform/types';

/** During a phone call iOS says nothing at all, so silence has to count as a refusal. */
const GRANT_WAIT_MS = 3 * SECOND_MS;

/** Holds the OS's audio. `onChange(false)` as the first answer means that none is coming. */
export function holdAudio(use: AudioUse, onChange: (granted: boolean) => void): Cancel {
  const cancelWait = clock.after(GRANT_WAIT_MS, () => onChange(false));
  const release = audioGate.hold(use, granted => {
    cancelWait();
    onChange(granted);
  });
  return () => {
    cancelWait();
    release();
  };
}
