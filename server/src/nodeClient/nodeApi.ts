import {type Api, type RouteName, addressOf, apiError} from '@jobsite/core/protocol';

export class HttpError extends Error {
  override readonly name = 'HttpError';

  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

interface Request {
  id?: string;
  query?: Record<string, string | number | undefined>;
  body?: unknown;
}

/** Core's typed routes over `fetch`. A refusal throws an `HttpError`. */
export function nodeApi(serverUrl: string, token?: string): Api {
  async function call(name: RouteName, {id, query = {}, body}: Request = {}): Promise<unknown> {
    const {method, path} = addressOf(name, id);
    const url = new URL(path, serverUrl);
    for (const [key, value] of Object.entries(query)) {
      if (value !== undefined) url.searchParams.set(key, String(value));
    }
    const headers = new Headers();
    if (token) headers.set('authorization', `Bearer ${token}`);
    if (body !== undefined) headers.set('content-type', 'application/json');

    // Bun would send even a loopback request to the proxy that HTTP_PROXY names.
    const request = {method, headers, body: JSON.stringify(body), proxy: false} as const;
    const reply = await fetch(url, request);
    if (reply.ok) return reply.status === 204 ? undefined : reply.json();
    const refusal = apiError.safeParse(await reply.json().catch(() => null)).data;
    const message = `${method} ${path}: ${refusal?.message ?? reply.statusText}`;
    throw new HttpError(reply.status, refusal?.code ?? 'unavailable', message);
  }
  return call as Api;
}
