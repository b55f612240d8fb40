import {t} from '@lingui/core/macro';
import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Icon, type IconName} from 'src/components';
import {COLORS, RADII, SCREENS, SIZES} from 'src/constants';
import {useColumnMargin} from 'src/hooks/ui/useColumnMargin';

import HomeScreen from './screens/home/HomeScreen';
import SettingsScreen from './screens/settings/SettingsScreen';
import WalletScreen from './screens/wallet/WalletScreen';
import type {TabParams} from './types';

const Tabs = createBottomTabNavigator<TabParams>();

function tab(label: string, icon: IconName): BottomTabNavigationOptions {
  return {
    tabBarAccessibilityLabel: label,
    tabBarIcon: ({focused}) => (
      <View style={[styles.icon, focused && styles.chosen]}>
        <Icon name={icon} color={focused ? COLORS.white : COLORS.slate} />
      </View>
    ),
  };
}

export default function TabNavigator(): ReactElement {
  const {bottom} = useSafeAreaInsets();
  const margin = useColumnMargin();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarShowLabel: false,
        tabBarLabelPosition: 'beside-icon',
        tabBarStyle: {height: SIZES.glove + 4 + bottom, paddingHorizontal: margin},
      }}>
      <Tabs.Screen name={SCREENS.SITES} component={HomeScreen} options={tab(t`Sites`, 'map-pin')} />
      <Tabs.Screen
        name={SCREENS.TOKENS}
        component={WalletScreen}
        options={tab(t`Tokens`, 'database')}
      />
      <Tabs.Screen
        name={SCREENS.SETTINGS}
        component={SettingsScreen}
        options={tab(t`Settings`, 'settings')}
      />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  icon: {
    width: 64,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
  chosen: {backgroundColor: COLORS.black},
});
