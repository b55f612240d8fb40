import {getOrSet} from '../getOrSet';
import type {Room} from './room';

interface HeadCount {
  onShiftCount: number;
  pendingCount: number;
}

const nobody = (): HeadCount => ({onShiftCount: 0, pendingCount: 0});

const counted = new WeakMap<Room, Map<string, HeadCount>>();

function countHeads({crew}: Room): Map<string, HeadCount> {
  const counts = new Map<string, HeadCount>();
  for (const {memberships, workingSiteId} of crew.values()) {
    const working = memberships.find(({siteId}) => siteId === workingSiteId);
    if (working?.state === 'approved') getOrSet(counts, working.siteId, nobody).onShiftCount += 1;
    // Someone who waits in two fences is still one person to approve.
    const waiting =
      working?.state === 'pending' ? working : memberships.find(({state}) => state === 'pending');
    if (waiting) getOrSet(counts, waiting.siteId, nobody).pendingCount += 1;
  }
  return counts;
}

/** Counted once between changes, however many phones ask. */
export function headCountOf(room: Room, siteId: string): HeadCount {
  if (!counted.has(room)) {
    counted.set(room, countHeads(room));
    room.prependOnceListener('member', () => counted.delete(room));
  }
  return counted.get(room)!.get(siteId) ?? nobody();
}
