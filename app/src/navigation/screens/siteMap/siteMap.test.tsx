import {act, fireEvent, screen} from '@testing-library/react-native';
import {File} from 'expo-file-system';
import {Image} from 'expo-image';
import {Platform} from 'react-native';

import {encodePositionFrame} from '@jobsite/core/protocol';
import {offsetM} from '@jobsite/core/rules';
import {toLatLng} from 'src/components/map/native/coordinates';
import MapView, {glides} from 'src/components/map/testing/mapsStandIn';
import {startPlanCleanup} from 'src/plans';
import {store} from 'src/redux';
import {signedOut} from 'src/redux/sessionSlice';
import {aNearbySite, aStanding} from 'src/testing/records';

import {
  SITE,
  aWorker,
  closeMap,
  develop,
  markerOf,
  openMap,
  rosterOf,
  setAppState,
  tapMarker,
  touchTalk,
  uuid,
  wholeMapOf,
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

  test("puts the photo from expo-image's cache in each picture of its pin", async () => {
    const prefetch = jest.spyOn(Image, 'prefetch').mockResolvedValue(true);
    jest.spyOn(Image, 'getCachePathAsync').mockResolvedValue('/cache/ana');
    await openMap([{...ana, photoUrl: '/photos/ana'}, ben]);
    expect(prefetch.mock.calls).toEqual([[expect.stringMatching(/\/photos\/ana$/), 'disk']]);
    await develop();
    const plain = markerOf('Ana').props.icon.uri;
    expect(plain).toMatch(/file:\/\/\/cache\/ana$/);

    // However slow the cache is the second time.
    prefetch.mockReturnValue(new Promise(() => {}));
    tapMarker('Ana');
    await develop();
    expect(markerOf('Ana').props.icon.uri).not.toBe(plain);
    expect(markerOf('Ana').props.icon.uri).toMatch(/file:\/\/\/cache\/ana$/);
  });

  test("turns the map's long-press into the nearest pin's sheet", async () => {
    const {requests} = await openMap([ana, {...ben, state: 'pending', onChannel: false}]);
    const longPress = (north: number) =>
      fireEvent(screen.getByTestId('google-map'), 'longPress', {
        nativeEvent: {coordinate: toLatLng(offsetM(SITE, north))},
      });
    longPress(-40);
    expect(screen.queryByRole('button', {name: 'Approve'})).toBeNull();
    longPress(-90);
    await act(async () => fireEvent.press(screen.getByRole('button', {name: 'Approve'})));
    expect(requests.findLast(({call}) => call.startsWith('POST'))).toMatchObject({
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
    expect(glides.mock.calls[0][0].latitude).toBeCloseTo(offsetM(SITE, 50).lat, 4);
    expect(markerOf('Ben').props).toBe(benProps);
    expect(benProps.image.uri).toMatch(/^data:/);
    expect(store.getState().map).toBe(map);
    tapMarker('Ben');
    expect(target()).toHaveTextContent('Ben');
    android.restore();
  });
});

describe("a crew on Google's map", () => {
  test('stands apart on one spot, with a line from each marker to it', async () => {
    const names = ['Ana', 'Ben', 'Cy', 'Dee', 'Eli'];
    await openMap(names.map((name, slot) => aWorker(slot, name, 0)));
    const truePlace = {
      latitude: expect.closeTo(SITE.lat, 5),
      longitude: expect.closeTo(SITE.lng, 5),
    };
    expect(screen.getAllByTestId('polyline').map(line => line.props.coordinates)).toEqual(
      names.map(name => [markerOf(name).props.coordinate, truePlace]),
    );
    tapMarker('Dee');
    expect(target()).toHaveTextContent('Dee');
  });

  test('has someone far away at the edge, where a tap picks them', async () => {
    await openMap([0, 3, 6, 9, -1500].map((north, slot) => aWorker(slot, `Worker${slot}`, north)));
    fireEvent.press(screen.getByLabelText('Worker4, Electrical, 1.5 km south'));
    expect(target()).toHaveTextContent('Worker4');
  });

  test('gives way to the fence, with no pencil, once nobody is left', async () => {
    const {replay} = await openMap([ana]);
    await replay(...wholeMapOf([]));
    const {camera} = screen.UNSAFE_getByType(MapView).instance as MapView;
    expect(camera!.center.latitude).toBeCloseTo(SITE.lat, 5);
    expect(screen.queryAllByRole('button', {name: 'Draw round people'}).length).toBe(0);
  });

  test('is followed when it walks out of view, unless the user has moved the map', async () => {
    const {replay} = await openMap([ana]);
    const map = screen.UNSAFE_getByType(MapView).instance as MapView;
    await replay(...rosterOf([aWorker(0, 'Ana', -150)]));
    await replay(...rosterOf([aWorker(1, 'Ben', -150)]));
    expect(map.camera!.center.latitude).toBeCloseTo(offsetM(SITE, -150).lat, 3);

    const panned = {...map.camera!, center: toLatLng(SITE)};
    await act(async () => map.animateCamera(panned));
    await replay(...rosterOf([aWorker(2, 'Cy', -150)]));
    expect(map.camera).toBe(panned);
  });
});

describe("what lies under Google's pins", () => {
  const placement = {lat: SITE.lat, lng: SITE.lng, widthM: 200, bearing: 30};
  const picture = Uint8Array.from({length: 6000}, (_, index) => index % 251);
  const plan = {id: uuid(7), aspect: 0.5, bytes: picture.length, placement};
  const layout = {plan, spots: [{id: uuid(8), name: 'Gate 2', ...offsetM(SITE, 90)}]};

  test('is the plan, fetched in pieces, kept for no signal, and deleted at sign-out', async () => {
    const pieces = [picture.slice(0, 4096).buffer, picture.slice(4096).buffer];
    const {replay} = await openMap([ana], {layout}, ({call}) => [
      200,
      call.endsWith('/plan') ? pieces.shift() : {},
    ]);
    const {image, bounds, bearing} = (await screen.findByTestId('overlay')).props;
    const corners = [offsetM(SITE, 50, 100), offsetM(SITE, -50, -100)];
    expect([bounds, bearing]).toEqual([corners.map(({lat, lng}) => [lat, lng]), 30]);
    expect((await new File(image.uri).bytes()).join()).toBe(picture.join());
    expect(screen.getByLabelText('Gate 2').props.coordinate).toEqual(toLatLng(layout.spots[0]!));

    const turned = {...layout, plan: {...plan, placement: {...placement, bearing: 45}}};
    await replay({type: 'layout_update', mapId: SITE.id, layout: turned});
    expect(screen.getByTestId('overlay').props).toMatchObject({image, bearing: 45});

    screen.unmount();
    closeMap();
    await openMap([ana], {layout}, () => null);
    expect((await screen.findByTestId('overlay')).props.image).toEqual(image);

    startPlanCleanup();
    expect(new File(image.uri).exists).toBe(true);
    screen.unmount();
    store.dispatch(signedOut());
    expect(new File(image.uri).exists).toBe(false);
  });

  test('is the satellite view, when asked for', async () => {
    await openMap([ana]);
    expect(screen.getByTestId('google-map').props.mapType).toBe('standard');
    fireEvent.press(screen.getByRole('button', {name: 'Satellite view'}));
    expect(screen.getByTestId('google-map').props.mapType).toBe('hybrid');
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
    const {replay} = await openMap([ana], {sites: [{...SITE, role: 'worker'}]});
    await setAppState('background');
    await replay({type: 'standing', standing: aStanding({sites: [aNearbySite({mapId: SITE.id})]})});
    expect(JSON.stringify(store.getState().map)).toContain(ana.userId);
    await replay({type: 'standing', standing: aStanding({activeSiteId: null, sites: []})});
    expect(JSON.stringify(store.getState().map)).not.toContain(ana.userId);
  });

  test('keeps the map that it has until the whole of the next has come', async () => {
    const {replay} = await openMap([ana, ben]);
    const steps = wholeMapOf([ana, ben, aWorker(2, 'Cy', 0)]);
    await replay(...steps.slice(0, -1));
    expect(target()).toHaveTextContent('Everyone · 2');
    await replay(steps.at(-1)!);
    expect(target()).toHaveTextContent('Everyone · 3');
    await replay(...rosterOf([{...ben, mutedByForeman: true}]));
    expect(target()).toHaveTextContent('Everyone · 2');
  });
});
