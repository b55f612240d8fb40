import {motionOf} from 'src/platform/android/hardwareKeys';
import {COLLEAGUE_ID, ON_CHANNEL, type Phone, SITE_ID, install} from 'src/platform/testing/launch';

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

async function tap(phone: Phone, label: string) {
  expect(Object.keys(phone.android.buttons)).toContain(label);
  phone.android.emit('onAction', {action: phone.android.buttons[label]});
  await phone.pass(500);
}

const [HOOK, NEXT, PLAY, PAUSE] = [79, 87, 126, 127];

async function mediaKey(phone: Phone, keyCode: number, more = {}) {
  const key = {keyCode, repeatCount: 0, musicActive: false, sinceConnectedMs: 60_000, ...more};
  for (const keyAction of [0, 1]) phone.android.emit('onMediaKey', {...key, keyAction});
  await phone.pass(500);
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

  await tap(phone, 'End shift');
  expect(phone.bodiesOf('PUT /me/shift').at(-1)).toEqual({onShift: false});
  expect(phone.android.running).toBeNull();

  await phone.show('active');
  await phone.shift.startShift();
  expect(phone.android.askToLiftBatteryLimit).toHaveBeenCalledTimes(1);
});

test('a talker never hides a lost link, and a muted worker is not told that all is well', async () => {
  const phone = await lockedOnShift();
  await phone.stand({...ON_CHANNEL, muted: true});
  expect(phone.android.notice[0]).toBe('Muted: you hear no calls');
  await phone.stand(ON_CHANNEL);
  phone.incomingCall('Dana', Array(100).fill(10));
  await phone.pass(100);
  phone.sockets.latest.drop();
  await phone.pass();
  expect(phone.android.notice[0]).toBe('Reconnecting');
});

test('killed mid-shift and woken by a fix, it says that the radio is off until it is opened', async () => {
  const phone = install('android', ON_CHANNEL);
  await phone.launch('background');
  await phone.pass(1500);
  expect(phone.android.start).not.toHaveBeenCalled();
  expect(phone.notices()).toEqual(['Radio off, tap to resume']);

  const wokenAgain = install('android', ON_CHANNEL);
  wokenAgain.tray.shown = phone.tray.shown;
  await wokenAgain.launch('background');
  await wokenAgain.pass(1500);
  expect(wokenAgain.tray).toMatchObject({postings: 0, shown: phone.tray.shown});

  await wokenAgain.show('active');
  await wokenAgain.show('background');
  await wokenAgain.pass(1500);
  expect([wokenAgain.android.running, wokenAgain.notices()]).toEqual(['shift', []]);
});

test('a service that Android refuses is reported too, and a key then sends no silent call', async () => {
  const phone = await lockedOnShift();
  phone.android.emit('onRefused');
  await phone.pass(1500);
  expect(phone.notices()).toContain('Radio off, tap to resume');

  phone.choose({hardwareKeys: true});
  await sonimKey(phone, 'DOWN');
  expect(phone.sockets.latest.sentOf('key_up')).toEqual([]);
});

test('a press waits for a Bluetooth microphone, but not for ever', async () => {
  const phone = await lockedOnShift();
  phone.android.headsetDelayMs = 1200;
  phone.radio.press(SITE_ID, {targetKind: 'all'});
  await phone.pass(1100);
  expect(phone.audio.recording).toBe(false);
  await phone.pass(200);
  expect([phone.audio.recording, phone.android.isOnHeadset()]).toEqual([true, true]);
  phone.radio.release();
  await phone.pass(1000);
  expect(phone.android.routeAt).toBeNull();

  phone.android.headsetDelayMs = Infinity;
  phone.radio.press(SITE_ID, {targetKind: 'all'});
  await phone.pass(2600);
  expect([phone.audio.recording, phone.android.routeAt]).toEqual([true, null]);
});

test('the notification names who will hear, talks to them, and stops', async () => {
  const phone = await lockedOnShift();
  expect(Object.keys(phone.android.buttons)).toEqual(['Talk to everyone', 'End shift']);
  const {peopleToggled} = require('src/redux/targetSlice');
  phone.store.dispatch(peopleToggled([{userId: COLLEAGUE_ID, displayName: 'Dana'}]));
  await tap(phone, 'Talk to Dana');
  expect(phone.audio.recording).toBe(true);

  const action = phone.android.buttons['Stop talking'];
  await tap(phone, 'Stop talking');
  phone.android.emit('onAction', {action});
  await phone.pass(500);
  expect(phone.audio.recording).toBe(false);
  expect(phone.sockets.latest.sentOf('key_up')).toMatchObject([{recipientIds: [COLLEAGUE_ID]}]);
});

test('a tap that meets a busy floor leaves no latch behind, and nor does the shift’s end', async () => {
  const phone = await lockedOnShift();
  await tap(phone, 'Talk to everyone');
  phone.refuseFloor();
  await phone.pass(1000);
  await tap(phone, 'Talk to everyone');
  expect(phone.audio.recording).toBe(true);
  await tap(phone, 'End shift');
  expect(phone.audio.recording).toBe(false);
});

describe('a headset’s button', () => {
  async function withHeadsetButton() {
    const phone = await lockedOnShift();
    phone.choose({headsetButton: true});
    return phone;
  }

  test('is left to the music until the user asks for it', async () => {
    const phone = await lockedOnShift();
    await mediaKey(phone, HOOK);
    expect([phone.audio.recording, phone.android.mediaKeysTaken]).toEqual([false, false]);

    phone.choose({headsetButton: true});
    await mediaKey(phone, HOOK);
    expect([phone.audio.recording, phone.android.mediaKeysTaken]).toEqual([true, true]);
    await mediaKey(phone, HOOK);
    expect(phone.audio.recording).toBe(false);

    await mediaKey(phone, HOOK);
    await phone.shift.endShift();
    await phone.pass(500);
    expect([phone.audio.recording, phone.android.mediaKeysTaken]).toEqual([false, false]);
  });

  test('opens nothing for a key that was meant for music, or that nobody pressed', async () => {
    const phone = await withHeadsetButton();
    await mediaKey(phone, HOOK, {musicActive: true});
    await mediaKey(phone, HOOK, {repeatCount: 1});
    await mediaKey(phone, PLAY, {sinceConnectedMs: 2000});
    await mediaKey(phone, PAUSE);
    await mediaKey(phone, NEXT);
    expect(phone.sockets.latest.sentOf('key_up')).toEqual([]);
  });

  test('on Bluetooth ends the call by hanging up, and the "play" that follows is ignored', async () => {
    const phone = await withHeadsetButton();
    phone.android.headsetDelayMs = 300;
    await mediaKey(phone, PLAY);
    expect(phone.audio.recording).toBe(true);
    phone.android.routeAt = null;
    await phone.pass(500);
    await mediaKey(phone, PLAY);
    expect(phone.audio.recording).toBe(false);
    expect(phone.sockets.latest.sentOf('key_up')).toHaveLength(1);
  });
});

test('a phone call ends a press, frees the headset and silences calls', async () => {
  const phone = await lockedOnShift();
  phone.android.headsetDelayMs = 0;
  phone.radio.press(SITE_ID, {targetKind: 'all'});
  await phone.pass(100);
  expect([phone.audio.recording, phone.android.isOnHeadset()]).toEqual([true, true]);

  phone.android.inPhoneCall = true;
  phone.android.emit('onFocusLost');
  await phone.pass();
  expect(phone.radio.state.talk).toMatchObject({outcome: {fault: 'interrupted'}});
  expect([phone.audio.recording, phone.android.isOnHeadset()]).toEqual([false, false]);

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
  const allow = (hardwareKeys: boolean) => phone.choose({hardwareKeys});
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
  const {clock} = jest.requireActual('src/platform/clock.android');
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
