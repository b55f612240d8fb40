import {setTimeout as sleep} from 'node:timers/promises';

import {HEARD_NOTHING, MINUTE_MS, SECOND_MS} from '@jobsite/core/protocol';

import type {Context} from '../rooms/context';
import type {Room} from '../rooms/room';
import type {Connection} from '../socket/connection';
import type {SocketHandlers} from '../socket/inbound';
import {Floor} from './floor';
import {HeldAudio} from './heldAudio';
import {CHECK_MS, JobRadio} from './jobRadio';
import {expireLog} from './log';
import {LogWriter} from './logWriter';
import type {SpeakerHost} from './outgoingTransmission';
import {Receipts} from './receipts';
import {guardReplays, replay} from './replay';
import {logRoutes} from './routes';
import {VoiceLoad} from './voiceLoad';
import {wakeHook} from './wakeHook';

/** A speaker is told the outcome once it is logged, but waits no longer for the database than this. */
const LOG_WAIT_MS = 2 * SECOND_MS;

export interface Radio {
  routes: ReturnType<typeof logRoutes>;
  handlers: Pick<SocketHandlers, 'key_up' | 'audio' | 'key_down' | 'heard' | 'replay'>;
  /** The last packet that the server has sent to this sign-in. */
  cursorOf(connection: Connection): string;
  /** How many floors this node has granted. */
  grantCount(): number;
  /** Ends and logs the calls on the air. */
  close(): Promise<void>;
}

export function startRadio(context: Context): Radio {
  const {rooms, users, registry, storage, broker, settings, every} = context;
  const load = new VoiceLoad(settings.packetsPerMessage);
  const [held, logWriter, wake] = [
    new HeldAudio(context),
    new LogWriter(context),
    wakeHook(context),
  ];
  const receipts = new Receipts(context, logWriter);
  const radios = new Map<Room, JobRadio>();
  let grantCount = 0;

  rooms.onServed(room => {
    const radio = new JobRadio(context, room, load, logWriter);
    radios.set(
      room.on('closed', () => radios.delete(room)),
      radio,
    );
    return radio.open();
  });
  rooms.onServed(guardReplays);
  broker.on('interrupted', () => radios.forEach(radio => radio.endAll()));
  every(CHECK_MS, 'abandoned calls', () => radios.forEach(radio => radio.check()));
  every(MINUTE_MS, 'expired log', () => expireLog(context));

  const radiosOf = (connection: Connection): JobRadio[] =>
    [...users.of(connection).rooms.values()].map(room => radios.get(room)!);

  const host: SpeakerHost = {
    services: context,
    async radioOf(connection, siteId) {
      const user = users.of(connection);
      await broker.flush();
      await user.follower.inStep();
      const {jobId = ''} = user.account.person.memberships[siteId] ?? {};
      if (!user.rooms.has(jobId)) await user.entered;
      const room = user.rooms.get(jobId);
      await room?.follower.inStep();
      return room && radios.get(room);
    },
    onGranted({radio, transmission}) {
      grantCount += 1;
      wake(radio.room, transmission);
    },
    async onEnded({transmission}) {
      if (transmission.packetCount === 0) return;
      const stored = Promise.all([held.hold(transmission.recording), logWriter.log(transmission)]);
      await Promise.race([stored, sleep(LOG_WAIT_MS, null, {ref: false})]);
    },
  };
  const floor = new Floor(host, registry);

  return {
    routes: logRoutes(context, held),
    handlers: {
      key_up: (connection, keyUp) => floor.press(connection, keyUp),
      audio: (connection, frame) => floor.speak(connection, frame),
      key_down: (connection, {pressId}) => floor.release(connection, pressId),
      heard: (connection, {transmissionId}) =>
        receipts.add(connection.userId, transmissionId, radiosOf(connection)),
      replay: (connection, {transmissionId}) =>
        replay({db: storage.reader, held, load}, users.of(connection), connection, transmissionId),
    },
    cursorOf: connection =>
      radiosOf(connection)
        .find(({room}) => room.onChannel.has(connection.userId))
        ?.relay.cursorOf(connection) ?? HEARD_NOTHING,
    grantCount: () => grantCount,
    async close() {
      await floor.close();
      await receipts.flush(Infinity);
    },
  };
}
