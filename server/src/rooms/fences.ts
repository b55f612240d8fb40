import {EventEmitter} from 'node:events';
import RBush, {type BBox} from 'rbush';

import type {Circle} from '@jobsite/core/protocol';
import {type Fence, METRES_PER_DEGREE, type Point, type World} from '@jobsite/core/rules';

import type {Db} from '../db/storage';
import type {SiteRow} from '../db/tables';

export type RevisedFence = Fence & {revision: number};

type Entry = BBox & {fence: RevisedFence};

const SITES_PER_READ = 500;

export function fenceOf(site: SiteRow, ownerName: string): RevisedFence {
  return {
    id: site.id,
    jobId: site.jobId,
    ownerId: site.ownerId,
    name: site.name,
    ownerName,
    lat: site.lat,
    lng: site.lng,
    radiusM: site.radiusM,
    status: site.status,
    approvalRequired: site.approvalRequired,
    rememberApprovals: site.rememberApprovals,
    isFunded: site.tokenBalance > 0,
    timeZone: site.timeZone,
    fenceRevision: site.fenceRevision,
    revision: site.revision,
  };
}

/** The boxes that cover a circle: two across the antimeridian, and a whole band at a pole. */
function boxesOf({lat, lng, radiusM}: Circle): BBox[] {
  // The extra metre keeps a fix on the very edge from being lost to rounding.
  const height = (radiusM + 1) / METRES_PER_DEGREE;
  const band = {minY: lat - height, maxY: lat + height};
  const poleward = Math.abs(lat) + height;
  const width = poleward >= 90 ? 180 : height / Math.cos((poleward * Math.PI) / 180);
  if (width >= 180) return [{...band, minX: -180, maxX: 180}];
  return [lng - 360, lng, lng + 360]
    .map(centre => ({...band, minX: centre - width, maxX: centre + width}))
    .filter(({minX, maxX}) => maxX >= -180 && minX <= 180);
}

const entriesOf = (fence: RevisedFence): Entry[] =>
  boxesOf(fence).map(({minX, minY, maxX, maxY}) => ({minX, minY, maxX, maxY, fence}));

/** Every unarchived site's fence. It is all that a node holds of the jobs that it does not serve. */
export class Fences extends EventEmitter<{changed: [Fence]}> {
  private readonly tree = new RBush<Entry>();
  private readonly byId = new Map<string, RevisedFence>();
  private readonly byJob = new Map<string, readonly RevisedFence[]>();
  /** So that late news of an earlier edit cannot bring an archived site back. */
  private readonly archivedRevisions = new Map<string, number>();

  readonly fence = (siteId: string): Fence | undefined => this.byId.get(siteId);

  readonly fencesOf = (jobId: string): readonly RevisedFence[] => this.byJob.get(jobId) ?? [];

  readonly fencesAround = ({lat, lng}: Point): Fence[] =>
    this.tree.search({minX: lng, maxX: lng, minY: lat, maxY: lat}).map(({fence}) => fence);

  worldAt(now: number): World {
    return {now, fence: this.fence, fencesOf: this.fencesOf, fencesAround: this.fencesAround};
  }

  near(circle: Circle): Fence[] {
    return [
      ...new Set(boxesOf(circle).flatMap(box => this.tree.search(box).map(({fence}) => fence))),
    ];
  }

  isBehind(siteId: string, revision: number): boolean {
    return revision > (this.byId.get(siteId)?.revision ?? this.archivedRevisions.get(siteId) ?? -1);
  }

  put(fence: RevisedFence): void {
    const {id, jobId, revision, status} = fence;
    if (!this.isBehind(id, revision)) return;
    const before = this.byId.get(id);
    for (const entry of before ? entriesOf(before) : []) {
      this.tree.remove(entry, (a, b) => a.fence === b.fence && a.minX === b.minX);
    }
    const siblings = this.fencesOf(jobId).filter(other => other !== before);
    if (status === 'archived') {
      this.byId.delete(id);
      this.archivedRevisions.set(id, revision);
      this.byJob.set(jobId, siblings);
    } else {
      this.byId.set(id, fence);
      this.byJob.set(jobId, [...siblings, fence]);
      for (const entry of entriesOf(fence)) this.tree.insert(entry);
    }
    this.emit('changed', fence);
  }

  /** Reads the sites changed since then, or with no time given, all that are not archived. */
  async load(db: Db, changedSince?: number): Promise<void> {
    const sites = db
      .selectFrom('sites')
      .leftJoin('users', 'users.id', 'sites.ownerId')
      .selectAll('sites')
      .select('displayName');
    const take = (rows: (SiteRow & {displayName: string | null})[]): void =>
      rows.forEach(row => this.put(fenceOf(row, row.displayName ?? '')));
    if (changedSince)
      return take(await sites.where('sites.changedAt', '>', changedSince).execute());

    const page = sites.where('status', '<>', 'archived').orderBy('sites.id').limit(SITES_PER_READ);
    for (let after: string | undefined = ''; after !== undefined;) {
      const rows = await page.where('sites.id', '>', after).execute();
      take(rows);
      after = rows.at(-1)?.id;
    }
  }
}
