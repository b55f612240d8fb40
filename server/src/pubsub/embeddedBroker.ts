import {EventEmitter} from 'node:events';
import {RateLimiterMemory} from 'rate-limiter-flexible';

import type {Broker, BrokerEvents, CallAudio, CallStart, Lease, Limit, Limiter} from './broker';
import {limiterOn} from './limiter';

/** The broker of a lone node. Its leases need no expiry, since they die with their holder. */
export class EmbeddedBroker extends EventEmitter<BrokerEvents> implements Broker {
  private readonly floors = new Map<string, Lease>();

  async takeFloor(lease: Lease): Promise<string | null> {
    const holder = lease.siteIds.map(siteId => this.floors.get(siteId)).find(Boolean);
    if (holder) return holder.speakerName;
    for (const siteId of lease.siteIds) this.floors.set(siteId, lease);
    return null;
  }

  async relay(lease: Lease, message: CallStart | CallAudio): Promise<boolean> {
    if (!this.holds(lease)) return false;
    if (message.kind === 'call_start') this.emit('call_start', message);
    else this.emit('call_audio', message);
    return true;
  }

  async releaseFloor(lease: Lease): Promise<void> {
    if (!this.holds(lease)) return;
    for (const siteId of lease.siteIds) this.floors.delete(siteId);
    this.emit('call_end', {kind: 'call_end', callId: lease.callId});
  }

  tellOthers(): void {}

  limiter({points, seconds}: Limit): Limiter {
    return limiterOn(new RateLimiterMemory({points, duration: seconds}));
  }

  async checkReady(): Promise<void> {}

  async close(): Promise<void> {}

  private holds(lease: Lease): boolean {
    return this.floors.get(lease.siteIds[0]!) === lease;
  }
}
