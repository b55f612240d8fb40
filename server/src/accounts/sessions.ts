import {randomBytes, randomUUID} from 'node:crypto';

import {LIMITS} from '@jobsite/core/protocol';
import {chooseShift} from '@jobsite/core/rules';

import type {SessionRow, UserRow} from '../db/tables';
import {sessionIdOf} from '../http/authenticate';
import type {Draft} from '../live/draft';
import {applyRule} from '../presence/people';

/** The token stops working, its sockets close, and its device is no longer woken. */
export function endSession(draft: Draft, {id, userId}: Pick<SessionRow, 'id' | 'userId'>): void {
  draft.remove('sessions', id);
  draft.write(db => db.deleteFrom('devices').where(row => row.and({userId, sessionId: id})));
  // With no phone left to end it, the shift would show the last position for 16 hours.
  if (draft.state.sessionsOfUser.get(userId).length === 0) {
    applyRule(draft, userId, (person, world) => chooseShift(person, {onShift: false}, world));
  }
}

/** Signs a user out everywhere, and returns how many sessions that was. */
export function revokeSessions(draft: Draft, userId: string): number {
  const sessions = draft.state.sessionsOfUser.get(userId);
  for (const session of sessions) endSession(draft, session);
  return sessions.length;
}

/** Signs in a contact who has proved it, making their account the first time. */
export function startSession(draft: Draft, contact: string): {token: string; user: UserRow} {
  const user =
    draft.state.userByContact.get(contact) ??
    draft.put('users', {
      id: randomUUID(),
      contact,
      displayName: '',
      trade: null,
      photoId: null,
      pool: 0,
      createdAt: draft.now,
    });
  const earlier = draft.state.sessionsOfUser.get(user.id).sort((a, b) => a.createdAt - b.createdAt);
  for (const oldest of earlier.slice(0, 1 - LIMITS.devicesPerUser)) endSession(draft, oldest);

  const token = randomBytes(32).toString('base64url');
  draft.put('sessions', {id: sessionIdOf(token), userId: user.id, createdAt: draft.now});
  return {token, user};
}
