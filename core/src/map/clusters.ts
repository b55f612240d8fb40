import {
  type Viewport,
  type XY,
  clamp,
  eastOf,
  mercatorX,
  mercatorY,
  metresPerPixel,
  toScreen,
  worldPx,
} from './camera';
import type {Positions} from './positions';
import type {Person} from './roster';

/** People who stand together, at the middle of them on screen. */
export interface Cluster extends XY {
  key: string;
  people: Person[];
}

interface Gathering extends Cluster {
  /** Stays where it is while people come and go, so that the cluster keeps its key. */
  hub: XY;
}

export const CLUSTER_RADIUS_PX = 76;
const WANDER_M = 12;
const SETTLING_PASSES = 2;

/** How far apart two fixes of someone standing still may show. */
export const wanderPx = (viewport: Viewport): number =>
  clamp(WANDER_M / metresPerPixel(viewport), 16, 96);

/** How far the ground has slid on screen between two views, or null if the zoom differs. */
export function panBetween(from: Viewport | null, to: Viewport): XY | null {
  if (!from || Math.abs(from.zoom - to.zoom) > 0.01) return null;
  const {x, y} = toScreen(from.centre, to);
  return {x: x - from.width / 2, y: y - from.height / 2};
}

/** Sorts people into clusters, and remembers them, so that they hold while people mill about. */
export class Clusterer {
  private clusters: Gathering[] = [];
  private bySlot: (Gathering | undefined)[] = [];
  private viewport: Viewport | null = null;
  private founded = 0;

  run(
    people: readonly Person[],
    positions: Positions,
    viewport: Viewport,
  ): {clusters: Cluster[]; outOfView: Person[]} {
    const pan = panBetween(this.viewport, viewport);
    this.viewport = viewport;
    if (pan) {
      for (const each of this.clusters) each.hub = {x: each.hub.x + pan.x, y: each.hub.y + pan.y};
    } else {
      // Whoever founds a cluster may stand at a gang's edge, so hubs move to the middles first.
      this.clusters = [];
      for (let pass = 0; pass < SETTLING_PASSES; pass++) {
        this.bySlot = [];
        this.gather(people, positions, viewport);
        for (const each of this.clusters) each.hub = {x: each.x, y: each.y};
      }
      this.bySlot = [];
    }
    const outOfView = this.gather(people, positions, viewport);
    return {clusters: this.clusters, outOfView};
  }

  /** Runs for thousands each second with no JIT, so it makes no object for a person. */
  private gather(people: readonly Person[], positions: Positions, viewport: Viewport): Person[] {
    const {centre, zoom, width, height} = viewport;
    const [scale, originX, originY] = [worldPx(zoom), mercatorX(centre.lng), mercatorY(centre.lat)];
    const leaving = (CLUSTER_RADIUS_PX + wanderPx(viewport)) ** 2;
    const before = this.bySlot;
    const bySlot: typeof before = (this.bySlot = []);
    const outOfView: Person[] = [];
    for (const each of this.clusters) Object.assign(each, {people: [], x: 0, y: 0});

    for (const person of people) {
      const position = positions.get(person.slot);
      if (!position) continue;
      const x = eastOf(position.x, originX) * scale + width / 2;
      const y = (position.y - originY) * scale + height / 2;
      if (x < 0 || x > width || y < 0 || y > height) {
        outOfView.push(person);
        continue;
      }
      let cluster = before[person.slot];
      if (!cluster || gapSquared(cluster.hub, x, y) > leaving) cluster = this.clusterAt(x, y);
      const count = cluster.people.push(person);
      cluster.x += (x - cluster.x) / count;
      cluster.y += (y - cluster.y) / count;
      bySlot[person.slot] = cluster;
    }
    this.clusters = this.clusters.filter(each => each.people.length > 0);
    return outOfView;
  }

  private clusterAt(x: number, y: number): Gathering {
    let nearest: Gathering | undefined;
    let least = CLUSTER_RADIUS_PX ** 2;
    for (const each of this.clusters) {
      const gap = gapSquared(each.hub, x, y);
      if (gap >= least) continue;
      nearest = each;
      least = gap;
    }
    if (nearest) return nearest;
    const founded = {key: `cluster-${this.founded++}`, people: [], x: 0, y: 0, hub: {x, y}};
    this.clusters.push(founded);
    return founded;
  }
}

const gapSquared = (from: XY, x: number, y: number): number =>
  (from.x - x) * (from.x - x) + (from.y - y) * (from.y - y);
