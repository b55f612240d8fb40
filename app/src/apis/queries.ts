import {type BaseQueryFn, createApi} from '@reduxjs/toolkit/query/react';

import type {
  HistoryEntry,
  LedgerRow,
  List,
  Place,
  ReplyOf,
  RequestOf,
  Transmission,
  Wallet,
} from '@jobsite/core/protocol';

import {api} from './client';
import {errorMessage} from './errors';

const runCall: BaseQueryFn<() => Promise<unknown>, unknown, {message: string}> = call =>
  call().then(
    data => ({data}),
    (error: unknown) => ({error: {message: errorMessage(error)}}),
  );

const infiniteQueryOptions = {
  initialPageParam: null,
  getNextPageParam: (page: List<unknown>): string | null => page.next,
};

/** What a screen fetches when it opens. Whatever the socket keeps live has a slice instead. */
export const queries = createApi({
  reducerPath: 'queries',
  baseQuery: runCall,
  refetchOnMountOrArgChange: true,
  tagTypes: ['Wallet'],
  endpoints: build => ({
    wallet: build.query<Wallet, void>({
      query: () => () => api('getWallet'),
      providesTags: ['Wallet'],
    }),
    blocks: build.query<ReplyOf<'listBlocks'>, void>({query: () => () => api('listBlocks')}),
    places: build.query<List<Place>, RequestOf<'searchPlaces'>['query']>({
      query: query => () => api('searchPlaces', {query}),
    }),
    history: build.infiniteQuery<List<HistoryEntry>, {siteId?: string}, string | null>({
      providesTags: ['Wallet'],
      infiniteQueryOptions,
      query:
        ({queryArg, pageParam}) =>
        () =>
          api('listHistory', {query: {...queryArg, cursor: pageParam ?? undefined}}),
    }),
    dayPasses: build.infiniteQuery<List<LedgerRow>, {siteId: string; day: string}, string | null>({
      providesTags: ['Wallet'],
      infiniteQueryOptions,
      query:
        ({queryArg, pageParam}) =>
        () =>
          api('listLedger', {query: {...queryArg, cursor: pageParam ?? undefined}}),
    }),
    log: build.infiniteQuery<List<Transmission>, string, string | null>({
      infiniteQueryOptions,
      query:
        ({queryArg: id, pageParam}) =>
        () =>
          api('listTransmissions', {id, query: {brief: 'true', cursor: pageParam ?? undefined}}),
    }),
  }),
});
