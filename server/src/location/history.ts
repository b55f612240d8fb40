import {MINUTE_MS} from '@jobsite/core/protocol';
import {HISTORY_MS} from '@jobsite/core/rules';

import type {Services} from '../services';

/** One statement's share of the table, small enough that no commit waits long behind it. */
const WINDOW_MS = MINUTE_MS;
/** Each of one person's fixes is on a page of its own, so fewer of them make a short statement. */
const FIXES_PER_ERASURE = 200;

export async function expireHistory({storage, clock}: Services): Promise<void> {
  const before = clock.now() - HISTORY_MS;
  await storage.writer.deleteFrom('lastFixes').where('at', '<', before).execute();
  for (;;) {
    const oldest = await storage.reader
      .selectFrom('pings')
      .select('at')
      .orderBy('at')
      .limit(1)
      .executeTakeFirst();
    if (!oldest || oldest.at >= before) return;
    await storage.writer
      .deleteFrom('pings')
      .where('at', '<', Math.min(oldest.at + WINDOW_MS, before))
      .execute();
  }
}

export async function eraseHistory({storage: {writer}}: Services, userId: string): Promise<void> {
  await writer.deleteFrom('lastFixes').where('id', '=', userId).execute();
  const some = writer
    .selectFrom('pings')
    .select('at')
    .where('userId', '=', userId)
    .limit(FIXES_PER_ERASURE);
  const erase = writer.deleteFrom('pings').where('userId', '=', userId).where('at', 'in', some);
  while ((await erase.executeTakeFirstOrThrow()).numDeletedRows > 0);
}
