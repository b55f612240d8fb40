import {zodResolver} from '@hookform/resolvers/zod';
import {useMemo, useState} from 'react';
import {type UseFormReturn, useForm, useWatch} from 'react-hook-form';

import type {Member} from '@jobsite/core/protocol';
import {belongsTo} from '@jobsite/core/rules';
import {idsOf} from 'src/navigation/screens/crew/helpers/decisions';

import {
  type GroupDraft,
  type GroupFields,
  type Picks,
  draftOf,
  groupFields,
} from '../helpers/draft';

interface GroupForm {
  form: UseFormReturn<GroupFields>;
  picks: Picks;
  /** The group's people first. A tick moves no row, so none slides from under a finger. */
  rows: Member[];
  /** Everyone who would belong, by name or by trade. */
  tickedIds: ReadonlySet<string>;
  toggle: (person: Member) => void;
  dirty: boolean;
}

/** The user's changes, laid over the live group: whatever they have not touched follows the news. */
export function useGroupForm(group: GroupDraft, people: Member[], firstIds: string[]): GroupForm {
  const form = useForm({
    resolver: zodResolver(groupFields),
    values: {name: group.name, colour: group.colour, trade: group.trade},
    resetOptions: {keepDirtyValues: true},
  });
  const trade = useWatch({control: form.control, name: 'trade'}) ?? null;
  const [made, setMade] = useState<Picks>(() => new Map(firstIds.map(userId => [userId, true])));

  // Someone whom the job may no longer name drops out of the changes too.
  const picks = useMemo(() => {
    const listed = new Set(idsOf(people));
    return new Map([...made].filter(([userId]) => listed.has(userId)));
  }, [made, people]);
  const tickedIds = useMemo(
    () => new Set(idsOf(people.filter(belongsTo(draftOf(group, {trade}, picks))))),
    [people, group, trade, picks],
  );

  const [atOpening] = useState(group);
  const rows = useMemo(() => {
    const leads = belongsTo({...atOpening, trade, excludedIds: []});
    return [...people.filter(leads), ...people.filter(person => !leads(person))];
  }, [people, atOpening, trade]);

  function toggle(person: Member): void {
    const ticked = !tickedIds.has(person.userId);
    const next = new Map(picks).set(person.userId, ticked);
    if (ticked === belongsTo({...group, trade})(person)) next.delete(person.userId);
    setMade(next);
  }

  const dirty = Object.keys(form.formState.dirtyFields).length > 0 || picks.size > 0;
  return {form, picks, rows, tickedIds, toggle, dirty};
}
