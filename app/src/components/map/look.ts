import type {PinLook} from '@jobsite/core/map';
import {COLORS} from 'src/constants';

export const GLIDE_MS = 900;
export const CAMERA_MS = 350;

export const MAP_GROUND = '#EEF1F6';
export const FENCE = {stroke: COLORS.slate, fill: '#FFFFFF80', width: 2, dash: [7, 6]};

/** Whether it stands for people, and so can be tapped. */
export const isContact = ({kind}: PinLook): boolean => kind === 'person' || kind === 'cluster';

/** What matters most is drawn on top. */
export function layerOf(look: PinLook): number {
  if (look.kind === 'place') return 0;
  if (look.kind === 'own' || look.kind === 'dropped') return 1;
  if (look.talking) return 4;
  return look.kind === 'person' && (look.selected || look.hindrance === 'pending') ? 3 : 2;
}

/** Shops and stations are noise under a crew's pins. */
export const BASE_MAP_STYLE = [
  {featureType: 'poi', stylers: [{visibility: 'off'}]},
  {featureType: 'transit', stylers: [{visibility: 'off'}]},
  {stylers: [{saturation: -60}]},
];
