import {type ReactElement, useMemo} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {Chip} from 'src/components';
import {SPACING, tradeColour} from 'src/constants';

import {type Candidate, type TradeCrew, crewsByTrade} from '../helpers/candidates';

interface Props {
  people: Candidate[];
  onPick: (crew: TradeCrew) => void;
}

/** One tap adds a whole trade. */
export default function TradeShortcuts({people, onPick}: Props): ReactElement | null {
  const crews = useMemo(() => crewsByTrade(people), [people]);
  if (crews.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chips}>
      {crews.map(crew => (
        <Chip
          key={crew.trade}
          dot={tradeColour(crew.trade)}
          label={`Add ${crew.trade} · ${crew.userIds.length}`}
          onPress={() => onPick(crew)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: {gap: SPACING.sm, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.xs},
});
