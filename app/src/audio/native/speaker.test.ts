import type {Speaker} from '@jobsite/core/radio';
import {type Phone, install} from 'src/platform/testing/launch';

const SPEECH = [10, 20, 30, 40, 50];

describe.each(['ios', 'android'] as const)('on %s', platform => {
  async function onShift() {
    const phone = install(platform);
    await phone.goOnShift();
    return phone;
  }

  test('a dead audio stream is replaced, and the call loses nothing', async () => {
    const phone = await onShift();
    phone.audio.killStreams();
    phone.incomingCall('Dana', SPEECH)();
    await phone.pass(1000);
    expect(phone.audio.speech).toEqual(SPEECH);
    expect(phone.audio.contexts.map(({state}) => state)).toEqual(['closed', 'suspended']);
  });

  test('a stream that dies in mid-call holds up no later call', async () => {
    const phone = await onShift();
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    phone.incomingCall('Dana', Array(50).fill(1))();
    await phone.pass(300);
    phone.audio.killStreams();
    phone.audio.opensStreams = false;
    await phone.pass(2000);
    phone.audio.opensStreams = true;
    phone.incomingCall('Dana', SPEECH)();
    await phone.pass(1000);
    expect(phone.audio.speech.slice(-SPEECH.length)).toEqual(SPEECH);
  });

  const MISHAPS: Record<string, (phone: Phone) => unknown> = {
    nothing() {},
    'a dead stream': phone => phone.audio.killStreams(),
    'a phone call': phone => [phone.ios.phoneCall(true), phone.android.emit('onFocusLost')],
    'a moment at zero volume'(phone) {
      phone[platform].level = 0;
      phone.clock.after(400, () => (phone[platform].level = 0.5));
    },
  };
  test.each(Object.keys(MISHAPS))(
    'a playback knows whether %s kept it from being heard',
    async mishap => {
      const phone = await onShift();
      const playback = await (require('./speaker').speaker as Speaker).open('Dana');
      for (let packet = 0; packet < 50; packet++) {
        if (packet === 10) MISHAPS[mishap]!(phone);
        playback.play(Uint8Array.of(10), false);
        await phone.pass(20);
      }
      playback.end();
      expect(playback.wasAudible!()).toBe(mishap === 'nothing');
    },
  );
});
