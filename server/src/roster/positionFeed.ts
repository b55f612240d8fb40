import {type Move, SECOND_MS, encodePositionFrame} from '@jobsite/core/protocol';

import {getOrSet} from '../getOrSet';
import type {Services} from '../services';
import {seesPositions} from '../sites/access';
import {binaryFrame} from '../socket/frames';
import type {Watchers} from './watchers';

/** Once a second, sends each map's moves as one frame, to the phones that are showing it. */
export function startPositionFeed({live, clock, every}: Services, watchers: Watchers): void {
  const {state} = live;
  const movedIds = new Set<string>();

  live.on('changed', ({presences}) => {
    for (const {before, after} of presences) {
      if (after?.position && after.position.at !== before?.position?.at) {
        movedIds.add(after.id);
      }
    }
  });

  every(SECOND_MS, 'positions', () => {
    const movesByMap = new Map<string, Move[]>();
    for (const userId of movedIds) {
      const {activeSiteId, position} = state.presences.get(userId) ?? {};
      if (!activeSiteId || !position) continue;
      const {mapId, slot} = state.membership(activeSiteId, userId)!;
      const moves = getOrSet(movesByMap, mapId, () => []);
      moves.push({slot, lat: position.lat, lng: position.lng, at: position.at});
    }
    movedIds.clear();

    for (const [mapId, moves] of movesByMap) {
      const audience = watchers
        .watchersOf(mapId)
        .filter(each => seesPositions(watchers.review(each)));
      if (audience.length === 0) continue;
      const frame = binaryFrame(encodePositionFrame(moves, clock.now()));
      for (const connection of audience) connection.queue(frame);
    }
  });
}
