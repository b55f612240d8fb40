import type {User} from '@jobsite/core/protocol';

import {notFound, unauthorized} from '../http/apiError';
import {callerIn} from '../http/authenticate';
import type {Handlers} from '../http/handlers';
import {iso} from '../http/paging';
import {erasePerson} from '../presence/erasePerson';
import {eraseHistory} from '../presence/history';
import type {Services} from '../services';
import {forgetCode} from './codes';
import {saveDevice} from './devices';
import {replacePhoto, toProfilePhoto} from './photos';
import {revokeSessions} from './sessions';
import {userView} from './userView';

export function profileRoutes(
  services: Services,
): Handlers<
  'getMe' | 'updateMe' | 'deleteMe' | 'setPhoto' | 'removePhoto' | 'getPhoto' | 'registerDevice'
> {
  const {live, storage} = services;
  const savePhoto = (userId: string, jpeg: Buffer | null): Promise<User> =>
    live.change(draft => userView(replacePhoto(draft, callerIn(draft, userId), jpeg)));

  return {
    getMe({userId}) {
      const user = live.state.users.get(userId);
      if (!user) throw unauthorized();
      return userView(user);
    },

    updateMe: ({userId, body}) =>
      live.change(draft => {
        const user = {...callerIn(draft, userId), ...body};
        return userView(draft.put('users', {...user, trade: user.trade || null}));
      }),

    async deleteMe({userId}) {
      await live.change(draft => {
        const user = replacePhoto(draft, callerIn(draft, userId), null);
        forgetCode(draft, user.contact);
        revokeSessions(draft, userId);
        erasePerson(draft, userId);
      });
      await eraseHistory(services, userId);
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
      const device = await live.change(draft => saveDevice(draft, {userId, sessionId}, body));
      const {id, platform, pttToken, pushToken, lastSeenAt} = device;
      return {id, userId, platform, pttToken, pushToken, lastSeenAt: iso(lastSeenAt)};
    },
  };
}
