import type {Member, Move} from '../protocol';
import {type XY, mercatorX, mercatorY} from './camera';

/** Where a membership last was, projected once so that a redraw needs no trigonometry. */
export type Position = Move & XY;

/** The positions on one map, by slot. It changes in place, since hundreds arrive each second. */
export class Positions {
  private readonly bySlot = new Map<number, Position>();

  get(slot: number): Position | undefined {
    return this.bySlot.get(slot);
  }

  move(moves: readonly Move[]): void {
    for (const {slot, lat, lng, at} of moves) {
      this.bySlot.set(slot, {slot, lat, lng, at, x: mercatorX(lng), y: mercatorY(lat)});
    }
  }

  /** Takes the positions that came with these members. One that is withheld is forgotten. */
  merge(members: readonly Member[]): void {
    for (const {slot, position} of members) {
      if (position) this.move([{...position, slot, at: Date.parse(position.at)}]);
      else this.bySlot.delete(slot);
    }
  }

  replace(members: readonly Member[]): void {
    this.bySlot.clear();
    this.merge(members);
  }

  /** The members with their latest positions, for saving. */
  stamp(members: readonly Member[]): Member[] {
    return members.map(member => {
      const last = this.bySlot.get(member.slot);
      if (!last) return {...member, position: null};
      const at = new Date(last.at).toISOString();
      const accuracyM = member.position?.accuracyM ?? 0;
      return {...member, position: {lat: last.lat, lng: last.lng, accuracyM, at}};
    });
  }
}
