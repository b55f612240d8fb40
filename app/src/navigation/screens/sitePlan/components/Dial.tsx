import Slider from '@react-native-community/slider';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText, IconButton, type IconName} from 'src/components';
import {COLORS, SIZES} from 'src/constants';

interface Props {
  label: string;
  reading: string;
  value: number;
  range: [least: number, most: number];
  step: number;
  down: {icon: IconName; label: string};
  up: {icon: IconName; label: string};
  onChange: (value: number) => void;
}

/** A slider to get close, and a button each way to get it right. */
export default function Dial({
  label,
  reading,
  value,
  range: [least, most],
  step,
  down,
  up,
  onChange,
}: Props): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <AppText variant="caption">{label}</AppText>
        <AppText variant="strong">{reading}</AppText>
      </View>
      <IconButton {...down} onPress={() => onChange(value - step)} />
      <Slider
        aria-label={label}
        aria-valuemin={least}
        aria-valuemax={most}
        aria-valuenow={value}
        aria-valuetext={reading}
        minimumValue={least}
        maximumValue={most}
        value={value}
        onValueChange={onChange}
        tapToSeek
        minimumTrackTintColor={COLORS.accent}
        maximumTrackTintColor={COLORS.hairline}
        thumbTintColor={COLORS.accent}
        style={styles.slider}
      />
      <IconButton {...up} onPress={() => onChange(value + step)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  words: {minWidth: 68},
  slider: {flex: 1, height: SIZES.touch},
});
