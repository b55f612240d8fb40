import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import Chip from 'src/components/buttons/Chip';
import AppText from 'src/components/labels/AppText';
import {SPACING} from 'src/constants';

import FieldError from './FieldError';

interface Props<Value> {
  label: string;
  hideLabel?: boolean;
  options: readonly {value: Value; label: string; dot?: string}[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  hint?: string;
  error?: string;
}

export default function ChipChoice<Value extends string>({
  label,
  hideLabel,
  options,
  value,
  onChange,
  hint,
  error,
}: Props<Value>): ReactElement {
  return (
    <View style={styles.choice}>
      {!hideLabel && <AppText variant="label">{label}</AppText>}
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map(option => (
          <Chip
            key={option.value}
            label={option.label}
            dot={option.dot}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
      {hint ? <AppText variant="quiet">{hint}</AppText> : null}
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  choice: {gap: 6},
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
});
