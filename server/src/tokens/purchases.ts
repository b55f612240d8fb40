import type {Store} from '@jobsite/core/protocol';

import type {PurchaseRow} from '../db/tables';
import {ApiError} from '../http/apiError';
import type {Change} from '../rooms/change';
import {openJobIdsOf} from '../sites/editing';
import {Ledger} from './ledger';
import {reviewShortage} from './shortage';

export interface PurchaseKey {
  store: Store;
  transactionId: string;
}

/** An unknown purchase gets a row of no tokens, so that there is something to lock. */
function lockPurchase({tx}: Change, {store, transactionId}: PurchaseKey): Promise<PurchaseRow> {
  return tx
    .insertInto('purchases')
    .values({store, transactionId, buyerId: null, tokens: 0, refundedAt: null, reclaimed: 0})
    .onConflict(clash => clash.columns(['store', 'transactionId']).doUpdateSet({store}))
    .returningAll()
    .executeTakeFirstOrThrow();
}

async function savePurchase(
  {tx}: Change,
  {store, transactionId, ...rest}: PurchaseRow,
): Promise<void> {
  await tx
    .updateTable('purchases')
    .set(rest)
    .where(row => row.and({store, transactionId}))
    .execute();
}

/** Credits a verified purchase to its buyer's pool. Their posting it again adds nothing. */
export async function creditPurchase(
  change: Change,
  buyerId: string,
  {tokens, ...key}: PurchaseKey & {tokens: number},
): Promise<void> {
  const known = await lockPurchase(change, key);
  await change.lockCaller(buyerId);
  if (known.buyerId === buyerId) return;
  if (known.refundedAt) throw new ApiError(409, 'refunded', 'This purchase was refunded.');
  if (known.tokens > 0)
    throw new ApiError(409, 'receipt_used', 'Another account has used this receipt.');

  await savePurchase(change, {...known, buyerId, tokens});
  const credit = {
    ownerId: buyerId,
    siteId: null,
    delta: tokens,
    storeTransactionId: key.transactionId,
  };
  await new Ledger(change).post({...credit, kind: 'purchase'}).write();
}

/**
 * Takes back what is left in the pool, then in the buyer's sites. Spent tokens stay spent. A refund
 * of an unknown purchase is kept, since its signed receipt would still verify.
 */
export async function refundPurchase(change: Change, key: PurchaseKey): Promise<void> {
  const purchase = await lockPurchase(change, key);
  const {buyerId, tokens, refundedAt, transactionId: storeTransactionId} = purchase;
  if (refundedAt) return;

  let reclaimed = 0;
  if (buyerId) {
    const {pool} = await change.lockCaller(buyerId);
    const jobIds = new Set(await openJobIdsOf(change, buyerId));
    await change.lockJobs(jobIds);
    const sites = [...jobIds]
      .flatMap(id => change.sitesOf(id))
      .sort((a, b) => a.createdAt - b.createdAt);
    const ledger = new Ledger(change);
    for (const {id: siteId, tokenBalance} of [{id: null, tokenBalance: pool}, ...sites]) {
      const taken = Math.min(tokenBalance, tokens - reclaimed);
      reclaimed += taken;
      if (taken > 0)
        ledger.post({ownerId: buyerId, siteId, delta: -taken, kind: 'refund', storeTransactionId});
    }
    await ledger.write();
    for (const {id} of sites) await reviewShortage(change, id);
  }
  await savePurchase(change, {...purchase, refundedAt: change.now, reclaimed});
}

/** The store has cancelled a refund: gives back what the refund took. */
export async function reverseRefund(change: Change, key: PurchaseKey): Promise<void> {
  const purchase = await lockPurchase(change, key);
  const {buyerId, reclaimed, transactionId: storeTransactionId} = purchase;
  await savePurchase(change, {...purchase, refundedAt: null, reclaimed: 0});
  if (!buyerId || reclaimed === 0) return;
  await change.lockCaller(buyerId);
  const credit = {ownerId: buyerId, siteId: null, delta: reclaimed, storeTransactionId};
  await new Ledger(change).post({...credit, kind: 'refund'}).write();
}
