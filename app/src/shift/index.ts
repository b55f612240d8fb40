import {ApiError, api} from 'src/apis';
import {os} from 'src/platform/os';
import {store} from 'src/redux';
import {endingShiftChanged} from 'src/redux/phoneSlice';
import {selectStanding, standingReceived} from 'src/redux/standingSlice';

/** Goes on shift, or moves a running shift to `siteId`. The GPS and the OS channel follow. */
export async function startShift(siteId?: string): Promise<void> {
  await os.askForShiftPermissions();
  await setShift({onShift: true, siteId});
}

/** Stops sharing location at once. With no signal, the server is told when the link is back. */
export async function endShift(): Promise<void> {
  store.dispatch(endingShiftChanged(true));
  try {
    await setShift({onShift: false});
  } catch (error) {
    if (!(error instanceof ApiError) || error.status !== null) throw error;
    throw new Error('Location sharing has stopped. Your shift ends when the signal is back.');
  }
}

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
