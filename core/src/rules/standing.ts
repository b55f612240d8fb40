import type {NearbySite, Standing, StandingStatus} from '../protocol';
import {mustPick} from './activeSite';
import {isRejected} from './joining';
import {type Person, isOnShift, isOpen, placeIn} from './person';
import {SHIFT_LIMIT_MS, trackedFences} from './settle';
import {type Fence, type World, fencesNamed} from './world';

const STATE_ORDER: NearbySite['state'][] = [
  'approved',
  'pending',
  'rejected',
  'offered',
  'blocked',
];

function stateAt(person: Person, {id, jobId}: Fence, world: World): NearbySite['state'] {
  if (placeIn(person, jobId).blocked) return 'blocked';
  if (isRejected(person, jobId, world)) return 'rejected';
  const state = person.memberships[id]?.state ?? 'left';
  return state === 'left' ? 'offered' : state;
}

function nearbySite(person: Person, fence: Fence, world: World): NearbySite {
  const {id: siteId, jobId: mapId, name, ownerName: foremanName, lat, lng, radiusM} = fence;
  const membership = person.memberships[siteId];
  return {
    ...{siteId, mapId, name, foremanName, lat, lng, radiusM},
    role: placeIn(person, mapId).role,
    state: stateAt(person, fence, world),
    paused: fence.status === 'paused',
    joinedAt: isOpen(membership) ? new Date(membership!.joinedAt).toISOString() : null,
  };
}

function statusOn(person: Person, active: Fence): StandingStatus {
  const {state, onChannel, waitingSince} = person.memberships[active.id]!;
  if (active.status === 'paused') return 'paused';
  if (state === 'pending') return 'pending';
  if (!isOnShift(person.presence)) return 'off_shift';
  if (onChannel) return 'on_channel';
  return waitingSince !== null && !active.isFunded ? 'out_of_tokens' : 'needs_fix';
}

function statusAmong(sites: NearbySite[]): StandingStatus {
  if (sites.some(({state}) => state === 'rejected')) return 'rejected';
  if (sites.some(({state, paused}) => paused && state !== 'blocked')) return 'paused';
  return sites.some(({state}) => state === 'blocked') ? 'blocked' : 'outside';
}

export function standingOf(person: Person, world: World): Standing {
  const {presence, memberships} = person;
  const {activeSiteId, shiftStartedAt} = presence;
  const tracked = trackedFences(person, world);
  const [active] = fencesNamed([activeSiteId], world);
  const others = tracked
    .filter(fence => fence !== active)
    .map(fence => nearbySite(person, fence, world))
    .sort((a, b) => STATE_ORDER.indexOf(a.state) - STATE_ORDER.indexOf(b.state));
  const undecided = mustPick(person, tracked, world) ? 'must_pick' : statusAmong(others);
  const isLeaving = ({id, ownerId}: Fence): boolean =>
    ownerId !== person.id && isOpen(memberships[id]) && !!presence.fences[id]?.outsideSince;

  return {
    status: active ? statusOn(person, active) : undecided,
    onShift: isOnShift(presence),
    shiftEndsAt: shiftStartedAt ? new Date(shiftStartedAt + SHIFT_LIMIT_MS).toISOString() : null,
    activeSiteId: active?.id ?? null,
    muted: !!active && placeIn(person, active.jobId).mutedByForeman,
    exitPending: (active ? [active] : tracked).some(isLeaving),
    sites: active ? [nearbySite(person, active, world), ...others] : others,
  };
}
