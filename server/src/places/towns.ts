import {Kysely, sql} from 'kysely';
import {createRequire} from 'node:module';

import type {Place} from '@jobsite/core/protocol';
import {type Point, distanceM} from '@jobsite/core/rules';

import {sqliteDialect} from '../db/sqliteDialect';
import type {Candidate} from './ranking';
import {endOfRange, longestStart, shorten, wordsOf} from './words';

export interface Town extends Omit<Place, 'rough'> {
  /** The name or postcode, as words that each end in a space. */
  key: string;
  /** The names of its state and country. */
  region: string;
  population: number;
}

const CANDIDATES = 60;
/** How many words from the end of an address its town may start. */
const TOWN_WORDS = 10;
export const TOWN_REACH_M = 40_000;
const ENDS_IN_STATE = /\b(?!uk)[a-z]{2}(?: usa| united states)?$/;
/** Russia and Japan have towns of these names, but an address means the countries. */
const COUNTRY_KEYS = ['uk ', 'usa '];

const keyOf = (words: string[]): string => `${words.join(' ')} `;

const withoutNumbers = (words: string[]): string[] =>
  words.filter(word => !/\d/.test(word)).map(shorten);

const candidateOf = ({key, region, population, label, lat, lng}: Town): Candidate => ({
  label,
  lat,
  lng,
  rough: true,
  text: `${key} ${region}`,
  weight: Math.log10(100 + population),
});

/** The bundled towns and postcodes, read from disk on a thread that starts with the first search. */
export class Towns {
  private index: Kysely<{towns: Town}> | undefined;

  /** The towns whose name starts the query. */
  async search(typed: string[], near?: Point): Promise<Candidate[]> {
    const last = typed.length - 1;
    const words = typed.map((word, at) => (at < last ? shorten(word) : word));
    const towns = await longestStart(words, 1, start => this.startingWith(start, near));
    return towns.map(candidateOf);
  }

  /** The towns that an address ends with. `parts` is what follows each of its commas. */
  async endingAddress(typed: string[], parts: string[][]): Promise<Candidate[]> {
    const named = await this.namedIn(typed, parts);
    const at = typed.findLastIndex(word => /^\d{5}$/.test(word));
    const [coded] = at > 0 ? await this.called([keyOf([typed[at]!])]) : [];
    if (!coded) return named.map(candidateOf);

    // Many countries' postcodes have five digits, and only those of the US are known here.
    const candidate = candidateOf({...coded, key: coded.label});
    const itsWords = wordsOf(candidate.text);
    const isAmerican =
      named.some(town => distanceM(town, coded) < TOWN_REACH_M) ||
      ((named.length === 0 || /^\d/.test(typed[0]!) || itsWords.includes(typed[at - 1]!)) &&
        typed.slice(at + 1).every(word => itsWords.includes(shorten(word))));
    return isAmerican ? [candidate] : named.map(candidateOf);
  }

  async close(): Promise<void> {
    await this.index?.destroy();
  }

  private open(): Kysely<{towns: Town}> {
    this.index ??= new Kysely({
      dialect: sqliteDialect({
        file: createRequire(import.meta.url).resolve('#towns'),
        readonly: true,
      }),
    });
    return this.index;
  }

  private called(keys: string[]): Promise<Town[]> {
    return this.open()
      .selectFrom('towns')
      .selectAll()
      .where('key', 'in', keys)
      .where('key', 'not in', COUNTRY_KEYS)
      .execute();
  }

  /** A whole name with nothing after it but its region, or else one that stands between commas. */
  private async namedIn(typed: string[], parts: string[][]): Promise<Town[]> {
    const words = withoutNumbers(typed.slice(1)).slice(-TOWN_WORDS);
    let ending: Town[] = [];
    for (let from = 0; from < words.length && ending.length === 0; from++) {
      const tail = words.slice(from);
      const names = tail.map((_, at) => keyOf(tail.slice(0, at + 1)));
      ending = (await this.called(names)).filter(({key, region}) => {
        const regionWords = region.split(' ').map(shorten);
        return tail.slice(names.indexOf(key) + 1).every(word => regionWords.includes(word));
      });
      if (ending.some(({key}) => key !== names.at(-1))) return ending;
    }
    // A namesake in another state is worse than no answer.
    if (/^\d/.test(typed[0]!) && ENDS_IN_STATE.test(words.join(' '))) return ending;
    // In "Guildford, Surrey" the last word is a county, though Canada has a town of that name.
    const between = parts.slice(-TOWN_WORDS).map(part => keyOf(withoutNumbers(part)));
    return [...ending, ...(await this.called(between))];
  }

  /** The best known and the nearest, since a short start matches thousands. */
  private async startingWith(start: string, near?: Point): Promise<Town[]> {
    const matching = this.open()
      .selectFrom('towns')
      .selectAll()
      .where('key', '>=', start)
      .where('key', '<', endOfRange(start))
      .limit(CANDIDATES);
    const known = await matching
      .orderBy(sql`key = ${`${start.trimEnd()} `}`, 'desc')
      .orderBy('population', 'desc')
      .execute();
    if (!near || known.length < CANDIDATES) return known;
    const nearest = matching.orderBy(sql`abs(lat - ${near.lat}) + abs(lng - ${near.lng})`);
    return [...known, ...(await nearest.execute())];
  }
}
