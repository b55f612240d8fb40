import {t} from '@lingui/core/macro';
import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';

import {COLORS, SPACING} from 'src/constants';

export default function LoadingState(): ReactElement {
  return (
    <ActivityIndicator
      aria-label={t`Loading`}
      size="large"
      color={COLORS.accent}
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({
  fill: {flexGrow: 1, padding: SPACING.lg},
});
