import {type Viewport, type XY, eastOf, mercatorX, mercatorY, worldPx} from './camera';
import type {Position, Positions} from './positions';
import type {Person} from './roster';

/** People nearer than this on screen share a marker. It is also a marker's touch target. */
export const PIN_SPACING_PX = 56;

/** One person, or several drawn where the first of them, their leader, stands. */
export interface Cluster {
  spot: Position;
  people: Person[];
}

type Node = Cluster & XY;

/** Someone must walk further to leave a cluster than to join it, so that none flickers. */
const LEAVING_PX = 64;
/** Markers just out of view are kept, so that a short pan reveals no gap. */
const MARGIN_PX = 96;
const GRID_COLUMNS = 4096;

/**
 * Gathers the people in view into markers that never overlap. It does one zoom level at a time,
 * and remembers the last result, so that a cluster stays put while people mill about in it.
 */
export class Clusterer {
  /** Each slot's leader's slot. */
  private leaders: number[] = [];
  private zoom = Infinity;

  run(people: readonly Person[], positions: Positions, viewport: Viewport): Cluster[] {
    if (Math.abs(viewport.zoom - this.zoom) > 0.01) {
      // Whoever comes first may stand at a crowd's edge, so a trial pass finds the middles.
      this.zoom = viewport.zoom;
      this.leaders = [];
      const middles = this.gather(people, positions, viewport).map(each =>
        middleOf(each, positions),
      );
      this.leaders = [];
      for (const {slot} of middles) this.leaders[slot] = slot;
    }
    return this.gather(people, positions, viewport);
  }

  /** Runs for thousands each second with no JIT, so it allocates only for leaders. */
  private gather(people: readonly Person[], positions: Positions, viewport: Viewport): Cluster[] {
    const {centre, zoom, width, height} = viewport;
    const [scale, originX, originY] = [worldPx(zoom), mercatorX(centre.lng), mercatorY(centre.lat)];
    const [reachX, reachY] = [width / 2 + MARGIN_PX, height / 2 + MARGIN_PX];
    const {leaders} = this;
    const grid = new Grid();
    const nodes = new Map<number | undefined, Node>();

    const place = (person: Person): void => {
      const {slot} = person;
      const spot = positions.get(slot);
      if (!spot) return;
      const y = (spot.y - originY) * scale;
      if (y < -reachY || y > reachY) return;
      const x = eastOf(spot.x, originX) * scale;
      if (x < -reachX || x > reachX) return;

      let host = nodes.get(leaders[slot]);
      if (!host || gapSquared(host, x, y) > LEAVING_PX * LEAVING_PX) host = grid.nearest(x, y);
      if (!host) {
        host = {spot, people: [], x, y};
        grid.add(host);
        nodes.set(slot, host);
      }
      host.people.push(person);
      leaders[slot] = host.spot.slot;
    };

    const followers: Person[] = [];
    for (const person of people) {
      if (leaders[person.slot] === person.slot) place(person);
      else followers.push(person);
    }
    followers.forEach(place);
    return [...nodes.values()];
  }
}

const gapSquared = (from: XY, x: number, y: number): number =>
  (from.x - x) * (from.x - x) + (from.y - y) * (from.y - y);

function middleOf({people, spot}: Cluster, positions: Positions): Position {
  if (people.length <= 2) return spot;
  const spots = people.map(({slot}) => positions.get(slot)!);
  const mean = (axis: keyof XY): number =>
    spots.reduce((sum, each) => sum + each[axis], 0) / spots.length;
  const [x, y] = [mean('x'), mean('y')];
  return spots.reduce((a, b) => (gapSquared(b, x, y) < gapSquared(a, x, y) ? b : a));
}

const cellOf = (x: number, y: number): number =>
  Math.floor(y / PIN_SPACING_PX) * GRID_COLUMNS + Math.floor(x / PIN_SPACING_PX);

/** Each node is filed under its own cell and the eight round it, so a search reads one cell. */
class Grid {
  private readonly cells = new Map<number, Node[]>();

  add(node: Node): void {
    const home = cellOf(node.x, node.y);
    for (const row of [-GRID_COLUMNS, 0, GRID_COLUMNS]) {
      for (let key = home + row - 1; key <= home + row + 1; key++) {
        const cell = this.cells.get(key);
        if (cell) cell.push(node);
        else this.cells.set(key, [node]);
      }
    }
  }

  nearest(x: number, y: number): Node | undefined {
    let nearest: Node | undefined;
    let least = PIN_SPACING_PX * PIN_SPACING_PX;
    for (const node of this.cells.get(cellOf(x, y)) ?? []) {
      const gap = gapSquared(node, x, y);
      if (gap >= least) continue;
      nearest = node;
      least = gap;
    }
    return nearest;
  }
}
