import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText, Icon, type IconName, Touchable} from 'src/components';
import {COLORS, RADII, SIZES, SPACING} from 'src/constants';

import {FLOATING} from '../helpers/floating';

interface Props {
  icon: IconName;
  label: string;
  /** Shows the label too. */
  titled?: boolean;
  active?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
}

const INSET = 6;

/** It looks smaller than its touch target, to hide less of the map. */
export default function MapButton({icon, label, titled, active, ...touch}: Props): ReactElement {
  return (
    <Touchable aria-label={label} style={styles.target} {...touch}>
      <View style={[styles.face, titled && styles.titled, active && styles.active]}>
        <Icon name={icon} size={titled ? 16 : 20} color={active ? COLORS.white : COLORS.black} />
        {titled && <AppText variant="label">{label}</AppText>}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {padding: INSET},
  face: {
    ...FLOATING,
    minWidth: SIZES.glove - 2 * INSET,
    minHeight: SIZES.glove - 2 * INSET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: RADII.round,
  },
  titled: {paddingHorizontal: SPACING.md},
  active: {backgroundColor: COLORS.black},
});
