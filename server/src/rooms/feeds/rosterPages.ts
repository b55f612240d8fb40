import {type RosterEntry, encodeRosterFrame} from '@jobsite/core/protocol';
import {isOpen, siteDay} from '@jobsite/core/rules';

import {chunksOf} from '../../db/storage';
import {type Frame, binaryFrame} from '../../socket/frames';
import {isPresent} from '../readAccounts';
import type {Room} from '../room';
import {rosterEntry} from '../views';

const PEOPLE_PER_PAGE = 100;

/** The frames that only an open map needs, and that a whole new map makes stale. */
const mapFrames = new WeakSet<Frame>();

export const isMapFrame = (frame: Frame): boolean => mapFrames.has(frame);

export function mapFrame(frame: Frame): Frame {
  mapFrames.add(frame);
  return frame;
}

export const rosterFrames = (entries: RosterEntry[]): Frame[] =>
  [...chunksOf(entries, 2 * PEOPLE_PER_PAGE)].map(some =>
    mapFrame(binaryFrame(encodeRosterFrame(some))),
  );

interface Page {
  userIds: Set<string>;
  frames: Frame[] | null;
}

/** A room's whole roster, framed. A change spoils one page, so a rush of new maps shares the rest. */
export class RosterPages {
  private readonly pages: Page[] = [];
  private readonly pageOf = new Map<string, Page>();
  private day = '';

  constructor(private readonly room: Room) {
    for (const userId of room.crew.keys()) this.spoil(userId);
    room.on('member', ({userId}) => this.spoil(userId)).on('reach', userId => this.spoil(userId));
  }

  frames(now: number): Frame[] {
    const {room} = this;
    const day = siteDay(room.sites.get(room.jobId)!, now);
    if (day !== this.day) for (const page of this.pages) page.frames = null;
    this.day = day;
    const entriesOf = (userId: string): RosterEntry[] => {
      const member = room.crew.get(userId)!;
      return member.memberships
        .filter(isOpen)
        .map(membership => rosterEntry({room, access: 'crew', now}, member, membership));
    };
    return this.pages.flatMap(
      page => (page.frames ??= rosterFrames([...page.userIds].flatMap(entriesOf))),
    );
  }

  private spoil(userId: string): void {
    const page = this.pageOf.get(userId) ?? this.pageWithSpace();
    page.frames = null;
    if (isPresent(this.room.crew.get(userId))) {
      this.pageOf.set(userId, page);
      page.userIds.add(userId);
    } else {
      this.pageOf.delete(userId);
      page.userIds.delete(userId);
    }
  }

  private pageWithSpace(): Page {
    const {pages} = this;
    const hasSpace = ({userIds}: Page): boolean => userIds.size < PEOPLE_PER_PAGE;
    if (!pages.some(hasSpace)) pages.push({userIds: new Set(), frames: null});
    return pages.find(hasSpace)!;
  }
}
