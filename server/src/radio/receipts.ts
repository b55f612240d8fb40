import {REPLAY_MS, SECOND_MS, receiptSpreadMs} from '@jobsite/core/protocol';

import {getOrSet} from '../getOrSet';
import type {Services} from '../services';
import {throttled} from '../throttled';
import type {JobRadio} from './jobRadio';
import type {LogWriter} from './logWriter';
import {voiceChannel} from './messages';

const GATHER_MS = 200;
/** Storing rewrites the whole list, so receipts that come spread out are stored in few batches. */
const STORES_PER_SPREAD = 2;

interface Unstored {
  userIds: Set<string>;
  /** Its row may be waiting for the database, here or on the speaker's node. */
  retryUntil: number;
  pauseMs: number;
  storeFrom: number;
  isStoring: boolean;
}

/** Gathers phones' receipts, so that a whole site's cost a few messages and a few writes. */
export class Receipts {
  /** This and the next are by transmission id. */
  private readonly untold = new Map<string, {jobId: string; userIds: string[]}>();
  private readonly unstored = new Map<string, Unstored>();
  private readonly sendSoon = throttled(
    () => GATHER_MS,
    () => void this.flush(),
  );

  constructor(
    private readonly services: Services,
    private readonly logWriter: LogWriter,
  ) {
    services.every(SECOND_MS, 'unstored receipts', () => void this.flush());
  }

  /** `radios` are those of the user's jobs. What they cannot vouch for is checked in the log. */
  add(userId: string, id: string, radios: JobRadio[]): void {
    const radio = radios.find(({relay}) => relay.get(id));
    const transmission = radio?.relay.get(id);
    if (radio && transmission) {
      const {jobId, onChannel} = radio.room;
      if (!transmission.end || transmission.packetCount === 0) return;
      if (transmission.isFor(onChannel.get(userId))) {
        getOrSet(this.untold, id, () => ({jobId, userIds: []})).userIds.push(userId);
      }
    }
    const now = this.services.clock.now();
    const pauseMs =
      receiptSpreadMs(transmission?.header.recipientSlots.length ?? 0) / STORES_PER_SPREAD;
    getOrSet(this.unstored, id, () => ({
      userIds: new Set<string>(),
      retryUntil: radio ? now + REPLAY_MS : 0,
      pauseMs,
      storeFrom: now + pauseMs,
      isStoring: false,
    })).userIds.add(userId);
    this.sendSoon();
  }

  async flush(dueBy = this.services.clock.now()): Promise<void> {
    for (const [id, {jobId, userIds}] of this.untold) {
      void this.services.pubsub.publish(voiceChannel(jobId), {type: 'Heard', id, userIds});
    }
    this.untold.clear();
    const due = [...this.unstored].filter(([, {storeFrom}]) => storeFrom <= dueBy);
    await Promise.all(due.map(each => this.store(...each)));
  }

  private async store(id: string, unstored: Unstored): Promise<void> {
    if (unstored.isStoring) return;
    unstored.isStoring = true;
    const userIds = [...unstored.userIds];
    const isStored = await this.logWriter.addReceipts(id, userIds).catch(() => false);
    unstored.isStoring = false;
    if (!isStored && this.services.clock.now() < unstored.retryUntil) return;
    for (const userId of userIds) unstored.userIds.delete(userId);
    unstored.storeFrom += unstored.pauseMs;
    if (unstored.userIds.size === 0) this.unstored.delete(id);
    else this.sendSoon();
  }
}
