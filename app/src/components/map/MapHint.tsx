import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from 'src/components';
import {COLORS, RADII, SPACING} from 'src/constants';

/** What a touch on the map will do now. */
export default function MapHint({text}: {text: string}): ReactElement {
  return (
    <View pointerEvents="none" style={styles.place}>
      <View style={styles.hint}>
        <AppText variant="label" color={COLORS.white} centred>
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    bottom: SPACING.xl,
    left: SPACING.gutter,
    right: SPACING.gutter,
    alignItems: 'center',
  },
  hint: {
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.sheet,
    backgroundColor: COLORS.black,
  },
});
