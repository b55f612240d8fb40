import type {Page} from '@playwright/test';

/** The status line of the screen on top. */
export const standingOf = (page: Page) =>
  page.getByTestId('standing').filter({visible: true}).last();
