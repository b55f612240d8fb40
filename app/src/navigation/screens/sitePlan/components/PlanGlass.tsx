import {type ReactElement, useRef} from 'react';
import {type GestureResponderEvent, View} from 'react-native';

import {type Viewport, type XY, draggedPlacement} from '@jobsite/core/map';
import type {PlanPlacement} from '@jobsite/core/protocol';
import {GLASS} from 'src/components/map';

interface Props {
  placement: PlanPlacement;
  viewport: Viewport;
  onChange: (placement: PlanPlacement) => void;
}

interface Grip {
  origin: XY;
  fingers: XY[];
  placement: PlanPlacement;
}

const fingersOf = ({nativeEvent: {touches}}: GestureResponderEvent, origin: XY): XY[] =>
  touches.map(({pageX, pageY}) => ({x: pageX - origin.x, y: pageY - origin.y}));

/** Turns touches on the map into moves of the plan. */
export default function PlanGlass({placement, viewport, onChange}: Props): ReactElement {
  const grip = useRef<Grip>({origin: {x: 0, y: 0}, fingers: [], placement});
  const takeHold = (event: GestureResponderEvent): void => {
    const {origin} = grip.current;
    grip.current = {origin, fingers: fingersOf(event, origin), placement};
  };
  return (
    <View
      testID="plan-glass"
      style={GLASS}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={({nativeEvent: {pageX, pageY, locationX, locationY}}) => {
        grip.current.origin = {x: pageX - locationX, y: pageY - locationY};
      }}
      onResponderStart={takeHold}
      onResponderEnd={takeHold}
      onResponderMove={event => {
        const held = grip.current;
        onChange(
          draggedPlacement(held.placement, held.fingers, fingersOf(event, held.origin), viewport),
        );
      }}
    />
  );
}
