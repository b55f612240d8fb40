import * as z from 'zod';

import {
  CLOSE,
  type ClientEvent,
  clientEvent,
  decodeAudioFrame,
  keyUp,
} from '@jobsite/core/protocol';

import {ApiError} from '../http/apiError';
import {iso} from '../http/paging';
import {parse} from '../http/parse';
import {type PingInbox, reportOf} from '../presence/reports';
import type {Floor} from '../radio/floor';
import type {Watchers} from '../roster/watchers';
import type {Services} from '../services';
import {Allowance, COST} from './allowance';
import type {Connection} from './connection';

export interface Desks {
  floor: Floor;
  watchers: Watchers;
  pings: PingInbox;
}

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
  {clock, log}: Services,
  {floor, watchers, pings}: Desks,
  connection: Connection,
): (data: string | Buffer) => void {
  const allowance = new Allowance();
  const afford = (cost: number, bytes = 0): boolean => {
    if (!allowance.spend(cost, bytes)) connection.close(CLOSE.flooding, 'Too many messages');
    return connection.isOpen;
  };

  function onEvent(event: ClientEvent): void {
    switch (event.type) {
      case 'ping':
        return pings.add(connection.userId, reportOf([event], event.background));
      case 'key_up':
        return floor.press(connection, event);
      case 'key_down':
        return floor.release(connection, event.pressId);
      case 'watch':
        return watchers.watch(connection, event.siteId);
      case 'heartbeat':
        return connection.onHeartbeat(event, iso(clock.now()));
    }
  }

  /** A press is always answered, even one that cannot be read. */
  function eventIn(json: unknown): ClientEvent {
    try {
      return parse(clientEvent, json);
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
      if (afford(COST.audio)) floor.speak(connection, frame);
    } else {
      const event = eventIn(jsonIn(data));
      if (afford(COST[event.type])) onEvent(event);
    }
  }

  return data => {
    if (!afford(0, Buffer.byteLength(data))) return;
    try {
      onMessage(data);
    } catch (err) {
      if (!(err instanceof ApiError)) log.error({err}, 'a socket message failed');
      const {code, message} =
        err instanceof ApiError ? err : {code: 'internal', message: 'The server failed.'};
      if (afford(COST.invalid)) connection.send({type: 'error', code, message});
    }
  };
}
