import {type RateLimiterAbstract, RateLimiterRes} from 'rate-limiter-flexible';

import {ApiError} from '../http/apiError';
import type {Limiter} from './broker';

export const brokerAway = (cause: unknown): ApiError =>
  new ApiError(503, 'unavailable', 'The broker is not available. Try again shortly.', cause);

export function limiterOn(counter: RateLimiterAbstract): Limiter {
  return async (key, points) => {
    try {
      await counter.consume(key, points);
      return 0;
    } catch (refusal) {
      if (!(refusal instanceof RateLimiterRes)) throw brokerAway(refusal);
      return Math.max(1, Math.ceil(refusal.msBeforeNext / 1000));
    }
  };
}
