import {type Fix, distanceM} from '@jobsite/core/rules';

/** 3 kB, or 11 MB an hour. It takes 2,500 people who all walk at once to fill it. */
export const MOVES_PER_FRAME = 500;
/** So that a pin which stands still is refreshed long before it turns grey. */
const METRES_PER_FRAME_WAITED = 2;

/** The pins that open maps show out of date. Those shown most wrongly are sent first. */
export class UnsentMoves {
  /** By user id. */
  private readonly unsent = new Map<string, {shown: Fix; framesWaited: number}>();

  get size(): number {
    return this.unsent.size;
  }

  add(userId: string, shown: Fix): void {
    if (!this.unsent.has(userId)) this.unsent.set(userId, {shown, framesWaited: 0});
  }

  takeFrame<Pin extends Fix>(positions: ReadonlyMap<string, Pin>): Pin[] {
    const moves: {userId: string; pin: Pin; urgency: number}[] = [];
    for (const [userId, unsent] of this.unsent) {
      const pin = positions.get(userId);
      const waitedM = METRES_PER_FRAME_WAITED * unsent.framesWaited++;
      if (pin) moves.push({userId, pin, urgency: distanceM(unsent.shown, pin) + waitedM});
      else this.unsent.delete(userId);
    }
    const taken = moves.sort((a, b) => b.urgency - a.urgency).slice(0, MOVES_PER_FRAME);
    for (const {userId} of taken) this.unsent.delete(userId);
    return taken.map(({pin}) => pin);
  }
}
