import type {ServerEvent} from '@jobsite/core/protocol';

import type {SiteRow} from '../db/tables';
import {iso} from '../http/paging';
import {type Changes, differs, rowOf} from '../live/changes';
import {standingOf} from '../presence/standing';
import type {Services} from '../services';
import type {Connection} from '../socket/connection';
import type {ConnectionRegistry} from '../socket/connectionRegistry';
import {isEdited} from './rosterFeed';

const outOfTokens = (site: SiteRow): ServerEvent[] =>
  site.shortSince === null
    ? []
    : [{type: 'out_of_tokens', siteId: site.id, siteName: site.name, since: iso(site.shortSince)}];

/** Tells each person where they stand, and a foreman of a shortage: on connecting, and on a change. */
export function startPersonalFeed({live, clock}: Services, registry: ConnectionRegistry): void {
  const {state} = live;
  const lastTold = new WeakMap<Connection, string>();

  function tellStanding(connection: Connection): void {
    if (!connection.isOpen) return;
    const standing = standingOf(state, connection.userId, clock.now());
    const text = JSON.stringify(standing);
    if (lastTold.get(connection) === text) return;
    lastTold.set(connection, text);
    connection.send({type: 'standing', standing});
  }

  function affectedUserIds({presences, memberships, sites}: Changes): Set<string> {
    const rows = [
      ...memberships.map(rowOf),
      ...sites.filter(isEdited).flatMap(change => state.membershipsOfSite.get(rowOf(change).id)),
    ];
    return new Set([...presences.map(change => rowOf(change).id), ...rows.map(row => row.userId)]);
  }

  registry.on('opened', connection => {
    tellStanding(connection);
    for (const event of state.sitesOfOwner.get(connection.userId).flatMap(outOfTokens)) {
      connection.send(event);
    }
  });

  live.on('changed', changes => {
    for (const userId of affectedUserIds(changes)) {
      registry.connectionsOf(userId).forEach(tellStanding);
    }
    for (const change of changes.sites) {
      if (!differs(change, 'shortSince')) continue;
      const site = rowOf(change);
      for (const connection of registry.connectionsOf(site.ownerId)) {
        for (const event of outOfTokens(site)) connection.send(event);
      }
    }
  });
}
