import {t} from '@lingui/core/macro';
import type {ReactElement} from 'react';

import {EmptyState, ErrorState, Header, LoadingState, Screen} from 'src/components';
import ReconnectingBanner from 'src/components/indicators/ReconnectingBanner';
import TokenBanners from 'src/components/tokens/TokenBanners';
import {SheetHost} from 'src/contexts/SheetHost';
import {useSiteMap} from 'src/hooks/map/useSiteMap';
import type {ScreenProps} from 'src/navigation/types';

import PendingList from './components/PendingList';
import {useWaiting} from './hooks/useWaiting';

export default function PendingScreen({navigation, route}: ScreenProps<'Pending'>): ReactElement {
  const {siteId} = route.params;
  const {map, error, reload} = useSiteMap(siteId);
  const waiting = useWaiting();
  const site = map?.sites.find(({id}) => id === siteId);

  function content(): ReactElement {
    if (!map) return error ? <ErrorState message={error} onRetry={reload} /> : <LoadingState />;
    if (waiting.length > 0) return <PendingList map={map} waiting={waiting} />;
    return (
      <EmptyState
        icon="user-check"
        title={t`Nobody is waiting`}
        message={t`People who walk in appear here until you approve them.`}
        action={{title: t`Back to the map`, onPress: navigation.goBack}}
      />
    );
  }

  return (
    <Screen header={<Header back title={t`Pending`} subtitle={site?.name} />}>
      <ReconnectingBanner />
      {map && <TokenBanners sites={map.sites} openSiteId={siteId} />}
      <SheetHost>{content()}</SheetHost>
    </Screen>
  );
}
