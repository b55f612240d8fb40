import {i18n} from '@lingui/core';
import {t} from '@lingui/core/macro';
import {type ReactElement, useMemo} from 'react';

import type {Member} from '@jobsite/core/protocol';
import {tradeKey} from '@jobsite/core/rules';
import {ChipChoice} from 'src/components';
import {tradeColour, tradeName} from 'src/constants';

import {tradesOf} from '../helpers/trades';

interface Props {
  people: Member[];
  value: string | null;
  onChange: (trade: string | null) => void;
}

const NO_TRADE = '';

export default function TradeChoice({people, value, onChange}: Props): ReactElement {
  const trades = useMemo(() => tradesOf(people, value), [people, value]);
  const chosen = trades.find(({trade}) => value && tradeKey(trade) === tradeKey(value));
  return (
    <ChipChoice
      label={t`Take in a whole trade`}
      options={[
        {value: NO_TRADE, label: t`No trade`},
        ...trades.map(({trade, count}) => ({
          value: trade,
          label: count > 0 ? `${tradeName(trade)} · ${i18n.number(count)}` : tradeName(trade),
          dot: tradeColour(trade),
        })),
      ]}
      value={chosen?.trade ?? NO_TRADE}
      onChange={trade => onChange(trade || null)}
      hint={
        chosen &&
        t`Everyone approved with this trade belongs, now or later. You are shown each new one. Untick anyone to leave them out.`
      }
    />
  );
}
