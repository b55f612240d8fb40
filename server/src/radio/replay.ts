import {channelOf} from '@jobsite/core/rules';

import type {Db} from '../db/storage';
import type {OnlineUser} from '../rooms/onlineUsers';
import {ownSlotsIn} from '../rooms/readAccounts';
import type {Room} from '../rooms/room';
import type {Connection} from '../socket/connection';
import type {Frame} from '../socket/frames';
import type {HeldAudio} from './heldAudio';
import {namesBySlot} from './log';
import {type Recording, unpackAudio} from './messages';
import {RelayedTransmission} from './relayedTransmission';
import type {VoiceLoad} from './voiceLoad';

interface ReplayHost {
  db: Db;
  held: HeldAudio;
  load: VoiceLoad;
}

const replayOf = new WeakMap<Frame, RelayedTransmission>();

const canHear = ({onChannel}: Room, userId: string): boolean =>
  onChannel.get(userId)?.mutedByForeman === false;

/** The call, if it was for this user and the job may still name its speaker. */
async function findRecording(
  {db, held}: ReplayHost,
  {jobId, crew}: Room,
  {account}: OnlineUser,
  transmissionId: string,
): Promise<Recording | null> {
  const recording = await held.find(jobId, transmissionId);
  if (!recording) return null;
  const {recipientSlots, speaker, speakerSlot} = recording.header;
  if (!ownSlotsIn(account, jobId).some(slot => recipientSlots.includes(slot))) return null;
  const isNamed = crew.has(speaker.id) || (await namesBySlot(db, jobId, [speakerSlot])).size > 0;
  return isNamed ? recording : null;
}

/** Sends a held call again, to a recipient who could hear it now. It yields to live voice. */
export async function replay(
  host: ReplayHost,
  user: OnlineUser,
  connection: Connection,
  transmissionId: string,
): Promise<void> {
  const room = user.rooms.get(channelOf(user.account.person)?.jobId ?? '');
  const recording = room && (await findRecording(host, room, user, transmissionId));
  if (!recording || !canHear(room, user.id)) {
    return connection.send({type: 'replay_refused', transmissionId});
  }

  const transmission = new RelayedTransmission(recording.header, host.load);
  transmission.add(unpackAudio(recording.audio));
  transmission.end = recording.end;
  transmission.fanOut.end();
  const frames = [
    transmission.listenerFrame(true),
    ...transmission.fanOut.framesFrom(0),
    transmission.endFrame('sent_all'),
  ];
  for (const frame of frames) {
    replayOf.set(frame, transmission);
    connection.queue(frame);
  }
}

function stopReplays(connection: Connection): void {
  const stopped = new Set<RelayedTransmission>();
  connection.unqueue(frame => {
    const transmission = replayOf.get(frame);
    if (transmission) stopped.add(transmission);
    return !!transmission;
  });
  for (const transmission of stopped) connection.queue(transmission.endFrame('other'));
}

/** On a slow link a replay waits in the queue, and its listener may meanwhile lose the right to it. */
export function guardReplays(room: Room): void {
  room.on('phoneLeft', stopReplays).on('channel', ({userId}) => {
    if (!canHear(room, userId)) room.connectionsOf(userId).forEach(stopReplays);
  });
}
