import {i18n} from '@lingui/core';
import {t} from '@lingui/core/macro';
import {type ReactElement, useMemo} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import type {Member} from '@jobsite/core/protocol';
import {tradeKey} from '@jobsite/core/rules';
import {AppText, Chip} from 'src/components';
import {SPACING, tradeColour, tradeName} from 'src/constants';

import {tradesOf} from '../helpers/trades';

interface Props {
  people: Member[];
  /** The group's trade as it is stored, which leads the row so that it is in view. */
  saved: string | null;
  value: string | null;
  onChange: (trade: string | null) => void;
}

export default function TradeChoice({people, saved, value, onChange}: Props): ReactElement {
  const trades = useMemo(() => tradesOf(people, saved), [people, saved]);
  const label = t`Take in a whole trade`;
  return (
    <View>
      <AppText variant="label">{label}</AppText>
      <ScrollView horizontal keyboardShouldPersistTaps="handled" style={styles.scroller}>
        <View role="radiogroup" aria-label={label} style={styles.chips}>
          <Chip label={t`No trade`} selected={!value} onPress={() => onChange(null)} />
          {trades.map(({trade, count}) => (
            <Chip
              key={trade}
              dot={tradeColour(trade)}
              label={count > 0 ? `${tradeName(trade)} · ${i18n.number(count)}` : tradeName(trade)}
              selected={!!value && tradeKey(value) === tradeKey(trade)}
              onPress={() => onChange(trade)}
            />
          ))}
        </View>
      </ScrollView>
      {value ? (
        <AppText variant="quiet">
          {t`Everyone approved with this trade belongs, now or later. You are shown each new one. Untick anyone to leave them out.`}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  scroller: {marginHorizontal: -SPACING.gutter},
  chips: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
  },
});
