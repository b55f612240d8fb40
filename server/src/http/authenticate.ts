import {createHash} from 'node:crypto';

import type {UserRow} from '../db/tables';
import type {Draft} from '../live/draft';
import type {State} from '../live/state';
import {unauthorized} from './apiError';
import type {Caller} from './handlers';

/** Tokens are long and random, so a fast hash is enough to make a stolen store useless. */
export const sessionIdOf = (token: string): string =>
  createHash('sha256').update(token).digest('base64url');

export const bearerToken = (header: string | undefined): string | undefined =>
  header?.match(/^Bearer +(\S+)$/i)?.[1];

export function authenticate(state: State, token: string | undefined): Caller {
  const session = token && state.sessions.get(sessionIdOf(token));
  if (!session) throw unauthorized();
  return {userId: session.userId, sessionId: session.id};
}

/** The caller's row inside a change. The account may have been deleted while the change queued. */
export function callerIn(draft: Draft, userId: string): UserRow {
  const user = draft.state.users.get(userId);
  if (!user) throw unauthorized();
  return user;
}
