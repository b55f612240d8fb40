import {
  ImpactFeedbackStyle,
  NotificationFeedbackType,
  impactAsync,
  notificationAsync,
} from 'expo-haptics';

import type {Cue} from '@jobsite/core/radio';

const HAPTICS: Record<Cue, () => Promise<void>> = {
  go_ahead: () => impactAsync(ImpactFeedbackStyle.Heavy),
  busy: () => notificationAsync(NotificationFeedbackType.Error),
  end: () => impactAsync(ImpactFeedbackStyle.Light),
  countdown: () => impactAsync(ImpactFeedbackStyle.Medium),
  joined: () => notificationAsync(NotificationFeedbackType.Success),
  lost: () => notificationAsync(NotificationFeedbackType.Warning),
};

export function vibrate(cue: Cue): void {
  // A device with no motor still has the tone.
  HAPTICS[cue]().catch(() => {});
}
