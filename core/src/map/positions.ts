import type {Member, Move} from '../protocol';
import {type XY, mercatorX, mercatorY} from './camera';

/** Where a membership last was, projected once so that a redraw needs no trigonometry. */
export type Position = Move & XY;

/** A position frame rounds a fix's time by up to this much. */
const FRAME_ROUNDING_MS = 2000;

/** The positions on one map, by slot. It changes in place, since hundreds arrive each second. */
export class Positions {
  private readonly spots = new Map<number, Position>();

  get(slot: number): Position | undefined {
    return this.spots.get(slot);
  }

  move(moves: readonly Move[]): void {
    for (const {slot, lat, lng, at} of moves) {
      this.spots.set(slot, {slot, lat, lng, at, x: mercatorX(lng), y: mercatorY(lat)});
    }
  }

  /** Takes the positions that came with these members. One that is withheld is forgotten. */
  merge(members: readonly Member[]): void {
    for (const {slot, position} of members) {
      if (!position) this.spots.delete(slot);
      else {
        const at = Date.parse(position.at);
        const isOlder = at < (this.spots.get(slot)?.at ?? 0) - FRAME_ROUNDING_MS;
        if (!isOlder) this.move([{slot, lat: position.lat, lng: position.lng, at}]);
      }
    }
  }

  replace(members: readonly Member[]): void {
    this.spots.clear();
    this.merge(members);
  }

  /** The members with their latest positions, for saving. */
  stamp(members: readonly Member[]): Member[] {
    return members.map(member => {
      const spot = this.spots.get(member.slot);
      if (!spot) return {...member, position: null};
      const at = new Date(spot.at).toISOString();
      const accuracyM = member.position?.accuracyM ?? 0;
      return {...member, position: {lat: spot.lat, lng: spot.lng, accuracyM, at}};
    });
  }
}
