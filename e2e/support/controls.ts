import type {Page} from '@playwright/test';

export const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', {name, exact: true}).click();

export const openTab = (page: Page, name: 'Sites' | 'Tokens' | 'Settings') =>
  page.getByRole('tab', {name}).click();

/** Opens one of the screens that the site map leads to. */
export async function openFromMap(page: Page, name: string) {
  await press(page, 'Site menu');
  // The menu lies over the map, which may offer the same thing.
  await page
    .getByRole('button', {name: new RegExp(`^${name}`)})
    .last()
    .click();
}
