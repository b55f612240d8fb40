import {areRivals, isOwnJob} from './neighbours';
import {type Person, isOnShift, isOpen, placeIn} from './person';
import {isCurrent} from './siteDay';
import {type Fence, type World, fencesNamed} from './world';

/** Whether the site could be the active one: they are in its fence, or it is theirs and picked. */
export function isCandidate({id, presence, memberships}: Person, fence: Fence): boolean {
  const picked = fence.ownerId === id && presence.pickedSiteId === fence.id;
  return isOpen(memberships[fence.id]) && (picked || fence.id in presence.fences);
}

function couldCarry(person: Person, fence: Fence, {now}: World): boolean {
  const passDay = person.memberships[fence.id]?.passDay ?? null;
  return fence.isFunded || fence.ownerId === person.id || isCurrent(passDay, fence, now);
}

/** Inside funded fences of several owners, with no own job among them, only they can say whose. */
export function mustPick(person: Person, tracked: Fence[], world: World): boolean {
  if (tracked.length < 2) return false;
  const isOwn = ({jobId}: Fence): boolean => isOwnJob(person, jobId, world);
  const undoubted = tracked.filter(({id}) => person.presence.fences[id]!.outsideSince === null);
  if (undoubted.some(isOwn)) return false;
  // One outside fix rules out yesterday's site across town, but beside a rival it may be a stray.
  const mayBeIn = (fence: Fence): boolean =>
    undoubted.length === 0 ||
    undoubted.some(other => other === fence || areRivals(fence.jobId, other.jobId, world));
  const funded = tracked.filter(
    fence =>
      !isOwn(fence) &&
      !placeIn(person, fence.jobId).blocked &&
      couldCarry(person, fence, world) &&
      mayBeIn(fence),
  );
  return funded.some(({ownerId}) => ownerId !== funded[0]!.ownerId);
}

/** The site whose channel they are on, or whose pause they are waiting out, and so keep. */
function heldSite(person: Person, world: World): Fence | undefined {
  const {activeSiteId} = person.presence;
  const fence = activeSiteId ? world.fence(activeSiteId) : undefined;
  if (!fence || !isCandidate(person, fence)) return undefined;
  return fence.status === 'paused' || person.memberships[fence.id]!.onChannel ? fence : undefined;
}

type Preference = (fence: Fence, rivals: Fence[]) => number | boolean;

/** Narrows the sites to the highest scorers of each preference in turn. */
function preferred(fences: Fence[], preferences: Preference[]): Fence | undefined {
  let rivals = fences;
  for (const score of preferences) {
    if (rivals.length < 2) break;
    const scores = rivals.map(fence => Number(score(fence, rivals)));
    const best = Math.max(...scores);
    rivals = rivals.filter((_, index) => scores[index] === best);
  }
  return rivals[0];
}

export function chooseActiveSite(
  person: Person,
  tracked: Fence[],
  world: World,
): Fence | undefined {
  const held = heldSite(person, world);
  if (held) return held;

  const {presence, memberships} = person;
  const [picked] = fencesNamed([presence.pickedSiteId], world);
  if (picked && isCandidate(person, picked)) return picked;

  let candidates = tracked.filter(fence => isCandidate(person, fence));
  if (mustPick(person, tracked, world)) {
    candidates = candidates.filter(({jobId}) => isOwnJob(person, jobId, world));
  } else if (candidates.length === 0 && presence.pickedSiteId === null && isOnShift(presence)) {
    // An owner who names no site and stands in none still hears their latest one.
    const owned = fencesNamed(Object.keys(memberships), world).filter(
      ({ownerId}) => ownerId === person.id,
    );
    const current = owned.find(({id}) => id === presence.activeSiteId);
    candidates = current ? [current] : owned;
  }
  return preferred(candidates, [
    ({status}) => status === 'live',
    // Yesterday's site, which this very fix is outside, must not delay today's.
    ({id}) => !presence.fences[id]?.outsideSince,
    ({jobId}) => placeIn(person, jobId).approvedBefore,
    ({id}) => memberships[id]!.lastWorkedAt ?? 0,
    fence => couldCarry(person, fence, world),
    ({id, jobId}, rivals) => id === jobId || !rivals.some(rival => rival.id === jobId),
    ({radiusM}) => -radiusM,
    ({id}) => id === presence.activeSiteId,
  ]);
}
