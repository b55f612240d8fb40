import {AppState} from 'react-native';

import {startBilling} from 'src/billing';
import {startCalls} from 'src/calls';
import {followSignOuts} from 'src/helpers/account';
import {warn} from 'src/helpers/warn';
import {startLocation} from 'src/location/service';
import {startPlanCleanup} from 'src/plans';
import {pocket} from 'src/pocket';
import {startPush} from 'src/push';
import {store, whenRehydrated} from 'src/redux';
import {follow} from 'src/redux/follow';
import {appOpenChanged} from 'src/redux/phoneSlice';
import {endShift} from 'src/shift';
import {followShift} from 'src/shift/service';
import {startRadio} from 'src/socket';

/** Starts everything that has to work in a pocket. None of it needs a screen. */
export async function startServices(): Promise<void> {
  await whenRehydrated();
  followAppState();
  await startRadio();
  followSignOuts();
  followShift();
  startLocation();
  startPush();
  startCalls();
  startPlanCleanup();
  startBilling();
  pocket.start(() => void endShift().catch(warn));
}

function followAppState(): void {
  follow(
    state => state.phone.appOpen === null,
    unknown => {
      if (unknown) store.dispatch(appOpenChanged(AppState.currentState === 'active'));
    },
  );
  AppState.addEventListener('change', status => {
    // iOS is `inactive` under a permission prompt, and on its way to either of the others.
    if (status !== 'inactive') store.dispatch(appOpenChanged(status === 'active'));
  });
}
