import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import Button from 'src/components/buttons/Button';
import AppText from 'src/components/labels/AppText';
import {COLORS, SPACING} from 'src/constants';

import Dot from './Dot';

export interface Action {
  title: string;
  onPress: () => unknown;
  busy?: boolean;
}

interface Props {
  message: string;
  action?: Action;
  dot?: string;
}

export default function Banner({message, action, dot = COLORS.amber}: Props): ReactElement {
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Dot color={dot} />
      <AppText variant="label" style={styles.message}>
        {message}
      </AppText>
      {action && <Button compact {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
    backgroundColor: COLORS.banner,
  },
  message: {flex: 1},
});
