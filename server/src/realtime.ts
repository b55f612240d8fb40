import {iso} from './http/paging';
import {PingInbox} from './presence/reports';
import {Air} from './radio/air';
import {Floor} from './radio/floor';
import {wakeHook} from './radio/wakeHook';
import {startPersonalFeed} from './roster/personalFeed';
import {startPositionFeed} from './roster/positionFeed';
import {RosterFeed} from './roster/rosterFeed';
import {Watchers} from './roster/watchers';
import type {Services} from './services';
import type {Scene} from './sites/views';
import {ConnectionRegistry} from './socket/connectionRegistry';
import {type Gateway, openGateway} from './socket/gateway';

export interface Realtime {
  gateway: Gateway;
  scene(): Scene;
  socketCount(): number;
  /** Ends and logs the calls, then closes every socket. */
  close(): Promise<void>;
}

/** Everything that happens on sockets: the radio, the map's feeds and incoming pings. */
export function startRealtime(services: Services): Realtime {
  const {live, clock} = services;
  const registry = new ConnectionRegistry(services);
  const scene = (): Scene => ({
    state: live.state,
    now: clock.now(),
    isConnected: userId => registry.isConnected(userId),
  });

  const air = new Air(services, registry);
  const wake = wakeHook(services);
  const floor = new Floor(services, registry, {
    reachedCount: callId => air.reachedCount(callId),
    onGranted: (transmissionId, {speaker: {siteId}, speakerName, recipients}) =>
      wake({
        transmissionId,
        siteId,
        siteName: live.state.sites.get(siteId)!.name,
        speakerName,
        recipientIds: recipients.map(row => row.userId),
      }),
  });

  // Listeners run in the order added: `hello`, then the standing, then what was missed.
  registry.on('opened', (connection, heard) => {
    const {userId} = connection;
    connection.send({
      type: 'hello',
      userId,
      now: iso(clock.now()),
      heard: heard ?? air.cursorOf(connection),
    });
  });
  startPersonalFeed(services, registry);
  registry.on('opened', (connection, heard) =>
    air.catchUp(connection, heard ?? air.cursorOf(connection)),
  );

  const watchers = new Watchers(services, registry);
  new RosterFeed(services, registry, watchers, scene);
  startPositionFeed(services, watchers);

  const pings = new PingInbox(services);
  const gateway = openGateway(services, registry, {floor, watchers, pings});
  return {
    gateway,
    scene,
    socketCount: () => registry.connections().length,
    async close() {
      await floor.close();
      gateway.close();
      pings.flush();
    },
  };
}
