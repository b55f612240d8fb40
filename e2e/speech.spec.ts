import {LinkProxy} from '../server/src/nodeClient/testing/linkProxy';
import {expect, test} from './support';
import {press} from './support/controls';
import {SAME_SPEECH, likeness, soundMs, wavLevels} from './support/speechMatch';
import {
  holdButton,
  openRadio,
  readyToTalk,
  releaseAndHear,
  speakFor,
  talkButton,
} from './support/talking';

test(
  'speech stays whole through delay, jitter and a 2 s stall, and can be said again',
  {tag: '@audio'},
  async ({jobsite, openApp, serverUrl}) => {
    const {foreman, workers} = await jobsite.open({crew: 1});
    const link = await LinkProxy.start(serverUrl);
    const speaker = await openRadio(openApp, {as: foreman});
    const listener = await openRadio(openApp, {as: workers[0]!, url: link.url});
    await Promise.all([speaker, listener].map(readyToTalk));
    link.quality = {delayMs: 60, jitterMs: 80};

    await holdButton(speaker.page);
    await speakFor(speaker, 1500);
    link.stall(2000);
    await speakFor(speaker, 7000);
    await releaseAndHear(speaker, listener);

    const {mouth, encoded} = await speaker.tapped();
    const {ear, decoded} = await listener.tapped();
    expect(decoded).toEqual(encoded);
    expect(likeness(wavLevels(), ear.levels)).toBeGreaterThan(SAME_SPEECH);
    // Catching up shortens speech by a quarter at most.
    expect(soundMs(ear.levels)).toBeGreaterThan(0.7 * soundMs(mouth.levels));

    await press(listener.page, /^Say again/);
    await expect
      .poll(async () => (await listener.tapped()).decoded)
      .toEqual([...encoded, ...encoded]);
    await link.close();
  },
);

test(
  'a blocked microphone makes no call, and its sheet outlasts the touch',
  {tag: '@audio'},
  async ({jobsite, openApp}) => {
    const {foreman, site, workers} = await jobsite.open({crew: 1});
    const worker = await openRadio(openApp, {
      as: workers[0]!,
      at: site,
      permissions: ['geolocation'],
    });
    await readyToTalk(worker);

    await talkButton(worker.page).tap();
    const settings = worker.page.getByRole('button', {name: 'Open Settings'});
    await expect(worker.page.getByTestId('talk-notice')).toHaveCount(1);
    await expect(worker.page.getByTestId('talk-notice')).toHaveCount(0);
    await expect(settings).toBeVisible();
    await foreman.phone.drain();
    expect(foreman.phone.all('talker')).toEqual([]);

    await worker.page.context().grantPermissions(['geolocation', 'microphone']);
    await expect(settings).toBeHidden();
    await holdButton(worker.page);
    await expect.poll(() => foreman.heard()).not.toEqual([]);
  },
);

test('sound is set up before the first touch, which only turns it on', async ({openApp}) => {
  const page = await openApp({
    prepare: page =>
      page.addInitScript(`
        window.contexts = [];
        window.AudioContext = class extends AudioContext {
          constructor(options) {
            contexts.push(super(options));
          }
        };`),
  });
  const states = () => page.evaluate('contexts.map(context => context.state)');

  await expect.poll(states).toHaveLength(1);
  await page.touchscreen.tap(5, 5);
  await expect.poll(states).toEqual(['running']);
});
