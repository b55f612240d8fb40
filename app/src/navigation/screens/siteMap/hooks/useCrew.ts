import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {useMemo} from 'react';

import {type Highlights, type Person, shortNames, targetOf} from '@jobsite/core/map';
import {belongsTo} from '@jobsite/core/rules';
import {type RootState, useAppSelector} from 'src/redux';
import {selectPeople} from 'src/redux/mapSlice';
import {selectAim, selectSelection} from 'src/redux/targetSlice';

const selectCrew = createSelector(
  selectPeople,
  (state: RootState) => state.session.user?.id,
  (people, ownId) => [...people.values()].filter(person => person.userId !== ownId),
);

/** Rosters change every second on a large site, and names seldom. */
const selectNamed = createSelector(selectPeople, people => [...people.values()], {
  memoize: lruMemoize,
  memoizeOptions: {
    resultEqualityCheck: (a: Person[], b: Person[]) =>
      a.length === b.length &&
      a.every(
        (each, at) => each.userId === b[at]!.userId && each.displayName === b[at]!.displayName,
      ),
  },
});

/** By user id, for everyone on the map, so that a person has one short name on every screen. */
export const selectShortNames = createSelector(selectNamed, shortNames);

const NOBODY = new Set<string>();

const selectIncludedIds = createSelector(
  selectAim,
  selectCrew,
  (state: RootState) => state.map.current?.groups,
  (aim, crew, groups) => {
    if (!aim.chosen || Object.keys(aim.selection).length > 0) return NOBODY;
    const target = targetOf(aim);
    const group = groups?.find(({id}) => id === target.groupId);
    const isInGroup = group && belongsTo(group);
    const hearing = crew
      .filter(each => isInGroup?.(each) || each.siteId === target.targetSiteId)
      .filter(each => each.onChannel && !each.mutedByForeman);
    return new Set(hearing.map(each => each.userId));
  },
);

const selectHighlights = createSelector(
  selectSelection,
  selectIncludedIds,
  (state: RootState) => state.radio.talker?.speaker.id ?? null,
  selectShortNames,
  (selection, includedIds, talkerId, names): Highlights => ({
    selection,
    includedIds,
    talkerId,
    shortNames: names,
  }),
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
