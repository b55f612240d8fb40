import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {COLORS, RADII} from 'src/constants';

interface Props {
  color: string;
  size?: number;
  /** A white edge, for a dark or busy ground. */
  outlined?: boolean;
}

export default function Dot({color, size = 10, outlined}: Props): ReactElement {
  const look = {width: size, height: size, backgroundColor: color};
  return <View style={[styles.dot, outlined && styles.outlined, look]} />;
}

const styles = StyleSheet.create({
  dot: {borderRadius: RADII.round},
  outlined: {borderWidth: 2, borderColor: COLORS.white},
});
