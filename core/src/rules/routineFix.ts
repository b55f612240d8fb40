import {FIX_FRESH_MS} from '../protocol';
import {judgeFix} from './fence';
import type {Report, ReportOutcome} from './fixes';
import {isProvenInside} from './joining';
import type {Person} from './person';
import {nextDeadline} from './settle';
import type {World} from './world';

/**
 * What `applyReport` gives for the commonest report, without weighing every rule: one new fix from
 * someone on a channel, inside its fence and near no other. Null for any other report.
 */
export function applyRoutineFix(
  person: Person,
  {fixes, background}: Report,
  world: World,
): ReportOutcome | null {
  if (fixes.length !== 1) return null;
  const {lat, lng, accuracyM, at, offShift} = fixes[0]!;
  const fix = {lat, lng, accuracyM, at};
  const {presence} = person;
  const {now} = world;
  const around = world.fencesAround(fix);
  const fence = around[0]!;
  const isRoutine =
    around.length === 1 &&
    person.memberships[fence.id]?.onChannel &&
    Object.keys(presence.fences).length === 1 &&
    presence.position !== null &&
    nextDeadline(presence) > now &&
    isProvenInside(person, fence, now) &&
    !offShift &&
    lat * lng !== 0 &&
    at > presence.lastFixAt! &&
    at <= now &&
    now - at <= FIX_FRESH_MS &&
    judgeFix(fix, fence) === 'inside';
  if (!isRoutine) return null;

  const track = {insideAt: at, fenceRevision: fence.fenceRevision, outsideSince: null};
  const moved = {
    ...presence,
    lastFixAt: at,
    inBackground: background,
    position: fix,
    fences: {[fence.id]: track},
  };
  return {person: {...person, presence: moved}, history: [fix]};
}
