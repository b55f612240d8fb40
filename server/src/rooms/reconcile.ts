import {sql} from 'kysely';

import {SECOND_MS} from '@jobsite/core/protocol';

import {DatabaseAway} from '../db/faults';
import type {Context} from './context';

export const RECONCILE_MS = 500;
/** A row is dated when its transaction begins, and by another node's clock. */
const OVERLAP_MS = 5 * SECOND_MS;

/**
 * Finds the commits that were never announced here: an operator's command, or one whose node died
 * or lost the broker. It also lets go of idle users and rooms, since that is safe only while the
 * database could give them back.
 */
export function startReconciling({storage, clock, every, fences, rooms, users}: Context): void {
  const db = storage.reader;
  let checkedAt = clock.now();

  async function reconcile(): Promise<void> {
    const [since, startedAt] = [checkedAt - OVERLAP_MS, clock.now()];
    // One statement, since every node asks twice a second however little it serves.
    const {rows} = await sql<{kind: 'site' | 'user' | 'job'; id: string; revision: number}>`
      select 'site' as kind, id, revision from sites where "changedAt" > ${since}
      union all select 'user', id, revision from users where "changedAt" > ${since}
      union all select 'job', id, revision from jobs where "changedAt" > ${since}`.execute(db);
    if (rows.some(({kind, id, revision}) => kind === 'site' && fences.isBehind(id, revision)))
      await fences.load(db, since);
    for (const {kind, id, revision} of rows) {
      if (kind !== 'site') (kind === 'user' ? users : rooms).get(id)?.follower.expect(revision);
    }
    for (const held of [users, rooms]) held.dropIdle();
    checkedAt = startedAt;
  }

  every(RECONCILE_MS, 'reconcile', () =>
    reconcile().catch((error: unknown) => {
      if (!(error instanceof DatabaseAway)) throw error;
    }),
  );
}
