import {t} from '@lingui/core/macro';
import type {ReactElement} from 'react';

import type {NearbySite} from '@jobsite/core/protocol';
import {IconTile, Row} from 'src/components';
import {SCREENS} from 'src/constants';
import {useAppNavigation} from 'src/navigation/types';
import type {RootState} from 'src/redux';
import {selectStanding} from 'src/redux/standingSlice';

/** The site that the user walked out of during this shift, which the server no longer lists. */
export function selectLeftSite(state: RootState): NearbySite | null {
  const site = state.push.told.lastSite;
  if (!site || selectStanding(state)?.status !== 'outside') return null;
  return state.sites.listedIds.includes(site.siteId) ? null : site;
}

/** Their own calls are all that they may still see of it. */
export default function LeftSiteRow({site: {siteId, name}}: {site: NearbySite}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Row
      left={<IconTile name="log-out" />}
      title={name}
      subtitle={t`You have left. Tap to see your calls.`}
      onPress={() => navigation.navigate(SCREENS.LOG, {siteId})}
    />
  );
}
