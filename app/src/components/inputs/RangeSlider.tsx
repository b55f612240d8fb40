import Slider from '@react-native-community/slider';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {COLORS, SIZES} from 'src/constants';

interface Props {
  label: string;
  /** The value as a screen reader should say it. */
  reading: string;
  value: number;
  range: [least: number, most: number];
  step?: number;
  onChange: (value: number) => void;
}

export default function RangeSlider({
  label,
  reading,
  value,
  range: [least, most],
  step,
  onChange,
}: Props): ReactElement {
  return (
    <Slider
      aria-label={label}
      aria-valuemin={least}
      aria-valuemax={most}
      aria-valuenow={value}
      aria-valuetext={reading}
      minimumValue={least}
      maximumValue={most}
      step={step}
      value={value}
      onValueChange={onChange}
      onSlidingComplete={onChange}
      tapToSeek
      minimumTrackTintColor={COLORS.accent}
      maximumTrackTintColor={COLORS.hairline}
      thumbTintColor={COLORS.accent}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({
  slider: {flex: 1, height: SIZES.touch},
});
