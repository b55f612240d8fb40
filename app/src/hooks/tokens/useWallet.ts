import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';

import {SECOND_MS, type Wallet} from '@jobsite/core/protocol';
import {errorMessage} from 'src/apis';
import {queries} from 'src/apis/queries';
import {useDebounced} from 'src/hooks/ui/useDebounced';
import {useAppDispatch, useAppSelector} from 'src/redux';
import {selectLink} from 'src/redux/radioSlice';
import {selectOwnSites} from 'src/redux/sitesSlice';
import {radio} from 'src/socket';

interface LiveWallet {
  /** Undefined until it has loaded. */
  pool: number | undefined;
  error: string | null;
  /** A refresh failed, or changes cannot reach this phone. */
  mayBeOld: boolean;
  refresh: () => void;
}

export const walletReceived = (wallet: Wallet): ReturnType<typeof queries.util.updateQueryData> =>
  queries.util.updateQueryData('wallet', undefined, () => wallet);

/** The pool as the server tells it. While the screen shows, the history is kept in step with it. */
export function useWallet(): LiveWallet {
  const dispatch = useAppDispatch();
  const {data, error} = queries.useWalletQuery();
  const offline = useAppSelector(selectLink) === 'reconnecting';
  const [news, setNews] = useState(0);

  useEffect(
    () =>
      radio.onEvent(event => {
        if (event.type === 'wallet_update') dispatch(walletReceived(event.wallet));
        // A new connection may have missed an update.
        if (event.type === 'wallet_update' || event.type === 'hello') setNews(count => count + 1);
      }),
    [dispatch],
  );

  const opened = useRef(false);
  const focused = useIsFocused();
  const balances = useAppSelector(selectOwnSites).map(site => site.tokenBalance);
  const changes = useDebounced([news, ...balances].join(), SECOND_MS);
  useEffect(() => {
    if (focused && opened.current) dispatch(queries.util.invalidateTags(['Wallet']));
    opened.current = true;
  }, [dispatch, focused, changes]);

  return {
    pool: data?.pool,
    error: error ? errorMessage(error) : null,
    mayBeOld: offline || Boolean(error),
    refresh: () => dispatch(queries.util.invalidateTags(['Wallet'])),
  };
}
