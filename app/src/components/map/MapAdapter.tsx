import {type ReactElement, useEffect, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import MapView, {Circle, type Camera as GoogleCamera, PROVIDER_GOOGLE} from 'react-native-maps';

import type {Camera} from '@jobsite/core/map';

import {BASE_MAP_STYLE, CAMERA_MS, FENCE, isContact} from './look';
import NativePin from './native/NativePin';
import PinStudio from './native/PinStudio';
import {toLatLng, toPoint} from './native/coordinates';
import {pictureKeyOf, pinPictures, usePinPictures} from './native/pinPictures';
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
  onCameraChange,
  onPinPress,
  onPress,
  onLongPress,
}: AdapterProps): ReactElement {
  const map = useRef<MapView>(null);
  const [initialCamera] = useState(camera);
  const [ready, setReady] = useState(false);
  usePinPictures();

  useEffect(() => {
    if (ready && camera !== initialCamera) {
      map.current?.animateCamera(toGoogle(camera), {duration: CAMERA_MS});
    }
  }, [ready, camera, initialCamera]);

  return (
    <>
      <PinStudio looks={pins.map(pin => pin.look)} />
      <MapView
        ref={map}
        accessibilityLabel={label}
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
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
        {circles.map(circle => (
          <Circle
            key={circle.id}
            center={toLatLng(circle)}
            radius={circle.radiusM}
            strokeColor={FENCE.stroke}
            strokeWidth={circle.dashed ? FENCE.width / 2 : FENCE.width}
            fillColor={FENCE.fill}
          />
        ))}
        {pins.map(pin => (
          <NativePin key={pin.key} pin={pin} picture={pinPictures.get(pictureKeyOf(pin.look))} />
        ))}
      </MapView>
    </>
  );
}
