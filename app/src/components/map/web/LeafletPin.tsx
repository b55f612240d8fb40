import L from 'leaflet';
import {type ReactElement, memo, useLayoutEffect, useState} from 'react';
import {createPortal} from 'react-dom';

import type {Pin} from '@jobsite/core/map';

import LivePinArt from '../art/LivePinArt';
import {frameOf} from '../art/measures';
import {describePin} from '../describePin';
import {GLIDE_MS, isContact, layerOf} from '../look';

/** Leaflet adds a marker's height on screen to its z-index. */
const LAYER_STEP = 10_000;

/** Leaflet gets an empty element and React fills it, so a name is never read as markup. */
function LeafletPin({map, pin}: {map: L.Map; pin: Pin}): ReactElement {
  const {key, lat, lng, look} = pin;
  const [{host, marker}] = useState(() => {
    const host = document.createElement('div');
    const icon = L.divIcon({html: host, className: 'map-pin', iconSize: [0, 0]});
    return {host, marker: L.marker([lat, lng], {icon, interactive: false, keyboard: false})};
  });

  useLayoutEffect(() => {
    marker.addTo(map);
    // A zoom moves every marker at once, which must not look like walking.
    const halt = (): void => void marker.getElement()?.style.removeProperty('transition');
    map.on('zoomstart viewprereset', halt);
    return () => {
      map.off('zoomstart viewprereset', halt);
      marker.remove();
    };
  }, [map, marker]);

  const glides = isContact(look) || look.kind === 'own';
  useLayoutEffect(() => {
    if (marker.getLatLng().equals([lat, lng])) return;
    if (glides) marker.getElement()?.style.setProperty('transition', `transform ${GLIDE_MS}ms`);
    marker.setLatLng([lat, lng]);
  }, [marker, lat, lng, glides]);

  const layer = layerOf(look);
  useLayoutEffect(() => void marker.setZIndexOffset(layer * LAYER_STEP), [marker, layer]);

  const {x, y} = frameOf(look);
  return createPortal(
    <>
      <div className="map-art" style={{left: -x, top: -y}}>
        <LivePinArt look={look} />
      </div>
      {isContact(look) ? (
        <button
          className="map-touch"
          data-pin={key}
          data-testid={look.kind === 'cluster' ? 'cluster' : 'pin'}
          aria-label={describePin(look)}
          aria-pressed={look.kind === 'person' ? look.selected : undefined}
        />
      ) : (
        <div role="img" aria-label={describePin(look)} />
      )}
    </>,
    host,
  );
}

export default memo(LeafletPin);
