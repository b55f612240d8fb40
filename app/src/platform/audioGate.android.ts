import {focusGate} from './android/focusGate';
import type {AudioGate} from './types';

export const audioGate: AudioGate = focusGate;
