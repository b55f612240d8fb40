import {FlashList} from '@shopify/flash-list';
import {type ReactElement, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {type Person, searchPeople} from '@jobsite/core/map';
import {
  Button,
  EmptyState,
  IconButton,
  PersonCheckRow,
  Sheet,
  SheetInput,
  TextField,
} from 'src/components';
import {COLORS, SIZES, SPACING} from 'src/constants';
import {useSheetHost} from 'src/contexts/SheetHost';
import {countOf} from 'src/helpers/text';
import {useAppDispatch, useAppSelector} from 'src/redux';
import {peopleToggled, selectSelection} from 'src/redux/targetSlice';

import {useScene, useShowOnMap} from '../../contexts';
import {describePerson} from '../../helpers/wording';
import {usePeople} from '../../hooks/useCrew';
import ActionsSheet from './ActionsSheet';

interface Props {
  /** One cluster's people. Without it, the whole crew. */
  userIds?: string[];
}

/** Up to this many need no search, and the sheet leaves the map in sight. */
const SHORT_LIST = 5;
const collator = new Intl.Collator();

/** The same choices as the pins, by name or trade. It is also the map for a screen reader. */
export default function CrewSheet({userIds}: Props): ReactElement {
  const {site} = useScene();
  const {present, dismiss: close} = useSheetHost();
  const showOnMap = useShowOnMap();
  const dispatch = useAppDispatch();
  const selection = useAppSelector(selectSelection);
  const people = usePeople(userIds);
  const [query, setQuery] = useState('');
  const sorted = useMemo(
    () => [...people].sort((a, b) => collator.compare(a.displayName, b.displayName)),
    [people],
  );
  const found = useMemo(() => searchPeople(sorted, query), [sorted, query]);
  const allSelected = found.length > 0 && found.every(({userId}) => userId in selection);
  const selectedCount = Object.keys(selection).length;
  const tall = !userIds || userIds.length > SHORT_LIST;

  const zoomIn = (): void => showOnMap({userIds: found.map(({userId}) => userId)});

  const row = (person: Person): ReactElement => (
    <View style={styles.row}>
      <View style={styles.fill}>
        <PersonCheckRow
          person={person}
          subtitle={describePerson(person)}
          ring={person.state === 'pending' ? COLORS.red : undefined}
          checked={person.userId in selection}
          onToggle={() => dispatch(peopleToggled([person]))}
        />
      </View>
      {site.role === 'foreman' && (
        <IconButton
          icon="more-vertical"
          label={`More for ${person.displayName}`}
          size={SIZES.glove}
          style={styles.more}
          onPress={() => present(<ActionsSheet userIds={[person.userId]} />)}
        />
      )}
    </View>
  );

  return (
    <Sheet
      flush
      tall={tall}
      title={userIds ? `${countOf(people.length, 'person', 'people')} here` : 'Crew'}
      subtitle={
        selectedCount > 0
          ? `${selectedCount.toLocaleString()} selected`
          : 'Choose who will hear you'
      }
      onClose={close}>
      <View style={styles.tools}>
        {tall && (
          <TextField
            hideLabel
            as={SheetInput}
            label="Search by name or trade"
            placeholder="Name or trade"
            icon="search"
            autoCorrect={false}
            value={query}
            onChangeText={setQuery}
          />
        )}
        {found.length > 0 && (
          <View style={styles.buttons}>
            <Button
              kind="secondary"
              title={allSelected ? 'Deselect all' : `Select all ${found.length.toLocaleString()}`}
              style={styles.fill}
              onPress={() => {
                dispatch(peopleToggled(found));
                if (userIds) close();
              }}
            />
            <Button
              kind="secondary"
              title={userIds ? 'Zoom in' : 'Show on map'}
              style={styles.fill}
              onPress={zoomIn}
            />
          </View>
        )}
      </View>
      {tall ? (
        <FlashList
          data={found}
          extraData={selection}
          keyExtractor={({userId}) => userId}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{disabled: true}}
          renderItem={({item}) => row(item)}
          ListEmptyComponent={
            <EmptyState
              icon="users"
              title={query ? 'Nobody matches' : 'Nobody else is here yet'}
              message={
                query
                  ? 'Try part of a name or a trade.'
                  : 'Workers join by walking inside the fence.'
              }
            />
          }
        />
      ) : (
        found.map(person => <View key={person.userId}>{row(person)}</View>)
      )}
      <Button title="Done" style={styles.done} onPress={close} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  tools: {gap: SPACING.sm, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm},
  buttons: {flexDirection: 'row', gap: SPACING.sm},
  row: {flexDirection: 'row', alignItems: 'center'},
  more: {marginLeft: -SPACING.md},
  done: {marginHorizontal: SPACING.gutter, marginTop: SPACING.sm},
});
