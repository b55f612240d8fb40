import {EventEmitter} from 'node:events';

import type {Connection} from './connection';

const NONE: readonly Connection[] = [];

/** This node's sockets. */
export class ConnectionRegistry extends EventEmitter<{
  opened: [Connection, heard: string | null];
  closed: [Connection];
}> {
  private readonly byUser = new Map<string, readonly Connection[]>();

  /** Oldest first. */
  of(userId: string): readonly Connection[] {
    return this.byUser.get(userId) ?? NONE;
  }

  all(): Connection[] {
    return [...this.byUser.values()].flat();
  }

  add(connection: Connection, heard: string | null): void {
    this.byUser.set(connection.userId, [...this.of(connection.userId), connection]);
    this.emit('opened', connection, heard);
  }

  remove(connection: Connection): void {
    const others = this.of(connection.userId).filter(other => other !== connection);
    if (others.length > 0) this.byUser.set(connection.userId, others);
    else this.byUser.delete(connection.userId);
    this.emit('closed', connection);
  }
}
