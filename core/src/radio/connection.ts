import {
  CLOSE,
  type ClientEvent,
  HEARTBEAT_MS,
  LINK_DEAD_MS,
  type ServerEvent,
  serverEvent,
} from '../protocol';
import {parseJson} from './json';
import type {RadioPorts, RadioSocket} from './ports';
import type {ServerClock} from './serverClock';
import type {LinkState} from './state';
import {Timer} from './timer';

const FIRST_RETRY_MS = 250;
const SLOWEST_RETRY_MS = 10_000;
/** How long a link that is in doubt has to prove itself. */
const PROBE_MS = 3000;

/** Doubles to a ceiling. The jitter keeps a whole site from returning in the same instant. */
export function retryDelayMs(failures: number, random: number): number {
  return (Math.min(FIRST_RETRY_MS * 2 ** failures, SLOWEST_RETRY_MS) * (1 + random)) / 2;
}

export interface ConnectionOwner {
  /** The last packet received, where catch-up should resume. */
  heard(): string | null;
  onLink(link: LinkState): void;
  onEvent(event: ServerEvent): void;
  onBinary(bytes: Uint8Array): void;
}

/** Keeps one socket open for one sign-in, until it is stopped or the token is refused. */
export class Connection {
  private link: LinkState = 'stopped';
  private socket: RadioSocket | null = null;
  private failures = 0;
  private openedAt = 0;
  private lastMessageAt = 0;
  private messageCount = 0;
  private heartbeatSentAt: number | null = null;
  private readonly retry: Timer;
  private readonly heartbeat: Timer;
  private readonly watchdog: Timer;

  constructor(
    private readonly ports: RadioPorts,
    private readonly token: string,
    private readonly serverClock: ServerClock,
    private readonly owner: ConnectionOwner,
  ) {
    this.retry = new Timer(ports.clock);
    this.heartbeat = new Timer(ports.clock);
    this.watchdog = new Timer(ports.clock);
  }

  get online(): boolean {
    return this.link === 'online';
  }

  private get running(): boolean {
    return this.link !== 'stopped' && this.link !== 'signed_out';
  }

  start(): void {
    this.setLink('connecting');
    if (this.running) this.open();
  }

  stop(link: 'stopped' | 'signed_out'): void {
    if (!this.running) return;
    this.closeSocket();
    this.setLink(link);
  }

  send(message: ClientEvent | Uint8Array<ArrayBuffer>): void {
    if (!this.online) return;
    this.socket?.send(message instanceof Uint8Array ? message : JSON.stringify(message));
  }

  /** The network changed or the app woke: skip the backoff, and doubt an open socket. */
  check(): void {
    if (!this.running) return;
    const now = this.ports.clock.now();
    if (this.online && now - this.lastMessageAt < LINK_DEAD_MS) {
      this.expectMessage(Math.min(PROBE_MS, this.lastMessageAt + LINK_DEAD_MS - now));
      this.beat();
    } else if (this.online || !this.socket || now - this.openedAt >= PROBE_MS) {
      this.failures = 0;
      this.closeSocket();
      this.setLink('reconnecting');
      if (this.running) this.open();
    }
  }

  private open(): void {
    const heard = this.owner.heard();
    const path = heard ? `/socket?heard=${heard}` : '/socket';
    const socket = this.ports.server.openSocket(path, this.token);
    this.socket = socket;
    this.openedAt = this.ports.clock.now();
    socket.binaryType = 'arraybuffer';
    socket.addEventListener('message', ({data}) => {
      if (this.socket === socket) this.receive(data);
    });
    socket.addEventListener('close', ({code}) => {
      if (this.socket !== socket) return;
      if (code === CLOSE.signedOut) return this.stop('signed_out');
      if (!this.online) void this.checkToken();
      this.retryLater();
    });
    this.expectMessage(LINK_DEAD_MS);
  }

  /** A browser hides why a handshake failed, so HTTP has to tell a dead token from a dead link. */
  private async checkToken(): Promise<void> {
    try {
      await this.ports.server.api('getMe');
    } catch (error) {
      if (this.ports.server.statusOf(error) === 401) this.stop('signed_out');
    }
  }

  private receive(data: unknown): void {
    this.lastMessageAt = this.ports.clock.now();
    this.messageCount++;
    if (typeof data !== 'string') return this.owner.onBinary(new Uint8Array(data as ArrayBuffer));
    const event = parseJson(serverEvent, data);
    if (!event) return;
    if (event.type === 'heartbeat') return this.onHeartbeat(event.now);
    if (event.type === 'hello') {
      this.serverClock.correct(event.now, 0);
      this.heartbeat.set(HEARTBEAT_MS, () => this.beat());
      this.setLink('online');
    }
    if (this.running) this.owner.onEvent(event);
  }

  private beat(): void {
    this.heartbeatSentAt ??= this.ports.clock.now();
    this.heartbeat.set(HEARTBEAT_MS, () => this.beat());
    this.send({type: 'heartbeat'});
  }

  private onHeartbeat(serverTime: string): void {
    // Only a link that lasts resets the backoff: a server may greet a socket and then drop it.
    this.failures = 0;
    if (this.heartbeatSentAt === null) return;
    const roundTripMs = this.lastMessageAt - this.heartbeatSentAt;
    this.heartbeatSentAt = null;
    this.serverClock.correct(serverTime, roundTripMs);
    // Set afresh from a message, since a hidden tab runs a chain of timers only once a minute.
    this.heartbeat.set(HEARTBEAT_MS, () => this.beat());
  }

  /** Looks back when it fires, so that fifty packets a second do not each reset a timer. */
  private expectMessage(withinMs: number): void {
    const before = this.messageCount;
    this.watchdog.set(withinMs, () => {
      if (this.messageCount === before) return this.retryLater();
      const silentMs = Math.max(0, this.ports.clock.now() - this.lastMessageAt);
      // After a suspended process or a changed clock, unread messages get a moment to arrive.
      this.expectMessage(Math.max(LINK_DEAD_MS - silentMs, FIRST_RETRY_MS));
    });
  }

  private retryLater(): void {
    this.closeSocket();
    const random = (this.ports.random ?? Math.random)();
    this.retry.set(retryDelayMs(this.failures++, random), () => this.open());
    this.setLink('reconnecting');
  }

  private closeSocket(): void {
    for (const timer of [this.retry, this.heartbeat, this.watchdog]) timer.clear();
    const {socket} = this;
    this.socket = null;
    this.heartbeatSentAt = null;
    socket?.close();
  }

  private setLink(link: LinkState): void {
    if (link === this.link) return;
    this.link = link;
    this.owner.onLink(link);
  }
}
