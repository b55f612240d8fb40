import {t} from '@lingui/core/macro';
import {type ReactElement, useState} from 'react';

import type {Member} from '@jobsite/core/protocol';
import {showToast} from 'src/components';
import {useDecision} from 'src/navigation/screens/crew/hooks/useDecision';

import {useScene} from '../contexts';
import GloveChip from './GloveChip';

/** The likeliest decision about a selection. Give it a new key for each new selection. */
export default function DecisionChip({people}: {people: Member[]}): ReactElement | null {
  const {affected, request, underWay} = useDecision(useScene().site, {onError: showToast});
  // Approve never turns into Mute, however late a second tap lands.
  const [approving] = useState(people.length === 1 && affected('approve', people).length > 0);

  const offers = approving
    ? ([{decision: 'approve', icon: 'check', label: t`Approve`}] as const)
    : ([
        {decision: 'mute', icon: 'volume-x', label: t`Mute`},
        {decision: 'unmute', icon: 'volume-2', label: t`Unmute`},
      ] as const);
  const offer = offers.find(({decision}) => affected(decision, people).length > 0);
  if (!offer) return approving ? <GloveChip disabled icon="check" label={t`Approved`} /> : null;
  return (
    <GloveChip
      icon={offer.icon}
      label={offer.label}
      disabled={underWay !== null}
      onPress={() => request(offer.decision, people)}
    />
  );
}
