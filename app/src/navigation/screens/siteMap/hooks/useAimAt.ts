import type {Named} from '@jobsite/core/map';
import {selectOnJob} from 'src/calls/selectOnJob';
import {useAppDispatch, useAppSelector} from 'src/redux';
import {showsSite} from 'src/redux/mapSlice';
import {selectStanding} from 'src/redux/standingSlice';
import {selectionReplaced} from 'src/redux/targetSlice';

import {useScene, useShowOnMap} from '../contexts';

/** Selects these people, closes any sheet, and brings them into view. */
export function useAimAt(): (people: Named[]) => void {
  const dispatch = useAppDispatch();
  const showOnMap = useShowOnMap();
  const {map} = useScene();
  const activeSiteId = useAppSelector(state => selectStanding(state)?.activeSiteId);
  return people => {
    // Calls come from the active job, which may not be the one on screen.
    if (activeSiteId && !showsSite(map, activeSiteId)) return selectOnJob(activeSiteId, people);
    dispatch(selectionReplaced(people));
    showOnMap({userIds: people.map(({userId}) => userId)});
  };
}
