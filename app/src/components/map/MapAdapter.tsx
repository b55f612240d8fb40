import {type ReactElement, useEffect, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import MapView, {Circle, type Camera as GoogleCamera, PROVIDER_GOOGLE} from 'react-native-maps';

import {type Camera, lookKey} from '@jobsite/core/map';

import {
  BASE_MAP_STYLE,
  CAMERA_MS,
  FENCE,
  fenceFill,
  isContact,
  isTethered,
  lineColour,
} from './look';
import NativePin from './native/NativePin';
import NativePlan from './native/NativePlan';
import NativeTether from './native/NativeTether';
import PinStudio from './native/PinStudio';
import {circleStroke, toLatLng, toPoint} from './native/coordinates';
import {pinPictures, usePinPictures} from './native/pinPictures';
import {usePlanPieces} from './native/usePlanPieces';
import type {AdapterProps} from './types';

const toGoogle = ({centre, zoom}: Camera): GoogleCamera => ({
  center: toLatLng(centre),
  zoom,
  heading: 0,
  pitch: 0,
});

export default function MapAdapter({
  label,
  camera,
  circles,
  pins,
  plan,
  satellite,
  metresPerPixel,
  onCameraChange,
  onPinPress,
  onPress,
  onLongPress,
}: AdapterProps): ReactElement {
  const map = useRef<MapView>(null);
  const [initialCamera] = useState(camera);
  const [ready, setReady] = useState(false);
  usePinPictures();
  const planPieces = usePlanPieces(plan);

  useEffect(() => {
    if (ready && camera !== initialCamera) {
      map.current?.animateCamera(toGoogle(camera), {duration: CAMERA_MS});
    }
  }, [ready, camera, initialCamera]);

  return (
    <>
      <PinStudio pins={pins} />
      <MapView
        ref={map}
        accessibilityLabel={label}
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        mapType={satellite ? 'hybrid' : 'standard'}
        customMapStyle={BASE_MAP_STYLE}
        userInterfaceStyle="light"
        initialCamera={toGoogle(initialCamera)}
        // Hit-testing takes north to be up and the ground to be flat.
        rotateEnabled={false}
        pitchEnabled={false}
        moveOnMarkerPress={false}
        toolbarEnabled={false}
        showsIndoors={false}
        onMapReady={() => setReady(true)}
        onRegionChangeComplete={() =>
          void map.current?.getCamera().then(
            ({center, zoom = camera.zoom}) => onCameraChange({centre: toPoint(center), zoom}),
            // The map was closed meanwhile.
            () => undefined,
          )
        }
        onMarkerPress={({nativeEvent: {id, coordinate}}) => {
          if (pins.some(pin => pin.key === id && isContact(pin.look))) onPinPress(id);
          else onPress(toPoint(coordinate));
        }}
        onPress={({nativeEvent}) => {
          if (nativeEvent.action !== 'marker-press') onPress(toPoint(nativeEvent.coordinate));
        }}
        onLongPress={({nativeEvent}) => onLongPress(toPoint(nativeEvent.coordinate))}>
        {planPieces.map((piece, at) => (
          <NativePlan key={at} plan={piece} />
        ))}
        {circles.map(circle => (
          <Circle
            key={circle.id}
            center={toLatLng(circle)}
            radius={circle.radiusM}
            strokeColor={lineColour(satellite)}
            strokeWidth={circleStroke(circle.dashed ? FENCE.width / 2 : FENCE.width)}
            fillColor={fenceFill({plan, satellite})}
            zIndex={1}
          />
        ))}
        {pins.filter(isTethered).map(pin => (
          <NativeTether
            key={pin.key}
            pin={pin}
            satellite={satellite}
            metresPerPixel={metresPerPixel}
          />
        ))}
        {pins.map(pin => (
          <NativePin key={pin.key} pin={pin} picture={pinPictures.get(lookKey(pin.look))} />
        ))}
      </MapView>
    </>
  );
}
