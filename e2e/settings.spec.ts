import {expect, expectAccessible, test} from './support';
import {openTab, press} from './support/controls';
import {standingOf} from './support/standing';

test('a photo is shrunk and saved, and a file that is no picture is refused', async ({
  jobsite,
  openApp,
  serverUrl,
}) => {
  const person = await jobsite.person('Dana');
  const page = await openApp({as: person});
  await press(page, /your profile/);

  async function choose(buffer: Buffer) {
    const chooser = page.waitForEvent('filechooser');
    await press(page, 'Choose photo');
    await (await chooser).setFiles({name: 'me.png', mimeType: 'image/png', buffer});
  }
  await choose(Buffer.from('not a picture'));
  await expect(page.getByRole('alert')).toContainText('not a picture');

  await page.setViewportSize({width: 1400, height: 900});
  await choose(await page.screenshot());
  await expect(page.getByRole('button', {name: 'Remove photo'})).toBeVisible();
  await expectAccessible(page);
  const upload = page.waitForRequest('**/me/photo');
  await press(page, 'Save profile');

  const sent = await page.evaluate(
    async base64 => {
      const image = new Image();
      image.src = `data:image/jpeg;base64,${base64}`;
      await image.decode();
      return [image.width, image.height];
    },
    (await upload).postDataJSON().base64,
  );
  expect(sent).toEqual([512, 512]);
  await expect(page.getByRole('heading', {name: 'Sites'})).toBeVisible();
  const {photoUrl} = await person.api('getMe');
  await expect(page.locator(`img[src="${serverUrl}${photoUrl}"]`)).toBeVisible();
});

test('a worker goes on shift, blocks the site and unblocks it', async ({jobsite, openApp}) => {
  const {site} = await jobsite.open({name: 'Mill Road'});
  const worker = await jobsite.person('Sam');
  const page = await openApp({as: worker, at: site});
  await expect(standingOf(page)).toContainText('Off shift at Mill Road');

  await openTab(page, 'Settings');
  await expect(page.getByText('not an emergency or crane-signal radio')).toBeVisible();
  await page.getByRole('switch', {name: 'On shift'}).click();
  await press(page, 'Back');
  await expect(page.getByRole('switch', {name: 'On shift'})).toBeChecked();
  await expectAccessible(page);

  await openTab(page, 'Sites');
  await press(page, /On the channel at Mill Road/);
  await expectAccessible(page);
  await press(page, 'Block Mill Road');
  await press(page, 'Block site');
  await expect(standingOf(page)).toContainText('You blocked Mill Road');

  await openTab(page, 'Settings');
  await press(page, 'Blocked sites');
  await press(page, 'Unblock Mill Road');
  await expect(page.getByText('No blocked sites')).toBeVisible();
  expect((await worker.api('listBlocks')).items).toEqual([]);
});

test('a worker inside two sites is offered the switch', async ({jobsite, openApp}) => {
  const {foreman, site} = await jobsite.open({name: 'Mill Road', radiusM: 100});
  const quay = await jobsite.site(foreman, {name: 'Quay', radiusM: 300});
  const worker = await jobsite.person('Sam');
  const page = await openApp({as: worker, at: site});
  await press(page, 'Start shift');
  await press(page, /^On the channel Foreman.*tap to switch/);
  await press(page, 'Work here: Quay');
  await expect(page.getByRole('heading', {name: 'Quay'})).toBeVisible();
  await expect(standingOf(page)).toContainText('On the channel');
  expect((await worker.standing()).activeSiteId).toBe(quay.id);
});

test('sign-out leaves nothing of the user in the browser', async ({jobsite, openApp}) => {
  const foreman = await jobsite.person('Dana Ortiz');
  const site = await jobsite.site(foreman, {name: 'Mill Road'});
  await jobsite.worker(site, 'Sam Reed');
  const page = await openApp({as: foreman, at: site});
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await press(page, /Mill Road.*Live/);
  await expect.poll(stored).toContain('Sam Reed');

  await press(page, /^Back/);
  await openTab(page, 'Settings');
  await press(page, 'Sign out');
  await expect(page.getByRole('button', {name: 'Send code'})).toBeVisible();
  await expect.poll(stored).not.toMatch(new RegExp(`Dana|Sam|Mill|${foreman.id}|${site.id}`));
});

test('a language chosen in Settings applies at once, and outlasts sign-out', async ({
  jobsite,
  openApp,
}) => {
  const person = await jobsite.person('Dana', 'Plumbing');
  const page = await openApp({as: person});
  await openTab(page, 'Settings');
  await expect(page.getByText(person.contact)).toBeVisible();
  await page.getByRole('radio', {name: 'Español'}).click();
  await expect(page.getByRole('heading', {name: 'Ajustes'})).toBeVisible();
  await expect(page.getByRole('button', {name: /Dana Plomería/})).toBeVisible();
  await expect(page.getByText('lo tradujo un modelo')).toBeVisible();

  await press(page, 'Cerrar sesión');
  await expect(page.getByRole('button', {name: 'Enviar código'})).toBeVisible();
  await page.reload();
  await expect(page.getByRole('button', {name: 'Enviar código'})).toBeVisible();
});

test('a profile edited on two devices keeps both changes', async ({jobsite, openApp}) => {
  const person = await jobsite.person('Dana');
  const page = await openApp({as: person});
  await press(page, /your profile/);
  await page.getByLabel('Name', {exact: true}).fill('Dana Ortiz');
  await person.api('updateMe', {body: {trade: 'Roofing'}});
  await press(page, 'Save profile');
  await expect(page.getByRole('heading', {name: 'Sites'})).toBeVisible();
  expect(await person.api('getMe')).toMatchObject({displayName: 'Dana Ortiz', trade: 'Roofing'});
});

test("a foreman's new name reaches a worker's open screen", async ({jobsite, openApp}) => {
  const {foreman, site, workers} = await jobsite.open({crew: 1});
  const page = await openApp({as: workers[0], at: site});
  await expect(standingOf(page)).toContainText('Foreman: Foreman.');
  await foreman.api('updateMe', {body: {displayName: 'Dana Ortiz'}});
  await expect(standingOf(page)).toContainText('Foreman: Dana Ortiz.');
});

test('deleting an account first says how many tokens will be lost', async ({jobsite, openApp}) => {
  const foreman = await jobsite.person('Dana');
  await jobsite.site(foreman, {tokens: 20});
  const page = await openApp({as: foreman});
  await openTab(page, 'Settings');
  await press(page, 'Delete account');
  await expect(page.getByText('You will lose 1,000 tokens')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Delete my account');
  await expect(page.getByRole('button', {name: 'Send code'})).toBeVisible();
  await expect(foreman.api('getMe')).rejects.toMatchObject({status: 401});
});
