import type {Store} from '@jobsite/core/protocol';

import type {PurchaseRow} from '../db/tables';
import {ApiError} from '../http/apiError';
import {callerIn} from '../http/authenticate';
import type {Draft} from '../live/draft';
import {post} from './ledger';

export interface PurchaseKey {
  store: Store;
  transactionId: string;
}

function findPurchase(draft: Draft, key: PurchaseKey): Promise<PurchaseRow | undefined> {
  return draft.read(db =>
    db
      .selectFrom('purchases')
      .selectAll()
      .where('store', '=', key.store)
      .where('transactionId', '=', key.transactionId)
      .executeTakeFirst(),
  );
}

function savePurchase(draft: Draft, {store, transactionId, ...rest}: PurchaseRow): void {
  draft.write(db =>
    db
      .insertInto('purchases')
      .values({store, transactionId, ...rest})
      .onConflict(clash => clash.columns(['store', 'transactionId']).doUpdateSet(rest)),
  );
}

/** Credits a verified purchase to its buyer's pool. Their posting it again adds nothing. */
export async function creditPurchase(
  draft: Draft,
  buyerId: string,
  {store, transactionId, tokens}: PurchaseKey & {tokens: number},
): Promise<void> {
  callerIn(draft, buyerId);
  const known = await findPurchase(draft, {store, transactionId});
  if (known?.buyerId === buyerId) return;
  if (known?.refundedAt) throw new ApiError(409, 'refunded', 'This purchase was refunded.');
  if (known) throw new ApiError(409, 'receipt_used', 'Another account has used this receipt.');

  savePurchase(draft, {store, transactionId, buyerId, tokens, refundedAt: null, reclaimed: 0});
  const credit = {ownerId: buyerId, siteId: null, delta: tokens};
  post(draft, {...credit, kind: 'purchase', storeTransactionId: transactionId});
}

/**
 * Takes back what is left in the pool, then in the buyer's sites. Spent tokens stay spent. A refund
 * of an unknown purchase is kept, since its signed receipt would still verify.
 */
export async function refundPurchase(draft: Draft, key: PurchaseKey): Promise<void> {
  const {store, transactionId} = key;
  const purchase = await findPurchase(draft, key);
  if (purchase?.refundedAt) return;
  const {buyerId = null, tokens = 0} = purchase ?? {};
  const buyer = buyerId && draft.state.users.get(buyerId);

  let reclaimed = 0;
  if (buyer) {
    const sites = draft.state.sitesOfOwner.get(buyer.id).sort((a, b) => a.createdAt - b.createdAt);
    for (const {id, tokenBalance} of [{id: null, tokenBalance: buyer.pool}, ...sites]) {
      const taken = Math.min(tokenBalance, tokens - reclaimed);
      if (taken === 0) continue;
      reclaimed += taken;
      const debit = {ownerId: buyer.id, siteId: id, delta: -taken};
      post(draft, {...debit, kind: 'refund', storeTransactionId: transactionId});
    }
  }
  savePurchase(draft, {store, transactionId, buyerId, tokens, refundedAt: draft.now, reclaimed});
}

/** The store has cancelled a refund: gives back what the refund took. */
export async function reverseRefund(draft: Draft, key: PurchaseKey): Promise<void> {
  const purchase = await findPurchase(draft, key);
  if (!purchase?.refundedAt) return;
  const {store, transactionId, buyerId, tokens, reclaimed} = purchase;
  if (tokens === 0) {
    // It was never credited, so its receipt may now be.
    draft.write(db => db.deleteFrom('purchases').where(row => row.and({store, transactionId})));
    return;
  }
  savePurchase(draft, {...purchase, refundedAt: null, reclaimed: 0});
  if (buyerId && reclaimed > 0) {
    const credit = {ownerId: buyerId, siteId: null, delta: reclaimed};
    post(draft, {...credit, kind: 'refund', storeTransactionId: transactionId});
  }
}
