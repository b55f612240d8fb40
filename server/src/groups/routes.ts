import {randomUUID} from 'node:crypto';

import type {Group, GroupInput} from '@jobsite/core/protocol';
import {accessTo, usersOf} from '@jobsite/core/rules';

import type {Db} from '../db/storage';
import type {GroupRow} from '../db/tables';
import {notFound} from '../http/apiError';
import type {Handlers} from '../http/handlers';
import {wholeList} from '../http/paging';
import type {Change} from '../rooms/change';
import type {Context} from '../rooms/context';
import {groupsFor} from '../rooms/views';
import {checkStillForeman, foremanOnly, knownSite, runSite} from '../sites/access';
import {checkSpaceForGroups, deleteGroup, groupsOn, knownIds, saveGroup, without} from './editing';

type GroupRoute = 'listGroups' | 'copyGroups' | `${'create' | 'update' | 'patch' | 'delete'}Group`;

const findGroup = (db: Db, id: string): Promise<GroupRow | undefined> =>
  db.selectFrom('groups').selectAll().where('id', '=', id).executeTakeFirst();

/** A `trade` or `excludedIds` that is left out stays as it was. */
async function replace(
  change: Change,
  before: Omit<GroupRow, 'updatedAt'>,
  input: GroupInput,
): Promise<Group> {
  const {name, colour, trade = before.trade} = input;
  const memberIds = await knownIds(change, before, input.memberIds);
  const excludedIds = without(
    await knownIds(change, before, input.excludedIds ?? before.excludedIds),
    memberIds,
  );
  return saveGroup(change, {...before, name, colour, trade, memberIds, excludedIds});
}

export function groupRoutes(context: Context): Handlers<GroupRoute> {
  const {transact, readAccount, storage, clock} = context;

  async function changeOwnGroup<Result>(
    userId: string,
    groupId: string,
    edit: (change: Change, group: GroupRow) => Promise<Result>,
  ): Promise<Result> {
    const [{person, profile}, seen] = await Promise.all([
      readAccount(userId),
      findGroup(storage.reader, groupId),
    ]);
    const isInsider = seen && accessTo(person, seen.jobId, clock.now()) !== 'outsider';
    if (!isInsider || !usersOf(seen)({userId, ...profile})) throw notFound('group');
    return transact(async change => {
      await change.lockJobs([seen.jobId]);
      const group = await findGroup(change.tx, groupId);
      if (!group) throw notFound('group');
      if (group.ownerId !== userId) throw foremanOnly();
      return edit(change, group);
    });
  }

  return {
    async listGroups({userId, id}) {
      const known = await knownSite(context, userId, id);
      return wholeList(groupsFor(known, known.account));
    },

    async createGroup({userId: ownerId, id: siteId, body: {newId: id = randomUUID(), ...input}}) {
      const {jobId} = (await runSite(context, ownerId, siteId)).site;
      return transact(async change => {
        await checkStillForeman(change, ownerId, jobId);
        const made = await findGroup(change.tx, id);
        if (made && (made.ownerId !== ownerId || made.jobId !== jobId)) throw notFound('group');
        if (!made) await checkSpaceForGroups(change, jobId, 1);
        const blank = {
          ...input,
          id,
          ownerId,
          siteId,
          jobId,
          trade: null,
          memberIds: [],
          excludedIds: [],
        };
        return replace(change, made ?? blank, input);
      });
    },

    updateGroup: ({userId, id, body}) =>
      changeOwnGroup(userId, id, (change, group) => replace(change, group, body)),

    patchGroup: ({userId, id, body: {addedIds = [], removedIds = [], ...fields}}) =>
      changeOwnGroup(userId, id, (change, before) => {
        const group = {...before, ...fields};
        return replace(change, before, {
          ...group,
          memberIds: [...without(group.memberIds, removedIds), ...addedIds],
          excludedIds: group.trade ? [...group.excludedIds, ...removedIds] : [],
        });
      }),

    deleteGroup: ({userId, id}) => changeOwnGroup(userId, id, deleteGroup),

    /** Replies with the copies. Their members are in them from the day that they arrive. */
    async copyGroups({userId, id: siteId, body}) {
      const {jobId} = (await runSite(context, userId, siteId)).site;
      const source = (await runSite(context, userId, body.fromSiteId)).site;
      return transact(async change => {
        await checkStillForeman(change, userId, jobId);
        const own = (await groupsOn(change, [jobId, source.jobId])).filter(
          group => group.ownerId === userId,
        );
        const taken = own
          .filter(group => group.jobId === jobId)
          .map(({name}) => name.toLowerCase());
        const wanted = own.filter(({name}) => !taken.includes(name.toLowerCase()));
        await checkSpaceForGroups(change, jobId, wanted.length);
        const copies: Group[] = [];
        for (const group of wanted)
          copies.push(await saveGroup(change, {...group, id: randomUUID(), siteId, jobId}));
        return wholeList(copies);
      });
    },
  };
}
