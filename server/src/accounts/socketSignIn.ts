import {CLOSE} from '@jobsite/core/protocol';

import {DatabaseAway} from '../db/faults';
import {authenticator, sessionIdOf} from '../http/authenticate';
import type {Caller} from '../http/handlers';
import type {Context} from '../rooms/context';
import type {SocketSignIn} from '../socket/gateway';

export function socketSignIn({storage, users}: Context): SocketSignIn {
  const authenticate = authenticator(storage.reader);
  users.events.on('SessionsChanged', ({connections, sessionIds}) => {
    for (const connection of connections) {
      if (!sessionIds.includes(connection.sessionId))
        connection.close(CLOSE.signedOut, 'Signed out');
    }
  });

  /** On one bar of signal, phones drop and return while the database is away too. */
  function recentCaller(token: string, error: unknown): Caller & {revision: number} {
    const sessionId = sessionIdOf(token);
    const user =
      error instanceof DatabaseAway &&
      users.all().find(each => each.sessionIds.includes(sessionId));
    if (!user) throw error;
    return {userId: user.id, sessionId, revision: 0};
  }

  return {
    async admit(token = '') {
      const caller = await authenticate(token).catch(error => recentCaller(token, error));
      const user = await users.open(caller.userId);
      await user.follower.catchUpTo(caller.revision);
      await user.entered;
      return caller;
    },
    isSignedIn: ({userId, sessionId}) => users.get(userId)!.sessionIds.includes(sessionId),
  };
}
