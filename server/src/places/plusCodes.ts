import {decode, expand} from 'pluscodes';

import type {Point} from '@jobsite/core/rules';

const DIGIT = '[2-9CFGHJMPQRVWX]';
const PLUS_CODE = new RegExp(
  String.raw`\b((?:${DIGIT}{2}){2,4}\+${DIGIT}{2})(${DIGIT}{0,5})\b`,
  'i',
);
const FULL_LENGTH = 11;

export interface PlusCode {
  /** What else was typed: the town that a short code is in. */
  locality: string;
  /** A short code repeats about every 100 km, so it needs a point to be near. */
  pointNear: (reference?: Point) => Point | null;
}

export function readPlusCode(typed: string): PlusCode | null {
  const [, code, finer] = PLUS_CODE.exec(typed.toUpperCase()) ?? [];
  if (!code) return null;
  return {
    locality: typed.replace(PLUS_CODE, '').trim(),
    pointNear(reference) {
      // `expand` takes only two digits after the plus.
      const full =
        code.length === FULL_LENGTH
          ? code
          : reference && expand(code, {latitude: reference.lat, longitude: reference.lng});
      const point = full ? decode(full + finer) : null;
      if (!point || point.latitude > 90 || point.longitude > 180) return null;
      return {lat: point.latitude, lng: point.longitude};
    },
  };
}
