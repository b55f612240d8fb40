import type {Logger} from 'pino';
import * as z from 'zod';

import {
  type AudioFrame,
  CLOSE,
  type ClientEvent,
  clientEvent,
  decodeAudioFrame,
  keyUp,
} from '@jobsite/core/protocol';

import {ApiError} from '../http/apiError';
import {parse} from '../http/parse';
import {Allowance, COST} from './allowance';
import type {Connection} from './connection';

type Handler<Message> = (connection: Connection, message: Message) => void | Promise<void>;

export type SocketHandlers = {audio: Handler<AudioFrame>} & {
  [Event in ClientEvent as Event['type']]: Handler<Event>;
};

/** Every fix is checked, so the schema is worth compiling. */
const compiledEvent = z.compile(clientEvent);
const anyPress = z.object({type: keyUp.shape.type, pressId: keyUp.shape.pressId});

function jsonIn(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new ApiError(400, 'invalid', 'A text message must be JSON.');
  }
}

/** Returns the handler of one socket's messages. A bad one gets an `error`, and changes nothing. */
export function inboundHandler(
  log: Logger,
  handlers: SocketHandlers,
  connection: Connection,
): (data: string | Buffer) => void {
  const allowance = new Allowance();
  const afford = (cost: number, bytes = 0): boolean => {
    if (!allowance.spend(cost, bytes)) connection.close(CLOSE.flooding, 'Too many messages');
    return connection.isOpen;
  };

  function refuse(err: unknown): void {
    if (!(err instanceof ApiError)) log.error({err}, 'a socket message failed');
    const {code, message} =
      err instanceof ApiError ? err : {code: 'internal', message: 'The server failed.'};
    if (afford(COST.invalid)) connection.send({type: 'error', code, message});
  }

  /** A press is always answered, even one that cannot be read. */
  function eventIn(json: unknown): ClientEvent {
    try {
      return parse(compiledEvent, json);
    } catch (error) {
      const pressId = anyPress.safeParse(json).data?.pressId;
      if (pressId !== undefined)
        connection.send({type: 'floor_denied', pressId, reason: 'bad_request'});
      throw error;
    }
  }

  function onMessage(data: string | Buffer): void {
    if (typeof data !== 'string') {
      const frame = decodeAudioFrame(data);
      if (!frame) throw new ApiError(400, 'invalid', 'Not a whole audio frame.');
      if (!afford(COST.audio)) return;
      connection.onVoice(frame.packets.length);
      void handlers.audio(connection, frame);
    } else {
      const event = eventIn(jsonIn(data));
      const handle = handlers[event.type] as Handler<ClientEvent>;
      if (afford(COST[event.type])) handle(connection, event)?.catch(refuse);
    }
  }

  return data => {
    if (!afford(0, Buffer.byteLength(data))) return;
    try {
      onMessage(data);
    } catch (err) {
      refuse(err);
    }
  };
}
