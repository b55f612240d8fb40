import {type Rect, type Size, type Viewport, type XY, gapBetween} from './camera';
import {panBetween, wanderPx} from './clusters';
import {MOST_WEIGHT, Space, isInTheOpen} from './space';

/** Something that needs a pin, at its true place on screen or beyond it. */
export interface Anchor extends XY {
  key: string;
  /** Out of view, so its pin stands at the edge. */
  atEdge: boolean;
}

export interface Surroundings {
  viewport: Viewport;
  /** Buttons and the like, which no pin may lie under. */
  covered: readonly Rect[];
  /** Places that pins leave in sight if they can. */
  landmarks: readonly XY[];
  /** A finger is on the map, so pins stay where they are however far people go. */
  held: boolean;
}

interface Placement {
  at: XY;
  /** Where its anchor was when the pin was put there. */
  anchor: Anchor;
}
type Placements = Map<string, Placement>;

/** How far apart pins are, across or down. */
interface Packing extends Size {
  /** Pins keep off true places and landmarks. */
  showsPlaces?: true;
  /** How much shorter its longest line must be, for it to be chosen. Without one it is a last resort. */
  handicap?: number;
}

/** From room for a face and its name, down to faces that just touch. */
const PACKINGS: Packing[] = [
  {width: 72, height: 64, handicap: 1, showsPlaces: true},
  {width: 72, height: 64, handicap: 1.25},
  {width: 64, height: 64, handicap: 1.4},
  {width: 56, height: 56},
  {width: 48, height: 48},
  {width: 40, height: 40},
];
/** A line no longer than this is easy to follow. */
const FAIR_LINE_PX = 112;

/** Finds each pin a place of its own near its anchor, and leaves it there for as long as it can. */
export class Spreader {
  private placements: Placements = new Map();
  private viewport: Viewport | null = null;

  /** Each anchor's pin, by key. On a screen too small for all, the last anchors get none. */
  run(anchors: readonly Anchor[], surroundings: Surroundings): ReadonlyMap<string, {at: XY}> {
    const kept = this.keep(anchors, surroundings);
    const placements = kept.size === anchors.length ? kept : fill(kept, anchors, surroundings);
    const mustMakeRoom = placements.size < anchors.length && !surroundings.held;
    this.placements = mustMakeRoom ? fill(new Map(), anchors, surroundings) : placements;
    this.viewport = surroundings.viewport;
    return this.placements;
  }

  private keep(anchors: readonly Anchor[], {viewport, covered, held}: Surroundings): Placements {
    const kept: Placements = new Map();
    const pan = panBetween(this.viewport, viewport);
    if (!pan) return kept;
    const slide = <Place extends XY>(place: Place): Place => ({
      ...place,
      x: place.x + pan.x,
      y: place.y + pan.y,
    });
    const middle = {x: viewport.width / 2, y: viewport.height / 2};
    const wander = wanderPx(viewport);

    for (const now of anchors) {
      const last = this.placements.get(now.key);
      if (!last || ((pan.x !== 0 || pan.y !== 0) && (now.atEdge || last.anchor.atEdge))) continue;
      const [at, anchor] = [slide(last.at), slide(last.anchor)];
      // From far away, a long walk hardly changes the direction.
      const slack = now.atEdge ? Math.max(wander, gapBetween(now, middle) / 5) : wander;
      const stays = held || gapBetween(now, anchor) <= slack;
      if (stays && isInTheOpen(at, anchor.atEdge, viewport, covered))
        kept.set(now.key, {at, anchor});
    }
    return kept;
  }
}

/** Places the rest among those kept, in the roomiest way that keeps them all near their anchors. */
function fill(
  kept: Placements,
  anchors: readonly Anchor[],
  surroundings: Surroundings,
): Placements {
  let best: Placement[] = [];
  let least = Infinity;
  for (const packing of PACKINGS) {
    if (least <= FAIR_LINE_PX || (least < Infinity && packing.handicap === undefined)) break;
    const added = pack(packing, kept, anchors, surroundings);
    const longest = Math.max(
      0,
      ...added.map(({at, anchor}) => (anchor.atEdge ? 0 : gapBetween(at, anchor))),
    );
    const fits = kept.size + added.length === anchors.length;
    const cost = fits ? longest * (packing.handicap ?? 1) : Infinity;
    if (cost <= least) [best, least] = [added, cost];
  }
  return new Map([...kept, ...best.map(each => [each.anchor.key, each] as const)]);
}

function pack(
  packing: Packing,
  kept: Placements,
  anchors: readonly Anchor[],
  {viewport, covered, landmarks}: Surroundings,
): Placement[] {
  const space = new Space(viewport, covered, packing);
  for (const {at, anchor} of kept.values()) space.take(at, anchor.atEdge);
  if (packing.showsPlaces) {
    for (const anchor of anchors) if (!anchor.atEdge) space.keepInSight(anchor);
    for (const landmark of landmarks) space.keepInSight(landmark, MOST_WEIGHT);
  }
  const added: Placement[] = [];
  for (const anchor of anchors.filter(({key}) => !kept.has(key))) {
    const at = space.nearest(anchor, anchor.atEdge);
    if (!at) return added;
    space.take(at, anchor.atEdge);
    added.push({at, anchor});
  }
  evenOut(added.filter(({anchor}) => !anchor.atEdge));
  return added;
}

const strain = (at: XY, anchor: XY): number => gapBetween(at, anchor) ** 2;

/** Swaps pins until no swap eases their lines, which shares out the long way that a latecomer went. */
function evenOut(placements: Placement[]): void {
  for (let swapped = true; swapped;) {
    swapped = false;
    placements.forEach((a, index) => {
      for (const b of placements.slice(index + 1)) {
        const now = strain(a.at, a.anchor) + strain(b.at, b.anchor);
        if (strain(a.at, b.anchor) + strain(b.at, a.anchor) > now - 1) continue;
        [a.at, b.at] = [b.at, a.at];
        swapped = true;
      }
    });
  }
}
