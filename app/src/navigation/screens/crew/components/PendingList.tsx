import {plural, t} from '@lingui/core/macro';
import {FlashList} from '@shopify/flash-list';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Member, SiteMap} from '@jobsite/core/protocol';
import {Button, FieldError} from 'src/components';
import {SPACING} from 'src/constants';
import {listFacts} from 'src/helpers/listFacts';
import {mainSiteOf} from 'src/navigation/screens/siteMap/helpers/sites';

import {idsOf} from '../helpers/decisions';
import {describeArrival} from '../helpers/wording';
import {useDecision} from '../hooks/useDecision';
import PersonRow from './PersonRow';
import ReturningOffer from './ReturningOffer';

interface Props {
  map: SiteMap;
  waiting: Member[];
  /** Small buttons, for the panel beside the map. */
  compact?: boolean;
}

function describeWait(person: Member): string {
  if (!person.approvedBefore) return describeArrival(person);
  return person.approvedToday ? t`Approved earlier today` : t`Approved before`;
}

/** People are named one by one, so "all" never admits someone who arrives after the press. */
export default function PendingList({map, waiting, compact = false}: Props): ReactElement {
  const mainSite = mainSiteOf(map);
  const {request, underWay, error} = useDecision(mainSite);
  const [ticked, setTicked] = useState<ReadonlySet<string>>(new Set());
  const selected = waiting.filter(({userId}) => ticked.has(userId));
  // Someone who leaves the list is not ticked when they next come to it.
  if (selected.length < ticked.size) setTicked(new Set(idsOf(selected)));
  const returning = waiting.filter(({approvedBefore}) => approvedBefore);
  const [selectedCount, waitingCount] = [selected.length, waiting.length];
  const someTicked = selectedCount > 0;

  function toggle({userId}: Member): void {
    const next = new Set(ticked);
    if (!next.delete(userId)) next.add(userId);
    setTicked(next);
  }

  return (
    <>
      <FlashList
        data={waiting}
        extraData={ticked}
        keyExtractor={({userId}) => userId}
        maintainVisibleContentPosition={{disabled: true}}
        ListHeaderComponent={
          <ReturningOffer
            mainSite={mainSite}
            returning={returning}
            onApprove={
              returning.length > 1 && returning.length < waitingCount
                ? () => request('approve', returning)
                : undefined
            }
          />
        }
        renderItem={({item: person}) => (
          <PersonRow
            person={person}
            note={listFacts(
              map.sites.find(({id, type}) => id === person.siteId && type === 'off')?.name,
              describeWait(person),
            )}
            tick={{checked: ticked.has(person.userId), onToggle: () => toggle(person)}}
          />
        )}
      />
      <View style={styles.footer}>
        <FieldError message={error} />
        <View style={styles.pair}>
          <Button
            compact={compact}
            kind="secondary"
            title={t`Reject`}
            disabled={!someTicked || underWay !== null}
            onPress={() => request('reject', selected)}
          />
          <Button
            compact={compact}
            kind={someTicked ? 'primary' : 'secondary'}
            title={
              someTicked
                ? plural(selectedCount, {other: 'Approve selected (#)'})
                : t`Approve selected`
            }
            disabled={!someTicked || underWay !== null}
            onPress={() => request('approve', selected)}
            style={styles.wide}
          />
        </View>
        <Button
          compact={compact}
          kind={someTicked ? 'secondary' : 'primary'}
          title={plural(waitingCount, {other: 'Approve all (#)'})}
          busy={underWay === 'approve'}
          disabled={underWay !== null}
          onPress={() => request('approve', waiting)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: {gap: SPACING.sm, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.md},
  pair: {flexDirection: 'row', gap: SPACING.sm},
  wide: {flex: 1},
});
