import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import type {PersonLook} from '@jobsite/core/map';
import {Touchable} from 'src/components';
import {PinArt, describePin} from 'src/components/map';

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
      <PinArt look={look} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pin: {width: DOCKED_WIDTH, height: 76, alignItems: 'center', justifyContent: 'center'},
});
