import {ApiError} from '../http/apiError';
import type {Handlers} from '../http/handlers';
import type {Context} from '../rooms/context';
import {localCodes, sentCodes} from './codes';
import {type Contact, parseContact} from './contact';
import {accountOf} from './findAccount';
import {endSessions, startSession} from './sessions';
import {userView} from './userView';

export function signInRoutes(context: Context): Handlers<'requestCode' | 'verifyCode' | 'signOut'> {
  const {settings, storage, transact} = context;
  const codes = settings.mode === 'local' ? localCodes : sentCodes(context);

  async function contactOf(typed: string): Promise<Contact> {
    const contact = parseContact(typed, settings.phoneRegion);
    if (contact && (!contact.short || (await accountOf(storage.reader, contact.address))))
      return contact;
    const message = 'Enter an e-mail address, or a phone number with its area code.';
    throw new ApiError(400, 'invalid_contact', message);
  }

  return {
    requestCode: async ({body, exchange}) => codes.send(await contactOf(body.contact), exchange),

    async verifyCode({body, exchange}) {
      const contact = await contactOf(body.contact);
      const code = body.code.normalize('NFKC').replace(/[\s-]/g, '');
      const useUp = await codes.check(contact, code, exchange);
      const {token, user} = await transact(async change => {
        await useUp(change.tx);
        return startSession(change, contact.address);
      });
      return {token, user: userView(user)};
    },

    async signOut({userId, sessionId}) {
      await transact(change => endSessions(change, userId, id => id === sessionId));
    },
  };
}
