import type {Logger} from 'pino';

import type {Clock} from '@jobsite/core/radio';

import type {Storage} from './db/storage';
import type {Live} from './live/live';
import type {Broker} from './pubsub/broker';
import type {Settings} from './settings';

/** What every subject is handed. */
export interface Services {
  settings: Settings;
  log: Logger;
  /** Every rule's time and timer, so that tests can move them. */
  clock: Clock;
  storage: Storage;
  live: Live;
  broker: Broker;
  /** Repeats a job, never overlapping itself, until shutdown. A failure is logged. */
  every(ms: number, name: string, job: () => unknown): void;
  /** Runs at shutdown, newest first, after the last request and before the store closes. */
  onClose(close: () => unknown): void;
}
