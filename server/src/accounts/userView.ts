import type {User} from '@jobsite/core/protocol';

import type {UserRow} from '../db/tables';
import {iso} from '../http/paging';

export const photoUrlOf = ({photoId}: Pick<UserRow, 'photoId'>): string | null =>
  photoId && `/photos/${photoId}`;

export function userView(user: UserRow): User {
  const {id, contact, displayName, trade, createdAt} = user;
  return {id, contact, displayName, trade, photoUrl: photoUrlOf(user), createdAt: iso(createdAt)};
}
