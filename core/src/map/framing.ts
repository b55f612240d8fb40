import type {Circle} from '../protocol';
import {type Point, distanceM} from '../rules';
import {
  type Camera,
  type Size,
  type Viewport,
  beyondEdge,
  cameraFitting,
  fromScreen,
  metresPerPixel,
  toScreen,
} from './camera';
import {wanderPx} from './clusters';
import type {Positions} from './positions';
import type {Person} from './roster';
import {ALL_FACES, MOST_EDGE_FACES} from './subjects';

/** Any closer, and GPS error would look like walking. */
const CLOSEST_M_PER_PX = 0.2;
/** Room for a face at the rim of the crew. A crowd's clusters lie well inside its rim. */
const MARGIN_PX = {faces: 64, crowd: 24};
/** And more at the foot, where notices show. */
const FOOT_PX = 40;
/** A straggler is this many times further out than most of the crew, and out of shouting range. */
const STRAGGLER = {times: 4, leastM: 120};
const MOST = 0.6;
/** An even sample this large frames a crowd as well as all of it would. */
const SAMPLE = 300;
/** Wide enough that someone pacing at the rim of the crew does not rock the camera. */
const LOST = {share: 0.04, zoomLevels: 2};

const quantile = (values: number[], share: number): number =>
  values.sort((a, b) => a - b)[Math.floor(share * (values.length - 1) + 0.5)]!;

function withoutStragglers(points: readonly Point[]): Point[] {
  if (points.length === 0) return [];
  const median = (axis: keyof Point): number =>
    quantile(
      points.map(point => point[axis]),
      0.5,
    );
  const middle = {lat: median('lat'), lng: median('lng')};
  const distances = points.map(point => distanceM(middle, point));
  const reach = Math.max(STRAGGLER.leastM, STRAGGLER.times * quantile([...distances], MOST));
  return points.filter((_, index) => distances[index]! <= reach);
}

/**
 * The places to bring into view: the body of this site's crew. Stragglers and other sites' people
 * are left to the edges, unless a small crew would then not be all faces.
 */
export function bodyOfCrew(
  people: readonly Person[],
  positions: Positions,
  siteId: string,
): Point[] {
  const placesOf = (some: readonly Person[]): Point[] => {
    const stride = Math.ceil(some.length / SAMPLE);
    return some.filter((_, index) => index % stride === 0).map(({slot}) => positions.get(slot)!);
  };
  const placed = people.filter(({slot}) => positions.get(slot));
  const suits = (body: Point[]): boolean =>
    placed.length > ALL_FACES || placed.length - body.length <= MOST_EDGE_FACES;

  const here = withoutStragglers(placesOf(placed.filter(person => person.siteId === siteId)));
  if (suits(here)) return here;
  const anywhere = withoutStragglers(placesOf(placed));
  return suits(anywhere) ? anywhere : placesOf(placed);
}

/** The camera for pins at these places. Needs one or more. */
export function cameraOnPeople(places: readonly Point[], size: Size): Camera {
  const dots = places.map(({lat, lng}): Circle => ({lat, lng, radiusM: 1}));
  const margin = places.length > 2 * ALL_FACES ? MARGIN_PX.crowd : MARGIN_PX.faces;
  const camera = cameraFitting(dots, {...size, height: size.height - FOOT_PX}, margin);
  const tooClose = Math.log2(CLOSEST_M_PER_PX / metresPerPixel(camera));
  const zoom = camera.zoom - Math.max(0, tooClose);
  const lower = {x: size.width / 2, y: (size.height + FOOT_PX) / 2};
  return {centre: fromScreen(lower, {...size, centre: camera.centre, zoom}), zoom};
}

/** Whether these places have walked out of a view, or shrunk to a small part of it. */
export function hasLost(places: readonly Point[], viewport: Viewport): boolean {
  if (places.length === 0) return false;
  const slack = wanderPx(viewport);
  const gone = places.filter(place => beyondEdge(toScreen(place, viewport), viewport) > slack);
  const closer = cameraOnPeople(places, viewport).zoom - viewport.zoom;
  return gone.length > places.length * LOST.share || closer > LOST.zoomLevels;
}
