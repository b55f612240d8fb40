import type {Circle} from '../protocol';
import {
  type Size,
  type Viewport,
  beyondEdge,
  eastOf,
  mercatorX,
  mercatorY,
  metresPerPixel,
  toScreen,
} from './camera';
import type {Cluster} from './clusters';
import type {Positions} from './positions';
import type {Person} from './roster';
import type {Anchor} from './spreader';

export interface NamedFence extends Circle {
  id: string;
  name: string;
}

/** Whom one pin stands for: a person, a cluster, or a site out of view with its people. */
export interface Subject extends Anchor {
  people: Person[];
  site?: NamedFence;
}

export interface Stage {
  positions: Positions;
  viewport: Viewport;
  sites: readonly NamedFence[];
  /** Those who have a pin of their own wherever they are. */
  featuredIds: ReadonlySet<string>;
}

/** A crew of this many is all faces on any screen. */
export const ALL_FACES = 20;
/** More faces than this at the edges would crowd out the map. */
export const MOST_EDGE_FACES = 6;
const MOST_EDGE_SITES = 4;
/** With this much map to each pin, the ground still shows between them. */
const AREA_PER_PIN = 12_000;
/** So that one arrival does not close a cluster, and one departure open it again. */
const SPARE_PINS = 3;

/** The keys of the clusters that show as faces: the smallest first, while there is room. */
export function clustersToOpen(
  clusters: readonly Cluster[],
  wereOpen: ReadonlySet<string>,
  {width, height}: Size,
): Set<string> {
  const room = Math.max(ALL_FACES, (width * height) / AREA_PER_PIN);
  const wasOpen = ({key}: Cluster): number => Number(wereOpen.has(key));
  const inTurn = [...clusters].sort(
    (a, b) => wasOpen(b) - wasOpen(a) || a.people.length - b.people.length,
  );
  const open = new Set<string>();
  let pins = clusters.length;
  for (const cluster of inTurn) {
    const more = cluster.people.length - 1;
    if (pins + more > room + wasOpen(cluster) * SPARE_PINS) continue;
    open.add(cluster.key);
    pins += more;
  }
  return open;
}

function faceOf(person: Person, atEdge: boolean, {positions, viewport}: Stage): Subject {
  const place = toScreen(positions.get(person.slot)!, viewport);
  return {key: person.userId, people: [person], atEdge, ...place};
}

export function subjectsInView(
  clusters: readonly Cluster[],
  open: ReadonlySet<string>,
  stage: Stage,
): Subject[] {
  const crowds: Subject[] = [];
  const faces: Person[] = [];
  for (const {key, people, x, y} of clusters) {
    const rest: Person[] = [];
    for (const person of people) {
      (person.role === 'foreman' || stage.featuredIds.has(person.userId) ? faces : rest).push(
        person,
      );
    }
    if (rest.length > 1 && !open.has(key)) crowds.push({key, people: rest, x, y, atEdge: false});
    else faces.push(...rest);
  }
  return [...crowds, ...faces.map(person => faceOf(person, false, stage))];
}

/** The nearest sites with no part in view. */
function farSites({sites, viewport}: Stage): Subject[] {
  return sites
    .map(site => ({key: site.id, site, people: [], atEdge: true, ...toScreen(site, viewport)}))
    .filter(each => beyondEdge(each, viewport) * metresPerPixel(viewport) > each.site.radiusM)
    .sort((a, b) => beyondEdge(a, viewport) - beyondEdge(b, viewport))
    .slice(0, MOST_EDGE_SITES);
}

/** A few people are faces. More are gathered under their site, or by the side that they are off. */
export function subjectsOutOfView(people: readonly Person[], stage: Stage): Subject[] {
  const {positions, viewport, featuredIds} = stage;
  const [originX, originY] = [mercatorX(viewport.centre.lng), mercatorY(viewport.centre.lat)];
  const sites = new Map(farSites(stage).map(each => [each.key, each]));
  const sides = new Map<string, {people: Person[]; nearest: Person; least: number}>();
  const faces: Person[] = [];

  for (const person of people) {
    if (people.length <= MOST_EDGE_FACES || featuredIds.has(person.userId)) faces.push(person);
    else if (sites.has(person.siteId)) sites.get(person.siteId)!.people.push(person);
    else {
      const position = positions.get(person.slot)!;
      const [east, south] = [eastOf(position.x, originX), position.y - originY];
      const sideways = Math.abs(east) * viewport.height > Math.abs(south) * viewport.width;
      const key = sideways ? (east > 0 ? 'east' : 'west') : south > 0 ? 'south' : 'north';
      const gap = east * east + south * south;
      const side = sides.get(key);
      if (!side) sides.set(key, {people: [person], nearest: person, least: gap});
      else {
        side.people.push(person);
        if (gap < side.least) Object.assign(side, {nearest: person, least: gap});
      }
    }
  }

  const crowds = [...sides].map(([key, side]): Subject => {
    const nearest = faceOf(side.nearest, true, stage);
    return side.people.length > 1 ? {...nearest, key, people: side.people} : nearest;
  });
  return [...faces.map(person => faceOf(person, true, stage)), ...sites.values(), ...crowds];
}
