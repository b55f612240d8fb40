import {t} from '@lingui/core/macro';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import type {Member} from '@jobsite/core/protocol';
import {IconButton} from 'src/components';
import {SIZES, SPACING} from 'src/constants';
import PersonRow from 'src/navigation/screens/crew/components/PersonRow';
import {useListName} from 'src/navigation/screens/crew/hooks/useListName';

import {useChoosing} from './useChoosing';

export default function CrewRow({person}: {person: Member}): ReactElement {
  const {onMore, ...tick} = useChoosing(person);
  const name = useListName(person);
  return (
    <PersonRow
      person={person}
      tick={tick}
      onLongPress={onMore}
      accessory={
        onMore && (
          <IconButton
            icon="more-vertical"
            label={t`More for ${name}`}
            size={SIZES.glove}
            style={styles.more}
            onPress={onMore}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  more: {marginLeft: -SPACING.sm, marginRight: -SPACING.gutter},
});
