import {FlashList} from '@shopify/flash-list';
import {type ReactElement, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Member} from '@jobsite/core/protocol';
import {
  Button,
  ConfirmSheet,
  EmptyState,
  ErrorState,
  FieldError,
  Header,
  LoadingState,
  PersonCheckRow,
  Screen,
} from 'src/components';
import ReconnectingBanner from 'src/components/indicators/ReconnectingBanner';
import OutOfTokensBanner from 'src/components/tokens/OutOfTokensBanner';
import {COLORS, SPACING} from 'src/constants';
import {countOf} from 'src/helpers/text';
import {shortTime} from 'src/helpers/time';
import {decide} from 'src/hooks/map/decide';
import {useSiteMap} from 'src/hooks/map/useSiteMap';
import {useAction} from 'src/hooks/ui/useAction';
import type {ScreenProps} from 'src/navigation/types';

const keyOf = (member: Member): string => `${member.siteId} ${member.userId}`;

const returningThenLongestWait = (a: Member, b: Member): number =>
  Number(b.approvedToday) - Number(a.approvedToday) ||
  Date.parse(a.joinedAt) - Date.parse(b.joinedAt);

export default function PendingScreen({navigation, route}: ScreenProps<'Pending'>): ReactElement {
  const {siteId} = route.params;
  const {map, error, reload} = useSiteMap(siteId);
  const [ticked, setTicked] = useState<ReadonlySet<string>>(new Set());
  const [rejecting, setRejecting] = useState<Member[] | null>(null);
  const members = map?.members;
  const waiting = useMemo(
    () => members?.filter(({state}) => state === 'pending').sort(returningThenLongestWait) ?? [],
    [members],
  );
  const selected = waiting.filter(member => ticked.has(keyOf(member)));

  // The people are named one by one, so "all" never admits someone who arrives after the press.
  async function settle(decision: 'approve' | 'reject', people: Member[]): Promise<void> {
    await decide(decision, people);
    setTicked(new Set());
  }
  const approve = useAction((people: Member[]) => settle('approve', people));

  function toggle(member: Member): void {
    const next = new Set(ticked);
    if (!next.delete(keyOf(member))) next.add(keyOf(member));
    setTicked(next);
  }

  function describe(member: Member): string {
    const fence = map?.sites.find(site => site.id === member.siteId);
    return [
      member.trade,
      fence?.type === 'off' && fence.name,
      member.approvedToday ? 'Approved earlier today' : `Arrived ${shortTime(member.joinedAt)}`,
    ]
      .filter(Boolean)
      .join(' · ');
  }

  function content(): ReactElement {
    if (!map) return error ? <ErrorState message={error} onRetry={reload} /> : <LoadingState />;
    if (waiting.length === 0) {
      return (
        <EmptyState
          icon="user-check"
          title="Nobody is waiting"
          message="People who walk in appear here until you approve them."
          action={{title: 'Back to the map', onPress: navigation.goBack}}
        />
      );
    }
    return (
      <FlashList
        data={waiting}
        extraData={ticked}
        keyExtractor={keyOf}
        maintainVisibleContentPosition={{disabled: true}}
        renderItem={({item}) => (
          <PersonCheckRow
            person={item}
            ring={COLORS.red}
            subtitle={describe(item)}
            checked={ticked.has(keyOf(item))}
            onToggle={() => toggle(item)}
          />
        )}
      />
    );
  }

  const nothingTicked = selected.length === 0;
  const footer = waiting.length > 0 && (
    <>
      <FieldError message={approve.error} />
      <View style={styles.pair}>
        <Button
          kind="secondary"
          title="Reject"
          disabled={nothingTicked}
          onPress={() => setRejecting(selected)}
        />
        <Button
          kind={nothingTicked ? 'secondary' : 'primary'}
          title={nothingTicked ? 'Approve selected' : `Approve selected (${selected.length})`}
          disabled={nothingTicked}
          onPress={() => approve.run(selected)}
          style={styles.wide}
        />
      </View>
      <Button
        kind={nothingTicked ? 'primary' : 'secondary'}
        title={`Approve all (${waiting.length})`}
        busy={approve.busy}
        onPress={() => approve.run(waiting)}
      />
    </>
  );

  const site = map?.sites.find(({id}) => id === siteId);
  return (
    <Screen header={<Header back title="Pending" subtitle={site?.name} />} footer={footer}>
      <ReconnectingBanner />
      {site && <OutOfTokensBanner site={site} />}
      {content()}
      {rejecting && (
        <ConfirmSheet
          title={`Reject ${rejecting.length === 1 ? rejecting[0]?.displayName : countOf(rejecting.length, 'person', 'people')}?`}
          message="They cannot ask to join again until tomorrow."
          confirmTitle="Reject for today"
          onConfirm={() => settle('reject', rejecting)}
          onClose={() => setRejecting(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pair: {flexDirection: 'row', gap: SPACING.sm},
  wide: {flex: 1},
});
