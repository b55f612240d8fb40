import type {Page} from '@playwright/test';

import {expect, test} from './support';
import {press} from './support/controls';
import {talkButton} from './support/talking';

/** Headless Chromium shows no prompt, so the page's request waits here until `allow` is called. */
function microphonePrompt() {
  let answer: () => void;
  const answered = new Promise<void>(resolve => (answer = resolve));
  const prompt = {
    showings: 0,
    async prepare(page: Page) {
      await page.exposeFunction('showPrompt', () => {
        prompt.showings += 1;
        return answered;
      });
      await page.addInitScript(`{
        const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
        window.microphones = [];
        navigator.mediaDevices.getUserMedia = async constraints => {
          await showPrompt();
          const stream = await open(constraints);
          microphones.push(...stream.getTracks());
          return stream;
        };
      }`);
    },
    async allow(page: Page) {
      await page.context().grantPermissions(['microphone']);
      answer();
    },
  };
  return prompt;
}

test('a shift asks for the microphone once, starts unanswered, and leaves it closed', async ({
  jobsite,
  openApp,
}) => {
  const {foreman, site} = await jobsite.open({tokens: 20});
  const prompt = microphonePrompt();
  const page = await openApp({
    as: await jobsite.person('Ana'),
    at: site,
    permissions: ['geolocation'],
    prepare: prompt.prepare,
  });
  await expect(page.getByText(site.name).first()).toBeVisible();
  expect(prompt.showings).toBe(0);

  await press(page, /^Start shift/);
  await expect.poll(() => foreman.balance(site)).toBe(19);
  await expect(talkButton(page)).toBeVisible();

  await prompt.allow(page);
  const microphones = () => page.evaluate('microphones.map(track => track.readyState)');
  await expect.poll(microphones).toEqual(['ended']);
  expect(prompt.showings).toBe(1);
});
