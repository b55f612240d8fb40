import {useIsFocused} from '@react-navigation/native';
import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

function subscribe(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

const isInForeground = (): boolean => AppState.currentState !== 'background';

/** Whether this screen is on top, in an app that is in the foreground. */
export function useOnScreen(): boolean {
  const focused = useIsFocused();
  return useSyncExternalStore(subscribe, isInForeground) && focused;
}
