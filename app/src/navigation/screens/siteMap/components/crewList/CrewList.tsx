import {i18n} from '@lingui/core';
import {t} from '@lingui/core/macro';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {type ReactElement, useEffect, useMemo, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {RANGE_SIZE, sortByName} from '@jobsite/core/map';
import type {Member} from '@jobsite/core/protocol';
import {Button, EmptyState, ErrorState, LoadingState, SheetInput, TextField} from 'src/components';
import {SPACING} from 'src/constants';
import {isHere} from 'src/navigation/screens/crew/helpers/absent';
import {idsOf} from 'src/navigation/screens/crew/helpers/decisions';
import {searchMembers} from 'src/navigation/screens/crew/helpers/wording';
import {useAbsent} from 'src/navigation/screens/crew/hooks/useAbsent';

import {useScene} from '../../contexts';
import {usePeople} from '../../hooks/useCrew';
import {useInsider} from '../../hooks/useInsider';
import AbsentRow from './AbsentRow';
import CrewRow from './CrewRow';
import FaceGrid from './FaceGrid';
import FilterChips from './FilterChips';
import ListButtons from './ListButtons';
import NameIndex from './NameIndex';
import {FILTERS, ON_SITE} from './filters';

interface Props {
  /** One cluster's people. Without it, the whole crew, and for a foreman those who have gone. */
  userIds?: string[];
  /** Given in a sheet. Beside the map, the list stays open. */
  onDone?: () => void;
}

/** The same choices as the pins, by name, trade or state. It is also the map for a screen reader. */
export default function CrewList({userIds, onDone}: Props): ReactElement {
  const {site, map} = useScene();
  const withAbsent = site.role === 'foreman' && !userIds;
  const insider = useInsider(site);
  const here = usePeople(userIds);
  const absent = useAbsent(withAbsent ? map : null);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(ON_SITE);
  const [rangeIds, setRangeIds] = useState<string[] | null>(null);

  // Beside the map there is a keyboard, and less room.
  const [indexOpen, setIndexOpen] = useState(onDone !== undefined);

  const everyone = useMemo(
    () => [...sortByName(here), ...(absent.people ?? [])],
    [here, absent.people],
  );
  const matching = useMemo(() => searchMembers(everyone, query), [everyone, query]);
  const kept = useMemo(() => matching.filter(filter.keeps), [matching, filter]);
  const callable = useMemo(() => kept.filter(isHere), [kept]);
  // A search for someone who has gone says when they went, and not "Nobody matches".
  const rows =
    query && filter === ON_SITE ? [...kept, ...matching.filter(each => !isHere(each))] : kept;

  const indexable = !query && callable.length > RANGE_SIZE;

  const list = useRef<FlashListRef<Member>>(null);
  useEffect(
    () => list.current?.scrollToOffset({offset: 0, animated: false}),
    [query, filter, indexOpen],
  );

  function emptyState(): ReactElement {
    if (filter.absent && absent.error)
      return <ErrorState message={absent.error} onRetry={absent.reload} />;
    if (filter.absent && !absent.people) return <LoadingState />;
    if (query) {
      return (
        <EmptyState
          icon="search"
          title={t`Nobody matches`}
          message={t`Try part of a name or a trade.`}
        />
      );
    }
    const message =
      filter === ON_SITE
        ? t`Workers join by walking inside the fence.`
        : t`Choose On site to see everyone who is here.`;
    return <EmptyState icon="users" title={i18n._(filter.empty)} message={message} />;
  }

  if (!insider) {
    return (
      <EmptyState
        icon="lock"
        title={t`The crew is hidden`}
        message={t`You see who is here once you are on the site and approved.`}
      />
    );
  }
  if (rangeIds) {
    const back = (): void => setRangeIds(null);
    return <FaceGrid userIds={rangeIds} onPicked={onDone} onBack={back} />;
  }
  return (
    <>
      <View style={styles.search}>
        <View style={styles.field}>
          <TextField
            hideLabel
            as={onDone && SheetInput}
            label={t`Search by name or trade`}
            placeholder={t`Name or trade`}
            icon="search"
            autoCorrect={false}
            returnKeyType="search"
            value={query}
            onChangeText={setQuery}
          />
        </View>
        {indexable && !onDone && (
          <Button
            compact
            kind={indexOpen ? 'primary' : 'secondary'}
            title={t`A–Z`}
            aria-expanded={indexOpen}
            onPress={() => setIndexOpen(!indexOpen)}
          />
        )}
      </View>
      <FilterChips
        filters={FILTERS.filter(each => withAbsent || !each.absent)}
        people={matching}
        chosen={filter}
        onChoose={setFilter}
        wrap={!onDone}
      />
      <FlashList
        ref={list}
        data={rows}
        keyExtractor={({userId}) => userId}
        getItemType={person => (isHere(person) ? 'here' : 'absent')}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{disabled: true}}
        ListHeaderComponent={
          indexable && indexOpen ? (
            <NameIndex people={callable} onChoose={range => setRangeIds(idsOf(range.people))} />
          ) : null
        }
        renderItem={({item}) =>
          isHere(item) ? <CrewRow person={item} /> : <AbsentRow person={item} />
        }
        ListEmptyComponent={emptyState()}
      />
      <ListButtons people={callable} onSelectedAll={userIds && onDone} onDone={onDone} />
    </>
  );
}

const styles = StyleSheet.create({
  field: {flex: 1},
  search: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: 2,
  },
});
