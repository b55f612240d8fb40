import {expect, expectAccessible, test} from './support';
import {openTab, press} from './support/controls';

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
  await expect(page.getByTestId('ledger-row')).toHaveText([/Purchase.*\+50/]);
  expect((await foreman.api('listLedger')).items).toMatchObject([{kind: 'purchase', delta: 50}]);
  await expectAccessible(page);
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

test('a move whose reply is lost happens once when it is tried again', async ({
  jobsite,
  openApp,
}) => {
  const foreman = await jobsite.person('Dana');
  const site = await jobsite.site(foreman, {name: 'Mill Road', tokens: 0});
  await foreman.buy('tokens_50');
  const page = await openApp({as: foreman});
  await page.route('**/tokens/move', route => route.fetch().then(() => route.abort()), {times: 1});

  await openTab(page, 'Tokens');
  await press(page, 'Move tokens for Mill Road');
  await page.getByLabel('Tokens to move').fill('20');
  await press(page, 'Move tokens');
  await expect(page.getByRole('alert')).toContainText('did not answer');
  await press(page, 'Move tokens');
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await foreman.balance(site)).toBe(20);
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

  await expect(workerPage.getByTestId('standing')).toContainText('Off shift at Mill Road');
  await press(workerPage, 'Start shift');
  await expect(workerPage.getByTestId('standing')).toContainText('Mill Road is out of tokens');
  await expect(foremanPage.getByText('Out of tokens at Mill Road')).toBeVisible();
  expect(await foreman.member(site, worker)).toMatchObject({onShift: true, onChannel: false});

  await press(foremanPage, 'Top up');
  await press(foremanPage, /^Buy 10 tokens/);
  await foremanPage.getByLabel('Tokens to move').fill('10');
  await press(foremanPage, 'Move tokens');
  await expect(workerPage.getByTestId('standing')).toContainText('On the channel at Mill Road');
  await expect(foremanPage.getByText('Day pass for Sam')).toBeVisible();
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
