import {type Viewport, eastOf, mercatorX, mercatorY, worldPx} from './camera';
import type {Positions, Spot} from './positions';
import type {Person} from './roster';

/** People nearer than this on screen share a marker. It is also a marker's touch target. */
export const PIN_SPACING_PX = 56;

/** One person, or several drawn where the first of them stands. */
export interface Cluster {
  spot: Spot;
  people: Person[];
}

interface Node extends Cluster {
  x: number;
  y: number;
}

/** Someone must walk this much further to leave a cluster than to join it, so none flickers. */
const STICKINESS = 1.15;
/** Markers just out of view are kept, so that a short pan reveals no gap. */
const MARGIN_PX = 96;
/** In a crowd, markers keep further apart, so that the site shows between them. */
const CROWD = {people: 150, spacingPx: 72};
const GRID_COLUMNS = 4096;

/**
 * Gathers the people in view into markers that never overlap. It does one zoom level in one pass,
 * and remembers the last result, so that a cluster stays put while people mill about in it.
 */
export class Clusterer {
  private leaderOf = new Map<string, string>();
  private zoom = NaN;

  run(people: Iterable<Person>, positions: Positions, viewport: Viewport): Cluster[] {
    const {centre, zoom, width, height} = viewport;
    const [scale, originX, originY] = [worldPx(zoom), mercatorX(centre.lng), mercatorY(centre.lat)];
    const [reachX, reachY] = [width / 2 + MARGIN_PX, height / 2 + MARGIN_PX];
    const before = Math.abs(zoom - this.zoom) < 0.01 ? this.leaderOf : new Map<string, string>();

    const leaders: Node[] = [];
    const followers: Node[] = [];
    for (const person of people) {
      const spot = positions.get(person.slot);
      if (!spot) continue;
      const x = eastOf(spot.x, originX) * scale;
      const y = (spot.y - originY) * scale;
      if (x < -reachX || x > reachX || y < -reachY || y > reachY) continue;
      const queue = before.get(person.userId) === person.userId ? leaders : followers;
      queue.push({spot, people: [person], x: x + reachX, y: y + reachY});
    }

    const crowded = leaders.length + followers.length > CROWD.people;
    const spacing = crowded ? CROWD.spacingPx : PIN_SPACING_PX;
    const grid = new Grid(spacing);
    const placed = new Map<string, Node>();
    this.leaderOf = new Map();
    this.zoom = zoom;
    for (const node of leaders.concat(followers)) {
      const person = node.people[0]!;
      const former = placed.get(before.get(person.userId) ?? '');
      const stays = former && gapSquared(former, node) < (spacing * STICKINESS) ** 2;
      const host = stays ? former : grid.nearest(node);
      if (host) host.people.push(person);
      else {
        grid.add(node);
        placed.set(person.userId, node);
      }
      this.leaderOf.set(person.userId, (host ?? node).people[0]!.userId);
    }
    return [...placed.values()];
  }
}

const gapSquared = (a: Node, b: Node): number => (a.x - b.x) ** 2 + (a.y - b.y) ** 2;

/** Each node is filed under its own cell and the eight round it, so a search reads one cell. */
class Grid {
  private readonly cells = new Map<number, Node[]>();

  constructor(private readonly reach: number) {}

  add(node: Node): void {
    const home = this.cellOf(node);
    for (const row of [-GRID_COLUMNS, 0, GRID_COLUMNS]) {
      for (let key = home + row - 1; key <= home + row + 1; key++) {
        const cell = this.cells.get(key);
        if (cell) cell.push(node);
        else this.cells.set(key, [node]);
      }
    }
  }

  nearest(node: Node): Node | undefined {
    let nearest: Node | undefined;
    let least = this.reach ** 2;
    for (const other of this.cells.get(this.cellOf(node)) ?? []) {
      const gap = gapSquared(node, other);
      if (gap >= least) continue;
      nearest = other;
      least = gap;
    }
    return nearest;
  }

  private cellOf({x, y}: Node): number {
    return Math.floor(y / this.reach) * GRID_COLUMNS + Math.floor(x / this.reach);
  }
}
