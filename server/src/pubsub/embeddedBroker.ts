import {EventEmitter} from 'node:events';
import {RateLimiterMemory} from 'rate-limiter-flexible';

import type {Broker, BrokerEvents, Lease, Limit, Limiter} from './broker';
import {limiterOn} from './limiter';

/** The broker of a lone node. Its leases need no expiry, since they die with their holder. */
export class EmbeddedBroker extends EventEmitter<BrokerEvents> implements Broker {
  private readonly holders = new Map<string, string>();

  async subscribe(): Promise<void> {}

  unsubscribe(): void {}

  async publish(): Promise<number> {
    return 0;
  }

  async publishHolding({keys, holder}: Lease): Promise<number | null> {
    return keys.every(key => this.holders.get(key) === holder) ? 0 : null;
  }

  async flush(): Promise<void> {}

  async takeLease({keys, holder}: Lease): Promise<string | null> {
    const rival = keys.map(key => this.holders.get(key)).find(Boolean);
    if (!rival) for (const key of keys) this.holders.set(key, holder);
    return rival ?? null;
  }

  async releaseLease({keys, holder}: Lease): Promise<void> {
    for (const key of keys) if (this.holders.get(key) === holder) this.holders.delete(key);
  }

  async holderOf(key: string): Promise<string | null> {
    return this.holders.get(key) ?? null;
  }

  limiter({points, seconds}: Limit): Limiter {
    return limiterOn(new RateLimiterMemory({points, duration: seconds}));
  }

  async checkReady(): Promise<void> {}

  async close(): Promise<void> {}
}
