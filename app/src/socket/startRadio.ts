import type {Cancel} from '@jobsite/core/radio';
import {store, whenRehydrated} from 'src/redux';
import {radioChanged} from 'src/redux/radioSlice';
import {serverEventReceived} from 'src/redux/serverEvents';
import {signedOut} from 'src/redux/sessionSlice';

import {followNetwork} from './followNetwork';
import {radio} from './radio';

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

  let wasOpen: boolean | null = null;
  const followScreen = (): void => {
    const {appOpen} = store.getState().phone;
    if (appOpen === null || appOpen === wasOpen) return;
    const wakes = wasOpen === false;
    wasOpen = appOpen;
    radio.setResting(!appOpen);
    if (wakes) radio.checkLink();
  };

  const subscriptions = [
    radio.subscribe(state =>
      store.dispatch(state.link === 'signed_out' ? signedOut() : radioChanged(state)),
    ),
    radio.onEvent(event => store.dispatch(serverEventReceived(event))),
    store.subscribe(followSession),
    store.subscribe(followScreen),
    followNetwork(),
  ];
  followScreen();
  followSession();

  return () => {
    radio.stop();
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
