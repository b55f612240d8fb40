import {setTimeout as sleep} from 'node:timers/promises';

import {isDeadlock} from '../db/faults';
import type {Storage} from '../db/storage';
import type {PubSub} from '../pubsub/pubSub';
import {type Announcements, Change, type NodeKnowledge} from './change';
import {FENCE_CHANNEL, jobChannel, userChannel} from './events';
import {GAP_PATIENCE_MS} from './follower';
import {RECONCILE_MS} from './reconcile';

export type Transact = <Result>(work: (change: Change) => Promise<Result>) => Promise<Result>;

const DEADLOCK_RETRIES = 3;

/** Commits a change. Until it is announced, nodes learn of it only by `reconcile`. */
export async function commit<Result>(
  {writer}: Storage,
  node: NodeKnowledge,
  now: () => number,
  work: (change: Change) => Promise<Result>,
): Promise<[Result, Announcements]> {
  for (let retries = DEADLOCK_RETRIES; ; retries--) {
    try {
      return await writer.transaction().execute(async tx => {
        const change = new Change(tx, now(), node);
        return [await work(change), await change.finish()];
      });
    } catch (error) {
      if (retries === 0 || !isDeadlock(error)) throw error;
    }
  }
}

/**
 * Resolves once the change is in force on every node. People go before jobs, so that whoever lost
 * the right to a job's news is not sent it.
 */
export async function announce(
  pubsub: PubSub,
  {fences, users, jobs}: Announcements,
): Promise<void> {
  const sent = await Promise.all([
    fences.length === 0 || pubsub.publish(FENCE_CHANNEL, fences),
    ...users.map(([userId, committed]) => pubsub.publish(userChannel(userId), committed)),
    ...jobs.map(([jobId, committed]) => pubsub.publish(jobChannel(jobId), committed)),
  ]);
  if (sent.includes(false)) await sleep(2 * RECONCILE_MS + GAP_PATIENCE_MS);
}
