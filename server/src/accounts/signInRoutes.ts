import {ApiError} from '../http/apiError';
import {clientFinder} from '../http/client';
import type {Handlers} from '../http/handlers';
import type {Services} from '../services';
import {localCodes, sentCodes} from './codes';
import {type Contact, parseContact} from './contact';
import {endSession, startSession} from './sessions';
import {userView} from './userView';

export function signInRoutes(
  services: Services,
): Handlers<'requestCode' | 'verifyCode' | 'signOut'> {
  const {settings, live} = services;
  const codes = settings.mode === 'local' ? localCodes : sentCodes(services);
  const {addressOf} = clientFinder(settings);

  function contactOf(typed: string): Contact {
    const contact = parseContact(typed, settings.phoneRegion);
    if (contact) return contact;
    const message = 'Enter an e-mail address, or a phone number with its area code.';
    throw new ApiError(400, 'invalid_contact', message);
  }

  return {
    requestCode: ({body, exchange}) => codes.send(contactOf(body.contact), addressOf(exchange)),

    async verifyCode({body, exchange}) {
      const contact = contactOf(body.contact);
      const code = body.code.normalize('NFKC').replace(/[\s-]/g, '');
      const useUp = await codes.check(contact, code, addressOf(exchange));
      const {token, user} = await live.change(async draft => {
        await useUp(draft);
        return startSession(draft, contact.address);
      });
      return {token, user: userView(user)};
    },

    signOut: ({userId, sessionId}) =>
      live.change(draft => endSession(draft, {id: sessionId, userId})),
  };
}
