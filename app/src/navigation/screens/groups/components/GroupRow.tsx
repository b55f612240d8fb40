import {plural, t} from '@lingui/core/macro';
import type {ReactElement} from 'react';

import type {Group} from '@jobsite/core/protocol';
import {belongsTo} from '@jobsite/core/rules';
import {IconButton, IconTile, Row} from 'src/components';
import {COLORS, tradeName} from 'src/constants';
import {listFacts} from 'src/helpers/listFacts';
import {useCrew} from 'src/navigation/screens/siteMap/hooks/useCrew';
import {useAppSelector} from 'src/redux';
import {selectAim} from 'src/redux/targetSlice';

interface Props {
  group: Group;
  onPress: () => void;
  onEdit: () => void;
}

function describeRule({trade: stored, memberIds}: Group): string {
  const count = memberIds.length;
  if (!stored) return plural(count, {one: '# member', other: '# members'});
  const trade = tradeName(stored);
  return plural(count, {0: `Trade: ${trade}`, other: `Trade: ${trade}, and # by name`});
}

export default function GroupRow({group, onPress, onEdit}: Props): ReactElement {
  const {id, name, colour, ownerId} = group;
  const chosen = useAppSelector(state => selectAim(state).chosen?.id === id);
  const own = useAppSelector(state => state.session.user?.id === ownerId);
  const count = useCrew()
    .filter(({onChannel}) => onChannel)
    .filter(belongsTo(group)).length;
  return (
    <Row
      left={<IconTile name={chosen ? 'check' : 'users'} ground={colour} color={COLORS.white} />}
      title={name}
      subtitle={listFacts(describeRule(group), plural(count, {other: '# on the channel'}))}
      onPress={onPress}
      accessory={own && <IconButton icon="edit-2" label={t`Edit ${name}`} onPress={onEdit} />}
    />
  );
}
