import {t} from '@lingui/core/macro';

import {api, isUnanswered} from 'src/apis';
import {warn} from 'src/helpers/warn';
import {askForLocationOnce} from 'src/location/permission';
import {pocket} from 'src/pocket';
import {type RootState, persistor, store} from 'src/redux';
import {selectHasLocation} from 'src/redux/locationSlice';
import {destinationChanged, endingShiftChanged, selectWorking} from 'src/redux/phoneSlice';
import {selectOwnSites, selectOwnsSite} from 'src/redux/sitesSlice';
import {selectStanding, standingReceived} from 'src/redux/standingSlice';

/** An owner is on their own site's channel wherever they are. Anyone else must show they are there. */
export function selectNeedsLocation(state: RootState, siteId?: string): boolean {
  const workedAt = siteId ?? selectStanding(state)?.activeSiteId;
  return workedAt ? !selectOwnsSite(state, workedAt) : selectOwnSites(state).length === 0;
}

/** Goes on shift, or moves a running shift to `siteId`. The GPS and the OS channel follow. */
export async function startShift(siteId?: string): Promise<void> {
  if (selectNeedsLocation(store.getState(), siteId)) {
    await askForLocationOnce();
    if (!selectHasLocation(store.getState())) {
      throw new Error(t`Allow location to start your shift. It shows that you are on the site.`);
    }
  }
  await pocket.askForShiftPermissions();
  // For an owner it only adds their pin, so the shift does not wait for the answer.
  askForLocationOnce().catch(warn);
  await setShift({onShift: true, siteId});

  const {activeSiteId, status} = selectStanding(store.getState())!;
  if (status === 'must_pick') store.dispatch(destinationChanged({screen: 'Sites'}));
  else if (activeSiteId) {
    store.dispatch(destinationChanged({screen: 'SiteMap', siteId: activeSiteId}));
  }
}

/** Says which of several sites the user works at. It starts no shift, so it costs nobody a token. */
export const pickSite = (siteId: string): Promise<void> =>
  selectWorking(store.getState()) ? startShift(siteId) : setShift({onShift: false, siteId});

/** Stops sharing location at once. With no signal, the server is told when the link is back. */
export async function endShift(): Promise<void> {
  store.dispatch(endingShiftChanged(true));
  // With the shift over, a phone may suspend the app before its next save.
  persistor.flush().catch(warn);
  await sendShiftEnd().catch((error: unknown) => {
    if (!isUnanswered(error)) throw error;
    throw new Error(t`Location sharing has stopped. Your shift ends when the signal is back.`);
  });
}

let shiftEndInFlight: Promise<void> | null = null;

export const sendShiftEnd = (): Promise<void> =>
  (shiftEndInFlight ??= setShift({onShift: false}).finally(() => (shiftEndInFlight = null)));

async function setShift(body: {onShift: boolean; siteId?: string}): Promise<void> {
  const before = selectStanding(store.getState());
  const standing = await api('setShift', {body});
  // The socket may have brought a newer standing while this reply was on its way.
  const latest = selectStanding(store.getState());
  if (latest === before || latest?.onShift !== standing.onShift) {
    store.dispatch(standingReceived(standing));
  }
  store.dispatch(endingShiftChanged(false));
}
