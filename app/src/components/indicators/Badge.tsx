import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import AppText from 'src/components/labels/AppText';
import {COLORS, RADII} from 'src/constants';

interface Props {
  count: number;
  /** What is counted, as in "3 waiting". */
  suffix?: string;
}

export default function Badge({count, suffix}: Props): ReactElement | null {
  if (count === 0) return null;
  const figure = count > 99 ? '99+' : String(count);
  return (
    <View style={styles.badge}>
      <AppText variant="caption" color={COLORS.white} centred>
        {suffix ? `${figure} ${suffix}` : figure}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 22,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: RADII.round,
    backgroundColor: COLORS.accentDeep,
  },
});
