import {EventEmitter} from 'node:events';

import {SECOND_MS} from '@jobsite/core/protocol';
import {type Access, type Presence, accessTo, withLaterFixes} from '@jobsite/core/rules';

import {batched} from '../batched';
import type {Db} from '../db/storage';
import {unauthorized} from '../http/apiError';
import type {PubSub} from '../pubsub/pubSub';
import type {Connection} from '../socket/connection';
import type {ConnectionRegistry} from '../socket/connectionRegistry';
import {type UserEvent, userChannel} from './events';
import {Follower} from './follower';
import {OnDemand} from './onDemand';
import {type Account, readAccounts} from './readAccounts';
import type {Room} from './room';

/** Outlasts catch-up, so that a phone which drops and returns finds its rooms as they were. */
const LINGER_MS = 30 * SECOND_MS;
const USERS_PER_READ = 200;

interface StoredUser {
  revision: number;
  events: UserEvent[];
}

async function readUsers(db: Db, userIds: string[]): Promise<(StoredUser | undefined)[]> {
  const sessions = await db
    .selectFrom('users')
    .leftJoin('sessions', 'sessions.userId', 'users.id')
    .select(['users.id as userId', 'revision', 'sessions.id'])
    .where('users.id', 'in', userIds)
    .execute();
  const sessionsOf = Map.groupBy(sessions, ({userId}) => userId);
  const accounts = await readAccounts(db, userIds);
  return userIds.map(userId => {
    const [account, own] = [accounts.get(userId), sessionsOf.get(userId)];
    if (!account || !own) return undefined;
    const events: UserEvent[] = [
      {type: 'AccountChanged', account, events: []},
      {type: 'SessionsChanged', sessionIds: own.flatMap(({id}) => id ?? [])},
      {type: 'WalletChanged'},
    ];
    return {revision: own[0]!.revision, events};
  });
}

/** Someone with a phone on this node, or who had one a moment ago. */
export class OnlineUser {
  account!: Account;
  sessionIds: string[] = [];
  /** By job id. */
  readonly rooms = new Map<string, Room>();
  /** Settles once they are in every room that they should be. */
  entered: Promise<unknown> = Promise.resolve();
  readonly follower = new Follower<UserEvent>(this);

  constructor(
    readonly id: string,
    private readonly users: OnlineUsers,
  ) {}

  get connections(): readonly Connection[] {
    return this.users.registry.of(this.id);
  }

  get isInUse(): boolean {
    return this.connections.length > 0;
  }

  accessTo(jobId: string, now: number): Access {
    const access = accessTo(this.account.person, jobId, now);
    return access === 'crew' && this.rooms.get(jobId)?.isSuspended(this.id) ? 'silent' : access;
  }

  async open(): Promise<void> {
    await this.users.pubsub.subscribe(userChannel(this.id), message =>
      'presence' in message ? this.takeFixes(message.presence) : this.follower.receive(message),
    );
    await this.follower.catchUpTo(0);
  }

  close(): void {
    this.users.pubsub.unsubscribe(userChannel(this.id));
    for (const room of this.rooms.values()) room.leave(this);
  }

  async read(): Promise<{revision: number; events(): UserEvent[]}> {
    const stored = await this.users.read(this.id);
    if (!stored) throw unauthorized();
    return {revision: stored.revision, events: () => stored.events};
  }

  apply(event: UserEvent): void {
    if (event.type === 'SessionsChanged') this.sessionIds = event.sessionIds;
    if (event.type === 'AccountChanged') {
      const held = this.account?.person.presence;
      this.account = event.account;
      if (held) this.takeFixes(held);
    }
    this.users.events.emit(event.type, ...([this, event] as never));
  }

  private takeFixes(later: Presence): void {
    const {account} = this;
    if (account) this.account = {...account, person: withLaterFixes(account.person, later)};
  }
}

export class OnlineUsers extends OnDemand<OnlineUser> {
  readonly events = new EventEmitter<{
    [Event in UserEvent as Event['type']]: [OnlineUser, Event];
  }>();
  readonly read = batched(USERS_PER_READ, (userIds: string[]) => readUsers(this.db, userIds));

  constructor(
    private readonly db: Db,
    readonly pubsub: PubSub,
    readonly registry: ConnectionRegistry,
  ) {
    super(LINGER_MS);
  }

  /** A socket's user is held for as long as it is open. */
  of({userId}: Connection): OnlineUser {
    return this.get(userId)!;
  }

  protected create(userId: string): OnlineUser {
    return new OnlineUser(userId, this);
  }
}
