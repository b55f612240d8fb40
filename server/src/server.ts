import compress from '@fastify/compress';
import Fastify, {type FastifyBaseLogger, LogController} from 'fastify';
import type {AddressInfo} from 'node:net';

import type {Clock} from '@jobsite/core/radio';

import {profileRoutes} from './accounts/profileRoutes';
import {signInRoutes} from './accounts/signInRoutes';
import {groupRoutes} from './groups/routes';
import {serveApi} from './http/api';
import {healthRoutes} from './http/healthRoutes';
import {startTlsOnHello} from './http/leanTls';
import {nodeClock} from './nodeClient';
import {openServices} from './openServices';
import {drain} from './operations/drain';
import {createLogger} from './operations/logger';
import {serveMetrics} from './operations/metrics';
import {originGuard} from './operations/originGuard';
import {serveWebApp} from './operations/webApp';
import {placeRoutes} from './places/routes';
import {presenceRoutes} from './presence/routes';
import {logRoutes} from './radio/log';
import {startRealtime} from './realtime';
import {mapRoute} from './roster/mapRoute';
import type {Services} from './services';
import type {Settings} from './settings';
import {siteRoutes} from './sites/routes';
import {walletRoutes} from './tokens/routes';
import {storeRoutes} from './tokens/stores/routes';
import {startUpkeep} from './upkeep';

export interface RunningServer {
  url: string;
  services: Services;
  /** Finishes the requests in hand, logs the calls on the air, and closes the store. */
  close(): Promise<void>;
}

export async function startServer(
  settings: Settings,
  clock: Clock = nodeClock,
): Promise<RunningServer> {
  const log = createLogger(settings);
  const services = await openServices(settings, log, clock);
  const app = Fastify({
    loggerInstance: log as FastifyBaseLogger,
    logController: new LogController({disableRequestLogging: true}),
    trustProxy: settings.trustProxy,
    https: settings.tls,
    requestTimeout: 60_000,
  });

  if (settings.tls) startTlsOnHello(app.server, services.turnstile);
  // Behind a proxy there is no handshake to hold back, but a rush must still be noticed.
  else app.server.on('connection', () => void services.turnstile.pass());

  try {
    const checkOrigin = originGuard(settings);
    app.addHook('onRequest', async ({raw}) => checkOrigin(raw));
    app.addHook('onResponse', async ({method, routeOptions}, {statusCode, elapsedTime}) => {
      log.info(
        {method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime)},
        'request',
      );
    });
    const realtime = startRealtime(app.server, services, checkOrigin);
    app.addHook('preClose', realtime.close);
    await app.register(compress, {encodings: ['gzip'], globalDecompression: false});
    await serveMetrics(app, services, realtime);
    await serveWebApp(app, settings);
    serveApi(app, services, {
      ...healthRoutes(services),
      ...presenceRoutes(services),
      ...siteRoutes(services, realtime.scene),
      ...mapRoute(services, realtime.scene),
      ...groupRoutes(services),
      ...logRoutes(services),
      ...walletRoutes(services),
      ...signInRoutes(services),
      ...profileRoutes(services),
      ...placeRoutes(services),
      ...(await storeRoutes(services)),
    });
    startUpkeep(services);
    await app.listen({host: settings.host, port: settings.port, backlog: 4096});
  } catch (error) {
    await services.close();
    throw error;
  }

  const {port} = app.server.address() as AddressInfo;
  return {
    url: `${settings.tls ? 'https' : 'http'}://127.0.0.1:${port}`,
    services,
    async close() {
      await drain(app);
      await services.close();
    },
  };
}
