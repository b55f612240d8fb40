import {i18n} from '@lingui/core';
import {t} from '@lingui/core/macro';
import axios, {type AxiosRequestConfig} from 'axios';

import {type Api, type RouteName, SECOND_MS, addressOf, routes} from '@jobsite/core/protocol';
import {SERVER_URL} from 'src/env';

import {ApiError, toApiError} from './errors';

interface SessionLink {
  token(): string | null;
  onRefused(): void;
}

let session: SessionLink | undefined;

/** The store hands itself in, so that slices can use `api` without an import cycle. */
export function linkSession(link: SessionLink): void {
  session = link;
}

export const TIMEOUT_MS = 10 * SECOND_MS;

export const http = axios.create({baseURL: SERVER_URL, timeout: TIMEOUT_MS});

/** `api` without its types, for a file: `options` may set a longer timeout or a byte range. */
export async function apiWith(
  name: RouteName,
  {id, query, body}: {id?: string; query?: unknown; body?: unknown} = {},
  options: AxiosRequestConfig = {},
): Promise<unknown> {
  const {method, path} = addressOf(name, id);
  const token = 'open' in routes[name] ? null : session?.token();
  const sessionEnded = (): boolean => Boolean(token) && token !== session?.token();

  const reply = await http
    .request({
      ...options,
      method,
      url: path,
      params: query,
      data: body,
      headers: {
        Authorization: token ? `Bearer ${token}` : false,
        'Accept-Language': i18n.locale,
        // Left alone, axios labels an empty POST as a form.
        'Content-Type': body === undefined ? false : 'application/json',
        ...options.headers,
      },
    })
    .catch((cause: unknown) => {
      const error = toApiError(cause);
      if (error.status === 401 && token && !sessionEnded()) session?.onRefused();
      throw error;
    });

  // A late reply must not put one user's data back on the phone, or in front of the next user.
  if (sessionEnded()) throw new ApiError(401, 'signed_out', t`You are signed out.`);
  return reply.status === 204 ? undefined : reply.data;
}

/** Calls one of core's routes by name. It throws an `ApiError`, and a 401 signs out. */
export const api = apiWith as Api;

export const photoUri = (photoUrl: string | null | undefined): string | undefined =>
  photoUrl ? SERVER_URL + photoUrl : undefined;
