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

/** The trades that a profile offers. The pattern also knows "Electrician" and "sparky". */
export const TRADES = [
  {name: 'Electrical', pattern: /electri|spark/i, colour: PALETTE.Ochre},
  {name: 'Plumbing', pattern: /plumb|pipe/i, colour: PALETTE.Blue},
  {name: 'Framing', pattern: /fram|carpent/i, colour: PALETTE.Teal},
  {name: 'Drywall', pattern: /dry ?wall|plaster/i, colour: PALETTE.Violet},
  {name: 'Roofing', pattern: /roof/i, colour: PALETTE.Green},
  {name: 'Concrete', pattern: /concret|mason/i, colour: PALETTE.Brown},
  {name: 'Traffic', pattern: /traffic|flag|spotter/i, colour: PALETTE.Olive},
  {name: 'General', pattern: /general|labou?r/i, colour: PALETTE.Navy},
] as const;

/** The same trade has the same colour on every phone, listed or not. */
export function tradeColour(trade: string | null | undefined): string {
  if (!trade) return COLORS.slate;
  const letterSum = [...trade.toLowerCase()].reduce((sum, char) => sum + char.charCodeAt(0), 0);
  const listed = TRADES.find(({pattern}) => pattern.test(trade));
  return (listed ?? TRADES[letterSum % TRADES.length]!).colour;
}
