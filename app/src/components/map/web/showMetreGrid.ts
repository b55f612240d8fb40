import L from 'leaflet';

import {metresPerPixel} from '@jobsite/core/map';

import type {Ground} from './BaseMap';

const SMALLEST_SQUARE_PX = 18;
const SQUARES_PER_BLOCK = 5;
const REANCHOR_M = 20_000;
const lines = (colour: string): string =>
  `linear-gradient(${colour} 1px, transparent 0), linear-gradient(90deg, ${colour} 1px, transparent 0)`;

/** The next of 1, 2, 5, 10, 20... */
function roundUp(metres: number): number {
  const decade = 10 ** Math.floor(Math.log10(metres));
  return [1, 2, 5, 10].find(step => step * decade >= metres)! * decade;
}

/** Squared paper in round metres, with a scale bar. */
export function showMetreGrid(map: L.Map, ground: HTMLElement): Ground {
  let anchor = map.getCenter();
  const draw = (): void => {
    if (anchor.distanceTo(map.getCenter()) > REANCHOR_M) anchor = map.getCenter();
    const scale = metresPerPixel({centre: anchor, zoom: map.getZoom()});
    const square = roundUp(SMALLEST_SQUARE_PX * scale) / scale;
    const block = square * SQUARES_PER_BLOCK;
    const {x, y} = map.latLngToContainerPoint(anchor);
    ground.style.backgroundSize = [block, block, square, square]
      .map(px => `${px}px ${px}px`)
      .join();
    ground.style.backgroundPosition = `${x}px ${y}px`;
  };
  ground.style.backgroundImage = `${lines('#D5DBE7')}, ${lines('#E3E7F0')}`;
  const scaleBar = L.control.scale({imperial: false, maxWidth: 80}).addTo(map);
  map.on('move resize', draw);
  draw();
  return {
    remove() {
      map.off('move resize', draw);
      scaleBar.remove();
    },
  };
}
