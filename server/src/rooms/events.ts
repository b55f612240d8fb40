import type {SiteLayout} from '@jobsite/core/protocol';
import type {Fix, MemberEvent, Presence} from '@jobsite/core/rules';

import type {GroupRow, SiteRow} from '../db/tables';
import type {Channel, QuestionChannel} from '../pubsub/pubSub';
import type {RevisedFence} from './fences';
import type {Account, CrewMember} from './readAccounts';

export type SiteEventType = 'SiteEdited' | 'BalanceChanged' | 'ShortageBegan' | 'ShortageEnded';

export type JobEvent =
  /** `member` is null for someone whom the job may no longer name. */
  | {type: 'MemberChanged'; userId: string; events: MemberEvent[]; member: CrewMember | null}
  | {type: SiteEventType; site: SiteRow}
  | {type: 'GroupSaved'; group: GroupRow}
  | {type: 'GroupDeleted'; groupId: string}
  | {type: 'LayoutChanged'; layout: SiteLayout};

export type UserEvent =
  | {type: 'AccountChanged'; account: Account; events: readonly MemberEvent[]}
  | {type: 'SessionsChanged'; sessionIds: string[]}
  | {type: 'WalletChanged'};

/** What one transaction did to one job, or one user. Revisions rise by one. */
export interface Committed<Event> {
  revision: number;
  events: Event[];
}

/** What a job's rooms tell each other, and nothing stores. */
export type RoomMessage =
  | {type: 'Moved'; moves: [userId: string, Fix][]}
  | {type: 'Connected'; nodeId: string; gained: string[]; lost: string[] | 'others'}
  | {type: 'Watched'}
  | {type: 'Suspended'; userId: string; isSuspended: boolean};

export const jobChannel = (jobId: string): Channel<Committed<JobEvent>> => `job:${jobId}`;
/** A `presence` is the person after fixes that came by HTTP and needed no transaction. */
export const userChannel = (userId: string): Channel<Committed<UserEvent> | {presence: Presence}> =>
  `user:${userId}`;
export const roomChannel = (jobId: string): Channel<RoomMessage> => `room:${jobId}`;
export const rollCallChannel = (jobId: string): QuestionChannel<null, null> => `roll:${jobId}`;
export const FENCE_CHANNEL: Channel<RevisedFence[]> = 'fences';
