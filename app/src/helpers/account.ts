import {api} from 'src/apis';
import {store} from 'src/redux';
import {signedOut} from 'src/redux/sessionSlice';

export async function signOut(): Promise<void> {
  // With no signal the token cannot be revoked, but the phone must still forget it.
  await api('signOut').catch(() => undefined);
  store.dispatch(signedOut());
}

export async function deleteAccount(): Promise<void> {
  await api('deleteMe');
  store.dispatch(signedOut());
}
