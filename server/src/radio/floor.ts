import type {AudioFrame, KeyUp} from '@jobsite/core/protocol';

import type {Services} from '../services';
import type {Connection} from '../socket/connection';
import type {ConnectionRegistry} from '../socket/connectionRegistry';
import {Press, type PressHost} from './press';

/** The speakers' side of the radio: each socket's latest press. */
export class Floor {
  private readonly presses = new Map<Connection, Press>();
  private readonly unfinished = new Set<Promise<void>>();

  constructor(
    private readonly services: Services,
    registry: ConnectionRegistry,
    private readonly host: PressHost,
  ) {
    const {live, broker} = services;
    registry.on('closed', connection => this.presses.get(connection)?.end('released'));
    broker.on('interrupted', () => this.presses.forEach(press => press.end('unavailable')));
    live.on('changed', ({memberships, sessions}) => {
      if (memberships.length === 0 && sessions.length === 0) return;
      for (const [{sessionId}, press] of this.presses) {
        const seat = press.plan && live.state.memberships.get(press.plan.speaker.id);
        if (press.plan && !(seat?.onChannel && live.state.sessions.get(sessionId))) {
          press.end('removed');
        }
      }
    });
  }

  /** A new press ends the socket's last one, in case its release was never sent. */
  press(connection: Connection, keyUp: KeyUp): void {
    const previous = this.presses.get(connection);
    previous?.end('released');
    const press = new Press(this.services, this.host, connection, keyUp, previous?.floorFreed);
    this.presses.set(connection, press);
    const finished = press.finished
      .catch((err: unknown) => this.services.log.error({err}, 'a press failed'))
      .then(() => {
        this.unfinished.delete(finished);
        if (this.presses.get(connection) === press) this.presses.delete(connection);
      });
    this.unfinished.add(finished);
  }

  speak(connection: Connection, frame: AudioFrame): void {
    this.current(connection, frame.stream)?.speak(frame);
  }

  release(connection: Connection, pressId: number): void {
    this.current(connection, pressId)?.end('released');
  }

  /** Ends and logs every press, for shutdown. */
  async close(): Promise<void> {
    this.presses.forEach(press => press.end('unavailable'));
    await Promise.all(this.unfinished);
  }

  private current(connection: Connection, pressId: number): Press | undefined {
    const press = this.presses.get(connection);
    return press?.pressId === pressId ? press : undefined;
  }
}
