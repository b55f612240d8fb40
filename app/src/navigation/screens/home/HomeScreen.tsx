import {t} from '@lingui/core/macro';
import {useFocusEffect} from '@react-navigation/native';
import {type ReactElement, useCallback} from 'react';

import {Button, ErrorState, Header, LoadingState, Screen} from 'src/components';
import LocationBanner from 'src/components/location/LocationBanner';
import StandingLine from 'src/components/standing/StandingLine';
import TokenBanners from 'src/components/tokens/TokenBanners';
import {SCREENS} from 'src/constants';
import type {TabProps} from 'src/navigation/types';
import {useAppDispatch, useAppSelector} from 'src/redux';
import {loadSites, selectSites} from 'src/redux/sitesSlice';

import LeftSiteRow, {selectLeftSite} from './components/LeftSiteRow';
import NoSites from './components/NoSites';
import OwnPhoto from './components/OwnPhoto';
import SiteRow from './components/SiteRow';
import {useDestination} from './useDestination';
import {useOpenOnShift} from './useOpenOnShift';

export default function HomeScreen({navigation}: TabProps<'Sites'>): ReactElement {
  const dispatch = useAppDispatch();
  const sites = useAppSelector(selectSites);
  const leftSite = useAppSelector(selectLeftSite);
  const isEmpty = sites.length === 0 && !leftSite;
  const {loaded, error} = useAppSelector(state => state.sites);
  const reload = useCallback(() => void dispatch(loadSites()), [dispatch]);
  useFocusEffect(reload);
  useOpenOnShift();
  useDestination();

  const createSite = (): void => navigation.navigate(SCREENS.SITE_FORM);

  function content(): ReactElement | ReactElement[] {
    if (!loaded) return error ? <ErrorState message={error} onRetry={reload} /> : <LoadingState />;
    if (isEmpty) return <NoSites />;
    return sites.map(site => (
      <SiteRow
        key={site.id}
        site={site}
        onPress={() => navigation.navigate(SCREENS.SITE_MAP, {siteId: site.id})}
      />
    ));
  }

  return (
    <Screen
      scroll
      header={<Header title={t`Sites`} right={<OwnPhoto />} />}
      footer={!isEmpty && <Button icon="plus" title={t`Create site`} onPress={createSite} />}>
      <LocationBanner />
      <TokenBanners sites={sites} />
      <StandingLine />
      {leftSite && <LeftSiteRow site={leftSite} />}
      {content()}
    </Screen>
  );
}
