/**
 * What the listed trades are called in English and Spanish, in lower case and without accents.
 * Only names for the very same trade belong here, because a trade group takes in all of them.
 */
const TRADE_SPELLINGS = {
  electrical: {
    en: ['electrical', 'electric', 'electrician', 'sparky'],
    es: ['electricidad', 'electricista', 'electrico', 'electrica'],
  },
  plumbing: {
    en: ['plumbing', 'plumber'],
    es: ['plomeria', 'plomero', 'plomera', 'fontaneria', 'fontanero', 'fontanera'],
  },
  framing: {en: ['framing', 'framer'], es: ['estructura', 'armazon', 'fremero', 'freimero']},
  drywall: {
    en: ['drywall', 'dry wall', 'drywaller', 'sheetrock'],
    es: ['tablaroca', 'tablarroca', 'tablaroquero', 'tablarroquero', 'chirroquero'],
  },
  roofing: {en: ['roofing', 'roofer'], es: ['techos', 'techado', 'techador', 'techero', 'rufero']},
  concrete: {en: ['concrete'], es: ['concreto', 'concretero', 'hormigon']},
  traffic: {
    en: ['traffic', 'traffic control', 'flagger'],
    es: ['trafico', 'transito', 'banderero', 'banderera'],
  },
  general: {
    en: ['general', 'general labor', 'general labour', 'laborer', 'labourer'],
    es: ['ayudante general', 'peon'],
  },
} satisfies Record<string, {en: string[]; es: string[]}>;

export type ListedTrade = keyof typeof TRADE_SPELLINGS;

const LISTED = new Map(
  Object.entries(TRADE_SPELLINGS).flatMap(([key, byLanguage]) =>
    Object.entries(byLanguage).flatMap(([language, spellings]) =>
      spellings.map(spelling => [spelling, {key: key as ListedTrade, language}] as const),
    ),
  ),
);

const plainSpelling = (trade: string): string =>
  trade
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();

/** Which listed trade this names, if any, and in which language. */
export const listedTrade = (trade: string): {key: ListedTrade; language: string} | undefined =>
  LISTED.get(plainSpelling(trade));

/** One spelling for each trade, so that two can be compared: "Plomero" and "Plumbing" are one. */
export function tradeKey(trade: string): string {
  const spelling = plainSpelling(trade);
  return LISTED.get(spelling)?.key ?? spelling;
}
