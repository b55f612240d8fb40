import {skipToken} from '@reduxjs/toolkit/query';
import {type ReactElement, useState} from 'react';
import {v4 as uuid} from 'uuid';

import type {GroupInput} from '@jobsite/core/protocol';
import {api, errorMessage} from 'src/apis';
import {queries} from 'src/apis/queries';
import {ErrorState, Header, LoadingState, Screen} from 'src/components';
import {PALETTE} from 'src/constants';
import {useSiteMap} from 'src/hooks/map/useSiteMap';
import type {ScreenProps} from 'src/navigation/types';

import GroupForm from './components/GroupForm';

const COLOURS = Object.values(PALETTE);

export default function GroupFormScreen({route}: ScreenProps<'GroupForm'>): ReactElement {
  const {siteId, groupId, memberIds = []} = route.params;
  const live = useSiteMap(siteId);
  // The form starts from the map as it first was, so that news never rewrites what is being typed.
  const [map, setMap] = useState(live.map);
  if (!map && live.map) setMap(live.map);
  const [newId] = useState(() => uuid());
  const crew = queries.useMembersQuery(map?.sites.map(site => site.id) ?? skipToken);

  if (!map || !crew.data) {
    const error = map ? crew.error && errorMessage(crew.error) : live.error;
    return (
      <Screen header={<Header back title={groupId ? 'Edit group' : 'New group'} />}>
        {error ? (
          <ErrorState message={error} onRetry={map ? crew.refetch : live.reload} />
        ) : (
          <LoadingState />
        )}
      </Screen>
    );
  }

  const group = map.groups.find(({id}) => id === groupId);
  const save = (body: GroupInput): Promise<unknown> =>
    group
      ? api('updateGroup', {id: group.id, body})
      : api('createGroup', {id: map.mapId, body: {...body, newId}});

  return (
    <GroupForm
      initial={{
        name: group?.name ?? '',
        colour: group?.colour ?? COLOURS[map.groups.length % COLOURS.length]!,
        memberIds: group?.memberIds ?? memberIds,
      }}
      members={crew.data}
      onSave={save}
      onDelete={group && (() => api('deleteGroup', {id: group.id}))}
    />
  );
}
