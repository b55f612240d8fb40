import {act, fireEvent, screen} from '@testing-library/react-native';
import {Image} from 'expo-image';
import {Platform} from 'react-native';
import {Image as SvgImage} from 'react-native-svg';

import {type SiteMap, encodePositionFrame} from '@jobsite/core/protocol';
import {offsetM} from '@jobsite/core/rules';
import {toLatLng} from 'src/components/map/native/coordinates';
import {glides} from 'src/components/map/testing/mapsStandIn';
import {store} from 'src/redux';
import {aNearbySite, aStanding} from 'src/testing/records';

import {
  SITE,
  aWorker,
  closeMap,
  develop,
  markerOf,
  openMap,
  setAppState,
  tapMarker,
  touchTalk,
} from './testing/mapRig';

jest.mock('react-native-maps', () => require('src/components/map/testing/mapsStandIn'));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('src/socket/openSocket', () => ({openSocket: jest.fn()}));
jest.mock('src/audio', () => ({audio: new (require('@jobsite/core/radio/testing').FakeAudio)()}));

jest.setTimeout(180_000);
afterEach(closeMap);

const ana = aWorker(0, 'Ana', 100);
const ben = aWorker(1, 'Ben', -100);
const target = () => screen.getByTestId('talk-target');
const moveOf = (slot: number, north: number) =>
  encodePositionFrame([{slot, at: Date.now(), ...offsetM(SITE, north)}], Date.now());

describe("Google's map", () => {
  test('has childless image markers, and a tap changes one picture and the target', async () => {
    const {sockets} = await openMap([ana, ben]);
    expect(screen.getByTestId('circle').props).toMatchObject({center: toLatLng(SITE), radius: 200});
    const pictures = () => ['Ana', 'Ben'].map(name => markerOf(name).props.icon.uri);
    const [anaBefore, benBefore] = pictures();
    expect(anaBefore).toMatch(/^data:image\/png;base64,/);
    expect(markerOf('Ana').children).toEqual([]);

    tapMarker('Ana');
    expect(target()).toHaveTextContent('Ana');
    expect(pictures()).toEqual([anaBefore, benBefore]);
    await develop();
    expect(pictures()).toEqual([expect.not.stringMatching(`${anaBefore}$`), benBefore]);

    await touchTalk('Grant');
    expect(sockets.latest.sentOf('key_up')).toMatchObject([
      {siteId: SITE.id, targetKind: 'user', recipientIds: [ana.userId]},
    ]);
  });

  test("draws a pin's photo from expo-image's cache", async () => {
    const prefetch = jest.spyOn(Image, 'prefetch').mockResolvedValue(true);
    jest.spyOn(Image, 'getCachePathAsync').mockResolvedValue('/cache/ana');
    await openMap([{...ana, photoUrl: '/photos/ana'}, ben]);
    expect(prefetch.mock.calls).toEqual([[expect.stringMatching(/\/photos\/ana$/), 'disk']]);
    expect(screen.UNSAFE_getByType(SvgImage).props.href).toEqual({uri: 'file:///cache/ana'});
  });

  test("turns the map's long-press into the nearest pin's sheet", async () => {
    const {requests} = await openMap([ana, {...ben, state: 'pending', onChannel: false}]);
    const longPress = (north: number) =>
      fireEvent(screen.getByTestId('google-map'), 'longPress', {
        nativeEvent: {coordinate: toLatLng(offsetM(SITE, north))},
      });
    longPress(-40);
    expect(screen.queryByRole('button', {name: 'Approve'})).toBeNull();
    longPress(-80);
    await act(async () => fireEvent.press(screen.getByRole('button', {name: 'Approve'})));
    expect(requests.at(-1)).toMatchObject({
      call: `POST /sites/${SITE.id}/members/approve`,
      body: {userIds: [ben.userId]},
    });
  });

  test('on Android, glides only the marker that moved, with no store update', async () => {
    const android = jest.replaceProperty(Platform, 'OS', 'android');
    const {replay} = await openMap([ana, ben]);
    const [{map}, benProps] = [store.getState(), markerOf('Ben').props];
    await replay(moveOf(ana.slot, 50));
    expect(glides.mock.calls).toHaveLength(1);
    expect(glides.mock.calls[0][0].latitude).toBeCloseTo(offsetM(SITE, 50).lat, 5);
    expect(markerOf('Ben').props).toBe(benProps);
    expect(benProps.image.uri).toMatch(/^data:/);
    expect(store.getState().map).toBe(map);
    tapMarker('Ben');
    expect(target()).toHaveTextContent('Ben');
    android.restore();
  });
});

describe('the feed', () => {
  test('stops in the background, and saves the latest positions', async () => {
    const {sockets, replay} = await openMap([ana]);
    await replay(moveOf(ana.slot, 50));
    await setAppState('background');
    expect(sockets.latest.sentOf('watch').at(-1)?.siteId).toBeNull();
    expect(store.getState().map.lastKnown?.members[0]?.position?.lat).toBeCloseTo(
      offsetM(SITE, 50).lat,
      5,
    );
    await setAppState('active');
    expect(sockets.latest.sentOf('watch').at(-1)?.siteId).toBe(SITE.id);
  });

  test('forgets the crew when a worker leaves with the map closed', async () => {
    const {server, replay} = await openMap([ana]);
    server.map = {...(server.map as SiteMap), sites: [{...SITE, role: 'worker'}]};
    await replay({type: 'watching', siteId: SITE.id});
    await setAppState('background');
    await replay({type: 'standing', standing: aStanding({sites: [aNearbySite({mapId: SITE.id})]})});
    expect(JSON.stringify(store.getState().map)).toContain(ana.userId);
    await replay({type: 'standing', standing: aStanding({activeSiteId: null, sites: []})});
    expect(JSON.stringify(store.getState().map)).not.toContain(ana.userId);
  });

  test('does not let a slow, older snapshot undo a mute', async () => {
    const {server, replay} = await openMap([ana, ben]);
    const older = {...(server.map as SiteMap), members: [ana, ben, aWorker(2, 'Cy', 0)]};
    let answer!: (map: SiteMap) => void;
    server.map = new Promise(resolve => (answer = resolve));
    await replay(
      {type: 'watching', siteId: SITE.id},
      {
        type: 'member_update',
        siteId: SITE.id,
        members: [{...ben, mutedByForeman: true}],
        removedIds: [],
      },
    );
    expect(target()).toHaveTextContent('Everyone · 1');
    await act(async () => answer(older));
    expect(target()).toHaveTextContent('Everyone · 2');
  });
});
