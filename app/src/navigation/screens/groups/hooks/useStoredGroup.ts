import {useState} from 'react';
import {v4 as uuid} from 'uuid';

import type {Group, SiteMap} from '@jobsite/core/protocol';
import {api} from 'src/apis';
import {PALETTE} from 'src/constants';

import {type GroupDraft, type GroupFields, type Picks, draftOf, patchOf} from '../helpers/draft';

interface StoredGroup {
  /** As the server has it, or last had it. A new one is blank. */
  group: GroupDraft;
  exists: boolean;
  save: (fields: GroupFields, picks: Picks) => Promise<Group>;
}

const COLOURS = Object.values(PALETTE);

/** The group under a form. One that is deleted meanwhile is made again on saving. */
export function useStoredGroup(map: SiteMap, groupId: string | undefined): StoredGroup {
  const [newId] = useState(() => uuid());
  // A creation whose reply was lost shows up here, and the second try then changes it.
  const stored = map.groups.find(({id}) => id === groupId || id === newId);
  const [group, setGroup] = useState<GroupDraft>(
    stored ?? {
      name: '',
      colour: COLOURS[map.groups.length % COLOURS.length]!,
      trade: null,
      memberIds: [],
      excludedIds: [],
    },
  );
  if (stored && stored !== group) setGroup(stored);

  return {
    group,
    exists: stored !== undefined,
    save: (fields, picks) =>
      stored
        ? api('patchGroup', {id: stored.id, body: patchOf(stored, fields, picks)})
        : api('createGroup', {id: map.mapId, body: {...draftOf(group, fields, picks), newId}}),
  };
}
