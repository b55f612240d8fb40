import {MINUTE_MS, SECOND_MS} from '@jobsite/core/protocol';
import {settle} from '@jobsite/core/rules';

import {expireHistory} from './presence/history';
import {applyRule} from './presence/people';
import {expireLog} from './radio/log';
import type {Services} from './services';

/** A node that is further behind than this reloads the live tables instead. */
const JOURNAL_MS = MINUTE_MS;

/** Applies the exits and shift ends that are due. A second node doing the same changes nothing. */
async function enforceDeadlines({live, clock}: Services): Promise<void> {
  await live.refresh();
  const overdue = live.state.overdueUserIds(clock.now());
  // An empty change finds out whether a store that failed can be written again.
  if (overdue.length === 0 && live.writable) return;
  await live.change(draft => {
    for (const userId of overdue) applyRule(draft, userId, settle);
  });
}

export function startUpkeep(services: Services): void {
  const {every, storage, clock} = services;
  every(SECOND_MS, 'deadlines', () => enforceDeadlines(services));
  every(MINUTE_MS, 'retention', async () => {
    await expireHistory(services);
    await expireLog(services);
    await storage.writer
      .deleteFrom('journal')
      .where('at', '<', clock.now() - JOURNAL_MS)
      .execute();
  });
}
