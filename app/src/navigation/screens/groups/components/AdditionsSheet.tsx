import {plural, t} from '@lingui/core/macro';
import {FlashList} from '@shopify/flash-list';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {api} from 'src/apis';
import {Button, FieldError, Sheet} from 'src/components';
import {SPACING} from 'src/constants';
import {useAction} from 'src/hooks/ui/useAction';
import PersonRow from 'src/navigation/screens/crew/components/PersonRow';
import {useAppDispatch} from 'src/redux';
import {additionsSeen} from 'src/redux/groupReviewSlice';

import {type Addition, useAdditions} from '../hooks/useAdditions';

/** Up to this many fit a sheet that does not scroll by itself. */
const SHORT_LIST = 5;

const keyOf = ({group, person}: Addition): string => `${group.id} ${person.userId}`;
const userIdOf = ({person}: Addition): string => person.userId;

/** Shows a foreman whom their trade groups took in, to keep or to leave out. */
export default function AdditionsSheet({onClose}: {onClose: () => void}): ReactElement {
  const dispatch = useAppDispatch();
  const all = useAdditions();
  // Someone who joins while this is open waits for the next look, and is not passed unseen.
  const [shownKeys] = useState(() => new Set(all.map(keyOf)));
  const additions = all.filter(addition => shownKeys.has(keyOf(addition)));
  const [unticked, setUnticked] = useState<Record<string, boolean>>({});
  const excluded = additions.filter(addition => unticked[keyOf(addition)]);
  const count = excluded.length;
  const tall = shownKeys.size > SHORT_LIST;

  const save = useAction(async () => {
    for (const id of new Set(additions.map(({group}) => group.id))) {
      const inGroup = ({group}: Addition): boolean => group.id === id;
      const removedIds = excluded.filter(inGroup).map(userIdOf);
      if (removedIds.length > 0) await api('patchGroup', {id, body: {removedIds}});
      dispatch(additionsSeen({groupId: id, userIds: additions.filter(inGroup).map(userIdOf)}));
    }
    onClose();
  });

  function row(addition: Addition): ReactElement {
    const key = keyOf(addition);
    const groupName = addition.group.name;
    return (
      <PersonRow
        person={addition.person}
        note={t`Joined ${groupName}`}
        tick={{
          checked: !unticked[key],
          onToggle: () => setUnticked({...unticked, [key]: !unticked[key]}),
        }}
      />
    );
  }

  return (
    <Sheet
      flush
      tall={tall}
      title={t`Joined by trade`}
      subtitle={t`People set their own trade. Untick anyone who should not hear the group.`}
      onClose={onClose}>
      {tall ? (
        <FlashList
          data={additions}
          extraData={unticked}
          keyExtractor={keyOf}
          renderItem={({item}) => row(item)}
        />
      ) : (
        additions.map(addition => <View key={keyOf(addition)}>{row(addition)}</View>)
      )}
      <View style={styles.footer}>
        <FieldError message={save.error} />
        <Button
          title={plural(count, {
            0: 'Keep all',
            one: 'Leave out # person',
            other: 'Leave out # people',
          })}
          busy={save.busy}
          onPress={save.run}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: {gap: SPACING.sm, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.sm},
});
