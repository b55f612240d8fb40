import type {Locator} from '@playwright/test';

import {middleOf} from './mapPage';

/** Two taps on one spot, far enough apart for the screen to change under the second. */
export async function doubleTap(target: Locator) {
  const page = target.page();
  const {x, y} = await middleOf(target);
  // Timed in the page, so that a busy machine cannot stretch it into two separate taps.
  await page.evaluate(
    async spot => {
      const tap = () =>
        document
          .elementFromPoint(spot.x, spot.y)
          ?.dispatchEvent(new MouseEvent('click', {bubbles: true}));
      const gap = new Promise(resolve => setTimeout(resolve, 250));
      tap();
      await gap;
      tap();
    },
    {x, y},
  );
}
