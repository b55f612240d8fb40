import {sql} from 'kysely';

import {SECOND_MS} from '@jobsite/core/protocol';
import type {Presence, ReportOutcome} from '@jobsite/core/rules';

import {batched} from '../batched';
import {jsonRows} from '../db/bulk';
import {chunksOf} from '../db/storage';
import type {Services} from '../services';

/** About 10 ms of SQLite's one writer, which other writes share between statements. */
const ROWS_PER_STATEMENT = 1000;
/** While the store is behind or away, history past this is shed, oldest first. */
const MOST_UNWRITTEN = 100_000;

type HistoryRow = [userId: string, at: number, lat: number, lng: number, accuracyM: number];

/** Leaves out the fixes of an account that was deleted while they waited. */
const OF_A_USER = sql`exists (select 1 from users where users.id = value ->> 0)`;

/** Writes history and each person's latest fix behind, in bulk, and in no transaction. */
export class FixWriter {
  private history: HistoryRow[] = [];
  private readonly presences = new Map<string, Presence>();

  /** Resolves once all that was added before the call is stored. */
  readonly flush = batched<void, void>(Infinity, async () => {
    await this.writeLastFixes();
    await this.writeHistory();
    return [];
  });

  constructor(private readonly services: Services) {
    services.every(SECOND_MS, 'fixes', () => this.flush());
  }

  add({person: {id, presence}, history}: ReportOutcome): void {
    if (presence.lastFixAt) this.presences.set(id, presence);
    for (const {at, lat, lng, accuracyM} of history)
      this.history.push([id, at, lat, lng, accuracyM]);
    if (this.history.length > MOST_UNWRITTEN) this.history.splice(0, ROWS_PER_STATEMENT);
  }

  private async writeLastFixes(): Promise<void> {
    const {writer, engine} = this.services.storage;
    // In one order, so that two nodes' statements cannot deadlock.
    for (const userIds of chunksOf([...this.presences.keys()].sort(), ROWS_PER_STATEMENT)) {
      const rows = userIds.map(id => [id, this.presences.get(id)!] as const);
      await sql`insert into "lastFixes" (id, at, presence)
        select value ->> 0, cast(value -> 1 ->> 'lastFixAt' as bigint), value -> 1
        from ${jsonRows(engine, rows)} where ${OF_A_USER}
        on conflict (id) do update set at = excluded.at, presence = excluded.presence
        where excluded.at > "lastFixes".at`.execute(writer);
      for (const [id, written] of rows)
        if (this.presences.get(id) === written) this.presences.delete(id);
    }
  }

  private async writeHistory(): Promise<void> {
    const {writer, engine} = this.services.storage;
    // One person's rows share a page of the index, so they go in together.
    const unwritten = [
      ...Map.groupBy(this.history.splice(0), ([userId]) => userId).values(),
    ].flat();
    try {
      while (unwritten.length > 0) {
        const rows = unwritten.slice(-ROWS_PER_STATEMENT);
        await sql`insert into pings ("userId", at, lat, lng, "accuracyM")
          select value ->> 0, cast(value ->> 1 as bigint), cast(value ->> 2 as double precision),
            cast(value ->> 3 as double precision), cast(value ->> 4 as double precision)
          from ${jsonRows(engine, rows)} where ${OF_A_USER}
          on conflict do nothing`.execute(writer);
        unwritten.length -= rows.length;
      }
    } finally {
      this.history = unwritten.concat(this.history).slice(-MOST_UNWRITTEN);
    }
  }
}
