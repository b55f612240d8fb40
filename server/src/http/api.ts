import {bodyLimit} from 'hono/body-limit';
import * as z from 'zod';

import {LIMITS, type Route, type RouteName, addressOf, id, routes} from '@jobsite/core/protocol';

import type {Services} from '../services';
import {ApiError, notFound} from './apiError';
import {type App, type Exchange, sendJson} from './app';
import {authenticator, bearerToken} from './authenticate';
import type {Call, Caller, Handlers} from './handlers';
import {parse} from './parse';
import {Uploads} from './uploads';

/** Per user, since a whole site may share one address. A phone makes a few calls a minute. */
const REQUESTS_PER_MINUTE = 600;
const BASE64_GROWTH = 4 / 3;
const pathParameters = z.object({id: id.optional()});

const bodyLimitOf = ({uploadBytes}: Route): number =>
  uploadBytes ? Math.ceil(uploadBytes * BASE64_GROWTH) + 1024 : LIMITS.bodyBytes;

async function readJson(exchange: Exchange, maxSize: number): Promise<unknown> {
  if (!/^application\/json\s*(;|$)/i.test(exchange.req.header('content-type') ?? '')) {
    throw new ApiError(415, 'invalid', 'Send the body as application/json.');
  }
  const checkSize = bodyLimit({
    maxSize,
    onError() {
      exchange.header('Connection', 'close');
      throw new ApiError(413, 'too_large', 'The request body is too large.');
    },
  });
  try {
    await checkSize(exchange, async () => {});
    return await exchange.req.json();
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError(400, 'invalid', 'The request body is not valid JSON.');
  }
}

/** Serves core's route table. Sign-in is checked before the body is read, and schemas after. */
export function serveApi(app: App, services: Services, handlers: Handlers): void {
  const {storage, broker, settings} = services;
  const authenticate = authenticator(storage.reader);
  const uploads = new Uploads();
  const limit = broker.limiter({name: 'requests', points: REQUESTS_PER_MINUTE, seconds: 60});

  async function signIn(exchange: Exchange): Promise<Caller> {
    const caller = await authenticate(bearerToken(exchange.req.header('authorization')));
    const waitSeconds = settings.mode === 'serve' ? await limit(caller.userId) : 0;
    if (waitSeconds > 0) {
      exchange.header('Retry-After', `${waitSeconds}`);
      throw new ApiError(429, 'rate_limited', `Too many requests. Try again in ${waitSeconds} s.`);
    }
    return caller;
  }

  for (const name of Object.keys(routes) as RouteName[]) {
    const route: Route = routes[name];
    const {method, path} = addressOf(name);
    const handle = handlers[name] as (call: Call<RouteName>) => unknown;
    const maxBodyBytes = bodyLimitOf(route);
    app.on(method, path, async exchange => {
      exchange.set('route', path);
      const caller = route.open ? undefined : await signIn(exchange);
      const parameters = pathParameters.safeParse(exchange.req.param());
      if (!parameters.success) throw notFound('id');
      exchange.header('Cache-Control', 'no-store');
      const free = route.uploadBytes && uploads.admit(exchange, caller!.userId, maxBodyBytes);
      try {
        const result = await handle({
          ...caller,
          id: parameters.data.id,
          query: route.query && parse(route.query, exchange.req.query()),
          body: route.body && parse(route.body, await readJson(exchange, maxBodyBytes)),
          exchange,
        } as Call<RouteName>);
        if (result === undefined) return exchange.body(null, 204);
        return result instanceof Response ? result : sendJson(exchange, result);
      } finally {
        if (free) free();
      }
    });
  }
}
