import type {CountryCode} from 'libphonenumber-js';

import type {Db} from '../db/storage';
import {OperatorError} from '../operatorError';
import {parseContact} from './contact';

export async function accountOf(db: Db, address: string): Promise<string | undefined> {
  const user = db.selectFrom('users').select('id').where('contact', '=', address);
  return (await user.executeTakeFirst())?.id;
}

/** The id of the account that an operator names by its contact, however typed. */
export async function findAccount(db: Db, typed: string, region: CountryCode): Promise<string> {
  const contact = parseContact(typed, region);
  if (!contact) throw new OperatorError(`"${typed}" is not a phone number or an e-mail address.`);
  const id = await accountOf(db, contact.address);
  if (!id) throw new OperatorError(`No account has ${contact.address}. They must sign in first.`);
  return id;
}
