import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import {waitFor} from '@testing-library/react-native';

import {CLOSE} from '@jobsite/core/protocol';
import type {ManualClock, ScriptedSockets} from '@jobsite/core/radio/testing';
import {http} from 'src/apis/client';
import {store} from 'src/redux';
import {appOpenChanged} from 'src/redux/phoneSlice';
import {signedIn, signedOut} from 'src/redux/sessionSlice';
import {aStanding, aUser} from 'src/testing/records';

import {radio, startRadio} from '.';

jest.mock('src/audio', () => ({audio: new (require('@jobsite/core/radio/testing').FakeAudio)()}));
jest.mock('src/platform/clock', () => ({
  clock: new (require('@jobsite/core/radio/testing').ManualClock)(),
}));
jest.mock('./openSocket', () => new (require('@jobsite/core/radio/testing').ScriptedSockets)());

const sockets = jest.requireMock<ScriptedSockets>('./openSocket');
const {clock} = jest.requireMock<{clock: ManualClock}>('src/platform/clock');
const USER_ID = '00000000-0000-4000-8000-000000000001';
const standing = aStanding({status: 'outside', activeSiteId: null, sites: []});
let stopRadio: () => void;

beforeEach(async () => {
  jest.spyOn(http, 'request').mockRejectedValue(new Error('No network'));
  stopRadio = await startRadio();
  store.dispatch(signedIn({token: 'secret', user: aUser({id: USER_ID})}));
  sockets.latest.greet(USER_ID);
});

afterEach(() => {
  store.dispatch(signedOut());
  stopRadio();
});

test('signing in connects, and the store follows the link and the standing', () => {
  expect(sockets.latest).toMatchObject({path: 'ws://localhost:8080/socket', token: 'secret'});
  sockets.latest.replay({type: 'standing', standing});
  expect(store.getState().radio.link).toBe('online');

  sockets.latest.drop();
  expect(store.getState()).toMatchObject({
    radio: {link: 'reconnecting'},
    standing: {current: standing},
  });
});

const report = (type: string, details: object | null) =>
  jest.mocked(NetInfo.addEventListener).mock.lastCall![0]({
    type,
    isConnected: details !== null,
    details,
  } as never);

test('a returning network is tried at once', () => {
  report('none', null);
  sockets.latest.drop();
  report('cellular', {});
  expect(sockets.latest.closed).toBe(false);
});

test('a new address replaces the socket within a second, and a new strength does nothing', async () => {
  const socket = sockets.latest;
  const send = jest.spyOn(socket, 'send');
  socket.answersHeartbeats = false;
  report('wifi', {ipAddress: '192.0.2.1', strength: 80});
  report('wifi', {ipAddress: '192.0.2.1', strength: 60});
  expect(send).not.toHaveBeenCalled();
  report('wifi', {ipAddress: '192.0.2.2', strength: 60});
  await clock.advance(1000);
  expect([socket.closed, sockets.latest.closed]).toEqual([true, false]);
});

test('the radio rests while the app is out of sight', () => {
  const send = jest.spyOn(sockets.latest, 'send');
  store.dispatch(appOpenChanged(false));
  expect(send).toHaveBeenLastCalledWith('{"type":"heartbeat","isResting":true}');
  store.dispatch(appOpenChanged(true));
  expect(send).toHaveBeenLastCalledWith('{"type":"heartbeat"}');
});

test('being signed out by the server ends the session and deletes the queued pings', async () => {
  sockets.latest.replay({type: 'standing', standing});
  sockets.latest.drop();
  await radio.sendPing({lat: 40, lng: -105, accuracyM: 5, at: '2027-01-04T07:00:00Z'});
  expect(await AsyncStorage.getItem('queuedPings')).toContain('-105');

  radio.checkLink();
  sockets.latest.drop(CLOSE.signedOut);
  expect(store.getState()).toMatchObject({
    session: {token: null},
    radio: {link: 'stopped'},
    standing: {current: null},
  });
  await waitFor(async () => expect(await AsyncStorage.getItem('queuedPings')).toBeNull());
});
