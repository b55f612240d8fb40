import {warn} from 'src/helpers/warn';
import {store} from 'src/redux';
import {follow} from 'src/redux/follow';
import {selectPretendLocation} from 'src/redux/locationSlice';
import {selectAppOpen, selectWorking} from 'src/redux/phoneSlice';
import {selectToken} from 'src/redux/sessionSlice';
import {radio} from 'src/socket';

import {startBackgroundLocation} from './background';
import {gps} from './gps';
import {refreshLocationAccess} from './permission';
import {onPermissionChange} from './permissionChanges';
import {reporter} from './reporting';
import {selectSituation} from './situation';
import {selectTracks, selectUsesGps} from './tracking';

export function startLocation(): void {
  followPermission();

  follow(selectUsesGps, on => (on ? gps.watch(fix => reporter.offer(fix)) : undefined));
  // Each of these changes what a fix means to the server, so it calls for a new one.
  follow(
    state => ({
      tracks: selectTracks(state),
      working: selectWorking(state),
      appOpen: selectAppOpen(state),
      pretend: selectPretendLocation(state),
    }),
    ({tracks}) => (tracks ? reporter.start() : reporter.stop()),
  );
  follow(selectSituation, () => reporter.review());
  // Only now is the clock that dates fixes corrected by the server's.
  radio.onEvent(({type}) => {
    if (type === 'hello' && selectTracks(store.getState())) reporter.start();
  });

  startBackgroundLocation();
}

function followPermission(): void {
  const refresh = (): void => void refreshLocationAccess().catch(warn);
  follow(state => ({token: selectToken(state), appOpen: selectAppOpen(state)}), refresh);
  onPermissionChange(refresh);
}
