import {Kysely, sql} from 'kysely';
import {createRequire} from 'node:module';

import type {Place} from '@jobsite/core/protocol';
import type {Point} from '@jobsite/core/rules';

import {sqliteDialect} from '../db/sqliteDialect';
import type {Candidate} from './ranking';
import {endOfRange, longestStart, shorten} from './words';

export interface Town extends Place {
  /** The name or postcode, as words that each end in a space. */
  key: string;
  /** The names of its state and country. */
  region: string;
  population: number;
}

const CANDIDATES = 60;
/** How many words from the end of an address its town may start. */
const TOWN_WORDS = 6;

const candidateOf = ({key, region, population, label, lat, lng}: Town): Candidate => ({
  label,
  lat,
  lng,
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

  /** The towns that an address ends with: a whole name, then nothing but its region and postcode. */
  async endingAddress(typed: string[]): Promise<Candidate[]> {
    const postcode = typed.slice(1).findLast(word => /^\d{5}$/.test(word));
    const byPostcode = postcode ? await this.search([postcode]) : [];
    if (byPostcode.length > 0) return byPostcode;

    const words = typed.filter((word, at) => at === 0 || !/\d/.test(word)).map(shorten);
    for (let from = Math.max(1, words.length - TOWN_WORDS); from < words.length; from++) {
      const tail = words.slice(from);
      const names = tail.map((_, at) => `${tail.slice(0, at + 1).join(' ')} `);
      const towns = await this.open()
        .selectFrom('towns')
        .selectAll()
        .where('key', 'in', names)
        .execute();
      const candidates = towns
        .filter(({key, region}) => {
          const regionWords = region.split(' ').map(shorten);
          return tail.slice(names.indexOf(key) + 1).every(word => regionWords.includes(word));
        })
        .map(candidateOf);
      if (candidates.length > 0) return candidates;
    }
    return [];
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
