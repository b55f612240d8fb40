import {ManualClock} from '@jobsite/core/radio/testing';
import type {answerHttp} from 'src/apis/testing/fakeHttp';
import {endingShiftChanged} from 'src/redux/phoneSlice';
import {signedIn} from 'src/redux/sessionSlice';
import {standingReceived} from 'src/redux/standingSlice';
import {type Disk, readDisk, restartOn} from 'src/redux/testing/savedState';
import {aStanding, aUser} from 'src/testing/records';

jest.mock('expo-image', () => ({Image: {clearDiskCache: jest.fn(), clearMemoryCache: jest.fn()}}));

const SHIFT = aStanding({shiftEndsAt: '2027-01-04T23:00:00.000Z'});
const NO_SIGNAL = () => null;

async function launch(disk: Disk, answer: Parameters<typeof answerHttp>[0]) {
  const clock = new ManualClock();
  jest.doMock('src/platform/clock', () => ({clock}));
  const store = await restartOn(disk);
  const requests: ReturnType<typeof answerHttp> = require('src/apis/testing/fakeHttp').answerHttp(
    answer,
  );
  require('./account').followSignOuts();
  await clock.advance(0);
  return {store, clock, calls: () => requests.map(({call, token}) => `${call} ${token}`)};
}

async function signOutWithNoSignal({endShiftFirst = false} = {}) {
  const {store} = await launch({}, NO_SIGNAL);
  store.dispatch(signedIn({token: 'old', user: aUser()}));
  store.dispatch(standingReceived(SHIFT));
  store.dispatch(endingShiftChanged(endShiftFirst));
  require('./account').signOut();
  expect(store.getState().session.token).toBeNull();
  return readDisk();
}

test('a sign-out with no signal reaches the server after a restart, and spares the next user', async () => {
  const {'jobsite.signOuts': inKeychain, ...rest} = await signOutWithNoSignal();
  expect(JSON.stringify(rest)).not.toMatch(/\bold\b|Dana/);

  let reply: [number, unknown] | null = null;
  const {store, clock, calls} = await launch({'jobsite.signOuts': inKeychain!}, () => reply);
  reply = [503, ''];
  await clock.advance(1000);
  store.dispatch(signedIn({token: 'new', user: aUser({id: 'user-2'})}));
  reply = [204, ''];
  await clock.advance(120_000);

  expect(calls()).toEqual(Array(3).fill('POST /auth/sign-out Bearer old'));
  expect(store.getState()).toMatchObject({session: {token: 'new'}, signOuts: {queue: []}});
});

test('a token that is revoked already is given up', async () => {
  const {store, clock, calls} = await launch(await signOutWithNoSignal(), () => [401, '']);
  await clock.advance(120_000);
  expect([calls().length, store.getState().signOuts.queue]).toEqual([1, []]);
});

test.each([
  ['that shift', SHIFT.shiftEndsAt, ['PUT /me/shift Bearer old']],
  ['no later shift', '2027-01-05T23:00:00.000Z', []],
])('ending a shift and signing out with no signal ends %s', async (_name, shiftEndsAt, ending) => {
  const disk = await signOutWithNoSignal({endShiftFirst: true});
  const {clock, calls} = await launch(disk, () => [200, {...SHIFT, shiftEndsAt}]);
  await clock.advance(0);
  await clock.advance(0);
  expect(calls()).toEqual([
    'GET /me/standing Bearer old',
    ...ending,
    'POST /auth/sign-out Bearer old',
  ]);
});
