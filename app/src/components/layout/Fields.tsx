import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING} from 'src/constants';

/** A run of fields or sentences between the gutters. */
export default function Fields({children}: {children: ReactNode}): ReactElement {
  return <View style={styles.fields}>{children}</View>;
}

const styles = StyleSheet.create({
  fields: {gap: SPACING.gutter, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.sm},
});
