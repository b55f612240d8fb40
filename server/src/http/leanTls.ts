import type {Server, Socket} from 'node:net';

import {SECOND_MS} from '@jobsite/core/protocol';

import {oneATurn} from '../oneATurn';

const HELLO_WAIT_MS = 30 * SECOND_MS;

/**
 * Starts each connection's TLS only once its first bytes are in hand. Node then sizes the read
 * buffer that the connection keeps by those bytes. Otherwise it takes 64 KiB, for every phone.
 */
export function startTlsOnHello(server: Server): void {
  const starters = server.listeners('connection');
  const handshakeTurn = oneATurn();
  server.removeAllListeners('connection').on('connection', (socket: Socket) => {
    const drop = (): void => void socket.destroy();
    socket.on('error', drop).setTimeout(HELLO_WAIT_MS, drop);
    socket.once('readable', async () => {
      socket.setTimeout(0, drop);
      await handshakeTurn();
      if (socket.destroyed || socket.readableLength === 0) return drop();
      for (const start of starters) start.call(server, socket);
    });
  });
}
