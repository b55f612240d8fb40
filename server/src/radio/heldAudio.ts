import {REPLAY_MS, SECOND_MS} from '@jobsite/core/protocol';

import {getOrSet} from '../getOrSet';
import type {QuestionChannel} from '../pubsub/pubSub';
import type {Services} from '../services';
import type {Recording} from './messages';

/** Ten minutes on three floors at once, at the apps' rate. */
const BYTES_PER_JOB = 8 * 1024 * 1024;
const BYTES_PER_NODE = 128 * 1024 * 1024;
const BYTES_PER_SLOT = 8;

/** Which calls a node holds, and the one asked for if it is among them. */
interface Holdings {
  ids: string[];
  recording: Recording | null;
}

const heldChannel = (jobId: string): QuestionChannel<string | null, Holdings> => `held:${jobId}`;

const sizeOf = ({audio, header}: Recording): number =>
  audio.length + header.recipientSlots.length * BYTES_PER_SLOT;

/** The last ten minutes' calls, in memory only, each on the node where it was spoken. */
export class HeldAudio {
  /** By id, oldest first. */
  private readonly recordings = new Map<string, Recording>();
  private readonly jobs = new Map<string, {ids: Set<string>; bytes: number}>();
  private bytes = 0;

  constructor(private readonly services: Services) {
    services.every(SECOND_MS, 'held audio', () => this.expire());
  }

  async hold(recording: Recording): Promise<void> {
    const {id, jobId} = recording.header;
    const isFirst = !this.jobs.has(jobId);
    const job = getOrSet(this.jobs, jobId, () => ({ids: new Set<string>(), bytes: 0}));
    this.recordings.set(id, recording);
    job.ids.add(id);
    job.bytes += sizeOf(recording);
    this.bytes += sizeOf(recording);
    for (const oldestId of job.ids) {
      if (job.bytes <= BYTES_PER_JOB) break;
      this.drop(this.recordings.get(oldestId)!);
    }
    this.expire();
    if (isFirst)
      await this.services.pubsub.answer(heldChannel(jobId), wanted => this.holdings(jobId, wanted));
  }

  async heldIds(jobId: string): Promise<string[]> {
    return (await this.askEveryNode(jobId, null)).flatMap(({ids}) => ids);
  }

  async find(jobId: string, id: string): Promise<Recording | null> {
    return (await this.askEveryNode(jobId, id)).find(({recording}) => recording)?.recording ?? null;
  }

  private async askEveryNode(jobId: string, id: string | null): Promise<Holdings[]> {
    return [this.holdings(jobId, id), ...(await this.services.pubsub.ask(heldChannel(jobId), id))];
  }

  private holdings(jobId: string, id: string | null): Holdings {
    this.expire();
    const ids = this.jobs.get(jobId)?.ids ?? new Set();
    return {ids: [...ids], recording: id && ids.has(id) ? this.recordings.get(id)! : null};
  }

  private expire(): void {
    const now = this.services.clock.now();
    for (const oldest of this.recordings.values()) {
      if (this.bytes <= BYTES_PER_NODE && now - oldest.end!.at < REPLAY_MS) return;
      this.drop(oldest);
    }
  }

  private drop(recording: Recording): void {
    const {id, jobId} = recording.header;
    const job = this.jobs.get(jobId)!;
    this.recordings.delete(id);
    job.ids.delete(id);
    job.bytes -= sizeOf(recording);
    this.bytes -= sizeOf(recording);
    if (job.ids.size > 0) return;
    this.jobs.delete(jobId);
    this.services.pubsub.unsubscribe(heldChannel(jobId));
  }
}
