import {type ReactElement, type ReactNode, useEffect, useMemo, useState} from 'react';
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
  metresPerPixel,
} from '@jobsite/core/map';
import type {Circle} from '@jobsite/core/protocol';
import type {Point} from '@jobsite/core/rules';

import MapAdapter from './MapAdapter';
import MapButtons, {useSatellite} from './MapButtons';
import {MAP_GROUND, isContact} from './look';
import type {Fence, PlanOverlay} from './types';

/** Circles to fit, of which none means the world, or a camera for the map's size. */
export type Frame = readonly Circle[] | ((size: Size) => Camera);

interface Props {
  label: string;
  circles: readonly Fence[];
  /** The camera goes there whenever this is a new object. */
  frame: Frame;
  pins?: readonly Pin[];
  dropped?: Point | null;
  plan?: PlanOverlay | null;
  /** In a row at the top right. */
  buttons?: ReactNode;
  /** Over the map, and under its buttons. */
  children?: ReactNode;
  onPress?: (point: Point) => void;
  onPinPress?: (key: string) => void;
  onPinLongPress?: (key: string) => void;
  /** `asFramed` is false once the user has moved the map. */
  onViewportChange?: (viewport: Viewport, asFramed: boolean) => void;
  style?: StyleProp<ViewStyle>;
}

const WORLD: Camera = {centre: {lat: 30, lng: -40}, zoom: MIN_ZOOM};
const FRAME_MARGIN_PX = 16;
const NO_PINS: Pin[] = [];
const DROPPED = {kind: 'dropped'} as const;

function cameraFor(frame: Frame, size: Size): Camera {
  if (typeof frame === 'function') return frame(size);
  return frame.length > 0 ? cameraFitting(frame, size, FRAME_MARGIN_PX) : WORLD;
}

/** A banner that comes and goes is not worth moving every pin for. */
const differsMuch = (a: Size, b: Size): boolean =>
  Math.abs(a.width / b.width - 1) > 0.2 || Math.abs(a.height / b.height - 1) > 0.2;

/** The app's one map. It aims the camera and works out what a touch meant, for either adapter. */
export default function MapCanvas({
  label,
  circles,
  frame,
  pins = NO_PINS,
  dropped,
  plan = null,
  buttons,
  children,
  onPress,
  onPinPress,
  onPinLongPress,
  onViewportChange,
  style,
}: Props): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  const [aimed, setAimed] = useState<{frame: Frame; size: Size; camera: Camera} | null>(null);
  const [seen, setSeen] = useState<Camera | null>(null);
  const satellite = useSatellite();
  const asFramed = !aimed || !seen || isSameView(seen, aimed.camera);
  if (size && (aimed?.frame !== frame || (asFramed && differsMuch(size, aimed.size)))) {
    setAimed({frame, size, camera: cameraFor(frame, size)});
  }

  const camera = seen ?? aimed?.camera;
  const viewport = useMemo(() => camera && size && {...camera, ...size}, [camera, size]);
  useEffect(() => {
    if (viewport) onViewportChange?.(viewport, asFramed);
  }, [viewport, asFramed, onViewportChange]);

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
      {size && aimed && viewport && (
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
          plan={plan}
          satellite={satellite}
          metresPerPixel={metresPerPixel(viewport)}
          onCameraChange={setSeen}
          onPinLongPress={key => onPinLongPress?.(key)}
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
      {children}
      <MapButtons>{buttons}</MapButtons>
    </View>
  );
}

const styles = StyleSheet.create({
  map: {overflow: 'hidden', backgroundColor: MAP_GROUND},
});
