import type {Circle, SiteStatus} from '../protocol';
import type {Point} from './geo';

/** A site's circle, and the terms on which it admits. */
export interface Fence extends Circle {
  id: string;
  /** The Main Site's id. */
  jobId: string;
  ownerId: string;
  name: string;
  ownerName: string;
  status: SiteStatus;
  approvalRequired: boolean;
  rememberApprovals: boolean;
  isFunded: boolean;
  timeZone: string;
  /** Rises when the circle moves or is resized, so that earlier fixes stop vouching for it. */
  fenceRevision: number;
}

/** What the rules may know besides the person. Archived sites are no part of it. */
export interface World {
  now: number;
  fence(siteId: string): Fence | undefined;
  fencesOf(jobId: string): readonly Fence[];
  /** At least every fence that holds the point. */
  fencesAround(point: Point): Fence[];
}

export function fencesNamed(siteIds: Iterable<string | null>, world: World): Fence[] {
  const fences: Fence[] = [];
  for (const siteId of siteIds) {
    const fence = siteId && world.fence(siteId);
    if (fence && !fences.includes(fence)) fences.push(fence);
  }
  return fences;
}
