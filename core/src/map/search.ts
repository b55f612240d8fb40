import ascii from 'fold-to-ascii';

import type {Member} from '../protocol';

type Named = Pick<Member, 'displayName'>;

/** As a plain keyboard types it. Decomposing first takes the accents off Greek and Cyrillic too. */
const fold = (text: string): string =>
  ascii
    .foldMaintaining(text.normalize('NFD'))
    .replace(/[\u0300-\u036f'ʻʼ]/g, '')
    .toLowerCase();

/** Those whose text holds every typed word, whatever its case, accents or special letters. */
export function searchPeople<Who extends Pick<Member, 'displayName' | 'trade'>>(
  people: Who[],
  query: string,
  textOf = ({displayName, trade}: Who): string => `${displayName} ${trade ?? ''}`,
): Who[] {
  const words = fold(query)
    .split(/[\s,.-]+/)
    .filter(Boolean);
  if (words.length === 0) return people;
  const [leading, others]: [Who[], Who[]] = [[], []];
  for (const person of people) {
    const text = fold(textOf(person));
    if (!words.every(word => text.includes(word))) continue;
    // "ric" is Ricardo before it is Eric and every electrician.
    (` ${fold(person.displayName)}`.includes(` ${words[0]}`) ? leading : others).push(person);
  }
  return [...leading, ...others];
}

/** By plain letters, so that Łukasz is under L and Østby under O in every language. */
export const sortByName = <Who extends Named>(people: readonly Who[]): Who[] =>
  people
    .map(person => ({person, key: fold(person.displayName)}))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({person}) => person);

/** A run of names, labelled like a dictionary's page: from "Jose M" to "Luis". */
export interface NameRange<Who> {
  from: string;
  to: string;
  people: Who[];
}

/** As many faces, and as many ranges, as a phone shows at once. */
export const RANGE_SIZE = 20;
export const MOST_RANGES = 20;
/** The rest are spare, so that a range can end early between two letters, not among the Joses. */
const FULL_RANGES = 15;

/** Cuts a list sorted by name into a screenful of ranges. Up to 300, each is a screenful too. */
export function nameRanges<Who extends Named>(sorted: readonly Who[]): NameRange<Who>[] {
  const keys = sorted.map(({displayName}) => [...fold(displayName)]);
  /** How many letters tell the name at this index from the one before it. */
  const lettersAt = (index: number): number => {
    const [before = [], after = []] = [keys[index - 1], keys[index]];
    const differs = after.findIndex((letter, at) => letter !== before[at]);
    return 1 + (differs < 0 ? after.length : differs);
  };

  const size = Math.max(RANGE_SIZE, Math.ceil(keys.length / FULL_RANGES));
  const ranges: NameRange<Who>[] = [];
  for (let start = 0, end; start < keys.length; start = end) {
    const roomAfter = (MOST_RANGES - ranges.length - 1) * size;
    const earliest = Math.max(start + size / 2, keys.length - roomAfter);
    end = Math.min(start + size, keys.length);
    for (let cut = end - 1; cut >= earliest; cut--) {
      if (lettersAt(cut) < lettersAt(end)) end = cut;
    }
    const from = guideWord(keys[start]!, lettersAt(start));
    const to = guideWord(keys[end - 1]!, lettersAt(end));
    ranges.push({
      from,
      // "Jose O to Jose" would run backwards.
      to: from.startsWith(to) ? guideWord(keys[end - 1]!, from.length) : to,
      people: sorted.slice(start, end),
    });
  }
  return ranges;
}

/** The whole first name, and more where that does not tell it from the next range's. */
const guideWord = (key: string[], letters: number): string =>
  key
    .slice(0, Math.max(letters, [...key, ' '].indexOf(' ')))
    .join('')
    .trim()
    .replace(/(^| )./gu, start => start.toUpperCase());
