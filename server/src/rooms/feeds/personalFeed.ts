import {type MemberEvent, type MemberEventType, standingOf} from '@jobsite/core/rules';

import type {Connection} from '../../socket/connection';
import {eventFrame} from '../../socket/frames';
import type {Context} from '../context';
import type {OnlineUser} from '../onlineUsers';
import {isListedFor, ownMembersOf, siteView} from '../views';
import type {Phone} from './feed';
import {tellShortage} from './siteFeed';
import type {Watches} from './watches';

/** These touch no membership, and may be about a job that this node does not serve. */
const STANDING_EVENTS: MemberEventType[] = [
  'FenceCrossed',
  'JobPicked',
  'JobBlocked',
  'JobUnblocked',
];

/** These change which of a job's sites a person lists, or what they may know of them. */
const LISTING_EVENTS: MemberEventType[] = [
  'MemberJoined',
  'MemberApproved',
  'MemberRejected',
  'MemberPromoted',
  'MemberDemoted',
  'MemberLeft',
];

/** Tells each person where they stand, and of their own memberships and sites. */
export class PersonalFeed {
  private readonly toldStandings = new WeakMap<Connection, unknown>();

  constructor(
    private readonly context: Context,
    private readonly watches: Watches,
  ) {}

  tellStanding({account, connections}: OnlineUser): void {
    if (connections.length === 0) return;
    const {fences, clock} = this.context;
    const standing = standingOf(account.person, fences.worldAt(clock.now()));
    const frame = eventFrame({type: 'standing', standing});
    for (const connection of connections) {
      if (this.toldStandings.get(connection) !== frame.data) connection.write(frame);
      this.toldStandings.set(connection, frame.data);
    }
  }

  async tellEvents(user: OnlineUser, events: readonly MemberEvent[]): Promise<void> {
    const {readRoom, clock} = this.context;
    const news = events.filter(({type}) => !STANDING_EVENTS.includes(type));
    for (const [jobId, jobEvents] of Map.groupBy(news, event => event.jobId)) {
      if (!user.isInUse) return;
      const [room, now] = [await readRoom(jobId), clock.now()];
      const access = user.accessTo(jobId, now);
      const types = jobEvents.map(({type}) => type);
      for (const connection of user.connections) {
        const phone = {connection, user, room, access, now};
        if (types.some(type => LISTING_EVENTS.includes(type))) tellSites(phone, types);
        this.tellMemberships(phone);
      }
    }
  }

  /** For a phone that the roster does not reach. */
  private tellMemberships(phone: Phone): void {
    const {connection, access, room, user} = phone;
    if (this.watches.follows(connection, room.jobId) && access !== 'outsider') return;
    for (const member of ownMembersOf(phone, user.account)) {
      const {siteId} = member;
      connection.queue(
        eventFrame({type: 'member_update', siteId, members: [member], removedIds: []}),
      );
    }
  }
}

function tellSites(phone: Phone, types: MemberEventType[]): void {
  const {connection, room, user} = phone;
  for (const site of room.sites.values()) {
    if (types.includes('MemberPromoted')) tellShortage(phone, site);
    if (isListedFor(phone, user.account, site)) {
      connection.queue(eventFrame({type: 'site_update', site: siteView(phone, site)}));
    } else if (site.id in user.account.slots || types.includes('MemberDemoted')) {
      connection.queue(eventFrame({type: 'site_removed', siteId: site.id}));
    }
  }
}
