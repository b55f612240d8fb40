import {type ReactElement, memo, useEffect, useRef, useState} from 'react';
import {Platform} from 'react-native';
import {type MapMarker, Marker} from 'react-native-maps';

import type {Pin} from '@jobsite/core/map';

import {frameOf} from '../art/measures';
import {describePin} from '../describePin';
import {GLIDE_MS, isContact, layerOf} from '../look';
import {toLatLng} from './coordinates';

interface Props {
  pin: Pin;
  /** Undefined while it is being drawn, and the last one shows meanwhile. */
  picture: string | undefined;
}

/** A marker with an image and no child view, since Android clips and flickers those. */
function NativePin({pin: {key, lat, lng, look}, picture}: Props): ReactElement | null {
  const marker = useRef<MapMarker>(null);
  const [uri, setUri] = useState(picture);
  if (picture && picture !== uri) setUri(picture);

  // Only Android's markers can be animated. The coordinate prop follows once the glide is over.
  const glides = Platform.OS === 'android' && isContact(look) && uri !== undefined;
  const [rest, setRest] = useState({lat, lng});
  const away = rest.lat !== lat || rest.lng !== lng;
  if (away && !glides) setRest({lat, lng});
  useEffect(() => {
    if (!away) return;
    marker.current?.animateMarkerToCoordinate(toLatLng({lat, lng}), GLIDE_MS);
    const timer = setTimeout(() => setRest({lat, lng}), GLIDE_MS);
    return () => clearTimeout(timer);
  }, [away, lat, lng]);

  if (!uri) return null;
  const {width, height, x, y} = frameOf(look);
  return (
    <Marker
      ref={marker}
      identifier={key}
      accessibilityLabel={describePin(look)}
      coordinate={toLatLng(rest)}
      anchor={{x: x / width, y: y / height}}
      zIndex={layerOf(look)}
      tracksViewChanges={false}
      // iOS centres the map on a tapped marker, so there the map takes the tap and finds the pin.
      tappable={Platform.OS !== 'ios'}
      // Android has only `image`. On iOS that makes a child view, and `icon` does not.
      {...(Platform.OS === 'ios' ? {icon: {uri}} : {image: {uri}})}
    />
  );
}

export default memo(NativePin);
