import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {ErrorState, LoadingState} from 'src/components';
import RadioBar from 'src/components/calls/RadioBar';
import {COLORS} from 'src/constants';
import {useSiteMap} from 'src/hooks/map/useSiteMap';
import type {ScreenProps} from 'src/navigation/types';
import {useAppSelector} from 'src/redux';
import {selectSite} from 'src/redux/sitesSlice';

import MapBody from './components/MapBody';
import TopBar from './components/TopBar';
import TopButtons from './components/TopButtons';
import {MapScreenProvider} from './contexts';

export default function SiteMapScreen({route}: ScreenProps<'SiteMap'>): ReactElement {
  const {siteId} = route.params;
  const insets = useSafeAreaInsets();
  const {map, error, reload} = useSiteMap(siteId);
  const listed = useAppSelector(state => selectSite(state, siteId));
  const site = map?.sites.find(({id}) => id === siteId) ?? listed;

  return (
    <View
      role="main"
      style={[styles.screen, {paddingTop: insets.top, paddingBottom: insets.bottom}]}>
      {map && site ? (
        <MapScreenProvider key={siteId} site={site} map={map}>
          <TopBar site={site}>
            <TopButtons />
          </TopBar>
          <MapBody error={error} />
        </MapScreenProvider>
      ) : (
        <>
          <TopBar site={site} />
          {error ? <ErrorState message={error} onRetry={reload} /> : <LoadingState />}
          {error && <RadioBar />}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: COLORS.white},
});
