import type {AudioFrame, KeyUp} from '@jobsite/core/protocol';

import type {Connection} from '../socket/connection';
import type {ConnectionRegistry} from '../socket/connectionRegistry';
import {OutgoingTransmission, type SpeakerHost} from './outgoingTransmission';

/** The speakers' side of the radio: each socket's latest press. */
export class Floor {
  private readonly latest = new Map<Connection, OutgoingTransmission>();
  private readonly unfinished = new Set<Promise<void>>();

  constructor(
    private readonly host: SpeakerHost,
    registry: ConnectionRegistry,
  ) {
    registry.on('closed', connection => this.latest.get(connection)?.end('disconnected'));
  }

  /** A new press ends the socket's last one, in case its release was never sent. */
  press(connection: Connection, keyUp: KeyUp): void {
    const previous = this.latest.get(connection);
    previous?.end('released');
    const outgoing = new OutgoingTransmission(this.host, connection, keyUp, previous);
    this.latest.set(connection, outgoing);
    const finished = outgoing.finished
      .catch((err: unknown) => this.host.services.log.error({err}, 'a press failed'))
      .then(() => {
        this.unfinished.delete(finished);
        if (this.latest.get(connection) === outgoing) this.latest.delete(connection);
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
    this.latest.forEach(outgoing => outgoing.end('unavailable'));
    await Promise.all(this.unfinished);
  }

  private current(connection: Connection, pressId: number): OutgoingTransmission | undefined {
    const outgoing = this.latest.get(connection);
    return outgoing?.keyUp.pressId === pressId ? outgoing : undefined;
  }
}
