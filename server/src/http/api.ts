import type {FastifyError, FastifyInstance, FastifyReply, FastifyRequest} from 'fastify';
import * as z from 'zod';

import {LIMITS, type Route, type RouteName, addressOf, id, routes} from '@jobsite/core/protocol';

import type {Services} from '../services';
import {ApiError, notFound} from './apiError';
import {authenticate, bearerToken} from './authenticate';
import type {Call, Caller, Handlers} from './handlers';
import {parse} from './parse';

/** Per user, since a whole site may share one address. A phone makes a few calls a minute. */
const REQUESTS_PER_MINUTE = 600;
const BASE64_GROWTH = 4 / 3;
const BODY_LIMITS: Partial<Record<RouteName, number>> = {
  setPhoto: Math.ceil(LIMITS.photoBytes * BASE64_GROWTH) + 1024,
};
const pathParameters = z.object({id: id.optional()});

function sendError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const status = error instanceof ApiError ? error.status : (error.statusCode ?? 500);
  if (status >= 500) request.log.error({err: error}, 'a request failed');
  const {code, message} =
    error instanceof ApiError
      ? error
      : status < 500
        ? {code: status === 413 ? 'too_large' : 'invalid', message: error.message}
        : {code: 'internal', message: 'The server failed. Try again shortly.'};
  void reply.status(status).send({code, message});
}

/** Serves core's route table. Sign-in is checked before the body is read, and schemas after. */
export function serveApi(app: FastifyInstance, services: Services, handlers: Handlers): void {
  const {live, broker, settings} = services;
  const limit = broker.limiter({name: 'requests', points: REQUESTS_PER_MINUTE, seconds: 60});
  const callers = new WeakMap<FastifyRequest, Caller>();

  async function signIn(request: FastifyRequest, reply: FastifyReply): Promise<void> {
    await live.sync();
    const caller = authenticate(live.state, bearerToken(request.headers.authorization));
    const waitSeconds = settings.mode === 'serve' ? await limit(caller.userId) : 0;
    if (waitSeconds > 0) {
      reply.header('Retry-After', waitSeconds);
      throw new ApiError(429, 'rate_limited', `Too many requests. Try again in ${waitSeconds} s.`);
    }
    callers.set(request, caller);
  }

  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw notFound('route');
  });

  for (const name of Object.keys(routes) as RouteName[]) {
    const route: Route = routes[name];
    const {method, path} = addressOf(name);
    const handle = handlers[name] as (call: Call<RouteName>) => unknown;
    app.route({
      method,
      url: path,
      bodyLimit: BODY_LIMITS[name] ?? LIMITS.bodyBytes,
      onRequest: route.open ? [] : [signIn],
      async handler(request, reply) {
        const parameters = pathParameters.safeParse(request.params);
        if (!parameters.success) throw notFound('id');
        const result = await handle({
          ...callers.get(request),
          id: parameters.data.id,
          query: route.query && parse(route.query, request.query),
          body: route.body && parse(route.body, request.body),
          request,
          reply,
        } as Call<RouteName>);
        if (!reply.hasHeader('Cache-Control')) reply.header('Cache-Control', 'no-store');
        return result === undefined ? reply.status(204).send() : reply.send(result);
      },
    });
  }
}
