import L from 'leaflet';
import {memo, useLayoutEffect} from 'react';

import type {Pin} from '@jobsite/core/map';
import {COLORS} from 'src/constants';

import {TETHER, tetherColours} from '../look';

interface Props {
  map: L.Map;
  pin: Required<Pin>;
  satellite: boolean;
}

function LeafletTether({map, pin: {lat, lng, truePlace, look}, satellite}: Props): null {
  const {line, dot} = tetherColours(look, satellite);
  useLayoutEffect(() => {
    const stroke = {weight: TETHER.width, interactive: false};
    const path = L.polyline([[lat, lng], truePlace], {...stroke, color: line, opacity: 0.7});
    const end = L.circleMarker(truePlace, {
      ...stroke,
      // Above every line.
      pane: 'shadowPane',
      radius: TETHER.dotRadius,
      color: COLORS.white,
      fillColor: dot,
      fillOpacity: 1,
    });
    const both = L.layerGroup([path, end]).addTo(map);
    return () => void both.remove();
  }, [map, lat, lng, truePlace, line, dot]);
  return null;
}

export default memo(LeafletTether);
