import {createStackNavigator} from '@react-navigation/stack';
import type {ReactElement} from 'react';

import {SCREENS} from 'src/constants';
import {useAppSelector} from 'src/redux';

import {STACK_OPTIONS} from './options';
import LocationSetupScreen from './screens/LocationSetupScreen';
import ProfileSetupScreen from './screens/profile/ProfileSetupScreen';

const Stack = createStackNavigator();

export default function SetupNavigator(): ReactElement {
  const named = useAppSelector(state => Boolean(state.session.user?.displayName));
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      {named ? (
        <Stack.Screen name={SCREENS.LOCATION_SETUP} component={LocationSetupScreen} />
      ) : (
        <Stack.Screen name={SCREENS.PROFILE_SETUP} component={ProfileSetupScreen} />
      )}
    </Stack.Navigator>
  );
}
