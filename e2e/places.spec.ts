import {expect, test} from './support';
import {press} from './support/controls';

test('a pasted map link is read whole, or the form says why it was not', async ({
  jobsite,
  openApp,
}) => {
  const page = await openApp({as: await jobsite.person('Dana')});
  await press(page, 'Create site');
  async function paste(text: string) {
    await page.getByLabel('Search an address, or paste coordinates').selectText();
    await page.keyboard.insertText(text);
  }
  const link = (words: number) =>
    `https://www.google.com/maps/place/${'Yard+'.repeat(words)}/@43.7,-116.3,15z/data=!3d43.64123!4d-116.24987`;

  await paste(link(60));
  await expect(page.getByTestId('pin-place')).toHaveText('43.64123, -116.24987');
  await paste('https://maps.app.goo.gl/Yard12');
  await expect(page.getByText('That link does not say where it is')).toBeVisible();
  await paste(link(800));
  await expect(page.getByRole('alert')).toHaveText('Use at most 4000 characters');
});
