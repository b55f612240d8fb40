import {type MessageDescriptor, i18n} from '@lingui/core';
import {msg} from '@lingui/core/macro';

import {type ListedTrade, listedTrade, tradeKey} from '@jobsite/core/rules';

import {COLORS} from './theme';

/** Each carries white text at AA. None is red or magenta: red on a pin means pending. */
export const PALETTE = {
  Ochre: '#946200',
  Blue: '#1560C4',
  Brown: '#74502F',
  Violet: '#6842C2',
  Green: '#21753A',
  Teal: '#08737F',
  Olive: '#5F6B12',
  Navy: '#2A3B7A',
} as const;

/** The trades that a profile offers. The pattern gives a kindred trade the same colour. */
const TRADES: Record<ListedTrade, {name: MessageDescriptor; kin: RegExp; colour: string}> = {
  electrical: {name: msg`Electrical`, kin: /electri|spark/, colour: PALETTE.Ochre},
  plumbing: {name: msg`Plumbing`, kin: /plumb|pipe|plomer|tuber/, colour: PALETTE.Blue},
  framing: {name: msg`Framing`, kin: /fram|carp[ei]nt/, colour: PALETTE.Teal},
  drywall: {name: msg`Drywall`, kin: /dry ?wall|plaster|yes[eo]/, colour: PALETTE.Violet},
  roofing: {name: msg`Roofing`, kin: /roof|tech[aeo]/, colour: PALETTE.Green},
  concrete: {name: msg`Concrete`, kin: /concret|mason|albanil/, colour: PALETTE.Brown},
  traffic: {name: msg`Traffic`, kin: /traff?ic|flag|spotter|bander/, colour: PALETTE.Olive},
  general: {name: msg`General`, kin: /general|labou?r|ayudante/, colour: PALETTE.Navy},
};

/** The listed trades, in the user's language. */
export const commonTrades = (): string[] => Object.values(TRADES).map(({name}) => i18n._(name));

/** A trade for showing: as it was typed, unless it is a listed one in the other language. */
export function tradeName(trade: string | null | undefined): string {
  if (!trade) return '';
  const listed = listedTrade(trade);
  return listed && !i18n.locale.startsWith(listed.language)
    ? i18n._(TRADES[listed.key].name)
    : trade;
}

/** The same trade has the same colour on every phone, listed or not. */
export function tradeColour(trade: string | null | undefined): string {
  if (!trade) return COLORS.slate;
  const key = tradeKey(trade);
  const trades = Object.values(TRADES);
  const letterSum = [...key].reduce((sum, char) => sum + char.charCodeAt(0), 0);
  return (trades.find(({kin}) => kin.test(key)) ?? trades[letterSum % trades.length]!).colour;
}
