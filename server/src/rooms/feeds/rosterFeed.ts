import type {ServerEvent} from '@jobsite/core/protocol';
import {type Access, seesPositions} from '@jobsite/core/rules';

import {chunksOf} from '../../db/storage';
import {getOrSet} from '../../getOrSet';
import {type Frame, eventFrame} from '../../socket/frames';
import {throttled} from '../../throttled';
import {type CrewMember, isPresent} from '../readAccounts';
import type {MemberChange, Room} from '../room';
import {type Viewpoint, membersOf, rosterEntry} from '../views';
import {type Feed, pauseMsOf, phonesIn} from './feed';
import {positionFrames} from './positionFeed';
import {mapFrame, rosterFrames} from './rosterPages';

/** About one TLS record of JSON. */
const MEMBERS_PER_EVENT = 32;

/** What has changed in a crew since its phones were last told. */
class RosterDelta {
  /** Foremen are told of everyone, and the crew only of those who are or were just there. */
  private readonly changed = new Map<string, {member: CrewMember; isCrewNews: boolean}>();
  private readonly reachIds = new Set<string>();
  private readonly removedIds = new Set<string>();

  noteMember({userId, member, before}: MemberChange): void {
    if (!member) {
      this.changed.delete(userId);
      return void this.removedIds.add(userId);
    }
    const isCrewNews =
      this.changed.get(userId)?.isCrewNews || isPresent(member) || isPresent(before);
    this.changed.set(userId, {member, isCrewNews});
    this.removedIds.delete(userId);
  }

  noteReach(userId: string): void {
    this.reachIds.add(userId);
  }

  /** Every insider is told, since a name lives on more screens than the map. */
  removals({jobId: siteId}: Room): Frame[] {
    const removedIds = [...this.removedIds];
    return removedIds.length > 0
      ? [eventFrame({type: 'member_update', siteId, members: [], removedIds})]
      : [];
  }

  /** A watcher holds the whole roster, so a slot is enough to say who dropped out or came back. */
  forWatcher(viewpoint: Viewpoint): Frame[] {
    const {room, access, now} = viewpoint;
    const members = this.membersFor(access);
    const entries = members.flatMap(member =>
      member.memberships.map(membership => rosterEntry(viewpoint, member, membership)),
    );
    const pins = members.flatMap(({userId}) => room.positions.get(userId) ?? []);
    const reached = this.reachedIds().flatMap(userId => room.onChannel.get(userId) ?? []);
    const slotsWith = (isReachable: boolean): number[] =>
      reached.filter(({userId}) => room.reach.has(userId) === isReachable).map(({slot}) => slot);
    const reach: ServerEvent = {
      type: 'reach',
      mapId: room.jobId,
      reachableSlots: slotsWith(true),
      unreachableSlots: slotsWith(false),
    };
    return [
      ...rosterFrames(entries),
      ...(seesPositions(access) ? positionFrames(pins, now) : []),
      ...(reached.length > 0 ? [mapFrame(eventFrame(reach))] : []),
    ];
  }

  asJson(viewpoint: Viewpoint): Frame[] {
    const {room, access} = viewpoint;
    const reached = this.reachedIds().filter(userId => room.onChannel.has(userId));
    const members = [...this.membersFor(access), ...reached.map(userId => room.crew.get(userId)!)];
    const bySite = Map.groupBy(
      members.flatMap(member => membersOf(viewpoint, member)),
      ({siteId}) => siteId,
    );
    return [...bySite].flatMap(([siteId, all]) =>
      [...chunksOf(all, MEMBERS_PER_EVENT)].map(members =>
        mapFrame(eventFrame({type: 'member_update', siteId, members, removedIds: []})),
      ),
    );
  }

  private membersFor(access: Access): CrewMember[] {
    return [...this.changed.values()]
      .filter(({isCrewNews}) => isCrewNews || access === 'foreman')
      .map(({member}) => member);
  }

  private reachedIds(): string[] {
    return [...this.reachIds].filter(userId => !this.changed.has(userId));
  }
}

/** Tells a job's insiders of changes to its crew. Each frame is built once for each audience. */
export function feedRoster(feed: Feed): void {
  const {room, watches} = feed;
  let unsent = new RosterDelta();

  function send(): void {
    const delta = unsent;
    unsent = new RosterDelta();
    const removals = delta.removals(room);
    const [forWatchers, asJson] = [new Map<Access, Frame[]>(), new Map<Access, Frame[]>()];
    for (const phone of phonesIn(feed)) {
      const {connection, access} = phone;
      if (access === 'outsider') continue;
      let frames: Frame[] = [];
      if (watches.isWatching(connection, room.jobId)) {
        frames = getOrSet(forWatchers, access, () => delta.forWatcher(phone));
      } else if (watches.wantsEverything(connection)) {
        frames = getOrSet(asJson, access, () => delta.asJson(phone));
      }
      for (const frame of [...removals, ...frames]) connection.queue(frame);
    }
  }

  const sendSoon = throttled(() => pauseMsOf(room), send);
  room.on('member', change => {
    unsent.noteMember(change);
    sendSoon();
  });
  room.on('reach', userId => {
    unsent.noteReach(userId);
    sendSoon();
  });
}
