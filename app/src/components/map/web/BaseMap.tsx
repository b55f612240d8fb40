import type L from 'leaflet';
import {type ReactElement, useEffect, useRef, useState} from 'react';

import {GOOGLE_KEY} from '../google.web';
import {showGoogleMap} from './showGoogleMap';
import {showMetreGrid} from './showMetreGrid';

export interface Ground {
  showSatellite?(shown: boolean): void;
  remove(): void;
}

/** The ground under Leaflet's circles and pins. */
export default function BaseMap({map, satellite}: {map: L.Map; satellite: boolean}): ReactElement {
  const element = useRef<HTMLDivElement>(null);
  const [ground, setGround] = useState<Ground>();
  useEffect(() => {
    const shown = GOOGLE_KEY
      ? showGoogleMap(map, element.current!, GOOGLE_KEY)
      : showMetreGrid(map, element.current!);
    setGround(shown);
    return shown.remove;
  }, [map]);
  useEffect(() => ground?.showSatellite?.(satellite), [ground, satellite]);
  return <div ref={element} className={GOOGLE_KEY ? 'map-layer map-google' : 'map-layer'} />;
}
