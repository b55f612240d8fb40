import {batched} from '../batched';
import type {Services} from '../services';
import type {Handlers} from './handlers';

/** A real write, which a full disk or a read-only standby refuses. */
export async function checkWritable({storage}: Services): Promise<void> {
  await storage.writer
    .updateTable('head')
    .set(row => ({seq: row('seq', '+', 1)}))
    .execute();
}

export function healthRoutes(services: Services): Handlers<'health' | 'ready'> {
  const {mode, version, demoContact} = services.settings;
  // The route is open, so however many ask, they share one write at a time.
  const checkStore = batched<void, void>(Infinity, () => checkWritable(services).then(() => []));
  return {
    health: () => ({status: 'ok', mode, version, demoContact}),

    async ready() {
      await Promise.all([checkStore(), services.broker.checkReady()]);
    },
  };
}
