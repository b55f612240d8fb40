import {t} from '@lingui/core/macro';
import {type ReactElement, useRef, useState} from 'react';
import {type GestureResponderEvent, StyleSheet, View} from 'react-native';
import Svg, {Polygon} from 'react-native-svg';

import type {XY} from '@jobsite/core/map';
import {GLASS, MapHint} from 'src/components/map';
import {COLORS} from 'src/constants';

/** A sheet of glass over the map, for drawing round people with one finger. */
export default function Lasso({onDrawn}: {onDrawn: (loop: XY[]) => void}): ReactElement {
  const stroke = useRef({origin: {x: 0, y: 0}, points: [] as XY[]});
  const [loop, setLoop] = useState<XY[]>([]);

  // Past the edge, Android measures `location` from whatever is under the finger.
  const extend = ({nativeEvent: {pageX, pageY}}: GestureResponderEvent): void => {
    const {origin, points} = stroke.current;
    points.push({x: pageX - origin.x, y: pageY - origin.y});
    setLoop([...points]);
  };

  return (
    <View
      testID="lasso"
      style={GLASS}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={event => {
        const {pageX, pageY, locationX, locationY} = event.nativeEvent;
        stroke.current = {origin: {x: pageX - locationX, y: pageY - locationY}, points: []};
        extend(event);
      }}
      onResponderMove={extend}
      onResponderTerminate={() => setLoop([])}
      onResponderRelease={() => {
        setLoop([]);
        onDrawn(stroke.current.points);
      }}>
      <View pointerEvents="none" style={StyleSheet.absoluteFill}>
        <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
          {loop.length > 1 && (
            <Polygon
              points={loop.map(({x, y}) => `${x},${y}`).join(' ')}
              fill="#17181B1A"
              stroke={COLORS.black}
              strokeWidth={3}
              strokeLinejoin="round"
            />
          )}
        </Svg>
        <MapHint text={t`Draw round the people to talk to`} />
      </View>
    </View>
  );
}
