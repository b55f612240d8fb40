import {t} from '@lingui/core/macro';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {COLORS, SPACING} from 'src/constants';

import CrewList from '../crewList/CrewList';
import Panel from './Panel';

export default function CrewColumn({width}: {width: number}): ReactElement {
  return (
    <Panel title={t`Crew`} style={[styles.column, {width}]}>
      <CrewList />
    </Panel>
  );
}

const styles = StyleSheet.create({
  column: {paddingBottom: SPACING.md, borderRightWidth: 1, borderColor: COLORS.hairline},
});
