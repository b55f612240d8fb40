import {DAY_MS, type Transmission} from '@jobsite/core/protocol';
import type {Access} from '@jobsite/core/rules';

import {forIds} from '../db/bulk';
import type {Db} from '../db/storage';
import type {TransmissionRow} from '../db/tables';
import {iso} from '../http/paging';
import type {Services} from '../services';
import {countIn, slotsIn} from './slotLists';

const LOG_MS = 90 * DAY_MS;
const NAMED_RECIPIENTS = 3;

export interface Named {
  userId: string;
  displayName: string;
}

/** Someone reading one job's log. */
export interface Reader {
  jobId: string;
  access: Access;
  ownSlots: number[];
}

export async function expireLog({storage, clock}: Services): Promise<void> {
  await storage.writer
    .deleteFrom('transmissions')
    .where('startedAt', '<', clock.now() - LOG_MS)
    .execute();
}

/** Whoever has blocked the job, or deleted their account, goes unnamed. */
export async function namesBySlot(
  db: Db,
  jobId: string,
  slots: Iterable<number>,
): Promise<Map<number, Named>> {
  const found = await forIds(slots, some =>
    db
      .selectFrom('memberships')
      .innerJoin('users', 'users.id', 'memberships.userId')
      .innerJoin('crewPlaces', join =>
        join
          .onRef('crewPlaces.userId', '=', 'users.id')
          .onRef('crewPlaces.jobId', '=', 'memberships.jobId'),
      )
      .select(['slot', 'users.id as userId', 'displayName', 'blocked'])
      .where('memberships.jobId', '=', jobId)
      .where('slot', 'in', some),
  );
  const people = new Map<number, Named>();
  for (const {slot, blocked, ...named} of found) if (!blocked) people.set(slot, named);
  return people;
}

/** Some rows of a job's log, as one reader may see them. */
export class LogView {
  private people = new Map<number, Named>();

  private constructor(
    private readonly reader: Reader,
    private readonly isBrief: boolean,
  ) {}

  static async of(
    db: Db,
    reader: Reader,
    rows: TransmissionRow[],
    {isBrief = true} = {},
  ): Promise<LogView> {
    const view = new LogView(reader, isBrief);
    const slots = new Set<number>();
    for (const row of rows)
      for (const slot of [row.speakerSlot, ...view.shownSlots(row)]) slots.add(slot);
    view.people = await namesBySlot(db, reader.jobId, slots);
    return view;
  }

  named(slots: number[]): Named[] {
    return slots.flatMap(slot => this.people.get(slot) ?? []);
  }

  show(row: TransmissionRow): Transmission {
    const {id, siteId, targetKind, heardSlots, endReason, durationMs} = row;
    const {access, ownSlots} = this.reader;
    const speaker = this.people.get(row.speakerSlot);
    const recipients = this.named(this.shownSlots(row));
    const recipientNames = recipients.slice(0, NAMED_RECIPIENTS).map(each => each.displayName);
    const seesReceipts = access === 'foreman' || ownSlots.includes(row.speakerSlot);
    return {
      ...{id, siteId, targetKind, endReason, durationMs, recipientNames},
      speakerId: speaker?.userId ?? null,
      speakerName: speaker?.displayName ?? null,
      targetName: targetKind === 'user' ? (recipientNames[0] ?? null) : row.targetName,
      recipientIds: this.isBrief ? [] : recipients.map(({userId}) => userId),
      recipientCount: countIn(row.recipientSlots),
      heardCount: seesReceipts && heardSlots !== null ? countIn(heardSlots) : null,
      startedAt: iso(row.startedAt),
    };
  }

  /** A broadcast's recipients are the roster, so an outsider is shown only those whom they picked. */
  shownSlots({recipientSlots, speakerSlot, targetKind, targetName}: TransmissionRow): number[] {
    const {access, ownSlots} = this.reader;
    const wasPicked = ownSlots.includes(speakerSlot) && targetKind !== 'all' && targetName === null;
    if (access === 'outsider' && !wasPicked)
      return slotsIn(recipientSlots).filter(slot => ownSlots.includes(slot));
    return slotsIn(recipientSlots, this.isBrief ? NAMED_RECIPIENTS : Infinity);
  }
}
