import {t} from '@lingui/core/macro';
import type {ReactElement} from 'react';

import {useSheetHost} from 'src/contexts/SheetHost';
import {idsOf} from 'src/navigation/screens/crew/helpers/decisions';
import {useAppDispatch, useAppSelector} from 'src/redux';
import {selectSelection, selectionReplaced} from 'src/redux/targetSlice';

import {useScene} from '../contexts';
import {useCrew} from '../hooks/useCrew';
import DecisionChip from './DecisionChip';
import GloveChip from './GloveChip';
import ActionsSheet from './sheets/ActionsSheet';

/** Clear, and for a foreman the likeliest decision and the way to the rest. */
export default function SelectionChips(): ReactElement {
  const dispatch = useAppDispatch();
  const {site} = useScene();
  const {present} = useSheetHost();
  const selection = useAppSelector(selectSelection);
  const people = useCrew().filter(({userId}) => userId in selection);
  return (
    <>
      <GloveChip
        label={t`Clear`}
        aria-label={t`Clear selection`}
        icon="x"
        onPress={() => dispatch(selectionReplaced([]))}
      />
      {site.role === 'foreman' && people.length > 0 && (
        <>
          <DecisionChip key={people.length === 1 ? people[0]!.userId : 'several'} people={people} />
          <GloveChip
            label={t`More`}
            aria-label={t`More for the selection`}
            icon="more-horizontal"
            onPress={() => present(<ActionsSheet userIds={idsOf(people)} />)}
          />
        </>
      )}
    </>
  );
}
