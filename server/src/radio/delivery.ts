import type {Room} from '../rooms/room';
import {eventFrame} from '../socket/frames';
import type {Logged} from './messages';
import type {RelayedTransmission} from './relayedTransmission';

/** Tells the speaker's sockets on this node, if the count has risen. It needs no database. */
export function tellDelivery(
  room: Room,
  transmission: RelayedTransmission | undefined,
  heardIds: string[],
  storedCount = 0,
): void {
  if (!transmission) return;
  for (const userId of heardIds) transmission.heardIds.add(userId);
  const heardCount = Math.max(transmission.heardIds.size, storedCount);
  if (heardCount <= transmission.toldHeardCount) return;
  transmission.toldHeardCount = heardCount;
  const {id: transmissionId, speaker, recipientSlots} = transmission.header;
  for (const connection of room.connectionsOf(speaker.id)) {
    connection.send({
      type: 'delivery',
      transmissionId,
      heardCount,
      recipientCount: recipientSlots.length,
    });
  }
}

/** Tells those whose log shows receipts. A replay's receipt comes after the relay has let go. */
export function tellLogged(
  room: Room,
  transmission: RelayedTransmission | undefined,
  logged: Logged,
): void {
  const {id: transmissionId, speakerSlot, heardCount, recipientCount} = logged;
  tellDelivery(room, transmission, [], heardCount);
  const update = eventFrame({type: 'log_update', mapId: room.jobId});
  for (const {userId, place, memberships} of room.crew.values()) {
    const isSpeaker = memberships.some(({slot}) => slot === speakerSlot);
    if (!isSpeaker && place.role !== 'foreman') continue;
    for (const connection of room.connectionsOf(userId)) {
      if (!connection.isResting) connection.queue(update);
      if (isSpeaker && !transmission)
        connection.send({type: 'delivery', transmissionId, heardCount, recipientCount});
    }
  }
}
