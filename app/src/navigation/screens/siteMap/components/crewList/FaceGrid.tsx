import {t} from '@lingui/core/macro';
import {FlashList} from '@shopify/flash-list';
import {type ReactElement, useMemo} from 'react';
import {StyleSheet} from 'react-native';

import {sortByName} from '@jobsite/core/map';
import {Button} from 'src/components';
import {SPACING} from 'src/constants';

import {usePeople} from '../../hooks/useCrew';
import Face from './Face';

interface Props {
  userIds: string[];
  onPicked?: () => void;
  onBack: () => void;
}

/** One range of the name index. New arrivals stay out of it, so no face moves under a finger. */
export default function FaceGrid({userIds, onPicked, onBack}: Props): ReactElement {
  const people = usePeople(userIds);
  const sorted = useMemo(() => sortByName(people), [people]);
  return (
    <>
      <FlashList
        data={sorted}
        numColumns={4}
        keyExtractor={({userId}) => userId}
        contentContainerStyle={styles.grid}
        renderItem={({item}) => <Face person={item} onPicked={onPicked} />}
      />
      <Button
        kind="secondary"
        icon="arrow-left"
        title={t`All names`}
        style={styles.back}
        onPress={onBack}
      />
    </>
  );
}

const styles = StyleSheet.create({
  grid: {paddingHorizontal: SPACING.sm},
  back: {marginHorizontal: SPACING.gutter, marginTop: SPACING.sm},
});
