import type {EndReason} from '@jobsite/core/protocol';

import {LEASE_MS} from '../pubsub/broker';
import type {Room} from '../rooms/room';
import type {Services} from '../services';
import type {Connection} from '../socket/connection';
import {AudioRelay} from './audioRelay';
import {tellDelivery, tellLogged} from './delivery';
import type {LogWriter} from './logWriter';
import {
  type RecentAir,
  type VoiceMessage,
  recentChannel,
  unpackAudio,
  voiceChannel,
} from './messages';
import type {VoiceLoad} from './voiceLoad';

export const CHECK_MS = 500;

/** Keeps one job's relay in step with the other nodes that have its phones. */
export class JobRadio {
  readonly relay: AudioRelay;
  /** The transmissions that are spoken on this node, each with whether another node wants it. */
  readonly isSharedById = new Map<string, boolean>();
  /** The other nodes' transmissions on the air, each with how many checks it has been silent for. */
  private readonly silentChecks = new Map<string, number>();
  /** The sockets that got the busy tone, each with the transmission that held the floor. */
  private readonly refused = new Map<Connection, string>();

  constructor(
    private readonly services: Services,
    readonly room: Room,
    load: VoiceLoad,
    private readonly logWriter: LogWriter,
  ) {
    this.relay = new AudioRelay(room, services.clock, load)
      .on('ended', ({header}) => this.onEnded(header.id))
      .on('socketClosed', (sessionId, cursor) => {
        void services.pubsub.publish(voiceChannel(room.jobId), {
          type: 'SocketClosed',
          sessionId,
          cursor,
        });
      });
    room.on('phoneLeft', connection => this.refused.delete(connection));
    // Each press listens to both while it lasts.
    for (const emitter of [room, this.relay]) emitter.setMaxListeners(0);
  }

  async open(): Promise<void> {
    const {pubsub} = this.services;
    const [voice, recent] = [voiceChannel(this.room.jobId), recentChannel(this.room.jobId)];
    this.room.on('closed', () => [voice, recent].forEach(channel => pubsub.unsubscribe(channel)));
    // What comes before the other nodes' answers is later than those, so it waits for them.
    let early: VoiceMessage[] | null = [];
    await Promise.all([
      pubsub.subscribe(voice, message => (early ? early.push(message) : this.onMessage(message))),
      pubsub.answer(recent, () => this.share()),
    ]);
    const answers = await pubsub.ask(recent, null);
    this.take({
      recordings: answers.flatMap(each => each.recordings),
      cursors: answers.flatMap(each => each.cursors),
    });
    for (const message of early) this.onMessage(message);
    early = null;
  }

  /** Should the speaker's node die, nobody else will end the transmission or log it. */
  check(): void {
    this.relay.recent();
    for (const [id, checks] of this.silentChecks) {
      this.silentChecks.set(id, checks + 1);
      if (checks * CHECK_MS < LEASE_MS) continue;
      this.end(id, 'unavailable');
      void this.logWriter.log(this.relay.get(id)!);
    }
  }

  tellWhenOver(transmissionId: string, refused: Connection): void {
    this.refused.set(refused, transmissionId);
    if (this.relay.get(transmissionId)?.end) this.onEnded(transmissionId);
  }

  endAll(): void {
    for (const {header} of this.relay.recent()) this.end(header.id, 'unavailable');
  }

  private end(id: string, reason: EndReason): void {
    this.relay.end(this.relay.get(id), {reason, at: this.services.clock.now()});
  }

  private onEnded(transmissionId: string): void {
    this.silentChecks.delete(transmissionId);
    for (const [connection, awaitedId] of this.refused) {
      if (awaitedId !== transmissionId) continue;
      this.refused.delete(connection);
      connection.send({type: 'floor_free', transmissionId});
    }
  }

  private share(): RecentAir {
    for (const id of this.isSharedById.keys()) this.isSharedById.set(id, true);
    return {
      recordings: this.relay.recent().map(({recording}) => recording),
      cursors: [...this.relay.closedCursors],
    };
  }

  private take({recordings, cursors}: RecentAir): void {
    for (const {header, audio, end} of recordings.sort(
      (a, b) => a.header.startedAt - b.header.startedAt,
    )) {
      this.onMessage({type: 'Started', header});
      this.onMessage({type: 'Audio', id: header.id, index: 0, audio});
      if (end) this.relay.end(this.relay.get(header.id), end);
    }
    for (const [sessionId, cursor] of cursors) this.relay.closedCursors.set(sessionId, cursor);
  }

  private onMessage(message: VoiceMessage): void {
    const {relay, room} = this;
    switch (message.type) {
      case 'Started':
        if (relay.get(message.header.id)) return;
        this.silentChecks.set(message.header.id, 0);
        return void relay.begin(message.header);
      case 'Audio': {
        const transmission = relay.get(message.id);
        if (!transmission || transmission.end) return;
        this.silentChecks.set(message.id, 0);
        const knownCount = Math.max(0, transmission.packetCount - message.index);
        return transmission.add(unpackAudio(message.audio).slice(knownCount));
      }
      case 'Ended':
        return this.end(message.id, message.reason);
      case 'Heard':
        return tellDelivery(room, relay.get(message.id), message.userIds);
      case 'Logged':
        return tellLogged(room, relay.get(message.id), message);
      case 'SocketClosed':
        relay.closedCursors.set(message.sessionId, message.cursor);
    }
  }
}
