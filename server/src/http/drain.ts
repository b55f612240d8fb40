import type {Server} from 'bun';

import {SECOND_MS} from '@jobsite/core/protocol';

const GRACE_MS = 5 * SECOND_MS;

/** Stops listening, and lets the requests in hand finish. One that dawdles is then cut off. */
export async function drain(server: Server<unknown>): Promise<void> {
  const deadline = setTimeout(() => server.stop(true), GRACE_MS);
  await server.stop();
  clearTimeout(deadline);
}
