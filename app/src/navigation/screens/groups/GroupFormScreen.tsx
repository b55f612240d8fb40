import {t} from '@lingui/core/macro';
import type {ReactElement} from 'react';

import {ErrorState, Header, LoadingState, Screen} from 'src/components';
import {useSiteMap} from 'src/hooks/map/useSiteMap';
import {useAbsent} from 'src/navigation/screens/crew/hooks/useAbsent';
import type {ScreenProps} from 'src/navigation/types';

import GroupForm from './components/GroupForm';

export default function GroupFormScreen({route}: ScreenProps<'GroupForm'>): ReactElement {
  const {siteId, groupId, memberIds = []} = route.params;
  const live = useSiteMap(siteId);
  const absent = useAbsent(live.map);

  if (live.map && absent.people) {
    return (
      <GroupForm map={live.map} absent={absent.people} groupId={groupId} firstIds={memberIds} />
    );
  }
  const {error, reload} = live.map ? absent : live;
  return (
    <Screen header={<Header back title={groupId ? t`Edit group` : t`New group`} />}>
      {error ? <ErrorState message={error} onRetry={reload} /> : <LoadingState />}
    </Screen>
  );
}
