import {NavigationContext} from '@react-navigation/native';
import {use, useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

import {radio} from 'src/socket/radio';

/** Has VoiceOver read each new text, since iOS ignores `aria-live`. Never into an open microphone. */
export function useAnnouncement(text: string | null | undefined): void {
  const screen = use(NavigationContext);
  useEffect(() => {
    if (Platform.OS !== 'ios' || !text) return;
    if (screen?.isFocused() === false || radio.state.talk.phase !== 'idle') return;
    AccessibilityInfo.announceForAccessibilityWithOptions(text, {queue: true});
  }, [text, screen]);
}
