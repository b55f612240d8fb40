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

test('an iPhone that was turned up while the radio was quiet is not called silent', async () => {
  const phone = install('ios');
  phone.ios.level = 0;
  await phone.goOnShift();
  await phone.show('background');
  phone.ios.level = 0.8;
  await phone.show('active');
  expect(phone.toasts()).toHaveLength(1);
  expect(require('src/platform/deviceSettings').deviceSettings.volume()).toBeNull();
});
