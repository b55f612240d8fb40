import {COLLEAGUE_ID, OFF_SHIFT, ON_CHANNEL, SITE_ID, install} from 'src/platform/testing/launch';

const RADIO_OFF = 'Radio off, tap to resume';
const SPEECH = [10, 20, 30, 40, 50];

async function lockedOnShift() {
  const phone = install('ios');
  await phone.goOnShift();
  await phone.show('background');
  return phone;
}

/** iOS ended the app mid-shift, and has restored its channel. */
function endedMidShift() {
  const phone = install('ios', ON_CHANNEL);
  phone.ios.change({joined: true, token: 'restored'});
  return phone;
}

test('the shift joins the channel and stores both tokens, and its end leaves it', async () => {
  const phone = install('ios');
  await phone.goOnShift();
  expect(phone.ios).toMatchObject({joins: 1, name: 'Mill Road', connected: true});
  expect(phone.audio.managesSession).toBe(false);
  expect(phone.bodiesOf('PUT /devices/me').at(-1)).toMatchObject({
    platform: 'ios',
    pttToken: 'token-1',
    pushToken: 'apns-token',
  });

  phone.sockets.latest.drop();
  await phone.pass();
  expect(phone.ios.connected).toBe(false);
  phone.radio.checkLink();
  await phone.connect();
  await phone.shift.endShift();
  await phone.pass();
  expect(phone.ios.state.joined).toBe(false);
  expect(phone.bodiesOf('PUT /devices/me').at(-1)).toMatchObject({pttToken: null});
});

test('check 10: against a stand-in for iOS, a locked phone shows who is talking and plays it', async () => {
  const phone = await lockedOnShift();
  const end = phone.incomingCall('Dana', SPEECH);
  await phone.pass(300);
  phone.ios.push('Dana', phone.lastCallId());
  await phone.pass(1000);
  expect(phone.ios).toMatchObject({lockScreen: 'Dana is talking', ownSession: false});
  expect(phone.audio).toMatchObject({speech: SPEECH, running: true});

  end();
  await phone.pass(1000);
  expect(phone.ios.lockScreen).toBeNull();
  expect(phone.audio.running).toBe(false);
  expect(phone.opus.open.size).toBe(0);
});

describe('when PushToTalk does not activate', () => {
  test('a locked phone plays in a session of its own, names the talker, and can then answer', async () => {
    const phone = await lockedOnShift();
    const end = phone.incomingCall('Dana', SPEECH);
    await phone.pass(1000);
    expect(phone.audio.speech).toEqual(SPEECH);
    expect(phone.ios).toMatchObject({ownSession: true, category: 'playback'});
    expect(phone.tray.shown.at(-1)!.content).toMatchObject({
      title: 'Dana is talking',
      sound: false,
    });

    end();
    phone.radio.press(SITE_ID, {targetKind: 'all'});
    await phone.pass(500);
    expect(phone.ios).toMatchObject({ownSession: false, category: 'playAndRecord'});
    expect(phone.audio.recording).toBe(true);
    expect(phone.notices()).not.toContain('Dana is talking');
  });

  test('a push that comes in mid-call loses none of it', async () => {
    const phone = await lockedOnShift();
    const long = Array.from({length: 100}, (_, at) => at);
    phone.incomingCall('Dana', long)();
    await phone.pass(1200);
    phone.ios.push('Dana', phone.lastCallId());
    await phone.pass(3000);
    expect(phone.audio.speech).toEqual(long);
    expect(phone.sockets.latest.sentOf('heard')).toHaveLength(1);
    expect(phone.ios).toMatchObject({lockScreen: null, category: 'playAndRecord'});
  });

  test('a call that iOS refuses that too is missed, and the next tries again', async () => {
    const phone = await lockedOnShift();
    phone.ios.allowsOwnSession = false;
    phone.incomingCall('Dana', [99])();
    await phone.pass(4000);
    expect(phone.audio.speech).toEqual([]);
    expect(phone.sockets.latest.sentOf('heard')).toEqual([]);
    expect(phone.radio.state.missed).toMatchObject([{transmissionId: phone.lastCallId()}]);

    phone.ios.allowsOwnSession = true;
    phone.incomingCall('Dana', SPEECH)();
    await phone.pass(2000);
    expect(phone.sockets.latest.sentOf('heard')).toMatchObject([
      {transmissionId: phone.lastCallId()},
    ]);
  });

  test('a call mixed in under a phone call does not count as heard', async () => {
    const phone = await lockedOnShift();
    phone.ios.userOccupied = true;
    phone.incomingCall('Dana', SPEECH)();
    await phone.pass(2000);
    expect([phone.audio.speech, phone.sockets.latest.sentOf('heard')]).toEqual([SPEECH, []]);
  });
});

test('a late push for a call already heard is cleared at once', async () => {
  const phone = await lockedOnShift();
  phone.incomingCall('Dana', SPEECH)();
  await phone.pass(2000);
  phone.ios.push('Dana', phone.lastCallId());
  await phone.pass();
  expect(phone.ios.lockScreen).toBeNull();
});

test('a reply that a late push cuts off is reported as cut off, never as sent', async () => {
  const phone = await lockedOnShift();
  phone.incomingCall('Dana', SPEECH)();
  await phone.pass(2000);
  await phone.ios.beginTransmitting('system');
  await phone.pass();
  phone.grantFloor();
  phone.audio.hear(10);

  phone.ios.push('Dana', phone.lastCallId());
  await phone.pass(100);
  expect(phone.radio.state.talk).toMatchObject({outcome: {fault: 'interrupted'}});
  expect(phone.notices()).toContain('Your call was cut off');
  expect(phone.ios.lockScreen).toBeNull();
  phone.endFloor();
  await phone.pass(2000);
  expect(phone.radio.state.deliveries).toMatchObject([{cutOff: 'microphone'}]);
  expect(phone.audio).toMatchObject({recording: false, tones: 1});
});

test('a headset’s play button opens the microphone only while the user allows it', async () => {
  const phone = await lockedOnShift();
  await phone.ios.beginTransmitting('headset');
  await phone.pass(100);
  expect(phone.ios).toMatchObject({mediaKeysTaken: false, state: {transmitting: 'no'}});
  expect([phone.audio.recording, phone.sockets.latest.sentOf('key_up')]).toEqual([false, []]);

  phone.choose({headsetButton: true});
  await phone.ios.beginTransmitting('headset');
  await phone.pass(100);
  expect([phone.audio.recording, phone.ios.mediaKeysTaken]).toEqual([true, true]);
});

test('a push that launches the app plays the whole call, once', async () => {
  const phone = endedMidShift();
  phone.ios.push('Dana');
  await phone.launch('background');
  await phone.pass(1500);
  expect(phone.ios.lockScreen).toBe('Dana');

  await phone.connect();
  phone.incomingCall('Dana', SPEECH, {missed: true})();
  await phone.pass(2000);
  expect(phone.audio.speech).toEqual(SPEECH);
  expect(phone.ios).toMatchObject({lockScreen: null, joins: 0});
});

test('a push for a call that the socket also brought changes nothing', async () => {
  const phone = await lockedOnShift();
  const end = phone.incomingCall('Dana', SPEECH);
  await phone.pass(20);
  phone.ios.push('Dana');
  await phone.pass(200);
  end();
  await phone.pass(1000);
  expect(phone.audio.speech).toEqual(SPEECH);
  expect(phone.ios.lockScreen).toBeNull();
});

test('a push with no call behind it is cleared, and at once for a press', async () => {
  const phone = await lockedOnShift();
  phone.ios.push('Dana');
  await phone.pass(9000);
  expect(phone.ios.lockScreen).toBeNull();

  phone.ios.push('Dana');
  await phone.pass();
  phone.radio.press(SITE_ID, {targetKind: 'all'});
  await phone.pass();
  expect(phone.audio.recording).toBe(true);
});

test('a press records only once iOS has activated audio, and keeps the last part packet', async () => {
  const phone = await lockedOnShift();
  phone.radio.press(SITE_ID, {targetKind: 'all'});
  expect(phone.audio.recording).toBe(false);
  await phone.pass();
  phone.audio.hear(10, 1500);
  phone.audio.hear(20, 420 + 100);
  phone.radio.release();
  await phone.pass(500);
  expect(phone.sentSpeech()).toEqual([10, 20, 20]);
  expect(phone.audio.recording).toBe(false);
  expect(phone.ios.state.transmitting).toBe('no');
});

test('a quiet talker is raised before the encoder', async () => {
  const phone = await lockedOnShift();
  phone.radio.press(SITE_ID, {targetKind: 'all'});
  await phone.pass();
  phone.grantFloor();
  phone.audio.hear(0, 5 * 960);
  phone.audio.hear(4, 10 * 960);
  phone.radio.release();
  await phone.pass(500);
  expect(phone.sentSpeech()[14]).toBeGreaterThan(24);
});

test('a second press during the first one’s tail gets a transmission of its own', async () => {
  const phone = await lockedOnShift();
  phone.radio.press(SITE_ID, {targetKind: 'all'});
  await phone.pass();
  phone.radio.release();
  phone.radio.press(SITE_ID, {targetKind: 'all'});
  await phone.pass(100);
  expect(phone.sockets.latest.sentOf('key_up')).toHaveLength(2);
  expect(phone.audio.recording).toBe(true);
});

test('the system button talks to the selection, after waking a dead socket', async () => {
  const phone = await lockedOnShift();
  const {peopleToggled} = require('src/redux/targetSlice');
  phone.store.dispatch(peopleToggled([{userId: COLLEAGUE_ID, displayName: 'Dana'}]));
  phone.sockets.latest.drop();
  await phone.ios.beginTransmitting('system');
  await phone.pass();
  await phone.connect();
  expect(phone.sockets.latest.sentOf('key_up')).toMatchObject([
    {siteId: SITE_ID, targetKind: 'user', recipientIds: [COLLEAGUE_ID]},
  ]);

  phone.grantFloor();
  phone.audio.hear(10);
  await phone.ios.stopTransmitting();
  await phone.pass(500);
  expect(phone.sentSpeech()[0]).toBe(10);
  expect(phone.sockets.latest.sentOf('key_down')).toHaveLength(1);
  expect(phone.radio.state.talk).toEqual({phase: 'idle', outcome: null});
  expect(phone.ios.state.transmitting).toBe('no');
});

test('the system button while the floor is busy stops transmitting, with a tone', async () => {
  const phone = await lockedOnShift();
  await phone.ios.beginTransmitting('system');
  await phone.pass();
  phone.refuseFloor();
  await phone.pass(2000);
  expect(phone.ios).toMatchObject({state: {transmitting: 'no'}, lockScreen: null});
  expect(phone.audio).toMatchObject({recording: false, tones: 1});
  expect(phone.sockets.latest.sentOf('key_up')).toHaveLength(1);
});

test('the system button with no signal gives up, and sends nothing when the link returns', async () => {
  const phone = await lockedOnShift();
  phone.sockets.latest.drop();
  await phone.ios.beginTransmitting('system');
  await phone.pass(6000);
  expect(phone.ios.state.transmitting).toBe('no');
  phone.radio.checkLink();
  await phone.connect();
  expect(phone.sockets.all.flatMap(socket => socket.sentOf('key_up'))).toEqual([]);
});

test('a phone call ends a press, refuses the next, and leaves the radio working', async () => {
  const phone = await lockedOnShift();
  phone.radio.press(SITE_ID, {targetKind: 'all'});
  await phone.pass();
  phone.ios.phoneCall(true);
  await phone.pass();
  expect(phone.radio.state.talk).toMatchObject({outcome: {fault: 'interrupted'}});
  expect(phone.audio.recording).toBe(false);
  expect(phone.sockets.latest.sentOf('key_down')).toHaveLength(1);

  phone.radio.press(SITE_ID, {targetKind: 'all'});
  await phone.pass();
  expect(phone.radio.state.talk).toMatchObject({outcome: {fault: 'unavailable'}});
  phone.incomingCall('Dana', [99])();
  await phone.pass(4000);
  expect(phone.audio.speech).toEqual([]);

  phone.ios.phoneCall(false);
  phone.incomingCall('Dana', SPEECH)();
  await phone.pass(2000);
  expect(phone.audio.speech).toEqual(SPEECH);
});

test('a refused microphone is reported, and never opened', async () => {
  const phone = await lockedOnShift();
  phone.audio.permission = 'Denied';
  phone.radio.press(SITE_ID, {targetKind: 'all'});
  await phone.pass();
  expect(phone.radio.state.talk).toMatchObject({outcome: {fault: 'denied'}});
  expect(phone.audio.recording).toBe(false);
  expect(phone.ios.state.transmitting).toBe('no');
});

test('a damaged packet costs only itself', async () => {
  const phone = await lockedOnShift();
  phone.incomingCall('Dana', [10, 255, 30])();
  await phone.pass(1000);
  expect(phone.audio.speech).toEqual([10, 30]);
});

test('a restored channel is kept while the shift runs, and left once it is over', async () => {
  const phone = endedMidShift();
  await phone.launch('background');
  await phone.connect();
  expect(phone.ios).toMatchObject({joins: 0, state: {joined: true}});
  expect(phone.bodiesOf('PUT /devices/me').at(-1)).toMatchObject({pttToken: 'restored'});

  await phone.stand(OFF_SHIFT);
  expect(phone.ios.state.joined).toBe(false);
});

test('a shift begun elsewhere joins only when the app is opened', async () => {
  const phone = install('ios');
  await phone.launch('background');
  await phone.connect(ON_CHANNEL);
  await phone.pass(2000);
  expect([phone.ios.joins, phone.notices()]).toEqual([0, expect.arrayContaining([RADIO_OFF])]);
  await phone.show('active');
  expect(phone.ios.joins).toBe(1);
  expect(phone.notices()).not.toContain(RADIO_OFF);
});

test('leaving from the system’s own controls ends the shift', async () => {
  const phone = await lockedOnShift();
  await phone.show('active');
  await phone.ios.leave(true);
  await phone.pass();
  expect(phone.bodiesOf('PUT /me/shift').at(-1)).toEqual({onShift: false});
  expect(phone.ios).toMatchObject({joins: 1, state: {joined: false}});
});

test('with no haptics while locked, a refused press buzzes, and a granted one does not', async () => {
  const phone = await lockedOnShift();
  const {vibrate} = require('react-native').Vibration;
  async function press(answer: () => void) {
    phone.radio.press(SITE_ID, {kind: 'all'});
    await phone.pass(300);
    answer();
    await phone.pass(1000);
    phone.radio.release();
    await phone.pass(1000);
  }

  await press(phone.refuseFloor);
  expect(vibrate).toHaveBeenCalledTimes(1);
  await phone.show('active');
  await press(phone.refuseFloor);
  await phone.show('background');
  await press(phone.grantFloor);
  expect(phone.sockets.latest.sentOf('key_up')).toHaveLength(3);
  expect(vibrate).toHaveBeenCalledTimes(1);
});
