import type {ReactElement} from 'react';
import {Pressable, StyleSheet, Switch, View} from 'react-native';

import AppText from 'src/components/labels/AppText';
import {COLORS, SIZES, SPACING} from 'src/constants';

interface Props {
  title: string;
  subtitle: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** react-native-web colours the thumb of a switch that is on through a prop of its own. */
const THUMB = {thumbColor: COLORS.white, activeThumbColor: COLORS.white};

export default function ToggleRow({title, subtitle, value, onChange}: Props): ReactElement {
  return (
    <View style={styles.row}>
      {/* The words toggle it too, for a gloved thumb. Screen readers use the switch. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={styles.text}>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="quiet">{subtitle}</AppText>
      </Pressable>
      <Switch
        aria-label={title}
        value={value}
        onValueChange={next => void onChange(next)}
        trackColor={{false: COLORS.outline, true: COLORS.accent}}
        ios_backgroundColor={COLORS.outline}
        {...THUMB}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gutter,
    paddingHorizontal: SPACING.gutter,
  },
  text: {flex: 1, minHeight: SIZES.glove, justifyContent: 'center', paddingVertical: 10},
});
