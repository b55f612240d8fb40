import type {ReactElement, ReactNode} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {SPACING} from 'src/constants';
import {talkButtonProps} from 'src/hooks/calls/talkInput';
import type {TalkControl} from 'src/hooks/calls/useTalkButtons';

interface Props {
  control: TalkControl;
  label: string;
  disabled: boolean;
  testID: string;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** It keeps the touch wherever the thumb slides, which a Pressable does not. */
export default function TalkButton({
  control,
  label,
  disabled,
  testID,
  style,
  children,
}: Props): ReactElement {
  const platformProps = talkButtonProps(control.onToggle);
  return (
    <View
      {...platformProps}
      testID={testID}
      role="button"
      aria-label={label}
      aria-disabled={disabled}
      onStartShouldSetResponder={() => !disabled}
      onResponderTerminationRequest={() => false}
      onResponderGrant={() => {
        control.onDown();
        // On Android, this stops a native parent from taking the touch.
        return true;
      }}
      onResponderRelease={control.onUp}
      onResponderTerminate={control.onLost}
      style={[styles.button, platformProps.style, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 88,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.sm,
    borderRadius: 22,
  },
});
