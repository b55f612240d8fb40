import {randomUUID} from 'node:crypto';

import {chunksOf} from '../db/storage';
import type {DayPassRow, LedgerEntry, SiteRow} from '../db/tables';
import type {Change} from '../rooms/change';

/** `siteId` is null for the pool. */
type Posting = {ownerId: string} & Pick<LedgerEntry, 'siteId' | 'delta' | 'kind'> &
  Partial<Pick<LedgerEntry, 'storeTransactionId' | 'moveId' | 'day' | 'opensLine'>>;

const PLAIN_ROW = {storeTransactionId: null, moveId: null, day: null, opensLine: true};

/**
 * The only way that a balance changes, so that it always equals its rows' sum. The change must hold
 * a pool's owner, or a site's job.
 */
export class Ledger {
  private readonly rows: Omit<LedgerEntry, 'seq'>[] = [];
  private readonly passes: DayPassRow[] = [];

  constructor(private readonly change: Change) {}

  post(posting: Posting): this {
    const {change} = this;
    const {ownerId, siteId, delta} = posting;
    if (siteId) {
      const site = change.site(siteId);
      change.putSite({...site, tokenBalance: site.tokenBalance + delta}, 'BalanceChanged');
    } else {
      const owner = change.users.get(ownerId)!;
      change.users.set(ownerId, {...owner, pool: owner.pool + delta});
    }
    this.rows.push({...PLAIN_ROW, ...posting, id: randomUUID(), at: change.now});
    return this;
  }

  /** Moves tokens from the owner's pool to the site, or back if `amount` is negative. */
  move({id: siteId, ownerId}: SiteRow, amount: number, moveId: string | null = null): this {
    const move = {ownerId, kind: 'move', moveId} as const;
    this.post({...move, siteId: null, delta: -amount, opensLine: false});
    return this.post({...move, siteId, delta: amount});
  }

  chargeDayPass(siteId: string, userId: string, day: string): void {
    const site = this.change.site(siteId);
    const opensLine = site.usedDay !== day;
    this.change.putSite({...site, usedDay: day, usedCount: opensLine ? 1 : site.usedCount + 1});
    this.post({ownerId: site.ownerId, siteId, delta: -1, kind: 'dayPass', day, opensLine});
    this.passes.push({id: randomUUID(), siteId, userId, day, tokenLedgerId: this.rows.at(-1)!.id});
  }

  async write(): Promise<void> {
    const {change, rows, passes} = this;
    const {tx} = change;
    if (rows.length === 0) return;
    const seqs = await change.nextSeqs(rows.length);
    for (const chunk of chunksOf(rows.map((row, index) => ({...row, seq: seqs[index]!})))) {
      await tx.insertInto('ledger').values(chunk).execute();
    }
    for (const chunk of chunksOf(passes)) await tx.insertInto('dayPasses').values(chunk).execute();
    for (const id of new Set(rows.flatMap(({siteId, ownerId}) => (siteId ? [] : ownerId!)))) {
      await tx
        .updateTable('users')
        .set({pool: change.users.get(id)!.pool})
        .where('id', '=', id)
        .execute();
      change.tellUser(id, {type: 'WalletChanged'});
    }
  }
}

/** Returns the pool's new balance. */
export async function grantTokens(
  change: Change,
  ownerId: string,
  amount: number,
): Promise<number> {
  const {pool} = await change.lockCaller(ownerId);
  await new Ledger(change).post({ownerId, siteId: null, delta: amount, kind: 'grant'}).write();
  return pool + amount;
}
