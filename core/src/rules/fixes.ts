import {DAY_MS, FIX_FRESH_MS} from '../protocol';
import {sitesNamed} from './activeSite';
import {BELIEVABLE_ACCURACY_M, judgeFix} from './fence';
import {
  type Fix,
  type Outcome,
  type Person,
  type SiteFacts,
  type World,
  exited,
  isOpen,
  withPresence,
  withTrack,
} from './person';
import {mapIdOf} from './recipients';
import {lapse, settle} from './settle';

export const HISTORY_MS = DAY_MS;

export interface Report {
  /** `offShift` marks a fix that the phone took before the shift began. */
  fixes: (Fix & {offShift?: boolean})[];
  background: boolean;
}

export interface ReportOutcome extends Outcome {
  /** The fixes that may be stored. */
  history: Fix[];
}

/** Far above any real overlap. Without it, fences stacked on one spot would tax every ping there. */
const MAX_FENCES_OF_A_KIND = 16;

/** The untracked fences that the fix is inside, as far as there is room for them. */
function fencesEntered(person: Person, fix: Fix, tracked: SiteFacts[], world: World): SiteFacts[] {
  const {presence, seats} = person;
  const entered = world
    .sitesAround(fix)
    .filter(site => !presence.fences[site.id] && site.status === 'live' && !seats[site.id]?.blocked)
    .filter(site => judgeFix(fix, site) === 'inside');
  // Each kind has its own room, so that free fences can never crowd out a real site.
  const kindOf = (site: SiteFacts): string =>
    seats[site.id]?.lastWorkedAt ? 'worked' : site.tokenBalance > 0 ? 'funded' : 'free';
  const counts = new Map<string, number>();
  const hasRoom = (site: SiteFacts): boolean => {
    const count = (counts.get(kindOf(site)) ?? 0) + 1;
    counts.set(kindOf(site), count);
    return count <= MAX_FENCES_OF_A_KIND;
  };
  tracked.forEach(hasRoom);
  return entered.filter(hasRoom);
}

function trackFences(before: Person, fix: Fix, world: World): Person {
  const {now} = world;
  let person = withPresence(before, {lastFixAt: fix.at});
  const tracked = sitesNamed(Object.keys(person.presence.fences), world);
  const entered = now - fix.at <= FIX_FRESH_MS ? fencesEntered(person, fix, tracked, world) : [];

  for (const site of [...tracked, ...entered]) {
    const track = person.presence.fences[site.id];
    const verdict = judgeFix(fix, site);
    if (verdict === 'inside') {
      const {fenceRevision} = site;
      person = withTrack(person, site.id, {insideAt: fix.at, fenceRevision, outsideSince: null});
    } else if (verdict === 'outside' && track) {
      person =
        track.outsideSince === null
          ? withTrack(person, site.id, {...track, outsideSince: now})
          : exited(person, site.id);
    }
  }
  return person;
}

function movePin(person: Person, site: SiteFacts, fix: Fix, world: World): Person {
  const seat = person.seats[site.id]!;
  if (seat.hidden) return person;
  const verdict = judgeFix(fix, site);
  const onThisMap =
    verdict === 'inside' ||
    world
      .sitesAround(fix)
      .some(other => mapIdOf(other) === mapIdOf(site) && judgeFix(fix, other) === 'inside');
  if (onThisMap) return withPresence(person, {position: fix});
  if (seat.role === 'foreman') {
    return verdict === 'outside' ? withPresence(person, {position: null}) : person;
  }
  const believable = verdict === 'neither' && fix.accuracyM <= BELIEVABLE_ACCURACY_M;
  return believable ? withPresence(person, {position: fix}) : person;
}

/** Applies a phone's fixes in time order. Nobody is admitted or charged until the last is in. */
export function applyReport(before: Person, report: Report, world: World): ReportOutcome {
  const {now} = world;
  const fixes = report.fixes
    // Receivers report exactly 0 when they have no fix.
    .filter(({lat, lng}) => lat !== 0 && lng !== 0)
    .map(fix => ({...fix, at: Math.min(fix.at, now)}))
    .sort((a, b) => a.at - b.at);

  let tracked = withPresence(lapse(before, world), {inBackground: report.background});
  const applied = new Set<Fix>();
  for (const fix of fixes) {
    if (fix.at <= (tracked.presence.lastFixAt ?? -Infinity)) continue;
    tracked = trackFences(tracked, fix, world);
    applied.add(fix);
  }

  const {person: settled, charge} = settle(tracked, world);
  const {shiftStartedAt, activeSiteId, fences} = settled.presence;
  if (shiftStartedAt === null) return {person: settled, charge, history: []};

  const [active] = sitesNamed([activeSiteId], world);
  const worked = sitesNamed(Object.keys({...before.presence.fences, ...fences}), world).filter(
    ({id}) => isOpen(before.seats[id]) || isOpen(settled.seats[id]),
  );
  // The phone marks its off-shift fixes. The margin is for one that does not, with a wrong clock.
  const earliest = Math.max(shiftStartedAt - FIX_FRESH_MS, now - HISTORY_MS);
  const history: Fix[] = [];
  let person = settled;
  for (const reported of fixes) {
    const {lat, lng, accuracyM, at, offShift} = reported;
    if (offShift || at < earliest) continue;
    const fix = {lat, lng, accuracyM, at};
    if (worked.some(site => judgeFix(fix, site) !== 'outside')) history.push(fix);
    if (active && applied.has(reported)) person = movePin(person, active, fix, world);
  }
  return {person, charge, history};
}
