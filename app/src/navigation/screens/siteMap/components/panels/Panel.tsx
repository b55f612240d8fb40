import type {ReactElement, ReactNode} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {AppText, Badge} from 'src/components';
import {SPACING} from 'src/constants';

interface Props {
  title: string;
  badge?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export default function Panel({title, badge = 0, style, children}: Props): ReactElement {
  return (
    <View role="region" aria-label={title} style={style}>
      <View style={styles.header}>
        <AppText role="heading" aria-level={2} variant="strong">
          {title}
        </AppText>
        <Badge count={badge} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.md,
  },
});
