import {t} from '@lingui/core/macro';
import {isAxiosError} from 'axios';

import {type ReplyOf, type RouteName, addressOf} from '@jobsite/core/protocol';
import {api} from 'src/apis';
import {http} from 'src/apis/client';
import {showToast} from 'src/components/indicators/toast';
import {store} from 'src/redux';
import {follow} from 'src/redux/follow';
import {selectIsOnline} from 'src/redux/radioSlice';
import {selectToken, signedOut} from 'src/redux/sessionSlice';
import {type SignOut, signOutDelivered, signOutQueued} from 'src/redux/signOutsSlice';
import {selectStanding} from 'src/redux/standingSlice';

import {untilDelivered} from './untilDelivered';

/** Forgets the user at once. Only their token is kept, until the server has revoked it. */
export function signOut(): void {
  const state = store.getState();
  const token = selectToken(state);
  if (!token) return;
  const endedShift = (state.phone.endingShift && selectStanding(state)?.shiftEndsAt) || null;
  store.dispatch(signOutQueued({token, endedShift}));
  store.dispatch(signedOut());
  if (!selectIsOnline(state)) {
    showToast(t`Signed out here. Your sites learn of it when this app next has signal.`);
  }
}

export async function deleteAccount(): Promise<void> {
  await api('deleteMe');
  store.dispatch(signedOut());
}

export function followSignOuts(): void {
  follow(
    state => state.signOuts.queue[0],
    next => next && untilDelivered(() => deliver(next)),
  );
}

async function deliver(queued: SignOut): Promise<void> {
  const {token, endedShift} = queued;
  try {
    if (endedShift && (await callAs(token, 'getStanding')).shiftEndsAt === endedShift) {
      await callAs(token, 'setShift', {onShift: false});
    }
    await callAs(token, 'signOut');
  } catch (error) {
    const isRevoked = isAxiosError(error) && error.response?.status === 401;
    if (!isRevoked) throw error;
  }
  store.dispatch(signOutDelivered(queued));
}

/** `api` speaks for whoever is signed in now, who may be nobody or somebody else. */
async function callAs<Name extends RouteName>(
  token: string,
  name: Name,
  data?: object,
): Promise<ReplyOf<Name>> {
  const {method, path: url} = addressOf(name);
  const headers = {Authorization: `Bearer ${token}`, 'Content-Type': 'application/json'};
  return (await http.request<ReplyOf<Name>>({method, url, data, headers})).data;
}
