import {AppState, type ViewProps} from 'react-native';

import type {Cancel} from '@jobsite/core/radio';

/** A phone's hardware keys work with no screen, so they are not handled here. */
export const onTalkKey =
  (_onDown: () => void, _onUp: () => void): Cancel =>
  () =>
    undefined;

/** A phone call, the app switcher or a system dialog has come in front. */
export function onAttentionLost(listener: () => void): Cancel {
  const subscription = AppState.addEventListener('change', state => {
    if (state !== 'active') listener();
  });
  return () => subscription.remove();
}

/** What a talk button needs besides touches. */
export const talkButtonProps = (onActivate: () => void): ViewProps => ({
  accessible: true,
  accessibilityActions: [{name: 'activate'}],
  onAccessibilityAction: onActivate,
});
