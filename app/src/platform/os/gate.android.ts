import RadioService from '../../../modules/radio-service';
import {FocusGate} from './android/focusGate';
import type {AudioGate} from './types';

export const gate: AudioGate = new FocusGate(RadioService);
