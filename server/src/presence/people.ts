import {randomUUID} from 'node:crypto';

import {
  ABSENT,
  type Outcome,
  type Person,
  type Seat,
  type World,
  isOpen,
  mapIdOf,
  settle,
} from '@jobsite/core/rules';

import type {MembershipRow} from '../db/tables';
import type {Draft} from '../live/draft';
import type {State} from '../live/state';
import {chargeDayPass} from '../tokens/ledger';

export function personOf(state: State, userId: string): Person {
  const seats: Person['seats'] = {};
  for (const row of state.membershipsOfUser.get(userId)) seats[row.siteId] = row;
  return {presence: state.presences.get(userId) ?? ABSENT, seats};
}

export function saveSeat(draft: Draft, siteId: string, userId: string, seat: Seat): MembershipRow {
  const known = draft.state.membership(siteId, userId);
  if (known) return draft.put('memberships', {...known, ...seat});
  const main = draft.state.sites.get(mapIdOf(draft.state.sites.get(siteId)!))!;
  draft.put('sites', {...main, nextSlot: main.nextSlot + 1});
  const identity = {id: randomUUID(), siteId, mapId: main.id, userId, slot: main.nextSlot};
  return draft.put('memberships', {...seat, ...identity, firstSeq: draft.nextSeq()});
}

/** Runs one of core's rules on a person, and stores what it decided. */
export function applyRule<Result extends Outcome>(
  draft: Draft,
  userId: string,
  rule: (person: Person, world: World) => Result,
): Result {
  const {state, now} = draft;
  const before = personOf(state, userId);
  const result = rule(before, state.worldAt(now));
  const {presence, seats} = result.person;

  if (presence !== before.presence) draft.put('presences', {...presence, id: userId});
  if (seats !== before.seats) {
    for (const [siteId, seat] of Object.entries(seats)) {
      if (seat !== before.seats[siteId]) saveSeat(draft, siteId, userId, seat);
    }
  }
  if (result.charge) chargeDayPass(draft, result.charge.siteId, userId, result.charge.day);

  const site = state.sites.get(presence.activeSiteId ?? '');
  if (site?.tokenBalance === 0 && site.shortSince === null && seats[site.id]?.waitingSince) {
    draft.put('sites', {...site, shortSince: now});
  }
  return result;
}

const NOT_WAITING = Number.MAX_SAFE_INTEGER;

/** Settles a site's members after a change to the site. Tokens go to the longest wait first. */
export function settleSite(draft: Draft, siteId: string): void {
  const members = draft.state.membershipsOfSite
    .get(siteId)
    .filter(isOpen)
    .sort(
      (a, b) =>
        (a.waitingSince ?? NOT_WAITING) - (b.waitingSince ?? NOT_WAITING) || a.slot - b.slot,
    );
  for (const {userId} of members) applyRule(draft, userId, settle);
}
