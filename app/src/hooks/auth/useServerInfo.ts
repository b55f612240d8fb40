import {useEffect} from 'react';

import {SECOND_MS} from '@jobsite/core/protocol';
import {api} from 'src/apis';
import {useAppDispatch, useAppSelector} from 'src/redux';
import {selectToken, serverInfoReceived} from 'src/redux/sessionSlice';

const RETRY_MS = 5 * SECOND_MS;

/** Learns which mode the server is in, at launch and again whenever the user changes. */
export function useServerInfo(): void {
  const dispatch = useAppDispatch();
  const token = useAppSelector(selectToken);
  useEffect(() => {
    let wanted = true;
    const ask = (): void => {
      if (!wanted) return;
      api('health').then(
        info => dispatch(serverInfoReceived(info)),
        () => setTimeout(ask, RETRY_MS),
      );
    };
    ask();
    return () => void (wanted = false);
  }, [dispatch, token]);
}
