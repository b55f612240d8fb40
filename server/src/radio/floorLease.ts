import type {EndReason} from '@jobsite/core/protocol';

import type {Lease} from '../pubsub/broker';
import type {Services} from '../services';
import {type TransmissionHeader, voiceChannel} from './messages';

export type FloorHolder = Pick<TransmissionHeader, 'id' | 'jobId' | 'floorSiteIds' | 'speaker'> & {
  sessionId: string;
};

/** The transmission's own id is a key too, so that any node can find a call on the air by it. */
export function leaseOf({id, jobId, floorSiteIds, speaker, sessionId}: FloorHolder): Lease {
  return {
    keys: [`transmission:${id}`, ...floorSiteIds.map(siteId => `floor:${siteId}`)],
    holder: JSON.stringify({id, jobId, floorSiteIds, speaker, sessionId}),
  };
}

const holderIn = (text: string | null): FloorHolder | null =>
  JSON.parse(text ?? 'null') as FloorHolder | null;

export const findOnAir = async (
  {broker}: Services,
  transmissionId: string,
): Promise<FloorHolder | null> => holderIn(await broker.holderOf(`transmission:${transmissionId}`));

/** Frees the floors and ends the call. It works from any node, even if the speaker's is frozen. */
export async function releaseFloor(
  {broker, pubsub}: Services,
  holder: FloorHolder,
  reason: EndReason,
): Promise<void> {
  await Promise.all([
    broker.releaseLease(leaseOf(holder)),
    pubsub.publish(voiceChannel(holder.jobId), {type: 'Ended', id: holder.id, reason}),
  ]);
}

/** Takes every floor or none. Resolves to null, or to whoever holds one. */
export async function takeFloor(
  services: Services,
  wanted: FloorHolder,
): Promise<FloorHolder | null> {
  const take = async (): Promise<FloorHolder | null> =>
    holderIn(await services.broker.takeLease(leaseOf(wanted)));
  const holder = await take();
  if (holder?.sessionId !== wanted.sessionId) return holder;
  // After a change of network, the phone's old socket holds the floor until it times out.
  await releaseFloor(services, holder, 'disconnected');
  return take();
}
