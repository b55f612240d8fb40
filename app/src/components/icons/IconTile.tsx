import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {COLORS, RADII, SIZES} from 'src/constants';

import Icon, {type IconName} from './Icon';

interface Props {
  name: IconName;
  size?: number;
  ground?: string;
  color?: string;
}

/** Stands where a photo would, in a row that is not a person. */
export default function IconTile({
  name,
  size = SIZES.avatar,
  ground = COLORS.fill,
  color,
}: Props): ReactElement {
  return (
    <View style={[styles.tile, {width: size, height: size, backgroundColor: ground}]}>
      <Icon name={name} size={size * 0.44} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center', borderRadius: RADII.round},
});
