import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {COLORS} from 'src/constants';

import {usePanelWidth} from '../hooks/usePanelWidth';
import CrewMap from './CrewMap';
import StatusStrip from './StatusStrip';
import TalkBar from './TalkBar';
import TargetRow from './TargetRow';
import ActivityColumn from './panels/ActivityColumn';
import CrewColumn from './panels/CrewColumn';

/** The map and the talk button, with the lists beside them where there is room. */
export default function MapBody({error}: {error: string | null}): ReactElement {
  const panelWidth = usePanelWidth();
  return (
    <View style={[styles.columns, panelWidth !== null && styles.ruled]}>
      {panelWidth !== null && <CrewColumn width={panelWidth} />}
      <View style={styles.radio}>
        <StatusStrip error={error} />
        <CrewMap />
        <TargetRow withSearch={panelWidth === null} />
        <TalkBar />
      </View>
      {panelWidth !== null && <ActivityColumn width={panelWidth} />}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: {flex: 1, flexDirection: 'row'},
  ruled: {borderTopWidth: 1, borderColor: COLORS.hairline},
  radio: {flex: 1},
});
