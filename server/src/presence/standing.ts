import type {NearbySite, Standing, StandingStatus} from '@jobsite/core/protocol';
import {
  type Person,
  SHIFT_LIMIT_MS,
  type Seat,
  isOnShift,
  isOpen,
  mapIdOf,
  mayJoin,
} from '@jobsite/core/rules';

import type {SiteRow} from '../db/tables';
import {iso} from '../http/paging';
import type {State} from '../live/state';
import {personOf} from './people';

function statusAt(site: SiteRow, seat: Seat, onShift: boolean): StandingStatus {
  if (seat.state === 'rejected') return 'rejected';
  if (site.status !== 'live') return 'paused';
  if (seat.state === 'pending') return 'pending';
  if (!onShift) return 'off_shift';
  if (seat.onChannel) return 'on_channel';
  return seat.waitingSince !== null && site.tokenBalance === 0 ? 'out_of_tokens' : 'needs_fix';
}

function nearbySite(state: State, person: Person, site: SiteRow, now: number): NearbySite | null {
  const seat = person.seats[site.id];
  const joined = seat && seat.state !== 'left' ? seat.state : null;
  if (site.status === 'archived' || (!joined && !mayJoin(person, site, now))) return null;
  const {name, lat, lng, radiusM} = site;
  return {
    ...{siteId: site.id, mapId: mapIdOf(site), name, lat, lng, radiusM},
    foremanName: state.users.get(site.ownerId)!.displayName,
    role: seat?.role ?? 'worker',
    state: joined ?? 'offered',
    paused: site.status === 'paused',
    joinedAt: seat && isOpen(seat) ? iso(seat.joinedAt) : null,
  };
}

export function standingOf(state: State, userId: string, now: number): Standing {
  const person = personOf(state, userId);
  const {presence, seats} = person;
  const {activeSiteId, pickedSiteId, fences, shiftStartedAt} = presence;
  const ownPick = pickedSiteId && seats[pickedSiteId]?.role === 'foreman' ? pickedSiteId : null;
  const sites = [...new Set([activeSiteId, ownPick, ...Object.keys(fences)])]
    .flatMap(id => (id && nearbySite(state, person, state.sites.get(id)!, now)) || [])
    .sort((a, b) => Number(a.state === 'offered') - Number(b.state === 'offered'));

  const onShift = isOnShift(presence);
  const [first] = sites;
  const seat = first && first.state !== 'offered' ? seats[first.siteId] : undefined;
  return {
    status: seat ? statusAt(state.sites.get(first!.siteId)!, seat, onShift) : 'outside',
    onShift,
    shiftEndsAt: shiftStartedAt === null ? null : iso(shiftStartedAt + SHIFT_LIMIT_MS),
    activeSiteId,
    muted: activeSiteId !== null && seats[activeSiteId]!.mutedByForeman,
    exitPending: Object.values(fences).some(track => track.outsideSince !== null),
    sites,
  };
}
