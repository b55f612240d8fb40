import {isOwnJob} from './neighbours';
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
  if (tracked.length < 2 || tracked.some(({jobId}) => isOwnJob(person, jobId, world))) return false;
  const funded = tracked.filter(
    fence =>
      person.presence.fences[fence.id]!.outsideSince === null &&
      !placeIn(person, fence.jobId).blocked &&
      couldCarry(person, fence, world),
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
  if (mustPick(person, tracked, world)) return undefined;

  let candidates = tracked.filter(fence => isCandidate(person, fence));
  // An owner who names no site and stands in none still hears their latest one.
  if (candidates.length === 0 && presence.pickedSiteId === null && isOnShift(presence)) {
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
