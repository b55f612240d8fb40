import {createHash} from 'node:crypto';

import type {Place} from '@jobsite/core/protocol';
import type {Point} from '@jobsite/core/rules';

import type {Db} from '../db/storage';
import type {Tables} from '../db/tables';
import {getOrSet} from '../getOrSet';
import type {Address} from './addressFile';
import type {Candidate} from './ranking';
import {spellingsOf} from './spellings';
import {endOfRange, isEssential, longestStart, wordsOf} from './words';

export type AddressEntry = Tables['addresses'];

type Found = Omit<AddressEntry, 'cell'>;

const CANDIDATES = 40;
const HOUSE_NUMBER = /^\d{1,6}[a-z]?$/;
const MOST_NUMBERS = 2;
const CELLS_PER_DEGREE = 2;
/** Keeps a key, in any script, inside what PostgreSQL can index. */
const LONGEST_KEY = 200;

export const cellOf = (lat: number, lng: number): number =>
  Math.floor(lat * CELLS_PER_DEGREE) * 1000 + Math.floor(lng * CELLS_PER_DEGREE);

/** The four cells that meet nearest the point. */
function cellsAround({lat, lng}: Point): number[] {
  const half = 0.5 / CELLS_PER_DEGREE;
  return [-half, half].flatMap(north => [-half, half].map(east => cellOf(lat + north, lng + east)));
}

/** A street has an entry for each 10 km or so, and a house for each 1 km. */
function hashOf({label, lat, lng}: Place, kind: 'house' | 'street'): string {
  const spot = [lat, lng].map(degrees => degrees.toFixed(kind === 'house' ? 2 : 1));
  return createHash('sha1')
    .update([wordsOf(label), spot].join())
    .digest('base64url')
    .slice(0, 7);
}

/**
 * The entry for a house or, given no number, for its street. A key is the essential words, then a
 * hash that tells namesakes apart. So the same address in the same spot always has the same key.
 */
export function entryOf({number, street, town, region, postcode, lat, lng}: Address): AddressEntry {
  const label = [`${number} ${street}`, town, `${region} ${postcode}`]
    .map(part => part.trim())
    .filter(Boolean)
    .join(', ');
  const hash = hashOf({label, lat, lng}, number ? 'house' : 'street');
  // "Crescent Road" has no essential word, so its first has to serve.
  const name = wordsOf(street);
  const essentials = [
    ...wordsOf(number).filter(isEssential),
    ...(name.some(isEssential) ? name.filter(isEssential) : name.slice(0, 1)),
    ...wordsOf(`${town} ${region} ${postcode}`).filter(isEssential),
  ];
  const start = [...essentials.join(' ')].slice(0, LONGEST_KEY).join('');
  return {key: `${start} #${hash}`, cell: cellOf(lat, lng), label, lat, lng};
}

/** Reads a few short index ranges, so its cost does not depend on how many rows there are. */
async function startingWith(db: Db, start: string, foci: Point[]): Promise<Found[]> {
  const matching = db
    .selectFrom('addresses')
    .select(['key', 'label', 'lat', 'lng'])
    .where('key', '>=', start)
    .where('key', '<', endOfRange(start))
    .orderBy('key')
    .limit(CANDIDATES);
  const found = await matching.execute();
  if (found.length < CANDIDATES) return found;
  for (const cell of new Set(foci.flatMap(cellsAround))) {
    found.push(...(await matching.where('cell', '=', cell).execute()));
  }
  return found;
}

/** The words that a key may start with, and how few of them must match. */
function* attemptsFor(typed: string[]): Generator<[string[], number]> {
  function* onStreet(street: string[], number?: string): Generator<[string[], number]> {
    for (const words of spellingsOf(street)) {
      const names = [words.filter(isEssential)];
      if (words[0] && !isEssential(words[0])) names.push([words[0], ...names[0]!]);
      for (const name of names) yield number ? [[number, ...name], 2] : [name, 1];
    }
  }

  const numbersAt = [...typed.keys()].filter(at => HOUSE_NUMBER.test(typed[at]!));
  const [first] = numbersAt;
  if (first === undefined) return yield* onStreet(typed);
  // A firm or a note may come before the number.
  for (const at of numbersAt.slice(0, MOST_NUMBERS)) {
    yield* onStreet(typed.slice(at + 1), typed[at]);
    if (at === first) yield* onStreet(typed.slice(at + 1));
  }
  if (first > 0) {
    // The number leads the key, though much of the world writes it after the street.
    const street = typed.filter((_, at) => at !== first);
    yield* onStreet(street, typed[first]);
    yield* onStreet(street);
  }
  // "County Road 20" and "27 St" are streets' whole names.
  for (const [words] of onStreet(typed)) yield [words, /^\d+\D\D$/.test(words[0]!) ? 1 : 2];
}

/** The imported houses that match, and their streets, since a new site may have no number yet. */
export async function searchAddresses(
  db: Db,
  typed: string[],
  foci: Point[],
): Promise<Candidate[]> {
  const ranges = new Map<string, Promise<Found[]>>();
  const read = (start: string): Promise<Found[]> =>
    getOrSet(ranges, start, () => startingWith(db, start, foci));

  const found = new Map<string, Found>();
  for (const [words, fewest] of attemptsFor(typed)) {
    // Most spellings are in no file, which their first words show in one read.
    if (words.length > fewest && (await read(`${words.slice(0, fewest).join(' ')} `)).length === 0)
      continue;
    for (const entry of await longestStart(words, fewest, read)) found.set(entry.key, entry);
  }
  return [...found.values()].map(({key, ...place}) => ({
    ...place,
    rough: key.endsWith(hashOf(place, 'street')) || undefined,
    text: place.label,
    // Of two equal matches, the one with less besides is what was meant.
    weight: -place.label.length / 100,
  }));
}
