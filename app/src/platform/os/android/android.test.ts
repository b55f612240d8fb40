import {ON_CHANNEL, type Phone, SITE_ID, install} from '../../testing/launch';
import {motionOf} from './hardwareKeys';

const SPEECH = [10, 20, 30, 40, 50];
const NO_EXTRAS = {keyAction: -1, repeatCount: -1, knoxKeyCode: -1, knoxReportType: -1};

async function lockedOnShift() {
  const phone = install('android');
  await phone.goOnShift();
  await phone.show('background');
  return phone;
}

async function sonimKey(phone: Phone, motion: 'DOWN' | 'UP') {
  phone.android.emit('onKey', {...NO_EXTRAS, action: `com.sonim.intent.action.PTT_KEY_${motion}`});
  await phone.pass();
}

test('check 10: against a stand-in for Android, a locked phone shows who is talking and plays it', async () => {
  const phone = await lockedOnShift();
  const end = phone.incomingCall('Dana', SPEECH);
  await phone.pass(200);
  expect(phone.android).toMatchObject({
    running: 'shift',
    notice: ['Dana is talking', 'Mill Road'],
    hasFocus: true,
  });
  expect(phone.audio.speech).toEqual(SPEECH);

  end();
  await phone.pass(1000);
  expect(phone.android).toMatchObject({notice: ['On the channel', 'Mill Road'], hasFocus: false});
});

test('the service outlasts a lost link, and the notification ends the shift', async () => {
  const phone = await lockedOnShift();
  phone.sockets.latest.drop();
  await phone.pass();
  expect(phone.android).toMatchObject({running: 'shift', notice: ['Reconnecting', 'Mill Road']});

  phone.android.emit('onEndShift');
  await phone.pass();
  expect(phone.bodiesOf('PUT /me/shift').at(-1)).toEqual({onShift: false});
  expect(phone.android.running).toBeNull();

  await phone.show('active');
  await phone.shift.startShift();
  expect(phone.android.askToIgnoreBatteryLimits).toHaveBeenCalledTimes(1);
});

test('the microphone service is never started from the background', async () => {
  const phone = install('android', ON_CHANNEL);
  await phone.launch('background');
  await phone.connect();
  expect(phone.android.start).not.toHaveBeenCalled();
  await phone.show('active');
  expect(phone.android.running).toBe('shift');
});

test('a phone call ends a press, frees the headset and silences calls', async () => {
  const phone = await lockedOnShift();
  phone.radio.press(SITE_ID, {targetKind: 'all'});
  await phone.pass();
  expect([phone.audio.recording, phone.android.onHeadset]).toEqual([true, true]);

  phone.android.inPhoneCall = true;
  phone.android.emit('onFocusLost');
  await phone.pass();
  expect(phone.radio.state.talk).toMatchObject({outcome: {fault: 'interrupted'}});
  expect([phone.audio.recording, phone.android.onHeadset]).toEqual([false, false]);

  phone.incomingCall('Dana', SPEECH)();
  await phone.pass(1000);
  expect(phone.audio).toMatchObject({speech: [], tones: 0});
  phone.android.inPhoneCall = false;
  phone.radio.sayAgain();
  await phone.pass(1000);
  expect(phone.audio.speech).toEqual(SPEECH);
});

test('a hardware key opens the microphone only while the user allows it', async () => {
  const phone = await lockedOnShift();
  const allow = (hardwareKeys: boolean) =>
    phone.store.dispatch(require('src/redux/settingsSlice').settingsChanged({hardwareKeys}));
  await sonimKey(phone, 'DOWN');
  expect([phone.audio.recording, phone.android.keyActions]).toEqual([false, []]);

  allow(true);
  await sonimKey(phone, 'DOWN');
  await sonimKey(phone, 'DOWN');
  expect(phone.audio.recording).toBe(true);
  await sonimKey(phone, 'UP');
  await phone.pass(500);
  expect(phone.audio.recording).toBe(false);
  expect(phone.sockets.latest.sentOf('key_up')).toHaveLength(1);

  await sonimKey(phone, 'DOWN');
  allow(false);
  await phone.pass(500);
  expect([phone.audio.recording, phone.android.keyActions]).toEqual([false, []]);
});

const KNOX = 'com.samsung.android.knox.intent.action.HARD_KEY_REPORT';
test.each([
  [{action: 'com.symbol.button.L2', keyAction: 0, repeatCount: 0}, 'down'],
  [{action: 'com.symbol.button.L2', keyAction: 0, repeatCount: 3}, undefined],
  [{action: 'com.kyocera.intent.action.PTT_BUTTON', keyAction: 1, repeatCount: 0}, 'up'],
  [{action: 'com.kyocera.intent.action.PTT_BUTTON'}, undefined],
  [{action: KNOX, knoxKeyCode: 1015, knoxReportType: 2}, 'up'],
  [{action: KNOX, knoxKeyCode: 1079, knoxReportType: 1}, undefined],
])('the broadcast %j is %s', (broadcast, motion) => {
  expect(motionOf({...NO_EXTRAS, ...broadcast})).toBe(motion);
});

test("the clock runs on the service's timer, and a cancelled task stays cancelled", () => {
  const {android} = install('android');
  const {clock} = jest.requireActual('../../clock.android');
  const [kept, cancelled] = [jest.fn(), jest.fn()];
  clock.after(19.5, kept);
  clock.after(-1, cancelled)();
  expect(android.setTimer.mock.calls).toEqual([
    [1, 20],
    [2, 0],
  ]);
  for (const id of [2, 1, 1]) android.emit('onTimer', {id});
  expect([kept.mock.calls.length, cancelled.mock.calls.length]).toEqual([1, 0]);
});
