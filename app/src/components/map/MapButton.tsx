import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Icon, type IconName, Touchable} from 'src/components';
import {COLORS, RADII, SIZES} from 'src/constants';

import {FLOATING} from './look';

interface Props {
  icon: IconName;
  label: string;
  active?: boolean;
  onPress: () => void;
}

const INSET = 6;

/** It looks smaller than its touch target, to hide less of the map. */
export default function MapButton({icon, label, active, onPress}: Props): ReactElement {
  return (
    <Touchable aria-label={label} style={styles.target} onPress={onPress}>
      <View style={[styles.face, active && styles.active]}>
        <Icon name={icon} size={20} color={active ? COLORS.white : COLORS.black} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {padding: INSET},
  face: {
    ...FLOATING,
    width: SIZES.glove - 2 * INSET,
    height: SIZES.glove - 2 * INSET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
  active: {backgroundColor: COLORS.black},
});
