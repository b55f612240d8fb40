import {DAY_MS, FIX_FRESH_MS} from '../protocol';
import {BELIEVABLE_ACCURACY_M, judgeFix} from './fence';
import {isProvenInside} from './joining';
import {exitFence} from './leaving';
import {isOwnJob} from './neighbours';
import {type Fix, type Person, isOpen, noted, placeIn, withPresence, withTrack} from './person';
import {lapse, settle, trackedFences} from './settle';
import {type Fence, type World, fencesNamed} from './world';

export const HISTORY_MS = DAY_MS;

export interface Report {
  /** `offShift` marks a fix that the phone took before the shift began. */
  fixes: (Fix & {offShift?: boolean})[];
  background: boolean;
}

export interface ReportOutcome {
  person: Person;
  /** The fixes that may be stored. */
  history: Fix[];
}

/** Far above any real overlap. Without it, fences stacked on one spot would tax every ping there. */
const MAX_FENCES_OF_A_KIND = 16;

/** The untracked fences that the fix is inside, as far as there is room for them. */
function fencesEntered(person: Person, fix: Fix, tracked: Fence[], world: World): Fence[] {
  const {presence, memberships} = person;
  const entered = world
    .fencesAround(fix)
    .filter(fence => !presence.fences[fence.id] && judgeFix(fix, fence) === 'inside');
  if (entered.length === 0) return entered;
  // Each kind has its own room, so that free fences can never crowd out a real site.
  const kindOf = ({id, jobId, status, isFunded}: Fence): string => {
    if (placeIn(person, jobId).blocked) return 'blocked';
    if (memberships[id]?.lastWorkedAt || isOwnJob(person, jobId, world)) return 'worked';
    return `${status} ${isFunded}`;
  };
  const counts = new Map<string, number>();
  const hasRoom = (fence: Fence): boolean => {
    const count = (counts.get(kindOf(fence)) ?? 0) + 1;
    counts.set(kindOf(fence), count);
    return count <= MAX_FENCES_OF_A_KIND;
  };
  tracked.forEach(hasRoom);
  return entered.filter(hasRoom);
}

function trackFences(before: Person, fix: Fix, world: World): Person {
  const {now} = world;
  let person = withPresence(before, {lastFixAt: fix.at});
  const tracked = trackedFences(person, world);
  const entered = now - fix.at <= FIX_FRESH_MS ? fencesEntered(person, fix, tracked, world) : [];

  // Entries come first, so that a step from one of a job's fences into another is no break.
  for (const fence of [...entered, ...tracked]) {
    const track = person.presence.fences[fence.id];
    const verdict = judgeFix(fix, fence);
    if (verdict === 'inside') {
      const {id, fenceRevision} = fence;
      if (!isProvenInside(person, fence, now)) person = noted(person, 'FenceCrossed', fence, true);
      person = withTrack(person, id, {insideAt: fix.at, fenceRevision, outsideSince: null});
    } else if (verdict === 'outside' && track?.outsideSince === null) {
      const doubted = withTrack(person, fence.id, {...track, outsideSince: now});
      person = noted(doubted, 'FenceCrossed', fence, true);
    } else if (verdict === 'outside') {
      person = exitFence(person, fence.id, world);
    }
  }
  return person;
}

function pinAfter(person: Person, active: Fence, fix: Fix, world: World): Fix | null {
  const {hidden, role} = placeIn(person, active.jobId);
  const {position} = person.presence;
  if (hidden) return position;
  const verdict = judgeFix(fix, active);
  const isOnJob =
    verdict === 'inside' ||
    world.fencesOf(active.jobId).some(other => judgeFix(fix, other) === 'inside');
  if (isOnJob) return fix;
  if (role === 'foreman') return verdict === 'outside' ? null : position;
  return verdict === 'neither' && fix.accuracyM <= BELIEVABLE_ACCURACY_M ? fix : position;
}

function movePin(before: Person, active: Fence, fix: Fix, world: World): Person {
  const position = pinAfter(before, active, fix, world);
  const person = withPresence(before, {position});
  if (!position === !before.presence.position) return person;
  return noted(person, position ? 'PinPlaced' : 'PinRemoved', active);
}

/**
 * Applies a phone's fixes in time order. Nobody is admitted or charged until the last is in. Fixes
 * that raise no event change only what `withLaterFixes` carries.
 */
export function applyReport(before: Person, report: Report, world: World): ReportOutcome {
  const {now} = world;
  const fixes = report.fixes
    // Receivers report exactly 0 when they have no fix.
    .filter(({lat, lng}) => lat !== 0 && lng !== 0)
    .map(fix => (fix.at > now ? {...fix, at: now} : fix))
    .sort((a, b) => a.at - b.at);

  let tracked = withPresence(lapse(before, world), {inBackground: report.background});
  const applied = new Set<Fix>();
  for (const fix of fixes) {
    if (fix.at <= (tracked.presence.lastFixAt ?? -Infinity)) continue;
    tracked = trackFences(tracked, fix, world);
    applied.add(fix);
  }

  let person = settle(tracked, world);
  const {shiftStartedAt, activeSiteId, fences} = person.presence;
  if (shiftStartedAt === null) return {person, history: []};

  const active = activeSiteId && world.fence(activeSiteId);
  const worked = fencesNamed(Object.keys({...before.presence.fences, ...fences}), world).filter(
    ({id}) => isOpen(before.memberships[id]) || isOpen(person.memberships[id]),
  );
  // The phone marks its off-shift fixes. The margin is for one that does not, with a wrong clock.
  const earliest = Math.max(shiftStartedAt - FIX_FRESH_MS, now - HISTORY_MS);
  const history: Fix[] = [];
  for (const reported of fixes) {
    const {lat, lng, accuracyM, at, offShift} = reported;
    if (offShift || at < earliest) continue;
    const fix = {lat, lng, accuracyM, at};
    if (worked.some(fence => judgeFix(fix, fence) !== 'outside')) history.push(fix);
    if (active && applied.has(reported)) person = movePin(person, active, fix, world);
  }
  return {person, history};
}

/** Takes from `later`, the same person after more fixes, all that fixes change without an event. */
export function withLaterFixes(person: Person, later: Person['presence'] | null): Person {
  const {lastFixAt, fences, position, activeSiteId} = person.presence;
  if (!later?.lastFixAt || later.lastFixAt <= (lastFixAt ?? 0)) return person;
  const isSamePin = position && later.position && later.activeSiteId === activeSiteId;
  let updated = withPresence(person, {
    lastFixAt: later.lastFixAt,
    inBackground: later.inBackground,
    position: isSamePin && later.position!.at > position.at ? later.position : position,
  });
  for (const [siteId, track] of Object.entries(fences)) {
    const {insideAt = 0, fenceRevision} = later.fences[siteId] ?? {};
    if (fenceRevision === track.fenceRevision && insideAt > track.insideAt) {
      updated = withTrack(updated, siteId, {...track, insideAt});
    }
  }
  return updated;
}
