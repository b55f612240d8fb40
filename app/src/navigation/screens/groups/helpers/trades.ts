import type {Member} from '@jobsite/core/protocol';
import {tradeKey} from '@jobsite/core/rules';
import {commonTrades} from 'src/constants';

export interface TradeCount {
  trade: string;
  count: number;
}

/** People type their own trades, so a large crew has hundreds. */
const MOST_TYPED = 20;

/** The leading trade, the crew's commonest, then listed ones that a group may wait for. */
export function tradesOf(people: readonly Member[], leading: string | null): TradeCount[] {
  const counts = new Map<string, TradeCount>();
  const entryOf = (trade: string): TradeCount => {
    const key = tradeKey(trade);
    if (!counts.has(key)) counts.set(key, {trade, count: 0});
    return counts.get(key)!;
  };
  const first = leading && entryOf(leading);
  const listed = commonTrades().map(entryOf);
  for (const {trade} of people) if (trade) entryOf(trade).count += 1;
  return [...counts.values()]
    .sort((a, b) => Number(b === first) - Number(a === first) || b.count - a.count)
    .filter((entry, rank) => rank < MOST_TYPED || listed.includes(entry));
}
