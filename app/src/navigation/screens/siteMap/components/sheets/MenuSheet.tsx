import {t} from '@lingui/core/macro';
import type {ReactElement} from 'react';

import {Badge, Section, Sheet} from 'src/components';
import InviteSheet from 'src/components/invite/InviteSheet';
import {SCREENS} from 'src/constants';
import {useSheetHost} from 'src/contexts/SheetHost';
import {useWaiting} from 'src/navigation/screens/crew/hooks/useWaiting';
import {useAdditions} from 'src/navigation/screens/groups/hooks/useAdditions';
import MoveSiteSheet from 'src/navigation/screens/siteForm/MoveSiteSheet';
import {useAppNavigation} from 'src/navigation/types';
import {useAppSelector} from 'src/redux';
import {selectOwnsSite} from 'src/redux/sitesSlice';

import {useScene} from '../../contexts';
import {mainSiteOf} from '../../helpers/sites';
import {useInsider} from '../../hooks/useInsider';
import CallsSheet from './CallsSheet';
import CrewSheet from './CrewSheet';
import MenuRow from './MenuRow';

export default function MenuSheet(): ReactElement {
  const {site, map} = useScene();
  const {present, dismiss} = useSheetHost();
  const {navigate} = useAppNavigation();
  const waiting = useWaiting();
  const additions = useAdditions();
  const insider = useInsider(site);
  const siteId = site.id;
  const foreman = site.role === 'foreman';
  const owner = useAppSelector(state => selectOwnsSite(state, siteId));
  const archived = site.status === 'archived';
  const leaving = (go: () => void) => (): void => {
    dismiss();
    go();
  };
  return (
    <Sheet flush title={t`Site menu`} onClose={dismiss}>
      {foreman && (
        <MenuRow
          icon="user-plus"
          title={t`Pending`}
          right={<Badge count={waiting.length} />}
          onPress={leaving(() => navigate(SCREENS.PENDING, {siteId}))}
        />
      )}
      <MenuRow icon="user" title={t`Crew`} onPress={() => present(<CrewSheet />)} />
      <MenuRow
        icon="users"
        title={t`Groups`}
        right={<Badge count={additions.length} />}
        onPress={leaving(() => navigate(SCREENS.GROUPS, {siteId}))}
      />
      <MenuRow
        icon="rotate-ccw"
        title={t`Recent calls`}
        onPress={() => present(<CallsSheet onClose={dismiss} />)}
      />
      <MenuRow
        icon="list"
        title={t`Transmission log`}
        onPress={leaving(() => navigate(SCREENS.LOG, {siteId}))}
      />
      {foreman && <Section />}
      {insider && !archived && (
        <MenuRow
          icon="share-2"
          title={t`Invite crew`}
          onPress={() => present(<InviteSheet site={mainSiteOf(map)} onClose={dismiss} />)}
        />
      )}
      {owner && !archived && (
        <MenuRow
          icon="credit-card"
          title={t`Top up tokens`}
          onPress={leaving(() =>
            navigate(SCREENS.TABS, {screen: SCREENS.TOKENS, params: {siteId}}, {pop: true}),
          )}
        />
      )}
      {foreman && (
        <MenuRow
          icon="edit-2"
          title={t`Edit site`}
          onPress={leaving(() => navigate(SCREENS.SITE_FORM, {siteId}))}
        />
      )}
      {foreman && !archived && (
        <MenuRow
          icon="layers"
          title={t`Site plan and spots`}
          onPress={leaving(() => navigate(SCREENS.SITE_PLAN, {siteId}))}
        />
      )}
      {foreman && !archived && (
        <MenuRow
          icon="crosshair"
          title={t`Move the site to where I stand`}
          onPress={() => present(<MoveSiteSheet siteId={siteId} onClose={dismiss} />)}
        />
      )}
      {owner && !archived && (
        <MenuRow
          icon="flag"
          title={t`Add an Off Site`}
          onPress={leaving(() => navigate(SCREENS.SITE_FORM, {parentSiteId: map.mapId}))}
        />
      )}
    </Sheet>
  );
}
