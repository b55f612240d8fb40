import type {HistoryEntry, LedgerRow, List, QueryOf} from '@jobsite/core/protocol';

import type {Db} from '../db/storage';
import {PAGE_QUERY_SIZE, iso, pageOf, seqBefore} from '../http/paging';

export async function readLedger(
  db: Db,
  ownerId: string,
  {cursor, siteId, day}: QueryOf<'listLedger'>,
): Promise<List<LedgerRow>> {
  const rows = await db
    .selectFrom('ledger')
    .selectAll()
    .select(row =>
      row
        .selectFrom('dayPasses')
        .innerJoin('users', 'users.id', 'dayPasses.userId')
        .innerJoin('sites', 'sites.id', 'dayPasses.siteId')
        .innerJoin('crewPlaces', join =>
          join
            .onRef('crewPlaces.userId', '=', 'users.id')
            .onRef('crewPlaces.jobId', '=', 'sites.jobId'),
        )
        .select('displayName')
        .whereRef('tokenLedgerId', '=', 'ledger.id')
        .where('blocked', '=', false)
        .as('workerName'),
    )
    .where(row => row.and({ownerId, siteId, day}))
    .where('seq', '<', seqBefore(cursor))
    .orderBy('seq', 'desc')
    .limit(PAGE_QUERY_SIZE)
    .execute();
  return pageOf(rows, ({id, siteId, delta, kind, storeTransactionId, at, workerName}) => ({
    ...{id, ownerId, siteId, delta, kind, storeTransactionId, workerName},
    at: iso(at),
  }));
}

export async function readHistory(
  db: Db,
  ownerId: string,
  {cursor, siteId}: QueryOf<'listHistory'>,
): Promise<List<HistoryEntry>> {
  const lines = await db
    .selectFrom('ledger')
    .selectAll()
    .select(line =>
      line
        .selectFrom('ledger as passes')
        .select(({fn}) => fn.countAll<number>().as('count'))
        .whereRef('passes.siteId', '=', 'ledger.siteId')
        .whereRef('passes.day', '=', 'ledger.day')
        .as('passCount'),
    )
    .where(line => line.and({ownerId, siteId, opensLine: true}))
    .where('seq', '<', seqBefore(cursor))
    .orderBy('seq', 'desc')
    .limit(PAGE_QUERY_SIZE)
    .execute();
  return pageOf(lines, ({id, kind, siteId, delta, day, at, passCount}) => ({
    ...{id, kind, siteId, day},
    poolDelta: kind === 'move' ? -delta : siteId ? 0 : delta,
    siteDelta: passCount ? -passCount : siteId ? delta : 0,
    at: iso(at),
  }));
}
