import {createSelector} from '@reduxjs/toolkit';
import {useMemo} from 'react';

import {type Highlights, type Person, shortNames} from '@jobsite/core/map';
import {type RootState, useAppSelector} from 'src/redux';
import {selectPeople} from 'src/redux/mapSlice';
import {selectAim, selectSelection, selectTarget} from 'src/redux/targetSlice';

const selectCrew = createSelector(
  selectPeople,
  (state: RootState) => state.session.user?.id,
  (people, ownId) => [...people.values()].filter(person => person.userId !== ownId),
);

/** By user id, for everyone on the map, so that a person has one short name on every screen. */
export const selectShortNames = createSelector(selectPeople, people => shortNames(people.values()));

const selectIncludedIds = createSelector(
  selectAim,
  selectTarget,
  selectCrew,
  (state: RootState) => state.map.current?.groups,
  (aim, target, crew, groups) => {
    if (Object.keys(aim.selection).length > 0) return new Set<string>();
    const group = groups?.find(({id}) => id === target.groupId);
    const named = new Set(group?.memberIds);
    const hearing = crew
      .filter(each => named.has(each.userId) || each.siteId === target.targetSiteId)
      .filter(each => each.onChannel && !each.mutedByForeman);
    return new Set(hearing.map(each => each.userId));
  },
);

const selectHighlights = createSelector(
  selectSelection,
  selectIncludedIds,
  (state: RootState) => state.radio.talker?.speaker.id ?? null,
  (selection, includedIds, talkerId): Highlights => ({selection, includedIds, talkerId}),
);

/** Everyone on the map but the user. */
export const useCrew = (): Person[] => useAppSelector(selectCrew);

/** Those of these users who are still on the map, or the whole crew. */
export function usePeople(userIds?: string[]): Person[] {
  const crew = useCrew();
  return useMemo(() => {
    const wanted = new Set(userIds);
    return userIds ? crew.filter(({userId}) => wanted.has(userId)) : crew;
  }, [crew, userIds]);
}

export const useHighlights = (): Highlights => useAppSelector(selectHighlights);
