import {Database} from 'bun:sqlite';
import {copyFileSync, existsSync, renameSync, rmSync, writeFileSync} from 'node:fs';

import {OperatorError} from '../operatorError';
import {SCHEMA_VERSION} from './migrate';
import {sqliteFile} from './storage';
import {lockDataDir} from './storeClaim';

function withDatabase<Result>(file: string, use: (db: Database) => Result): Result {
  const db = new Database(file, {readonly: true});
  try {
    db.run('pragma busy_timeout = 10000');
    return use(db);
  } finally {
    db.close();
  }
}

/** Writes the file under another name first, so that half of one is never taken for the whole. */
function createWhole(file: string, fill: (draft: string) => void): void {
  const draft = `${file}.partial`;
  try {
    writeFileSync(draft, '', {mode: 0o600});
    fill(draft);
    renameSync(draft, file);
  } finally {
    rmSync(draft, {force: true});
  }
}

/** Copies the embedded store as of one moment, without holding up a running server. */
export function backUp(dataDir: string, file: string): void {
  if (existsSync(file)) throw new OperatorError(`${file} exists already. Name a new file.`);
  createWhole(file, draft =>
    withDatabase(sqliteFile(dataDir), db => db.run('vacuum into ?', [draft])),
  );
}

function checkBackup(file: string): void {
  let version: unknown;
  try {
    version = withDatabase(file, db => {
      const valueOf = (sql: string): unknown => db.query(sql).values()[0]?.[0];
      if (valueOf('pragma integrity_check') !== 'ok') throw new Error('it is damaged');
      return valueOf('select max(version) from migrations');
    });
  } catch (error) {
    throw new OperatorError(`${file} is not a whole backup: ${(error as Error).message}.`);
  }
  if (Number(version) > SCHEMA_VERSION) throw new OperatorError(`${file} is from a newer version.`);
}

/** Never replaces a store: what is there may be newer than the backup. */
export function restore(file: string, dataDir: string): void {
  checkBackup(file);
  const unlock = lockDataDir(dataDir);
  try {
    const store = sqliteFile(dataDir);
    if (existsSync(store) || existsSync(`${store}-wal`)) {
      throw new OperatorError(`${dataDir} holds a store already. Restore into a new folder.`);
    }
    createWhole(store, draft => copyFileSync(file, draft));
  } finally {
    unlock();
  }
}
