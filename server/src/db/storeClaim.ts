import {Database} from 'bun:sqlite';
import {mkdirSync} from 'node:fs';
import {join} from 'node:path';

import {OperatorError} from '../operatorError';
import type {Mode} from '../settings';
import type {Storage} from './storage';

/**
 * Two servers on one embedded store would each grant the floor. The lock is SQLite's, on a file of
 * its own, so the OS lets go of it however the process ends. Returns the unlock.
 */
export function lockDataDir(dataDir: string): () => void {
  mkdirSync(dataDir, {recursive: true, mode: 0o700});
  const lock = new Database(join(dataDir, 'server.lock'));
  try {
    lock.run('pragma journal_mode = off; begin exclusive');
  } catch (error) {
    lock.close();
    if ((error as NodeJS.ErrnoException).code !== 'SQLITE_BUSY') throw error;
    throw new OperatorError(`Another jobsite-ptt server is using ${dataDir}. Stop it first.`);
  }
  return () => void lock.close();
}

const WRONG_MODE: Record<Mode, string> = {
  serve: 'Local mode made this store, so its accounts and tokens are not real. Use another.',
  local: 'This store belongs to the real service, and local mode would let anyone into it.',
};

/** A store belongs for good to the mode that first served it. */
export async function claimForMode({writer}: Storage, mode: Mode): Promise<void> {
  await writer.updateTable('head').set({mode}).where('mode', 'is', null).execute();
  const head = await writer.selectFrom('head').select('mode').executeTakeFirstOrThrow();
  if (head.mode !== mode) throw new OperatorError(WRONG_MODE[mode]);
}
