import type {ReactElement} from 'react';

import {useSheetHost} from 'src/contexts/SheetHost';
import {useAppDispatch, useAppSelector} from 'src/redux';
import {selectSelection, selectionReplaced} from 'src/redux/targetSlice';

import {useScene} from '../contexts';
import {useCrew} from '../hooks/useCrew';
import {affectedBy, useDecision} from '../hooks/useDecision';
import GloveChip from './GloveChip';
import ActionsSheet from './sheets/ActionsSheet';

/** Clear, and for a foreman the likeliest decision and the way to the rest. */
export default function SelectionChips(): ReactElement {
  const {site} = useScene();
  const {present} = useSheetHost();
  const dispatch = useAppDispatch();
  const selection = useAppSelector(selectSelection);
  const people = useCrew().filter(({userId}) => userId in selection);
  const {run, busy} = useDecision(people);
  const waiting = affectedBy('approve', people).length > 0;
  const allMuted = people.every(person => person.mutedByForeman);
  return (
    <>
      <GloveChip
        label="Clear"
        aria-label="Clear selection"
        icon="x"
        onPress={() => dispatch(selectionReplaced([]))}
      />
      {site.role === 'foreman' && people.length > 0 && (
        <>
          {waiting && people.length === 1 ? (
            <GloveChip
              label="Approve"
              icon="check"
              disabled={busy}
              onPress={() => run('approve')}
            />
          ) : (
            <GloveChip
              label={allMuted ? 'Unmute' : 'Mute'}
              icon={allMuted ? 'volume-2' : 'volume-x'}
              disabled={busy}
              onPress={() => run(allMuted ? 'unmute' : 'mute')}
            />
          )}
          <GloveChip
            label="More"
            aria-label="More for the selection"
            icon="more-horizontal"
            onPress={() => present(<ActionsSheet userIds={people.map(({userId}) => userId)} />)}
          />
        </>
      )}
    </>
  );
}
