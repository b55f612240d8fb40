import type L from 'leaflet';

import {BASE_MAP_STYLE} from '../look';
import type {Ground} from './BaseMap';

interface GoogleCamera {
  center: L.LatLngLiteral;
  zoom: number;
}

/** The little of the Maps JavaScript API that is used. */
interface GoogleMaps {
  Map: new (
    element: HTMLElement,
    options: GoogleCamera & Record<string, unknown>,
  ) => {
    moveCamera(camera: GoogleCamera): void;
    setMapTypeId(id: string): void;
  };
}

let loading: Promise<GoogleMaps> | undefined;

function load(key: string): Promise<GoogleMaps> {
  return new Promise((resolve, reject) => {
    const page = window as unknown as {google: {maps: GoogleMaps}; onGoogleMaps: () => void};
    page.onGoogleMaps = () => resolve(page.google.maps);
    const query = new URLSearchParams({key, loading: 'async', callback: 'onGoogleMaps'});
    const script = document.createElement('script');
    script.src = `https://maps.googleapis.com/maps/api/js?${query}`;
    script.onerror = reject;
    document.head.append(script);
  });
}

/** Google's map as a picture that follows Leaflet's camera. */
export function showGoogleMap(map: L.Map, ground: HTMLElement, key: string): Ground {
  const camera = (): GoogleCamera => {
    const {lat, lng} = map.getCenter();
    return {center: {lat, lng}, zoom: map.getZoom()};
  };
  let base: InstanceType<GoogleMaps['Map']> | undefined;
  let mapTypeId = 'roadmap';
  const follow = (): void => base?.moveCamera(camera());
  map.on('move', follow);

  (loading ??= load(key)).then(
    google => {
      if (!ground.isConnected) return;
      base = new google.Map(ground, {
        ...camera(),
        mapTypeId,
        tilt: 0,
        styles: BASE_MAP_STYLE,
        disableDefaultUI: true,
        keyboardShortcuts: false,
        gestureHandling: 'none',
        isFractionalZoomEnabled: true,
      });
    },
    // The fences and pins work without it, and the next map tries again.
    () => (loading = undefined),
  );
  return {
    showSatellite(shown) {
      mapTypeId = shown ? 'hybrid' : 'roadmap';
      base?.setMapTypeId(mapTypeId);
    },
    remove: () => void map.off('move', follow),
  };
}
