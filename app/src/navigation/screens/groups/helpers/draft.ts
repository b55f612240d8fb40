import type * as z from 'zod';

import {type GroupInput, type GroupPatch, groupInput} from '@jobsite/core/protocol';
import type {GroupRule} from '@jobsite/core/rules';

export const groupFields = groupInput.pick({name: true, colour: true, trade: true});
export type GroupFields = z.infer<typeof groupFields>;
export type GroupDraft = GroupInput & GroupRule;

/** The people ticked (true) or unticked (false) in this form, by user id. */
export type Picks = ReadonlyMap<string, boolean>;

const picked = (picks: Picks, ticked: boolean): string[] =>
  [...picks.keys()].filter(userId => picks.get(userId) === ticked);

/** The group as it would be with this form's changes. */
export function draftOf(group: GroupDraft, fields: Partial<GroupFields>, picks: Picks): GroupDraft {
  const untouched = (userIds: string[]): string[] => userIds.filter(userId => !picks.has(userId));
  const {name, colour, trade = null} = {...group, ...fields};
  return {
    name,
    colour,
    trade,
    memberIds: [...untouched(group.memberIds), ...picked(picks, true)],
    excludedIds: [...untouched(group.excludedIds), ...picked(picks, false)],
  };
}

/** Only what this form changed, so that another device's changes stand too. */
export function patchOf(group: GroupDraft, fields: GroupFields, picks: Picks): GroupPatch {
  const [addedIds, removedIds] = [picked(picks, true), picked(picks, false)];
  return {
    ...(fields.name !== group.name && {name: fields.name}),
    ...(fields.colour !== group.colour && {colour: fields.colour}),
    ...(fields.trade !== group.trade && {trade: fields.trade}),
    ...(addedIds.length > 0 && {addedIds}),
    ...(removedIds.length > 0 && {removedIds}),
  };
}
