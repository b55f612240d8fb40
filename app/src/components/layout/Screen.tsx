import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {type ReactElement, type ReactNode, use} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import RadioBar from 'src/components/calls/RadioBar';
import {COLORS, SIZES, SPACING} from 'src/constants';

interface Props {
  header?: ReactNode;
  /** Buttons that stay at the foot, above the keyboard. */
  footer?: ReactNode;
  /** Leave it off when the content is a list, which scrolls by itself. */
  scroll?: boolean;
  ground?: string;
  children: ReactNode;
}

/** A page: clear of the system bars and the keyboard, and one column wide on a laptop. */
export default function Screen({
  header,
  footer,
  scroll = false,
  ground = COLORS.white,
  children,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const aboveTabs = use(BottomTabBarHeightContext) !== undefined;
  const clearance = {paddingTop: insets.top, paddingBottom: aboveTabs ? 0 : insets.bottom};
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, {backgroundColor: ground}]}>
      <View role="main" style={[styles.column, clearance]}>
        {header}
        {scroll ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrolled}>
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {/* Above the footer, so that no button moves under a finger when someone calls. */}
        <RadioBar />
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  column: {flex: 1, width: '100%', maxWidth: SIZES.column, alignSelf: 'center'},
  scrolled: {flexGrow: 1, paddingBottom: SPACING.gutter},
  footer: {gap: SPACING.sm, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.md},
});
