import {AppState, Platform, Vibration} from 'react-native';

import type {Cue} from '@jobsite/core/radio';

/** There is one buzz, and it is loud, so it is not for the cues that guide someone who is talking. */
const BAD_NEWS: Cue[] = ['busy', 'cut_off', 'unheard', 'missed', 'leaving', 'lost'];

/** An iPhone plays haptics only for the app on screen. */
export function buzzInPocket(cue: Cue): void {
  const hasHaptics = Platform.OS !== 'ios' || AppState.currentState === 'active';
  if (!hasHaptics && BAD_NEWS.includes(cue)) Vibration.vibrate();
}
