import type {AppStateStatus} from 'react-native';

import type {Standing} from '@jobsite/core/protocol';
import {ManualClock, ScriptedSockets} from '@jobsite/core/radio/testing';
import type {Point} from '@jobsite/core/rules';
import type * as Redux from 'src/redux';
import type {SettingsState} from 'src/redux/settingsSlice';
import type * as Shift from 'src/shift';
import type * as Socket from 'src/socket';
import {aNearbySite, aStanding, aUser} from 'src/testing/records';

import type {audioApiStandIn, locationStandIn, notificationsStandIn} from './libraryStandIns';
import type * as StandIns from './standIns';

const idOf = (number: number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
export const USER_ID = idOf(1);
export const SITE_ID = idOf(2);
export const COLLEAGUE_ID = idOf(3);
export const SITE = aNearbySite({siteId: SITE_ID, mapId: SITE_ID});

export const ON_CHANNEL = aStanding({activeSiteId: SITE_ID, sites: [SITE]});
export const OFF_SHIFT: Standing = {...ON_CHANNEL, status: 'off_shift', onShift: false};
export const OUTSIDE: Standing = {...OFF_SHIFT, status: 'outside', activeSiteId: null, sites: []};

export type Phone = ReturnType<typeof install>;

/** The app's services on a fresh stand-in phone, signed in and not yet launched. */
export function install(platform: 'ios' | 'android', saved: Standing = OFF_SHIFT) {
  jest.resetModules();
  require('src/i18n');
  const clock = new ManualClock();
  const sockets = new ScriptedSockets(() => clock.now());
  const suffix = platform === 'android' ? '.android' : '';
  jest.doMock('../clock', () => ({clock}));
  jest.doMock('src/socket/openSocket', () => sockets);
  jest.doMock('src/audio/haptics', () => ({vibrate() {}}));
  for (const twin of ['src/pocket/index', '../audioGate', '../deviceSettings']) {
    jest.doMock(twin, () => jest.requireActual(twin + suffix));
  }

  const {AppState} = require('react-native');
  const {store, whenRehydrated} = require('src/redux') as typeof Redux;
  const requests: {call: string; body: never}[] = [];
  const replies: Record<string, (body: never) => unknown> = {
    'PUT /me/shift': ({onShift}: Standing) => (onShift ? ON_CHANNEL : OFF_SHIFT),
    'POST /wake-rings': () => ({rings: [{lat: 40, lng: -105, radiusM: 400}], refreshRadiusM: 5000}),
  };
  require('src/apis/client').http.request = async ({method, url, data}: Record<string, never>) => {
    const call = `${method} ${url}`;
    requests.push({call, body: data!});
    return {status: 200, data: await replies[call]?.(data!)};
  };
  let lastCall = 100;

  const phone = {
    clock,
    sockets,
    store,
    replies,
    radio: (require('src/socket') as typeof Socket).radio,
    shift: require('src/shift') as typeof Shift,
    ios: require('../../../modules/push-to-talk') as StandIns.PushToTalkStandIn,
    android: require('../../../modules/radio-service') as StandIns.RadioServiceStandIn,
    storeKit: require('../../../modules/store-kit') as StandIns.StoreKitStandIn,
    opus: require('../../../modules/opus-codec') as StandIns.OpusStandIn,
    audio: require('react-native-audio-api').device as ReturnType<typeof audioApiStandIn>['device'],
    gps: require('expo-location').gps as ReturnType<typeof locationStandIn>['gps'],
    tray: require('expo-notifications').tray as ReturnType<typeof notificationsStandIn>['tray'],

    toasts: (): string[] =>
      require('react-native-simple-toast').show.mock.calls.map(([text]: string[]) => text),
    notices: (): string[] => phone.tray.shown.map(({content}) => content.title),
    choose: (settings: Partial<SettingsState>) =>
      void store.dispatch(require('src/redux/settingsSlice').settingsChanged(settings)),
    lastCallId: () => idOf(lastCall),
    pass: (ms = 0) => clock.advance(ms),
    bodiesOf: (call: string) => requests.filter(made => made.call === call).map(({body}) => body),

    async launch(appState: AppStateStatus = 'active') {
      await whenRehydrated();
      const user = aUser({id: USER_ID});
      store.dispatch(require('src/redux/sessionSlice').signedIn({token: 'secret', user}));
      store.dispatch(require('src/redux/standingSlice').standingReceived(saved));
      AppState.currentState = appState;
      await require('src/startup/services').startServices();
      await phone.pass();
    },
    async connect(standing = store.getState().standing.current!) {
      sockets.latest.greet(USER_ID);
      await phone.stand(standing);
    },
    async stand(standing: Standing) {
      sockets.latest.replay({type: 'standing', standing});
      await phone.pass();
    },
    async show(appState: AppStateStatus) {
      AppState.currentState = appState;
      for (const [, listener] of AppState.addEventListener.mock.calls) listener(appState);
      await phone.pass();
    },
    /** Launches, starts a shift, and lets the sound of joining finish. */
    async goOnShift() {
      await phone.launch();
      await phone.connect();
      await phone.shift.startShift();
      await phone.stand(ON_CHANNEL);
      await phone.pass(1000);
      phone.audio.tones = 0;
    },
    /** Starts a call of one packet per level, and returns what ends it. */
    incomingCall(name: string, levels: number[], more: {missed?: true} = {}) {
      const stream = ++lastCall;
      const call = {
        type: 'talker',
        siteId: SITE_ID,
        transmissionId: idOf(stream),
        targetKind: 'all',
      } as const;
      sockets.latest.replay(
        {...call, ...more, speaker: {id: COLLEAGUE_ID, name}, stream},
        {stream, index: 0, packets: levels.map(level => Uint8Array.of(level))},
      );
      return () => sockets.latest.replay({...call, speaker: null, stream, endReason: 'released'});
    },
    grantFloor() {
      const {pressId} = sockets.latest.sentOf('key_up').at(-1)!;
      sockets.latest.replay({
        type: 'floor_granted',
        pressId,
        transmissionId: idOf(9),
        recipientCount: 2,
      });
    },
    endFloor() {
      const {pressId} = sockets.latest.sentOf('key_down').at(-1)!;
      sockets.latest.replay({
        type: 'floor_ended',
        pressId,
        transmissionId: idOf(9),
        reason: 'released',
        packetCount: sockets.latest.sentAudio.flatMap(({packets}) => packets).length,
        reachedCount: 2,
      });
    },
    refuseFloor() {
      const {pressId} = sockets.latest.sentOf('key_up').at(-1)!;
      sockets.latest.replay({
        type: 'floor_busy',
        pressId,
        speakerName: 'Dana',
        transmissionId: idOf(8),
      });
    },
    sentSpeech: () =>
      sockets.latest.sentAudio.flatMap(({packets}) => packets.map(([level]) => level)),
    async walkTo(point: Point, ms = 4500) {
      await phone.pass(ms);
      phone.gps.at = {lat: point.lat, lng: point.lng};
      if (AppState.currentState === 'active')
        for (const watch of phone.gps.watchers) watch(phone.gps.read());
      phone.gps.runTask('jobsite.fixes', {locations: [phone.gps.read()]});
      await phone.pass();
    },
  };
  return phone;
}
