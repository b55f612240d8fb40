import {useSyncExternalStore} from 'react';

import {spotNear} from '@jobsite/core/map';
import {FIX_FRESH_MS} from '@jobsite/core/protocol';
import {mapFeed} from 'src/hooks/map/mapFeed';
import {useAppSelector} from 'src/redux';
import {selectPeople} from 'src/redux/mapSlice';
import {radio} from 'src/socket/radio';

/** The name of the spot that this person is near. An old position is near nothing. */
export function useNearbySpot(userId: string | null | undefined): string | null {
  const slot = useAppSelector(state =>
    userId ? selectPeople(state).get(userId)?.slot : undefined,
  );
  const spots = useAppSelector(state => state.map.current?.layout?.spots);
  return useSyncExternalStore(mapFeed.subscribe, () => {
    const position = slot === undefined ? undefined : mapFeed.positions.get(slot);
    if (!spots || !position || radio.serverNow() - position.at > FIX_FRESH_MS) return null;
    return spotNear(position, spots)?.name ?? null;
  });
}
