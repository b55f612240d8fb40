import type {Page} from '@playwright/test';

import {expect, expectAccessible, test} from './support';
import {openTab, press} from './support/controls';
import {standingOf} from './support/standing';

test('check 2: a pack of 50 fills the pool and writes a purchase row', async ({
  jobsite,
  openApp,
}) => {
  const foreman = await jobsite.person('Dana');
  const page = await openApp({as: foreman});
  await openTab(page, 'Tokens');
  await expect(page.getByTestId('pool')).toHaveText('0');
  await expect(page.getByText('Nothing yet')).toBeVisible();

  await press(page, /^Buy 50 tokens/);
  await expect(page.getByTestId('pool')).toHaveText('50');
  await expect(page.getByTestId('history-row')).toHaveText([/Purchase.*\+50/]);
  expect((await foreman.api('listLedger')).items).toMatchObject([{kind: 'purchase', delta: 50}]);
  await expectAccessible(page);
});

test("a toast clears the phone's status bar", async ({jobsite, openApp}) => {
  const page = await openApp({as: await jobsite.person('Dana')});
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', {insets: {top: 47}});
  await openTab(page, 'Tokens');
  await press(page, /^Buy 10 tokens/);
  expect((await page.getByText('10 tokens added to your pool').boundingBox())?.y).toBeGreaterThan(
    47,
  );
});

test('check 3: moving 60 of 50 is refused, and moving 20 leaves 30 and 20', async ({
  jobsite,
  openApp,
}) => {
  const foreman = await jobsite.person('Dana');
  await jobsite.site(foreman, {name: 'Mill Road', tokens: 0});
  await foreman.buy('tokens_50');
  const page = await openApp({as: foreman});
  await openTab(page, 'Tokens');

  await press(page, 'Move tokens for Mill Road');
  await page.getByLabel('Tokens to move').fill('60');
  await press(page, 'Move tokens');
  await expect(page.getByRole('alert')).toContainText('only 50');
  await expectAccessible(page);

  await page.getByLabel('Tokens to move').fill('20');
  await expect(page.getByRole('alert')).toBeHidden();
  await press(page, 'Move tokens');
  await expect(page.getByTestId('pool')).toHaveText('30');
  await expect(page.getByTestId('site-balance')).toContainText('20 tokens');

  await press(page, 'Move tokens for Mill Road');
  await page.getByRole('radio', {name: 'Back to pool'}).click();
  await page.getByLabel('Tokens to move').fill('5');
  await press(page, 'Move tokens');
  await expect(page.getByTestId('pool')).toHaveText('35');
  await expect(page.getByTestId('site-balance')).toContainText('15 tokens');
});

test('a move whose reply is lost happens once when it is tried again, even after a restart', async ({
  jobsite,
  openApp,
}) => {
  const foreman = await jobsite.person('Dana');
  const site = await jobsite.site(foreman, {name: 'Mill Road', tokens: 0});
  await foreman.buy('tokens_50');
  const page = await openApp({as: foreman});
  await page.route('**/tokens/move', route => route.fetch().then(() => route.abort()), {times: 2});

  await openTab(page, 'Tokens');
  await press(page, 'Move tokens for Mill Road');
  await page.getByLabel('Tokens to move').fill('20');
  await press(page, 'Move tokens');
  await expect(page.getByRole('alert')).toContainText('did not answer');
  await Promise.all([page.waitForEvent('requestfailed'), press(page, 'Move tokens')]);

  await page.reload();
  await openTab(page, 'Tokens');
  await press(page, 'Move tokens for Mill Road');
  await expect(page.getByLabel('Tokens to move')).toHaveValue('20');
  await expect(page.getByText('will not make it twice')).toBeVisible();
  await press(page, 'Move tokens');
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await foreman.balance(site)).toBe(20);

  await press(page, 'Move tokens for Mill Road');
  await page.getByLabel('Tokens to move').fill('20');
  await press(page, 'Move tokens');
  await expect(page.getByTestId('site-balance')).toContainText('40 tokens');
});

test('check 12: with no tokens the worker is kept off and the foreman is told', async ({
  jobsite,
  openApp,
}) => {
  const foreman = await jobsite.person('Dana');
  const site = await jobsite.site(foreman, {name: 'Mill Road', tokens: 0});
  const worker = await jobsite.person('Sam');
  const foremanPage = await openApp({as: foreman});
  const workerPage = await openApp({as: worker, at: site});

  await expect(standingOf(workerPage)).toContainText('Off shift at Mill Road');
  await press(workerPage, 'Start shift');
  await expect(standingOf(workerPage)).toContainText('is out of tokens');
  await expect(foremanPage.getByText('Out of tokens at Mill Road')).toBeVisible();
  expect(await foreman.member(site, worker)).toMatchObject({onShift: true, onChannel: false});

  await press(foremanPage, 'Top up');
  await press(foremanPage, /^Buy 10 tokens/);
  await foremanPage.getByLabel('Tokens to move').fill('10');
  await press(foremanPage, 'Move tokens');
  await expect(standingOf(workerPage)).toContainText('On the channel');
  await expect(foremanPage.getByText('1 day pass at Mill Road')).toBeVisible();
});

test('the pool follows a purchase made elsewhere, and says when it could not be refreshed', async ({
  jobsite,
  openApp,
}) => {
  const foreman = await jobsite.person('Dana');
  const page = await openApp({as: foreman});
  await openTab(page, 'Tokens');
  await expect(page.getByTestId('pool')).toHaveText('0');
  await foreman.buy('tokens_1000');
  await expect(page.getByTestId('pool')).toHaveText('1,000');
  await expect(page.getByTestId('history-row')).toHaveCount(1);

  await openTab(page, 'Sites');
  await page.route('**/tokens', route => route.abort());
  await openTab(page, 'Tokens');
  await expect(page.getByText('These figures may be out of date')).toBeVisible();
  await page.unroute('**/tokens');
  await press(page, 'Refresh');
  await expect(page.getByText('These figures may be out of date')).toBeHidden();
});

test("the history has one row for a move, and one for a day's passes, by site", async ({
  jobsite,
  openApp,
}) => {
  const foreman = await jobsite.person('Dana');
  const site = await jobsite.site(foreman, {name: 'Mill Road', tokens: 20});
  const gate = await jobsite.offSite(foreman, site, {tokens: 0});
  await foreman.move(gate, 5);
  for (const name of ['Sam', 'Ana']) await jobsite.worker(site, name);
  const page = await openApp({as: foreman});
  await openTab(page, 'Tokens');
  const rows = page.getByTestId('history-row');

  await page.getByRole('radio', {name: 'Gate (Mill Road)'}).click();
  await expect(rows).toHaveText([/Moved to Gate \(Mill Road\).*Pool−5Site\+5/]);
  await page.getByRole('radio', {name: 'Mill Road', exact: true}).click();
  await expect(rows).toHaveCount(2);
  await press(page, /^2 day passes at Mill Road/);
  await expect(page.getByTestId('day-pass')).toHaveText([/Ana/, /Sam/]);
  await expectAccessible(page);
});

test("the map warns of an Off Site's tokens, and only the owner is offered Top up", async ({
  jobsite,
  openApp,
}) => {
  const {foreman, site, workers} = await jobsite.open({name: 'Mill Road', crew: 1});
  await foreman.api('promoteMembers', {id: site.id, body: {userIds: [workers[0]!.id]}});
  const gate = await jobsite.offSite(foreman, site, {tokens: 3});
  const [owner, deputy] = [await openApp({as: foreman}), await openApp({as: workers[0], at: site})];
  const shown = (page: Page, text: string) =>
    expect(page.getByText(text).filter({visible: true}).first()).toBeVisible();
  await expect(owner.getByRole('button', {name: 'Site menu'})).toBeVisible();

  for (const name of ['Sam', 'Ana']) await jobsite.worker(gate, name);
  await shown(owner, 'Gate (Mill Road) has 1 token left, and used 2 today.');
  await shown(deputy, 'Ask its owner to top it up.');
  await expect(deputy.getByRole('button', {name: 'Top up', exact: true})).toHaveCount(0);
  await press(owner, 'Hide this warning');
  await expect(owner.getByRole('button', {name: 'Top up', exact: true})).toHaveCount(0);
  for (const name of ['Lee', 'Kim']) await jobsite.worker(gate, name);
  await shown(owner, 'Out of tokens at Gate (Mill Road).');

  await press(owner, 'Top up');
  await owner.getByLabel('Tokens to move').fill('1.000');
  await press(owner, 'Move tokens');
  await expect.poll(() => foreman.balance(gate)).toBe(999);
});

test('a Top up that was left does not open later', async ({jobsite, openApp}) => {
  const foreman = await jobsite.person('Dana');
  await jobsite.worker(await jobsite.site(foreman, {tokens: 0}));
  const page = await openApp({as: foreman});
  await press(page, 'Top up');
  await expect(page.getByText('Your pool is empty')).toBeVisible();
  await openTab(page, 'Sites');

  await openTab(page, 'Tokens');
  await press(page, /^Buy 10 tokens/);
  await expect(page.getByTestId('history-row')).toHaveCount(1);
  await expect(page.getByTestId('pool')).toHaveText('10');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await openTab(page, 'Sites');
  await press(page, 'Top up');
  await expect(page.getByLabel('Tokens to move')).toBeVisible();
});

test('the wallet says when it cannot load, then pages through a long ledger', async ({
  jobsite,
  openApp,
}) => {
  const foreman = await jobsite.person('Dana');
  await foreman.buy('tokens_250');
  for (let count = 0; count < 55; count += 1) await foreman.buy('tokens_10');
  const page = await openApp({as: foreman});

  await page.route('**/tokens', route => route.abort());
  await openTab(page, 'Tokens');
  await expect(page.getByText('This did not load')).toBeVisible();
  await page.unroute('**/tokens');
  await press(page, 'Try again');

  await page.getByTestId('pool').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(page.getByText('+250')).toBeVisible({timeout: 500});
  }).toPass();
});

test('outside local mode the web wallet does not sell', async ({jobsite, openApp}) => {
  const page = await openApp({as: await jobsite.person('Dana')});
  const json = {status: 'ok', mode: 'serve', version: '1', demoContact: null};
  await page.route('**/health', route => route.fulfill({json}));
  await page.reload();
  await openTab(page, 'Tokens');
  await expect(page.getByText('Buying is not available here')).toBeVisible();
  await expect(page.getByRole('button', {name: /^Buy/})).toHaveCount(0);
});
