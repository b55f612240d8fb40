import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import Icon, {type IconName} from 'src/components/icons/Icon';
import Dot from 'src/components/indicators/Dot';
import AppText from 'src/components/labels/AppText';
import {COLORS, RADII, SPACING} from 'src/constants';

import Touchable, {type TouchableProps} from './Touchable';

interface Props extends TouchableProps {
  label: string;
  /** Leave it out for a chip that is an action, not a choice. */
  selected?: boolean;
  /** A group's or a trade's colour. */
  dot?: string;
  icon?: IconName;
}

export default function Chip({label, selected, dot, icon, style, ...rest}: Props): ReactElement {
  const ink = selected ? COLORS.white : COLORS.black;
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      style={[styles.chip, selected && styles.selected, style]}
      {...rest}>
      {dot && <Dot color={dot} size={14} outlined />}
      {icon && <Icon name={icon} size={16} color={ink} />}
      <AppText variant="label" color={ink} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 44,
    maxWidth: 280,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.gutter,
    borderRadius: RADII.round,
    backgroundColor: COLORS.fill,
  },
  selected: {backgroundColor: COLORS.black},
  label: {flexShrink: 1},
});
