import {useEffect, useState} from 'react';

import {SECOND_MS, type ServerEvent} from '@jobsite/core/protocol';
import {useOnScreen} from 'src/hooks/map/useOnScreen';
import {radio} from 'src/socket/radio';

/** Gathers a run of receipts into one fetch, and gives the server time to store a row. */
const GATHER_MS = SECOND_MS;

interface Query {
  refetch: () => unknown;
  isFetching: boolean;
}

function changesLog(event: ServerEvent): boolean {
  if (event.type === 'talker') return event.speaker === null;
  if (event.type === 'member_update') return event.removedIds.length > 0;
  return event.type === 'log_update' || event.type === 'hello';
}

/** Fetches again whenever the log may have changed, and on coming back into view if it did. */
export function useLogUpdates({refetch, isFetching}: Query): void {
  const [isStale, setStale] = useState(false);
  const onScreen = useOnScreen();
  useEffect(() => radio.onEvent(event => changesLog(event) && setStale(true)), []);
  useEffect(() => {
    // A fetch that is under way may have been answered before the change.
    if (!isStale || !onScreen || isFetching) return;
    const timer = setTimeout(() => {
      setStale(false);
      refetch();
    }, GATHER_MS);
    return () => clearTimeout(timer);
  }, [isStale, onScreen, isFetching, refetch]);
}
