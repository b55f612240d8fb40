import jsQR from 'jsqr';
import sharp from 'sharp';

import {expect, expectAccessible, test} from './support';
import {openFromMap, press} from './support/controls';

async function scan(picture: Buffer) {
  const {data, info} = await sharp(picture).ensureAlpha().raw().toBuffer({resolveWithObject: true});
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}

test("Invite crew hands out the app's address, and prints it on one page in both languages", async ({
  jobsite,
  openApp,
  serverUrl,
}) => {
  const name = 'Mill & <b>Road</b>: the long second phase, by the old quarry';
  const foreman = await jobsite.person('Dana');
  await jobsite.site(foreman, {name});
  let printed = '';
  const page = await openApp({
    as: foreman,
    permissions: ['clipboard-read', 'clipboard-write'],
    async prepare(page) {
      await page.exposeFunction('printed', (html: string) => (printed = html));
      await page.addInitScript('print = () => printed(document.documentElement.outerHTML)');
    },
  });
  await page.getByTestId('site-row').click();
  await openFromMap(page, 'Invite crew');
  await expectAccessible(page);
  expect(await scan(await page.getByRole('img', {name: 'QR code'}).screenshot())).toBe(serverUrl);
  await expect(page.getByText('opens only on this computer')).toBeVisible();

  await press(page, 'Share the link');
  await expect(page.getByText('Copied.')).toBeVisible();
  expect((await page.evaluate<string>('navigator.clipboard.readText()')).split('\n')).toEqual([
    `Open this to get on the radio at ${name}.`,
    `Abre esto para conectarte al radio en ${name}.`,
    serverUrl,
  ]);

  await press(page, 'Print a gate poster');
  await expect.poll(() => printed).not.toBe('');
  const poster = await page.context().newPage();
  await poster.setViewportSize({width: 720, height: 960});
  await poster.setContent(printed);
  await expect(poster.getByRole('heading')).toHaveText([
    name,
    'Get on the radio',
    'Conéctate al radio',
  ]);
  expect(await scan(await poster.screenshot({scale: 'css'}))).toBe(serverUrl);
  for (const format of ['Letter', 'A4'])
    expect((await poster.pdf({format})).toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(
      1,
    );
});
