import type {User} from '@jobsite/core/protocol';

import type {Db} from '../db/storage';
import type {UserRow} from '../db/tables';
import {unauthorized} from '../http/apiError';
import {iso} from '../http/paging';
import {photoUrlOf} from '../rooms/views';

/** For its own holder only, since it has the contact. */
export function userView(user: UserRow): User {
  const {id, contact, displayName, trade, createdAt} = user;
  return {id, contact, displayName, trade, photoUrl: photoUrlOf(user), createdAt: iso(createdAt)};
}

export async function readUser(db: Db, userId: string): Promise<User> {
  const user = db.selectFrom('users').selectAll().where('id', '=', userId);
  return userView(await user.executeTakeFirstOrThrow(unauthorized));
}
