import {original} from '@reduxjs/toolkit';
import {skipToken} from '@reduxjs/toolkit/query';
import {useEffect, useMemo} from 'react';

import type {Member, SiteMap} from '@jobsite/core/protocol';
import type {Cancel} from '@jobsite/core/radio';
import {api, errorMessage} from 'src/apis';
import {queries} from 'src/apis/queries';
import {useAppSelector} from 'src/redux';
import {selectPeople} from 'src/redux/mapSlice';
import {radio} from 'src/socket/radio';

import {type RosterNews, absentOf, endedAfter} from '../helpers/absent';

function onNews(siteIds: string[], listener: (news: RosterNews) => void): Cancel {
  const ofJob = ({siteId}: {siteId: string}): boolean => siteIds.includes(siteId);
  const subscriptions = [
    radio.onMembers(members =>
      listener({members: members.filter(ofJob).map(entry => ({...entry, position: null}))}),
    ),
    radio.onEvent(event => {
      if (event.type === 'member_update' && ofJob(event)) listener(event);
    }),
  ];
  return () => subscriptions.forEach(cancel => cancel());
}

const {useEndedMembershipsQuery} = queries.injectEndpoints({
  endpoints: build => ({
    /** Those of these sites, kept live by the socket. */
    endedMemberships: build.query<Member[], string[]>({
      query: siteIds => async () => {
        // The reply may be older than news that overtook it.
        const updates: RosterNews[] = [];
        const cancel = onNews(siteIds, update => updates.push(update));
        const lists = await Promise.all(siteIds.map(id => api('listMembers', {id}))).finally(
          cancel,
        );
        return [{members: lists.flatMap(list => list.items)}, ...updates].reduce(endedAfter, []);
      },
      async onCacheEntryAdded(siteIds, {updateCachedData, cacheEntryRemoved}) {
        const cancel = onNews(siteIds, update =>
          updateCachedData(ended => endedAfter(original(ended)!, update)),
        );
        await cacheEntryRemoved;
        cancel();
      },
      // A copy that missed some news could show a name that has been withdrawn.
      keepUnusedDataFor: 0,
    }),
  }),
});

interface Absent {
  /** Null until they are loaded, and for anyone but a foreman. */
  people: Member[] | null;
  error: string | null;
  reload: () => unknown;
}

/** Who was rejected today, and who has left. The map's own roster holds neither. */
export function useAbsent(map: SiteMap | null): Absent {
  const foreman = map?.sites.some(({role}) => role === 'foreman');
  const here = useAppSelector(selectPeople);
  const {data, error, refetch} = useEndedMembershipsQuery(
    map && foreman ? map.sites.map(({id}) => id) : skipToken,
  );
  // Nothing is sent while the map is not watched.
  useEffect(() => {
    if (foreman) return radio.onEvent(({type}) => void (type === 'watching' && refetch()));
  }, [foreman, refetch]);

  const people = useMemo(
    () => (foreman && data ? absentOf(data, here) : null),
    [foreman, data, here],
  );
  return {people, error: error ? errorMessage(error) : null, reload: refetch};
}
