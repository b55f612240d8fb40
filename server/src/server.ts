import type {Clock} from '@jobsite/core/radio';

import {profileRoutes} from './accounts/profileRoutes';
import {signInRoutes} from './accounts/signInRoutes';
import {socketSignIn} from './accounts/socketSignIn';
import {groupRoutes} from './groups/routes';
import {serveApi} from './http/api';
import {type App, createApp, onAnswered} from './http/app';
import {drain} from './http/drain';
import {healthRoutes} from './http/healthRoutes';
import {checkOrigin} from './http/originGuard';
import {iso} from './http/paging';
import {addSecurityHeaders, serveWebApp} from './http/webApp';
import {type Location, startLocation} from './location';
import {createLogger} from './logger';
import {personChanger} from './membership/applyRules';
import {crewRoutes} from './membership/crewRoutes';
import {enforceDeadlines} from './membership/deadlines';
import {membershipRoutes} from './membership/routes';
import {serveMetrics} from './metrics';
import {nodeClock} from './nodeClient';
import {openServices} from './openServices';
import {placeRoutes} from './places/routes';
import {planRoutes} from './plans/routes';
import {type Radio, startRadio} from './radio';
import {type Context, openContext} from './rooms/context';
import {startFeeds} from './rooms/feeds';
import type {Settings} from './settings';
import {siteRoutes} from './sites/routes';
import {type Gateway, openGateway} from './socket/gateway';
import {walletRoutes} from './tokens/routes';
import {storeRoutes} from './tokens/stores/routes';

/** Longer than the minute for which load balancers keep an idle connection. */
const IDLE_SECONDS = 72;

export interface RunningServer {
  url: string;
  services: Context;
  /** Finishes the requests in hand, logs the calls on the air, and closes the store. */
  close(): Promise<void>;
}

function openSockets(context: Context, radio: Radio, location: Location): Gateway {
  const {registry, clock} = context;
  // Listeners run in the order added: `hello`, then the standing, then what was missed.
  registry.on('opened', (connection, heard) => {
    const {userId} = connection;
    connection.send({
      type: 'hello',
      userId,
      now: iso(clock.now()),
      heard: heard ?? radio.cursorOf(connection),
    });
  });
  const feeds = startFeeds(context);
  return openGateway(context, registry, socketSignIn(context), {
    ...radio.handlers,
    heartbeat: (connection, heartbeat) => connection.onHeartbeat(heartbeat, iso(clock.now())),
    watch: (connection, {siteId}) => feeds.watch(connection, siteId),
    ping(connection, ping) {
      feeds.onPhoneActive(connection);
      return location.onPing(connection, ping);
    },
  });
}

async function wire(context: Context): Promise<{app: App; gateway: Gateway; radio: Radio}> {
  const {settings, log} = context;
  const changePerson = personChanger(context);
  const [radio, location] = [startRadio(context), startLocation(context, changePerson)];
  const gateway = openSockets(context, radio, location);
  enforceDeadlines(context, changePerson);

  const app = createApp(log);
  onAnswered(app, ({ms, ...request}) => log.info({...request, ms: Math.round(ms)}, 'request'));
  await serveMetrics(app, context, radio);
  addSecurityHeaders(app, settings);
  app.use(({req}, next) => {
    checkOrigin(settings, req.raw.headers);
    return next();
  });
  app.get('/socket', gateway.upgrade);
  serveApi(app, context, {
    ...healthRoutes(context),
    ...signInRoutes(context),
    ...profileRoutes(context),
    ...siteRoutes(context),
    ...membershipRoutes(context, changePerson),
    ...crewRoutes(context),
    ...location.routes,
    ...groupRoutes(context),
    ...planRoutes(context),
    ...radio.routes,
    ...walletRoutes(context),
    ...(await storeRoutes(context)),
    ...placeRoutes(context),
  });
  serveWebApp(app, context);
  return {app, gateway, radio};
}

export async function startServer(
  settings: Settings,
  clock: Clock = nodeClock,
): Promise<RunningServer> {
  const services = await openServices(settings, createLogger(settings), clock);
  try {
    const context = await openContext(services);
    const {app, gateway, radio} = await wire(context);
    const server = Bun.serve({
      hostname: settings.host,
      port: settings.port,
      tls: settings.tls ?? undefined,
      idleTimeout: IDLE_SECONDS,
      fetch: app.fetch,
      websocket: gateway.sockets,
    });
    services.log.info(`Server listening at ${server.url.origin}`);
    return {
      url: `${server.protocol}://127.0.0.1:${server.port}`,
      services: context,
      async close() {
        await Promise.all([drain(server), radio.close().then(gateway.close)]);
        await services.close();
      },
    };
  } catch (error) {
    await services.close();
    throw error;
  }
}
