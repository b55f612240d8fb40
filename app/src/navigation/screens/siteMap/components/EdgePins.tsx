import type {ReactElement} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import Svg, {G, Path, Rect, Text} from 'react-native-svg';

import type {EdgePin} from '@jobsite/core/map';
import {LivePinArt, describeDistance, describeEdgePin, frameOf} from 'src/components/map';
import {COLORS, FONTS, SIZES} from 'src/constants';

interface Props {
  pins: readonly EdgePin[];
  onPress: (key: string) => void;
  onLongPress: (key: string) => void;
}

const TEST_IDS = {person: 'pin', cluster: 'cluster', site: 'far-site'};
const HALF = SIZES.glove / 2;
/** The pointer's picture, about the pin's centre. */
const REACH = {side: 40, below: 58};

function Pointer({pin: {bearing, distanceM}}: {pin: EdgePin}): ReactElement {
  const turn = `rotate(${Math.round(bearing)})`;
  return (
    <Svg aria-hidden width={2 * REACH.side} height={REACH.side + REACH.below}>
      <G transform={`translate(${REACH.side} ${REACH.side})`}>
        <Path
          d="M0-33l12 15h-24z"
          transform={turn}
          fill={COLORS.charcoal}
          stroke={COLORS.white}
          strokeLinejoin="round"
        />
        <Rect
          x={-30}
          y={38}
          width={60}
          height={18}
          rx={9}
          fill={COLORS.charcoal}
          stroke={COLORS.white}
        />
        <Path
          d="M0 4V-4M-3.5-1L0-4.5 3.5-1"
          transform={`translate(-20 47) ${turn}`}
          fill="none"
          stroke={COLORS.white}
          strokeWidth={1.6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Text
          x={6}
          y={51}
          fill={COLORS.white}
          fontFamily={FONTS.semibold}
          fontSize={11}
          textAnchor="middle">
          {describeDistance(distanceM)}
        </Text>
      </G>
    </Svg>
  );
}

/** People and sites out of view. They lie on the glass, so they stay while the map is dragged. */
export default function EdgePins({pins, onPress, onLongPress}: Props): ReactElement[] {
  return pins.map(pin => {
    const {key, look, x, y} = pin;
    const art = frameOf(look);
    return (
      <View
        key={key}
        pointerEvents="box-none"
        style={[styles.pin, {left: x - HALF, top: y - HALF}]}>
        <View pointerEvents="none" style={styles.pointer}>
          <Pointer pin={pin} />
        </View>
        <View pointerEvents="none" style={[styles.art, {left: HALF - art.x, top: HALF - art.y}]}>
          <LivePinArt look={look} />
        </View>
        <Pressable
          testID={TEST_IDS[look.kind]}
          aria-label={describeEdgePin(pin)}
          {...(look.kind === 'person'
            ? {role: 'checkbox', 'aria-checked': look.selected}
            : {role: 'button'})}
          style={({pressed}) => [styles.touch, pressed && styles.pressed]}
          onPress={() => onPress(key)}
          onLongPress={() => onLongPress(key)}
        />
      </View>
    );
  });
}

const styles = StyleSheet.create({
  pin: {position: 'absolute', width: SIZES.glove, height: 80},
  pointer: {position: 'absolute', left: HALF - REACH.side, top: HALF - REACH.side},
  art: {position: 'absolute'},
  touch: {flex: 1, borderRadius: HALF},
  pressed: {backgroundColor: '#FFFFFF66'},
});
