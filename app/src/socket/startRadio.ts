import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';

import type {Cancel} from '@jobsite/core/radio';
import {store, whenRehydrated} from 'src/redux';
import {radioChanged} from 'src/redux/radioSlice';
import {serverEventReceived} from 'src/redux/serverEvents';
import {signedOut} from 'src/redux/sessionSlice';

import {radio} from './radio';

// Left alone, NetInfo tests the connection against a third party's server.
NetInfo.configure({reachabilityShouldRun: () => false});

/**
 * Keeps the radio connected for whoever is signed in, with or without a screen. Call it once.
 * When it resolves, the radio has the saved session and takes pings.
 */
export async function startRadio(): Promise<Cancel> {
  await whenRehydrated();

  let currentToken: string | null | undefined;
  const followSession = (): void => {
    const {token, user} = store.getState().session;
    if (token === currentToken) return;
    currentToken = token;
    if (token && user) radio.start({token, userId: user.id});
    else void radio.signOut();
  };

  const appState = AppState.addEventListener('change', state => {
    if (state === 'active') radio.checkLink();
  });
  const subscriptions = [
    radio.subscribe(state =>
      store.dispatch(state.link === 'signed_out' ? signedOut() : radioChanged(state)),
    ),
    radio.onEvent(event => store.dispatch(serverEventReceived(event))),
    store.subscribe(followSession),
    NetInfo.addEventListener(() => radio.checkLink()),
    () => appState.remove(),
  ];
  followSession();

  return () => {
    radio.stop();
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
