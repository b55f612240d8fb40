import timeZoneAt from '@photostructure/tz-lookup';
import {randomUUID} from 'node:crypto';

import {
  type BodyOf,
  LIMITS,
  type SiteInput,
  type SitePatch,
  siteInput,
} from '@jobsite/core/protocol';
import {EMPTY_SEAT, settle} from '@jobsite/core/rules';

import type {SiteRow} from '../db/tables';
import {ApiError} from '../http/apiError';
import {callerIn} from '../http/authenticate';
import {parse} from '../http/parse';
import type {Draft} from '../live/draft';
import type {State} from '../live/state';
import {applyRule, saveSeat, settleSite} from '../presence/people';
import {postMove} from '../tokens/ledger';
import {ownedSite} from './access';

/** Checks that the owner may have one more unarchived site, under this parent. */
function checkRoom(state: State, ownerId: string, parentSiteId: string | null | undefined): void {
  const open = state.sitesOfOwner.get(ownerId).filter(site => site.status !== 'archived');
  if (open.length >= LIMITS.sitesPerUser) {
    const message = `An account can run ${LIMITS.sitesPerUser} sites. Archive one first.`;
    throw new ApiError(409, 'too_many_sites', message);
  }
  if (!parentSiteId) return;
  const parent = ownedSite(state, ownerId, parentSiteId);
  if (parent.type !== 'main') {
    throw new ApiError(400, 'bad_parent', "An Off Site's parent must be a Main Site.");
  }
  if (parent.status === 'archived') {
    throw new ApiError(409, 'site_archived', 'Its Main Site is archived.');
  }
}

function settingsOf({
  rememberApprovals: _unused,
  ...input
}: SiteInput): Omit<SiteInput, 'rememberApprovals' | 'parentSiteId' | 'offTargets'> &
  Pick<SiteRow, 'parentSiteId' | 'offTargets' | 'timeZone'> {
  return {
    ...input,
    parentSiteId: input.parentSiteId ?? null,
    offTargets: input.type === 'off' ? (input.offTargets ?? 'main') : null,
    timeZone: timeZoneAt(input.lat, input.lng),
  };
}

/** Repeated with the same `newId`, it edits the site that the first call made. */
export function createSite(
  draft: Draft,
  ownerId: string,
  {newId: id = randomUUID(), ...input}: BodyOf<'createSite'>,
): string {
  callerIn(draft, ownerId);
  if (draft.state.sites.get(id)) {
    updateSite(draft, ownerId, id, input);
    return id;
  }
  checkRoom(draft.state, ownerId, input.parentSiteId);
  draft.put('sites', {
    id,
    ownerId,
    ...settingsOf(input),
    status: 'live',
    fenceRevision: 0,
    tokenBalance: 0,
    shortSince: null,
    nextSlot: 0,
    createdAt: draft.now,
  });
  const seat = {role: 'foreman', state: 'approved', joinedAt: draft.now, everShown: true} as const;
  saveSeat(draft, id, ownerId, {...EMPTY_SEAT, ...seat});
  applyRule(draft, ownerId, settle);
  return id;
}

/** Archives the sites together, so that nobody is moved to, and charged by, one about to close. */
export function archiveSites(draft: Draft, sites: SiteRow[]): void {
  for (const site of sites) {
    draft.put('sites', {...site, status: 'archived', shortSince: null});
    if (site.tokenBalance > 0) postMove(draft, site, -site.tokenBalance);
  }
  for (const site of sites) settleSite(draft, site.id);
}

export function updateSite(draft: Draft, ownerId: string, siteId: string, patch: SitePatch): void {
  const {state} = draft;
  const before = ownedSite(state, ownerId, siteId);
  const {status = before.status} = patch;
  const {type = before.type, parentSiteId = before.parentSiteId} = patch;
  if (type !== before.type || parentSiteId !== before.parentSiteId) {
    const message = "A site's type and Main Site are fixed. Create a new site instead.";
    throw new ApiError(400, 'fixed_field', message);
  }
  if (before.status === 'archived' && status !== 'archived')
    checkRoom(state, ownerId, parentSiteId);

  const settings = settingsOf(parse(siteInput, {...before, ...patch}));
  const moved = (['lat', 'lng', 'radiusM'] as const).some(key => settings[key] !== before[key]);
  const fenceRevision = before.fenceRevision + Number(moved);
  const site = draft.put('sites', {...before, ...settings, status, fenceRevision});
  if (status !== 'archived') settleSite(draft, siteId);
  else archiveSites(draft, type === 'main' ? state.sitesOnMap.get(siteId) : [site]);
}
