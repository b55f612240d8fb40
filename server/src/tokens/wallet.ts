import type {MoveInput, Wallet} from '@jobsite/core/protocol';

import {ApiError} from '../http/apiError';
import {callerIn} from '../http/authenticate';
import type {Draft} from '../live/draft';
import type {State} from '../live/state';
import {settleSite} from '../presence/people';
import {ownedSite} from '../sites/access';
import {postMove} from './ledger';

export function walletOf(state: State, userId: string): Wallet {
  return {
    pool: state.users.get(userId)?.pool ?? 0,
    sites: state.sitesOfOwner
      .get(userId)
      .filter(site => site.status !== 'archived')
      .sort((a, b) => a.createdAt - b.createdAt)
      .map(site => ({siteId: site.id, balance: site.tokenBalance})),
  };
}

export async function moveTokens(draft: Draft, userId: string, move: MoveInput): Promise<void> {
  const {pool} = callerIn(draft, userId);
  const site = ownedSite(draft.state, userId, move.siteId);
  const amount = move.to === 'site' ? move.amount : -move.amount;

  const earlier = await draft.read(db =>
    db
      .selectFrom('ledger')
      .select(['siteId', 'delta'])
      .where(row => row.and({moveId: move.id, ownerId: userId}))
      .where('siteId', 'is not', null)
      .executeTakeFirst(),
  );
  if (earlier?.siteId === site.id && earlier.delta === amount) return;
  if (earlier) throw new ApiError(409, 'move_id_used', 'Another move already has this id.');

  if (site.status === 'archived') {
    throw new ApiError(409, 'site_archived', 'An archived site holds no tokens.');
  }
  const [source, available] = amount > 0 ? ['The pool', pool] : ['The site', site.tokenBalance];
  if (move.amount > available) {
    const held = `${available} ${available === 1 ? 'token' : 'tokens'}`;
    throw new ApiError(409, 'not_enough_tokens', `${source} has only ${held}.`);
  }
  postMove(draft, site, amount, move.id);
  if (amount > 0) settleSite(draft, site.id);
}
