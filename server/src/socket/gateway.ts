import type {ServerWebSocket, WebSocketHandler} from 'bun';

import {CLOSE, LIMITS, SUBPROTOCOL, TOKEN_SUBPROTOCOL_PREFIX} from '@jobsite/core/protocol';

import {ApiError, unauthorized} from '../http/apiError';
import type {Exchange} from '../http/app';
import {bearerToken} from '../http/authenticate';
import type {Caller} from '../http/handlers';
import type {Services} from '../services';
import {Connection} from './connection';
import type {ConnectionRegistry} from './connectionRegistry';
import {type SocketHandlers, inboundHandler} from './inbound';
import {Pacer} from './pacer';

const GOING_AWAY = 1001;
/** More than a whole call. A phone this far behind does better to reconnect and catch up. */
const MAX_UNSENT_BYTES = 1024 * 1024;
const HEARD = /^[0-9a-f-]{36}:\d{1,5}$/;

interface Line {
  onMessage(data: string | Buffer): void;
  connection: Connection;
}

interface SocketData {
  caller: Caller;
  heard: string | null;
  /** Set as the socket opens. */
  line?: Line;
}

export interface Gateway {
  /** Answers `GET /socket`. */
  upgrade(exchange: Exchange): Promise<Response>;
  sockets: WebSocketHandler<SocketData>;
  /** Closes every socket, and takes no more. */
  close(): void;
}

export interface SocketSignIn {
  /** Signs a token in, and loads all that its socket will need. */
  admit(token: string | undefined): Promise<Caller>;
  isSignedIn(caller: Caller): boolean;
}

export function openGateway(
  services: Services,
  registry: ConnectionRegistry,
  accounts: SocketSignIn,
  handlers: SocketHandlers,
): Gateway {
  const {broker, storage, settings, log} = services;
  const pacer = new Pacer();
  const limitConnects = broker.limiter({name: 'connects', points: 120, seconds: 60});
  let isClosed = false;

  function accept(socket: ServerWebSocket<SocketData>): void {
    const {caller, heard} = socket.data;
    const connection = new Connection(caller, socket, pacer);
    // The oldest gives way: it is the likeliest to be a dead link that has not timed out yet.
    const open = registry.of(caller.userId).filter(other => other.isOpen);
    if (open.length >= LIMITS.socketsPerUser)
      open[0]!.close(CLOSE.tooManySockets, 'Too many sockets');

    socket.data.line = {connection, onMessage: inboundHandler(log, handlers, connection)};
    registry.add(connection, heard);
  }

  async function upgrade(exchange: Exchange): Promise<Response> {
    const {req, env: server} = exchange;
    exchange.set('route', req.path);
    const heard = req.query('heard') ?? null;
    if (heard !== null && !HEARD.test(heard)) {
      throw new ApiError(400, 'invalid', 'heard: use TRANSMISSION_ID:INDEX');
    }
    const offered = req.header('sec-websocket-protocol')?.split(/\s*,\s*/) ?? [];
    const token =
      bearerToken(req.header('authorization')) ??
      offered
        .find(name => name.startsWith(TOKEN_SUBPROTOCOL_PREFIX))
        ?.slice(TOKEN_SUBPROTOCOL_PREFIX.length);

    const caller = await accounts.admit(token);
    if (settings.mode === 'serve' && (await limitConnects(caller.userId)) > 0) {
      throw new ApiError(429, 'rate_limited', 'Too many connections. Try again in a minute.');
    }
    if (isClosed) throw new ApiError(503, 'unavailable', 'The server is restarting.');
    // Checked again with no wait before the upgrade, so that no sign-out can slip between.
    if (!accounts.isSignedIn(caller)) throw unauthorized();
    const data: SocketData = {caller, heard};
    const headers = offered.includes(SUBPROTOCOL)
      ? {'Sec-WebSocket-Protocol': SUBPROTOCOL}
      : undefined;
    if (server.upgrade(req.raw, {data, headers})) return new Response(null, {status: 101});
    throw new ApiError(400, 'invalid', 'Open /socket as a WebSocket.');
  }

  const noteLife = ({data}: ServerWebSocket<SocketData>): void => data.line!.connection.noteLife();
  return {
    upgrade,
    sockets: {
      maxPayloadLength: LIMITS.socketMessageBytes,
      backpressureLimit: MAX_UNSENT_BYTES,
      open: accept,
      message(socket, message) {
        noteLife(socket);
        socket.data.line!.onMessage(message);
        storage.takeReplies?.();
      },
      ping: noteLife,
      pong: ({data}, payload) => data.line!.connection.onPong(payload),
      close({data: {line}}) {
        if (!line) return;
        line.connection.onClosed();
        // Bun reports a close from inside the call that caused it, which may be in mid-broadcast.
        queueMicrotask(() => registry.remove(line.connection));
      },
      error(err, socket) {
        log.error({err}, 'a socket failed');
        socket.terminate();
      },
    },
    close() {
      isClosed = true;
      for (const connection of registry.all()) connection.close(GOING_AWAY, 'Restarting');
    },
  };
}
