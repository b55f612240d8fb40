import type {Handlers} from '../http/handlers';
import {PAGE_QUERY_SIZE, iso, pageOf, seqBefore} from '../http/paging';
import type {Services} from '../services';
import {moveTokens, walletOf} from './wallet';

export function walletRoutes({
  live,
  storage,
}: Services): Handlers<'getWallet' | 'listLedger' | 'moveTokens'> {
  return {
    async getWallet({userId}) {
      // An operator's grant comes from another process, even on the embedded store.
      await live.refresh();
      return walletOf(live.state, userId);
    },

    async listLedger({userId, query}) {
      const rows = await storage.reader
        .selectFrom('ledger')
        .leftJoin('dayPasses', 'dayPasses.tokenLedgerId', 'ledger.id')
        .selectAll('ledger')
        .select('dayPasses.userId as workerId')
        .where('ownerId', '=', userId)
        .where('seq', '<', seqBefore(query.cursor))
        .orderBy('seq', 'desc')
        .limit(PAGE_QUERY_SIZE)
        .execute();
      return pageOf(rows, ({id, siteId, delta, kind, storeTransactionId, at, workerId}) => ({
        id,
        ownerId: userId,
        siteId,
        delta,
        kind,
        storeTransactionId,
        at: iso(at),
        workerName: live.state.users.get(workerId ?? '')?.displayName ?? null,
      }));
    },

    async moveTokens({userId, body}) {
      await live.change(draft => moveTokens(draft, userId, body));
      return walletOf(live.state, userId);
    },
  };
}
