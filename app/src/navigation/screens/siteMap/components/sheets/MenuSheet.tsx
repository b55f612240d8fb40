import type {ReactElement} from 'react';

import {Badge, Sheet} from 'src/components';
import {SCREENS} from 'src/constants';
import {useSheetHost} from 'src/contexts/SheetHost';
import {useAppNavigation} from 'src/navigation/types';
import {useAppSelector} from 'src/redux';

import {useScene} from '../../contexts';
import {pendingCountOf} from '../../helpers/sites';
import CallsSheet from './CallsSheet';
import MenuRow from './MenuRow';

export default function MenuSheet(): ReactElement {
  const {site, map} = useScene();
  const {present, dismiss} = useSheetHost();
  const {navigate} = useAppNavigation();
  const hasCalls = useAppSelector(state => state.radio.recentCalls.length > 0);
  const siteId = site.id;
  const foreman = site.role === 'foreman';
  const leaving = (go: () => void) => (): void => {
    dismiss();
    go();
  };
  return (
    <Sheet flush title="Site menu" onClose={dismiss}>
      {foreman && (
        <MenuRow
          icon="user-plus"
          title="Pending"
          right={<Badge count={pendingCountOf(map)} />}
          onPress={leaving(() => navigate(SCREENS.PENDING, {siteId}))}
        />
      )}
      <MenuRow
        icon="users"
        title="Groups"
        onPress={leaving(() => navigate(SCREENS.GROUPS, {siteId}))}
      />
      {hasCalls && (
        <MenuRow
          icon="rotate-ccw"
          title="Recent calls"
          onPress={() => present(<CallsSheet onClose={dismiss} />)}
        />
      )}
      <MenuRow
        icon="list"
        title="Transmission log"
        onPress={leaving(() => navigate(SCREENS.LOG, {siteId}))}
      />
      {foreman && (
        <>
          <MenuRow
            icon="credit-card"
            title="Top up tokens"
            onPress={leaving(() =>
              navigate(SCREENS.TABS, {screen: SCREENS.TOKENS, params: {siteId}}, {pop: true}),
            )}
          />
          <MenuRow
            icon="edit-2"
            title="Edit site"
            onPress={leaving(() => navigate(SCREENS.SITE_FORM, {siteId}))}
          />
        </>
      )}
      {foreman && site.status !== 'archived' && (
        <MenuRow
          icon="flag"
          title="Add an Off Site"
          onPress={leaving(() => navigate(SCREENS.SITE_FORM, {parentSiteId: map.mapId}))}
        />
      )}
    </Sheet>
  );
}
