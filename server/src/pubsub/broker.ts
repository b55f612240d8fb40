import type {EventEmitter} from 'node:events';

export interface BrokerEvents {
  message: [channel: string, message: unknown];
  /** Messages are being missed. */
  interrupted: [];
}

/** One holder's claim on several keys. */
export interface Lease {
  keys: string[];
  holder: string;
}

/** A lease that is not renewed runs out, which frees the keys of a node that has died. */
export const LEASE_MS = 3000;

export interface Limit {
  name: string;
  points: number;
  seconds: number;
}

/** Spends points for a key. Resolves to 0, or to the seconds to wait if they have run out. */
export type Limiter = (key: string, points?: number) => Promise<number>;

/** What nodes share besides the database. Its promises reject while it is away. */
export interface Broker extends EventEmitter<BrokerEvents> {
  /** Never rejects: a channel that is wanted while the broker is away is joined on its return. */
  subscribe(channel: string): Promise<void>;
  unsubscribe(channel: string): void;
  /** Tells the other nodes that subscribe, and resolves to how many they are. */
  publish(channel: string, message: unknown): Promise<number>;
  /** Publishes and renews the lease. Resolves to null, and is silent, if the lease is gone. */
  publishHolding(lease: Lease, channel: string, message: unknown): Promise<number | null>;
  /** Resolves once all that any node has published so far has arrived here. */
  flush(): Promise<void>;
  /** Takes every key or none. Resolves to null, or to whoever holds one. */
  takeLease(lease: Lease): Promise<string | null>;
  releaseLease(lease: Lease): Promise<void>;
  holderOf(key: string): Promise<string | null>;
  limiter(limit: Limit): Limiter;
  checkReady(): Promise<void>;
  close(): Promise<void>;
}
