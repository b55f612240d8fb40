import {SECOND_MS, TRANSMISSION_CAP_MS} from '@jobsite/core/protocol';

import {forIds, nextSeqs} from '../db/bulk';
import {DatabaseAway} from '../db/faults';
import type {Db} from '../db/storage';
import type {TransmissionRow} from '../db/tables';
import type {Services} from '../services';
import {voiceChannel} from './messages';
import type {RelayedTransmission} from './relayedTransmission';
import {commaList, countIn, slotsIn} from './slotLists';

type NewRow = Omit<TransmissionRow, 'seq'>;

/** Far more calls than a node carries in the five minutes that it may be without the database. */
const MOST_UNWRITTEN = 20_000;

/** Writes the transmission log. A row that the database cannot take now is kept until it can. */
export class LogWriter {
  private readonly unwritten: NewRow[] = [];

  constructor(private readonly services: Services) {
    services.every(SECOND_MS, 'unlogged calls', async () => {
      for (; this.unwritten[0]; this.unwritten.shift()) await this.insert(this.unwritten[0]);
    });
  }

  /** A press that carried no audio is no call. */
  async log({header, end, packetCount}: RelayedTransmission): Promise<void> {
    if (!end || packetCount === 0) return;
    const {speaker: _speaker, floorSiteIds, recipientSlots, ...facts} = header;
    const row = {
      ...facts,
      floorSiteIds: commaList(floorSiteIds),
      recipientSlots: commaList(recipientSlots),
      heardSlots: commaList([]),
      endReason: end.reason,
      durationMs: Math.min(end.at - facts.startedAt, TRANSMISSION_CAP_MS),
    };
    await this.insert(row).catch((err: unknown) => {
      if (err instanceof DatabaseAway && this.unwritten.length < MOST_UNWRITTEN)
        this.unwritten.push(row);
      else this.services.log.error({err}, 'a transmission was not logged');
    });
  }

  /** Counts those of the users who were its recipients. Resolves to false if it has no row yet. */
  async addReceipts(id: string, userIds: Iterable<string>): Promise<boolean> {
    const {reader, writer} = this.services.storage;
    const call = await reader
      .selectFrom('transmissions')
      .select(['jobId', 'recipientSlots'])
      .where('id', '=', id)
      .executeTakeFirst();
    if (!call) return false;
    const recipients = new Set(slotsIn(call.recipientSlots));
    const memberships = await forIds(userIds, ids =>
      reader.selectFrom('memberships').select(['jobId', 'slot']).where('userId', 'in', ids),
    );
    const slots = memberships.flatMap(({jobId, slot}) =>
      jobId === call.jobId && recipients.has(slot) ? slot : [],
    );
    if (slots.length > 0)
      this.announce(await writer.transaction().execute(tx => this.addSlots(tx, id, slots)));
    return true;
  }

  private async addSlots(tx: Db, id: string, slots: number[]): Promise<NewRow> {
    const row = await tx
      .selectFrom('transmissions')
      .selectAll()
      .where('id', '=', id)
      .$if(this.services.storage.engine === 'postgres', rows => rows.forUpdate())
      .executeTakeFirstOrThrow();
    const heardSlots = commaList(new Set([...slotsIn(row.heardSlots ?? ''), ...slots]));
    await tx.updateTable('transmissions').set({heardSlots}).where('id', '=', id).execute();
    return {...row, heardSlots};
  }

  private async insert(row: NewRow): Promise<void> {
    const {writer, engine} = this.services.storage;
    const [seq] = await nextSeqs(writer, engine, 1);
    // Each node that outlives the speaker's logs the call.
    await writer
      .insertInto('transmissions')
      .values({...row, seq: seq!})
      .onConflict(clash => clash.column('id').doNothing())
      .execute();
    this.announce(row);
  }

  private announce({id, jobId, speakerSlot, heardSlots, recipientSlots}: NewRow): void {
    const counts = {heardCount: countIn(heardSlots!), recipientCount: countIn(recipientSlots)};
    void this.services.pubsub.publish(voiceChannel(jobId), {
      type: 'Logged',
      id,
      speakerSlot,
      ...counts,
    });
  }
}
