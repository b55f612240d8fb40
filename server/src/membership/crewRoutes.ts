import {DECISION_EVENTS, type Decision, applyDecision, isOpen} from '@jobsite/core/rules';

import {forIds} from '../db/bulk';
import type {Handler, Handlers} from '../http/handlers';
import {wholeList} from '../http/paging';
import type {Context} from '../rooms/context';
import {type CrewMember, crewMemberOf, readAccounts} from '../rooms/readAccounts';
import type {Room} from '../rooms/room';
import {membersOf, ownMembersOf} from '../rooms/views';
import {checkStillForeman, knownSite, ownedSite, runSite} from '../sites/access';
import {applyRules, lockCrew, stepsFor} from './applyRules';

/** A job's members, and what its foremen decide about them. */
export function crewRoutes(context: Context): Handlers<'listMembers' | `${Decision}Members`> {
  const db = context.storage.reader;

  /** Those of these people who have been on the job. If tokens run short, the first get them. */
  async function inOrderOfArrival(jobId: string, userIds: string[]): Promise<string[]> {
    const rows = await forIds(new Set(userIds), ids =>
      db
        .selectFrom('memberships')
        .select(['userId', 'jobId', 'joinedAt'])
        .where('userId', 'in', ids),
    );
    const newestFirst = rows
      .filter(row => row.jobId === jobId)
      .sort((a, b) => b.joinedAt - a.joinedAt);
    return [...new Set(newestFirst.map(({userId}) => userId))].reverse();
  }

  async function departedFrom({jobId, crew}: Room, siteId: string): Promise<CrewMember[]> {
    const rows = await db
      .selectFrom('memberships')
      .select('userId')
      .where(row => row.and({jobId, siteId}))
      .where('leftAt', 'is not', null)
      .execute();
    const userIds = rows.map(({userId}) => userId).filter(userId => !crew.has(userId));
    const accounts = await readAccounts(db, userIds);
    return [...accounts.values()].flatMap(account => crewMemberOf(account, jobId) ?? []);
  }

  /** Replies with the users that the decision changed. */
  const decide =
    (decision: Decision, findSite = runSite): Handler<`${Decision}Members`> =>
    async ({userId, id, body}) => {
      const {jobId} = (await findSite(context, userId, id)).site;
      const steps = stepsFor(await inOrderOfArrival(jobId, body.userIds), (person, world) =>
        applyDecision(person, jobId, decision, world),
      );
      return context.transact(async change => {
        await lockCrew(change, steps, [jobId]);
        await checkStillForeman(change, userId, jobId);
        const userIds = [...(await applyRules(change, steps)).values()]
          .filter(({events}) =>
            events.some(
              each =>
                each.type === DECISION_EVENTS[decision] && !each.isPrivate && each.jobId === jobId,
            ),
          )
          .map(person => person.id);
        return {userIds};
      });
    };

  return {
    async listMembers({userId, id}) {
      const viewpoint = await knownSite(context, userId, id);
      const {room, access, account} = viewpoint;
      const departed = access === 'foreman' ? await departedFrom(room, id) : [];
      const members =
        access === 'outsider'
          ? ownMembersOf(viewpoint, account)
          : [...room.crew.values(), ...departed]
              .flatMap(member => membersOf(viewpoint, member))
              .filter(member => access === 'foreman' || isOpen(member));
      return wholeList(members.filter(({siteId}) => siteId === id));
    },

    approveMembers: decide('approve'),
    rejectMembers: decide('reject'),
    muteMembers: decide('mute'),
    unmuteMembers: decide('unmute'),
    promoteMembers: decide('promote', ownedSite),
    demoteMembers: decide('demote', ownedSite),
  };
}
