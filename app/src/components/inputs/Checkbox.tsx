import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import Icon from 'src/components/icons/Icon';
import {COLORS, RADII} from 'src/constants';

/** The box alone. Its row takes the tap, and the `checkbox` role. */
export default function Checkbox({checked}: {checked: boolean}): ReactElement {
  return (
    <View style={[styles.box, checked && styles.checked]}>
      {checked && <Icon name="check" size={18} color={COLORS.white} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.box,
    borderWidth: 2,
    borderColor: COLORS.outline,
  },
  checked: {borderColor: COLORS.black, backgroundColor: COLORS.black},
});
