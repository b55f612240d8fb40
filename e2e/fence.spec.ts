import {expect, moveTo, test} from './support';
import {targetOf} from './support/mapPage';
import {pinOf} from './support/talking';

const A_WALK = {timeout: 90_000};

test('check 5: leaving and coming back the same day costs no second token', async ({
  jobsite,
  openApp,
}) => {
  const {foreman, site} = await jobsite.open({tokens: 20});
  const page = await openApp({as: foreman});
  const summary = page.getByTestId('site-summary');
  await expect(summary).toHaveText('20 tokens · 1 on shift');
  const ana = await jobsite.person('Ana');
  await ana.shift(true);

  const walker = await openApp({as: ana, at: site});
  await expect(pinOf(page, 'Ana')).toBeVisible(A_WALK);
  await expect(summary).toHaveText('19 tokens · 2 on shift');

  await moveTo(walker, site, 600);
  await expect(pinOf(page, 'Ana')).toHaveCount(0, A_WALK);
  await expect(targetOf(page)).toHaveText('Everyone · nobody', A_WALK);

  await moveTo(walker, site, 50);
  await expect(pinOf(page, 'Ana')).toBeVisible(A_WALK);
  await expect(targetOf(page)).toHaveText('Everyone · 1');
  await expect(summary).toHaveText('19 tokens · 2 on shift');
  expect(await foreman.balance(site)).toBe(19);
});
