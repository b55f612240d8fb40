import {createStackNavigator} from '@react-navigation/stack';
import type {ReactElement} from 'react';

import {SCREENS} from 'src/constants';

import {STACK_OPTIONS} from './options';
import CodeScreen from './screens/CodeScreen';
import SignInScreen from './screens/SignInScreen';
import type {SignInParams} from './types';

const Stack = createStackNavigator<SignInParams>();

export default function SignInNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name={SCREENS.SIGN_IN} component={SignInScreen} />
      <Stack.Screen name={SCREENS.CODE} component={CodeScreen} />
    </Stack.Navigator>
  );
}
