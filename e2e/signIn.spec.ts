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

test('each refusal of a contact or a code gives its own reason', async ({openApp}) => {
  const json = {status: 'ok', mode: 'serve', version: '1', demoContact: null};
  const page = await openApp({
    prepare: page => page.route('**/health', route => route.fulfill({json})),
  });
  // Local mode sends no codes, so it has none of these refusals of its own.
  const refuse = (path: string, status: number, code: string, headers = {}) =>
    page.route(
      `**/auth/${path}`,
      route => route.fulfill({status, headers, json: {code, message: ''}}),
      {times: 1},
    );
  const [alert, code] = [page.getByRole('alert'), page.getByRole('textbox', {name: 'Code'})];

  await page.getByLabel('Phone number or e-mail').fill('1 208 555 014');
  await press(page, 'Send code');
  await expect(alert).toContainText('a phone number with its area code');
  await page.getByLabel('Phone number or e-mail').fill('1 208 555 0142');
  await expect(alert).toBeHidden();
  await refuse('code', 400, 'country_not_served');
  await press(page, 'Send code');
  await expect(alert).toContainText('Use your e-mail instead');
  await press(page, 'Send code');

  await code.fill('111111');
  await expect(alert).toHaveText('Code not accepted');
  await refuse('code', 502, 'code_not_sent');
  await press(page, 'Send a new code');
  await expect(alert).toContainText('The code could not be sent');
  await refuse('verify', 401, 'too_many_tries');
  await code.fill('222222');
  await expect(alert).toHaveText('Too many wrong tries. Ask for a new code.');
  await refuse('code', 429, 'rate_limited', {'Retry-After': '600'});
  await press(page, 'Send a new code');
  await expect(alert).toHaveText('Too many attempts. Try again in 10 minutes.');

  await code.fill('000000 is your Jobsite Push Talk code. It works for 10 minutes.');
  await expect(page.getByText('Set up your pin')).toBeVisible();
});

test('a phone set to Spanish signs in in Spanish, and one tap changes that', async ({openApp}) => {
  const page = await openApp({locale: 'es-MX'});
  await press(page, 'Enviar código');
  await expect(page.getByRole('alert')).toHaveText('Escribe un teléfono o correo');
  await expect(page.locator('html')).toHaveAttribute('lang', 'es-MX');
  await page.getByLabel('Teléfono o correo').fill('12345');
  await press(page, 'Enviar código');
  await expect(page.getByRole('alert')).toContainText('un teléfono completo');

  await press(page, 'English');
  await page.getByLabel('Phone number or e-mail').fill(newContact());
  const [request] = await Promise.all([
    page.waitForRequest('**/auth/code'),
    press(page, 'Send code'),
  ]);
  expect(await request.headerValue('Accept-Language')).toBe('en-MX');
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
