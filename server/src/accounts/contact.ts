import {type CountryCode, parsePhoneNumberFromString} from 'libphonenumber-js';
import {domainToASCII} from 'node:url';
import * as z from 'zod';

export interface Contact {
  kind: 'email' | 'phone';
  /** A lower-case e-mail address or an E.164 number: one spelling for each account. */
  address: string;
}

const email = z.email();

function parseEmail(text: string): Contact | null {
  const bare = (/<([^<>]*)>$/.exec(text)?.[1] ?? text)
    .toLowerCase()
    .replace(/^mailto:|[.,;]$/g, '')
    // Phone keyboards add a space after a full stop or a suggested word.
    .replace(/\s*([@.])\s*/g, '$1')
    .replaceAll('’', "'");
  const [, name, domain] = /^([^@]+)@([\p{L}\p{N}.-]+)$/u.exec(bare) ?? [];
  const address = `${name}@${domainToASCII(domain ?? '')}`;
  return email.safeParse(address).success ? {kind: 'email', address} : null;
}

function parsePhone(text: string, region: CountryCode): Contact | null {
  const bare = text.replace(/^tel:\s*/i, '').replace(/^\(\+/, '+(');
  const phone = parsePhoneNumberFromString(bare, {defaultCountry: region, extract: false});
  return phone?.isPossible() && !phone.ext ? {kind: 'phone', address: phone.number} : null;
}

/** `region` is the country of a number typed without its calling code. */
export function parseContact(typed: string, region: CountryCode): Contact | null {
  // A number copied from a phone's address book comes wrapped in invisible direction marks.
  const text = typed
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim();
  return text.includes('@') ? parseEmail(text) : parsePhone(text, region);
}
