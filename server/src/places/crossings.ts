import {type SelectQueryBuilder, sql} from 'kysely';

import type {Place} from '@jobsite/core/protocol';
import {distanceM} from '@jobsite/core/rules';

import type {Db} from '../db/storage';
import type {Tables} from '../db/tables';
import {cellOf} from './addresses';
import {isEssential, wordsOf} from './words';

const BETWEEN_STREETS = /[&@/]|\s(?:and|at|x|y|con|esq\.?|esquina)\s(?:con\s)?/i;
const LEAD_IN = /^\s*(?:(?:the )?(?:corner|intersection) of|esquina de)\s/i;
const MOST_HOUSES = 1500;
/** Streets whose nearest houses are further apart than this are not known to meet. */
const WIDEST_GAP_M = 400;

/** The two sides of "Main St & 5th Ave, Boise". The town stays with the second. */
export function splitCrossing(text: string): [string, string] | null {
  const sides = text.replace(LEAD_IN, '').split(BETWEEN_STREETS);
  return sides.length === 2 ? (sides as [string, string]) : null;
}

const nameOf = (street: Place): string => street.label.split(',')[0]!;

/** A house's key starts with its number, so this reads through the index of the streets' cells. */
function housesOn(db: Db, streets: Place[]): SelectQueryBuilder<Tables, 'addresses', Place> {
  const names = [...new Set(streets.map(nameOf))];
  return db
    .selectFrom('addresses')
    .select(['label', 'lat', 'lng'])
    .where('cell', 'in', [...new Set(streets.map(({lat, lng}) => cellOf(lat, lng)))])
    .where('key', 'like', `% ${wordsOf(names[0]!).filter(isEssential).join(' ')}%`)
    .where(({or, eb}) => or(names.map(name => eb('label', 'like', `% ${name}%`))))
    .limit(MOST_HOUSES);
}

/** Halfway between the two streets' nearest houses. Each street is given as its stretches. */
export async function findCrossing(db: Db, first: Place[], second: Place[]): Promise<Place | null> {
  if (!first[0] || !second[0] || nameOf(first[0]) === nameOf(second[0])) return null;
  const nearest = await db
    .selectFrom([housesOn(db, first).as('a'), housesOn(db, second).as('b')])
    .select(['a.lat', 'a.lng', 'b.lat as otherLat', 'b.lng as otherLng'])
    .orderBy(sql`abs(a.lat - b.lat) + abs(a.lng - b.lng)`)
    .limit(1)
    .executeTakeFirst();
  if (!nearest) return null;
  const {lat, lng, otherLat, otherLng} = nearest;
  if (distanceM(nearest, {lat: otherLat, lng: otherLng}) > WIDEST_GAP_M) return null;
  return {
    label: `${nameOf(first[0])} & ${second[0].label}`,
    lat: (lat + otherLat) / 2,
    lng: (lng + otherLng) / 2,
    rough: true,
  };
}
