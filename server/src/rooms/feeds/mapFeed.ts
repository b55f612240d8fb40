import {SECOND_MS} from '@jobsite/core/protocol';
import {isOpen, seesPositions} from '@jobsite/core/rules';

import {getOrSet} from '../../getOrSet';
import {notFound} from '../../http/apiError';
import {SLICE, inSlices} from '../../inSlices';
import type {Connection} from '../../socket/connection';
import {type Frame, eventFrame} from '../../socket/frames';
import type {Context} from '../context';
import {ownRecordOf} from '../readAccounts';
import type {Room} from '../room';
import {mapView, rosterEntry} from '../views';
import type {Feed, Phone} from './feed';
import {PositionFeed} from './positionFeed';
import {RosterPages, isMapFrame, mapFrame, rosterFrames} from './rosterPages';
import type {WatchedFeed} from './watchedFeed';
import type {Watch, Watches} from './watches';

/** Sends a whole map to a socket that opens it, and again whenever its right to see it changes. */
export class MapFeed {
  private readonly maps = new WeakMap<Room, {roster: RosterPages; positions: PositionFeed}>();

  constructor(
    private readonly context: Context,
    private readonly watches: Watches,
    private readonly watched: WatchedFeed,
  ) {
    // Silence takes positions away, and a fix gives them back, with no event to say so.
    context.every(SECOND_MS, 'open maps', () =>
      inSlices(watches.all(), SLICE.checks, ([connection, {jobId, access}]) => {
        const room = context.rooms.get(jobId);
        if (!room) return;
        if (access && seesPositions(access)) watched.renew(room);
        this.review(connection);
      }),
    );
  }

  async watch(connection: Connection, siteId: string | null): Promise<void> {
    const {users, fences, clock} = this.context;
    this.watches.set(connection, null);
    connection.unqueue(isMapFrame);
    if (siteId === null) return;

    const user = users.of(connection);
    const membership = user.account.person.memberships[siteId];
    const jobId = (membership ?? fences.fence(siteId))?.jobId;
    if (!jobId || (!membership && user.accessTo(jobId, clock.now()) === 'outsider')) {
      throw notFound('site');
    }
    const watch = {siteId, jobId, access: null};
    this.watches.set(connection, watch);
    await this.show(connection, watch);
  }

  review(connection: Connection): void {
    const {users, clock} = this.context;
    const watch = this.watches.get(connection);
    if (!watch || watch.access === users.of(connection).accessTo(watch.jobId, clock.now())) return;
    connection.unqueue(isMapFrame);
    watch.access = null;
    // The next review tries again.
    this.show(connection, watch).catch(() => undefined);
  }

  private async show(connection: Connection, watch: Watch): Promise<void> {
    const {users, clock, readRoom} = this.context;
    const {siteId, jobId} = watch;
    const user = users.of(connection);
    await user.entered;
    const room = await readRoom(jobId);
    if (this.watches.get(connection) !== watch || watch.access !== null) return;

    const now = clock.now();
    const access = (watch.access = user.accessTo(jobId, now));
    const phone = {connection, user, room, access, now};
    const frames = [
      mapFrame(eventFrame({type: 'watching', siteId})),
      ...(access === 'outsider' ? ownFrames(phone) : this.crewFrames(phone)),
      mapFrame(eventFrame({type: 'map', map: mapView(phone, user.account, siteId)})),
    ];
    for (const frame of frames) connection.queue(frame);
    if (seesPositions(access)) this.watched.renew(room);
  }

  private crewFrames({room, access, now}: Phone): Frame[] {
    const feed: Feed = {room, watches: this.watches, clock: this.context.clock};
    const {roster, positions} = getOrSet(this.maps, room, () => ({
      roster: new RosterPages(room),
      positions: new PositionFeed(feed),
    }));
    return [...roster.frames(now), ...(seesPositions(access) ? positions.frames() : [])];
  }
}

function ownFrames(phone: Phone): Frame[] {
  const own = ownRecordOf(phone.user.account, phone.room.jobId);
  return rosterFrames(own.memberships.filter(isOpen).map(each => rosterEntry(phone, own, each)));
}
