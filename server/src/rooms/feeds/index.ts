import type {Fence} from '@jobsite/core/rules';

import {SLICE, inSlices} from '../../inSlices';
import type {Connection} from '../../socket/connection';
import {attend} from '../attendance';
import type {Context} from '../context';
import type {OnlineUser} from '../onlineUsers';
import type {Room} from '../room';
import {CountsFeed} from './countsFeed';
import {feedGroups} from './groupFeed';
import {MapFeed} from './mapFeed';
import {PersonalFeed} from './personalFeed';
import {feedRoster} from './rosterFeed';
import {feedSites} from './siteFeed';
import {WatchedFeed} from './watchedFeed';
import {Watches} from './watches';

/** A fence is announced just before the people that its change moved, who are worth waiting for. */
const FENCE_GATHER_MS = 100;

export interface Feeds {
  watch(connection: Connection, siteId: string | null): Promise<void>;
  /** The phone has just sent something, so its modem is awake. */
  onPhoneActive(connection: Connection): void;
}

/** Keeps every socket on this node up to date, with all but voice. */
export function startFeeds(context: Context): Feeds {
  const {users, rooms, fences, registry, clock, log} = context;
  const watches = new Watches();
  const personal = new PersonalFeed(context, watches);
  const watched = new WatchedFeed(context);
  const maps = new MapFeed(context, watches, watched);
  const counts = new WeakMap<Room, CountsFeed>();

  rooms.onServed(room => {
    const feed = {room, watches, clock};
    for (const start of [feedRoster, feedSites, feedGroups]) start(feed);
    counts.set(room, new CountsFeed(feed));
    watched.serve(room);
  });

  function refresh(user: OnlineUser): void {
    attend(context, user);
    personal.tellStanding(user);
    for (const connection of user.connections) maps.review(connection);
  }

  users.events.on('AccountChanged', (user, {events}) => {
    refresh(user);
    personal
      .tellEvents(user, events)
      .catch((err: unknown) => log.warn({err}, 'a phone was not told'));
  });

  const changedFences: Fence[] = [];
  function refreshAroundFences(): void {
    const ids = new Set(changedFences.splice(0).flatMap(({id, jobId}) => [id, jobId]));
    inSlices(users.all(), SLICE.checks, user => {
      const {presence, places} = user.account.person;
      const isAround = [presence.fences, places].flatMap(Object.keys).some(id => ids.has(id));
      if (isAround && users.get(user.id) === user) refresh(user);
    });
  }
  fences.on('changed', fence => {
    if (changedFences.push(fence) === 1) setTimeout(refreshAroundFences, FENCE_GATHER_MS).unref();
  });

  registry.on('opened', (connection, heard) => {
    const user = users.of(connection);
    connection.onWake = () => user.rooms.forEach(room => counts.get(room)!.catchUp(connection));
    personal.tellStanding(user);
    watched.tell(connection);
    for (const room of user.rooms.values()) room.emit('phoneEntered', connection, heard);
  });
  registry.on('closed', connection => {
    watches.set(connection, null);
    for (const room of users.of(connection).rooms.values()) room.emit('phoneLeft', connection);
  });

  return {
    watch: (connection, siteId) => maps.watch(connection, siteId),
    onPhoneActive: connection => watched.tell(connection),
  };
}
