import {randomUUID} from 'node:crypto';

import type {DenialReason, KeyUp} from '@jobsite/core/protocol';
import {audienceOf, usersOf} from '@jobsite/core/rules';

import type {Room} from '../rooms/room';
import type {TransmissionHeader} from './messages';

/** Fixes who a press reaches. */
export function planTransmission(
  room: Room,
  speakerId: string,
  target: KeyUp,
  now: number,
): TransmissionHeader | DenialReason {
  const {siteId, targetKind, groupId, targetSiteId} = target;
  const [speaker, from] = [room.onChannel.get(speakerId), room.sites.get(siteId)];
  if (speaker?.siteId !== siteId || from?.status !== 'live') return 'not_on_channel';

  const named = targetKind === 'group' ? room.groups.get(groupId ?? '') : undefined;
  const group = named && usersOf(named)(speaker) ? named : undefined;
  const {recipients} = audienceOf({speakerId, from, target, group}, room.onChannel.values());
  if (recipients.length === 0) return 'no_recipients';

  const floorSiteIds = new Set([siteId]);
  for (const recipient of recipients) floorSiteIds.add(recipient.siteId);
  const wholeSite = targetKind === 'selection' ? room.sites.get(targetSiteId ?? '') : undefined;
  return {
    id: randomUUID(),
    jobId: room.jobId,
    siteId,
    floorSiteIds: [...floorSiteIds],
    speaker: {id: speakerId, name: room.crew.get(speakerId)!.profile.displayName},
    speakerSlot: speaker.slot,
    targetKind,
    targetName: (group ?? wholeSite)?.name ?? null,
    recipientSlots: recipients.map(({slot}) => slot),
    startedAt: now,
  };
}
