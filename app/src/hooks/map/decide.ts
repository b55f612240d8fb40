import type {Member} from '@jobsite/core/protocol';
import {api} from 'src/apis';

export type Decision = 'approve' | 'reject' | 'mute' | 'unmute';

/** Sends a foreman's decision to each membership's own site. The roster changes by the socket. */
export async function decide(decision: Decision, members: readonly Member[]): Promise<void> {
  const siteIds = new Set(members.map(member => member.siteId));
  await Promise.all(
    [...siteIds].map(id => {
      const userIds = members.filter(member => member.siteId === id).map(member => member.userId);
      return api(`${decision}Members`, {id, body: {userIds}});
    }),
  );
}
