import {NavigationContainer, createNavigationContainerRef} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {AppState, type AppStateStatus} from 'react-native';
import Svg, {Image as SvgImage} from 'react-native-svg';
import {Provider} from 'react-redux';

import {aMember} from '@jobsite/core/map/testing';
import {
  EMPTY_LAYOUT,
  type Member,
  type SiteMap,
  encodePositionFrame,
  encodeRosterFrame,
} from '@jobsite/core/protocol';
import {type FakeAudio, type ScriptStep, ScriptedSockets} from '@jobsite/core/radio/testing';
import {offsetM} from '@jobsite/core/rules';
import {answerHttp} from 'src/apis/testing/fakeHttp';
import {audio} from 'src/audio';
import type {StackParams} from 'src/navigation/types';
import {store} from 'src/redux';
import {signedIn, signedOut} from 'src/redux/sessionSlice';
import {startRadio} from 'src/socket';
import {openSocket} from 'src/socket/openSocket';
import {aSite, aStanding, aUser} from 'src/testing/records';

import SiteMapScreen from '..';

export const uuid = (digit: number) => `${digit}0000000-0000-4000-8000-000000000000`;
export const ME = uuid(1);
export const SITE = aSite({id: uuid(2), ownerId: ME, tokenBalance: 20});

export const aWorker = (
  slot: number,
  displayName: string,
  north: number,
  fields?: Partial<Member>,
) =>
  aMember(slot, {
    siteId: SITE.id,
    displayName,
    position: {...offsetM(SITE, north), accuracyM: 5, at: new Date().toISOString()},
    ...fields,
  });

export const microphone = audio as FakeAudio;
export const navigation = createNavigationContainerRef<StackParams>();
const Stack = createStackNavigator<StackParams>();
const Elsewhere = () => null;

const layout = (width: number, height: number) => ({nativeEvent: {layout: {width, height}}});

/** Lets every pin be drawn, as the phone's layout pass would. */
export async function develop() {
  await act(async () => {
    for (const snapshot of screen.queryAllByTestId('pin-snapshot', {includeHiddenElements: true})) {
      snapshot.props.onLayout();
    }
    await new Promise(requestAnimationFrame);
  });
}

let pictures = 0;
let stopRadio = () => {};
const appStateListeners = new Set<(state: AppStateStatus) => void>();

export const setAppState = (state: AppStateStatus) =>
  act(async () => {
    AppState.currentState = state;
    for (const listener of [...appStateListeners]) listener(state);
  });

/** What the server sends for a change to these members. */
export function rosterOf(members: Member[]): ScriptStep[] {
  if (members.length === 0) return [];
  const entries = members.map(({position, ...rest}) => ({...rest, hasPosition: !!position}));
  const moves = members.flatMap(({slot, position}) =>
    position ? {...position, slot, at: Date.parse(position.at)} : [],
  );
  return [
    encodeRosterFrame(entries),
    ...(moves.length > 0 ? [encodePositionFrame(moves, Date.now())] : []),
  ];
}

/** What the server sends a phone that starts to watch. */
export const wholeMapOf = (members: Member[], fields: Partial<SiteMap> = {}): ScriptStep[] => [
  {type: 'watching', siteId: SITE.id},
  ...rosterOf(members),
  {type: 'map', map: {mapId: SITE.id, sites: [SITE], groups: [], layout: EMPTY_LAYOUT, ...fields}},
];

/** Opens the screen for a foreman on the channel, with a scripted socket in place of the server. */
export async function openMap(
  members: Member[],
  fields: Partial<SiteMap> = {},
  answer: Parameters<typeof answerHttp>[0] = () => [200, {}],
) {
  const draw = Svg.prototype.render;
  jest.spyOn(Svg.prototype, 'render').mockImplementation(function (this: Svg) {
    // As on Android for a cached photo, it is drawn without a word to `onLoad`.
    this.toDataURL = done => {
      const art = screen.UNSAFE_queryAllByType(Svg).find(({instance}) => instance === this);
      done(
        `picture-${pictures++}:${art?.findAllByType(SvgImage)[0]?.props.href.uri ?? 'initials'}`,
      );
    };
    return draw.call(this);
  });
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return {remove: () => void appStateListeners.delete(listener)};
  });

  const sockets = new ScriptedSockets();
  jest.mocked(openSocket).mockImplementation(sockets.openSocket);
  const requests = answerHttp(answer);
  const replay = (...steps: ScriptStep[]) => act(async () => sockets.latest.replay(...steps));

  stopRadio = await startRadio();
  store.dispatch(signedIn({token: 'token', user: aUser({id: ME})}));
  render(
    <Provider store={store}>
      <NavigationContainer ref={navigation}>
        <Stack.Navigator screenOptions={{headerShown: false, animation: 'none'}}>
          <Stack.Screen
            name="SiteMap"
            component={SiteMapScreen}
            initialParams={{siteId: SITE.id}}
          />
          <Stack.Screen name="Log" component={Elsewhere} />
        </Stack.Navigator>
      </NavigationContainer>
    </Provider>,
  );
  await act(async () => sockets.latest.greet(ME));
  await replay(
    {type: 'standing', standing: aStanding({activeSiteId: SITE.id, sites: []})},
    ...wholeMapOf(members, fields),
  );
  fireEvent(await screen.findByTestId('map', {}, {timeout: 30_000}), 'layout', layout(432, 432));
  fireEvent(screen.getByTestId('google-map'), 'mapReady');
  await develop();
  return {sockets, requests, replay};
}

export function closeMap() {
  store.dispatch(signedOut());
  stopRadio();
  jest.mocked(Svg.prototype.render).mockRestore();
}

export const markerOf = (name: string) => screen.getByLabelText(new RegExp(`^${name},`));

export function tapMarker(name: string) {
  const {identifier: id, coordinate, tappable} = markerOf(name).props;
  const event = tappable ? 'markerPress' : 'press';
  fireEvent(screen.getByTestId('google-map'), event, {nativeEvent: {id, coordinate}});
}

export const touchTalk = (event: 'Grant' | 'Release' | 'Terminate') =>
  act(async () => void screen.getByTestId('talk').props[`onResponder${event}`]());
