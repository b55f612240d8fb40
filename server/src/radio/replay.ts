import {channelOf} from '@jobsite/core/rules';

import type {OnlineUser} from '../rooms/onlineUsers';
import {ownSlotsIn} from '../rooms/readAccounts';
import type {Connection} from '../socket/connection';
import type {HeldAudio} from './heldAudio';
import {unpackAudio} from './messages';
import {RelayedTransmission} from './relayedTransmission';
import type {VoiceLoad} from './voiceLoad';

/** Sends a held call again, to a recipient who could hear it now. It yields to live voice. */
export async function replay(
  {held, load}: {held: HeldAudio; load: VoiceLoad},
  user: OnlineUser,
  connection: Connection,
  transmissionId: string,
): Promise<void> {
  const {jobId = ''} = channelOf(user.account.person) ?? {};
  const recording = jobId ? await held.find(jobId, transmissionId) : null;
  const member = user.rooms.get(jobId)?.onChannel.get(user.id);
  const wasRecipient = ownSlotsIn(user.account, jobId).some(slot =>
    recording?.header.recipientSlots.includes(slot),
  );
  if (!recording || !wasRecipient || !member || member.mutedByForeman) {
    return connection.send({type: 'replay_refused', transmissionId});
  }

  const transmission = new RelayedTransmission(recording.header, load);
  transmission.add(unpackAudio(recording.audio));
  transmission.finish(recording.end!);
  const frames = [
    transmission.listenerFrame(true),
    ...transmission.fanOut.framesFrom(0),
    transmission.endFrame('sent_all'),
  ];
  for (const frame of frames) connection.queue(frame);
}
