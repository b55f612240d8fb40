import {type App, onAnswered} from './http/app';
import {checkWritable} from './http/healthRoutes';
import type {Radio} from './radio';
import type {Context} from './rooms/context';

/** Serves Prometheus metrics on a loopback port of their own, so that they are never public. */
export async function serveMetrics(app: App, context: Context, radio: Radio): Promise<void> {
  const {settings, registry, rooms, onClose} = context;
  if (settings.metricsPort === null) return;
  const {Counter, Gauge, Histogram, Registry, collectDefaultMetrics} = await import('prom-client');
  const register = new Registry();
  const registers = [register];
  collectDefaultMetrics({register});

  const gauge = (name: string, help: string, read: () => number | Promise<number>): unknown =>
    new Gauge({
      name,
      help,
      registers,
      async collect() {
        this.set(await read());
      },
    });
  gauge('ptt_sockets', 'Open sockets on this node', () => registry.all().length);
  gauge('ptt_rooms', 'Jobs that this node holds in memory', () => rooms.size);
  gauge('ptt_store_writable', '0 while commits are failing', () =>
    checkWritable(context).then(
      () => 1,
      () => 0,
    ),
  );
  new Counter({
    name: 'ptt_calls_total',
    help: 'Calls begun on this node',
    registers,
    collect() {
      this.reset();
      this.inc(radio.grantCount());
    },
  });

  const requests = new Histogram({
    name: 'ptt_request_seconds',
    help: 'HTTP requests',
    labelNames: ['method', 'route', 'status'],
    registers,
  });
  onAnswered(app, ({method, route = '', status, ms}) =>
    requests.observe({method, route, status}, ms / 1000),
  );

  const server = Bun.serve({
    hostname: '127.0.0.1',
    port: settings.metricsPort,
    fetch: async () =>
      new Response(await register.metrics(), {headers: {'Content-Type': register.contentType}}),
  });
  onClose(() => server.stop(true));
}
