import type {Member} from '@jobsite/core/protocol';
import {selectShortNames} from 'src/navigation/screens/siteMap/hooks/useCrew';
import {type RootState, useAppSelector} from 'src/redux';

import {nameOf} from '../helpers/wording';

/** A person's full name. One that someone else here shares carries the number on their pin. */
export function selectListName(state: RootState, person: Member): string {
  const onPin = selectShortNames(state).get(person.userId);
  const number = onPin !== person.displayName && onPin?.match(/ (\d+)$/)?.[1];
  return number ? `${nameOf(person)} (${number})` : nameOf(person);
}

export const useListName = (person: Member): string =>
  useAppSelector(state => selectListName(state, person));
