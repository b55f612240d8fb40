import type {Named} from '@jobsite/core/map';
import {store} from 'src/redux';
import {destinationChanged} from 'src/redux/phoneSlice';
import {jobOpened, selectMapIdOf, selectionReplaced} from 'src/redux/targetSlice';

/** Makes these people the target on a site's job, and opens its map. */
export function selectOnJob(siteId: string, people: readonly Named[]): void {
  const mapId = selectMapIdOf(store.getState(), siteId);
  if (mapId) store.dispatch(jobOpened(mapId));
  store.dispatch(selectionReplaced(people));
  store.dispatch(destinationChanged({screen: 'SiteMap', siteId}));
}
