import {useStore} from 'react-redux';
import {v4 as uuid} from 'uuid';

import {HOUR_MS, type MoveInput} from '@jobsite/core/protocol';
import {ApiError, api} from 'src/apis';
import {queries} from 'src/apis/queries';
import {type RootState, useAppDispatch} from 'src/redux';
import {type SentMove, moveMade, moveRefused, moveSent} from 'src/redux/movesSlice';
import {loadSites} from 'src/redux/sitesSlice';

import {walletReceived} from './useWallet';

type Move = Omit<MoveInput, 'id'>;

/** The same amount on the next day is that day's top-up, and no second try. */
const SECOND_TRY_MS = 8 * HOUR_MS;

/** Newest first. */
export const unansweredMoves = (state: RootState, siteId: string): SentMove[] =>
  state.moves.unanswered.filter(
    move => move.siteId === siteId && Date.now() - move.sentAt < SECOND_TRY_MS,
  );

/** A move keeps its id until it is answered, so trying again after a lost reply moves nothing twice. */
export function useMoveTokens(): (move: Move) => Promise<void> {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();

  return async ({siteId, to, amount}) => {
    const earlier = unansweredMoves(store.getState(), siteId).find(
      move => move.to === to && move.amount === amount,
    );
    const body = {id: earlier?.id ?? uuid(), siteId, to, amount};
    dispatch(moveSent({...body, sentAt: Date.now()}));
    try {
      dispatch(walletReceived(await api('moveTokens', {body})));
      dispatch(moveMade(body));
    } catch (error) {
      // Any other failure may have come before the server looked the id up, or after it moved them.
      if (error instanceof ApiError && error.status === 409) dispatch(moveRefused(body));
      throw error;
    } finally {
      dispatch(queries.util.invalidateTags(['Wallet']));
      void dispatch(loadSites());
    }
  };
}
