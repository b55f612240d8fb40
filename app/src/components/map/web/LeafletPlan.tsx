import {t} from '@lingui/core/macro';
import L from 'leaflet';
import {type ReactElement, useLayoutEffect, useState} from 'react';
import {createPortal} from 'react-dom';

import {planCorners} from '@jobsite/core/map';

import type {PlanOverlay} from '../types';

/** Leaflet places an upright frame, and the picture turns inside it. */
export default function LeafletPlan({map, plan}: {map: L.Map; plan: PlanOverlay}): ReactElement {
  const {uri, aspect, placement, opacity} = plan;
  const [{frame, overlay}] = useState(() => {
    const frame = L.SVG.create('svg');
    frame.style.overflow = 'visible';
    const bounds = L.latLngBounds(planCorners(placement, aspect));
    return {frame, overlay: L.svgOverlay(frame, bounds, {pane: 'tilePane'})};
  });

  useLayoutEffect(() => {
    overlay.addTo(map);
    return () => void overlay.remove();
  }, [map, overlay]);
  useLayoutEffect(
    () => void overlay.setBounds(L.latLngBounds(planCorners(placement, aspect))),
    [overlay, placement, aspect],
  );

  return createPortal(
    <image
      role="img"
      aria-label={t`Site plan`}
      href={uri}
      width="100%"
      height="100%"
      preserveAspectRatio="none"
      opacity={opacity}
      style={{transform: `rotate(${placement.bearing}deg)`, transformOrigin: 'center'}}
    />,
    frame,
  );
}
