import {EventEmitter} from 'node:events';

import {CATCH_UP_MS, HEARD_NOTHING} from '@jobsite/core/protocol';
import type {Clock} from '@jobsite/core/radio';

import type {ChannelMember, Room} from '../rooms/room';
import type {Connection} from '../socket/connection';
import type {Recording, TransmissionHeader} from './messages';
import {RelayedTransmission} from './relayedTransmission';
import type {VoiceLoad} from './voiceLoad';

const transmissionIdIn = (cursor: string): string => cursor.split(':')[0]!;

/** The listeners' side of the radio: delivers one job's transmissions to this node's sockets. */
export class AudioRelay extends EventEmitter<{
  ended: [RelayedTransmission];
  socketClosed: [sessionId: string, cursor: string];
}> {
  /** By session id, the last packet that was sent to a sign-in whose socket has closed. */
  readonly closedCursors = new Map<string, string>();
  /** Oldest first: those on the air, and those still open to catch-up. */
  private readonly transmissions = new Map<string, RelayedTransmission>();
  /** The last packet that each socket was sent, up to its current transmission. */
  private readonly cursors = new WeakMap<Connection, string>();
  /** A large audience takes a while to be told of an end, which no later call may overtake. */
  private hurryLastEnding = (): void => undefined;

  constructor(
    readonly room: Room,
    private readonly clock: Clock,
    private readonly load: VoiceLoad,
  ) {
    super();
    room.on('phoneEntered', (connection, heard) => this.catchUp(connection, heard));
    room.on('phoneLeft', connection => this.forget(connection));
    room.on('channel', before => this.enforce(before));
  }

  get(id: string): RelayedTransmission | undefined {
    return this.transmissions.get(id);
  }

  /** Drops whatever is too old to catch up on, and returns the rest. */
  recent(): RelayedTransmission[] {
    const now = this.clock.now();
    for (const [id, {end}] of this.transmissions) {
      if (!end || now - end.at < CATCH_UP_MS) continue;
      this.transmissions.delete(id);
      for (const [sessionId, cursor] of this.closedCursors) {
        if (transmissionIdIn(cursor) === id) this.closedCursors.delete(sessionId);
      }
    }
    return [...this.transmissions.values()];
  }

  /** The last packet that the server has sent to this sign-in. */
  cursorOf({userId, sessionId}: Connection): string | undefined {
    const twin = this.room
      .connectionsOf(userId)
      .findLast(other => other.sessionId === sessionId && this.cursors.has(other));
    return twin ? this.currentCursor(twin) : this.closedCursors.get(sessionId);
  }

  begin(header: TransmissionHeader): RelayedTransmission {
    this.hurryLastEnding();
    const transmission = new RelayedTransmission(header, this.load);
    this.transmissions.set(header.id, transmission);
    const [listening, standingBy] = [transmission.listenerFrame(), transmission.bystanderFrame()];
    for (const {id, connections} of this.room.users.values()) {
      const member = this.room.onChannel.get(id);
      if (!transmission.takesFloorOf(member)) continue;
      for (const connection of connections) {
        if (transmission.isFor(member)) {
          transmission.fanOut.join(connection, 0, listening);
        } else if (!connection.isResting) {
          transmission.bystanders.add(connection);
          connection.write(standingBy);
        }
      }
    }
    return transmission;
  }

  end(transmission: RelayedTransmission | undefined, end: NonNullable<Recording['end']>): void {
    if (!transmission || transmission.end) return;
    const {fanOut, bystanders} = transmission;
    transmission.end = end;
    const cursor = transmission.cursorAfter(transmission.packetCount);
    this.hurryLastEnding();
    this.hurryLastEnding = fanOut.end([transmission.listenerEndFrame()], connection => {
      if (cursor && connection.isOpen) this.cursors.set(connection, cursor);
    });
    const ending = transmission.endFrame('other');
    for (const connection of bystanders) connection.write(ending);
    bystanders.clear();
    this.emit('ended', transmission);
  }

  /** Sends a socket what it missed after its cursor, and joins it to whatever is on the air. */
  private catchUp(connection: Connection, heard: string | null): void {
    const cursor = heard ?? this.cursorOf(connection) ?? HEARD_NOTHING;
    this.cursors.set(connection, cursor);
    const [heardId = '', heardIndex] = cursor.split(':');
    const member = this.room.onChannel.get(connection.userId);
    const recent = this.recent();
    // A transmission too old to be held is older than all that are.
    let isPast = this.transmissions.has(heardId);
    for (const transmission of recent) {
      const {header, end, fanOut, packetCount} = transmission;
      const from = header.id === heardId ? Number(heardIndex) + 1 : 0;
      if (header.id === heardId) isPast = false;
      if (!transmission.isFor(member)) {
        if (end || !transmission.takesFloorOf(member)) continue;
        connection.write(transmission.bystanderFrame());
        transmission.bystanders.add(connection);
      } else if (!end) {
        connection.write(transmission.listenerFrame());
        fanOut.join(connection, from);
      } else if (
        !isPast &&
        (from < packetCount || this.lacksEnd(transmission, connection, heard))
      ) {
        connection.write(transmission.listenerFrame());
        for (const frame of fanOut.framesFrom(from)) connection.write(frame);
        connection.write(transmission.listenerEndFrame());
        this.cursors.set(connection, transmission.cursorAfter(packetCount)!);
      }
    }
  }

  /** A link may die between the last packet and the end, without which no receipt is sent. */
  private lacksEnd(
    {header, heardIds}: RelayedTransmission,
    {userId}: Connection,
    heard: string | null,
  ): boolean {
    return heard !== null && transmissionIdIn(heard) === header.id && !heardIds.has(userId);
  }

  /** Someone muted, rejected, off shift or gone stops hearing at once, and cannot catch up. */
  private enforce(before: ChannelMember): void {
    const member = this.room.onChannel.get(before.userId);
    for (const transmission of this.transmissions.values()) {
      if (transmission.isFor(member)) continue;
      if (transmission.isFor(before)) transmission.droppedIds.add(before.userId);
      for (const connection of this.room.connectionsOf(before.userId)) {
        this.dismiss(transmission, connection, transmission.takesFloorOf(member));
      }
    }
  }

  private dismiss(
    transmission: RelayedTransmission,
    connection: Connection,
    isOnFloor = false,
  ): void {
    if (
      transmission.fanOut.leave(connection) ||
      (!isOnFloor && transmission.bystanders.delete(connection))
    ) {
      connection.write(transmission.endFrame('other'));
    }
  }

  private currentCursor(connection: Connection): string {
    for (const transmission of this.transmissions.values()) {
      const cursor = transmission.cursorAfter(transmission.fanOut.sentCountOf(connection));
      if (cursor) return cursor;
    }
    return this.cursors.get(connection)!;
  }

  private forget(connection: Connection): void {
    const cursor = this.currentCursor(connection);
    for (const transmission of this.transmissions.values()) this.dismiss(transmission, connection);
    if (this.transmissions.has(transmissionIdIn(cursor)))
      this.emit('socketClosed', connection.sessionId, cursor);
  }
}
