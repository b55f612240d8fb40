import type {SiteMap} from '@jobsite/core/protocol';
import {store} from 'src/redux';
import {selectPeople} from 'src/redux/mapSlice';
import {namesForgotten, selectSelection} from 'src/redux/targetSlice';
import {radio} from 'src/socket/radio';

/** A phone that was offline cannot tell who has only left, so it keeps no name that is gone. */
function forgetAbsent({mapId, sites}: Pick<SiteMap, 'mapId' | 'sites'>): void {
  const state = store.getState();
  if (state.map.current?.mapId !== mapId) return;
  const people = selectPeople(state);
  radio.forgetSpeakers(
    (userId, siteId) => !people.has(userId) && sites.some(({id}) => id === siteId),
  );
  store.dispatch(namesForgotten(Object.keys(selectSelection(state)).filter(id => !people.has(id))));
}

/** Takes someone who blocked the job, or deleted their account, off the talk button and the lists. */
export function forgetRemovedPeople(): void {
  const checkedMapIds = new Set<string>();
  radio.onEvent(event => {
    if (event.type === 'hello') checkedMapIds.clear();
    if (event.type === 'map' && !checkedMapIds.has(event.map.mapId)) {
      checkedMapIds.add(event.map.mapId);
      // The map's own listener puts the roster in the store first.
      queueMicrotask(() => forgetAbsent(event.map));
    }
    if (event.type === 'member_update' && event.removedIds.length > 0) {
      radio.forgetSpeakers(userId => event.removedIds.includes(userId));
      store.dispatch(namesForgotten(event.removedIds));
    }
  });
}
