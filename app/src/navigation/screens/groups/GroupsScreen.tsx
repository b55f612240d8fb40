import type {ReactElement} from 'react';

import type {Group} from '@jobsite/core/protocol';
import {
  Button,
  EmptyState,
  ErrorState,
  Header,
  IconButton,
  IconTile,
  LoadingState,
  Row,
  Screen,
} from 'src/components';
import ReconnectingBanner from 'src/components/indicators/ReconnectingBanner';
import {COLORS, SCREENS} from 'src/constants';
import {countOf} from 'src/helpers/text';
import {useSiteMap} from 'src/hooks/map/useSiteMap';
import type {ScreenProps} from 'src/navigation/types';
import {useAppDispatch, useAppSelector} from 'src/redux';
import {selectAim, targetChosen} from 'src/redux/targetSlice';

export default function GroupsScreen({navigation, route}: ScreenProps<'Groups'>): ReactElement {
  const {siteId} = route.params;
  const dispatch = useAppDispatch();
  const {map, error, reload} = useSiteMap(siteId);
  const chosenId = useAppSelector(state => selectAim(state).chosen?.id);
  const site = map?.sites.find(({id}) => id === siteId);
  const isForeman = site?.role === 'foreman';
  const onChannel = new Set(
    map?.members.filter(member => member.onChannel).map(({userId}) => userId),
  );

  const openForm = (groupId?: string): void =>
    navigation.navigate(SCREENS.GROUP_FORM, {siteId, groupId});

  function talkTo({id, name}: Group): void {
    dispatch(targetChosen({kind: 'group', id, name}));
    navigation.goBack();
  }

  function renderGroup(group: Group): ReactElement {
    const {id, name, colour, memberIds} = group;
    const listening = memberIds.filter(userId => onChannel.has(userId)).length;
    return (
      <Row
        key={id}
        left={
          <IconTile
            name={id === chosenId ? 'check' : 'users'}
            ground={colour}
            color={COLORS.white}
          />
        }
        title={name}
        subtitle={`${countOf(memberIds.length, 'member')} · ${listening.toLocaleString()} on the channel`}
        onPress={() => talkTo(group)}
        accessory={
          isForeman && (
            <IconButton icon="edit-2" label={`Edit ${name}`} onPress={() => openForm(id)} />
          )
        }
      />
    );
  }

  function content(): ReactElement | ReactElement[] {
    if (!map) return error ? <ErrorState message={error} onRetry={reload} /> : <LoadingState />;
    if (map.groups.length > 0) {
      return [...map.groups].sort((a, b) => a.name.localeCompare(b.name)).map(renderGroup);
    }
    return (
      <EmptyState
        icon="users"
        title="No groups yet"
        message={
          isForeman
            ? 'Set up a trade once, then talk to just that crew with one tap.'
            : 'Groups that your foreman puts you in appear here.'
        }
      />
    );
  }

  return (
    <Screen
      scroll
      header={
        <Header
          back
          title="Groups"
          subtitle={map?.groups.length ? 'Tap one to talk to it' : site?.name}
        />
      }
      footer={isForeman && <Button icon="plus" title="New group" onPress={() => openForm()} />}>
      <ReconnectingBanner />
      {content()}
    </Screen>
  );
}
