import {t} from '@lingui/core/macro';
import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {AppText} from 'src/components';
import {COLORS, SPACING} from 'src/constants';
import PendingList from 'src/navigation/screens/crew/components/PendingList';
import {useWaiting} from 'src/navigation/screens/crew/hooks/useWaiting';

import {useScene} from '../../contexts';
import RecentCalls from '../RecentCalls';
import Panel from './Panel';

/** Who waits for a foreman, over the recent calls. */
export default function ActivityColumn({width}: {width: number}): ReactElement {
  const {site, map} = useScene();
  const waiting = useWaiting();
  return (
    <View style={[styles.column, {width}]}>
      {site.role === 'foreman' && (
        <Panel
          title={t`Pending`}
          badge={waiting.length}
          style={[styles.pending, waiting.length > 0 && styles.larger]}>
          {waiting.length > 0 ? (
            <PendingList compact map={map} waiting={waiting} />
          ) : (
            <AppText variant="quiet" style={styles.nobody}>
              {t`Nobody is waiting`}
            </AppText>
          )}
        </Panel>
      )}
      <Panel title={t`Recent calls`} style={styles.calls}>
        <ScrollView>
          <RecentCalls />
        </ScrollView>
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {borderLeftWidth: 1, borderColor: COLORS.hairline},
  pending: {borderBottomWidth: 1, borderColor: COLORS.hairline},
  larger: {flex: 2},
  nobody: {paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gutter},
  calls: {flex: 1},
});
