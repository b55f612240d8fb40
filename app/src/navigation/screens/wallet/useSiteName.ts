import {t} from '@lingui/core/macro';

import {useAppSelector} from 'src/redux';
import {selectSite, selectSiteLabel} from 'src/redux/sitesSlice';

export function useSiteName(siteId: string | null | undefined): string {
  const name = useAppSelector(state => {
    const site = selectSite(state, siteId);
    return site && selectSiteLabel(state, site);
  });
  return name ?? t`A site`;
}
