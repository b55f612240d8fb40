import type {Cancel} from '@jobsite/core/radio';
import {warn} from 'src/helpers/warn';

import RadioService, {type KeyBroadcast} from '../../../modules/radio-service';

export type KeyMotion = 'down' | 'up';
type Reader = (broadcast: KeyBroadcast) => KeyMotion | undefined;

const KEY_EVENT_MOTIONS: Record<number, KeyMotion> = {0: 'down', 1: 'up'};
const KNOX_MOTIONS: Record<number, KeyMotion> = {1: 'down', 2: 'up'};
const KNOX_TALK_KEY = 1015;

const fromKeyEvent: Reader = ({keyAction, repeatCount}) =>
  repeatCount > 0 ? undefined : KEY_EVENT_MOTIONS[keyAction];

/** The broadcasts that rugged phones send for their talk key. */
const READERS: Record<string, Reader> = {
  'com.sonim.intent.action.PTT_KEY_DOWN': () => 'down',
  'com.sonim.intent.action.PTT_KEY_UP': () => 'up',
  'android.intent.action.PTT.down': () => 'down',
  'android.intent.action.PTT.up': () => 'up',
  'com.kyocera.intent.action.PTT_BUTTON': fromKeyEvent,
  'com.kyocera.android.intent.action.PTT_BUTTON': fromKeyEvent,
  'com.kodiak.intent.action.PTT_BUTTON': fromKeyEvent,
  'com.symbol.button.L2': fromKeyEvent,
  'com.samsung.android.knox.intent.action.HARD_KEY_REPORT': ({knoxKeyCode, knoxReportType}) =>
    knoxKeyCode === KNOX_TALK_KEY ? KNOX_MOTIONS[knoxReportType] : undefined,
};

export const motionOf: Reader = broadcast => READERS[broadcast.action]?.(broadcast);

export function onHardwareKey(listener: (motion: KeyMotion) => void): Cancel {
  const subscription = RadioService.addListener('onKey', broadcast => {
    const motion = motionOf(broadcast);
    if (motion) listener(motion);
  });
  RadioService.listenForKeys(Object.keys(READERS)).catch(warn);
  return () => {
    RadioService.listenForKeys([]).catch(warn);
    subscription.remove();
  };
}
