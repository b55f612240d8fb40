import {offsetM} from '@jobsite/core/rules';

import {expect, expectAccessible, moveTo, test} from './support';
import {press} from './support/controls';
import {longPress, middleOf, spreadCrew, targetOf, whoHears} from './support/mapPage';
import {openRadio, pinOf, talkButton} from './support/talking';

const RED_RING = 'circle[r="26"][fill="#D01F2F"]';

test('check 6: a worker who walks in has a red ring and hears nothing until a long-press approves', async ({
  jobsite,
  openApp,
}) => {
  const {foreman, site} = await jobsite.open({approvalRequired: true});
  const [ana] = await spreadCrew(jobsite, site, 'Ana');
  await foreman.decide(site, 'approve', ana);
  const page = await openApp({as: foreman});
  const pat = await jobsite.person('Pat');
  await pat.shift(true);
  const walker = await openRadio(openApp, {as: pat, at: offsetM(site, 900)});
  await expect(walker.page.getByTestId('standing')).toBeVisible();

  await moveTo(walker.page, site, 160);
  await expect(pinOf(page, 'Pat')).toHaveAccessibleName(/Waiting for approval/, {timeout: 60_000});
  await expect(page.locator(RED_RING)).toHaveCount(1);
  await expect(page.getByRole('button', {name: '1 waiting for approval'})).toBeVisible();
  expect(await whoHears(page, [ana, pat])).toEqual(['Ana']);
  expect(walker.audioMessages()).toBe(0);

  const finger = await page.context().newCDPSession(page);
  const touchPoints = [await middleOf(pinOf(page, 'Pat'))];
  await finger.send('Input.dispatchTouchEvent', {type: 'touchStart', touchPoints});
  await expect(page.getByRole('button', {name: 'Reject'})).toBeVisible();
  await finger.send('Input.dispatchTouchEvent', {type: 'touchEnd', touchPoints: []});
  // A browser may click where the finger lifts, and the sheet is there by now.
  await page.getByRole('button', {name: 'Mute'}).dispatchEvent('click', {detail: 1});
  await expectAccessible(page);
  await press(page, 'Approve');

  await expect(targetOf(page)).toHaveText('Everyone · 2');
  await expect(page.locator(RED_RING)).toHaveCount(0);
  expect(await whoHears(page, [ana, pat])).toEqual(['Ana', 'Pat']);
  await expect.poll(walker.audioMessages).toBeGreaterThan(0);
});

test('someone with no position is docked, and is decided on like any pin', async ({
  jobsite,
  openApp,
}) => {
  const {foreman, site} = await jobsite.open({approvalRequired: true});
  const [pat, sam] = [await jobsite.person('Pat'), await jobsite.person('Sam')];
  for (const person of [pat, sam]) await person.ping(site);
  const page = await openApp({as: foreman});
  const docked = page.getByTestId('dock').getByRole('checkbox');
  await expect(page.getByTestId('dock').locator(RED_RING)).toHaveCount(2);
  await expectAccessible(page);

  await longPress(docked.filter({hasText: 'Sam'}));
  await press(page, 'Reject');
  await press(page, 'Reject for today');
  await expect(docked).toHaveCount(1);
  await docked.click();
  await press(page, 'Approve');
  await expect(docked).toHaveAccessibleName(/Not on the channel/);
  expect((await foreman.member(site, sam))?.state).toBe('rejected');
});

test('a waiting worker sees nobody, then the crew once approved, and nobody once rejected', async ({
  jobsite,
  openApp,
}) => {
  const {foreman, site} = await jobsite.open({approvalRequired: true});
  const [ana, pat] = await spreadCrew(jobsite, site, 'Ana', 'Pat');
  await foreman.decide(site, 'approve', ana);
  const page = await openApp({as: pat});
  await expect(talkButton(page)).toBeDisabled();
  await expect(page.getByTestId('pin')).toHaveCount(0);

  await foreman.decide(site, 'approve', pat);
  await expect(pinOf(page, 'Ana')).toBeVisible();
  await expect(talkButton(page)).toBeEnabled();

  await foreman.decide(site, 'reject', pat);
  await expect(page.getByTestId('pin')).toHaveCount(0);
  await expect.poll(() => page.evaluate(() => localStorage['jobsite.map'])).not.toContain(ana.id);
});
