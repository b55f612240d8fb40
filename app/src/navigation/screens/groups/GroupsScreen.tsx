import {plural, t} from '@lingui/core/macro';
import {type ReactElement, useState} from 'react';

import type {Group} from '@jobsite/core/protocol';
import {Banner, Button, EmptyState, ErrorState, Header, LoadingState, Screen} from 'src/components';
import ReconnectingBanner from 'src/components/indicators/ReconnectingBanner';
import {SCREENS} from 'src/constants';
import {useSiteMap} from 'src/hooks/map/useSiteMap';
import {nameOf} from 'src/navigation/screens/crew/helpers/wording';
import type {ScreenProps} from 'src/navigation/types';
import {useAppDispatch} from 'src/redux';
import {targetChosen} from 'src/redux/targetSlice';

import AdditionsSheet from './components/AdditionsSheet';
import GroupRow from './components/GroupRow';
import GroupsElsewhere from './components/GroupsElsewhere';
import {type Addition, useAdditions} from './hooks/useAdditions';

function describeAdditions(additions: Addition[]): string {
  const count = new Set(additions.map(({person}) => person.userId)).size;
  const [name, groupName] = [nameOf(additions[0]!.person), additions[0]!.group.name];
  return additions.length === 1
    ? t`${name} joined ${groupName} by trade.`
    : plural(count, {
        one: '# person joined your groups by trade.',
        other: '# people joined your groups by trade.',
      });
}

export default function GroupsScreen({navigation, route}: ScreenProps<'Groups'>): ReactElement {
  const {siteId} = route.params;
  const dispatch = useAppDispatch();
  const {map, error, reload} = useSiteMap(siteId);
  const additions = useAdditions();
  const [reviewing, setReviewing] = useState(false);
  const site = map?.sites.find(({id}) => id === siteId);
  const foreman = site?.role === 'foreman';

  const openForm = (groupId?: string): void =>
    navigation.navigate(SCREENS.GROUP_FORM, {siteId, groupId});

  function talkTo({id, name}: Group): void {
    dispatch(targetChosen({kind: 'group', id, name}));
    navigation.goBack();
  }

  function content(): ReactElement | ReactElement[] {
    if (!map) return error ? <ErrorState message={error} onRetry={reload} /> : <LoadingState />;
    if (map.groups.length > 0) {
      return [...map.groups]
        .sort((a, b) => a.name.localeCompare(b.name))
        .map(group => (
          <GroupRow
            key={group.id}
            group={group}
            onPress={() => talkTo(group)}
            onEdit={() => openForm(group.id)}
          />
        ));
    }
    return (
      <EmptyState
        icon="users"
        title={t`No groups yet`}
        message={
          foreman
            ? t`Set up a trade once, then talk to just that crew with one tap.`
            : t`Groups that your foreman puts you in appear here.`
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
          title={t`Groups`}
          subtitle={map?.groups.length ? t`Tap one to talk to it` : site?.name}
        />
      }
      footer={foreman && <Button icon="plus" title={t`New group`} onPress={() => openForm()} />}>
      <ReconnectingBanner />
      {map && additions.length > 0 && (
        <Banner
          message={describeAdditions(additions)}
          action={{title: t`Review`, onPress: () => setReviewing(true)}}
        />
      )}
      {content()}
      {map && foreman && <GroupsElsewhere map={map} />}
      {reviewing && <AdditionsSheet onClose={() => setReviewing(false)} />}
    </Screen>
  );
}
