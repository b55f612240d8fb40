import {i18n} from '@lingui/core';
import {plural, t} from '@lingui/core/macro';

import type {Transmission} from '@jobsite/core/protocol';
import {describeHeardCount} from 'src/calls/wording/outgoing';
import {listFacts} from 'src/helpers/listFacts';
import {describeDuration} from 'src/helpers/time';

export function describeTarget(transmission: Transmission): string {
  const {targetKind, targetName, recipientNames, recipientCount} = transmission;
  if (targetKind === 'all') return t`To everyone`;
  if (targetName) return t`To ${targetName}`;
  if (recipientNames.length === 0) {
    return plural(recipientCount, {one: 'To someone who left', other: 'To # people'});
  }
  const names = recipientNames.join(', ');
  const more = i18n.number(recipientCount - recipientNames.length);
  return recipientCount > recipientNames.length ? t`To ${names} and ${more} more` : t`To ${names}`;
}

/** Its length, whether it was cut, and who heard it, for those who may know. */
export function describeResult(transmission: Transmission): string {
  const {durationMs, endReason, heardCount, recipientCount} = transmission;
  return listFacts(
    describeDuration(durationMs),
    endReason === 'ended_by_foreman' && t`Ended by a foreman`,
    endReason && endReason !== 'ended_by_foreman' && endReason !== 'released' && t`Cut off`,
    heardCount !== null && describeHeardCount(heardCount, recipientCount),
  );
}
