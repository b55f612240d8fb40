import type {FastifyReply, FastifyRequest} from 'fastify';
import type {Readable} from 'node:stream';

import type {BodyOf, QueryOf, ReplyOf, RouteName, Routes} from '@jobsite/core/protocol';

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
  request: FastifyRequest;
  reply: FastifyReply;
} & (Routes[Name] extends {open: true} ? unknown : Caller);

type Bytes = Buffer | Readable;

/** Returning nothing sends a 204. Bytes go out as they are, with the type set on `reply`. */
export type Handler<Name extends RouteName> = (
  call: Call<Name>,
) => ReplyOf<Name> | Bytes | Promise<ReplyOf<Name> | Bytes>;

export type Handlers<Names extends RouteName = RouteName> = {[Name in Names]: Handler<Name>};
