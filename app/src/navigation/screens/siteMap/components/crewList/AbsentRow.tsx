import {t} from '@lingui/core/macro';
import type {ReactElement} from 'react';

import type {Member} from '@jobsite/core/protocol';
import {Button} from 'src/components';
import PersonRow from 'src/navigation/screens/crew/components/PersonRow';
import {nameOf} from 'src/navigation/screens/crew/helpers/wording';
import {useDecision} from 'src/navigation/screens/crew/hooks/useDecision';

import {useScene} from '../../contexts';

/** Someone who has gone. Their rejection, or their place as a foreman, can still be undone. */
export default function AbsentRow({person}: {person: Member}): ReactElement {
  const {affected, request} = useDecision(useScene().site);
  const name = nameOf(person);
  const undoing = (
    [
      {decision: 'approve', title: t`Undo`, label: t`Undo the rejection of ${name}`},
      {decision: 'demote', title: t`Make worker`, label: t`Make worker: ${name}`},
    ] as const
  ).find(({decision}) => affected(decision, [person]).length > 0);
  return (
    <PersonRow
      person={person}
      accessory={
        undoing && (
          <Button
            kind="secondary"
            title={undoing.title}
            aria-label={undoing.label}
            onPress={() => request(undoing.decision, [person])}
          />
        )
      }
    />
  );
}
