import {
  EMPTY_LAYOUT,
  LIMITS,
  type SiteInput,
  type SitePatch,
  siteInput,
} from '@jobsite/core/protocol';
import {METRES_PER_DEGREE, type Point, offsetM, ownNewSite} from '@jobsite/core/rules';

import {forIds, toColumns} from '../db/bulk';
import type {SiteRow} from '../db/tables';
import {ApiError} from '../http/apiError';
import {parse} from '../http/parse';
import {applyRules, lockCrew, lockToSettle, stepsFor} from '../membership/applyRules';
import type {Change} from '../rooms/change';
import {Ledger} from '../tokens/ledger';
import {checkStillForeman, ownerOnly} from './access';
import {timeZoneAt} from './timeZone';

/** A change to any of these takes effect on the job's people at once. */
const ADMISSION_FIELDS = ['status', 'approvalRequired', 'rememberApprovals'] as const;
const OWNER_FIELDS = [...ADMISSION_FIELDS, 'name', 'offTargets'] as const;

/** The ids of the jobs on which the owner has an unarchived site, once for each such site. */
export async function openJobIdsOf({tx}: Change, ownerId: string): Promise<string[]> {
  const sites = tx.selectFrom('sites').select('jobId').where('ownerId', '=', ownerId);
  return (await sites.where('status', '<>', 'archived').execute()).map(({jobId}) => jobId);
}

/** The jobs' pending and approved members. If tokens run short, the first to arrive get them. */
export async function presentUserIds({tx}: Change, jobIds: string[]): Promise<string[]> {
  const rows = await forIds(new Set(jobIds), ids =>
    tx
      .selectFrom('memberships')
      .select('userId')
      .where('jobId', 'in', ids)
      .where('state', 'in', ['pending', 'approved'])
      .orderBy('joinedAt'),
  );
  return [...new Set(rows.map(({userId}) => userId))];
}

/** Checks that the owner may have one more unarchived site, under this parent. */
async function checkSpace(change: Change, {ownerId, parentSiteId}: SiteRow): Promise<void> {
  if ((await openJobIdsOf(change, ownerId)).length >= LIMITS.sitesPerUser) {
    const message = `An account can run ${LIMITS.sitesPerUser} sites. Archive one first.`;
    throw new ApiError(409, 'too_many_sites', message);
  }
  if (!parentSiteId) return;
  const parent = change.site(parentSiteId);
  if (parent.type !== 'main') {
    throw new ApiError(400, 'bad_parent', "An Off Site's parent must be a Main Site.");
  }
  if (parent.status === 'archived') {
    throw new ApiError(409, 'site_archived', 'Its Main Site is archived.');
  }
}

function settingsOf(input: SiteInput): Pick<SiteRow, keyof SiteInput> {
  const isMain = input.type === 'main';
  return {
    ...input,
    parentSiteId: input.parentSiteId ?? null,
    offTargets: isMain ? null : (input.offTargets ?? 'main'),
    rememberApprovals: isMain && (input.rememberApprovals ?? false),
  };
}

export async function createSite(
  change: Change,
  identity: Pick<SiteRow, 'id' | 'jobId' | 'ownerId' | 'timeZone'>,
  input: SiteInput,
): Promise<void> {
  const {id, jobId, ownerId} = identity;
  const revised = {revision: 0, changedAt: change.now};
  await change.lockCaller(ownerId);
  await change.tx
    .insertInto('jobs')
    .values(toColumns({id: jobId, layout: EMPTY_LAYOUT, ...revised}))
    .onConflict(clash => clash.doNothing())
    .execute();
  await lockCrew(change, stepsFor([ownerId]), [jobId]);
  // The same request, repeated, got here first.
  if (change.site(id)) return;

  const site: SiteRow = {
    ...{...identity, ...settingsOf(input), ...revised},
    status: 'live',
    fenceRevision: 0,
    tokenBalance: 0,
    usedDay: null,
    usedCount: 0,
    shortSince: null,
    nextSlot: 0,
    createdAt: change.now,
  };
  await checkSpace(change, site);
  change.putSite(site, 'SiteEdited');
  await applyRules(change, [[ownerId, (owner, world) => ownNewSite(owner, site, world)]]);
}

/** Archives the sites together, so that nobody is moved to, and charged by, one about to close. */
export async function archiveSites(change: Change, sites: SiteRow[]): Promise<void> {
  const ledger = new Ledger(change);
  for (const site of sites) {
    change.putSite({...site, status: 'archived'}, 'SiteEdited');
    if (site.tokenBalance > 0) ledger.move(site, -site.tokenBalance);
  }
  await ledger.write();
}

async function putEdited(change: Change, before: SiteRow, patch: SitePatch): Promise<SiteRow> {
  const settings = settingsOf(parse(siteInput, {...before, ...patch}));
  const {lat, lng, radiusM} = settings;
  const isMoved = lat !== before.lat || lng !== before.lng;
  const site = {
    ...{...before, ...settings},
    status: patch.status ?? before.status,
    timeZone: isMoved ? await timeZoneAt(lat, lng) : before.timeZone,
    fenceRevision: before.fenceRevision + Number(isMoved || radiusM !== before.radiusM),
  };
  return change.putSite(site, 'SiteEdited');
}

/** The point that lies from `to` as `point` does from `from`. */
function carried(point: Point, from: Point, to: Point): Point {
  const degreesEast = ((point.lng - from.lng + 540) % 360) - 180;
  const eastM = degreesEast * METRES_PER_DEGREE * Math.cos((from.lat * Math.PI) / 180);
  return offsetM(to, (point.lat - from.lat) * METRES_PER_DEGREE, eastM);
}

export async function updateSite(
  change: Change,
  callerId: string,
  {id, jobId}: SiteRow,
  patch: SitePatch,
): Promise<void> {
  const movesPeople = ADMISSION_FIELDS.some(field => patch[field] !== undefined);
  const settlePeople = await lockToSettle(change, callerId, [jobId], async () =>
    movesPeople ? presentUserIds(change, [jobId]) : [],
  );
  await checkStillForeman(change, callerId, jobId);

  const before = change.site(id);
  const alters = (field: keyof SitePatch & keyof SiteRow): boolean =>
    patch[field] !== undefined && patch[field] !== before[field];
  if (alters('type') || alters('parentSiteId')) {
    const message = "A site's type and Main Site are fixed. Create a new site instead.";
    throw new ApiError(400, 'fixed_field', message);
  }
  if (callerId !== before.ownerId && OWNER_FIELDS.some(alters)) throw ownerOnly();
  if (before.status === 'archived' && alters('status')) await checkSpace(change, before);

  const site = await putEdited(change, before, patch);
  const offSites = change
    .sitesOf(jobId)
    .filter(off => off.parentSiteId === id && off.status !== 'archived');
  if (site.status === 'archived') await archiveSites(change, [site, ...offSites]);
  else if (patch.withOffSites && (alters('lat') || alters('lng'))) {
    for (const off of offSites) await putEdited(change, off, carried(off, before, site));
  }
  await settlePeople();
}
