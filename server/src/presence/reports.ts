import {type Ping} from '@jobsite/core/protocol';
import {type Report, applyReport} from '@jobsite/core/rules';

import type {Draft} from '../live/draft';
import type {Services} from '../services';
import {applyRule} from './people';

/** Socket pings wait this long at most, so that hundreds a second share a few commits. */
const GATHER_MS = 250;

export function reportOf(pings: Ping[], background = false): Report {
  return {fixes: pings.map(ping => ({...ping, at: Date.parse(ping.at)})), background};
}

export function recordReport(draft: Draft, userId: string, report: Report): void {
  if (!draft.state.users.get(userId)) return;
  const {history} = applyRule(draft, userId, (person, world) => applyReport(person, report, world));
  for (const fix of history) draft.append('pings', {...fix, userId});
}

/** Gathers the pings that arrive on sockets. The first after a quiet spell goes in at once. */
export class PingInbox {
  private waiting: [userId: string, Report][] = [];
  private pause: NodeJS.Timeout | null = null;

  constructor(private readonly services: Pick<Services, 'live' | 'log'>) {}

  add(userId: string, report: Report): void {
    this.waiting.push([userId, report]);
    if (!this.pause) this.flush();
  }

  flush(): void {
    if (this.pause) clearTimeout(this.pause);
    this.pause = null;
    if (this.waiting.length === 0) return;
    const {live, log} = this.services;
    const commits = this.waiting.map(([userId, report]) =>
      live.change(draft => recordReport(draft, userId, report)),
    );
    // The phone's next fix replaces one that could not be stored.
    Promise.all(commits).catch((err: unknown) => log.warn({err}, 'pings were not stored'));
    this.waiting = [];
    this.pause = setTimeout(() => this.flush(), GATHER_MS).unref();
  }
}
