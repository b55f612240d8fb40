import {FIX_FRESH_MS} from '../protocol';
import {judgeFix} from './fence';
import type {Report, ReportOutcome} from './fixes';
import {isProvenInside} from './joining';
import type {Fix, Person} from './person';
import {nextDeadline} from './settle';
import type {World} from './world';

/**
 * What `applyReport` gives for the commonest report, without weighing every rule: new fixes from
 * someone on a channel, inside its fence and near no other. Null for any other report.
 */
export function applyRoutineFixes(
  before: Person,
  {fixes, background}: Report,
  world: World,
): ReportOutcome | null {
  let person: Person | null = before;
  const history: Fix[] = [];
  for (const fix of fixes) {
    person = afterRoutineFix(person, fix, background, world);
    if (!person) return null;
    history.push(person.presence.position!);
  }
  return fixes.length > 0 ? {person, history} : null;
}

function afterRoutineFix(
  person: Person,
  {lat, lng, accuracyM, at, offShift}: Report['fixes'][number],
  background: boolean,
  world: World,
): Person | null {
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
  return {...person, presence: moved};
}
