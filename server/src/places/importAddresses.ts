import {LRUCache} from 'lru-cache';
import {setTimeout as pause} from 'node:timers/promises';

import {type Db, chunksOf} from '../db/storage';
import {readAddressFile} from './addressFile';
import {type AddressEntry, entryOf} from './addresses';

export interface ImportReport {
  onProgress(progress: {rows: number; fraction: number}): void;
  onSkip(line: number, problem: string): void;
}

export interface ImportCounts {
  added: number;
  /** Rows that were there already, such as a second flat in one building. */
  known: number;
  skipped: number;
}

/** Small, because a running server's ledger waits while a batch holds the write lock. */
const BATCH_ROWS = 500;
/** Sorted this many at a time, a batch rewrites a few of the index's pages, and not one a row. */
const RUN_ROWS = 50_000;

async function insertNew(db: Db, entries: AddressEntry[]): Promise<number> {
  let added = 0;
  entries.sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key));
  for (const batch of chunksOf(entries, BATCH_ROWS)) {
    const startedAt = performance.now();
    const {numInsertedOrUpdatedRows} = await db
      .insertInto('addresses')
      .values(batch)
      .onConflict(clash => clash.doNothing())
      .executeTakeFirstOrThrow();
    added += Number(numInsertedOrUpdatedRows);
    // SQLite's waiting writers poll for the lock, so they need it left free for a while.
    await pause((performance.now() - startedAt) / 2);
  }
  return added;
}

/** Adds a file's addresses. Running it again, after an interruption too, adds only what is new. */
export async function importAddresses(
  db: Db,
  path: string,
  {onProgress, onSkip}: ImportReport,
): Promise<ImportCounts> {
  const recentStreets = new LRUCache<string, true>({max: 50_000});
  const listed: AddressEntry[] = [];
  const implied: AddressEntry[] = [];
  let [rows, added, skipped] = [0, 0, 0];

  async function flush(fraction: number): Promise<void> {
    added += await insertNew(db, listed.splice(0));
    await insertNew(db, implied.splice(0));
    onProgress({rows, fraction});
  }

  for await (const row of readAddressFile(path)) {
    rows++;
    if ('problem' in row) {
      skipped++;
      onSkip(row.line, row.problem);
      continue;
    }
    listed.push(entryOf(row.address));
    const {street, town, region, postcode, lat, lng} = row.address;
    const stretch = [street, town, region, postcode, lat.toFixed(1), lng.toFixed(1)].join();
    if (!recentStreets.get(stretch)) implied.push(entryOf({...row.address, number: ''}));
    recentStreets.set(stretch, true);
    if (listed.length === RUN_ROWS) await flush(row.fraction);
  }
  await flush(1);
  return {added, known: rows - added - skipped, skipped};
}
