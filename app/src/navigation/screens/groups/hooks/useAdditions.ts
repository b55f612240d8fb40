import {createSelector} from '@reduxjs/toolkit';

import type {Group, Member} from '@jobsite/core/protocol';
import {belongsTo} from '@jobsite/core/rules';
import {type RootState, useAppSelector} from 'src/redux';
import {selectPeople} from 'src/redux/mapSlice';

export interface Addition {
  group: Group;
  person: Member;
}

const selectAdditions = createSelector(
  (state: RootState) => state.map.current?.groups,
  selectPeople,
  (state: RootState) => state.groupReview.seenIds,
  (state: RootState) => state.session.user?.id,
  (groups, people, seenIds, ownId): Addition[] =>
    (groups ?? [])
      .filter(({trade, ownerId}) => trade && ownerId === ownId)
      .flatMap(group => {
        const known = new Set([group.ownerId, ...group.memberIds, ...(seenIds[group.id] ?? [])]);
        return [...people.values()]
          .filter(({userId, state}) => state === 'approved' && !known.has(userId))
          .filter(belongsTo(group))
          .map(person => ({group, person}));
      }),
);

/**
 * The people whom a trade has put in one of the user's groups, unseen by the user. It is worked out
 * from the roster, so none is missed while the phone is off.
 */
export const useAdditions = (): Addition[] => useAppSelector(selectAdditions);
