import {EMPTY_LAYOUT} from '@jobsite/core/protocol';
import {leaveEveryList} from '@jobsite/core/rules';

import {forIds, toColumns} from '../db/bulk';
import {eraseFromGroups} from '../groups/editing';
import {applyRules, lockToSettle} from '../membership/applyRules';
import type {Change} from '../rooms/change';
import {archiveSites, openJobIdsOf, presentUserIds} from '../sites/editing';
import {forgetCode} from './codes';
import {endSessions} from './sessions';

async function erasePlans(change: Change, jobIds: string[]): Promise<void> {
  const {tx} = change;
  const layout = EMPTY_LAYOUT;
  await forIds(jobIds, ids => tx.deleteFrom('planImages').where('jobId', 'in', ids));
  await forIds(jobIds, ids =>
    tx.updateTable('jobs').set(toColumns({layout})).where('id', 'in', ids),
  );
  for (const jobId of jobIds) change.tellJob(jobId, {type: 'LayoutChanged', layout});
}

/**
 * Removes a user from every table, and archives their sites. Logs name people by membership, so
 * deleting those is enough. Follow it with `eraseHistory`.
 */
export async function deleteAccount(change: Change, userId: string): Promise<void> {
  const {tx} = change;
  const places = tx
    .selectFrom('crewPlaces')
    .select(['jobId', 'isOwner'])
    .where('userId', '=', userId);
  const settleCrews = await lockToSettle(
    change,
    userId,
    (await places.execute()).map(({jobId}) => jobId),
    async () => presentUserIds(change, await openJobIdsOf(change, userId)),
  );
  // Read again, now that they can join or make no more.
  const held = await places.execute();
  const jobIds = held.map(({jobId}) => jobId);
  const ownedIds = held.filter(({isOwner}) => isOwner).map(({jobId}) => jobId);
  await change.lockJobs(jobIds);
  await archiveSites(
    change,
    ownedIds.flatMap(jobId => change.sitesOf(jobId)),
  );
  await settleCrews();
  await erasePlans(change, ownedIds);
  await endSessions(change, userId);
  await applyRules(change, [[userId, leaveEveryList]]);
  await eraseFromGroups(change, jobIds, userId);

  const {contact, photoId} = change.users.get(userId)!;
  await forgetCode(tx, contact);
  await tx.deleteFrom('photos').where('id', '=', photoId).execute();
  await tx.updateTable('ledger').set({ownerId: null}).where('ownerId', '=', userId).execute();
  await tx.updateTable('purchases').set({buyerId: null}).where('buyerId', '=', userId).execute();
  for (const table of ['dayPasses', 'memberships', 'crewPlaces'] as const) {
    await tx.deleteFrom(table).where('userId', '=', userId).execute();
  }
  for (const table of ['presences', 'users'] as const) {
    await tx.deleteFrom(table).where('id', '=', userId).execute();
  }
}
