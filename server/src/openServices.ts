import type {Logger} from 'pino';

import type {Cancel, Clock} from '@jobsite/core/radio';

import {openStorage} from './db/storage';
import {claimForMode, lockDataDir} from './db/storeClaim';
import {OperatorError} from './operatorError';
import type {Broker} from './pubsub/broker';
import {EmbeddedBroker} from './pubsub/embeddedBroker';
import {PubSub} from './pubsub/pubSub';
import type {Services} from './services';
import type {Settings} from './settings';

async function openBroker({valkeyUrl}: Settings, log: Logger): Promise<Broker> {
  if (!valkeyUrl) return new EmbeddedBroker();
  const {ValkeyBroker} = await import('./pubsub/valkeyBroker');
  const broker = new ValkeyBroker(valkeyUrl, log);
  return broker.connect().catch(async () => {
    await broker.close();
    throw new OperatorError('Nothing answers at VALKEY_URL.');
  });
}

/** Opens the store and the broker. `close` undoes it, and all else that `onClose` was given. */
export async function openServices(
  settings: Settings,
  log: Logger,
  clock: Clock,
): Promise<Services & {close(): Promise<void>}> {
  const closers: (() => unknown)[] = [];
  const onClose = (closer: () => unknown): void => void closers.push(closer);
  const close = async (): Promise<void> => {
    for (const closer of closers.splice(0).reverse()) await closer();
  };

  function every(ms: number, name: string, task: () => unknown): void {
    let running: Promise<unknown> | undefined;
    let cancel: Cancel;
    const tick = (): void => {
      cancel = clock.after(ms, tick);
      running ??= (async () => task())()
        .catch((err: unknown) => log.error({err, task: name}, 'a task failed'))
        .finally(() => (running = undefined));
    };
    cancel = clock.after(ms, tick);
    onClose(() => {
      cancel();
      return running;
    });
  }

  try {
    if (!settings.databaseUrl) onClose(lockDataDir(settings.dataDir));
    const storage = await openStorage(settings);
    onClose(() => storage.close());
    await claimForMode(storage, settings.mode);
    const broker = await openBroker(settings, log);
    onClose(() => broker.close());
    const pubsub = new PubSub(broker, log);
    await pubsub.open();
    return {settings, log, clock, storage, broker, pubsub, every, onClose, close};
  } catch (error) {
    await close();
    throw error;
  }
}
