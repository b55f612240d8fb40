import {createSelector} from '@reduxjs/toolkit';

import type {Member} from '@jobsite/core/protocol';
import {useAppSelector} from 'src/redux';
import {selectPeople} from 'src/redux/mapSlice';

const selectWaiting = createSelector(selectPeople, people =>
  [...people.values()]
    .filter(({state}) => state === 'pending')
    .sort(
      (a, b) =>
        Number(b.approvedBefore) - Number(a.approvedBefore) ||
        Date.parse(a.joinedAt) - Date.parse(b.joinedAt),
    ),
);

/** Each person who waits for approval, once: those approved before, then the longest wait. */
export const useWaiting = (): Member[] => useAppSelector(selectWaiting);
