import {t} from '@lingui/core/macro';
import {isAxiosError} from 'axios';

import {apiError} from '@jobsite/core/protocol';

import {describeRefusal} from './refusals';

/** A failed call. `status` is null when no answer came, so the call may still have taken effect. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly status: number | null,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export const unreachable = (): ApiError =>
  new ApiError(null, 'unreachable', t`The server did not answer. Check your connection.`);

export const isUnanswered = (error: unknown): boolean =>
  error instanceof ApiError && error.status === null;

export function toApiError(error: unknown): ApiError {
  const response = isAxiosError(error) ? error.response : undefined;
  if (!response) return unreachable();
  const {status, data, headers} = response;
  const refusal = apiError.safeParse(data).data;
  // A proxy in front of the server answers in its own words.
  if (!refusal)
    return new ApiError(status, 'unavailable', t`The server is not available (${status}).`);
  const retryAfterSeconds = Number(headers['retry-after']);
  return new ApiError(status, refusal.code, describeRefusal({...refusal, retryAfterSeconds}));
}

/** A sentence to show the user, from anything thrown. */
export function errorMessage(error: unknown): string {
  return (error as {message?: string} | null | undefined)?.message || t`Something went wrong.`;
}
