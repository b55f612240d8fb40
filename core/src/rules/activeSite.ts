import {FIX_FRESH_MS} from '../protocol';
import {type Person, type SiteFacts, type World, isOpen} from './person';
import {isCurrent} from './siteDay';

/** Whether a fresh inside fix, of the fence as it now stands, has nothing against it. */
export function isProvenInside({presence}: Person, site: SiteFacts, now: number): boolean {
  const track = presence.fences[site.id];
  return (
    track?.outsideSince === null &&
    track.fenceRevision === site.fenceRevision &&
    now - track.insideAt <= FIX_FRESH_MS
  );
}

/** Whether the person may join or rejoin the site now. */
export function mayJoin(person: Person, site: SiteFacts, now: number): boolean {
  const seat = person.seats[site.id];
  const free = !seat || (seat.state === 'left' && !seat.blocked);
  return free && site.status === 'live' && isProvenInside(person, site, now);
}

/** Whether the site could be the active one: they are in its fence, or it is theirs and picked. */
export function isCandidate({presence, seats}: Person, site: SiteFacts): boolean {
  const seat = seats[site.id];
  const picked = seat?.role === 'foreman' && presence.pickedSiteId === site.id;
  return site.status === 'live' && isOpen(seat) && (picked || site.id in presence.fences);
}

export function sitesNamed(ids: Iterable<string | null>, world: World): SiteFacts[] {
  return [...new Set(ids)].flatMap(id => (id && world.site(id)) || []);
}

/** The site whose channel the person is on, and so keeps. */
export function heldSite(person: Person, world: World): SiteFacts | undefined {
  const [site] = sitesNamed([person.presence.activeSiteId], world);
  return site && person.seats[site.id]?.onChannel && isCandidate(person, site) ? site : undefined;
}

/** The picked site, if the person can be on it now. */
export function usablePick(person: Person, world: World): SiteFacts | undefined {
  const [site] = sitesNamed([person.presence.pickedSiteId], world);
  return site && (isCandidate(person, site) || mayJoin(person, site, world.now)) ? site : undefined;
}

type Preference = (site: SiteFacts, rivals: SiteFacts[]) => number;

/** Narrows the sites to the highest scorers of each preference in turn. */
function preferred(sites: SiteFacts[], preferences: Preference[]): SiteFacts | undefined {
  let rivals = sites;
  for (const score of preferences) {
    if (rivals.length < 2) break;
    const scores = rivals.map(site => score(site, rivals));
    const best = Math.max(...scores);
    rivals = rivals.filter((_, index) => scores[index] === best);
  }
  return rivals[0];
}

export function chooseActiveSite(person: Person, world: World): SiteFacts | undefined {
  const held = heldSite(person, world);
  if (held) return held;

  const {presence, seats} = person;
  const {fences, pickedSiteId} = presence;
  let sites = sitesNamed([pickedSiteId, ...Object.keys(fences)], world).filter(site =>
    isCandidate(person, site),
  );
  // A foreman who names no site and stands in none still hears their latest one.
  if (sites.length === 0 && pickedSiteId === null && presence.shiftStartedAt !== null) {
    const owned = Object.keys(seats).filter(siteId => seats[siteId]?.role === 'foreman');
    sites = sitesNamed(owned, world).filter(site => site.status === 'live');
  }

  const isFunded = (site: SiteFacts): boolean => {
    const {role, passDay} = seats[site.id]!;
    return role === 'foreman' || site.tokenBalance > 0 || isCurrent(passDay, site, world.now);
  };
  return preferred(sites, [
    site => Number(site.id === pickedSiteId),
    // Yesterday's site, which this very fix is outside, must not delay today's.
    site => Number(!fences[site.id]?.outsideSince),
    site => seats[site.id]?.lastWorkedAt ?? 0,
    site => Number(isFunded(site)),
    (site, rivals) => Number(!rivals.some(rival => rival.id === site.parentSiteId)),
    site => -site.radiusM,
    site => Number(site.id === presence.activeSiteId),
  ]);
}
