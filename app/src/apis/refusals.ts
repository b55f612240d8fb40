import {type MessageDescriptor, i18n} from '@lingui/core';
import {msg, plural, t} from '@lingui/core/macro';

import {translateSchemaMessage} from 'src/i18n/schemaMessages';

const BY_CODE: Record<string, MessageDescriptor> = {
  unauthorized: msg`Sign in again.`,
  not_found: msg`That is no longer there.`,
  too_large: msg`That is too large to send.`,
  unavailable: msg`The server is not available. Try again shortly.`,
  internal: msg`Something went wrong on the server. Try again.`,
  other_origin: msg`Local mode answers only its own address and pages.`,

  invalid_contact: msg`Enter an e-mail address, or a phone number with its area code.`,
  contact_unsupported: msg`This server cannot send a code that way. Use a phone number instead of an e-mail, or the other way round.`,
  country_not_served: msg`Codes cannot be texted to that country. Use your e-mail instead.`,
  texts_used_up: msg`No more codes can be texted today. Use your e-mail instead.`,
  code_not_sent: msg`The code could not be sent. If you already have one, it still works.`,
  wrong_code: msg`Code not accepted`,
  code_expired: msg`That code has expired. Ask for a new one.`,
  too_many_tries: msg`Too many wrong tries. Ask for a new code.`,
  not_an_image: msg`Choose a JPEG, PNG or WebP photo.`,

  foreman_only: msg`Only the site's foreman can do that.`,
  owner_only: msg`Only the site's owner can do that.`,
  own_site: msg`This is your own site. Archive it instead.`,
  site_blocked: msg`You blocked that site. Unblock it in Settings first.`,
  site_archived: msg`That site is archived.`,
  bad_parent: msg`An Off Site's parent must be a Main Site.`,
  fixed_field: msg`A site's type and Main Site cannot be changed.`,
  too_many_sites: msg`You have too many sites. Archive one first.`,
  too_many_groups: msg`This site has too many groups. Delete one first.`,

  not_a_plan: msg`Choose a PDF, PNG, JPEG or WebP file.`,
  plan_damaged: msg`That file is damaged or cut short. Export it again.`,
  plan_locked: msg`That PDF has a password. Save a copy without one.`,
  no_such_page: msg`The PDF has no such page.`,
  plan_too_heavy: msg`That drawing is too detailed to show. Export the one sheet as a PNG or JPEG.`,
  plan_changed: msg`Another foreman has changed the plan.`,
  too_many_spots: msg`A job can have 100 spots at most.`,

  not_enough_tokens: msg`There are not that many tokens to move.`,
  move_id_used: msg`That move was already made.`,
  invalid_receipt: msg`The store did not confirm this purchase.`,
  purchase_pending: msg`Tokens are added once the payment clears.`,
  refunded: msg`This purchase was refunded.`,
  receipt_used: msg`Another account has used this receipt.`,
  wrong_account: msg`Sign in with the account that bought this pack.`,
  unknown_pack: msg`This purchase is not a token pack.`,
  sandbox_purchase: msg`Test purchases add no tokens on this server.`,
  store_not_set_up: msg`This server does not take purchases from that store.`,
  store_unavailable: msg`The store is not answering. Try again shortly.`,
};

const BY_FIELD: Record<string, MessageDescriptor> = {
  contact: BY_CODE.invalid_contact!,
  code: BY_CODE.wrong_code!,
  displayName: msg`Check the name.`,
  name: msg`Check the name.`,
  trade: msg`Check the trade.`,
  lat: msg`Check where the pin is.`,
  lng: msg`Check where the pin is.`,
  radiusM: msg`Check the radius.`,
  amount: msg`Check the number of tokens.`,
};

/** The server words these as "field: what its schema says". */
function describeInvalid(message: string): string {
  const [, field = '', problem = message] = /^(?:\S+\.)?(\w+): (.*)$/.exec(message) ?? [];
  return (
    translateSchemaMessage(problem) ??
    i18n._(BY_FIELD[field] ?? msg`The server did not accept that (${message}).`)
  );
}

function describeWait(seconds: number): string {
  if (!seconds) return t`Too many attempts. Try again later.`;
  if (seconds < 60) return t`Too many attempts. Try again in ${seconds} s.`;
  const minutes = Math.ceil(seconds / 60);
  const hours = Math.ceil(minutes / 60);
  return minutes <= 90
    ? t`Too many attempts. Try again in ${plural(minutes, {one: '# minute', other: '# minutes'})}.`
    : t`Too many attempts. Try again in ${hours} hours.`;
}

interface Refusal {
  code: string;
  message: string;
  retryAfterSeconds?: number;
}

/** The server's refusal in the user's language. A code from a newer server keeps its own words. */
export function describeRefusal({code, message, retryAfterSeconds = 0}: Refusal): string {
  if (code === 'invalid') return describeInvalid(message);
  if (code === 'rate_limited') return describeWait(retryAfterSeconds);
  const known = BY_CODE[code];
  return known ? i18n._(known) : message;
}
