import {type ReactElement, useEffect, useMemo, useState} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {
  type Camera,
  MIN_ZOOM,
  type Pin,
  type Size,
  type Viewport,
  cameraFitting,
  isSameView,
  markerAt,
} from '@jobsite/core/map';
import type {Circle} from '@jobsite/core/protocol';
import type {Point} from '@jobsite/core/rules';

import MapAdapter from './MapAdapter';
import {MAP_GROUND, isContact} from './look';
import type {Fence} from './types';

interface Props {
  label: string;
  circles: readonly Fence[];
  /** The camera fits these whenever this is a new array. An empty one shows the world. */
  frame: readonly Circle[];
  pins?: readonly Pin[];
  dropped?: Point | null;
  onPress?: (point: Point) => void;
  onPinPress?: (key: string) => void;
  onPinLongPress?: (key: string) => void;
  onViewportChange?: (viewport: Viewport) => void;
  style?: StyleProp<ViewStyle>;
}

const WORLD: Camera = {centre: {lat: 30, lng: -40}, zoom: MIN_ZOOM};
const FRAME_MARGIN_PX = 16;
const NO_PINS: Pin[] = [];
const DROPPED = {kind: 'dropped'} as const;

/** The app's one map. It aims the camera and works out what a touch meant, for either adapter. */
export default function MapCanvas({
  label,
  circles,
  frame,
  pins = NO_PINS,
  dropped,
  onPress,
  onPinPress,
  onPinLongPress,
  onViewportChange,
  style,
}: Props): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  const [aimed, setAimed] = useState<{frame: Props['frame']; size: Size; camera: Camera} | null>(
    null,
  );
  const [seen, setSeen] = useState<Camera | null>(null);
  // A change of size, as when a banner appears, fits the frame again unless the user has panned.
  const resized = aimed && aimed.size !== size && (!seen || isSameView(seen, aimed.camera));
  if (size && (aimed?.frame !== frame || resized)) {
    const camera = frame.length > 0 ? cameraFitting(frame, size, FRAME_MARGIN_PX) : WORLD;
    setAimed({frame, size, camera});
  }

  const camera = seen ?? aimed?.camera;
  const viewport = useMemo(() => camera && size && {...camera, ...size}, [camera, size]);
  useEffect(() => {
    if (viewport) onViewportChange?.(viewport);
  }, [viewport, onViewportChange]);

  const contactAt = (point: Point): Pin | undefined =>
    viewport
      ? markerAt(
          pins.filter(pin => isContact(pin.look)),
          point,
          viewport,
        )
      : undefined;

  return (
    <View
      testID="map"
      style={[styles.map, style]}
      onLayout={({nativeEvent: {layout}}) => {
        // A screen that is covered measures 0 on the web.
        if (layout.width > 0 && layout.height > 0) {
          setSize({width: layout.width, height: layout.height});
        }
      }}>
      {size && aimed && (
        <MapAdapter
          label={label}
          size={size}
          camera={aimed.camera}
          circles={circles}
          pins={
            dropped
              ? [...pins, {key: 'dropped', lat: dropped.lat, lng: dropped.lng, look: DROPPED}]
              : pins
          }
          onCameraChange={setSeen}
          onPinPress={key => onPinPress?.(key)}
          onPress={point => {
            const pin = contactAt(point);
            if (pin) onPinPress?.(pin.key);
            else onPress?.(point);
          }}
          onLongPress={point => {
            const pin = contactAt(point);
            if (pin) onPinLongPress?.(pin.key);
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: {overflow: 'hidden', backgroundColor: MAP_GROUND},
});
