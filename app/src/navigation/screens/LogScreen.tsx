import type {ReactElement} from 'react';

import {SECOND_MS, type Transmission} from '@jobsite/core/protocol';
import {queries} from 'src/apis/queries';
import {
  AppText,
  EmptyState,
  Header,
  IconButton,
  type IconName,
  IconTile,
  PagedList,
  Row,
  Screen,
} from 'src/components';
import {countOf} from 'src/helpers/text';
import {shortTime} from 'src/helpers/time';
import type {ScreenProps} from 'src/navigation/types';
import {useAppSelector} from 'src/redux';
import {selectSite} from 'src/redux/sitesSlice';

const ICONS: Record<Transmission['targetKind'], IconName> = {
  user: 'user',
  selection: 'check-circle',
  group: 'users',
  all: 'radio',
};

function targetOf({targetKind, targetName, recipientCount}: Transmission): string {
  const people = countOf(recipientCount, 'person', 'people');
  if (targetKind === 'all') return `everyone · ${people}`;
  if (targetKind === 'group') return `${targetName ?? 'a group'} · ${people}`;
  return targetName ?? people;
}

function renderCall(call: Transmission): ReactElement {
  const seconds = Math.max(1, Math.round(call.durationMs / SECOND_MS));
  return (
    <Row
      testID="log-row"
      left={<IconTile name={ICONS[call.targetKind]} />}
      title={call.speakerName ?? 'Deleted account'}
      subtitle={`To ${targetOf(call)} · ${seconds}\u00a0s`}
      right={<AppText variant="caption">{shortTime(call.startedAt)}</AppText>}
    />
  );
}

export default function LogScreen({route}: ScreenProps<'Log'>): ReactElement {
  const {siteId} = route.params;
  const site = useAppSelector(state => selectSite(state, siteId));
  const log = queries.useLogInfiniteQuery(siteId);
  const refresh = <IconButton icon="refresh-cw" label="Refresh" onPress={() => log.refetch()} />;
  return (
    <Screen header={<Header back title="Transmission log" subtitle={site?.name} right={refresh} />}>
      <PagedList
        query={log}
        renderItem={renderCall}
        empty={
          <EmptyState
            icon="radio"
            title="No calls yet"
            message="Who called whom, and when, is listed here. Voice is never recorded."
          />
        }
      />
    </Screen>
  );
}
