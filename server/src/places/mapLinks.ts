import type {Point} from '@jobsite/core/rules';

import {parseCoordinates} from './coordinates';

export interface MapLink {
  /** The place that the link is about, or a route's end. */
  pin?: Point;
  /** The middle of the map that it opens, which may be far from that place. */
  view?: Point;
  /** What it calls the place, or else the words that were pasted with it. */
  words: string;
}

const LINK = /(?:https?:\/\/|\bgeo:|\b(?:www\.|maps\.)[a-z.]+\/|\bgoogle\.[a-z.]+\/maps)\S+/i;

/** The parameters in which Google, Apple, Waze, Bing and OpenStreetMap name a place, surest first. */
const PLACE_PARAMETERS = [
  'daddr',
  'destination',
  'to',
  'route',
  'rtp',
  'coordinate',
  'sp',
  'address',
  'q',
  'query',
];
const VIEW_PARAMETERS = ['ll', 'center', 'viewpoint', 'sll', 'cp'];

const DEGREES = String.raw`(-?\d{1,3}\.\d+)`;
const PAIR = new RegExp(`${DEGREES}[,~_/] ?${DEGREES}`, 'g');
/** In Google's `data`, an earlier search comes before the pin, and a route's start before its end. */
const GOOGLE_PIN = new RegExp(`!3d${DEGREES}!4d${DEGREES}`, 'g');
const GOOGLE_STOP = new RegExp(`!2m2!1d${DEGREES}!2d${DEGREES}`, 'g');

function lastPair(text: string, pattern: RegExp, order: 'lat' | 'lng' = 'lat'): Point | undefined {
  const pair = [...text.matchAll(pattern)].at(-1)?.slice(1);
  return (pair && parseCoordinates((order === 'lat' ? pair : pair.reverse()).join())) ?? undefined;
}

const pointIn = (text = ''): Point | undefined => parseCoordinates(text) ?? lastPair(text, PAIR);

/** Unlike `decodeURIComponent`, this takes a stray "%", and reads "+" as a space. */
const decode = (part: string): string =>
  new URLSearchParams(`part=${part.replaceAll('&', '%26')}`).get('part')!;

/** Reads the link in `typed`, if it has one. A short link says nothing, and is not followed. */
export function readMapLink(typed: string): MapLink | null {
  const link = LINK.exec(typed.replace(/(\d), +(?=-?\d+\.\d)/g, '$1,'))?.[0];
  if (!link) return null;
  const path = link.split(/[?#]/, 1)[0]!;
  const parameters = new URLSearchParams(link.slice(path.length + 1).replace('#', '&'));
  const firstOf = (names: string[]): string | undefined =>
    names.map(name => parameters.get(name) ?? '').find(Boolean);

  const parts = path.split('/').filter(Boolean).map(decode);
  const verbAt = parts.findIndex(part => /^(place|search|dir)$/.test(part));
  const stops = parts.slice(verbAt + 1).filter(part => verbAt >= 0 && !/^@|^\w+=/.test(part));
  const named = stops.at(-1) ?? firstOf(PLACE_PARAMETERS)?.split(' to:').at(-1);
  const words = named ?? typed.replace(link, ' ');

  if (parts[verbAt] === 'dir' || firstOf(['daddr', 'destination'])) {
    return {words, pin: pointIn(named) ?? lastPair(decode(link), GOOGLE_STOP, 'lng')};
  }
  // To all but Google, `ll` is the pin.
  const marked = [
    /google\./i.test(path) ? '' : firstOf(['ll']),
    `${parameters.get('mlat')},${parameters.get('mlon')}`,
    /^geo:(?!0(?:\.0+)?,0)(.*?,[^,;]*)/i.exec(path)?.[1],
  ];
  const shown = [
    parts
      .find(part => part.startsWith('@'))
      ?.split(',', 2)
      .join(),
    firstOf([...VIEW_PARAMETERS, 'map']),
  ];
  return {
    words,
    pin: lastPair(decode(link), GOOGLE_PIN) ?? [named, ...marked].map(pointIn).find(Boolean),
    view: shown.map(pointIn).find(Boolean),
  };
}
