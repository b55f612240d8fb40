import {i18n} from '@lingui/core';
import {plural, t} from '@lingui/core/macro';

import {type Audience, type Named, firstName} from '@jobsite/core/map';
import {listFacts} from 'src/helpers/listFacts';

import {nameOrUnknown} from './incoming';

type ShortNames = ReadonlyMap<string, string>;

/** Past this, two names say less than the count does. */
const MOST_NAMED = 9;

const shortNameOf = ({userId, displayName}: Named, shortNames: ShortNames): string =>
  shortNames.get(userId) ?? nameOrUnknown(firstName(displayName));

/** In full, unless a namesake shares even that, and only the number on their pin tells them apart. */
function fullNameOf(person: Named, shortNames: ShortNames): string {
  const short = shortNameOf(person, shortNames);
  return !person.displayName || / \d+$/.test(short) ? short : person.displayName;
}

/** The talk button's title: "Priya Patel", "Ana and Ben", "Everyone · 38". */
export function describeAudience(audience: Audience, shortNames: ShortNames): string {
  const {selected, leftOut, chosenName, count} = audience;
  const people = count > 0 ? selected : leftOut;
  const total = count > 0 && i18n.number(count);
  if (people.length === 0) return listFacts(chosenName ?? t`Everyone`, total);
  if (people.length === 1) return fullNameOf(people[0]!, shortNames);
  if (people.length > MOST_NAMED || people.some(({displayName}) => !displayName)) {
    return listFacts(t`Selection`, total);
  }
  const first = shortNameOf(people[0]!, shortNames);
  const second = shortNameOf(people[1]!, shortNames);
  const more = people.length - 2;
  return more === 0 ? t`${first} and ${second}` : `${first}, ${second} +${more}`;
}

/** Who is in the target and will not hear, or null when all will. */
export function describeLeftOut(audience: Audience, shortNames: ShortNames): string | null {
  const {leftOut, count, mutedCount, lost} = audience;
  if (lost) return t`No longer here. Choose again`;
  if (leftOut.length === 1 && count === 0) {
    return mutedCount > 0 ? t`Muted: will not hear` : t`Off the channel: will not hear`;
  }
  if (leftOut.length === 1) {
    const name = shortNameOf(leftOut[0]!, shortNames);
    return mutedCount > 0
      ? t`${name} will not hear: muted`
      : t`${name} will not hear: off the channel`;
  }
  const absentCount = leftOut.length - mutedCount;
  const reasons = listFacts(
    mutedCount > 0 && plural(mutedCount, {one: '# muted', other: '# muted'}),
    absentCount > 0 && plural(absentCount, {one: '# off the channel', other: '# off the channel'}),
  );
  if (count === 0) return reasons ? t`Nobody will hear: ${reasons}` : t`Nobody will hear`;
  return reasons ? t`Will not hear: ${reasons}` : null;
}
