// Stored keys spell a street as its file did. These are the spellings that name the same street.
import {shorten} from './words';

/** Counties' own short forms of a street's type. */
const COUNTY_FORMS = new Map([
  ['blvd', ['bl', 'blv', 'bv']],
  ['cir', ['ci', 'cr']],
  ['ter', ['te', 'terr']],
  ['trl', ['tr', 'tl']],
  ['pkwy', ['pw', 'pky', 'py']],
  ['hwy', ['hw', 'hy']],
  ['way', ['wa']],
  ['loop', ['lp']],
]);
const USUAL_FORMS = new Map(
  [...COUNTY_FORMS].flatMap(([usual, forms]) => forms.map(form => [form, usual] as const)),
);

const JOINED_OR_APART = /^(mc|mac)(\p{L}{2,})$/u;
const GERMAN_STREET = /^(\p{L}{3,}?)str(?:asse)?$/u;
const MOST_SPELLINGS = 8;

const ordinals = new Intl.PluralRules('en', {type: 'ordinal'});
const ORDINAL_ENDINGS: Record<string, string> = {one: 'st', two: 'nd', few: 'rd', other: 'th'};

/** One spelling for "27th Boulevard" and "27 BL", "McGraw" and "Mc Graw", "Kaistr." and "Kai Straße". */
export function evenSpelling(words: string[]): string[] {
  return words.map(shorten).flatMap(word => {
    if (word === 'strasse') return 'st';
    const german = GERMAN_STREET.exec(word);
    if (german) return [german[1]!, 'st'];
    return (
      JOINED_OR_APART.exec(word)?.slice(1) ??
      USUAL_FORMS.get(word) ??
      word.replace(/^(\d+)(?:st|nd|rd|th)$/, '$1')
    );
  });
}

/** The ways to write the start of some evenly spelled words, and how many words each takes up. */
function startsOf([word = '', next]: string[], german: boolean): [string[], number][] {
  const single = (spelling: string): [string[], number] => [[spelling], 1];
  if (next && /^ma?c$/.test(word)) return [[[word + next], 2], single(word)];
  if (next && /^\d{1,3}$/.test(word))
    return [word, word + ORDINAL_ENDINGS[ordinals.select(Number(word))]].map(single);
  if (german && next === 'st')
    return [[[`${word}strasse`], 2], [[`${word}str`], 2], [[word, 'strasse'], 2], single(word)];
  return [word, ...(COUNTY_FORMS.get(word) ?? [])].map(single);
}

/** How an address file may have written these words of a street, the typed way first. */
export function spellingsOf(typed: string[]): string[][] {
  const german = typed.some(word => /str(asse)?$/.test(word));
  const words = evenSpelling(typed);
  const spellingsFrom: string[][][] = [];
  for (let at = words.length - 1; at >= 0; at--) {
    spellingsFrom[at] = startsOf(words.slice(at), german)
      .flatMap(([start, length]) =>
        (spellingsFrom[at + length] ?? [[]]).map(rest => [...start, ...rest]),
      )
      .slice(0, MOST_SPELLINGS);
  }
  return [typed.map(shorten), ...(spellingsFrom[0] ?? [])];
}
