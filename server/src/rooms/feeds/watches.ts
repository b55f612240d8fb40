import type {Access} from '@jobsite/core/rules';

import {getOrSet} from '../../getOrSet';
import type {Connection} from '../../socket/connection';

export interface Watch {
  siteId: string;
  jobId: string;
  /** The access that the socket was sent the map with. Null until it has been. */
  access: Access | null;
}

const NONE: ReadonlyMap<Connection, Watch> = new Map();

/** Which map each socket has on screen. */
export class Watches {
  private readonly bySocket = new WeakMap<Connection, Watch | null>();
  private readonly byJob = new Map<string, Map<Connection, Watch>>();

  get(connection: Connection): Watch | null {
    return this.bySocket.get(connection) ?? null;
  }

  /** A program that never sends `watch` is sent every change, as plain JSON. */
  wantsEverything(connection: Connection): boolean {
    return !this.bySocket.has(connection);
  }

  isWatching(connection: Connection, jobId: string): boolean {
    return this.get(connection)?.jobId === jobId;
  }

  /** Whether the socket is sent the job's changes as they happen, in either form. */
  follows(connection: Connection, jobId: string): boolean {
    return this.isWatching(connection, jobId) || this.wantsEverything(connection);
  }

  of(jobId: string): ReadonlyMap<Connection, Watch> {
    return this.byJob.get(jobId) ?? NONE;
  }

  *all(): Generator<[Connection, Watch]> {
    for (const watches of this.byJob.values()) yield* watches;
  }

  set(connection: Connection, watch: Watch | null): void {
    const before = this.get(connection);
    const others = before && this.byJob.get(before.jobId);
    if (others?.delete(connection) && others.size === 0) this.byJob.delete(before!.jobId);
    this.bySocket.set(connection, watch);
    if (watch) getOrSet(this.byJob, watch.jobId, () => new Map()).set(connection, watch);
  }
}
