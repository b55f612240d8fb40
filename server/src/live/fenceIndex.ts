import RBush, {type BBox} from 'rbush';

import type {Circle} from '@jobsite/core/protocol';
import {METRES_PER_DEGREE, type Point} from '@jobsite/core/rules';

import type {SiteRow} from '../db/tables';
import type {Follower} from './table';

type Entry = BBox & {siteId: string};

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

/** Finds the unarchived sites near a point, at a cost that barely grows with their number. */
export class FenceIndex implements Follower<SiteRow> {
  private readonly tree = new RBush<Entry>();
  private readonly entries = new Map<string, Entry[]>();

  siteIdsNear({lat, lng}: Point, withinM = 0): string[] {
    const boxes = boxesOf({lat, lng, radiusM: withinM});
    return [...new Set(boxes.flatMap(box => this.tree.search(box).map(entry => entry.siteId)))];
  }

  replace(before: SiteRow | undefined, after: SiteRow | undefined): void {
    const shape = (site?: SiteRow): string | null =>
      site && site.status !== 'archived' ? `${site.lat} ${site.lng} ${site.radiusM}` : null;
    if (shape(before) === shape(after)) return;
    if (before) {
      for (const entry of this.entries.get(before.id) ?? []) this.tree.remove(entry);
      this.entries.delete(before.id);
    }
    if (after && shape(after)) {
      const entries = boxesOf(after).map(box => ({...box, siteId: after.id}));
      for (const entry of entries) this.tree.insert(entry);
      this.entries.set(after.id, entries);
    }
  }
}
