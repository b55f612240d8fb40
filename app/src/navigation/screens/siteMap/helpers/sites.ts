import type {Site, SiteMap} from '@jobsite/core/protocol';

import type {Scene} from '../types';

export const mainSiteOf = ({mapId, sites}: SiteMap): Site => sites.find(({id}) => id === mapId)!;

/** The Main Site first, then Off Sites by name. An archived one shows only if it was opened. */
export const fencesOf = ({site, map}: Scene): Site[] =>
  map.sites
    .filter(({id, status}) => status !== 'archived' || id === site.id)
    .sort((a, b) => a.type.localeCompare(b.type) || a.name.localeCompare(b.name));
