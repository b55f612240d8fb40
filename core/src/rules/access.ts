import {MINUTE_MS} from '../protocol';
import {type Person, isInJob, placeIn} from './person';

/** A phone silent for this long may be anywhere, so it is sent no positions. */
const SILENCE_BLIND_MS = 30 * MINUTE_MS;

/**
 * How much of a job someone may see. `silent` is an approved worker whose phone has sent no fix
 * for a while: they keep the roster and lose the positions. An `outsider` sees only themselves.
 */
export type Access = 'foreman' | 'crew' | 'silent' | 'outsider';

export function accessTo(person: Person, jobId: string, now: number): Access {
  const {role, hidden} = placeIn(person, jobId);
  if (role === 'foreman') return 'foreman';
  if (hidden || !isInJob(person, jobId, 'approved')) return 'outsider';
  return now - (person.presence.lastFixAt ?? 0) < SILENCE_BLIND_MS ? 'crew' : 'silent';
}

export const seesPositions = (access: Access): boolean => access === 'foreman' || access === 'crew';
