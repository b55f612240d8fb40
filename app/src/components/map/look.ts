import {StyleSheet} from 'react-native';

import type {Pin, PinLook} from '@jobsite/core/map';
import {COLORS, tradeColour} from 'src/constants';

import type {AdapterProps} from './types';

export const GLIDE_MS = 400;
export const CAMERA_MS = 350;

export const MAP_GROUND = '#EEF1F6';
export const FENCE = {width: 2, dash: [7, 6]};
/** The line from a pin to the dot at its true place. */
export const TETHER = {width: 1.5, dotRadius: 4.5};

/** A surface that lies over the map. */
export const FLOATING = {backgroundColor: COLORS.white, boxShadow: '0 1px 4px #17181B33'} as const;

/** Covers the map, to take the touches that would move it. */
export const GLASS = {
  ...StyleSheet.absoluteFill,
  userSelect: 'none',
  touchAction: 'none',
} as object;

export const lineColour = (satellite: boolean): string => (satellite ? COLORS.white : COLORS.slate);

/** A wash sets the site off from plain ground, and would only dull a picture. */
export const fenceFill = ({plan, satellite}: Pick<AdapterProps, 'plan' | 'satellite'>): string =>
  plan || satellite ? '#FFFFFF00' : '#FFFFFF80';

export const isTethered = (pin: Pin): pin is Required<Pin> => pin.truePlace !== undefined;

export function tetherColours(look: PinLook, satellite: boolean): {line: string; dot: string} {
  const person = look.kind === 'person' ? look : null;
  const dot = person?.talking ? COLORS.green : tradeColour(person?.trade);
  return {line: satellite ? COLORS.white : dot, dot};
}

/** Whether it stands for people, and so can be tapped. */
export const isContact = ({kind}: PinLook): boolean => kind === 'person' || kind === 'cluster';

/** What matters most is drawn on top. */
export function layerOf(look: PinLook): number {
  if (look.kind === 'fence' || look.kind === 'spot') return 0;
  if (look.kind !== 'person') return isContact(look) ? 2 : 1;
  if (look.talking) return 4;
  return look.selected || look.hindrance === 'pending' ? 3 : 2;
}

/** Shops and stations are noise under a crew's pins. */
export const BASE_MAP_STYLE = [
  {featureType: 'poi', stylers: [{visibility: 'off'}]},
  {featureType: 'transit', stylers: [{visibility: 'off'}]},
  {stylers: [{saturation: -60}]},
];
