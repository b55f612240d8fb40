import {
  type FakeAudio,
  ScriptedSockets,
  numberedPacket,
  numbers,
} from '@jobsite/core/radio/testing';
import {answerHttp} from 'src/apis/testing/fakeHttp';
import {audio} from 'src/audio';
import {showNotification} from 'src/push/notifications';
import {store} from 'src/redux';
import {appOpenChanged} from 'src/redux/phoneSlice';
import {signedIn, signedOut} from 'src/redux/sessionSlice';
import {
  jobOpened,
  peopleToggled,
  selectAim,
  selectTarget,
  targetChosen,
} from 'src/redux/targetSlice';
import {radio, startRadio} from 'src/socket';
import {openSocket} from 'src/socket/openSocket';
import {aNearbySite, aStanding, aUser} from 'src/testing/records';

import {notifyOfMissedCalls} from './missedNotice';
import {followPrivateCalls} from './replyWindow';

jest.mock('src/socket/openSocket', () => ({openSocket: jest.fn()}));
jest.mock('src/audio', () => ({
  audio: new (require('@jobsite/core/radio/testing').FakeAudio)({now: () => Date.now()}),
}));
jest.mock('src/push/notifications', () => ({
  showNotification: jest.fn(async () => {}),
  dismissNotification: jest.fn(async () => {}),
}));

const idOf = (number: number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
const [ME, SITE, OTHER_JOB] = [idOf(1), idOf(2), idOf(3)];
const gail = {userId: idOf(4), displayName: 'Gail'};
const hugo = {userId: idOf(5), displayName: 'Hugo'};
const sockets = new ScriptedSockets();
const {cues} = audio as FakeAudio;

const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);
const target = () =>
  selectTarget(store.getState()).recipientIds ?? selectTarget(store.getState()).targetKind;

let stream = 0;
async function callFrom({userId: id, displayName: name}: typeof gail, targetKind: 'user' | 'all') {
  stream++;
  const talker = {
    type: 'talker',
    siteId: SITE,
    transmissionId: idOf(100 + stream),
    targetKind,
    stream,
  } as const;
  sockets.latest.replay(
    {...talker, speaker: {id, name}},
    {stream, index: 0, packets: numbers(0, 25).map(numberedPacket)},
    {...talker, speaker: null, endReason: 'released'},
  );
  await pass(500);
}

beforeAll(async () => {
  jest.mocked(openSocket).mockImplementation(sockets.openSocket);
  await startRadio();
  followPrivateCalls();
  notifyOfMissedCalls();
  jest.useFakeTimers();
});

beforeEach(() => {
  answerHttp(async () => [200, {items: []}]);
  store.dispatch(signedIn({token: 'token', user: aUser({id: ME})}));
  store.dispatch(appOpenChanged(true));
  store.dispatch(jobOpened(SITE));
  sockets.latest.greet(ME);
  const sites = [aNearbySite({siteId: SITE, mapId: SITE})];
  sockets.latest.replay({type: 'standing', standing: aStanding({activeSiteId: SITE, sites})});
  cues.length = 0;
});

afterEach(() => void store.dispatch(signedOut()));

test.each([
  ['an open app', true, 15_000],
  ['a locked phone', false, 60_000],
])('on %s, a private caller is the target until a tone ends it', async (_where, appOpen, ms) => {
  store.dispatch(appOpenChanged(appOpen));
  await callFrom(gail, 'user');
  await callFrom(hugo, 'all');
  await pass(ms - 600);
  expect(target()).toEqual([gail.userId]);
  await pass(200);
  expect([target(), cues.at(-1)]).toEqual(['all', 'reply_ended']);
});

test('no target changes during a press, and the press renews the reply', async () => {
  await callFrom(gail, 'user');
  await pass(14_000);
  radio.press(SITE, selectTarget(store.getState()));
  await pass(20_000);
  expect(target()).toEqual([gail.userId]);
  radio.release();
  await pass(14_000);
  expect(target()).toEqual([gail.userId]);
});

test('a reply stands in for a group, but never for selected pins', async () => {
  store.dispatch(targetChosen({kind: 'group', id: idOf(9), name: 'Roofing'}));
  await callFrom(gail, 'user');
  expect(target()).toEqual([gail.userId]);
  store.dispatch(peopleToggled([gail]));
  expect(target()).toBe('group');

  store.dispatch(peopleToggled([hugo]));
  await callFrom(gail, 'user');
  await pass(20_000);
  expect([target(), cues.includes('reply_ended')]).toEqual([[hugo.userId], false]);
});

test("another job's map has its own target, and the lock screen keeps the active job's", () => {
  store.dispatch(peopleToggled([gail]));
  store.dispatch(jobOpened(OTHER_JOB));
  expect([selectAim(store.getState()).selection, target()]).toEqual([{}, [gail.userId]]);
  store.dispatch(jobOpened(SITE));
  expect(Object.keys(selectAim(store.getState()).selection)).toEqual([gail.userId]);
});

test('a call that the speaker could not play is notified, and opens no reply', async () => {
  jest.spyOn(audio.speaker, 'open').mockRejectedValueOnce(new Error('On a phone call'));
  await callFrom(gail, 'user');
  expect(target()).toBe('all');
  expect(jest.mocked(showNotification).mock.calls).toMatchObject([
    [{title: 'Missed call', body: expect.stringMatching(/^Gail called you at /)}],
  ]);
});
