import {t} from '@lingui/core/macro';
import {type ReactElement, useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';

import AppText from 'src/components/labels/AppText';
import {COLORS, RADII, SPACING} from 'src/constants';
import {CODE_LENGTH} from 'src/helpers/code';

interface Props {
  value: string;
  onChange: (text: string) => void;
  refused: boolean;
}

/** Six boxes under one real field, so that paste, autofill and screen readers all work. */
export default function CodeInput({value, onChange, refused}: Props): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.code}>
      <View aria-hidden style={styles.boxes}>
        {Array.from({length: CODE_LENGTH}, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              refused && styles.refused,
              focused && index === value.length && styles.next,
            ]}>
            <AppText variant="title" maxFontSizeMultiplier={1.4}>
              {value[index]}
            </AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t`Code`}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  code: {alignSelf: 'center'},
  boxes: {flexDirection: 'row', gap: SPACING.sm},
  box: {
    width: 44,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.box,
    borderWidth: 1,
    borderColor: COLORS.outline,
    backgroundColor: COLORS.white,
  },
  next: {borderWidth: 2, borderColor: COLORS.accent},
  refused: {borderColor: COLORS.red},
  // iOS sends no touches to a view under 1% opacity.
  input: {...StyleSheet.absoluteFill, opacity: 0.02, color: 'transparent', fontSize: 16},
});
