import type {User} from '@jobsite/core/protocol';

import {iso} from '../http/paging';
import type {UserRow} from '../storage/tables';

export const photoUrlOf = ({photoId}: Pick<UserRow, 'photoId'>): string | null =>
  photoId && `/photos/${photoId}`;

export function userView(user: UserRow): User {
  const {id, displayName, trade, createdAt} = user;
  return {id, displayName, trade, photoUrl: photoUrlOf(user), createdAt: iso(createdAt)};
}
