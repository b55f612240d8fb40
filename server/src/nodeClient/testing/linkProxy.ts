import {once} from 'node:events';
import {type AddressInfo, type Socket, connect, createServer} from 'node:net';

export interface LinkQuality {
  /** Added in each direction, so the round trip grows by twice this. */
  delayMs?: number;
  /** Up to this much more. Bytes keep their order, as they do on TCP. */
  jitterMs?: number;
}

/** A bad mobile link on loopback, between one client and a server that a test has started. */
export class LinkProxy {
  /** Refuses new connections while set. */
  down = false;
  private stalledUntil = 0;
  private seed = 1;
  private readonly sockets = new Set<Socket>();
  private readonly silenced = new WeakSet<Socket>();
  private readonly server = createServer({noDelay: true}, client => this.accept(client));

  private constructor(
    private readonly target: URL,
    public quality: LinkQuality,
  ) {}

  static async start(serverUrl: string, quality: LinkQuality = {}) {
    const proxy = new LinkProxy(new URL(serverUrl), quality);
    await once(proxy.server.listen(0, '127.0.0.1'), 'listening');
    return proxy;
  }

  get url() {
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  /** Holds everything back for a while, and then delivers it. */
  stall(ms: number) {
    this.stalledUntil = performance.now() + ms;
  }

  /** The open connections carry nothing more, and neither end is told. */
  silence() {
    for (const socket of this.sockets) this.silenced.add(socket);
  }

  /** Breaks the open connections, losing what was on its way. */
  cut() {
    for (const socket of this.sockets) socket.destroy();
  }

  async close() {
    this.cut();
    await once(this.server.close(), 'close');
  }

  private accept(client: Socket) {
    if (this.down) return void client.destroy();
    const {hostname: host, port} = this.target;
    const upstream = connect({host, port: Number(port), noDelay: true});
    this.carry(client, upstream);
    this.carry(upstream, client);
  }

  private carry(from: Socket, to: Socket) {
    /** A null chunk is the end of the stream. */
    const queue: {chunk: Buffer | null; dueAt: number}[] = [];
    const deliver = () => {
      while (queue[0] && !this.silenced.has(from)) {
        const waitMs = Math.max(queue[0].dueAt, this.stalledUntil) - performance.now();
        if (waitMs > 0) return void setTimeout(deliver, waitMs);
        const {chunk} = queue.shift()!;
        if (chunk) to.write(chunk);
        else to.end();
      }
    };
    const send = (chunk: Buffer | null) => {
      const {delayMs = 0, jitterMs = 0} = this.quality;
      const dueAt = performance.now() + delayMs + jitterMs * this.random();
      if (queue.push({chunk, dueAt}) === 1) deliver();
    };
    this.sockets.add(from);
    from.on('data', send);
    from.on('error', () => undefined);
    from.on('close', () => {
      this.sockets.delete(from);
      send(null);
    });
  }

  private random() {
    this.seed = (this.seed * 16_807) % 0x7fffffff;
    return this.seed / 0x7fffffff;
  }
}
