import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import Touchable, {type TouchableProps} from 'src/components/buttons/Touchable';
import AppText from 'src/components/labels/AppText';
import {SIZES, SPACING} from 'src/constants';

export interface RowProps extends Pick<
  TouchableProps,
  'onPress' | 'onLongPress' | 'role' | 'aria-checked' | 'aria-label' | 'testID'
> {
  title: string;
  titleColor?: string;
  subtitle?: string | null;
  left?: ReactNode;
  right?: ReactNode;
  /** A control of its own, kept outside the row's tap area. */
  accessory?: ReactNode;
}

export default function Row({
  title,
  titleColor,
  subtitle,
  left,
  right,
  accessory,
  testID,
  ...touch
}: RowProps): ReactElement {
  const content = (
    <>
      {left}
      <View style={styles.text}>
        <AppText variant="strong" color={titleColor} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? <AppText variant="quiet">{subtitle}</AppText> : null}
      </View>
      {right}
    </>
  );
  return (
    <View testID={testID} style={styles.row}>
      {touch.onPress ? (
        <Touchable style={styles.content} {...touch}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
  },
  content: {
    flex: 1,
    minHeight: SIZES.glove,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
  },
  text: {flex: 1},
});
