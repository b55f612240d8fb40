import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';

import {COLORS, FONTS} from 'src/constants';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof styles;
  color?: string;
  centred?: boolean;
}

export default function AppText({
  variant = 'body',
  color,
  centred,
  style,
  ...rest
}: AppTextProps): ReactElement {
  return (
    <Text
      style={[styles[variant], color ? {color} : null, centred && {textAlign: 'center'}, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  figure: {fontFamily: FONTS.semibold, fontSize: 40, lineHeight: 48, color: COLORS.black},
  title: {fontFamily: FONTS.semibold, fontSize: 24, lineHeight: 30, color: COLORS.black},
  heading: {fontFamily: FONTS.semibold, fontSize: 18, lineHeight: 24, color: COLORS.black},
  strong: {fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22, color: COLORS.black},
  body: {fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22, color: COLORS.black},
  label: {fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20, color: COLORS.black},
  quiet: {fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20, color: COLORS.slate},
  caption: {fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16, color: COLORS.slate},
});
