import type {Server, Socket} from 'node:net';

import {SECOND_MS} from '@jobsite/core/protocol';

import type {Turnstile} from '../turnstile';

const HELLO_WAIT_MS = 30 * SECOND_MS;

/**
 * Starts each connection's TLS only once its first bytes are in hand. Node then sizes the read
 * buffer that the connection keeps by those bytes. Otherwise it takes 64 KiB, for every phone.
 */
export function startTlsOnHello(server: Server, turnstile: Turnstile): void {
  const starters = server.listeners('connection');
  server.removeAllListeners('connection').on('connection', (socket: Socket) => {
    const drop = (): void => void socket.destroy();
    // Not the socket's own timer: Node would go on refreshing that one at every write.
    const patience = setTimeout(drop, HELLO_WAIT_MS).unref();
    socket.on('error', drop);
    socket.once('readable', async () => {
      clearTimeout(patience);
      await turnstile.pass();
      if (socket.destroyed || socket.readableLength === 0) return drop();
      for (const start of starters) start.call(server, socket);
    });
  });
}
