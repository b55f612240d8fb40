import {type ReactElement, memo} from 'react';
import {Circle, Polyline} from 'react-native-maps';

import type {Pin} from '@jobsite/core/map';
import {COLORS} from 'src/constants';

import {TETHER, tetherColours} from '../look';
import {circleStroke, toLatLng} from './coordinates';

interface Props {
  pin: Required<Pin>;
  satellite: boolean;
  metresPerPixel: number;
}

function NativeTether({pin, satellite, metresPerPixel}: Props): ReactElement {
  const {line, dot} = tetherColours(pin.look, satellite);
  return (
    <>
      <Polyline
        coordinates={[pin, pin.truePlace].map(toLatLng)}
        strokeColor={line}
        strokeWidth={TETHER.width}
        zIndex={2}
      />
      <Circle
        center={toLatLng(pin.truePlace)}
        radius={TETHER.dotRadius * metresPerPixel}
        strokeColor={COLORS.white}
        strokeWidth={circleStroke(TETHER.width)}
        fillColor={dot}
        zIndex={3}
      />
    </>
  );
}

export default memo(NativeTether);
