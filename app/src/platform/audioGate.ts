import {channel} from './ios/channel';
import type {AudioGate} from './types';

export const audioGate: AudioGate = channel;
