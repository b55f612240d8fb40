import {EventEmitter} from 'node:events';

import {EMPTY_LAYOUT} from '@jobsite/core/protocol';
import type {Fix, Listener, MemberEvent} from '@jobsite/core/rules';

import type {GroupRow, SiteRow} from '../db/tables';
import type {PubSub} from '../pubsub/pubSub';
import type {Connection} from '../socket/connection';
import {
  type JobEvent,
  type RoomMessage,
  type SiteEventType,
  jobChannel,
  roomChannel,
} from './events';
import {Follower} from './follower';
import type {OnlineUser} from './onlineUsers';
import {Reach} from './reach';
import {type CrewMember, isInCrew} from './readAccounts';
import {type StoredJob, eventsToMatch} from './readJobs';

/** Someone on one of the job's channels. */
export type ChannelMember = Listener & {slot: number};

export interface MemberChange {
  userId: string;
  /** Null once the job may no longer name them. */
  member: CrewMember | null;
  before: CrewMember | undefined;
  events: MemberEvent[];
}

/** One job's state, on a node that has one of its phones or was asked about it. */
export class Room extends EventEmitter<{
  member: [MemberChange];
  /** Someone who was on a channel may have left it, or been muted. */
  channel: [before: ChannelMember];
  site: [SiteEventType, SiteRow];
  group: [groupId: string, before: GroupRow | undefined];
  layout: [];
  moved: [userId: string, before: Fix];
  /** The user may have gained their first socket, or lost their last, on some node. */
  reach: [userId: string];
  /** Somebody has the map open, on some node. */
  watched: [];
  phoneEntered: [Connection, heard: string | null];
  phoneLeft: [Connection];
  closed: [];
}> {
  readonly sites = new Map<string, SiteRow>();
  readonly groups = new Map<string, GroupRow>();
  layout = EMPTY_LAYOUT;
  /** Pending and approved members, and the foremen. This and the rest are by user id. */
  readonly crew = new Map<string, CrewMember>();
  readonly onChannel = new Map<string, ChannelMember>();
  readonly positions = new Map<string, Fix & {slot: number}>();
  /** Those with a phone on this node. */
  readonly users = new Map<string, OnlineUser>();
  readonly reach: Reach;
  readonly follower = new Follower<JobEvent>(this);
  private readonly suspendedIds = new Set<string>();

  constructor(
    readonly jobId: string,
    private readonly pubsub: PubSub,
    private readonly readJob: (room: Room) => Promise<StoredJob>,
  ) {
    super();
    this.reach = new Reach(this, pubsub);
  }

  get isInUse(): boolean {
    return this.users.size > 0;
  }

  async open(): Promise<void> {
    const {pubsub, jobId, follower} = this;
    await Promise.all([
      pubsub.subscribe(jobChannel(jobId), committed => follower.receive(committed)),
      pubsub.subscribe(roomChannel(jobId), message => this.onMessage(message)),
    ]);
    await Promise.all([follower.catchUpTo(0), this.reach.open()]);
  }

  close(): void {
    this.emit('closed');
    this.reach.close();
    for (const channel of [jobChannel, roomChannel]) this.pubsub.unsubscribe(channel(this.jobId));
  }

  enter(user: OnlineUser): void {
    if (this.users.has(user.id)) return;
    this.users.set(user.id, user);
    user.rooms.set(this.jobId, this);
    for (const connection of user.connections) this.emit('phoneEntered', connection, null);
  }

  leave(user: OnlineUser): void {
    this.users.delete(user.id);
    user.rooms.delete(this.jobId);
    for (const connection of user.connections) this.emit('phoneLeft', connection);
  }

  connectionsOf(userId: string): readonly Connection[] {
    return this.users.get(userId)?.connections ?? [];
  }

  /** They have walked out, and the database could not yet be told. */
  isSuspended(userId: string): boolean {
    return this.suspendedIds.has(userId);
  }

  /** Only a commit places a pin, so a late move can never bring back one that was removed. */
  move(userId: string, fix: Fix): void {
    const before = this.positions.get(userId);
    if (!before || fix.at <= before.at) return;
    const {lat, lng, accuracyM, at} = fix;
    this.positions.set(userId, {lat, lng, accuracyM, at, slot: before.slot});
    this.emit('moved', userId, before);
  }

  async read(): Promise<{revision: number; events(): JobEvent[]}> {
    const job = await this.readJob(this);
    return {revision: job.revision, events: () => eventsToMatch(this, job)};
  }

  apply(event: JobEvent): void {
    switch (event.type) {
      case 'MemberChanged':
        return this.changeMember({...event, before: this.crew.get(event.userId)});
      case 'GroupSaved':
        return this.changeGroup(event.group.id, event.group);
      case 'GroupDeleted':
        return this.changeGroup(event.groupId, null);
      case 'LayoutChanged':
        this.layout = event.layout;
        return void this.emit('layout');
      default:
        this.sites.set(event.site.id, event.site);
        this.emit('site', event.type, event.site);
    }
  }

  private onMessage(message: RoomMessage): void {
    switch (message.type) {
      case 'Moved':
        return message.moves.forEach(move => this.move(...move));
      case 'Connected':
        return this.reach.onConnected(message);
      case 'Watched':
        return void this.emit('watched');
      case 'Suspended':
        if (message.isSuspended) this.suspendedIds.add(message.userId);
        else this.suspendedIds.delete(message.userId);
        return this.reviewChannel(message.userId);
    }
  }

  private changeGroup(groupId: string, group: GroupRow | null): void {
    const before = this.groups.get(groupId);
    if (group) this.groups.set(groupId, group);
    else this.groups.delete(groupId);
    this.emit('group', groupId, before);
  }

  private changeMember(change: MemberChange): void {
    const {userId, member} = change;
    if (member && isInCrew(member)) this.crew.set(userId, member);
    else this.crew.delete(userId);

    const working = member?.memberships.find(({siteId}) => siteId === member.workingSiteId);
    const held = this.positions.get(userId);
    if (working && member?.position) {
      const latest = held && held.at > member.position.at ? held : member.position;
      this.positions.set(userId, {...latest, slot: working.slot});
    } else this.positions.delete(userId);

    if (!working?.onChannel) this.suspendedIds.delete(userId);
    this.reviewChannel(userId);
    this.emit('member', change);
  }

  private reviewChannel(userId: string): void {
    const before = this.onChannel.get(userId);
    const member = this.crew.get(userId);
    const membership =
      !this.isSuspended(userId) && member?.memberships.find(each => each.onChannel);
    if (member && membership) {
      const [{siteId, slot}, {trade}, {mutedByForeman}] = [
        membership,
        member.profile,
        member.place,
      ];
      this.onChannel.set(userId, {userId, siteId, slot, trade, mutedByForeman, onChannel: true});
    } else this.onChannel.delete(userId);
    if (before) this.emit('channel', before);
  }
}
