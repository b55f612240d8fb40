import {warn} from 'src/helpers/warn';
import {microphoneAccess, onMicrophoneAccessChange} from 'src/platform/microphoneAccess';
import type {Access} from 'src/platform/types';
import {follow} from 'src/redux/follow';
import {selectAppOpen} from 'src/redux/phoneSlice';
import {radio} from 'src/socket/radio';

const tellRadio = (access: Access): void => radio.setMicrophoneBlocked(access !== 'granted');

/** A press made under the OS's question, or after a refusal, must not take the floor. */
export function followMicrophoneAccess(): void {
  onMicrophoneAccessChange(tellRadio);
  // A phone does not announce a change made in its Settings.
  follow(selectAppOpen, () => void microphoneAccess().then(tellRadio, warn));
}
