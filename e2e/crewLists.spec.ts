import {randomUUID} from 'node:crypto';

import {expect, expectAccessible, test} from './support';
import {openFromMap, press} from './support/controls';

const MARKUP = '<img src=x onerror=alert(1)>';

test('check 7: Approve all approves three pending workers and empties the list', async ({
  jobsite,
  openApp,
}) => {
  const {foreman, site, workers} = await jobsite.open({approvalRequired: true, crew: 3});
  const page = await openApp({as: foreman});
  await openFromMap(page, 'Pending');
  await expect(page.getByRole('checkbox')).toHaveCount(3);
  await expectAccessible(page);

  await press(page, /^Approve all/);
  await expect(page.getByText('Nobody is waiting')).toBeVisible();
  for (const worker of workers) {
    expect(await foreman.member(site, worker)).toMatchObject({state: 'approved', onChannel: true});
  }
});

test('a returning worker is listed first, and only the ticked are decided', async ({
  jobsite,
  openApp,
}) => {
  const {foreman, site} = await jobsite.open({approvalRequired: true});
  const ana = await jobsite.worker(site, 'Ana');
  const ben = await jobsite.worker(site, 'Ben');
  const zoe = await jobsite.worker(site, 'Zoe');
  await foreman.decide(site, 'approve', zoe);
  await zoe.leave(site);
  await zoe.ping(site);
  const page = await openApp({as: foreman});
  await openFromMap(page, 'Pending');
  await expect(page.getByRole('checkbox')).toHaveText([
    /Zoe.*Approved earlier today/,
    /Ana/,
    /Ben/,
  ]);

  await page.getByRole('checkbox', {name: /Zoe/}).click();
  await press(page, /^Approve selected/);
  await expect(page.getByRole('checkbox')).toHaveCount(2);
  await page.getByRole('checkbox', {name: /Ben/}).click();
  await press(page, 'Reject');
  await press(page, 'Reject for today');
  await expect(page.getByRole('checkbox')).toHaveText([/Ana/]);
  const states = await Promise.all([ana, ben, zoe].map(worker => foreman.member(site, worker)));
  expect(states.map(member => member?.state)).toEqual(['pending', 'rejected', 'approved']);
});

test('a group is made from a trade, becomes the target, and is edited and deleted', async ({
  jobsite,
  openApp,
}) => {
  const {foreman, site, workers} = await jobsite.open({crew: 3});
  await workers[0]!.api('updateMe', {body: {trade: 'Roofing'}});
  await workers[1]!.api('updateMe', {body: {trade: 'roofing'}});
  await workers[1]!.leave(site);
  const groups = async () => (await foreman.api('listGroups', {id: site.id})).items;
  const page = await openApp({as: foreman});
  await openFromMap(page, 'Groups');
  await expect(page.getByText('No groups yet')).toBeVisible();

  await press(page, 'New group');
  await press(page, 'Add Roofing · 2');
  await page.getByRole('radio', {name: 'Teal'}).click();
  await expect(page.getByRole('checkbox', {checked: true})).toHaveCount(2);
  await expectAccessible(page);
  await press(page, 'Save group');

  await press(page, 'Edit Roofing');
  await page.getByLabel('Search members').fill(workers[2]!.name);
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await page.getByRole('checkbox').click();
  await press(page, 'Save group');
  await expect(page.getByRole('button', {name: /^Roofing 3 members/})).toBeVisible();
  await expectAccessible(page);
  expect((await groups())[0]?.memberIds.sort()).toEqual(workers.map(worker => worker.id).sort());

  await press(page, /^Roofing 3 members/);
  await expect(page.getByTestId('talk-target')).toContainText('Roofing · 2');

  await openFromMap(page, 'Groups');
  await press(page, 'Edit Roofing');
  await press(page, 'Delete group');
  await press(page, 'Delete');
  await expect(page.getByText('No groups yet')).toBeVisible();
  expect(await groups()).toEqual([]);
});

test('the log lists speaker, target and time, and markup in names stays text', async ({
  jobsite,
  openApp,
}) => {
  const {foreman, site} = await jobsite.open({name: MARKUP});
  const worker = await jobsite.worker(site, MARKUP);
  const page = await openApp({as: foreman});
  await openFromMap(page, 'Transmission log');
  await expect(page.getByText('No calls yet')).toBeVisible();

  await worker.phone.say(site, {targetKind: 'user', recipientIds: [foreman.id]});
  await press(page, 'Refresh');
  await expect(page.getByTestId('log-row')).toContainText(`${MARKUP}To Foreman`);
  await expect(page.getByTestId('log-row')).toContainText(/\d:\d\d/);
  await expectAccessible(page);

  await press(page, 'Back');
  await openFromMap(page, 'Groups');
  await press(page, 'New group');
  await expect(page.getByRole('checkbox', {name: MARKUP})).toBeVisible();
  await expect(page.locator('img[src="x"]')).toHaveCount(0);
});

test('the group form draws only what is in view of 2,000 members', async ({jobsite, openApp}) => {
  const {foreman, site, workers} = await jobsite.open({crew: 1});
  const member = await foreman.member(site, workers[0]!);
  const items = Array.from({length: 2000}, (_, index) => ({
    ...member,
    userId: randomUUID(),
    displayName: `Núñez ${index}`,
  }));
  const page = await openApp({as: foreman});
  await page.route('**/members', route => route.fulfill({json: {items, next: null}}));
  await openFromMap(page, 'Groups');
  await press(page, 'New group');

  await press(page, 'Add Electrical · 2000');
  await expect(page.getByText('2,000 chosen')).toBeVisible();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(60);
  await page.getByLabel('Search members').pressSequentially('nunez 1999');
  await expect(page.getByRole('checkbox')).toHaveText([/Núñez 1999/]);
  await page.getByRole('checkbox').click();
  await expect(page.getByText('1,999 chosen')).toBeVisible();
});
