import {type Fix, type Person, activeSiteOf} from '@jobsite/core/rules';

import {getOrSet} from '../getOrSet';
import type {Context} from '../rooms/context';
import {roomChannel} from '../rooms/events';
import {throttled} from '../throttled';

const GATHER_MS = 100;

/** Returns the function that moves a person's pin, in each of their job's rooms. */
export function pinMover({rooms, pubsub}: Context): (person: Person) => void {
  const untold = new Map<string, Map<string, Fix>>();
  const tellSoon = throttled(
    () => GATHER_MS,
    () => {
      for (const [jobId, moves] of untold) {
        void pubsub.tellOthers(roomChannel(jobId), {type: 'Moved', moves: [...moves]});
      }
      untold.clear();
    },
  );

  return person => {
    const {position} = person.presence;
    if (!position) return;
    const {jobId} = activeSiteOf(person)!;
    const room = rooms.get(jobId);
    room?.move(person.id, position);
    if (room && !room.reach.isShared) return;
    getOrSet(untold, jobId, () => new Map()).set(person.id, position);
    tellSoon();
  };
}
