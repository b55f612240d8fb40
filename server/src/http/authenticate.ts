import {createHash} from 'node:crypto';

import {batched} from '../batched';
import type {Db} from '../db/storage';
import {unauthorized} from './apiError';
import type {Caller} from './handlers';

/** Tokens are long and random, so a fast hash is enough to make a stolen store useless. */
export const sessionIdOf = (token: string): string =>
  createHash('sha256').update(token).digest('base64url');

export const bearerToken = (header: string | undefined): string | undefined =>
  header?.match(/^Bearer +(\S+)$/i)?.[1];

const SESSIONS_PER_READ = 200;

/** Resolves to the token's holder, with the revision of their account at which it was good. */
type Authenticate = (token: string | undefined) => Promise<Caller & {revision: number}>;

export function authenticator(db: Db): Authenticate {
  const read = batched(SESSIONS_PER_READ, async (sessionIds: string[]) => {
    const rows = await db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select(['userId', 'sessions.id as sessionId', 'revision'])
      .where('sessions.id', 'in', sessionIds)
      .execute();
    const callers = new Map(rows.map(row => [row.sessionId, row]));
    return sessionIds.map(id => callers.get(id));
  });
  return async (token = '') => (await read(sessionIdOf(token))) ?? Promise.reject(unauthorized());
}
