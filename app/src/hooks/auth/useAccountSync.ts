import {useEffect} from 'react';

import {api} from 'src/apis';
import {useAppDispatch, useAppSelector} from 'src/redux';
import {selectAppOpen} from 'src/redux/phoneSlice';
import {selectIsOnline} from 'src/redux/radioSlice';
import {userChanged} from 'src/redux/sessionSlice';
import {loadSites} from 'src/redux/sitesSlice';
import {selectStanding} from 'src/redux/standingSlice';

/** Fetches what the socket cannot tell: changes made while it was down, and sites joined or left. */
export function useAccountSync(): void {
  const dispatch = useAppDispatch();
  const online = useAppSelector(selectIsOnline);
  const appOpen = useAppSelector(selectAppOpen);
  const memberships = useAppSelector(state =>
    selectStanding(state)
      ?.sites.map(site => `${site.siteId} ${site.state} ${site.role}`)
      .join(),
  );

  useEffect(() => {
    void dispatch(loadSites());
  }, [dispatch, online, memberships]);

  useEffect(() => {
    if (!online || !appOpen) return;
    // Another device may have changed it. If this fails, the saved profile serves until the next time.
    api('getMe').then(
      user => dispatch(userChanged(user)),
      () => undefined,
    );
  }, [dispatch, online, appOpen]);
}
