import {type App, onAnswered} from './http/app';
import type {Realtime} from './realtime';
import type {Services} from './services';

/** Serves Prometheus metrics on a loopback port of their own, so that they are never public. */
export async function serveMetrics(
  app: App,
  {settings, broker, live, onClose}: Services,
  realtime: Realtime,
): Promise<void> {
  if (settings.metricsPort === null) return;
  const {Counter, Gauge, Histogram, Registry, collectDefaultMetrics} = await import('prom-client');
  const register = new Registry();
  const registers = [register];
  collectDefaultMetrics({register});

  const gauge = (name: string, help: string, read: () => number): unknown =>
    new Gauge({
      name,
      help,
      registers,
      collect() {
        this.set(read());
      },
    });
  gauge('ptt_sockets', 'Open sockets on this node', realtime.socketCount);
  gauge('ptt_store_writable', '0 while commits are failing', () => Number(live.writable));

  const calls = new Counter({name: 'ptt_calls_total', help: 'Calls begun, on any node', registers});
  broker.on('call_start', () => calls.inc());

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
