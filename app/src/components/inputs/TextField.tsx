import {type ComponentType, type ReactElement, type Ref, useState} from 'react';
import {StyleSheet, TextInput, type TextInputProps, View} from 'react-native';

import Icon, {type IconName} from 'src/components/icons/Icon';
import AppText from 'src/components/labels/AppText';
import {COLORS, FONTS, RADII, SIZES, SPACING} from 'src/constants';

import FieldError from './FieldError';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** For a search box, whose icon and placeholder say enough. Screen readers still get the label. */
  hideLabel?: boolean;
  note?: string;
  icon?: IconName;
  error?: string;
  /** Inside a sheet, pass `SheetInput` so that the sheet rises with the keyboard. */
  as?: ComponentType<TextInputProps>;
  ref?: Ref<TextInput>;
}

export default function TextField({
  label,
  hideLabel,
  note,
  icon,
  error,
  as: Input = TextInput,
  onBlur,
  ...rest
}: TextFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <View style={styles.labels}>
          <AppText variant="label" style={styles.label}>
            {label}
          </AppText>
          {note ? (
            <AppText variant="quiet" color={COLORS.charcoal}>
              {note}
            </AppText>
          ) : null}
        </View>
      )}
      <View style={[styles.box, focused && styles.focused, error ? styles.refused : null]}>
        {icon && <Icon name={icon} size={18} color={COLORS.slate} />}
        <Input
          aria-label={label}
          placeholderTextColor={COLORS.slate}
          selectionColor={COLORS.accent}
          onFocus={() => setFocused(true)}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={styles.input}
          {...rest}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  labels: {flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.sm},
  label: {flexShrink: 1},
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: COLORS.outline,
    backgroundColor: COLORS.white,
  },
  focused: {borderColor: COLORS.accent, boxShadow: `0 0 0 1px ${COLORS.accent}`},
  refused: {borderColor: COLORS.red, boxShadow: `0 0 0 1px ${COLORS.red}`},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touch - 2,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: COLORS.black,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
