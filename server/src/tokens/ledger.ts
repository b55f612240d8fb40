import {randomUUID} from 'node:crypto';

import type {LedgerKind} from '@jobsite/core/protocol';

import type {SiteRow} from '../db/tables';
import type {Draft} from '../live/draft';

export interface Posting {
  ownerId: string;
  /** Null for the pool. */
  siteId: string | null;
  delta: number;
  kind: LedgerKind;
  storeTransactionId?: string;
  moveId?: string;
}

/** The only way that a balance changes, so that it always equals its rows' sum. Returns the id. */
export function post(draft: Draft, posting: Posting): string {
  const {ownerId, siteId, delta, kind, storeTransactionId = null, moveId = null} = posting;
  if (siteId) {
    const site = draft.state.sites.get(siteId)!;
    const shortSince = delta > 0 ? null : site.shortSince;
    draft.put('sites', {...site, tokenBalance: site.tokenBalance + delta, shortSince});
  } else {
    const owner = draft.state.users.get(ownerId)!;
    draft.put('users', {...owner, pool: owner.pool + delta});
  }
  const id = randomUUID();
  const row = {id, ownerId, siteId, delta, kind, storeTransactionId, moveId, at: draft.now};
  draft.append('ledger', {seq: draft.nextSeq(), ...row});
  return id;
}

/** Moves tokens from the owner's pool to the site, or back if `amount` is negative. */
export function postMove(draft: Draft, site: SiteRow, amount: number, moveId?: string): void {
  const move = {ownerId: site.ownerId, kind: 'move', moveId} as const;
  post(draft, {...move, siteId: null, delta: -amount});
  post(draft, {...move, siteId: site.id, delta: amount});
}

export function chargeDayPass(draft: Draft, siteId: string, userId: string, day: string): void {
  const {ownerId} = draft.state.sites.get(siteId)!;
  const tokenLedgerId = post(draft, {ownerId, siteId, delta: -1, kind: 'dayPass'});
  draft.append('dayPasses', {id: randomUUID(), siteId, userId, day, tokenLedgerId});
}

export function grantTokens(draft: Draft, ownerId: string, amount: number): void {
  post(draft, {ownerId, siteId: null, delta: amount, kind: 'grant'});
}
