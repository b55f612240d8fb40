import {isPossiblePhoneNumber} from 'libphonenumber-js';
import {
  type CountryCode,
  type PhoneNumber,
  getExampleNumber,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/mobile';
import examples from 'libphonenumber-js/mobile/examples';
import {domainToASCII} from 'node:url';
import * as z from 'zod';

export interface Contact {
  kind: 'email' | 'phone';
  /** A lower-case e-mail address or an E.164 number: one spelling for each account. */
  address: string;
  /** Too short for a mobile. It can name an account, but not open one. */
  short?: true;
}

/** RFC 5322's dot-atom at a public domain. Zod's own pattern refuses "r&d@" and "a=b@". */
const email = z.email({
  pattern:
    /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([a-z\d][a-z\d-]*\.)+[a-z][a-z\d-]+$/,
});

/** What was dialled before a Mexican mobile's ten digits until 2019, and is still in address books. */
const OLD_MEXICAN_PREFIX = /^\+52(?:1|01|04[45])/;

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

/**
 * Many countries have a shorter kind of number, for which a mobile that lacks a digit would pass.
 * Length decides where the library does not know the number, as its range may just be new.
 */
function isWholeMobile(phone: PhoneNumber): boolean {
  if (phone.isValid()) return true;
  // In "1 208 555 014" the calling code has been taken for the area code's first digit.
  if (!phone.isPossible() || phone.number.startsWith('+11')) return false;
  const [country] = phone.getPossibleCountries();
  const usual = country && getExampleNumber(country, examples);
  return phone.nationalNumber.length >= (usual?.nationalNumber.length ?? 0);
}

function parsePhone(text: string, region: CountryCode): Contact | null {
  const bare = text.replace(/^tel:\s*/i, '').replace(/^\(\+/, '+(');
  const typed = parsePhoneNumberFromString(bare, {defaultCountry: region, extract: false});
  if (!typed || typed.ext) return null;
  const phone = parsePhoneNumberFromString(typed.number.replace(OLD_MEXICAN_PREFIX, '+52'));
  if (phone && isWholeMobile(phone)) return {kind: 'phone', address: phone.number};
  const address = typed.number;
  return isPossiblePhoneNumber(address) ? {kind: 'phone', address, short: true} : null;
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
