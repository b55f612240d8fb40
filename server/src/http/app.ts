import type {Server} from 'bun';
import {type Context, Hono} from 'hono';
import {compress} from 'hono/compress';
import type {StatusCode} from 'hono/utils/http-status';
import type {Logger} from 'pino';

import {ApiError, notFound} from './apiError';

const JSON_TYPE = 'application/json; charset=utf-8';

interface Environment {
  Bindings: Server<unknown>;
  /** The API route's pattern, which unlike the URL holds nothing personal. */
  Variables: {route?: string};
}

export type App = Hono<Environment>;
export type Exchange = Context<Environment>;

export interface Answered {
  method: string;
  route: string | undefined;
  status: number;
  ms: number;
}

/** Tells `listener` of each request to the routes that are added after it. */
export function onAnswered(app: App, listener: (answered: Answered) => void): void {
  app.use(async (exchange, next) => {
    const startedAt = performance.now();
    await next();
    const {req, res} = exchange;
    const ms = performance.now() - startedAt;
    listener({method: req.method, route: exchange.get('route'), status: res.status, ms});
  });
}

/** With its length stated, so that a short reply is not compressed. */
export function sendJson(exchange: Exchange, value: unknown, status = 200): Response {
  const body = Buffer.from(JSON.stringify(value));
  return exchange.newResponse(body, status as StatusCode, {
    'Content-Type': JSON_TYPE,
    'Content-Length': `${body.length}`,
  });
}

/** An app with no routes yet, whose every refusal is `{code, message}`. */
export function createApp(log: Logger): App {
  function refuse(err: Error, exchange: Exchange): Response {
    const {status, code, message} =
      err instanceof ApiError
        ? err
        : {status: 500, code: 'internal', message: 'The server failed. Try again shortly.'};
    if (status >= 500) log.error({err}, 'a request failed');
    return sendJson(exchange, {code, message}, status);
  }

  return new Hono<Environment>()
    .onError(refuse)
    .notFound(exchange => refuse(notFound('route'), exchange))
    .use(compress({encoding: 'gzip'}));
}
