import {plural, t} from '@lingui/core/macro';
import type {ReactElement} from 'react';

import {sortByName} from '@jobsite/core/map';
import {Sheet} from 'src/components';
import {SheetHost, useSheetHost} from 'src/contexts/SheetHost';
import {useAppSelector} from 'src/redux';
import {selectSelection} from 'src/redux/targetSlice';

import {usePeople} from '../../hooks/useCrew';
import CrewList from '../crewList/CrewList';
import CrewRow from '../crewList/CrewRow';
import ListButtons from '../crewList/ListButtons';

/** Up to this many need no search, and the sheet leaves the map in sight. */
const SHORT_LIST = 5;

/** The whole crew, or one cluster's people. */
export default function CrewSheet({userIds}: {userIds?: string[]}): ReactElement {
  const {dismiss} = useSheetHost();
  const people = usePeople(userIds);
  const count = people.length;
  const selectedCount = Object.keys(useAppSelector(selectSelection)).length;
  const tall = !userIds || userIds.length > SHORT_LIST;
  return (
    <Sheet
      flush
      tall={tall}
      title={userIds ? plural(count, {one: '# person here', other: '# people here'}) : t`Crew`}
      subtitle={
        selectedCount > 0
          ? plural(selectedCount, {one: '# selected', other: '# selected'})
          : t`Choose who will hear you`
      }
      onClose={dismiss}>
      {tall ? (
        // A row's own sheets open over the list, which keeps its search and its place.
        <SheetHost>
          <CrewList userIds={userIds} onDone={dismiss} />
        </SheetHost>
      ) : (
        <>
          {sortByName(people).map(person => (
            <CrewRow key={person.userId} person={person} />
          ))}
          <ListButtons people={people} onSelectedAll={dismiss} onDone={dismiss} />
        </>
      )}
    </Sheet>
  );
}
