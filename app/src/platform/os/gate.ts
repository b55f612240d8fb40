import {channel} from './ios/channel';
import type {AudioGate} from './types';

export const gate: AudioGate = channel;
