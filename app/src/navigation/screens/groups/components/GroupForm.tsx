import {plural, t} from '@lingui/core/macro';
import {useIsFocused} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {type ReactElement, useMemo, useRef, useState} from 'react';
import {View} from 'react-native';

import {sortByName} from '@jobsite/core/map';
import type {Member, SiteMap} from '@jobsite/core/protocol';
import {api} from 'src/apis';
import {
  Banner,
  Button,
  ConfirmSheet,
  EmptyState,
  FieldError,
  Fields,
  Header,
  IconButton,
  Screen,
  Section,
  TextField,
} from 'src/components';
import {useAction} from 'src/hooks/ui/useAction';
import {useDiscardGuard} from 'src/hooks/ui/useDiscardGuard';
import PersonRow from 'src/navigation/screens/crew/components/PersonRow';
import {searchMembers} from 'src/navigation/screens/crew/helpers/wording';
import {useAppNavigation} from 'src/navigation/types';
import {useAppDispatch, useAppSelector} from 'src/redux';
import {additionsSeen} from 'src/redux/groupReviewSlice';
import {selectPeople} from 'src/redux/mapSlice';

import {useGroupForm} from '../hooks/useGroupForm';
import {useStoredGroup} from '../hooks/useStoredGroup';
import GroupFieldset from './GroupFieldset';
import GroupsElsewhere from './GroupsElsewhere';

interface Props {
  map: SiteMap;
  /** People who have gone home can be picked too, since groups are set up once. */
  absent: Member[];
  /** Left out for a new group. */
  groupId?: string;
  /** Ticked as the form opens. */
  firstIds: string[];
}

export default function GroupForm({map, absent, groupId, firstIds}: Props): ReactElement {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const focused = useIsFocused();
  const here = useAppSelector(selectPeople);
  const ownId = useAppSelector(state => state.session.user?.id);
  const people = useMemo(
    () => sortByName([...here.values(), ...absent].filter(({userId}) => userId !== ownId)),
    [here, absent, ownId],
  );
  const stored = useStoredGroup(map, groupId);
  const {form, picks, rows, tickedIds, toggle, dirty} = useGroupForm(
    stored.group,
    people,
    firstIds,
  );
  const guard = useDiscardGuard(dirty);
  const [search, setSearch] = useState('');
  const [deleting, setDeleting] = useState(false);
  const [first] = useState(map.groups.length === 0 && firstIds.length === 0);
  const shown = useMemo(() => searchMembers(rows, search), [rows, search]);
  const list = useRef<FlashListRef<Member>>(null);
  const fieldsHeight = useRef(0);
  const {name} = stored.group;
  const count = tickedIds.size;

  /** Lifts the search box to the top, so that its results are above the keyboard. */
  function find(text: string): void {
    setSearch(text);
    list.current?.scrollToOffset({offset: fieldsHeight.current, animated: false});
  }

  function leave(): void {
    guard.release();
    navigation.goBack();
  }
  const save = useAction<[]>(() =>
    form.handleSubmit(
      async fields => {
        const {id} = await stored.save(fields, picks);
        // Those whom a newly chosen trade takes in were shown here, and are no news.
        if (fields.trade !== stored.group.trade) {
          dispatch(additionsSeen({groupId: id, userIds: [...tickedIds]}));
        }
        leave();
      },
      () => list.current?.scrollToOffset({offset: 0}),
    )(),
  );

  const header = (
    <>
      <View onLayout={({nativeEvent}) => (fieldsHeight.current = nativeEvent.layout.height)}>
        {first && <GroupsElsewhere map={map} most={1} onCopied={navigation.goBack} />}
        <GroupFieldset form={form} people={people} savedTrade={stored.group.trade} />
      </View>
      <Section title={plural(count, {one: 'Members · # chosen', other: 'Members · # chosen'})}>
        <Fields>
          <TextField
            label={t`Search members`}
            hideLabel
            icon="search"
            placeholder={t`Name or trade`}
            autoCorrect={false}
            value={search}
            onChangeText={find}
          />
        </Fields>
      </Section>
    </>
  );

  return (
    <Screen
      header={
        <Header
          back
          title={groupId ? t`Edit group` : t`New group`}
          right={
            groupId &&
            stored.exists && (
              <IconButton
                icon="trash-2"
                label={t`Delete group`}
                onPress={() => setDeleting(true)}
              />
            )
          }
        />
      }
      footer={
        <>
          <FieldError message={save.error} />
          <Button title={t`Save group`} busy={save.busy} onPress={save.run} />
        </>
      }>
      {groupId && !stored.exists && !deleting && focused && (
        <Banner message={t`This group was deleted on another device. Saving makes it again.`} />
      )}
      <FlashList
        ref={list}
        data={shown}
        extraData={tickedIds}
        keyExtractor={person => person.userId}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{disabled: true}}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon="users"
            title={search ? t`Nobody matches` : t`Nobody has joined yet`}
            message={
              search
                ? t`Try part of a name or a trade.`
                : t`Choose a trade now, or add people once they have walked in.`
            }
          />
        }
        renderItem={({item: person}) => (
          <PersonRow
            person={person}
            tick={{checked: tickedIds.has(person.userId), onToggle: () => toggle(person)}}
          />
        )}
      />
      {deleting && groupId && (
        <ConfirmSheet
          title={t`Delete ${name}?`}
          message={t`Its members stay on the site.`}
          confirmTitle={t`Delete`}
          onConfirm={() => api('deleteGroup', {id: groupId}).then(leave)}
          onClose={() => setDeleting(false)}
        />
      )}
      {guard.question}
    </Screen>
  );
}
