import {MINUTE_MS, type Ping} from '@jobsite/core/protocol';
import type {Report} from '@jobsite/core/rules';

import type {Handlers} from '../http/handlers';
import type {ChangePerson} from '../membership/applyRules';
import type {Context} from '../rooms/context';
import type {OnlineUser} from '../rooms/onlineUsers';
import type {SocketHandlers} from '../socket/inbound';
import {FixIntake} from './fixIntake';
import {FixQueue} from './fixQueue';
import {expireHistory} from './history';
import {wakeRingsFor} from './wakeRings';

export interface Location {
  routes: Handlers<'sendPings' | 'getWakeRings'>;
  onPing: SocketHandlers['ping'];
}

function reportOf(pings: Ping[], background = false): Report {
  const fixes = pings.map(({lat, lng, accuracyM, at, offShift}) => ({
    lat,
    lng,
    accuracyM,
    at: Date.parse(at),
    offShift,
  }));
  return {fixes, background};
}

export function startLocation(context: Context, changePerson: ChangePerson): Location {
  const {readAccount, fences, users, log, every, onClose} = context;
  const intake = new FixIntake(context, changePerson);
  const queue = new FixQueue<OnlineUser>((user, report) => {
    try {
      intake.fromSocket(user, report);
    } catch (err) {
      log.error({err}, 'a fix failed');
    }
  });
  every(MINUTE_MS, 'expired history', () => expireHistory(context));
  onClose(() =>
    intake.writer.flush().catch((err: unknown) => log.warn({err}, 'fixes were not stored')),
  );

  return {
    routes: {
      sendPings: ({userId, body}) =>
        intake.fromRequest(userId, reportOf(body.pings, body.background)),
      getWakeRings: async ({userId, body}) =>
        wakeRingsFor(fences, (await readAccount(userId)).person, body),
    },
    onPing: (connection, ping) =>
      queue.add(users.of(connection), reportOf([ping], ping.background)),
  };
}
