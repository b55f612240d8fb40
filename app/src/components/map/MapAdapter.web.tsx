import L from 'leaflet';

import 'leaflet/dist/leaflet.css';

import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';

import {MAX_ZOOM, MIN_ZOOM} from '@jobsite/core/map';

import {CAMERA_MS, FENCE, fenceFill, isTethered, lineColour} from './look';
import type {AdapterProps} from './types';
import BaseMap from './web/BaseMap';
import LeafletPin from './web/LeafletPin';
import LeafletPlan from './web/LeafletPlan';
import LeafletTether from './web/LeafletTether';
import {listenForTouches} from './web/listenForTouches';

import './web/map.css';

export default function MapAdapter(props: AdapterProps): ReactElement {
  const {label, size, camera, circles, pins, plan, satellite} = props;
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<L.Map | null>(null);
  const latest = useEffectEvent(() => props);

  useLayoutEffect(() => {
    const {centre, zoom} = latest().camera;
    const created = L.map(container.current!, {
      center: centre,
      zoom,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      zoomSnap: 0,
      // The ground under it follows `move` events, which a CSS zoom does not send.
      zoomAnimation: false,
      zoomControl: false,
      attributionControl: false,
      doubleClickZoom: false,
      trackResize: false,
      tapHold: false,
      worldCopyJump: true,
    });
    created.on('moveend', () => {
      const {lat, lng} = created.getCenter().wrap();
      latest().onCameraChange({centre: {lat, lng}, zoom: created.getZoom()});
    });
    const stopListening = listenForTouches(created, () => latest());
    setMap(created);
    return () => {
      stopListening();
      created.remove();
    };
  }, []);

  useEffect(() => void map?.invalidateSize(), [map, size]);

  useEffect(() => {
    const near = map?.getBounds().pad(2).contains(camera.centre);
    const arrived = map?.getZoom() === camera.zoom && map.getCenter().equals(camera.centre);
    if (!arrived)
      map?.flyTo(camera.centre, camera.zoom, {animate: near, duration: CAMERA_MS / 1000});
  }, [map, camera]);

  const fillColor = fenceFill(props);
  useEffect(() => {
    if (!map) return;
    const layers = circles.map(({lat, lng, radiusM, dashed}) =>
      L.circle([lat, lng], {
        radius: radiusM,
        color: lineColour(satellite),
        weight: FENCE.width,
        fillColor,
        fillOpacity: 1,
        dashArray: dashed ? FENCE.dash : undefined,
        interactive: false,
      })
        .addTo(map)
        .bringToBack(),
    );
    return () => layers.forEach(layer => layer.remove());
  }, [map, circles, satellite, fillColor]);

  return (
    <>
      {map && <BaseMap map={map} satellite={satellite} />}
      <div ref={container} role="group" aria-label={label} className="map-layer" />
      {map && plan && <LeafletPlan map={map} plan={plan} />}
      {map &&
        pins
          .filter(isTethered)
          .map(pin => <LeafletTether key={pin.key} map={map} pin={pin} satellite={satellite} />)}
      {map && pins.map(pin => <LeafletPin key={pin.key} map={map} pin={pin} />)}
    </>
  );
}
