import type {ReactElement} from 'react';

import type {Member} from '@jobsite/core/protocol';
import Avatar from 'src/components/indicators/Avatar';
import Row from 'src/components/layout/Row';

import Checkbox from './Checkbox';

interface Props {
  person: Pick<Member, 'displayName' | 'photoUrl' | 'trade'>;
  subtitle: string | null;
  ring?: string;
  checked: boolean;
  onToggle: () => void;
}

export default function PersonCheckRow({
  person,
  subtitle,
  ring,
  checked,
  onToggle,
}: Props): ReactElement {
  return (
    <Row
      role="checkbox"
      aria-checked={checked}
      onPress={onToggle}
      title={person.displayName || 'No name yet'}
      subtitle={subtitle}
      left={<Avatar person={person} ring={ring} />}
      right={<Checkbox checked={checked} />}
    />
  );
}
