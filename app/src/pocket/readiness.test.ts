import {ON_CHANNEL, install} from 'src/platform/testing/launch';

describe.each(['ios', 'android'] as const)('on %s', platform => {
  test('a shift that starts with the volume off says so', async () => {
    const phone = install(platform);
    phone[platform].level = 0;
    await phone.goOnShift();
    expect(phone.toasts()).toEqual(['Your volume is off. Turn it up to hear calls.']);
  });

  test('the microphone is asked for before any press, wherever the shift began', async () => {
    const phone = install(platform);
    phone.audio.permission = 'Undetermined';
    await phone.launch();
    await phone.connect();
    expect(phone.audio.permission).toBe('Undetermined');
    await phone.stand(ON_CHANNEL);
    expect([phone.audio.permission, phone.toasts()]).toEqual(['Granted', []]);
  });
});
