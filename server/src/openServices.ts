import type {Logger} from 'pino';

import type {Cancel, Clock} from '@jobsite/core/radio';

import {openStorage} from './db/storage';
import {claimForMode, lockDataDir} from './db/storeClaim';
import {Live} from './live/live';
import {OperatorError} from './operatorError';
import type {Broker} from './pubsub/broker';
import {EmbeddedBroker} from './pubsub/embeddedBroker';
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

  function every(ms: number, name: string, job: () => unknown): void {
    let running: Promise<unknown> | undefined;
    let cancel: Cancel;
    const tick = (): void => {
      cancel = clock.after(ms, tick);
      running ??= (async () => job())()
        .catch((err: unknown) => log.error({err, job: name}, 'a job failed'))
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
    const live = await Live.open(storage, () => clock.now());
    onClose(() => live.idle());

    live.on('committed', (revision, edits) => broker.tellOthers({kind: 'commit', revision, edits}));
    broker.on('commit', ({revision, edits}) => {
      live.receive(revision, edits).catch((err: unknown) => log.warn({err}, 'fell behind'));
    });
    return {settings, log, clock, storage, live, broker, every, onClose, close};
  } catch (error) {
    await close();
    throw error;
  }
}
