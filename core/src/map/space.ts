import {type Rect, type Size, type XY, clamp} from './camera';

/** How far a face with its name reaches from its centre. */
const PIN = {side: 32, above: 28, below: 40};
/** An edge pin has a second line, for its distance. */
const EDGE_LINE_PX = 16;
/** How far from a pin's centre a true place must lie for its dot, and the line to it, to show. */
const CLEARING = {side: 44, above: 40, below: 52};
/** A pin goes this much further to leave someone else's true place in sight. */
const HIDING_COST_PX = 44;
/** Of a landmark, or a whole gang. */
export const MOST_WEIGHT = 2;
const STEP_PX = 8;

/** The room on screen, as a grid of the points where one more pin's centre could go. */
export class Space {
  private readonly columns: number;
  private readonly rows: number;
  private readonly taken: Uint8Array;
  /** How many true places a pin would hide at each point. */
  private readonly hidden: Uint16Array;

  /** `pitch` is how far apart pins must be, across or down. */
  constructor(
    private readonly size: Size,
    private readonly covered: readonly Rect[],
    private readonly pitch: Size,
  ) {
    this.columns = Math.floor(size.width / STEP_PX) + 1;
    this.rows = Math.floor(size.height / STEP_PX) + 1;
    this.taken = new Uint8Array(this.columns * this.rows);
    this.hidden = new Uint16Array(this.columns * this.rows);
  }

  take({x, y}: XY, atEdge: boolean): void {
    const {width, height} = this.pitch;
    const foot = y + height + (atEdge ? EDGE_LINE_PX : 0);
    this.eachRow(x - width, y - height, x + width, foot, (from, to) =>
      this.taken.fill(1, from, to),
    );
  }

  keepInSight({x, y}: XY, weight = 1): void {
    const {side, above, below} = CLEARING;
    this.eachRow(x - side, y - below, x + side, y + above, (from, to) => {
      for (let index = from; index < to; index++) this.hidden[index]! += weight;
    });
  }

  /** The best free point for a pin with this true place. */
  nearest(place: XY, atEdge: boolean): XY | null {
    const {size, covered, columns, rows, taken, hidden} = this;
    const room = roomFor(size, atEdge);
    const goal = atEdge ? towards(place, room) : place;
    const [goalColumn, goalRow] = [Math.round(goal.x / STEP_PX), Math.round(goal.y / STEP_PX)];
    let best: XY | null = null;
    let least = Infinity;

    const weigh = (column: number, row: number): void => {
      const index = row * columns + column;
      if (column < 0 || column >= columns || taken[index] !== 0) return;
      if (atEdge && taken[index + (EDGE_LINE_PX / STEP_PX) * columns]) return;
      const at = {x: column * STEP_PX, y: row * STEP_PX};
      const hidesOwn = !atEdge && hides(at, place);
      const cost =
        Math.hypot(at.x - goal.x, at.y - goal.y) +
        clamp(hidden[index]! - Number(hidesOwn), 0, MOST_WEIGHT) * HIDING_COST_PX +
        (atEdge ? depthIn(room, at) : 0);
      if (cost >= least || !isInTheOpen(at, atEdge, size, covered)) return;
      best = at;
      least = cost;
    };
    for (let ring = 0; ring <= Math.max(columns, rows) && (ring - 1) * STEP_PX < least; ring++) {
      for (let along = -ring; along <= ring; along++) {
        weigh(goalColumn + along, goalRow - ring);
        weigh(goalColumn + along, goalRow + ring);
        weigh(goalColumn - ring, goalRow + along);
        weigh(goalColumn + ring, goalRow + along);
      }
    }
    return best;
  }

  /** Visits each row of the points strictly inside a box, as a range of indices. */
  private eachRow(
    left: number,
    top: number,
    right: number,
    bottom: number,
    visit: (from: number, to: number) => void,
  ): void {
    const after = (px: number, most: number): number =>
      clamp(Math.floor(px / STEP_PX) + 1, 0, most);
    const upTo = (px: number, most: number): number => clamp(Math.ceil(px / STEP_PX), 0, most);
    const {columns, rows} = this;
    const [from, to] = [after(left, columns), upTo(right, columns)];
    for (let row = after(top, rows); row < upTo(bottom, rows); row++) {
      visit(row * columns + from, row * columns + to);
    }
  }
}

const reachBelow = (atEdge: boolean): number => PIN.below + (atEdge ? EDGE_LINE_PX : 0);

/** Where a pin's centre may go for all of it to be on screen. */
const roomFor = ({width, height}: Size, atEdge: boolean): Rect => ({
  x: PIN.side,
  y: PIN.above,
  width: width - 2 * PIN.side,
  height: height - PIN.above - reachBelow(atEdge),
});

/** Negative outside. */
const depthIn = (room: Rect, {x, y}: XY): number =>
  Math.min(x - room.x, y - room.y, room.x + room.width - x, room.y + room.height - y);

/** Whether all of a pin here is on screen, and clear of what lies over the map. */
export const isInTheOpen = (
  at: XY,
  atEdge: boolean,
  size: Size,
  covered: readonly Rect[],
): boolean =>
  depthIn(roomFor(size, atEdge), at) >= 0 &&
  covered.every(
    ({x, y, width, height}) =>
      at.x + PIN.side <= x ||
      at.x - PIN.side >= x + width ||
      at.y + reachBelow(atEdge) <= y ||
      at.y - PIN.above >= y + height,
  );

const hides = (pin: XY, {x, y}: XY): boolean =>
  Math.abs(pin.x - x) < CLEARING.side && pin.y > y - CLEARING.below && pin.y < y + CLEARING.above;

/** Where a line from the middle of the room to a far place leaves the room. */
function towards(place: XY, {x, y, width, height}: Rect): XY {
  const middle = {x: x + width / 2, y: y + height / 2};
  const [east, south] = [place.x - middle.x, place.y - middle.y];
  const share = Math.min(width / 2 / Math.abs(east), height / 2 / Math.abs(south));
  return {x: middle.x + east * share, y: middle.y + south * share};
}
