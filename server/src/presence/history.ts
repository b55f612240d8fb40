import {MINUTE_MS} from '@jobsite/core/protocol';
import {HISTORY_MS} from '@jobsite/core/rules';

import type {Services} from '../services';

/** One statement's share of the table, small enough that no commit waits long behind it. */
const WINDOW_MS = 5 * MINUTE_MS;

/** Deletes the fixes made before `before`: everyone's, or one user's. */
async function deletePings(
  {storage}: Pick<Services, 'storage'>,
  before: number,
  userId?: string,
): Promise<void> {
  for (let from = 0; ;) {
    const oldest = await storage.reader
      .selectFrom('pings')
      .select('at')
      .where('at', '>=', from)
      .orderBy('at')
      .limit(1)
      .executeTakeFirst();
    if (!oldest || oldest.at >= before) return;
    from = Math.min(oldest.at + WINDOW_MS, before);
    await storage.writer
      .deleteFrom('pings')
      .where('at', '>=', oldest.at)
      .where('at', '<', from)
      .$if(userId !== undefined, query => query.where('userId', '=', userId!))
      .execute();
  }
}

export const expireHistory = (services: Services): Promise<void> =>
  deletePings(services, services.clock.now() - HISTORY_MS);

export const eraseHistory = (services: Services, userId: string): Promise<void> =>
  deletePings(services, services.clock.now() + WINDOW_MS, userId);
