import {randomUUID} from 'node:crypto';

import {expect, expectAccessible, signUp, test} from './support';
import {openTab, press} from './support/controls';

const newContact = () => `${randomUUID()}@example.com`;

test('a new user signs in, sets up a profile, refuses location and reaches Home', async ({
  openApp,
}) => {
  // Granting the microphone alone would count as refusing location.
  const page = await openApp({permissions: undefined});
  await press(page, 'Send code');
  await expect(page.getByRole('alert')).toHaveText('Enter a phone number or e-mail');
  await expectAccessible(page);
  await page.getByLabel('Phone number or e-mail').fill(`  ${newContact().toUpperCase()} `);
  await press(page, 'Send code');

  await expect(page.getByText('The code is 000000')).toBeVisible();
  await page.getByRole('textbox', {name: 'Code'}).fill('123456');
  await expect(page.getByRole('alert')).toHaveText('Code not accepted');
  await expectAccessible(page);
  await page.getByRole('textbox', {name: 'Code'}).fill('000 000');

  await press(page, 'Continue');
  await expect(page.getByRole('alert')).toHaveText('Enter your name');
  await page.getByLabel('Name', {exact: true}).fill('Rosa Núñez');
  await page.getByRole('radio', {name: 'Roofing'}).click();
  await expectAccessible(page);
  await press(page, 'Continue');

  await expect(page.getByText('Choose “Always”')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Not now');

  await expect(page.getByText('Create your first site')).toBeVisible();
  await expect(page.getByText('Walk into a site to join')).toBeVisible();
  await expect(page.getByText('you cannot auto-join sites')).toBeVisible();
  await expectAccessible(page);

  await page.reload();
  await openTab(page, 'Settings');
  await expect(page.getByRole('button', {name: /Rosa Núñez Roofing/})).toBeVisible();
});

test('an unreachable server gives a spinner, then "Try again", which works', async ({openApp}) => {
  const page = await openApp();
  await page.route('**/auth/code', route => route.abort());
  await page.getByLabel('Phone number or e-mail').fill(newContact());
  await press(page, 'Send code');
  await expect(page.getByRole('button', {name: 'Send code'})).toHaveAttribute('aria-busy', 'true');
  await expect(page.getByRole('button', {name: 'Try again'})).toBeVisible({timeout: 60_000});

  await page.unroute('**/auth/code');
  await press(page, 'Try again');
  await expect(page.getByText('Enter your code')).toBeVisible();
});

test.describe('with the simulated crew', () => {
  test.use({crew: true});

  test('one tap leads to the demo site, and sign-out offers it again', async ({openApp}) => {
    const page = await openApp({permissions: undefined});
    await press(page, 'Try the demo site');
    await expect(page.getByTestId('talk-target')).toContainText('Everyone');

    await press(page, 'Back');
    await openTab(page, 'Settings');
    await press(page, 'Sign out');
    await expect(page.getByRole('button', {name: 'Try the demo site'})).toBeVisible();
    await signUp(page, 'Sam');
    await expect(page.getByText('Choose “Always”')).toBeVisible();
  });
});
