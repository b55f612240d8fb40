import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {PersonLook} from '@jobsite/core/map';
import {Touchable} from 'src/components';
import {LivePinArt, describePin} from 'src/components/map';

interface Props {
  look: PersonLook;
  onPress: () => void;
  onLongPress: () => void;
}

export const DOCKED_WIDTH = 72;

export default function DockedPin({look, ...touch}: Props): ReactElement {
  return (
    <Touchable
      testID="pin"
      role="checkbox"
      aria-checked={look.selected}
      aria-label={describePin(look)}
      style={styles.pin}
      {...touch}>
      <View style={styles.art}>
        <LivePinArt look={look} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pin: {width: DOCKED_WIDTH, height: 62, alignItems: 'center', justifyContent: 'center'},
  art: {transform: [{translateY: 1}, {scale: 0.84}]},
});
