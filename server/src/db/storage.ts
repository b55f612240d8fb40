import {Kysely} from 'kysely';
import {mkdirSync} from 'node:fs';
import {join} from 'node:path';

import {OperatorError} from '../operatorError';
import type {Settings} from '../settings';
import {migrate} from './migrate';
import {sqliteDialect} from './sqliteDialect';
import type {Tables} from './tables';

export type Engine = 'sqlite' | 'postgres';
export type Db = Kysely<Tables>;

export interface Storage {
  engine: Engine;
  /** SQLite has one, so inside a transaction use that: this would wait for it to end. */
  writer: Db;
  /** Sees all that is committed, and never waits for the writer. */
  reader: Db;
  /**
   * Moves on whatever the store has answered, without waiting for the loop's next turn. A turn that
   * reads a flood lasts tens of milliseconds, and SQLite's one writer would idle through it.
   */
  takeReplies?(): void;
  close(): Promise<void>;
}

export const sqliteFile = (dataDir: string): string => join(dataDir, 'jobsite.sqlite');

export interface Handles extends Pick<Storage, 'writer' | 'reader' | 'takeReplies'> {
  migrate(): Promise<void>;
  close?(): Promise<void>;
}

function openSqlite(dataDir: string): Handles {
  mkdirSync(dataDir, {recursive: true, mode: 0o700});
  const file = sqliteFile(dataDir);
  const writing = sqliteDialect({file, readonly: false});
  const reading = sqliteDialect({file, readonly: true});
  const writer: Db = new Kysely({dialect: writing});
  return {
    writer,
    reader: new Kysely({dialect: reading}),
    takeReplies() {
      writing.takeReply();
      reading.takeReply();
    },
    migrate: () => migrate(writer, 'sqlite'),
  };
}

/** Opens the store, creating or migrating it first. */
export async function openStorage({
  dataDir,
  databaseUrl,
}: Pick<Settings, 'dataDir' | 'databaseUrl'>): Promise<Storage> {
  const engine = databaseUrl ? 'postgres' : 'sqlite';
  const handles = databaseUrl
    ? (await import('./postgres')).openPostgres(databaseUrl)
    : openSqlite(dataDir);
  const {writer, reader, takeReplies} = handles;
  const close = async (): Promise<void> => {
    await reader.destroy();
    // The last connection to close folds SQLite's log into the file, and only a writer can.
    await writer.destroy();
    await handles.close?.();
  };
  try {
    await handles.migrate();
  } catch (error) {
    await close();
    const {message, code} = ((error as Error).cause ?? error) as NodeJS.ErrnoException;
    const store = databaseUrl ? 'DATABASE_URL' : sqliteFile(dataDir);
    throw new OperatorError(`Cannot open ${store}: ${message || code}`, {cause: error});
  }
  return {engine, writer, reader, takeReplies, close};
}

/** Both engines cap the parameters of one statement, and short statements keep the loop free. */
export function* chunksOf<Item>(items: readonly Item[], size = 200): Generator<Item[]> {
  for (let at = 0; at < items.length; at += size) yield items.slice(at, at + size);
}
