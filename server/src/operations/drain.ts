import type {FastifyInstance} from 'fastify';

import {SECOND_MS} from '@jobsite/core/protocol';

const SWEEP_MS = 50;
const GRACE_MS = 5 * SECOND_MS;

/** Stops listening, and lets the requests in hand finish. One that dawdles is then cut off. */
export async function drain(app: FastifyInstance): Promise<void> {
  // Node sweeps idle connections just once, so one that was busy then would be kept alive.
  const sweep = setInterval(() => app.server.closeIdleConnections(), SWEEP_MS);
  const deadline = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
  try {
    await app.close();
  } finally {
    clearInterval(sweep);
    clearTimeout(deadline);
  }
}
