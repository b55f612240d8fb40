import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {ErrorState, LoadingState} from 'src/components';
import {COLORS} from 'src/constants';
import {useSiteMap} from 'src/hooks/map/useSiteMap';
import type {ScreenProps} from 'src/navigation/types';
import {useAppSelector} from 'src/redux';
import {selectSite} from 'src/redux/sitesSlice';

import CrewMap from './components/CrewMap';
import StatusStrip from './components/StatusStrip';
import TalkBar from './components/TalkBar';
import TargetRow from './components/TargetRow';
import TopBar from './components/TopBar';
import MapSheets from './components/sheets/MapSheets';
import {useMapScreen} from './hooks/useMapScreen';

export default function SiteMapScreen({route}: ScreenProps<'SiteMap'>): ReactElement {
  const {siteId} = route.params;
  const insets = useSafeAreaInsets();
  const {map, error, reload} = useSiteMap(siteId);
  const listed = useAppSelector(state => selectSite(state, siteId));
  const site = map?.sites.find(({id}) => id === siteId) ?? listed;
  const {sheet, openSheet, frame, showOnMap} = useMapScreen(site);

  return (
    <View
      role="main"
      style={[styles.screen, {paddingTop: insets.top, paddingBottom: insets.bottom}]}>
      <TopBar site={site} map={map} onMenu={() => openSheet({kind: 'menu'})} />
      {map && site ? (
        <>
          <StatusStrip site={site} map={map} error={error} />
          <CrewMap site={site} map={map} frame={frame} onShow={showOnMap} onOpen={openSheet} />
          <TargetRow site={site} map={map} onOpen={openSheet} />
          <TalkBar site={site} map={map} />
          {sheet && (
            <MapSheets sheet={sheet} site={site} map={map} onShow={showOnMap} onOpen={openSheet} />
          )}
        </>
      ) : error ? (
        <ErrorState message={error} onRetry={reload} />
      ) : (
        <LoadingState />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: COLORS.white},
});
