import {
  AUDIO_FRAME,
  type AudioFrame,
  CLOSE,
  type ClientEvent,
  HEARTBEAT_MS,
  PART_FRAME,
  PartJoiner,
  type ServerEvent,
  type ServerEventOf,
  type Signal,
  encodeAudioFrame,
  serverEvent,
} from '../protocol';
import {Heartbeat, PROBE_MS} from './heartbeat';
import {parseJson} from './json';
import type {RadioPorts, RadioSocket} from './ports';
import type {ServerClock} from './serverClock';
import type {LinkState} from './state';
import {Timer} from './timer';

const FIRST_RETRY_MS = 250;
const SLOWEST_RETRY_MS = 10_000;
const HANDSHAKE_MS = 9000;
/** A socket seldom outlives its network, but one that does may be carrying a call. */
const NEW_NETWORK_PROBE_MS = 600;

type Advice = Omit<ServerEventOf<'signal'>, 'type'>;
const FIRST_ADVICE: Advice = {quality: 'good', packetsPerMessage: 1};

/** Doubles to a ceiling. The jitter keeps a whole site from returning in the same instant. */
export function retryDelayMs(failures: number, random: number): number {
  return (Math.min(FIRST_RETRY_MS * 2 ** failures, SLOWEST_RETRY_MS) * (1 + random)) / 2;
}

export interface ConnectionOwner {
  /** The last packet received, where catch-up should resume. */
  heard(): string | null;
  onLink(link: LinkState): void;
  /** It is `good` while there is no link to judge. */
  onSignal?(signal: Signal): void;
  onEvent(event: ServerEvent): void;
  onBinary(bytes: Uint8Array): void;
}

/** Keeps one socket open for one sign-in, until it is stopped or the token is refused. */
export class Connection {
  /** All that left this phone before this time, on its clock, has reached the server. */
  deliveredUntil = 0;
  private link: LinkState = 'stopped';
  private signal: Signal = 'good';
  private advice = FIRST_ADVICE;
  private socket: RadioSocket | null = null;
  /** Null until the server has said hello. */
  private heartbeat: Heartbeat | null = null;
  private unsentAudio: AudioFrame | null = null;
  private isResting = false;
  private isTalking = false;
  private failures = 0;
  private openedAt = 0;
  /** Ends a handshake that hangs, or the wait before the next. */
  private readonly retry: Timer;

  constructor(
    private readonly ports: RadioPorts,
    private readonly token: string,
    private readonly serverClock: ServerClock,
    private readonly owner: ConnectionOwner,
  ) {
    this.retry = new Timer(ports.clock);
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

  /** Audio that is waiting goes first, so that `key_down` never overtakes it. */
  send(message: ClientEvent | Uint8Array<ArrayBuffer>): void {
    if (!this.online) return;
    this.flushAudio();
    if (message instanceof Uint8Array) return this.socket?.send(message);
    this.socket?.send(JSON.stringify(message));
    if (message.type === 'ping') this.heartbeat?.shareWake();
  }

  /** Sends a press's next packets, in messages of the length that suits the link. */
  sendAudio(frame: AudioFrame): void {
    if (!this.online) return;
    const {packets} = (this.unsentAudio ??= {...frame, packets: []});
    if (packets.push(...frame.packets) >= this.advice.packetsPerMessage) this.flushAudio();
  }

  /** While the user talks, a stall is noticed in about a second. */
  setTalking(isTalking: boolean): void {
    this.isTalking = isTalking;
    this.heartbeat?.setTalking(isTalking);
  }

  /** With the screen off, the modem is left to sleep between fixes and calls. */
  setResting(isResting: boolean): void {
    this.isResting = isResting;
    this.heartbeat?.setResting(isResting);
  }

  /** The app woke, or the signal changed: skip the backoff, and doubt an open socket. */
  check(): void {
    const isOpening = this.socket && !this.online && this.socketAgeMs() < PROBE_MS;
    if (!isOpening) this.doubt(PROBE_MS);
  }

  /** The phone has a new address, so its socket is most likely dead. */
  onNetworkChange(): void {
    this.doubt(NEW_NETWORK_PROBE_MS);
  }

  private doubt(withinMs: number): void {
    if (this.heartbeat && !this.heartbeat.hasLapsed) this.heartbeat.probe(withinMs);
    else this.reopen();
  }

  private reopen(): void {
    if (!this.running) return;
    this.failures = 0;
    this.closeSocket();
    this.setLink('reconnecting');
    if (this.running) this.open();
  }

  private open(): void {
    const heard = this.owner.heard();
    const path = heard ? `/socket?heard=${heard}` : '/socket';
    const socket = this.ports.server.openSocket(path, this.token);
    const parts = new PartJoiner();
    this.socket = socket;
    this.openedAt = this.ports.clock.now();
    socket.binaryType = 'arraybuffer';
    socket.addEventListener('message', ({data}) => {
      if (this.socket !== socket) return;
      this.heartbeat?.noteMessage();
      if (typeof data === 'string') return this.receive(data);
      const bytes = new Uint8Array(data as ArrayBuffer);
      const message = bytes[0] === PART_FRAME ? parts.add(bytes) : bytes;
      if (message !== null) this.receive(message);
    });
    socket.addEventListener('close', ({code}) => {
      if (this.socket !== socket) return;
      if (code === CLOSE.signedOut) return this.stop('signed_out');
      if (!this.online) void this.checkToken();
      this.retryLater();
    });
    this.retry.set(HANDSHAKE_MS, () => this.retryLater());
  }

  /** A browser hides why a handshake failed, so HTTP has to tell a dead token from a dead link. */
  private async checkToken(): Promise<void> {
    try {
      await this.ports.server.api('getMe');
    } catch (error) {
      if (this.ports.server.statusOf(error) === 401) this.stop('signed_out');
    }
  }

  private receive(message: string | Uint8Array): void {
    if (typeof message !== 'string') {
      if (message[0] === AUDIO_FRAME) this.heartbeat?.noteVoice();
      return this.owner.onBinary(message);
    }
    const event = parseJson(serverEvent, message);
    if (!event) return;
    if (event.type === 'heartbeat') return this.onHeartbeat(event.now);
    if (event.type === 'signal') {
      this.advice = event;
      return this.showSignal();
    }
    if (event.type === 'hello') this.onHello(event.now);
    if (this.running) this.owner.onEvent(event);
  }

  private onHello(serverTime: string): void {
    this.retry.clear();
    this.serverClock.correct(serverTime, 0);
    this.heartbeat ??= new Heartbeat(this.ports.clock, this.isResting, {
      send: heartbeat => this.socket?.send(JSON.stringify(heartbeat)),
      onStallChange: () => this.showSignal(),
      onDead: () => this.reopen(),
    });
    this.heartbeat.start();
    this.heartbeat.setTalking(this.isTalking);
    this.setLink('online');
  }

  private onHeartbeat(serverTime: string): void {
    // Only a link that lasts resets the backoff: a server may greet a socket and then drop it.
    if (this.socketAgeMs() >= HEARTBEAT_MS) this.failures = 0;
    const sentAt = this.heartbeat?.noteAnswer();
    if (sentAt === undefined) return;
    this.deliveredUntil = sentAt;
    this.serverClock.correct(serverTime, this.ports.clock.now() - sentAt);
  }

  private flushAudio(): void {
    const frame = this.unsentAudio;
    this.unsentAudio = null;
    if (frame) this.socket?.send(encodeAudioFrame(frame));
  }

  private socketAgeMs(): number {
    return this.ports.clock.now() - this.openedAt;
  }

  private retryLater(): void {
    this.closeSocket();
    const random = (this.ports.random ?? Math.random)();
    this.retry.set(retryDelayMs(this.failures++, random), () => this.open());
    this.setLink('reconnecting');
  }

  private closeSocket(): void {
    const {socket} = this;
    this.retry.clear();
    this.heartbeat?.stop();
    this.socket = this.heartbeat = this.unsentAudio = null;
    this.advice = FIRST_ADVICE;
    socket?.close();
  }

  private setLink(link: LinkState): void {
    if (link === this.link) return;
    this.link = link;
    this.owner.onLink(link);
    this.showSignal();
  }

  private showSignal(): void {
    const signal = this.heartbeat?.isStalled ? 'stalled' : this.advice.quality;
    if (signal === this.signal) return;
    this.signal = signal;
    this.owner.onSignal?.(signal);
  }
}
