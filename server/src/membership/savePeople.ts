import {randomUUID} from 'node:crypto';

import {type Person, nextDeadline, placeIn} from '@jobsite/core/rules';

import {upsert} from '../db/bulk';
import type {CrewPlaceRow, MembershipRow, PresenceRow} from '../db/tables';
import type {Change} from '../rooms/change';
import {type Account, crewMemberOf} from '../rooms/readAccounts';

function takeSlot(change: Change, jobId: string): number {
  const main = change.site(jobId);
  change.putSite({...main, nextSlot: main.nextSlot + 1});
  return main.nextSlot;
}

function announce(change: Change, before: Account, account: Account, {events}: Person): void {
  const userId = account.person.id;
  change.tellUser(userId, {type: 'AccountChanged', account, events});
  const told = events.filter(({isPrivate}) => !isPrivate);
  for (const [jobId, jobEvents] of Map.groupBy(told, event => event.jobId)) {
    const member = crewMemberOf(account, jobId);
    // A job that they joined and left within one change never learns of them.
    if (member || placeIn(before.person, jobId).listed) {
      change.tellJob(jobId, {type: 'MemberChanged', userId, events: jobEvents, member});
    }
  }
}

/** Writes what the rules made of some locked people, and publishes their events. */
export async function savePeople(change: Change, people: Person[]): Promise<void> {
  const presences: PresenceRow[] = [];
  const places: CrewPlaceRow[] = [];
  const memberships: Omit<MembershipRow, 'firstSeq'>[] = [];
  let hasNewSlots = false;

  for (const person of people) {
    const {id: userId, presence} = person;
    const before = change.accounts.get(userId)!;
    const deadline = nextDeadline(presence);
    presences.push({...presence, id: userId, deadline: deadline < Infinity ? deadline : null});
    for (const [jobId, place] of Object.entries(person.places)) {
      if (place !== before.person.places[jobId]) places.push({...place, userId, jobId});
    }
    const slots = {...before.slots};
    for (const [siteId, membership] of Object.entries(person.memberships)) {
      if (membership === before.person.memberships[siteId]) continue;
      hasNewSlots ||= !(siteId in slots);
      const slot = (slots[siteId] ??= takeSlot(change, membership.jobId));
      memberships.push({...membership, id: randomUUID(), userId, siteId, slot});
    }
    const account = {...before, slots, person: {...person, events: []}};
    change.accounts.set(userId, account);
    announce(change, before, account, person);
  }

  const {tx} = change;
  const [firstSeq = 0] = hasNewSlots ? await change.nextSeqs(1) : [];
  await upsert(tx, 'presences', presences, {key: ['id']});
  await upsert(tx, 'crewPlaces', places, {key: ['userId', 'jobId']});
  await upsert(
    tx,
    'memberships',
    memberships.map(row => ({...row, firstSeq})),
    {
      key: ['userId', 'siteId'],
      kept: ['id', 'slot', 'firstSeq'],
    },
  );
}
