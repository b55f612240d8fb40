import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText, IconButton, type IconName, RangeSlider} from 'src/components';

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
  range,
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
      <RangeSlider {...{label, reading, value, range, onChange}} />
      <IconButton {...up} onPress={() => onChange(value + step)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  words: {minWidth: 68},
});
