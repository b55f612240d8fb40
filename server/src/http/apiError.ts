/** A refusal whose message is written for the person who will read it. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    cause?: unknown,
  ) {
    super(message, {cause});
  }
}

export const notFound = (what: string): ApiError =>
  new ApiError(404, 'not_found', `No such ${what}.`);

export const unauthorized = (): ApiError => new ApiError(401, 'unauthorized', 'Sign in again.');
