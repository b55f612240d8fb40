import type {Logger} from 'pino';

import type {Clock} from '@jobsite/core/radio';

import type {Storage} from './db/storage';
import type {Broker} from './pubsub/broker';
import type {PubSub} from './pubsub/pubSub';
import type {Settings} from './settings';

/** The ground floor: what knows no subject. */
export interface Services {
  settings: Settings;
  log: Logger;
  /** Every rule's time and timer, so that tests can move them. */
  clock: Clock;
  storage: Storage;
  broker: Broker;
  pubsub: PubSub;
  /** Repeats a task, never overlapping itself, until shutdown. A failure is logged. */
  every(ms: number, name: string, task: () => unknown): void;
  /** Runs at shutdown, newest first, after the last request and before the store closes. */
  onClose(close: () => unknown): void;
}
