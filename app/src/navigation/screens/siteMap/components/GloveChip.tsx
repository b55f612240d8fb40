import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Chip} from 'src/components';
import {COLORS, SIZES} from 'src/constants';

/** A chip whose white edge is part of its touch target. The web ignores `hitSlop`. */
export default function GloveChip(props: ComponentProps<typeof Chip>): ReactElement {
  return <Chip {...props} style={styles.chip} />;
}

const styles = StyleSheet.create({
  chip: {
    minHeight: SIZES.glove,
    paddingHorizontal: 14,
    borderWidth: 6,
    borderLeftWidth: 3,
    borderRightWidth: 3,
    borderColor: COLORS.white,
  },
});
