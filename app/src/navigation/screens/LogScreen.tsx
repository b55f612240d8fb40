import {t} from '@lingui/core/macro';
import {type ReactElement, useState} from 'react';

import type {Transmission} from '@jobsite/core/protocol';
import {queries} from 'src/apis/queries';
import {selectOnJob} from 'src/calls/selectOnJob';
import {nameOrUnknown} from 'src/calls/wording/incoming';
import {
  AppText,
  Banner,
  EmptyState,
  Header,
  type IconName,
  IconTile,
  PagedList,
  Row,
  Screen,
} from 'src/components';
import ReconnectingBanner from 'src/components/indicators/ReconnectingBanner';
import {shortTime} from 'src/helpers/time';
import type {ScreenProps} from 'src/navigation/types';
import {useAppSelector} from 'src/redux';
import {selectIsReconnecting} from 'src/redux/radioSlice';
import {selectSite} from 'src/redux/sitesSlice';

import TransmissionSheet from './log/TransmissionSheet';
import {useLogUpdates} from './log/useLogUpdates';
import {describeResult, describeTarget} from './log/wording';

const ICONS: Record<Transmission['targetKind'], IconName> = {
  user: 'user',
  selection: 'map-pin',
  group: 'users',
  all: 'radio',
};

export default function LogScreen({route}: ScreenProps<'Log'>): ReactElement {
  const {siteId} = route.params;
  const site = useAppSelector(state => selectSite(state, siteId));
  const userId = useAppSelector(state => state.session.user?.id);
  const reconnecting = useAppSelector(selectIsReconnecting);
  const log = queries.useLogInfiniteQuery(siteId);
  useLogUpdates(log);

  const [tapped, setTapped] = useState<Transmission | null>(null);
  const opened =
    tapped &&
    (log.data?.pages.flatMap(page => page.items).find(({id}) => id === tapped.id) ?? tapped);

  return (
    <Screen header={<Header back title={t`Transmission log`} subtitle={site?.name} />}>
      <ReconnectingBanner />
      {log.isError && log.data && !reconnecting && (
        <Banner
          message={t`The log could not be refreshed, so it may be out of date.`}
          action={{title: t`Refresh`, onPress: () => log.refetch()}}
        />
      )}
      <PagedList
        query={log}
        renderItem={transmission => (
          <Row
            testID="log-row"
            left={<IconTile name={ICONS[transmission.targetKind]} />}
            title={nameOrUnknown(transmission.speakerName)}
            subtitle={`${describeTarget(transmission)}\n${describeResult(transmission)}`}
            right={<AppText variant="caption">{shortTime(transmission.startedAt)}</AppText>}
            onPress={() => setTapped(transmission)}
          />
        )}
        empty={
          <EmptyState
            icon="radio"
            title={site?.role === 'foreman' ? t`No calls yet` : t`No calls from you or to you`}
            message={t`Who called whom, and when, is listed here. Voice is never recorded.`}
          />
        }
      />
      {opened && (
        <TransmissionSheet
          transmission={opened}
          showsReceipts={site?.role === 'foreman' || opened.speakerId === userId}
          onCallAgain={people => {
            setTapped(null);
            selectOnJob(siteId, people);
          }}
          onClose={() => setTapped(null)}
        />
      )}
    </Screen>
  );
}
