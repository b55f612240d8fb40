import {t} from '@lingui/core/macro';
import type {ReactElement} from 'react';

import {Banner} from 'src/components';
import InviteSheet from 'src/components/invite/InviteSheet';
import {useSheetHost} from 'src/contexts/SheetHost';
import {tokenNeed} from 'src/helpers/tokens';

import {useScene} from '../contexts';
import {mainSiteOf} from '../helpers/sites';

/** A foreman's next step on an empty map, once the site has tokens. */
export default function NoCrewBanner(): ReactElement | null {
  const {site, map} = useScene();
  const {present, dismiss} = useSheetHost();
  const isReady = site.role === 'foreman' && site.status === 'live' && !tokenNeed(site);
  const hasHadCrew = site.usedToday > 0 || map.members.some(({userId}) => userId !== site.ownerId);
  if (!isReady || hasHadCrew) return null;
  const invite = (): void => present(<InviteSheet site={mainSiteOf(map)} onClose={dismiss} />);
  return (
    <Banner
      message={t`Nobody has walked in yet.`}
      action={{title: t`Invite crew`, onPress: invite}}
    />
  );
}
