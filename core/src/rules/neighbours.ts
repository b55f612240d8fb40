import {DAY_MS} from '../protocol';
import {distanceM} from './geo';
import {leaveLists} from './leaving';
import {type Person, placeIn, withPlace} from './person';
import type {World} from './world';

// Anyone can draw a fence anywhere for free, so one that touches a worker's own job gets nothing.

const OWN_JOB_MS = 7 * DAY_MS;

export function isOwnJob(person: Person, jobId: string, {now}: World): boolean {
  const {ownAt, blocked} = placeIn(person, jobId);
  return !blocked && ownAt !== null && now - ownAt < OWN_JOB_MS;
}

/** Archived own jobs are forgotten here, so that one which reopens is a neighbour like any other. */
export function withOwnJob(before: Person, jobId: string, world: World): Person {
  let person = before;
  for (const otherId in before.places) {
    if (!world.fence(otherId)) person = withPlace(person, otherId, {ownAt: null});
  }
  return withPlace(person, jobId, {ownAt: world.now});
}

/** Whether two jobs have different owners, and circles that overlap. */
export function areRivals(jobId: string, otherId: string, world: World): boolean {
  const others = world.fencesOf(otherId);
  return world
    .fencesOf(jobId)
    .some(fence =>
      others.some(
        other =>
          fence.ownerId !== other.ownerId &&
          distanceM(fence, other) < fence.radiusM + other.radiusM,
      ),
    );
}

export function isNeighbour(person: Person, jobId: string, world: World): boolean {
  if (isOwnJob(person, jobId, world) || placeIn(person, jobId).isOwner) return false;
  return Object.keys(person.places).some(
    ownId => isOwnJob(person, ownId, world) && areRivals(jobId, ownId, world),
  );
}

/** Takes the person off the lists of whichever of these jobs are neighbours. */
export function leaveNeighbours(before: Person, jobIds: Iterable<string>, world: World): Person {
  let person = before;
  for (const jobId of jobIds) {
    if (isNeighbour(person, jobId, world)) person = leaveLists(person, jobId, world);
  }
  return person;
}
