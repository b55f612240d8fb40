import type {Page} from '@playwright/test';

import {expect, expectAccessible, test} from './support';
import {openTab, press} from './support/controls';
import {SAME_SPEECH, likeness} from './support/speechMatch';
import {openRadio} from './support/talking';

async function openRadioCheck(page: Page) {
  await openTab(page, 'Settings');
  await press(page, /^Radio check/);
}

test(
  'a radio check plays the voice back through Opus, and sends it nowhere',
  {tag: '@audio'},
  async ({jobsite, openApp}) => {
    const {page, tapped} = await openRadio(openApp, {as: await jobsite.person('Dana')});
    const sent: unknown[] = [];
    page.on('websocket', socket => socket.on('framesent', ({payload}) => sent.push(payload)));
    await page.reload();
    await openRadioCheck(page);
    await expect(page.getByText('Connected', {exact: true})).toBeVisible();
    await expect(page.getByText('Start your shift to talk and hear.')).toBeVisible();
    await expectAccessible(page);

    await press(page, 'Test my voice');
    await expect(page.getByText('Did you hear yourself?')).toBeVisible();
    const {mouth, ear, encoded, decoded, openMicrophones} = await tapped();
    expect(decoded).toEqual(encoded.slice(0, decoded.length));
    expect(likeness(mouth.levels, ear.levels)).toBeGreaterThan(SAME_SPEECH);
    expect([openMicrophones, sent.filter(Buffer.isBuffer)]).toEqual([0, []]);
  },
);

test(
  'it names a blocked microphone, and notices when that is put right',
  {tag: '@audio'},
  async ({jobsite, openApp}) => {
    const page = await openApp({as: await jobsite.person('Dana'), permissions: []});
    await openRadioCheck(page);
    await expect(page.getByText('Not allowed, so you cannot talk.')).toBeVisible();
    await press(page, 'Test my voice');
    await expect(page.getByText('Allow the microphone first.')).toBeVisible();

    await page.context().grantPermissions(['microphone']);
    await expect(page.getByText('Allowed', {exact: true})).toBeVisible();
  },
);
