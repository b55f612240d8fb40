import type {BodyOf, QueryOf, ReplyOf, RouteName, Routes} from '@jobsite/core/protocol';

import type {Exchange} from './app';

export interface Caller {
  userId: string;
  sessionId: string;
}

/** A request that has passed its schemas and, unless its route is open, sign-in. */
export type Call<Name extends RouteName> = {
  /** The path's `:id`. */
  id: string;
  body: BodyOf<Name>;
  query: QueryOf<Name>;
  exchange: Exchange;
} & (Routes[Name] extends {open: true} ? unknown : Caller);

/** Returning nothing sends a 204. Bytes go out through `exchange.body`. */
export type Handler<Name extends RouteName> = (
  call: Call<Name>,
) => ReplyOf<Name> | Response | Promise<ReplyOf<Name> | Response>;

export type Handlers<Names extends RouteName = RouteName> = {[Name in Names]: Handler<Name>};
