import {mapIdOf} from '@jobsite/core/rules';

import {getOrSet} from '../getOrSet';
import {rowOf} from '../live/changes';
import type {Services} from '../services';
import {type Access, accessTo, knownSite} from '../sites/access';
import type {Connection} from '../socket/connection';
import type {ConnectionRegistry} from '../socket/connectionRegistry';
import {eventFrame} from '../socket/frames';
import {isSuperseded} from './mapNews';

interface Watch {
  siteId: string;
  mapId: string;
  access: Access;
}

/** Which map each socket has on screen. */
export class Watchers {
  /** Null for a socket that has said that it shows none. One that has said nothing is absent. */
  private readonly watches = new Map<Connection, Watch | null>();
  private readonly byMap = new Map<string, Set<Connection>>();

  constructor(
    private readonly services: Services,
    registry: ConnectionRegistry,
  ) {
    registry.on('closed', connection => {
      this.set(connection, null);
      this.watches.delete(connection);
    });
    services.live.on('changed', ({memberships}) => {
      for (const change of memberships) {
        for (const each of registry.connectionsOf(rowOf(change).userId)) this.review(each);
      }
    });
  }

  watch(connection: Connection, siteId: string | null): void {
    const {userId} = connection;
    this.set(connection, null);
    const watch = siteId === null ? null : this.watchOf(userId, siteId);
    connection.unqueue(frame => isSuperseded(frame, userId, watch && watch.mapId));
    this.set(connection, watch);
  }

  /** Whether the socket wants other people's roster changes on this map. */
  wantsRoster(connection: Connection, mapId: string): boolean {
    return !this.watches.has(connection) || this.isWatching(connection, mapId);
  }

  isWatching(connection: Connection, mapId: string): boolean {
    return this.watches.get(connection)?.mapId === mapId;
  }

  watchersOf(mapId: string): Connection[] {
    return [...(this.byMap.get(mapId) ?? [])];
  }

  /** The socket's access to its map as of now. If that has changed, the phone is told to reload. */
  review(connection: Connection): Access {
    const watch = this.watches.get(connection);
    if (!watch) return 'outsider';
    const {live, clock} = this.services;
    const access = accessTo(live.state, watch.mapId, connection.userId, clock.now());
    if (access !== watch.access) this.set(connection, {...watch, access});
    return access;
  }

  private watchOf(userId: string, siteId: string): Watch {
    const {live, clock} = this.services;
    const {site, access} = knownSite(live.state, userId, siteId, clock.now());
    return {siteId, mapId: mapIdOf(site), access};
  }

  private set(connection: Connection, watch: Watch | null): void {
    const before = this.watches.get(connection);
    const peers = before && this.byMap.get(before.mapId);
    if (before && peers?.delete(connection) && peers.size === 0) this.byMap.delete(before.mapId);
    this.watches.set(connection, watch);
    if (!watch) return;
    getOrSet(this.byMap, watch.mapId, () => new Set()).add(connection);
    connection.queue(eventFrame({type: 'watching', siteId: watch.siteId}));
  }
}
