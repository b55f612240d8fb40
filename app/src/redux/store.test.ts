import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import {aMember} from '@jobsite/core/map/testing';
import {api} from 'src/apis';
import {answerHttp} from 'src/apis/testing/fakeHttp';
import {aMap, aSite, aStanding, aUser} from 'src/testing/records';

import {mapReceived, mapRemembered, selectMap} from './mapSlice';
import {serverEventReceived} from './serverEvents';
import {signedIn, signedOut} from './sessionSlice';
import {
  loadSites,
  selectForemanSites,
  selectOwnSites,
  selectSites,
  siteReceived,
} from './sitesSlice';
import {persistor, store, whenRehydrated} from './store';

jest.mock('expo-image', () => ({Image: {clearDiskCache: jest.fn(), clearMemoryCache: jest.fn()}}));

const signIn = (token: string) => store.dispatch(signedIn({token, user: aUser()}));
const REFUSAL = {code: 'unauthorized', message: 'Sign in again'};

async function saved() {
  await persistor.flush();
  return {
    plain: JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())),
    keychain: await SecureStore.getItemAsync('jobsite.session'),
  };
}

function heldReply() {
  let send!: (reply: [number, unknown]) => void;
  const reply = new Promise<[number, unknown]>(resolve => (send = resolve));
  answerHttp(() => reply);
  return send;
}

beforeEach(async () => {
  await whenRehydrated();
  store.dispatch(signedOut());
  signIn('first-token');
});

test('the token is saved in the keychain alone, readable on a locked phone', async () => {
  const {plain, keychain} = await saved();
  expect(keychain).toContain('first-token');
  expect(plain).not.toContain('first-token');
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('jobsite.session', keychain, {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('sign-out leaves nothing of the user, and the next user is saved again', async () => {
  store.dispatch(siteReceived(aSite()));
  store.dispatch(serverEventReceived({type: 'standing', standing: aStanding()}));
  expect((await saved()).plain).toContain('Mill Road');

  store.dispatch(signedOut());
  expect(JSON.stringify([await saved(), store.getState()])).not.toMatch(
    /first-token|Dana|Mill Road/,
  );

  signIn('second-token');
  expect((await saved()).keychain).toContain('second-token');
});

test('a 401 signs out, but a wrong code does not', async () => {
  const requests = answerHttp(() => [401, REFUSAL]);
  await expect(api('verifyCode', {body: {contact: 'a@b.co', code: '1'}})).rejects.toThrow();
  expect(store.getState().session.token).toBe('first-token');

  await expect(api('getMe')).rejects.toThrow('Sign in again');
  expect(store.getState().session.token).toBeNull();
  expect(requests.map(request => request.token)).toEqual([undefined, 'Bearer first-token']);
});

test.each([
  [200, {items: [aSite()], next: null}],
  [401, REFUSAL],
])("one user's late %i never touches the next user", async (status, body) => {
  const send = heldReply();
  const call = api('listSites');
  store.dispatch(signedOut());
  signIn('second-token');
  send([status, body]);
  await expect(call).rejects.toMatchObject({status: 401});
  expect(store.getState().session.token).toBe('second-token');
});

test('a slow site list does not undo a newer live update', async () => {
  store.dispatch(siteReceived(aSite({id: 'gone'})));
  const send = heldReply();
  const loading = store.dispatch(loadSites());
  await new Promise(resolve => setTimeout(resolve));
  store.dispatch(serverEventReceived({type: 'site_update', site: aSite({tokenBalance: 19})}));
  send([200, {items: [aSite({tokenBalance: 20})], next: null}]);
  await loading;
  expect(selectSites(store.getState())).toEqual([aSite({tokenBalance: 19})]);
});

test("a named foreman's site is run by them, and is not their own", () => {
  store.dispatch(siteReceived(aSite({id: 'mine'})));
  store.dispatch(siteReceived(aSite({id: 'named', ownerId: 'user-9'})));
  expect(selectOwnSites(store.getState()).map(site => site.id)).toEqual(['mine']);
  expect(selectForemanSites(store.getState())).toHaveLength(2);
});

describe("a worker's map", () => {
  const main = aSite({role: 'worker', ownerId: 'user-9'});
  const gate = {...main, id: 'gate', parentSiteId: main.id};
  const shown = () => selectMap(store.getState(), main.id);

  beforeEach(() => {
    const map = aMap({sites: [main], members: [aMember(1)]});
    for (const action of [siteReceived(main), mapReceived(map), mapRemembered(map)])
      store.dispatch(action);
  });

  test('shows the same site as the list, and a new gate that the list does not', () => {
    store.dispatch(siteReceived({...main, radiusM: 350}));
    store.dispatch(serverEventReceived({type: 'site_update', site: gate}));
    expect(shown()?.sites).toEqual([{...main, radiusM: 350}, gate]);
    expect(selectSites(store.getState())).toEqual([{...main, radiusM: 350}]);

    const before = shown();
    store.dispatch(siteReceived(aSite({id: 'another-job'})));
    expect(shown()).toBe(before);
  });

  test('keeps its fence and loses its crew when they leave', () => {
    store.dispatch(serverEventReceived({type: 'standing', standing: aStanding()}));
    expect(shown()?.members).toHaveLength(1);
    store.dispatch(serverEventReceived({type: 'standing', standing: aStanding({sites: []})}));
    store.dispatch(serverEventReceived({type: 'site_removed', siteId: main.id}));
    expect(shown()).toMatchObject({sites: [main], members: []});
    expect([selectSites(store.getState()), store.getState().map.lastKnown?.members]).toEqual([
      [],
      [],
    ]);
  });
});
