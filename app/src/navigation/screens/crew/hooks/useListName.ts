import type {Member} from '@jobsite/core/protocol';
import {selectShortNames} from 'src/navigation/screens/siteMap/hooks/useCrew';
import {useAppSelector} from 'src/redux';

import {nameOf} from '../helpers/wording';

/** A person's full name. One that someone else here shares carries the number on their pin. */
export function useListName(person: Member): {name: string; namesake: boolean} {
  const onPin = useAppSelector(state => selectShortNames(state).get(person.userId));
  const number = onPin !== person.displayName && onPin?.match(/ (\d+)$/)?.[1];
  return {name: number ? `${nameOf(person)} (${number})` : nameOf(person), namesake: !!number};
}
