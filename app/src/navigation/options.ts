import {DefaultTheme, type Theme} from '@react-navigation/native';
import type {StackNavigationOptions} from '@react-navigation/stack';

import {COLORS} from 'src/constants';

export const THEME: Theme = {
  ...DefaultTheme,
  colors: {...DefaultTheme.colors, background: COLORS.white, border: COLORS.hairline},
};

/** Screens draw their own headers. Without `flex`, a card on the web grows instead of scrolling. */
export const STACK_OPTIONS: StackNavigationOptions = {headerShown: false, cardStyle: {flex: 1}};
