import {SILENCE_BLIND_MS, mapIdOf} from '@jobsite/core/rules';

import type {SiteRow} from '../db/tables';
import {ApiError, notFound} from '../http/apiError';
import type {State} from '../live/state';

/**
 * How much of a map someone may see. `silent` is an approved worker whose phone has sent no fix
 * for a while: they keep the roster and lose the positions. An `outsider` sees only themselves.
 */
export type Access = 'foreman' | 'crew' | 'silent' | 'outsider';

export function accessTo(state: State, mapId: string, userId: string, now: number): Access {
  if (state.sites.get(mapId)?.ownerId === userId) return 'foreman';
  const approved = state.membershipsOfUser
    .get(userId)
    .some(row => row.mapId === mapId && row.state === 'approved' && !row.hidden);
  if (!approved) return 'outsider';
  const lastFixAt = state.presences.get(userId)?.lastFixAt ?? 0;
  return now - lastFixAt < SILENCE_BLIND_MS ? 'crew' : 'silent';
}

export const seesPositions = (access: Access): boolean => access === 'foreman' || access === 'crew';

/** A site that the caller has a membership of, or shares a map with. Any other does not exist. */
export function knownSite(
  state: State,
  userId: string,
  siteId: string,
  now: number,
): {site: SiteRow; access: Access} {
  const site = state.sites.get(siteId);
  if (!site) throw notFound('site');
  const access = accessTo(state, mapIdOf(site), userId, now);
  if (access === 'outsider' && !state.membership(siteId, userId)) throw notFound('site');
  return {site, access};
}

export function ownedSite(state: State, userId: string, siteId: string): SiteRow {
  const {site, access} = knownSite(state, userId, siteId, 0);
  if (access !== 'foreman') throw foremanOnly();
  return site;
}

export const foremanOnly = (): ApiError =>
  new ApiError(403, 'foreman_only', "Only the site's foreman can do that.");
