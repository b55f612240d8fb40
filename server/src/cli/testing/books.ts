import {Database} from 'bun:sqlite';
import {expect} from 'vitest';

import {sqliteFile} from '../../db/storage';

/** Checks an embedded store's pages and its accounting, and returns what its ledger records. */
export function auditStore(dataDir: string) {
  const db = new Database(sqliteFile(dataDir), {readonly: true});
  const column = (sql: string) => db.query(sql).values().flat();
  try {
    expect(column('pragma integrity_check')).toEqual(['ok']);
    expect(
      column(`select id from users where pool <>
        (select total(delta) from ledger where ownerId = users.id and siteId is null)`),
    ).toEqual([]);
    expect(
      column(`select id from sites where tokenBalance <>
        (select total(delta) from ledger where siteId = sites.id)`),
    ).toEqual([]);
    expect(column('select tokenLedgerId from dayPasses order by 1')).toEqual(
      column("select id from ledger where kind = 'dayPass' order by 1"),
    );
    return {
      purchases: column("select id from ledger where kind = 'purchase'").length,
      moveIds: column('select moveId from ledger where moveId is not null'),
      passHolders: column('select userId from dayPasses'),
    };
  } finally {
    db.close();
  }
}
