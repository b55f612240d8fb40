import {type Group, LIMITS} from '@jobsite/core/protocol';

import {forIds, upsert} from '../db/bulk';
import type {GroupRow} from '../db/tables';
import {ApiError} from '../http/apiError';
import type {Change} from '../rooms/change';
import {groupView} from '../rooms/views';

// The change must hold each group's job.

export const groupsOn = ({tx}: Change, jobIds: string[]): Promise<GroupRow[]> =>
  forIds(jobIds, ids => tx.selectFrom('groups').selectAll().where('jobId', 'in', ids));

export async function saveGroup(
  change: Change,
  edited: Omit<GroupRow, 'updatedAt'>,
): Promise<Group> {
  const group = {...edited, trade: edited.trade || null, updatedAt: change.now};
  if (group.memberIds.length + group.excludedIds.length > LIMITS.idsPerRequest) {
    throw new ApiError(
      400,
      'invalid',
      `memberIds: A group names ${LIMITS.idsPerRequest} people at most`,
    );
  }
  await upsert(change.tx, 'groups', [group], {key: ['id']});
  change.tellJob(group.jobId, {type: 'GroupSaved', group});
  return groupView(group);
}

export async function deleteGroup(change: Change, {id, jobId}: GroupRow): Promise<void> {
  await change.tx.deleteFrom('groups').where('id', '=', id).execute();
  change.tellJob(jobId, {type: 'GroupDeleted', groupId: id});
}

export async function checkSpaceForGroups(
  {tx}: Change,
  jobId: string,
  added: number,
): Promise<void> {
  const held = await tx.selectFrom('groups').select('id').where('jobId', '=', jobId).execute();
  if (held.length + added <= LIMITS.groupsPerSite) return;
  const message = `A site can have ${LIMITS.groupsPerSite} groups. Delete one first.`;
  throw new ApiError(409, 'too_many_groups', message);
}

/** Keeps the ids of people whom the job lists or the group names already, and ignores any other. */
export async function knownIds(
  {tx}: Change,
  {jobId, memberIds, excludedIds}: Pick<GroupRow, 'jobId' | 'memberIds' | 'excludedIds'>,
  userIds: string[],
): Promise<string[]> {
  const listed = await forIds(new Set(userIds), ids =>
    tx
      .selectFrom('crewPlaces')
      .select('userId')
      .where('userId', 'in', ids)
      .where(row => row.and({jobId, listed: true})),
  );
  const known = new Set([...memberIds, ...excludedIds, ...listed.map(({userId}) => userId)]);
  return [...new Set(userIds)].filter(userId => known.has(userId));
}

export function without(userIds: string[], removedIds: string[]): string[] {
  const removed = new Set(removedIds);
  return userIds.filter(userId => !removed.has(userId));
}

/** The crew still talks on a former foreman's groups, so the job's owner takes them over. */
export async function handOverGroups(
  change: Change,
  jobId: string,
  formerId: string,
): Promise<void> {
  for (const group of await groupsOn(change, [jobId])) {
    if (group.ownerId === formerId)
      await saveGroup(change, {...group, ownerId: change.site(jobId).ownerId});
  }
}

const names = (group: Pick<GroupRow, 'memberIds' | 'excludedIds'>, userId: string): boolean =>
  group.memberIds.includes(userId) || group.excludedIds.includes(userId);

/** The jobs with a group that names the user, among those that their foremen run. */
async function jobIdsNaming({tx}: Change, userId: string): Promise<string[]> {
  const foremen = tx.selectFrom('crewPlaces').where('role', '=', 'foreman');
  const ownJobIds = tx.selectFrom('crewPlaces').select('jobId').where('userId', '=', userId);
  const foremanIds = foremen.select('userId').where('jobId', 'in', ownJobIds);
  const groups = await tx
    .selectFrom('groups')
    .select(['jobId', 'memberIds', 'excludedIds'])
    .where('jobId', 'in', foremen.select('jobId').where('userId', 'in', foremanIds))
    .execute();
  return groups.filter(group => names(group, userId)).map(({jobId}) => jobId);
}

/** A foreman may have copied a group to a job that the user never set foot on. */
export async function eraseFromGroups(
  change: Change,
  ownJobIds: string[],
  userId: string,
): Promise<void> {
  const jobIds = [...new Set([...ownJobIds, ...(await jobIdsNaming(change, userId))])];
  await change.lockJobs(jobIds);
  for (const group of await groupsOn(change, jobIds)) {
    const {ownerId, memberIds, excludedIds} = group;
    if (ownerId === userId) await deleteGroup(change, group);
    else if (names(group, userId)) {
      await saveGroup(change, {
        ...group,
        memberIds: without(memberIds, [userId]),
        excludedIds: without(excludedIds, [userId]),
      });
    }
  }
}
