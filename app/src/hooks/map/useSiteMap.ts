import {t} from '@lingui/core/macro';
import {useEffect} from 'react';

import type {SiteMap} from '@jobsite/core/protocol';
import {useAppSelector} from 'src/redux';
import {selectMap} from 'src/redux/mapSlice';
import {selectIsReconnecting} from 'src/redux/radioSlice';

import {mapFeed} from './mapFeed';
import {useOnScreen} from './useOnScreen';

export interface LiveMap {
  /** Null until it is loaded. Offline, it is the last known. */
  map: SiteMap | null;
  error: string | null;
  reload: () => void;
}

/** The map that this site is on, kept live for as long as the calling screen can be seen. */
export function useSiteMap(siteId: string): LiveMap {
  const onScreen = useOnScreen();
  useEffect(() => (onScreen ? mapFeed.view(siteId) : undefined), [onScreen, siteId]);

  const map = useAppSelector(state => selectMap(state, siteId));
  const offline = useAppSelector(selectIsReconnecting);
  const error = useAppSelector(state => state.map.error);
  return {
    map,
    error: error ?? (offline && !map ? t`Reconnecting. The map loads once you are online.` : null),
    reload: mapFeed.reload,
  };
}
