import type {Services} from '../services';
import {ApiError} from './apiError';
import type {Handlers} from './handlers';

export function healthRoutes({settings, live, broker}: Services): Handlers<'health' | 'ready'> {
  const {mode, version, demoContact} = settings;
  return {
    health: () => ({status: 'ok', mode, version, demoContact}),

    async ready() {
      await Promise.all([live.refresh(), broker.checkReady()]);
      if (!live.writable) throw new ApiError(503, 'unavailable', 'The database refuses writes.');
    },
  };
}
