import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import AppText from 'src/components/labels/AppText';
import {COLORS, SPACING} from 'src/constants';

interface Props {
  title?: string;
  children?: ReactNode;
}

export default function Section({title, children}: Props): ReactElement {
  return (
    <View style={styles.section}>
      {title ? (
        <AppText
          role="heading"
          aria-level={2}
          variant="label"
          color={COLORS.slate}
          style={styles.title}>
          {title}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {
    marginTop: SPACING.sm,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: COLORS.hairline,
  },
  title: {paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.sm},
});
