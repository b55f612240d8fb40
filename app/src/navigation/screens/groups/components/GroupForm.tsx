import {zodResolver} from '@hookform/resolvers/zod';
import {FlashList} from '@shopify/flash-list';
import {type ReactElement, useMemo, useState} from 'react';
import {useController, useForm} from 'react-hook-form';

import {searchPeople} from '@jobsite/core/map';
import {type GroupInput, LIMITS, type Member, groupInput} from '@jobsite/core/protocol';
import {
  Button,
  ConfirmSheet,
  EmptyState,
  FieldError,
  Fields,
  FormField,
  Header,
  IconButton,
  PersonCheckRow,
  Screen,
  Section,
  TextField,
} from 'src/components';
import {useAction} from 'src/hooks/ui/useAction';
import {useDiscardGuard} from 'src/hooks/ui/useDiscardGuard';
import {useAppNavigation} from 'src/navigation/types';

import {type TradeCrew, candidatesOf} from '../helpers/candidates';
import ColourChoice from './ColourChoice';
import TradeShortcuts from './TradeShortcuts';

interface Props {
  initial: GroupInput;
  members: Member[];
  onSave: (group: GroupInput) => Promise<unknown>;
  /** Given for a group that exists. */
  onDelete?: () => Promise<unknown>;
}

export default function GroupForm({initial, members, onSave, onDelete}: Props): ReactElement {
  const navigation = useAppNavigation();
  const {control, handleSubmit, formState, getValues, setValue} = useForm({
    resolver: zodResolver(groupInput),
    defaultValues: initial,
  });
  const colour = useController({control, name: 'colour'}).field;
  const memberIds = useController({control, name: 'memberIds'}).field;
  const guard = useDiscardGuard(formState.isDirty);
  const [search, setSearch] = useState('');
  const [deleting, setDeleting] = useState(false);

  const [firstIds] = useState(() => new Set(initial.memberIds));
  const people = useMemo(() => candidatesOf(members, firstIds), [members, firstIds]);
  const shown = useMemo(() => searchPeople(people, search), [people, search]);
  const chosen = useMemo(() => new Set(memberIds.value), [memberIds.value]);

  function leave(): void {
    guard.release();
    navigation.goBack();
  }
  const save = useAction<[]>(() => handleSubmit(group => onSave(group).then(leave))());

  function toggle(userId: string): void {
    memberIds.onChange(
      chosen.has(userId) ? memberIds.value.filter(id => id !== userId) : [...chosen, userId],
    );
  }

  function addCrew({trade, userIds}: TradeCrew): void {
    memberIds.onChange([...new Set([...chosen, ...userIds])]);
    if (!getValues('name')) setValue('name', trade, {shouldValidate: true});
  }

  const fields = (
    <>
      <Fields>
        <FormField
          control={control}
          name="name"
          label="Group name"
          limit={LIMITS.groupNameLength}
        />
        <ColourChoice value={colour.value} onChange={colour.onChange} />
      </Fields>
      <Section title={`Members · ${chosen.size.toLocaleString()} chosen`}>
        <TradeShortcuts people={people} onPick={addCrew} />
        <Fields>
          <TextField
            label="Search members"
            hideLabel
            icon="search"
            placeholder="Name or trade"
            autoCorrect={false}
            value={search}
            onChangeText={setSearch}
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
          title={onDelete ? 'Edit group' : 'New group'}
          right={
            onDelete && (
              <IconButton icon="trash-2" label="Delete group" onPress={() => setDeleting(true)} />
            )
          }
        />
      }
      footer={
        <>
          <FieldError message={save.error} />
          <Button title="Save group" busy={save.busy} onPress={save.run} />
        </>
      }>
      <FlashList
        data={shown}
        extraData={chosen}
        keyExtractor={person => person.userId}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{disabled: true}}
        ListHeaderComponent={fields}
        ListEmptyComponent={
          <EmptyState
            icon="users"
            title={search ? 'Nobody matches' : 'Nobody has joined yet'}
            message={
              search
                ? 'Try part of a name or a trade.'
                : 'Save the group now, and add people once they have walked in.'
            }
          />
        }
        renderItem={({item: person}) => (
          <PersonCheckRow
            person={person}
            subtitle={[person.trade, !person.onSite && 'Not on site'].filter(Boolean).join(' · ')}
            checked={chosen.has(person.userId)}
            onToggle={() => toggle(person.userId)}
          />
        )}
      />
      {deleting && onDelete && (
        <ConfirmSheet
          title={`Delete ${initial.name}?`}
          message="Its members stay on the site."
          confirmTitle="Delete"
          onConfirm={() => onDelete().then(leave)}
          onClose={() => setDeleting(false)}
        />
      )}
      {guard.question}
    </Screen>
  );
}
