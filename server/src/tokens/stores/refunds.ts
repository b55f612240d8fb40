import type {Draft} from '../../live/draft';
import type {Live} from '../../live/live';
import {refundPurchase, reverseRefund} from '../purchases';
import type {RefundNews} from './appStore';
import type {GooglePlay} from './googlePlay';

/** Apple retries a notification for days, so an old one may arrive after the one that undid it. */
export async function applyRefundNews(
  draft: Draft,
  {transactionId, refunded, signedAt}: RefundNews,
): Promise<void> {
  const latest = await draft.read(db =>
    db
      .selectFrom('refundNews')
      .select('signedAt')
      .where('transactionId', '=', transactionId)
      .executeTakeFirst(),
  );
  if (latest && latest.signedAt > signedAt) return;
  draft.write(db =>
    db
      .insertInto('refundNews')
      .values({transactionId, signedAt})
      .onConflict(clash => clash.column('transactionId').doUpdateSet({signedAt})),
  );
  await (refunded ? refundPurchase : reverseRefund)(draft, {store: 'apple', transactionId});
}

/** Each node reads Google's whole list, since a refund applied twice changes nothing. */
export async function takeBackVoided(live: Live, play: GooglePlay): Promise<void> {
  for await (const tokens of play.voidedTokens()) {
    for (const transactionId of tokens) {
      await live.change(draft => refundPurchase(draft, {store: 'google', transactionId}));
    }
  }
}
