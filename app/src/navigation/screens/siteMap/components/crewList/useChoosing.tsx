import type {Member} from '@jobsite/core/protocol';
import {useSheetHost} from 'src/contexts/SheetHost';
import {useAppDispatch, useAppSelector} from 'src/redux';
import {peopleToggled, selectSelection} from 'src/redux/targetSlice';

import {useScene} from '../../contexts';
import ActionsSheet from '../sheets/ActionsSheet';

interface Choosing {
  checked: boolean;
  onToggle: () => void;
  /** For a foreman only. */
  onMore?: () => void;
}

/** What a pin's tap and long-press do, for the same person in a list. */
export function useChoosing(person: Member): Choosing {
  const dispatch = useAppDispatch();
  const {site} = useScene();
  const {present} = useSheetHost();
  return {
    checked: useAppSelector(state => person.userId in selectSelection(state)),
    onToggle: () => dispatch(peopleToggled([person])),
    onMore:
      site.role === 'foreman'
        ? () => present(<ActionsSheet userIds={[person.userId]} />)
        : undefined,
  };
}
