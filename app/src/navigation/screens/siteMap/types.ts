import type {Circle, Site, SiteMap} from '@jobsite/core/protocol';

/** The site that was opened, and the map that it is on. */
export interface Scene {
  site: Site;
  map: SiteMap;
}

export type MapFocus = {circles: Circle[]} | {userIds: string[]};
