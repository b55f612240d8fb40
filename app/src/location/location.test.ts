import {offsetM} from '@jobsite/core/rules';
import {
  OFF_SHIFT,
  ON_CHANNEL,
  OUTSIDE,
  type Phone,
  SITE,
  install,
} from 'src/platform/testing/launch';

import {GAP_MS} from './cadence';

const pings = (phone: Phone) => phone.sockets.all.flatMap(socket => socket.sentOf('ping'));
const gpsIsOn = ({gps}: Phone) => gps.watchers.size > 0 || gps.registered.has('jobsite.fixes');
const useServer = (phone: Phone, mode: string) =>
  phone.store.dispatch(require('src/redux/sessionSlice').serverInfoReceived({mode}));

test('off shift, fixes are flagged and taken only while the app is open', async () => {
  const phone = install('ios');
  await phone.launch();
  await phone.connect();
  await phone.pass(1000);
  expect(phone.bodiesOf('POST /pings')).toMatchObject([{pings: [{offShift: true}]}]);
  await phone.show('background');
  expect(gpsIsOn(phone)).toBe(false);

  await phone.show('active');
  expect(pings(phone).at(-1)).toMatchObject({offShift: true, background: false});
});

test('a shift sends a fix at once, keeps on in the pocket, and stops with no signal', async () => {
  const phone = install('ios');
  await phone.goOnShift();
  expect(pings(phone).at(-1)).toMatchObject({offShift: false});
  await phone.show('background');
  await phone.walkTo(offsetM(SITE, 100));
  await phone.pass(GAP_MS.still);
  expect(pings(phone).at(-1)).toMatchObject({...offsetM(SITE, 100), background: true});

  const {'PUT /me/shift': answer} = phone.replies;
  phone.sockets.latest.drop();
  phone.replies['PUT /me/shift'] = () => Promise.reject(new Error('No signal'));
  await expect(phone.shift.endShift()).rejects.toThrow('Location sharing has stopped');
  await phone.pass();
  expect(gpsIsOn(phone)).toBe(false);

  phone.replies['PUT /me/shift'] = answer!;
  phone.radio.checkLink();
  await phone.connect(ON_CHANNEL);
  expect(phone.store.getState().standing.current?.onShift).toBe(false);
});

test("fixes are dated by the server's clock", async () => {
  const phone = install('ios');
  await phone.goOnShift();
  jest.spyOn(phone.radio, 'serverNow').mockImplementation(() => phone.clock.now() + 600_000);
  await phone.walkTo(offsetM(SITE, 100));
  expect(Date.parse(pings(phone).at(-1)!.at)).toBe(phone.clock.now() + 600_000);
});

test('with background location refused, fixes stop when the app is put away', async () => {
  const phone = install('android');
  phone.gps.permission = 'while_open';
  await phone.goOnShift();
  expect(gpsIsOn(phone)).toBe(true);
  await phone.show('background');
  expect([gpsIsOn(phone), phone.gps.registered.size]).toEqual([false, 0]);
});

test.each([
  ['the phone is 10 minutes fast', 600_000, 600_000],
  ['the receiver is 1,024 weeks back', 0, 1024 * 7 * 86_400_000],
])('a fresh fix is sent as fresh when %s', async (_name, phoneAheadMs, stampBehindMs) => {
  const phone = install('android');
  const {read} = phone.gps;
  phone.gps.read = () => ({...read(), timestamp: phone.clock.now() - stampBehindMs});
  const serverNow = () => phone.clock.now() - phoneAheadMs;
  jest.spyOn(phone.radio, 'serverNow').mockImplementation(serverNow);
  await phone.goOnShift();
  await phone.walkTo(offsetM(SITE, 100));
  expect(pings(phone).at(-1)).toMatchObject({
    ...offsetM(SITE, 100),
    at: new Date(serverNow()).toISOString(),
  });
});

test.each([0, null, -1])('an accuracy of %s is sent as unknown', async accuracy => {
  const phone = install('android');
  await phone.goOnShift();
  const {read} = phone.gps;
  phone.gps.read = () => ({...read(), coords: {...read().coords, accuracy}});
  await phone.walkTo(offsetM(SITE, 900));
  expect(pings(phone).at(-1)).toMatchObject({...offsetM(SITE, 900), accuracyM: 10_000});
});

test('a pretend location is used in local mode, and nowhere else', async () => {
  const phone = install('ios');
  await phone.goOnShift();
  const {pretendLocation} = require('.');
  useServer(phone, 'serve');
  expect(() => pretendLocation({lat: 1, lng: 2})).toThrow('local mode');

  useServer(phone, 'local');
  pretendLocation({lat: 1, lng: 2});
  await phone.walkTo(offsetM(SITE, 100));
  expect(pings(phone).at(-1)).toMatchObject({lat: 1, lng: 2});

  useServer(phone, 'serve');
  await phone.pass();
  expect(pings(phone).at(-1)).toMatchObject(offsetM(SITE, 100));
});

describe('a wake-up ring', () => {
  async function wokenAtTheRing(platform: 'ios' | 'android' = 'ios') {
    const phone = install(platform, OUTSIDE);
    phone.gps.at = offsetM(SITE, 2000);
    await phone.launch();
    await phone.connect();
    await phone.show('background');
    expect(phone.gps.registered.get('jobsite.rings')).toMatchObject([
      {latitude: 40, radius: 400, notifyOnEnter: true},
      {identifier: 'area', radius: 5000, notifyOnEnter: false},
    ]);
    await phone.walkTo(offsetM(SITE, 390));
    phone.gps.runTask('jobsite.rings');
    await phone.pass();
    expect(gpsIsOn(phone)).toBe(true);
    return phone;
  }

  test('takes fixes until the worker is inside, and a tap then starts the shift', async () => {
    const phone = await wokenAtTheRing();
    await phone.walkTo(offsetM(SITE, 190));
    expect(pings(phone).at(-1)).toMatchObject({
      ...offsetM(SITE, 190),
      offShift: true,
      background: true,
    });
    await phone.stand(OFF_SHIFT);
    expect(gpsIsOn(phone)).toBe(false);
    expect(phone.tray.shown).toMatchObject([
      {
        content: {
          title: 'You joined Mill Road',
          body: 'Its foreman is Dana. Tap to start your shift.',
        },
      },
    ]);

    phone.tray.tap(phone.tray.shown[0]!);
    await phone.show('active');
    await phone.pass();
    expect(phone.bodiesOf('PUT /me/shift')).toEqual([{onShift: true}]);
    expect(phone.ios.state.joined).toBe(true);
  });

  test('takes fixes on the way out until the server confirms the exit', async () => {
    const phone = await wokenAtTheRing();
    await phone.stand({...OFF_SHIFT, exitPending: true});
    await phone.walkTo(offsetM(SITE, 450));
    expect(gpsIsOn(phone)).toBe(true);
    await phone.pass(GAP_MS.wanted);
    await phone.stand(OUTSIDE);
    expect(gpsIsOn(phone)).toBe(false);
  });

  test('lets go of someone who only passes by, with the Android service', async () => {
    const phone = await wokenAtTheRing('android');
    expect(phone.android.running).toBe('location');
    await phone.walkTo(offsetM(SITE, 450));
    await phone.pass(GAP_MS.still);
    expect([gpsIsOn(phone), phone.android.running]).toEqual([false, null]);
  });

  test('gives up on someone who stays outside the fence', async () => {
    const phone = await wokenAtTheRing();
    await phone.pass(10 * 60_000);
    expect(gpsIsOn(phone)).toBe(false);
  });

  test('is replaced far from where it was fetched, and removed on sign-out', async () => {
    const phone = await wokenAtTheRing();
    await phone.walkTo(offsetM(SITE, 9000));
    await phone.pass(GAP_MS.still);
    expect(phone.bodiesOf('POST /wake-rings')).toHaveLength(2);
    expect(gpsIsOn(phone)).toBe(false);

    phone.store.dispatch(require('src/redux/sessionSlice').signedOut());
    await phone.pass();
    expect(phone.gps.registered.size).toBe(0);
  });
});
