import type {DenialReason, KeyUp} from '@jobsite/core/protocol';
import {audienceOf} from '@jobsite/core/rules';

import type {MembershipRow} from '../db/tables';
import {mayUseGroup} from '../groups/groups';
import type {State} from '../live/state';

/** Who a press reaches, fixed at key-up. */
export interface CallPlan {
  speaker: MembershipRow;
  speakerName: string;
  recipients: MembershipRow[];
  /** The speaker's site, and every site with a recipient. */
  floorSiteIds: string[];
  groupName: string | null;
}

export function planCall(state: State, speakerId: string, keyUp: KeyUp): CallPlan | DenialReason {
  const speaker = state.membership(keyUp.siteId, speakerId);
  if (!speaker?.onChannel) return 'not_on_channel';

  const named = keyUp.targetKind === 'group' ? state.groups.get(keyUp.groupId ?? '') : undefined;
  const access = speaker.role === 'foreman' ? 'foreman' : 'crew';
  const group =
    named?.mapId === speaker.mapId && mayUseGroup(named, speakerId, access) ? named : undefined;
  const {recipients} = audienceOf(
    {
      speakerId,
      from: state.sites.get(speaker.siteId)!,
      target: keyUp,
      group: group && {...group, trade: null, excludedIds: []},
    },
    state.presentOnMap.get(speaker.mapId).map(row => ({...row, trade: null})),
  );
  if (recipients.length === 0) return 'no_recipients';

  const floorSiteIds = new Set([speaker.siteId]);
  for (const {siteId} of recipients) floorSiteIds.add(siteId);
  return {
    speaker,
    speakerName: state.users.get(speakerId)!.displayName,
    recipients,
    floorSiteIds: [...floorSiteIds],
    groupName: group?.name ?? null,
  };
}
