import {Valkey} from 'iovalkey';
import {randomUUID} from 'node:crypto';
import {EventEmitter} from 'node:events';
import type {Logger} from 'pino';
import {RateLimiterRedis} from 'rate-limiter-flexible';

import {
  type Broker,
  type BrokerEvents,
  type CallAudio,
  type CallMessage,
  type CallStart,
  LEASE_MS,
  type Lease,
  type Limit,
  type Limiter,
  type NodeMessage,
} from './broker';
import {brokerAway, limiterOn} from './limiter';

const TIMEOUT_MS = 2000;
const RETRY_MS = 250;

// A floor's value is its call's id, a space, and the speaker's name.
const SCRIPTS = {
  takeFloor: `
    for _, key in ipairs(KEYS) do
      local holder = redis.call('GET', key)
      if holder then return holder end
    end
    for _, key in ipairs(KEYS) do redis.call('SET', key, ARGV[1], 'PX', ${LEASE_MS}) end
    return false`,
  relay: `
    for _, key in ipairs(KEYS) do
      if redis.call('GET', key) ~= ARGV[1] then return 0 end
    end
    for _, key in ipairs(KEYS) do redis.call('PEXPIRE', key, ${LEASE_MS}) end
    redis.call('PUBLISH', ARGV[2], ARGV[3])
    return 1`,
  releaseFloor: `
    for _, key in ipairs(KEYS) do
      if redis.call('GET', key) == ARGV[1] then redis.call('DEL', key) end
    end
    return redis.call('PUBLISH', ARGV[2], ARGV[3])`,
};
type Scripted = Valkey & Record<keyof typeof SCRIPTS, (...args: unknown[]) => Promise<unknown>>;

type Message = CallMessage | NodeMessage;
const NEWLINE = 0x0a;

/** A line of JSON, then the audio as it is. `from` marks a message that its sender skips. */
function encode(message: Message, from?: string): Buffer {
  const {frame, ...fields} = message as CallAudio;
  const head = Buffer.from(`${JSON.stringify({...fields, from})}\n`);
  return frame ? Buffer.concat([head, frame]) : head;
}

function decode(bytes: Buffer): Message & {from?: string} {
  const end = bytes.indexOf(NEWLINE);
  const fields = JSON.parse(bytes.toString('utf8', 0, end)) as Message;
  return end + 1 < bytes.length
    ? ({...fields, frame: bytes.subarray(end + 1)} as CallAudio)
    : fields;
}

/** Floors as expiring leases, and one channel that every node hears in the same order. */
export class ValkeyBroker extends EventEmitter<BrokerEvents> implements Broker {
  private readonly nodeId = randomUUID();
  private readonly commands: Scripted;
  private readonly subscriber: Valkey;
  /** Publishing ignores the database's number, so two stores on one server need two names. */
  private readonly channel: string;
  private subscribed = false;
  private probe: NodeJS.Timeout | undefined;

  constructor(url: string, log: Logger) {
    super();
    // Nothing is queued or resent while the broker is away: late voice is worse than a refusal.
    const options = {
      lazyConnect: true,
      enableOfflineQueue: false,
      autoResendUnfulfilledCommands: false,
      autoResubscribe: false,
      maxRetriesPerRequest: 0,
      commandTimeout: TIMEOUT_MS,
      retryStrategy: () => RETRY_MS,
    };
    this.commands = new Valkey(url, options) as Scripted;
    this.subscriber = new Valkey(url, options);
    this.channel = `ptt:${this.commands.options.db}:nodes`;
    for (const [name, lua] of Object.entries(SCRIPTS)) this.commands.defineCommand(name, {lua});
    for (const client of [this.commands, this.subscriber]) {
      client.on('error', err => log.debug({err}, 'the broker does not answer'));
    }

    this.subscriber.on('messageBuffer', (_channel: Buffer, bytes: Buffer) => {
      const message = decode(bytes);
      if (message.from !== this.nodeId) this.emit(message.kind, ...([message] as never));
    });
    this.subscriber.on('close', () => {
      if (!this.subscribed) return;
      this.subscribed = false;
      log.warn('lost the broker');
      this.emit('interrupted');
    });
  }

  async connect(): Promise<this> {
    await Promise.all([this.commands.connect(), this.subscriber.connect()]);
    await this.subscribe();
    this.subscriber.on('ready', () =>
      this.subscribe().catch(() => this.subscriber.disconnect(true)),
    );
    // A subscriber only listens, so without this it would never notice a link that died silently.
    this.probe = setInterval(() => {
      if (this.subscribed) this.subscriber.ping().catch(() => this.subscriber.disconnect(true));
    }, TIMEOUT_MS);
    return this;
  }

  async takeFloor(lease: Lease): Promise<string | null> {
    // A node that hears nothing would grant calls that its own listeners miss.
    if (!this.subscribed) throw brokerAway('not subscribed');
    const holder = (await this.run('takeFloor', lease)) as string | null;
    return holder && holder.slice(holder.indexOf(' ') + 1);
  }

  async relay(lease: Lease, message: CallStart | CallAudio): Promise<boolean> {
    return (await this.run('relay', lease, this.channel, encode(message))) === 1;
  }

  async releaseFloor(lease: Lease): Promise<void> {
    await this.run(
      'releaseFloor',
      lease,
      this.channel,
      encode({kind: 'call_end', callId: lease.callId}),
    );
  }

  tellOthers(message: NodeMessage): void {
    // The journal and the next roll call make up for one that is lost.
    this.commands.publish(this.channel, encode(message, this.nodeId)).catch(() => undefined);
  }

  limiter({name, points, seconds}: Limit): Limiter {
    const options = {storeClient: this.commands, keyPrefix: `ptt:limit:${name}`};
    return limiterOn(new RateLimiterRedis({...options, points, duration: seconds}));
  }

  async checkReady(): Promise<void> {
    try {
      await Promise.all([this.commands.ping(), this.subscriber.ping()]);
    } catch (error) {
      throw brokerAway(error);
    }
    if (!this.subscribed) throw brokerAway('not subscribed');
  }

  async close(): Promise<void> {
    clearInterval(this.probe);
    this.subscribed = false;
    this.subscriber.disconnect();
    await this.commands.quit().catch(() => this.commands.disconnect());
  }

  private async subscribe(): Promise<void> {
    await this.subscriber.subscribe(this.channel);
    this.subscribed = true;
  }

  private run(script: keyof typeof SCRIPTS, lease: Lease, ...args: unknown[]): Promise<unknown> {
    const keys = lease.siteIds.map(siteId => `ptt:floor:${siteId}`);
    return this.commands[script](
      keys.length,
      ...keys,
      `${lease.callId} ${lease.speakerName}`,
      ...args,
    );
  }
}
