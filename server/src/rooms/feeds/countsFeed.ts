import {SECOND_MS} from '@jobsite/core/protocol';

import {getOrSet} from '../../getOrSet';
import type {Connection} from '../../socket/connection';
import {type Frame, eventFrame} from '../../socket/frames';
import {throttled} from '../../throttled';
import {countsView, isListedFor, siteView} from '../views';
import {type Feed, type Phone, pauseMsOf, phonesIn} from './feed';

/** For a worker with no map open, the pause grows through these while the counts keep changing. */
const UNHURRIED_PAUSES_MS = [0.25, 1, 4, 15, 45].map(seconds => seconds * SECOND_MS);

interface Counts {
  frame: Frame;
  pendingCount: number;
}

/** Keeps phones' balances and head counts true, at a cost that fits how closely they look. */
export class CountsFeed {
  private readonly told = new WeakMap<Connection, Map<string, Counts>>();
  private streak = 0;
  private streakEndsAt = 0;

  constructor(private readonly feed: Feed) {
    const {room} = feed;
    const tellClose = throttled(
      () => pauseMsOf(room),
      () => this.tell(phone => this.looksClosely(phone)),
    );
    const tellRest = throttled(
      () => this.nextPauseMs(),
      () => this.tell(() => true),
    );
    for (const event of ['member', 'site'] as const) room.on(event, tellClose).on(event, tellRest);
  }

  /** For a phone that has just come out of a pocket. */
  catchUp({userId}: Connection): void {
    this.tell(() => true, [userId]);
  }

  private nextPauseMs(): number {
    const now = performance.now();
    this.streak = now < this.streakEndsAt ? this.streak + 1 : 0;
    const pauseMs = UNHURRIED_PAUSES_MS[this.streak] ?? UNHURRIED_PAUSES_MS.at(-1)!;
    this.streakEndsAt = now + pauseMs + 5 * SECOND_MS;
    return pauseMs;
  }

  private looksClosely({connection, access, room}: Phone): boolean {
    return access === 'foreman' || this.feed.watches.follows(connection, room.jobId);
  }

  private tell(isDue: (phone: Phone) => boolean, userIds?: string[]): void {
    const {room, watches} = this.feed;
    const built = new Map<string, Counts>();
    for (const phone of phonesIn(this.feed, userIds)) {
      const {connection, access, user} = phone;
      if (access === 'outsider' || !isDue(phone)) continue;
      const isWhole = watches.wantsEverything(connection);
      const told = getOrSet(this.told, connection, () => new Map<string, Counts>());
      for (const site of room.sites.values()) {
        const isShown = this.looksClosely(phone) || isListedFor(phone, user.account, site);
        if (!isShown || site.status === 'archived') continue;
        const counts = getOrSet(built, `${site.id} ${access} ${isWhole}`, () => {
          const counts = countsView(phone, site);
          const frame = eventFrame(
            isWhole
              ? {type: 'site_update', site: siteView(phone, site)}
              : {type: 'site_counts', siteId: site.id, ...counts},
          );
          return {frame, pendingCount: counts.pendingCount};
        });
        const last = told.get(site.id);
        // Only workers who wait for a foreman are worth waking a modem for.
        const canWait = connection.isResting && counts.pendingCount === (last?.pendingCount ?? 0);
        if (canWait || counts.frame.data === last?.frame.data) continue;
        told.set(site.id, counts);
        connection.queue(counts.frame);
      }
    }
  }
}
