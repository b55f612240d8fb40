import {randomUUID} from 'node:crypto';

import {changeProfile, tradeKey} from '@jobsite/core/rules';

import type {UserRow} from '../db/tables';
import {applyRules} from '../membership/applyRules';
import type {Change} from '../rooms/change';
import type {Profile} from '../rooms/readAccounts';
import {openJobIdsOf} from '../sites/editing';

export async function updateProfile(
  change: Change,
  userId: string,
  patch: Partial<Profile>,
): Promise<UserRow> {
  const before = await change.lockCaller(userId);
  const {displayName, trade, photoId} = {...before, ...patch};
  const profile = {displayName, trade: trade || null, photoId};
  await change.tx.updateTable('users').set(profile).where('id', '=', userId).execute();
  const hasNewTrade = tradeKey(trade ?? '') !== tradeKey(before.trade ?? '');
  await applyRules(change, [
    [userId, (person, world) => changeProfile(person, hasNewTrade, world)],
  ]);

  // Each fence carries its owner's name, for the workers who stand in it.
  const jobIds = new Set(
    displayName === before.displayName ? [] : await openJobIdsOf(change, userId),
  );
  await change.lockJobs(jobIds);
  for (const jobId of jobIds)
    for (const site of change.sitesOf(jobId)) change.putSite(site, 'SiteEdited');
  return {...before, ...profile};
}

/** A new photo gets a new id, so phones may cache each for good. */
export async function replacePhoto(
  change: Change,
  userId: string,
  jpeg: Buffer | null,
): Promise<UserRow> {
  const {photoId} = await change.lockCaller(userId);
  const photo = jpeg && {id: randomUUID(), jpeg};
  await change.tx.deleteFrom('photos').where('id', '=', photoId).execute();
  if (photo) await change.tx.insertInto('photos').values(photo).execute();
  return updateProfile(change, userId, {photoId: photo?.id ?? null});
}
