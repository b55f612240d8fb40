import {offsetM} from '@jobsite/core/rules';
import {
  OFF_SHIFT,
  ON_CHANNEL,
  type Phone,
  SITE,
  SITE_ID,
  USER_ID,
  install,
} from 'src/platform/testing/launch';
import {siteReceived} from 'src/redux/sitesSlice';
import {aSite} from 'src/testing/records';

const shiftRequests = (phone: Phone) => phone.bodiesOf('PUT /me/shift');
const beForeman = (phone: Phone, ownerId: string) =>
  phone.store.dispatch(siteReceived(aSite({id: SITE_ID, ownerId, role: 'foreman'})));

async function withdrawLocation(phone: Phone) {
  await phone.show('background');
  phone.gps.permission = 'denied';
  await phone.show('active');
  await phone.pass();
}

function loseHttp(phone: Phone) {
  const {'PUT /me/shift': answer} = phone.replies;
  phone.replies['PUT /me/shift'] = () => Promise.reject(new Error('No signal'));
  return () => (phone.replies['PUT /me/shift'] = answer!);
}

test('starting a shift asks for its map, and picking a site off shift starts none', async () => {
  const phone = install('ios');
  await phone.launch();
  await phone.connect();
  await phone.shift.pickSite(SITE_ID);
  expect(shiftRequests(phone)).toEqual([{onShift: false, siteId: SITE_ID}]);
  expect(phone.store.getState().phone.destination).toBeNull();

  await phone.shift.startShift();
  expect(phone.store.getState().phone.destination).toEqual({screen: 'SiteMap', siteId: SITE_ID});
});

test('without location, a worker and a named foreman are refused, and an owner is not', async () => {
  const phone = install('ios');
  phone.gps.permission = 'denied';
  await phone.launch();
  await phone.connect();
  await expect(phone.shift.startShift()).rejects.toThrow('Allow location');
  beForeman(phone, 'somebody-else');
  phone.store.dispatch(siteReceived(aSite({id: 'their-own-job', ownerId: USER_ID})));
  await expect(phone.shift.startShift()).rejects.toThrow('Allow location');
  expect(shiftRequests(phone)).toEqual([]);

  beForeman(phone, USER_ID);
  await phone.shift.startShift();
  expect(shiftRequests(phone)).toEqual([{onShift: true}]);
});

test.each([
  ["ends a named foreman's shift, as a worker's", 'somebody-else', false],
  ["leaves an owner's shift", USER_ID, true],
])('withdrawing location %s', async (_name, ownerId, onShift) => {
  const phone = install('ios');
  await phone.goOnShift();
  beForeman(phone, ownerId);
  await withdrawLocation(phone);
  expect(phone.store.getState().standing.current?.onShift).toBe(onShift);
});

test('withdrawing it on a device that sent no fix of this shift ends nothing', async () => {
  const tablet = install('ios', OFF_SHIFT);
  tablet.gps.permission = 'while_open';
  await tablet.launch();
  await tablet.connect();
  await tablet.walkTo(offsetM(SITE, 50));
  await tablet.show('background');
  await tablet.stand(ON_CHANNEL);
  tablet.gps.permission = 'denied';
  tablet.gps.read = () => {
    throw new Error('Not allowed');
  };
  await withdrawLocation(tablet);
  expect(shiftRequests(tablet)).toEqual([]);
});

test('an end that gets no answer is sent again while the link stays up', async () => {
  const phone = install('ios');
  await phone.goOnShift();
  const restore = loseHttp(phone);
  await expect(phone.shift.endShift()).rejects.toThrow('when the signal is back');
  restore();
  await phone.pass(1000);
  expect(phone.store.getState()).toMatchObject({
    standing: {current: {onShift: false}},
    phone: {endingShift: false},
  });
  expect(shiftRequests(phone)).toEqual([{onShift: true}, {onShift: false}, {onShift: false}]);
});

test('an end that waited for signal leaves alone a later shift, begun on another device', async () => {
  const phone = install('ios');
  await phone.goOnShift();
  phone.sockets.latest.drop();
  const restore = loseHttp(phone);
  await expect(phone.shift.endShift()).rejects.toThrow();
  restore();
  phone.radio.checkLink();
  await phone.connect({...ON_CHANNEL, shiftEndsAt: '2027-01-05T23:00:00.000Z'});
  await phone.pass(2000);
  expect(shiftRequests(phone)).toHaveLength(2);
  expect(phone.store.getState().phone.endingShift).toBe(false);
});
