import {t} from '@lingui/core/macro';
import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';

import Icon, {type IconName} from 'src/components/icons/Icon';
import AppText from 'src/components/labels/AppText';
import {COLORS, RADII, SIZES, SPACING} from 'src/constants';

import Touchable, {type TouchableProps} from './Touchable';

const KINDS = {
  primary: {ground: COLORS.black, ink: COLORS.white},
  secondary: {ground: COLORS.fill, ink: COLORS.black},
  plain: {ground: 'transparent', ink: COLORS.black},
  danger: {ground: COLORS.red, ink: COLORS.white},
} as const;

interface Props extends Omit<TouchableProps, 'onPress'> {
  title: string;
  onPress: () => unknown;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  /** Shows a spinner, and ignores taps. */
  busy?: boolean;
  /** Sized for a banner or a row. */
  compact?: boolean;
}

export default function Button({
  title,
  onPress,
  kind = 'primary',
  icon,
  busy = false,
  compact = false,
  style,
  ...rest
}: Props): ReactElement {
  const {ground, ink} = KINDS[kind];
  return (
    <Touchable
      aria-label={title}
      aria-busy={busy}
      onPress={() => busy || onPress()}
      style={[styles.button, compact && styles.compact, {backgroundColor: ground}, style]}
      {...rest}>
      {icon && <Icon name={icon} size={18} color={busy ? 'transparent' : ink} />}
      <AppText
        variant={compact ? 'label' : 'strong'}
        color={ink}
        centred
        style={[styles.title, busy && styles.hidden]}>
        {title}
      </AppText>
      {busy && (
        <ActivityIndicator aria-label={t`Working`} color={ink} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.glove,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
  },
  compact: {minHeight: 44, paddingHorizontal: SPACING.md, borderRadius: RADII.field},
  title: {flexShrink: 1},
  hidden: {opacity: 0},
});
