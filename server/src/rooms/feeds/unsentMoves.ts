import {type Fix, distanceM} from '@jobsite/core/rules';

import {getOrSet} from '../../getOrSet';

/** 3 kB, or 11 MB an hour. It takes 2,500 people who all walk at once to fill it. */
export const MOVES_PER_FRAME = 500;
/** So that a pin which stands still is refreshed long before it turns grey. */
const METRES_PER_FRAME_WAITED = 2;

interface Unsent {
  userId: string;
  shown: Fix;
  /** Waiting raises every pin alike, so one that moves later is marked down instead. */
  handicapM: number;
  urgency: number;
}

/** The pins that open maps show out of date. Those shown most wrongly are sent first. */
export class UnsentMoves<Pin extends Fix> {
  /** By user id. */
  private readonly unsent = new Map<string, Unsent>();
  private frameCount = 0;

  constructor(private readonly positions: ReadonlyMap<string, Pin>) {}

  get size(): number {
    return this.unsent.size;
  }

  /** The pin has just moved from `shown`. */
  add(userId: string, shown: Fix): void {
    const handicapM = METRES_PER_FRAME_WAITED * this.frameCount;
    const unsent = getOrSet(this.unsent, userId, () => ({userId, shown, handicapM, urgency: 0}));
    unsent.urgency = distanceM(unsent.shown, this.positions.get(userId)!) - unsent.handicapM;
  }

  takeFrame(): Pin[] {
    this.frameCount++;
    const frame: Pin[] = [];
    for (const {userId} of [...this.unsent.values()].sort((a, b) => b.urgency - a.urgency)) {
      if (frame.length === MOVES_PER_FRAME) break;
      this.unsent.delete(userId);
      const pin = this.positions.get(userId);
      if (pin) frame.push(pin);
    }
    return frame;
  }
}
