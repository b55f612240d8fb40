import type {Place} from '@jobsite/core/protocol';
import {type Point, distanceM} from '@jobsite/core/rules';

import type {Db} from '../db/storage';
import {searchAddresses} from './addresses';
import {parseCoordinates} from './coordinates';
import {type Candidate, rank} from './ranking';
import type {Towns} from './towns';
import {isEssential, plainWords, shorten, wordsOf} from './words';

const MOST_WORDS = 14;
const MOST_RESULTS = 8;
const TOWN_REACH_M = 40_000;
/** Puts an address's town above larger ones that merely share a word with its street. */
const ABOVE_NAMESAKES = 10;
/** No key holds a flat's number, or the last four digits of a ZIP+4 code. */
const FINER_THAN_A_BUILDING =
  /(?:\b(?:apt|unit|suite)\b[.\s#]*|#\s*)[a-z]?\d*[a-z]?\b|(?<=\b\d{5})-\d{4}\b/gi;

const isIn = (town: Point, address: Point): boolean => distanceM(town, address) < TOWN_REACH_M;

export async function searchPlaces(
  {towns, db}: {towns: Towns; db: Db},
  text: string,
  near?: Point,
): Promise<Place[]> {
  const point = parseCoordinates(text);
  if (point) return [{label: `${point.lat.toFixed(5)}, ${point.lng.toFixed(5)}`, ...point}];

  const typed = plainWords(text.replace(FINER_THAN_A_BUILDING, ' ')).slice(0, MOST_WORDS);
  if (typed.join('').length < 2) return [];
  const hasStreetWord = !typed.slice(1).map(shorten).every(isEssential);
  // In "12345 Main St" the number is no postcode.
  const named = hasStreetWord && /^\d/.test(typed[0]!) ? [] : await towns.search(typed, near);
  // "New York" is no street in York.
  const mayBeAddress = hasStreetWord || /\d/.test(text) || named.length === 0;
  const containing = mayBeAddress ? await towns.endingAddress(typed) : [];
  const foci = [...rank(containing, typed, near).slice(0, 1), ...(near ? [near] : [])];
  const addresses = await searchAddresses(db, typed, foci);

  const names = typed.map(shorten).filter(word => isEssential(word) && !/\d/.test(word));
  const endsInPostcode = /^\d{5}$/.test(typed.at(-1)!);
  // The same number and street in some other town is worse than no answer.
  function isWhereAsked(address: Candidate): boolean {
    if (containing.length === 0 || containing.some(town => isIn(town, address))) return true;
    // In "100 N Washington" what looked like a town is the street.
    const words = wordsOf(address.text);
    return endsInPostcode
      ? words.includes(typed.at(-1)!)
      : names.every(name => words.some(word => word.startsWith(name)));
  }

  const found = addresses.filter(isWhereAsked);
  // Where no address is imported, its town still brings the map close.
  const fallback = containing
    .filter(town => found.length === 0 || found.some(one => isIn(town, one)))
    .map(town => ({...town, weight: town.weight + ABOVE_NAMESAKES}));
  const candidates = [...named, ...found, ...fallback];
  return rank(candidates, typed, near).slice(0, MOST_RESULTS);
}
