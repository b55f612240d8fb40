import {type Person, type World, isInJob, isRejected} from '@jobsite/core/rules';

import type {Context} from './context';
import type {OnlineUser} from './onlineUsers';

const RETRY_MS = 1000;

export const hasPartIn = (person: Person, jobId: string, world: World): boolean =>
  person.places[jobId]?.role === 'foreman' ||
  isInJob(person, jobId) ||
  isRejected(person, jobId, world);

/** Puts an online user in the room of each job that they have a part in, and in no other. */
export function attend(context: Context, user: OnlineUser): void {
  const {rooms, users, fences, clock} = context;
  const belongsIn = (jobId: string): boolean =>
    hasPartIn(user.account.person, jobId, fences.worldAt(clock.now()));

  for (const [jobId, room] of user.rooms) if (!belongsIn(jobId)) room.leave(user);
  const entries = Object.keys(user.account.person.places)
    .filter(jobId => !user.rooms.has(jobId) && fences.fence(jobId) && belongsIn(jobId))
    .map(async jobId => {
      const room = await rooms.serve(jobId);
      if (belongsIn(jobId)) room.enter(user);
    });
  user.entered = Promise.all(entries);
  user.entered.catch(() => {
    setTimeout(() => users.get(user.id) === user && attend(context, user), RETRY_MS).unref();
  });
}
