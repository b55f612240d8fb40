import type {Place} from '@jobsite/core/protocol';
import {type Point, distanceM} from '@jobsite/core/rules';

import type {Db} from '../db/storage';
import {searchAddresses} from './addresses';
import {parseCoordinates} from './coordinates';
import {findCrossing, splitCrossing} from './crossings';
import {readMapLink} from './mapLinks';
import {readPlusCode} from './plusCodes';
import {type Candidate, matchCount, rank} from './ranking';
import {TOWN_REACH_M, type Towns} from './towns';
import {isEssential, plainWords, shorten, wordsOf} from './words';

interface Indexes {
  towns: Towns;
  db: Db;
}

const MOST_WORDS = 24;
const MOST_RESULTS = 8;
/** Puts an address's town above larger ones that merely share a word with its street. */
const ABOVE_NAMESAKES = 10;
/** No key holds a flat's or a lot's number, or the last four digits of a ZIP+4 code. */
const FINER_THAN_A_BUILDING =
  /(?:\b(?:apt|unit|suite)\b[.\s#]*|#\s*)[a-z]?\d*[a-z]?\b|\b(?:lot|lote|bldg|ste)\b[.\s#]*\d+[a-z]?\b|(?<=\b\d{5})-\d{4}\b/gi;
/** "D.C." and "N.L.", but not the initials in "J.F. Kennedy Blvd". */
const DOTTED_REGION = /\b[a-z](?:\.[a-z]){1,2}\.?(?= ?(?:[,\d]|$))/gi;
const BRITISH_POSTCODE = /\b[a-z]{1,2}\d[a-z\d]? \d[a-z]{2}\s*$/i;
const NUMBER_RANGE = /\b(\d{1,6}) ?[-–/&] ?\d{1,6}\b/;

const isIn = (town: Point, address: Point): boolean => distanceM(town, address) < TOWN_REACH_M;

const placeAt = ({lat, lng}: Point): Place => ({
  label: `${lat.toFixed(5)}, ${lng.toFixed(5)}`,
  lat,
  lng,
});

/** Coordinates, a link's pin and a plus code give exactly one place, labelled with its coordinates. */
export async function searchPlaces(indexes: Indexes, text: string, near?: Point): Promise<Place[]> {
  const link = readMapLink(text);
  if (!link || /plus\.codes\//.test(text)) return searchText(indexes, text, near);
  const {pin, view, words} = link;
  if (pin) return [placeAt(pin)];
  const found = await searchText(indexes, words, view ?? near);
  if (!view) return found;
  const exact = found.filter(place => !place.rough && isIn(view, place));
  return exact.length > 0 ? exact : [{...placeAt(view), rough: true}];
}

async function searchText(indexes: Indexes, text: string, near?: Point): Promise<Place[]> {
  const point = parseCoordinates(text);
  if (point) return [placeAt(point)];

  const plusCode = readPlusCode(text);
  if (plusCode) {
    const {locality, pointNear} = plusCode;
    const coded = pointNear(locality ? (await searchWords(indexes, locality, near))[0] : near);
    return coded ? [placeAt(coded)] : [];
  }

  const crossing = await searchCrossing(indexes, text, near);
  if (crossing) return [crossing];

  const found = await searchWords(indexes, text, near);
  // "37-12" is one house in Queens. Elsewhere it is a range, which its first house stands for.
  const range = NUMBER_RANGE.exec(text)?.[0];
  if (!range || found[0]?.label.includes(range)) return found;
  return searchWords(indexes, text.replace(NUMBER_RANGE, '$1'), near);
}

async function searchCrossing(indexes: Indexes, text: string, near?: Point): Promise<Place | null> {
  const sides = splitCrossing(text);
  if (!sides) return null;

  async function streetsOf(side: string, around?: Point): Promise<Place[]> {
    const {typed, addresses} = await candidatesFor(indexes, side, around ?? near);
    const streets = addresses.filter(one => one.rough && (!around || isIn(around, one)));
    const most = Math.max(...streets.map(street => matchCount(street, typed)));
    const best = streets.filter(street => matchCount(street, typed) > most - 0.5);
    return rank(best, typed, around ?? near);
  }

  const second = await streetsOf(sides[1]);
  const [centre] = second;
  if (!centre) return null;
  const stretches = second.filter(street => isIn(centre, street));
  return findCrossing(indexes.db, await streetsOf(sides[0], centre), stretches);
}

async function searchWords(indexes: Indexes, text: string, near?: Point): Promise<Place[]> {
  const {typed, towns, addresses} = await candidatesFor(indexes, text, near);
  return rank([...addresses, ...towns], typed, near).slice(0, MOST_RESULTS);
}

async function candidatesFor(
  {towns, db}: Indexes,
  text: string,
  near?: Point,
): Promise<{typed: string[]; towns: Candidate[]; addresses: Candidate[]}> {
  const parts = text
    .replace(FINER_THAN_A_BUILDING, ' ')
    .replace(DOTTED_REGION, letters => letters.replaceAll('.', ''))
    .replace(BRITISH_POSTCODE, '$&, UK')
    .split(/[,;\n]/)
    .map(plainWords);
  // An address ends with what matters, after any firm or note.
  const typed = parts.flat().slice(-MOST_WORDS);
  if (typed.join('').length < 2) return {typed, towns: [], addresses: []};
  const hasStreetWord = !typed.slice(1).map(shorten).every(isEssential);
  // In "12345 Main St" the number is no postcode.
  const named = hasStreetWord && /^\d/.test(typed[0]!) ? [] : await towns.search(typed, near);
  // "New York" is no street in York.
  const mayBeAddress = hasStreetWord || /\d/.test(text) || named.length === 0 || parts.length > 2;
  const containing = mayBeAddress ? await towns.endingAddress(typed, parts.slice(1)) : [];
  const foci = [...rank(containing, typed, near).slice(0, 1), ...(near ? [near] : [])];

  const names = typed.map(shorten).filter(word => isEssential(word) && !/\d/.test(word));
  const endsInPostcode = /^\d{5}$/.test(typed.at(-1)!);
  // The same number and street in some other town is worse than no answer.
  function isWhereAsked(address: Candidate): boolean {
    if (containing.length === 0 || address.surroundings) return true;
    // In "100 N Washington" what looked like a town is the street.
    const words = wordsOf(address.text);
    return endsInPostcode
      ? words.includes(typed.at(-1)!)
      : names.every(name => words.some(word => word.startsWith(name)));
  }

  const addresses = (await searchAddresses(db, typed, foci))
    .map(one => ({...one, surroundings: containing.find(town => isIn(town, one))?.text}))
    .filter(isWhereAsked);
  // Where no address is imported, its town still brings the map close.
  const fallback = containing
    .filter(town => addresses.length === 0 || addresses.some(one => isIn(town, one)))
    .map(town => ({...town, weight: town.weight + ABOVE_NAMESAKES}));
  return {typed, towns: [...named, ...fallback], addresses};
}
