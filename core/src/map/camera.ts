import type {Circle} from '../protocol';
import {METRES_PER_DEGREE, type Point, distanceM, offsetM} from '../rules';

/** A place on screen in pixels, or on the Web Mercator square from 0 to 1. */
export interface XY {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rect = XY & Size;

export interface Camera {
  centre: Point;
  /** As Google and Leaflet count it: the world is 256 × 2^zoom pixels wide. */
  zoom: number;
}

export type Viewport = Camera & Size;

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 21;

const TILE_PX = 256;
const RADIANS = Math.PI / 180;
const MAX_LATITUDE = 85.05;

export const worldPx = (zoom: number): number => TILE_PX * 2 ** zoom;

export const mercatorX = (lng: number): number => lng / 360 + 0.5;

export function mercatorY(lat: number): number {
  const sin = Math.sin(clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS);
  return 0.5 - Math.atanh(sin) / (2 * Math.PI);
}

/** The short way round, for a site on the 180th meridian. */
export const eastOf = (x: number, originX: number): number => x - originX - Math.round(x - originX);

function pointAt({x, y}: XY): Point {
  const lat = Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS;
  return {lat, lng: eastOf(x, 0.5) * 360};
}

export function toScreen(point: Point, {centre, zoom, width, height}: Viewport): XY {
  return {
    x: eastOf(mercatorX(point.lng), mercatorX(centre.lng)) * worldPx(zoom) + width / 2,
    y: (mercatorY(point.lat) - mercatorY(centre.lat)) * worldPx(zoom) + height / 2,
  };
}

export function fromScreen({x, y}: XY, {centre, zoom, width, height}: Viewport): Point {
  return pointAt({
    x: mercatorX(centre.lng) + (x - width / 2) / worldPx(zoom),
    y: mercatorY(centre.lat) + (y - height / 2) / worldPx(zoom),
  });
}

export const gapBetween = (a: XY, b: XY): number => Math.hypot(a.x - b.x, a.y - b.y);

/** Degrees clockwise from up, which is north. */
export const bearingBetween = (from: XY, to: XY): number =>
  (Math.atan2(to.x - from.x, from.y - to.y) / RADIANS + 360) % 360;

export const clamp = (value: number, least: number, most: number): number =>
  Math.max(least, Math.min(most, value));

/** How far outside the screen a place lies. */
export const beyondEdge = (place: XY, {width, height}: Size): number =>
  gapBetween(place, {x: clamp(place.x, 0, width), y: clamp(place.y, 0, height)});

export function metresPerPixel({centre, zoom}: Camera): number {
  return (360 * METRES_PER_DEGREE * Math.cos(centre.lat * RADIANS)) / worldPx(zoom);
}

/** Equal but for a map's rounding to whole pixels. */
export const isSameView = (a: Camera, b: Camera): boolean =>
  Math.abs(a.zoom - b.zoom) < 0.01 && distanceM(a.centre, b.centre) < 3 * metresPerPixel(a);

/** The closest camera that shows every circle whole, with a margin in pixels. Needs one or more. */
export function cameraFitting(circles: readonly Circle[], size: Size, margin: number): Camera {
  const originX = mercatorX(circles[0]!.lng);
  let [west, east, north, south] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const circle of circles) {
    const northEast = offsetM(circle, circle.radiusM, circle.radiusM);
    const southWest = offsetM(circle, -circle.radiusM, -circle.radiusM);
    west = Math.min(west, eastOf(mercatorX(southWest.lng), originX));
    east = Math.max(east, eastOf(mercatorX(northEast.lng), originX));
    north = Math.min(north, mercatorY(northEast.lat));
    south = Math.max(south, mercatorY(southWest.lat));
  }
  const room = (side: number): number => Math.max(side - 2 * margin, side / 2, 1);
  const scale = Math.min(room(size.width) / (east - west), room(size.height) / (south - north));
  return {
    centre: pointAt({x: originX + (west + east) / 2, y: (north + south) / 2}),
    zoom: clamp(Math.log2(scale / TILE_PX), MIN_ZOOM, MAX_ZOOM),
  };
}
