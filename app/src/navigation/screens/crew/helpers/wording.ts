import {t} from '@lingui/core/macro';

import {hindranceOf, searchPeople} from '@jobsite/core/map';
import type {Member} from '@jobsite/core/protocol';
import {describeHindrance} from 'src/components/map/describePin';
import {tradeName} from 'src/constants';
import {listFacts} from 'src/helpers/listFacts';
import {shortTime} from 'src/helpers/time';

export const nameOf = ({displayName}: Pick<Member, 'displayName'>): string =>
  displayName || t`No name yet`;

export const describeRole = ({role, trade}: Member): string =>
  listFacts(role === 'foreman' && t`Foreman`, tradeName(trade));

/** Why a call would not reach them, if it would not. */
export function describeState(member: Member): string | null {
  const time = member.leftAt && shortTime(member.leftAt);
  if (member.state === 'rejected') return time ? t`Rejected ${time}` : t`Rejected today`;
  if (member.state === 'left') return time ? t`Left ${time}` : t`Not on site`;
  const hindrance = hindranceOf(member);
  return hindrance && describeHindrance(hindrance);
}

export function describeArrival({joinedAt}: Member): string {
  const time = shortTime(joinedAt);
  return t`Arrived ${time}`;
}

/** A trade is found as it was typed, and as this user's language shows it. */
export const searchMembers = <Who extends Member>(people: Who[], query: string): Who[] =>
  searchPeople(people, query, each => listFacts(each.displayName, each.trade, describeRole(each)));
