import {createHash} from 'node:crypto';

import type {Place} from '@jobsite/core/protocol';
import type {Point} from '@jobsite/core/rules';

import type {Db} from '../db/storage';
import type {Tables} from '../db/tables';
import type {Address} from './addressFile';
import type {Candidate} from './ranking';
import {endOfRange, isEssential, longestStart, shorten, wordsOf} from './words';

export type AddressEntry = Tables['addresses'];

const CANDIDATES = 40;
const CELLS_PER_DEGREE = 2;
/** Keeps a key, in any script, inside what PostgreSQL can index. */
const LONGEST_KEY = 200;

const cellOf = (lat: number, lng: number): number =>
  Math.floor(lat * CELLS_PER_DEGREE) * 1000 + Math.floor(lng * CELLS_PER_DEGREE);

/** The four cells that meet nearest the point. */
function cellsAround({lat, lng}: Point): number[] {
  const half = 0.5 / CELLS_PER_DEGREE;
  return [-half, half].flatMap(north => [-half, half].map(east => cellOf(lat + north, lng + east)));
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
  const words = wordsOf(label);
  const spot = [lat, lng].map(degrees => degrees.toFixed(number ? 2 : 1));
  const hash = createHash('sha1').update([words, spot].join()).digest('base64url').slice(0, 7);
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
async function startingWith(db: Db, start: string, foci: Point[]): Promise<Place[]> {
  const matching = db
    .selectFrom('addresses')
    .select(['label', 'lat', 'lng'])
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

/** The imported houses that match, and their streets, since a new site may have no number yet. */
export async function searchAddresses(
  db: Db,
  typed: string[],
  foci: Point[],
): Promise<Candidate[]> {
  const words = typed.map(shorten);
  const numberAt = words.findIndex(word => /^\d{1,6}[a-z]?$/.test(word));
  const rest = words.filter((_, at) => at !== numberAt);
  const streets = [rest.filter(isEssential)];
  if (rest[0] && !isEssential(rest[0])) streets.push([rest[0], ...streets[0]!]);

  const attempts = streets.map((street): [string[], number] => [street, 1]);
  // The number leads the key, though much of the world writes it after the street.
  for (const street of numberAt < 0 ? [] : streets)
    attempts.push([[words[numberAt]!, ...street], 2]);
  // "County Road 20" is a street's whole name.
  if (numberAt > 0) attempts.push([words.filter(isEssential), 2]);

  const found: Place[] = [];
  for (const [attempt, fewest] of attempts) {
    found.push(...(await longestStart(attempt, fewest, start => startingWith(db, start, foci))));
  }
  // Of two equal matches, the one with less besides is what was meant.
  return found.map(place => ({
    ...place,
    text: place.label,
    weight: -place.label.length / 100,
  }));
}
