import type {Circle, Site, SiteMap} from '@jobsite/core/protocol';

/** The site that was opened, and the map that it is on. */
export interface Scene {
  site: Site;
  map: SiteMap;
}

export type MapSheet =
  {kind: 'menu' | 'places' | 'calls' | 'crew'} | {kind: 'cluster' | 'actions'; userIds: string[]};

/** Null closes the sheet. */
export type OpenSheet = (sheet: MapSheet | null) => void;
export type ShowOnMap = (circles: Circle[]) => void;

export type MapFocus = {circles: Circle[]} | {userIds: string[]};
