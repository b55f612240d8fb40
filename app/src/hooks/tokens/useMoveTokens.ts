import {useRef} from 'react';
import {v4 as uuid} from 'uuid';

import type {MoveInput} from '@jobsite/core/protocol';
import {api} from 'src/apis';
import {queries} from 'src/apis/queries';
import {useAppDispatch} from 'src/redux';
import {loadSites} from 'src/redux/sitesSlice';

type Move = Omit<MoveInput, 'id'>;

/** A move keeps its id until it succeeds, so trying again after a lost reply moves nothing twice. */
export function useMoveTokens(): (move: Move) => Promise<void> {
  const dispatch = useAppDispatch();
  const unsettledIds = useRef(new Map<string, string>()).current;

  return async move => {
    const key = `${move.siteId} ${move.to} ${move.amount}`;
    const id = unsettledIds.get(key) ?? uuid();
    unsettledIds.set(key, id);
    await api('moveTokens', {body: {id, ...move}});
    unsettledIds.clear();
    dispatch(queries.util.invalidateTags(['Wallet']));
    void dispatch(loadSites());
  };
}
