import {randomBytes, randomUUID} from 'node:crypto';

import {LIMITS} from '@jobsite/core/protocol';
import {leaveEverySite} from '@jobsite/core/rules';

import type {UserRow} from '../db/tables';
import {sessionIdOf} from '../http/authenticate';
import {applyRules} from '../membership/applyRules';
import type {Change} from '../rooms/change';

/**
 * Ends the sessions that `ends` picks, from a list that is newest first. Their tokens stop working,
 * their sockets close, and their devices are no longer woken. Returns how many there were.
 */
export async function endSessions(
  change: Change,
  userId: string,
  ends: (sessionId: string) => boolean = () => true,
): Promise<number> {
  const {tx} = change;
  await change.lockCaller(userId);
  const sessions = tx.selectFrom('sessions').select('id').where('userId', '=', userId);
  const ids = (await sessions.orderBy('createdAt', 'desc').execute()).map(({id}) => id);
  const ended = ids.filter(ends);
  if (ended.length > 0) {
    await tx.deleteFrom('sessions').where('id', 'in', ended).execute();
    await tx
      .deleteFrom('devices')
      .where('userId', '=', userId)
      .where('sessionId', 'in', ended)
      .execute();
  }
  change.tellUser(userId, {
    type: 'SessionsChanged',
    sessionIds: ids.filter(id => !ended.includes(id)),
  });
  if (ended.length === ids.length) await applyRules(change, [[userId, leaveEverySite]]);
  return ended.length;
}

/** Signs in a contact who has proved it, making their account the first time. */
export async function startSession(
  change: Change,
  contact: string,
): Promise<{token: string; user: UserRow}> {
  const {tx, now} = change;
  const blank = {displayName: '', trade: null, photoId: null, pool: 0, revision: 0};
  const user = await tx
    .insertInto('users')
    .values({...blank, id: randomUUID(), contact, createdAt: now, changedAt: now})
    .onConflict(clash => clash.column('contact').doUpdateSet({changedAt: now}))
    .returningAll()
    .executeTakeFirstOrThrow();

  const token = randomBytes(32).toString('base64url');
  const id = sessionIdOf(token);
  await tx.insertInto('sessions').values({id, userId: user.id, createdAt: now}).execute();
  let others = 0;
  await endSessions(change, user.id, other => other !== id && ++others >= LIMITS.devicesPerUser);
  return {token, user};
}
