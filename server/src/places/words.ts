// Stored keys are made of these words, so a new spelling belongs in spellings.ts.

/** Each line is a short form, then its other spellings. */
const shortForms = (lines: string): [string, string][] =>
  lines.split(',').flatMap(line => {
    const spellings = line.trim().split(' ');
    return spellings.map((spelling): [string, string] => [spelling, spellings[0]!]);
  });

/** Words that people leave out of an address, so no key depends on them. */
const OPTIONAL = new Map(
  shortForms(`n north, s south, e east, w west, ne northeast, nw northwest, se southeast,
    sw southwest, st street saint str, ave avenue av, rd road, dr drive, ln lane, ct court,
    blvd boulevard, pl place, cir circle, ter terrace, trl trail, pkwy parkway, hwy highway,
    sq square, cres crescent, aly alley, way wy, cv cove, expy expressway, fwy freeway`),
);

const SHORT_FORMS = new Map([
  ...OPTIONAL,
  ...shortForms(`mt mount, ft fort, ste sainte, jr junior, 1st first, 2nd second, 3rd third,
    4th fourth, 5th fifth, 6th sixth, 7th seventh, 8th eighth, 9th ninth, 10th tenth`),
]);

/** Letters that Unicode does not split into a base and an accent. */
const PLAIN_LETTERS: Record<string, string> = {ß: 'ss', ø: 'o', æ: 'ae', ł: 'l', đ: 'd', ı: 'i'};

/** Lower-case words, without accents or punctuation. */
export function plainWords(text: string): string[] {
  return (
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\p{M}'‘’ʻ`]/gu, '')
      .replace(/[ßøæłđı]/g, letter => PLAIN_LETTERS[letter]!)
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

export const shorten = (word: string): string => SHORT_FORMS.get(word) ?? word;

/** One spelling for "Saint Mary's Road" and "st marys rd". */
export const wordsOf = (text: string): string[] => plainWords(text).map(shorten);

export const isEssential = (word: string): boolean => !OPTIONAL.has(word);

/** The longest start of `words` for which `find` finds anything, and what it found. */
export async function longestStart<Found>(
  words: string[],
  fewest: number,
  find: (start: string) => Promise<Found[]>,
): Promise<Found[]> {
  for (let count = words.length; count >= fewest; count--) {
    // Only the last word may be half typed.
    const found = await find(words.slice(0, count).join(' ') + (count < words.length ? ' ' : ''));
    if (found.length > 0) return found;
  }
  return [];
}

/** Sorts after every key that starts with `start`, in byte order. */
export const endOfRange = (start: string): string => `${start}\u{10ffff}`;
