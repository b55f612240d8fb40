import type {Clock} from '@jobsite/core/radio';

import {profileRoutes} from './accounts/profileRoutes';
import {signInRoutes} from './accounts/signInRoutes';
import {groupRoutes} from './groups/routes';
import {serveApi} from './http/api';
import {type App, createApp, onAnswered} from './http/app';
import {drain} from './http/drain';
import {healthRoutes} from './http/healthRoutes';
import {checkOrigin} from './http/originGuard';
import {addSecurityHeaders, serveWebApp} from './http/webApp';
import {createLogger} from './logger';
import {serveMetrics} from './metrics';
import {nodeClock} from './nodeClient';
import {openServices} from './openServices';
import {placeRoutes} from './places/routes';
import {presenceRoutes} from './presence/routes';
import {logRoutes} from './radio/log';
import {type Realtime, startRealtime} from './realtime';
import {mapRoute} from './roster/mapRoute';
import type {Services} from './services';
import type {Settings} from './settings';
import {siteRoutes} from './sites/routes';
import {walletRoutes} from './tokens/routes';
import {storeRoutes} from './tokens/stores/routes';
import {startUpkeep} from './upkeep';

/** Longer than the minute for which load balancers keep an idle connection. */
const IDLE_SECONDS = 72;

export interface RunningServer {
  url: string;
  services: Services;
  /** Finishes the requests in hand, logs the calls on the air, and closes the store. */
  close(): Promise<void>;
}

async function buildApp(services: Services, realtime: Realtime): Promise<App> {
  const {settings, log} = services;
  const app = createApp(log);
  onAnswered(app, ({ms, ...request}) => log.info({...request, ms: Math.round(ms)}, 'request'));
  await serveMetrics(app, services, realtime);
  addSecurityHeaders(app, settings);
  app.use(({req}, next) => {
    checkOrigin(settings, req.raw.headers);
    return next();
  });
  app.get('/socket', realtime.gateway.upgrade);
  serveApi(app, services, {
    ...healthRoutes(services),
    ...presenceRoutes(services),
    ...siteRoutes(services, realtime.scene),
    ...mapRoute(realtime.scene),
    ...groupRoutes(services),
    ...logRoutes(services),
    ...walletRoutes(services),
    ...signInRoutes(services),
    ...profileRoutes(services),
    ...placeRoutes(services),
    ...(await storeRoutes(services)),
  });
  serveWebApp(app, services);
  return app;
}

export async function startServer(
  settings: Settings,
  clock: Clock = nodeClock,
): Promise<RunningServer> {
  const services = await openServices(settings, createLogger(settings), clock);
  try {
    const realtime = startRealtime(services);
    const app = await buildApp(services, realtime);
    startUpkeep(services);
    const server = Bun.serve({
      hostname: settings.host,
      port: settings.port,
      tls: settings.tls ?? undefined,
      idleTimeout: IDLE_SECONDS,
      fetch: app.fetch,
      websocket: realtime.gateway.sockets,
    });
    services.log.info(`Server listening at ${server.url.origin}`);
    return {
      url: `${server.protocol}://127.0.0.1:${server.port}`,
      services,
      async close() {
        await Promise.all([drain(server), realtime.close()]);
        await services.close();
      },
    };
  } catch (error) {
    await services.close();
    throw error;
  }
}
