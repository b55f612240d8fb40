import {createHash} from 'node:crypto';

import type {Db} from '../db/storage';
import {unauthorized} from './apiError';
import type {Caller} from './handlers';

/** Tokens are long and random, so a fast hash is enough to make a stolen store useless. */
export const sessionIdOf = (token: string): string =>
  createHash('sha256').update(token).digest('base64url');

export const bearerToken = (header: string | undefined): string | undefined =>
  header?.match(/^Bearer +(\S+)$/i)?.[1];

/** The token's holder, with the revision of their account at which it was good. */
export async function authenticate(db: Db, token = ''): Promise<Caller & {revision: number}> {
  const caller = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['userId', 'sessions.id as sessionId', 'revision'])
    .where('sessions.id', '=', sessionIdOf(token))
    .executeTakeFirst();
  if (!caller) throw unauthorized();
  return caller;
}
