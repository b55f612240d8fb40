export interface Point {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_M = 6_371_000;
const RADIANS = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS;

/** The haversine distance. */
export function distanceM(a: Point, b: Point): number {
  const sinLat = Math.sin(((b.lat - a.lat) * RADIANS) / 2);
  const sinLng = Math.sin(((b.lng - a.lng) * RADIANS) / 2);
  const h =
    sinLat * sinLat + Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * sinLng * sinLng;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(h)));
}

/** The point a short way north and east of `from`. */
export function offsetM(from: Point, northM: number, eastM = 0): Point {
  const lng = from.lng + eastM / (METRES_PER_DEGREE * Math.cos(from.lat * RADIANS));
  return {
    lat: from.lat + northM / METRES_PER_DEGREE,
    lng: lng - 360 * Math.round(lng / 360),
  };
}
