import {t} from '@lingui/core/macro';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import {ErrorState, Header, LoadingState} from 'src/components';
import {COLORS} from 'src/constants';
import {SheetHost} from 'src/contexts/SheetHost';
import {useSiteMap} from 'src/hooks/map/useSiteMap';
import type {ScreenProps} from 'src/navigation/types';

import PlanEditor from './components/PlanEditor';

/** Where a foreman lays the job's plan and named spots under the pins. */
export default function SitePlanScreen({route}: ScreenProps<'SitePlan'>): ReactElement {
  const {siteId} = route.params;
  const {map, error, reload} = useSiteMap(siteId);
  const site = map?.sites.find(({id}) => id === siteId);
  return (
    <SafeAreaView role="main" style={styles.screen}>
      <Header back title={t`Site plan and spots`} subtitle={site?.name} />
      {map && site ? (
        <SheetHost>
          <PlanEditor site={site} map={map} />
        </SheetHost>
      ) : error ? (
        <ErrorState message={error} onRetry={reload} />
      ) : (
        <LoadingState />
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: COLORS.white},
});
