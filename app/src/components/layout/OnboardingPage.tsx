import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import AppText from 'src/components/labels/AppText';
import {COLORS, SPACING} from 'src/constants';

import Screen from './Screen';

interface Props {
  ground: string;
  title: string;
  message: string;
  footer: ReactNode;
  children: ReactNode;
}

/** One idea on a pastel, with its buttons at the foot. */
export default function OnboardingPage({
  ground,
  title,
  message,
  footer,
  children,
}: Props): ReactElement {
  return (
    <Screen scroll ground={ground} footer={footer}>
      <View style={styles.intro}>
        <AppText role="heading" variant="title" centred>
          {title}
        </AppText>
        <AppText color={COLORS.charcoal} centred>
          {message}
        </AppText>
      </View>
      <View style={styles.content}>{children}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: {
    gap: SPACING.sm,
    paddingTop: 40,
    paddingBottom: SPACING.lg,
    paddingHorizontal: SPACING.xl,
  },
  content: {flexGrow: 1, gap: SPACING.gutter, paddingHorizontal: SPACING.gutter},
});
