import {plural, t} from '@lingui/core/macro';
import type {ReactElement} from 'react';
import {type Control, type FieldPath, type FieldValues, useController} from 'react-hook-form';

import TextField, {type TextFieldProps} from './TextField';

interface Props<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPath<Values>;
  optional?: boolean;
  /** Counts down the last characters. Longer text is refused with a reason, never cut short. */
  limit?: number;
}

const COUNT_FROM = 10;

/** A text field bound to a form. */
export default function FormField<Values extends FieldValues>({
  control,
  name,
  optional,
  limit = Infinity,
  ...rest
}: Props<Values>): ReactElement {
  const {field, fieldState} = useController({control, name});
  const text = String(field.value ?? '');
  const left = limit - text.length;
  const over = -left;
  const count = over > 0 ? t`${over} too many` : plural(left, {one: '# left', other: '# left'});
  return (
    <TextField
      ref={field.ref}
      value={text}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      note={left <= COUNT_FROM ? count : optional ? t`optional` : undefined}
      {...rest}
    />
  );
}
