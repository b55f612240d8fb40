import {type MemberEventType, type Person, type World, isOpen, settle} from '@jobsite/core/rules';

import {batched} from '../batched';
import {DatabaseAway} from '../db/faults';
import {handOverGroups} from '../groups/editing';
import type {Change} from '../rooms/change';
import type {Context} from '../rooms/context';
import {Ledger} from '../tokens/ledger';
import {reviewShortage} from '../tokens/shortage';
import {savePeople} from './savePeople';

/** One of core's rules. It may be run more than once, and only the last run counts. */
export type Rule = (person: Person, world: World) => Person;

export type Step = [userId: string, Rule];

const PEOPLE_PER_COMMIT = 200;
const WAIT_EVENTS: MemberEventType[] = ['TokenAwaited', 'TokenWaitEnded', 'ChannelJoined'];

/** The jobs that decide, or are changed by, a rule's outcome. A fence merely stood in is neither. */
function jobIdsOf({presence, memberships, events}: Person): string[] {
  const joined = Object.keys(presence.fences)
    .map(siteId => memberships[siteId])
    .filter(isOpen);
  const changed = events.filter(({type}) => type !== 'FenceCrossed');
  return [...new Set([...joined, ...changed].map(each => each!.jobId))];
}

/** Locks the people, and then `jobIds` together with the jobs that their steps look set to change. */
export async function lockCrew(
  change: Change,
  steps: Step[],
  jobIds: string[] = [],
): Promise<void> {
  await change.lockPeople(steps.map(([userId]) => userId));
  const foreseen = steps.flatMap(([userId, rule]) => {
    const account = change.accounts.get(userId);
    return account ? jobIdsOf(rule(account.person, change.world)) : [];
  });
  await change.lockJobs([...jobIds, ...foreseen]);
}

export const stepsFor = (userIds: string[], rule: Rule = settle): Step[] =>
  userIds.map(userId => [userId, rule]);

/** Runs the steps in order and stores what they decided. Returns each person as they now are. */
export async function applyRules(change: Change, steps: Step[]): Promise<Map<string, Person>> {
  await lockCrew(change, steps);
  const ledger = new Ledger(change);
  const people = new Map<string, Person>();
  for (const [userId, rule] of steps) {
    const before = people.get(userId) ?? change.accounts.get(userId)?.person;
    if (!before) continue;
    let person = rule(before, change.world);
    // The locked rows may differ from the node's fences, and so lead on to another job.
    while (!jobIdsOf(person).every(jobId => change.hasJob(jobId))) {
      await change.lockJobs(jobIdsOf(person));
      person = rule(before, change.world);
    }
    for (const {type, siteId} of person.events.slice(before.events.length)) {
      if (type === 'PassCharged')
        ledger.chargeDayPass(siteId, userId, person.memberships[siteId]!.passDay!);
    }
    people.set(userId, person);
  }

  await savePeople(change, [...people.values()]);
  await ledger.write();
  for (const {id, events} of people.values()) {
    for (const {type, jobId} of events)
      if (type === 'MemberDemoted') await handOverGroups(change, jobId, id);
  }
  const waits = [...people.values()]
    .flatMap(({events}) => events)
    .filter(({type}) => WAIT_EVENTS.includes(type));
  for (const siteId of new Set(waits.map(event => event.siteId)))
    await reviewShortage(change, siteId);
  return people;
}

/**
 * Locks a job's people for a change to its sites, and returns the step that settles them after it.
 * Anyone who turns up meanwhile and is busy is settled by the change that holds them.
 */
export async function lockToSettle(
  change: Change,
  callerId: string,
  jobIds: string[],
  findUserIds: () => Promise<string[]>,
): Promise<() => Promise<unknown>> {
  const userIds = await findUserIds();
  await change.lockUsers([callerId, ...userIds]);
  await change.lockCaller(callerId);
  await lockCrew(change, stepsFor(userIds), jobIds);
  return async () =>
    applyRules(change, stepsFor(await change.lockPeople(await findUserIds(), {skipBusy: true})));
}

/** Undefined if the account has been deleted. */
type Outcome = Person | undefined;

export type ChangePerson = (lastKnown: Person, rule: Rule) => Promise<Outcome>;

/** People who wait for the same jobs share a transaction, so a rush takes its lock a few times. */
export function personChanger({transact, fences, clock}: Context): ChangePerson {
  async function applyAll(steps: Step[]): Promise<Outcome[]> {
    const people = await transact(change => applyRules(change, steps));
    return steps.map(([userId]) => people.get(userId));
  }
  const apply = batched<Step, Outcome>(PEOPLE_PER_COMMIT, steps =>
    applyAll(steps).catch((error: unknown) => {
      if (steps.length === 1 || error instanceof DatabaseAway) throw error;
      // One person's fault must fail nobody else.
      return steps.map(async step => (await applyAll([step]))[0]);
    }),
  );
  return (person, rule) =>
    apply(
      [person.id, rule],
      jobIdsOf(rule(person, fences.worldAt(clock.now())))
        .sort()
        .join(),
    );
}
