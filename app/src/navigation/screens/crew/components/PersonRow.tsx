import {t} from '@lingui/core/macro';
import type {ReactElement, ReactNode} from 'react';

import type {Member} from '@jobsite/core/protocol';
import {Avatar, Checkbox, Row} from 'src/components';
import {COLORS} from 'src/constants';
import {listFacts} from 'src/helpers/listFacts';
import {useNearbySpot} from 'src/navigation/screens/siteMap/hooks/useNearbySpot';

import {describeArrival, describeRole, describeState, nameOf} from '../helpers/wording';
import {useListName} from '../hooks/useListName';

interface Props {
  person: Member;
  /** Said in place of their state. */
  note?: string;
  /** Makes the row a checkbox. */
  tick?: {checked: boolean; onToggle: () => void};
  onLongPress?: () => void;
  accessory?: ReactNode;
}

/** A person, with enough about them to tell two of one name apart. */
export default function PersonRow({person, note, tick, ...row}: Props): ReactElement {
  const name = useListName(person);
  const namesake = name !== nameOf(person);
  const spot = useNearbySpot(person.userId);
  return (
    <Row
      {...row}
      title={name}
      subtitle={listFacts(
        describeRole(person),
        note ?? listFacts(describeState(person), namesake && describeArrival(person)),
        spot && t`near ${spot}`.replaceAll(' ', '\u00a0'),
      )}
      left={<Avatar person={person} ring={person.state === 'pending' ? COLORS.red : undefined} />}
      {...(tick && {
        role: 'checkbox',
        'aria-checked': tick.checked,
        onPress: tick.onToggle,
        right: <Checkbox checked={tick.checked} />,
      })}
    />
  );
}
