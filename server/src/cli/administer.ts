import {existsSync} from 'node:fs';

import {LIMITS} from '@jobsite/core/protocol';

import {findAccount} from '../accounts/findAccount';
import {endSessions} from '../accounts/sessions';
import {backUp} from '../db/backup';
import {copyToPostgres} from '../db/copyToPostgres';
import {type Storage, openStorage, sqliteFile} from '../db/storage';
import {OperatorError} from '../operatorError';
import {importAddresses} from '../places/importAddresses';
import type {Change} from '../rooms/change';
import {Fences} from '../rooms/fences';
import {commit} from '../rooms/transact';
import type {Settings} from '../settings';
import {grantTokens} from '../tokens/ledger';

const PROGRESS_STEP = 0.05;

/** A mistyped folder must not quietly become a new, empty store. */
function embeddedStoreIn({dataDir}: Settings): string {
  if (existsSync(sqliteFile(dataDir))) return dataDir;
  throw new OperatorError(`There is no store in ${dataDir}. Name the server's folder with --data.`);
}

async function withStorage(
  settings: Settings,
  use: (storage: Storage) => Promise<void>,
): Promise<void> {
  if (!settings.databaseUrl) embeddedStoreIn(settings);
  const storage = await openStorage(settings);
  await use(storage).finally(storage.close);
}

/** Makes a change to one account, and prints what it returns. A server sees it within 2 s. */
function changeAccount(
  settings: Settings,
  contact: string,
  work: (change: Change, userId: string) => Promise<string>,
): Promise<void> {
  return withStorage(settings, async storage => {
    const userId = await findAccount(storage.reader, contact, settings.phoneRegion);
    const node = {engine: storage.engine, fences: new Fences(), heldAccount: () => undefined};
    await node.fences.load(storage.reader);
    const [report] = await commit(storage, node, Date.now, change => work(change, userId));
    console.log(report);
  });
}

export function grant(settings: Settings, contact: string, typedAmount: string): Promise<void> {
  const amount = /^\d+$/.test(typedAmount) ? Number(typedAmount) : 0;
  if (amount < 1 || amount > LIMITS.tokensPerMove) {
    throw new OperatorError(`The amount must be digits alone, from 1 to ${LIMITS.tokensPerMove}.`);
  }
  return changeAccount(
    settings,
    contact,
    async (change, userId) =>
      `Granted ${amount}. The pool now holds ${await grantTokens(change, userId, amount)}.`,
  );
}

export const revoke = (settings: Settings, contact: string): Promise<void> =>
  changeAccount(
    settings,
    contact,
    async (change, id) => `Sessions revoked: ${await endSessions(change, id)}.`,
  );

export function importPlaces(settings: Settings, file: string): Promise<void> {
  return withStorage(settings, async ({writer}) => {
    let shown = 0;
    const {added, known, skipped} = await importAddresses(writer, file, {
      onSkip: (line, problem) => console.error(`Skipped line ${line}: ${problem}`),
      onProgress({rows, fraction}) {
        if (fraction - shown < PROGRESS_STEP) return;
        shown = fraction;
        console.error(`${Math.round(fraction * 100)}%, ${rows} rows`);
      },
    });
    console.log(`Added ${added}, already known ${known}, skipped ${skipped}.`);
  });
}

export function backUpStore(settings: Settings, file: string): void {
  if (settings.databaseUrl) throw new OperatorError('Back up PostgreSQL with its own pg_dump.');
  backUp(embeddedStoreIn(settings), file);
  console.log(`Backed up to ${file}.`);
}

export async function copyStore(settings: Settings): Promise<void> {
  if (!settings.databaseUrl) throw new OperatorError('DATABASE_URL is missing: it names the copy.');
  await copyToPostgres(embeddedStoreIn(settings), settings.databaseUrl, (table, rows) =>
    console.log(`${table}: ${rows}`),
  );
  console.log('Copied. The embedded store is unchanged.');
}
