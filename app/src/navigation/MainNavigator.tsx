import {createStackNavigator} from '@react-navigation/stack';
import type {ReactElement} from 'react';
import {Platform} from 'react-native';

import {SCREENS} from 'src/constants';
import {useAccountSync} from 'src/hooks/auth/useAccountSync';

import TabNavigator from './TabNavigator';
import {STACK_OPTIONS} from './options';
import LogScreen from './screens/LogScreen';
import PretendLocationScreen from './screens/PretendLocationScreen';
import PendingScreen from './screens/crew/PendingScreen';
import GroupFormScreen from './screens/groups/GroupFormScreen';
import GroupsScreen from './screens/groups/GroupsScreen';
import ProfileScreen from './screens/profile/ProfileScreen';
import RadioCheckScreen from './screens/radioCheck/RadioCheckScreen';
import BlockedSitesScreen from './screens/settings/BlockedSitesScreen';
import SiteFormScreen from './screens/siteForm/SiteFormScreen';
import SiteMapScreen from './screens/siteMap';
import SitePlanScreen from './screens/sitePlan/SitePlanScreen';
import type {StackParams} from './types';

const Stack = createStackNavigator<StackParams>();

/** A swipe from the edge of a map means "pan", not "back". */
const WITH_MAP = {gestureEnabled: false};

/** Android's map leaks a whole renderer each time that its screen is attached again. */
const DETACHES_COVERED_SCREENS = Platform.OS !== 'android';

export default function MainNavigator(): ReactElement {
  useAccountSync();
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS} detachInactiveScreens={DETACHES_COVERED_SCREENS}>
      <Stack.Screen name={SCREENS.TABS} component={TabNavigator} />
      <Stack.Screen name={SCREENS.SITE_MAP} component={SiteMapScreen} options={WITH_MAP} />
      <Stack.Screen name={SCREENS.SITE_FORM} component={SiteFormScreen} options={WITH_MAP} />
      <Stack.Screen name={SCREENS.SITE_PLAN} component={SitePlanScreen} options={WITH_MAP} />
      <Stack.Screen name={SCREENS.PENDING} component={PendingScreen} />
      <Stack.Screen name={SCREENS.GROUPS} component={GroupsScreen} />
      <Stack.Screen name={SCREENS.GROUP_FORM} component={GroupFormScreen} />
      <Stack.Screen name={SCREENS.LOG} component={LogScreen} />
      <Stack.Screen name={SCREENS.PROFILE} component={ProfileScreen} />
      <Stack.Screen name={SCREENS.RADIO_CHECK} component={RadioCheckScreen} />
      <Stack.Screen name={SCREENS.BLOCKED_SITES} component={BlockedSitesScreen} />
      <Stack.Screen
        name={SCREENS.PRETEND_LOCATION}
        component={PretendLocationScreen}
        options={WITH_MAP}
      />
    </Stack.Navigator>
  );
}
