import {
  ImpactFeedbackStyle,
  NotificationFeedbackType,
  impactAsync,
  notificationAsync,
} from 'expo-haptics';

import type {Cue} from '@jobsite/core/radio';

const error = (): Promise<void> => notificationAsync(NotificationFeedbackType.Error);
const warning = (): Promise<void> => notificationAsync(NotificationFeedbackType.Warning);
const success = (): Promise<void> => notificationAsync(NotificationFeedbackType.Success);

const HAPTICS: Record<Cue, () => Promise<void>> = {
  go_ahead: () => impactAsync(ImpactFeedbackStyle.Heavy),
  busy: error,
  free: success,
  countdown: () => impactAsync(ImpactFeedbackStyle.Medium),
  stalled: warning,
  end: () => impactAsync(ImpactFeedbackStyle.Light),
  cut_off: error,
  unheard: error,
  missed: warning,
  reply_ended: () => impactAsync(ImpactFeedbackStyle.Medium),
  joined: success,
  leaving: warning,
  lost: warning,
};

export function vibrate(cue: Cue): void {
  // A device with no motor still has the tone.
  HAPTICS[cue]().catch(() => {});
}
