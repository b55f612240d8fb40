import type {MessageDescriptor} from '@lingui/core';
import {msg} from '@lingui/core/macro';

import type {Member} from '@jobsite/core/protocol';
import {isHere} from 'src/navigation/screens/crew/helpers/absent';

export interface CrewFilter {
  label: MessageDescriptor;
  keeps: (member: Member) => boolean;
  /** The heading when it keeps nobody. */
  empty: MessageDescriptor;
  /** It is about people who have gone, whom only a foreman may see. */
  absent?: true;
}

export const ON_SITE: CrewFilter = {
  label: msg`On site`,
  keeps: isHere,
  empty: msg`Nobody else is here yet`,
};

export const FILTERS: CrewFilter[] = [
  ON_SITE,
  {label: msg`Waiting`, keeps: ({state}) => state === 'pending', empty: msg`Nobody is waiting`},
  {
    label: msg({message: 'Muted', context: 'people'}),
    keeps: member => isHere(member) && member.mutedByForeman,
    empty: msg`Nobody is muted`,
  },
  {
    label: msg({message: 'Unreachable', context: 'people'}),
    keeps: ({onChannel, reachable}) => onChannel && !reachable,
    empty: msg`Nobody on the channel is unreachable`,
  },
  {label: msg`Foremen`, keeps: ({role}) => role === 'foreman', empty: msg`No other foremen`},
  {
    label: msg({message: 'Rejected', context: 'people'}),
    keeps: ({state}) => state === 'rejected',
    empty: msg`Nobody was rejected today`,
    absent: true,
  },
  {
    label: msg({message: 'Left', context: 'people'}),
    keeps: ({state}) => state === 'left',
    empty: msg`Nobody has left`,
    absent: true,
  },
];
