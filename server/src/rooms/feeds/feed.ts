import {SECOND_MS} from '@jobsite/core/protocol';
import type {Clock} from '@jobsite/core/radio';

import type {Connection} from '../../socket/connection';
import type {OnlineUser} from '../onlineUsers';
import type {Room} from '../room';
import type {Viewpoint} from '../views';
import type {Watches} from './watches';

/** What each of a room's feeds is handed. */
export interface Feed {
  room: Room;
  watches: Watches;
  clock: Clock;
}

export interface Phone extends Viewpoint {
  connection: Connection;
  user: OnlineUser;
}

const PAUSE_MS_PER_PERSON = 2;

/** A crew of 20 hears of a second change within 40 ms. One of 500 gets one update a second. */
export const pauseMsOf = (room: Room): number =>
  Math.min(SECOND_MS, room.crew.size * PAUSE_MS_PER_PERSON);

/** The room's sockets on this node, or those of some users. */
export function* phonesIn(
  {room, clock}: Feed,
  userIds: Iterable<string> = room.users.keys(),
): Generator<Phone> {
  const now = clock.now();
  for (const userId of userIds) {
    const user = room.users.get(userId);
    if (!user) continue;
    const access = user.accessTo(room.jobId, now);
    for (const connection of user.connections) yield {connection, user, room, access, now};
  }
}
