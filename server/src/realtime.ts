import {wakeHook} from './hooks/wakeHook';
import {iso} from './http/paging';
import {PingInbox} from './presence/reports';
import {Air} from './radio/air';
import {Floor} from './radio/floor';
import {startPersonalFeed} from './roster/personalFeed';
import {startPositionFeed} from './roster/positionFeed';
import {RosterFeed} from './roster/rosterFeed';
import {Watchers} from './roster/watchers';
import type {Services} from './services';
import type {Scene} from './sites/views';
import {type Gateway, openGateway} from './socket/gateway';
import {Switchboard} from './socket/switchboard';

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
  const switchboard = new Switchboard(services);
  const scene = (): Scene => ({
    state: live.state,
    now: clock.now(),
    isConnected: userId => switchboard.isConnected(userId),
  });

  const air = new Air(services, switchboard);
  const wake = wakeHook(services);
  const floor = new Floor(services, switchboard, {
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
  switchboard.on('opened', (connection, heard) => {
    const {userId} = connection;
    connection.send({
      type: 'hello',
      userId,
      now: iso(clock.now()),
      heard: heard ?? air.cursorOf(connection),
    });
  });
  startPersonalFeed(services, switchboard);
  switchboard.on('opened', (connection, heard) =>
    air.catchUp(connection, heard ?? air.cursorOf(connection)),
  );

  const watchers = new Watchers(services, switchboard);
  new RosterFeed(services, switchboard, watchers, scene);
  startPositionFeed(services, watchers);

  const pings = new PingInbox(services);
  const gateway = openGateway(services, switchboard, {floor, watchers, pings});
  return {
    gateway,
    scene,
    socketCount: () => switchboard.connections().length,
    async close() {
      await floor.close();
      gateway.close();
      pings.flush();
    },
  };
}
