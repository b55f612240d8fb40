import {SECOND_MS} from '@jobsite/core/protocol';
import {activeSiteOf, isOnShift} from '@jobsite/core/rules';

import type {Connection} from '../../socket/connection';
import type {Context} from '../context';
import {roomChannel} from '../events';
import type {Room} from '../room';

/** So that a foreman's glances at the map do not switch every phone's pace back and forth. */
const WATCHED_FOR_MS = 40 * SECOND_MS;
const RENEW_MS = 10 * SECOND_MS;

/** Tells phones on shift whether anybody, on any node, has their map open. */
export class WatchedFeed {
  private readonly watchedAt = new WeakMap<Room, number>();
  private readonly toldWatched = new WeakSet<Connection>();

  constructor(private readonly context: Context) {}

  serve(room: Room): void {
    room.on('watched', () => {
      const wasWatched = this.isWatched(room, WATCHED_FOR_MS);
      this.watchedAt.set(room, this.context.clock.now());
      if (wasWatched) return;
      for (const {connections} of room.users.values()) {
        // A phone in a pocket is told with its next fix, when its modem is awake anyway.
        for (const connection of connections) if (!connection.isResting) this.tell(connection);
      }
    });
  }

  /** Call often while the room's map is open on this node. */
  renew(room: Room): void {
    if (this.isWatched(room, RENEW_MS)) return;
    void this.context.pubsub.publish(roomChannel(room.jobId), {type: 'Watched'});
  }

  tell(connection: Connection): void {
    const {account, rooms} = this.context.users.of(connection);
    const {person} = account;
    const room = rooms.get(activeSiteOf(person)?.jobId ?? '');
    const isWatched = !!room && isOnShift(person.presence) && this.isWatched(room, WATCHED_FOR_MS);
    if (isWatched === this.toldWatched.has(connection)) return;
    if (isWatched) this.toldWatched.add(connection);
    else this.toldWatched.delete(connection);
    connection.send({type: 'watched', isWatched});
  }

  private isWatched(room: Room, withinMs: number): boolean {
    return this.context.clock.now() - (this.watchedAt.get(room) ?? 0) < withinMs;
  }
}
