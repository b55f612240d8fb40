import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {numberedPacket} from '@jobsite/core/radio/testing';
import {store} from 'src/redux';
import {radioChanged} from 'src/redux/radioSlice';
import {settingsChanged} from 'src/redux/settingsSlice';
import {selectTarget, selectionReplaced} from 'src/redux/targetSlice';
import {radio} from 'src/socket';
import {aStanding} from 'src/testing/records';

import {
  SITE,
  aWorker,
  closeMap,
  markerOf,
  microphone,
  navigation,
  openMap,
  setAppState,
  tapMarker,
  touchTalk,
  uuid,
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
const microphoneCloses = () =>
  waitFor(() => expect(microphone.microphoneIsOpen).toBe(false), {timeout: 30_000});

describe('the microphone', () => {
  test.each([
    ['the touch is taken away', () => touchTalk('Terminate')],
    ['a phone call comes in front', () => setAppState('inactive')],
    ['the app goes to the background', () => setAppState('background')],
    ['the screen is left', () => act(async () => navigation.navigate('Log', {siteId: SITE.id}))],
  ])('closes when %s, even when latched', async (_when, interrupt) => {
    await openMap([ana]);
    act(() => void store.dispatch(settingsChanged({latchTalk: true})));
    await touchTalk('Grant');
    await touchTalk('Release');
    expect(radio.state.talk.phase).toBe('requesting');
    expect(microphone.microphoneIsOpen).toBe(true);
    await interrupt();
    await microphoneCloses();
  });

  test("stays open for a headset's call when the phone is pocketed", async () => {
    await openMap([ana]);
    act(() => radio.press(SITE.id, {targetKind: 'all'}));
    await setAppState('background');
    expect(radio.state.talk.phase).toBe('requesting');
  });

  test('when denied, offers Settings', async () => {
    await openMap([ana]);
    await touchTalk('Grant');
    act(() => microphone.capture.fail('denied'));
    fireEvent.press(screen.getByRole('button', {name: 'Open Settings'}));
    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

describe('the talk button', () => {
  test('names the target that a call began with, and says who holds a busy floor', async () => {
    const {sockets, replay} = await openMap([ana, ben]);
    tapMarker('Ana');
    await touchTalk('Grant');
    tapMarker('Ben');
    expect(target()).toHaveTextContent('Ana');
    const {pressId} = sockets.latest.sentOf('key_up')[0]!;
    await replay({type: 'floor_busy', pressId, speakerName: 'Cy', transmissionId: uuid(4)});
    expect(screen.getByText('Cy is talking')).toBeTruthy();
    expect(target()).toHaveTextContent('Ana and Ben');
  });

  test('says apart who will hear, and who will not', async () => {
    const cy = aWorker(2, 'Cy Young', 0, {onChannel: false});
    const di = aWorker(3, 'Di', 50, {mutedByForeman: true});
    await openMap([ana, ben, cy, di]);
    for (const [people, title, leftOut] of [
      [[], 'Everyone · 2', 'Will not hear: 1 muted'],
      [[ana, cy], 'Ana', 'Cy will not hear: off the channel'],
      [[cy], 'Cy Young', 'Off the channel: will not hear'],
      [[ana, ben, cy, di], 'Ana and Ben', 'Will not hear: 1 muted · 1 off the channel'],
    ] as const) {
      act(() => void store.dispatch(selectionReplaced(people)));
      expect(target()).toHaveTextContent(title);
      expect(screen.getByTestId('talk-left-out')).toHaveTextContent(leftOut);
    }
  });

  test('counts down, says that it stopped at 60 seconds, and is ready again', async () => {
    const {sockets, replay} = await openMap([ana]);
    await touchTalk('Grant');
    act(() => microphone.capture.speak(numberedPacket(0)));
    const press = {pressId: sockets.latest.sentOf('key_up')[0]!.pressId, transmissionId: uuid(4)};
    await replay({type: 'floor_granted', ...press, recipientCount: 1});
    const talk = {...radio.state.talk, secondsLeft: 3};
    act(() => void store.dispatch(radioChanged({...radio.state, talk})));
    expect(screen.getByText('3 seconds left')).toBeTruthy();
    await replay({
      type: 'floor_ended',
      ...press,
      reason: 'time_limit',
      packetCount: 1,
      reachedCount: 1,
    });
    expect(screen.getByText('Stopped at 60 seconds')).toBeTruthy();
    expect(screen.getByText('Hold to talk')).toBeTruthy();
  });

  test('shows a weak signal while the link does not answer', async () => {
    const {sockets, replay} = await openMap([ana]);
    sockets.latest.answersHeartbeats = false;
    act(() => radio.checkLink());
    await screen.findByText('Weak signal', {}, {timeout: 30_000});
    await replay({type: 'heartbeat', now: new Date().toISOString()});
    expect(screen.getByTestId('talk')).toBeEnabled();
  });

  test('keeps its target, and is disabled, when the active site changes', async () => {
    const {replay} = await openMap([ana, ben]);
    tapMarker('Ana');
    await replay({type: 'standing', standing: aStanding({activeSiteId: uuid(3), sites: []})});
    expect(screen.getByTestId('talk')).toBeDisabled();
    expect(selectTarget(store.getState())).toEqual({
      targetKind: 'user',
      recipientIds: [ana.userId],
    });
  });

  test('is disabled under a "Reconnecting" bar, with the pins left in place', async () => {
    const {sockets} = await openMap([ana]);
    act(() => sockets.latest.drop());
    expect(screen.getByText(/^Reconnecting/)).toBeTruthy();
    expect(screen.getByTestId('talk')).toBeDisabled();
    expect(markerOf('Ana')).toBeTruthy();
  });
});
