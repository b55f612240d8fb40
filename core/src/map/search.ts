import type {Member} from '../protocol';

const fold = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();

/** Those whose name or trade holds every typed word, whatever its case or accents. */
export function searchPeople<Who extends Pick<Member, 'displayName' | 'trade'>>(
  people: Who[],
  query: string,
): Who[] {
  const words = fold(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return people;
  return people.filter(({displayName, trade}) => {
    const text = fold(`${displayName} ${trade ?? ''}`);
    return words.every(word => text.includes(word));
  });
}
