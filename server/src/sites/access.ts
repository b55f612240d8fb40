import {accessTo} from '@jobsite/core/rules';

import type {SiteRow} from '../db/tables';
import {ApiError, notFound} from '../http/apiError';
import type {Change} from '../rooms/change';
import type {Context} from '../rooms/context';
import type {Account} from '../rooms/readAccounts';
import type {Viewpoint} from '../rooms/views';

export interface KnownSite extends Viewpoint {
  account: Account;
  site: SiteRow;
}

export const foremanOnly = (): ApiError =>
  new ApiError(403, 'foreman_only', "Only the site's foreman can do that.");

export const ownerOnly = (): ApiError =>
  new ApiError(403, 'owner_only', "Only the site's owner can do that.");

/** A site that the caller has a membership of, or is on the job of. Any other does not exist. */
export async function knownSite(
  context: Context,
  userId: string,
  siteId: string,
): Promise<KnownSite> {
  const {readAccount, readRoom, fences, clock} = context;
  const account = await readAccount(userId);
  const membership = account.person.memberships[siteId];
  const jobId = (membership ?? fences.fence(siteId))?.jobId;
  const now = clock.now();
  const access = accessTo(account.person, jobId ?? '', now);
  const room = jobId && (membership || access !== 'outsider') && (await readRoom(jobId));
  const site = room && room.sites.get(siteId);
  if (!room || !site) throw notFound('site');
  return {account, site, room, access, now};
}

/** A site that the caller is a foreman of. */
export async function runSite(
  context: Context,
  userId: string,
  siteId: string,
): Promise<KnownSite> {
  const known = await knownSite(context, userId, siteId);
  if (known.access !== 'foreman') throw foremanOnly();
  return known;
}

export async function ownedSite(
  context: Context,
  userId: string,
  siteId: string,
): Promise<KnownSite> {
  const known = await runSite(context, userId, siteId);
  if (known.site.ownerId !== userId) throw ownerOnly();
  return known;
}

/** Locks the job, under which no role changes. The caller may have lost theirs since `runSite`. */
export async function checkStillForeman(
  change: Change,
  userId: string,
  jobId: string,
): Promise<void> {
  await change.lockJobs([jobId]);
  await change.tx
    .selectFrom('crewPlaces')
    .select('role')
    .where(row => row.and({userId, jobId, role: 'foreman'}))
    .executeTakeFirstOrThrow(foremanOnly);
}
