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
    await fences.load(db, since);
    for (const [table, held] of [
      ['users', users],
      ['jobs', rooms],
    ] as const) {
      if (held.size === 0) continue;
      const changed = db
        .selectFrom(table)
        .select(['id', 'revision'])
        .where('changedAt', '>', since);
      for (const {id, revision} of await changed.execute()) held.get(id)?.follower.expect(revision);
      held.dropIdle();
    }
    checkedAt = startedAt;
  }

  every(RECONCILE_MS, 'reconcile', () =>
    reconcile().catch((error: unknown) => {
      if (!(error instanceof DatabaseAway)) throw error;
    }),
  );
}
