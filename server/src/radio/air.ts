import {LRUCache} from 'lru-cache';

import {
  CATCH_UP_MS,
  HEARD_NOTHING,
  SECOND_MS,
  TRANSMISSION_CAP_MS,
  decodeAudioFrame,
} from '@jobsite/core/protocol';

import type {MembershipRow} from '../db/tables';
import {type Changes, rowOf} from '../live/changes';
import {type CallAudio, type CallStart, LEASE_MS} from '../pubsub/broker';
import type {Services} from '../services';
import type {Connection} from '../socket/connection';
import type {ConnectionRegistry} from '../socket/connectionRegistry';
import {Call} from './call';

/** Outlasts any call that a cursor could name. */
const CURSOR_MS = TRANSMISSION_CAP_MS + CATCH_UP_MS + 10 * SECOND_MS;

const CHECK_MS = 500;

const mayHear = (row: MembershipRow | undefined): boolean =>
  row !== undefined && row.onChannel && !row.mutedByForeman;

/** The listeners' side of the radio: delivers every node's calls to this node's sockets. */
export class Air {
  /** Oldest first: those on the air, and those still open to catch-up. */
  private readonly calls = new Map<string, Call>();
  /** The calls on the air, each with how many checks it has been silent for. */
  private readonly onAir = new Map<Call, number>();
  /** The last packet that each socket was sent, up to its current call. */
  private readonly cursors = new WeakMap<Connection, string>();
  private readonly cursorsOfClosed = new LRUCache<string, string>({max: 100_000, ttl: CURSOR_MS});
  private nextStream = 0;

  constructor(
    private readonly services: Services,
    private readonly registry: ConnectionRegistry,
  ) {
    const {broker, live, every, onClose} = services;
    onClose(() => this.calls.forEach(call => call.cancelExpiry?.()));
    every(CHECK_MS, 'abandoned calls', () => this.endAbandoned());
    broker.on('call_start', start => this.begin(start));
    broker.on('call_audio', audio => this.carry(audio));
    broker.on('call_end', ({callId}) => this.end(this.calls.get(callId)));
    broker.on('interrupted', () => this.calls.forEach(call => this.end(call)));
    broker.on('heard', ({sessionId, cursor}) => this.cursorsOfClosed.set(sessionId, cursor));
    live.on('changed', changes => this.enforce(changes));
    registry.on('closed', connection => this.forget(connection));
    registry.on('reach', userId => {
      if (!registry.isConnected(userId)) return;
      for (const call of this.onAir.keys()) {
        if (call.recipients.has(userId)) call.reachedIds.add(userId);
      }
    });
  }

  reachedCount(callId: string): number {
    return this.calls.get(callId)?.reachedIds.size ?? 0;
  }

  /** The last packet that the server has sent to this sign-in. */
  cursorOf({userId, sessionId}: Connection): string {
    const twin = this.registry
      .connectionsOf(userId)
      .findLast(other => other.sessionId === sessionId && this.cursors.has(other));
    return twin ? this.liveCursor(twin) : (this.cursorsOfClosed.get(sessionId) ?? HEARD_NOTHING);
  }

  /** Sends a new socket what it missed after `heard`, and joins it to whatever is on the air. */
  catchUp(connection: Connection, heard: string): void {
    this.cursors.set(connection, heard);
    const [heardCallId = '', heardIndex] = heard.split(':');
    // A call too old to be held is older than all that are.
    let isPast = this.calls.has(heardCallId);
    for (const [callId, call] of this.calls) {
      const from = callId === heardCallId ? Number(heardIndex) + 1 : 0;
      if (callId === heardCallId) isPast = false;
      if (!call.recipients.has(connection.userId)) {
        if (!call.isOver && this.isOnFloor(call, connection.userId)) {
          connection.write(call.talkerFrame('bystander'));
          call.bystanders.add(connection);
        }
      } else if (!call.isOver) {
        connection.write(call.talkerFrame('listener'));
        call.audio.join(connection, from);
      } else if (!isPast && from < call.audio.packetCount) {
        connection.write(call.talkerFrame('listener'));
        for (const frame of call.audio.framesFrom(from)) connection.write(frame);
        this.dismiss(call, connection);
      }
    }
  }

  private isOnFloor({start}: Call, userId: string): boolean {
    const {state} = this.services.live;
    return start.floorSiteIds.some(siteId => state.membership(siteId, userId)?.onChannel);
  }

  private begin(start: CallStart): void {
    const {live, settings} = this.services;
    const {state} = live;
    this.nextStream = (this.nextStream + 1) & 0xffff;
    const call = new Call(start, this.nextStream, settings.packetsPerMessage);
    this.calls.set(start.callId, call);
    this.onAir.set(call, 0);

    const listening = call.talkerFrame('listener');
    for (const slot of start.recipientSlots) {
      const row = state.membershipInSlot(start.mapId, slot);
      // A node that is behind the speaker's has nothing to add to its choice.
      if (!row || (live.revision > start.revision && !mayHear(row))) continue;
      call.recipients.set(row.userId, row.id);
      if (this.registry.isConnected(row.userId)) call.reachedIds.add(row.userId);
      for (const connection of this.registry.connectionsOf(row.userId)) {
        call.audio.join(connection);
        connection.write(listening);
      }
    }

    const standingBy = call.talkerFrame('bystander');
    for (const row of start.floorSiteIds.flatMap(siteId => state.presentOnSite.get(siteId))) {
      if (!row.onChannel || call.recipients.has(row.userId)) continue;
      for (const connection of this.registry.connectionsOf(row.userId)) {
        call.bystanders.add(connection);
        connection.write(standingBy);
      }
    }
  }

  /** Should the speaker's node die, nobody will say that the call is over. */
  private endAbandoned(): void {
    for (const [call, silentChecks] of this.onAir) {
      if (silentChecks * CHECK_MS >= LEASE_MS) this.end(call);
      else this.onAir.set(call, silentChecks + 1);
    }
  }

  private carry({callId, frame}: CallAudio): void {
    const call = this.calls.get(callId);
    if (!call || call.isOver) return;
    this.onAir.set(call, 0);
    const audio = frame && decodeAudioFrame(frame);
    if (audio) call.audio.add(audio.packets);
  }

  private end(call: Call | undefined): void {
    if (!call || call.isOver) return;
    this.onAir.delete(call);
    call.audio.flush();
    call.isOver = true;
    const cursor = call.cursorAfter(call.audio.packetCount);
    const ending = call.talkerFrame('end');
    for (const connection of call.audio.listeners()) {
      call.audio.leave(connection);
      if (cursor && connection.isOpen) this.cursors.set(connection, cursor);
      connection.write(ending);
    }
    for (const connection of call.bystanders) connection.write(ending);
    call.bystanders.clear();
    call.cancelExpiry = this.services.clock.after(CATCH_UP_MS, () =>
      this.calls.delete(call.start.callId),
    );
  }

  /** Ends the call for one socket. */
  private dismiss(call: Call, connection: Connection): void {
    const cursor = call.cursorAfter(call.audio.packetCount);
    if (cursor) this.cursors.set(connection, cursor);
    connection.write(call.talkerFrame('end'));
  }

  /** Someone muted, rejected, off shift or gone stops hearing at once, and cannot catch up. */
  private enforce({memberships, revision}: Changes): void {
    for (const change of memberships) {
      if (!change.before?.onChannel || mayHear(change.after)) continue;
      const {id, userId} = rowOf(change);
      for (const call of this.calls.values()) {
        if (revision <= call.start.revision) continue;
        if (call.recipients.get(userId) === id) call.recipients.delete(userId);
        if (call.recipients.has(userId)) continue;
        const staysOnFloor = this.isOnFloor(call, userId);
        for (const connection of this.registry.connectionsOf(userId)) {
          if (call.audio.leave(connection)) this.dismiss(call, connection);
          else if (!staysOnFloor && call.bystanders.delete(connection)) {
            connection.write(call.talkerFrame('end'));
          }
        }
      }
    }
  }

  private liveCursor(connection: Connection): string {
    for (const call of this.onAir.keys()) {
      const cursor = call.cursorAfter(call.audio.sentCountOf(connection));
      if (cursor) return cursor;
    }
    return this.cursors.get(connection)!;
  }

  private forget(connection: Connection): void {
    const cursor = this.liveCursor(connection);
    for (const call of this.onAir.keys()) {
      call.audio.leave(connection);
      call.bystanders.delete(connection);
    }
    if (!this.calls.has(cursor.split(':')[0]!)) return;
    this.cursorsOfClosed.set(connection.sessionId, cursor);
    this.services.broker.tellOthers({kind: 'heard', sessionId: connection.sessionId, cursor});
  }
}
