import type {User} from '@jobsite/core/protocol';

import {notFound} from '../http/apiError';
import type {Handlers} from '../http/handlers';
import {iso} from '../http/paging';
import {eraseHistory} from '../location/history';
import type {Context} from '../rooms/context';
import {deleteAccount} from './deleteAccount';
import {saveDevice} from './devices';
import {toProfilePhoto} from './photos';
import {replacePhoto, updateProfile} from './profile';
import {readUser, userView} from './userView';

export function profileRoutes(
  context: Context,
): Handlers<
  'getMe' | 'updateMe' | 'deleteMe' | 'setPhoto' | 'removePhoto' | 'getPhoto' | 'registerDevice'
> {
  const {transact, storage} = context;
  const savePhoto = async (userId: string, jpeg: Buffer | null): Promise<User> =>
    userView(await transact(change => replacePhoto(change, userId, jpeg)));

  return {
    getMe: ({userId}) => readUser(storage.reader, userId),

    updateMe: async ({userId, body}) =>
      userView(await transact(change => updateProfile(change, userId, body))),

    async deleteMe({userId}) {
      await transact(change => deleteAccount(change, userId));
      await eraseHistory(context, userId);
    },

    setPhoto: async ({userId, body}) =>
      savePhoto(userId, await toProfilePhoto(Buffer.from(body.base64, 'base64'))),

    removePhoto: ({userId}) => savePhoto(userId, null),

    async getPhoto({id, exchange}) {
      const photo = await storage.reader
        .selectFrom('photos')
        .select('jpeg')
        .where('id', '=', id)
        .executeTakeFirst();
      if (!photo) throw notFound('photo');
      // Private, so that no shared cache outlives the photo's deletion.
      exchange.header('Cache-Control', 'private, max-age=31536000, immutable');
      return exchange.body(Buffer.from(photo.jpeg), 200, {'Content-Type': 'image/jpeg'});
    },

    async registerDevice({userId, sessionId, body}) {
      const device = await transact(change => saveDevice(change, {userId, sessionId}, body));
      const {id, platform, pttToken, pushToken, lastSeenAt} = device;
      return {id, userId, platform, pttToken, pushToken, lastSeenAt: iso(lastSeenAt)};
    },
  };
}
