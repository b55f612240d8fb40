import {SECOND_MS} from '@jobsite/core/protocol';

import {type Settings, isLoopback} from '../settings';
import {postSigned} from '../webhooks/signedHook';
import type {CodeMessage} from './codeMessage';
import type {Contact} from './contact';

export type Courier = (to: string, code: string, words: CodeMessage) => Promise<unknown>;

/** The app gives up after 10 s, and nodemailer's own limits are minutes. */
const SMTP_TIMEOUT_MS = 8 * SECOND_MS;

function mailCourier(url: string, from: string): Courier {
  // Loaded at start, but only by a server that sends mail.
  const transport = import('nodemailer').then(({createTransport}) =>
    createTransport({
      url,
      // Otherwise, whoever hides the offer of STARTTLS is sent the password and the codes.
      requireTLS: !isLoopback(new URL(url).hostname),
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    }),
  );
  return async (to, _code, words) => (await transport).sendMail({from, to, ...words});
}

/** The operator's way to reach each kind of contact, or null where they have set none. */
export function couriersOf({
  smtpUrl,
  mailFrom,
  smsHook,
}: Settings): Record<Contact['kind'], Courier | null> {
  return {
    email: smtpUrl ? mailCourier(smtpUrl, mailFrom) : null,
    phone: smsHook && ((to, code, {text}) => postSigned(smsHook, {type: 'sms', to, code, text})),
  };
}
