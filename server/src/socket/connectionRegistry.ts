import {randomUUID} from 'node:crypto';
import {EventEmitter} from 'node:events';

import {CLOSE, SECOND_MS} from '@jobsite/core/protocol';

import type {Services} from '../services';
import type {Connection} from './connection';

const ROLL_CALL_MS = 2 * SECOND_MS;
/** A node that has missed two roll calls is taken for dead. */
const NODE_SILENCE_MS = 5 * SECOND_MS;
const NONE: readonly Connection[] = [];

/** Who is connected: their sockets on this node, and the bare fact on the others. */
export class ConnectionRegistry extends EventEmitter<{
  opened: [Connection, heard: string | null];
  closed: [Connection];
  /** The user may have gained their first socket, or lost their last, on some node. */
  reach: [userId: string];
}> {
  private readonly nodeId = randomUUID();
  private readonly local = new Map<string, readonly Connection[]>();
  private readonly nodes = new Map<string, {userIds: Set<string>; heardAt: number}>();

  constructor(private readonly services: Services) {
    super();
    const {broker, live, every} = services;
    broker.on('reach', ({nodeId, userId, connected}) => {
      const {userIds} = this.node(nodeId);
      if (connected) userIds.add(userId);
      else userIds.delete(userId);
      this.emit('reach', userId);
    });
    broker.on('roll_call', ({nodeId, userIds}) => this.replaceUsers(nodeId, new Set(userIds)));
    every(ROLL_CALL_MS, 'roll call', () => this.callRoll());

    live.on('changed', ({sessions}) => {
      for (const {before, after} of sessions) {
        if (!before || after) continue;
        for (const connection of this.connectionsOf(before.userId)) {
          if (connection.sessionId === before.id) connection.close(CLOSE.signedOut, 'Signed out');
        }
      }
    });
  }

  /** Oldest first. */
  connectionsOf(userId: string): readonly Connection[] {
    return this.local.get(userId) ?? NONE;
  }

  connections(): Connection[] {
    return [...this.local.values()].flat();
  }

  isConnected(userId: string): boolean {
    if (this.local.has(userId)) return true;
    for (const {userIds} of this.nodes.values()) if (userIds.has(userId)) return true;
    return false;
  }

  add(connection: Connection, heard: string | null): void {
    const others = this.connectionsOf(connection.userId);
    this.local.set(connection.userId, [...others, connection]);
    this.emit('opened', connection, heard);
    if (others.length === 0) this.announce(connection.userId, true);
  }

  remove(connection: Connection): void {
    const others = this.connectionsOf(connection.userId).filter(other => other !== connection);
    if (others.length > 0) this.local.set(connection.userId, others);
    else this.local.delete(connection.userId);
    this.emit('closed', connection);
    if (others.length === 0) this.announce(connection.userId, false);
  }

  private announce(userId: string, connected: boolean): void {
    this.services.broker.tellOthers({kind: 'reach', nodeId: this.nodeId, userId, connected});
    this.emit('reach', userId);
  }

  private node(nodeId: string): {userIds: Set<string>; heardAt: number} {
    const node = this.nodes.get(nodeId) ?? {userIds: new Set<string>(), heardAt: 0};
    node.heardAt = performance.now();
    this.nodes.set(nodeId, node);
    return node;
  }

  private replaceUsers(nodeId: string, userIds: Set<string>): void {
    const node = this.node(nodeId);
    const before = node.userIds;
    node.userIds = userIds;
    for (const userId of before) if (!userIds.has(userId)) this.emit('reach', userId);
    for (const userId of userIds) if (!before.has(userId)) this.emit('reach', userId);
  }

  private callRoll(): void {
    const userIds = [...this.local.keys()];
    this.services.broker.tellOthers({kind: 'roll_call', nodeId: this.nodeId, userIds});
    for (const [nodeId, {heardAt}] of this.nodes) {
      if (performance.now() - heardAt < NODE_SILENCE_MS) continue;
      this.replaceUsers(nodeId, new Set());
      this.nodes.delete(nodeId);
    }
  }
}
