import {NavigationContainer, type NavigationContainerProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {enableScreens} from 'react-native-screens';

import {useServerInfo} from 'src/hooks/auth/useServerInfo';
import {type RootState, useAppSelector} from 'src/redux';

import MainNavigator from './MainNavigator';
import SetupNavigator from './SetupNavigator';
import SignInNavigator from './SignInNavigator';
import {LINKING} from './linking';
import {THEME} from './options';

// Off by default on the web, which leaves a hidden tab's buttons in reach of the keyboard.
enableScreens();

const NAVIGATORS = {signIn: SignInNavigator, setup: SetupNavigator, main: MainNavigator};

function selectStage({session, settings, location}: RootState): keyof typeof NAVIGATORS {
  if (!session.token) return 'signIn';
  const mustExplain = location.permission === 'undetermined' && !settings.locationExplained;
  return !session.user?.displayName || mustExplain ? 'setup' : 'main';
}

export default function AppNavigation(
  props: Pick<NavigationContainerProps, 'initialState' | 'onStateChange'>,
): ReactElement {
  const Navigator = NAVIGATORS[useAppSelector(selectStage)];
  useServerInfo();
  return (
    <NavigationContainer
      {...props}
      theme={THEME}
      documentTitle={{enabled: false}}
      linking={LINKING}>
      <Navigator />
    </NavigationContainer>
  );
}
