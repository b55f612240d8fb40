import type L from 'leaflet';
import {type ReactElement, useEffect, useRef} from 'react';

import {showGoogleMap} from './showGoogleMap';
import {showMetreGrid} from './showMetreGrid';

const GOOGLE_KEY = process.env.EXPO_PUBLIC_GOOGLE_MAPS_WEB_KEY;

/** The ground under Leaflet's circles and pins. */
export default function BaseMap({map}: {map: L.Map}): ReactElement {
  const ground = useRef<HTMLDivElement>(null);
  useEffect(
    () =>
      GOOGLE_KEY
        ? showGoogleMap(map, ground.current!, GOOGLE_KEY)
        : showMetreGrid(map, ground.current!),
    [map],
  );
  return <div ref={ground} inert className="map-layer" />;
}
