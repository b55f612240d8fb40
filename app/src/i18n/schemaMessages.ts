import {type MessageDescriptor, i18n} from '@lingui/core';
import {msg} from '@lingui/core/macro';

import {LIMITS, RADIUS_RANGE_M} from '@jobsite/core/protocol';

import {translatorFor} from '.';

type Range = {min: number; max: number};
const mainRadius = ({min, max}: Range): MessageDescriptor =>
  msg`A Main Site allows ${min} to ${max} m`;
const offRadius = ({min, max}: Range): MessageDescriptor =>
  msg`An Off Site allows ${min} to ${max} m`;

/** What core's schemas say of a field that a user fills in, word for word. */
const SCHEMA_MESSAGES = [
  msg`Enter a phone number or e-mail`,
  msg`Enter your name`,
  msg`Name the site`,
  msg`Name the group`,
  msg`Pick a colour`,
  msg`Choose its Main Site`,
  msg`Enter a whole number`,
  msg`Move 1 token or more`,
  msg`Use one line of plain text`,
  mainRadius(RADIUS_RANGE_M.main),
  offRadius(RADIUS_RANGE_M.off),
  ...Object.values(LIMITS).map(limit => msg`Use at most ${limit} characters`),
];

/** A schema's message in the user's language, or undefined for any other text. */
export function translateSchemaMessage(message: string): string | undefined {
  const english = translatorFor('en');
  const known = SCHEMA_MESSAGES.find(candidate => english._(candidate) === message);
  return known && i18n._(known);
}
