import {t} from '@lingui/core/macro';

import {showToast} from 'src/components';

export async function openPermissions(): Promise<void> {
  showToast(t`Allow it for this page, from the icon beside the address bar.`);
}
