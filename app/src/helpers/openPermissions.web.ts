import {t} from '@lingui/core/macro';

import {showToast} from 'src/components';

/** A page cannot open the browser's settings, only say where they are. */
export async function openPermissions(): Promise<void> {
  showToast(t`Allow it for this page, from the icon beside the address bar.`);
}
