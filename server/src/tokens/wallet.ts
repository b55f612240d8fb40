import type {MoveInput, Wallet} from '@jobsite/core/protocol';

import type {Db} from '../db/storage';
import type {SiteRow} from '../db/tables';
import {ApiError} from '../http/apiError';
import {lockToSettle} from '../membership/applyRules';
import type {Change} from '../rooms/change';
import {Ledger} from './ledger';
import {reviewShortage, waitingUserIds} from './shortage';

/** One statement, so that a move is seen on both its sides or on neither. */
export async function readWallet(db: Db, userId: string): Promise<Wallet> {
  const rows = await db
    .selectFrom('users')
    .leftJoin('sites', join =>
      join.onRef('ownerId', '=', 'users.id').on('status', '<>', 'archived'),
    )
    .select(['pool', 'sites.id as siteId', 'tokenBalance'])
    .where('users.id', '=', userId)
    .orderBy('sites.createdAt')
    .execute();
  return {
    pool: rows[0]?.pool ?? 0,
    sites: rows.flatMap(({siteId, tokenBalance}) =>
      siteId ? {siteId, balance: tokenBalance!} : [],
    ),
  };
}

export async function moveTokens(
  change: Change,
  {id, jobId, ownerId}: Pick<SiteRow, 'id' | 'jobId' | 'ownerId'>,
  move: MoveInput,
): Promise<void> {
  const amount = move.to === 'site' ? move.amount : -move.amount;
  const admitWaiting = await lockToSettle(change, ownerId, [jobId], async () =>
    amount > 0 ? waitingUserIds(change, id) : [],
  );
  const [site, {pool}] = [change.site(id), change.users.get(ownerId)!];

  const earlier = await change.tx
    .selectFrom('ledger')
    .select(['siteId', 'delta'])
    .where(row => row.and({moveId: move.id, ownerId}))
    .where('siteId', 'is not', null)
    .executeTakeFirst();
  if (earlier?.siteId === id && earlier.delta === amount) return;
  if (earlier) throw new ApiError(409, 'move_id_used', 'Another move already has this id.');

  if (site.status === 'archived') {
    throw new ApiError(409, 'site_archived', 'An archived site holds no tokens.');
  }
  const [source, available] = amount > 0 ? ['The pool', pool] : ['The site', site.tokenBalance];
  if (move.amount > available) {
    const held = `${available} ${available === 1 ? 'token' : 'tokens'}`;
    throw new ApiError(409, 'not_enough_tokens', `${source} has only ${held}.`);
  }
  await new Ledger(change).move(site, amount, move.id).write();
  await admitWaiting();
  await reviewShortage(change, id);
}
