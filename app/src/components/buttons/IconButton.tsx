import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import Icon, {type IconName} from 'src/components/icons/Icon';
import Badge from 'src/components/indicators/Badge';
import {RADII, SIZES} from 'src/constants';

import Touchable, {type TouchableProps} from './Touchable';

interface Props extends TouchableProps {
  icon: IconName;
  label: string;
  size?: number;
  color?: string;
  badge?: number;
}

export default function IconButton({
  icon,
  label,
  size = SIZES.touch,
  color,
  badge = 0,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, {width: size, height: size}, style]}
      {...rest}>
      <Icon name={icon} color={color} />
      <View style={styles.badge}>
        <Badge count={badge} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center', borderRadius: RADII.round},
  badge: {position: 'absolute', top: 0, right: 0},
});
