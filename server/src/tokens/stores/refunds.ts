import type {Change} from '../../rooms/change';
import type {Transact} from '../../rooms/transact';
import {refundPurchase, reverseRefund} from '../purchases';
import type {RefundNews} from './appStore';
import type {GooglePlay} from './googlePlay';

/** Apple retries a notification for days, so an old one may arrive after the one that undid it. */
export async function applyRefundNews(
  change: Change,
  {transactionId, refunded, signedAt}: RefundNews,
): Promise<void> {
  const isLatest = await change.tx
    .insertInto('refundNews')
    .values({transactionId, signedAt})
    .onConflict(clash =>
      clash
        .column('transactionId')
        .doUpdateSet({signedAt})
        .where('refundNews.signedAt', '<=', signedAt),
    )
    .returning('signedAt')
    .executeTakeFirst();
  if (!isLatest) return;
  await (refunded ? refundPurchase : reverseRefund)(change, {store: 'apple', transactionId});
}

/** Each node reads Google's whole list, since a refund applied twice changes nothing. */
export async function takeBackVoided(transact: Transact, play: GooglePlay): Promise<void> {
  for await (const tokens of play.voidedTokens()) {
    for (const transactionId of tokens) {
      await transact(change => refundPurchase(change, {store: 'google', transactionId}));
    }
  }
}
