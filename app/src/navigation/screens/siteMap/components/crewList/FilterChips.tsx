import {i18n} from '@lingui/core';
import {t} from '@lingui/core/macro';
import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import type {Member} from '@jobsite/core/protocol';
import {Chip} from 'src/components';
import {SPACING} from 'src/constants';

import GloveChip from '../GloveChip';
import type {CrewFilter} from './filters';

interface Props {
  filters: CrewFilter[];
  people: Member[];
  chosen: CrewFilter;
  onChoose: (filter: CrewFilter) => void;
  /** A mouse cannot swipe a row sideways. */
  wrap: boolean;
}

export default function FilterChips({
  filters,
  people,
  chosen,
  onChoose,
  wrap,
}: Props): ReactElement {
  const FilterChip = wrap ? Chip : GloveChip;
  const chips = (
    <View
      role="radiogroup"
      aria-label={t`Filter the crew`}
      style={[styles.row, wrap && styles.wrapped]}>
      {filters.map(filter => {
        const [label, count] = [i18n._(filter.label), people.filter(filter.keeps).length];
        return (
          <FilterChip
            key={filter.label.id}
            label={count > 0 ? `${label} · ${i18n.number(count)}` : label}
            selected={filter === chosen}
            style={styles.chip}
            onPress={() => onChoose(filter)}
          />
        );
      })}
    </View>
  );
  if (wrap) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}>
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: {flexGrow: 0, flexShrink: 0},
  row: {flexDirection: 'row', paddingHorizontal: SPACING.md},
  wrapped: {
    flexWrap: 'wrap',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
  },
  chip: {paddingHorizontal: SPACING.md},
});
