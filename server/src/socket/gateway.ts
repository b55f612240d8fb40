import {type IncomingMessage, STATUS_CODES, type Server} from 'node:http';
import type {Duplex} from 'node:stream';
import {type WebSocket, WebSocketServer} from 'ws';

import {
  CLOSE,
  LIMITS,
  LINK_DEAD_MS,
  SUBPROTOCOL,
  TOKEN_SUBPROTOCOL_PREFIX,
} from '@jobsite/core/protocol';

import {ApiError, notFound} from '../http/apiError';
import {authenticate, bearerToken} from '../http/authenticate';
import type {Caller} from '../http/handlers';
import type {Services} from '../services';
import {Connection} from './connection';
import {type Desks, inboundHandler} from './inbound';
import {Pacer} from './pacer';
import type {Switchboard} from './switchboard';

const GOING_AWAY = 1001;
const CLOSE_GRACE_MS = 1000;
const HEARD = /^[0-9a-f-]{36}:\d{1,5}$/;

function tokenOf({headers}: IncomingMessage): string | undefined {
  const offered = headers['sec-websocket-protocol']?.split(/\s*,\s*/);
  return (
    bearerToken(headers.authorization) ??
    offered
      ?.find(name => name.startsWith(TOKEN_SUBPROTOCOL_PREFIX))
      ?.slice(TOKEN_SUBPROTOCOL_PREFIX.length)
  );
}

function refuse(stream: Duplex, {status, code, message}: ApiError): void {
  const body = JSON.stringify({code, message});
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(body)}`,
  ];
  stream.end(`${head.join('\r\n')}\r\n\r\n${body}`, () => stream.destroy());
}

/** Pings a quiet peer, and drops one that stays quiet. Counting spells forgives a stall of ours. */
function dropWhenSilent(webSocket: WebSocket, stream: Duplex): void {
  let pinged = false;
  const timer = setInterval(() => {
    if (pinged) webSocket.terminate();
    else webSocket.ping();
    pinged = true;
  }, LINK_DEAD_MS / 2);
  stream.on('data', () => {
    pinged = false;
    timer.refresh();
  });
  webSocket.on('close', () => clearInterval(timer));
}

/** Accepts `GET /socket`. Returns a function that closes every socket, for shutdown. */
export function openGateway(
  server: Server,
  services: Services,
  switchboard: Switchboard,
  desks: Desks,
  checkOrigin: (request: IncomingMessage) => void,
): () => Promise<void> {
  const {live, broker, settings, log} = services;
  const pacer = new Pacer();
  const limitConnects = broker.limiter({name: 'connects', points: 120, seconds: 60});
  const sockets = new WebSocketServer({
    noServer: true,
    maxPayload: LIMITS.socketMessageBytes,
    handleProtocols: offered => offered.has(SUBPROTOCOL) && SUBPROTOCOL,
    ...{closeTimeout: CLOSE_GRACE_MS},
  });

  function accept(
    webSocket: WebSocket,
    stream: Duplex,
    caller: Caller,
    heard: string | null,
  ): void {
    const connection = new Connection(caller, webSocket, stream, pacer);
    // The oldest gives way: it is the likeliest to be a dead link that has not timed out yet.
    const open = switchboard.connectionsOf(caller.userId).filter(other => other.isOpen);
    if (open.length >= LIMITS.socketsPerUser)
      open[0]!.close(CLOSE.tooManySockets, 'Too many sockets');
    // `ws` closes the socket by itself after a protocol error.
    webSocket.on('error', error => log.debug({code: error.message}, 'a socket broke'));
    webSocket.on('message', inboundHandler(services, desks, connection));
    webSocket.on('close', () => switchboard.remove(connection));
    dropWhenSilent(webSocket, stream);
    switchboard.add(connection, heard);
  }

  async function upgrade(request: IncomingMessage, stream: Duplex, head: Buffer): Promise<void> {
    checkOrigin(request);
    const [path, query] = (request.url ?? '').split('?');
    if (path !== '/socket') throw notFound('socket');
    const heard = new URLSearchParams(query).get('heard');
    if (heard !== null && !HEARD.test(heard)) {
      throw new ApiError(400, 'invalid', 'heard: use TRANSMISSION_ID:INDEX');
    }
    await live.sync();
    const {userId} = authenticate(live.state, tokenOf(request));
    if (settings.mode === 'serve' && (await limitConnects(userId)) > 0) {
      throw new ApiError(429, 'rate_limited', 'Too many connections. Try again in a minute.');
    }
    // Checked again with no wait before the upgrade, so that no sign-out can slip between.
    const caller = authenticate(live.state, tokenOf(request));
    sockets.handleUpgrade(request, stream, head, webSocket =>
      accept(webSocket, stream, caller, heard),
    );
  }

  server.on('upgrade', (request: IncomingMessage, stream: Duplex, head: Buffer) => {
    stream.on('error', () => stream.destroy());
    upgrade(request, stream, head).catch((err: unknown) => {
      if (err instanceof ApiError) return refuse(stream, err);
      log.error({err}, 'a socket upgrade failed');
      stream.destroy();
    });
  });

  return () =>
    new Promise(resolve => {
      sockets.close(() => resolve());
      for (const webSocket of sockets.clients) webSocket.close(GOING_AWAY, 'Restarting');
    });
}
