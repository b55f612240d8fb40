import {useEffect} from 'react';

import {api} from 'src/apis';
import {useAppDispatch, useAppSelector} from 'src/redux';
import {selectIsOnline} from 'src/redux/radioSlice';
import {userChanged} from 'src/redux/sessionSlice';
import {loadSites} from 'src/redux/sitesSlice';
import {selectStanding} from 'src/redux/standingSlice';

/** Fetches what the socket cannot tell: changes made while it was down, and sites joined or left. */
export function useAccountSync(): void {
  const dispatch = useAppDispatch();
  const online = useAppSelector(selectIsOnline);
  const memberships = useAppSelector(state =>
    selectStanding(state)
      ?.sites.map(site => `${site.siteId} ${site.state}`)
      .join(),
  );

  useEffect(() => {
    void dispatch(loadSites());
  }, [dispatch, online, memberships]);

  useEffect(() => {
    if (!online) return;
    // The saved profile serves until the next connection.
    api('getMe').then(
      user => dispatch(userChanged(user)),
      () => undefined,
    );
  }, [dispatch, online]);
}
