import {peopleOf, sortByName} from '@jobsite/core/map';
import {type Circle, FIX_FRESH_MS, type Site, type SiteMap} from '@jobsite/core/protocol';
import {distanceM} from '@jobsite/core/rules';

export interface FenceChange {
  site: Site;
  fence: Circle;
  withOffSites: boolean;
}

export interface LeftOutside {
  outsideNames: string[];
  /** Off shift or long silent, so they may be anywhere in the old fence. */
  unknownNames: string[];
}

/** Who a move or a resize would take off the site that they are working under. */
export function leftOutside(map: SiteMap, change: FenceChange, now: number): LeftOutside {
  const outsideNames: string[] = [];
  const unknownNames: string[] = [];
  const people = sortByName([...peopleOf(map.members).values()]);
  for (const {userId, siteId, displayName, position} of people) {
    const before = map.sites.find(({id}) => id === siteId);
    if (!before || userId === before.ownerId) continue;
    const after = fenceAfter(before, change);
    const losesNoGround = distanceM(before, after) + before.radiusM <= after.radiusM;
    if (losesNoGround) continue;
    if (!position || now - Date.parse(position.at) > FIX_FRESH_MS) unknownNames.push(displayName);
    else if (distanceM(position, after) > after.radiusM) outsideNames.push(displayName);
  }
  return {outsideNames, unknownNames};
}

function fenceAfter(other: Site, {site, fence, withOffSites}: FenceChange): Circle {
  if (other.id === site.id) return fence;
  if (!withOffSites || other.parentSiteId !== site.id) return other;
  return {
    ...other,
    lat: other.lat + (fence.lat - site.lat),
    lng: other.lng + (fence.lng - site.lng),
  };
}
