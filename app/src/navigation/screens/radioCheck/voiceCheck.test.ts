import {type Phone, install} from 'src/platform/testing/launch';

async function startCheck(phone: Phone) {
  const steps: string[] = [];
  const cancel = require('./voiceCheck').runVoiceCheck('Dana', (step: string) => steps.push(step));
  await phone.pass(1000);
  return {steps, cancel};
}

describe.each(['ios', 'android'] as const)('on %s', platform => {
  async function offShift() {
    const phone = install(platform);
    await phone.launch();
    await phone.connect();
    return phone;
  }

  test.each(['on', 'off'])(
    '%s shift, a voice comes back through the codec and is sent nowhere',
    async shift => {
      const phone = shift === 'on' ? install(platform) : await offShift();
      if (shift === 'on') await phone.goOnShift();
      const {steps} = await startCheck(phone);
      phone.audio.hear(30, 2 * 960);
      await phone.pass(5000);
      expect(steps).toEqual(['opening', 'recording', 'playing', 'played']);
      expect(phone.audio).toMatchObject({
        speech: [expect.any(Number), 30],
        recording: false,
        running: false,
      });
      expect([phone.sockets.latest.sentOf('key_up'), phone.sentSpeech()]).toEqual([[], []]);
      expect([phone.ios.ownSession, phone.opus.open.size]).toEqual([false, 0]);
    },
  );

  test('zero volume and a dead microphone are told apart', async () => {
    const phone = await offShift();
    phone[platform].level = 0;
    const muted = await startCheck(phone);
    phone.audio.hear(30);
    await phone.pass(5000);
    const dead = await startCheck(phone);
    await phone.pass(5000);
    expect([muted.steps.at(-1), dead.steps.at(-1)]).toEqual(['silent', 'unavailable']);
    expect(phone.audio.recording).toBe(false);
  });

  test('cancelling closes the microphone and plays nothing', async () => {
    const phone = await offShift();
    const {cancel} = await startCheck(phone);
    phone.audio.hear(30);
    cancel();
    await phone.pass();
    expect(phone.audio.recording).toBe(false);
    await phone.pass(5000);
    expect(phone.audio.speech).toEqual([]);
  });
});
