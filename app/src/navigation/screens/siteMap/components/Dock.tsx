import {i18n} from '@lingui/core';
import {t} from '@lingui/core/macro';
import type {ReactElement} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';

import {type Person, lookOf} from '@jobsite/core/map';
import {AppText} from 'src/components';
import {COLORS, SIZES, SPACING} from 'src/constants';

import {useHighlights} from '../hooks/useCrew';
import DockedPin, {DOCKED_WIDTH} from './DockedPin';

interface Props {
  people: Person[];
  onPress: (person: Person) => void;
  onLongPress: (person: Person) => void;
}

/** Those with no position to show, along the map's foot, as pins that work like any other. */
export default function Dock({people, onPress, onLongPress}: Props): ReactElement | null {
  const highlights = useHighlights();
  if (people.length === 0) return null;
  return (
    <View testID="dock" style={styles.dock}>
      <View style={styles.column}>
        <View style={styles.title}>
          <AppText variant="caption">{t`No position`}</AppText>
          <AppText variant="label">{i18n.number(people.length)}</AppText>
        </View>
        <FlatList
          horizontal
          showsHorizontalScrollIndicator={false}
          data={people}
          extraData={highlights}
          windowSize={2}
          keyExtractor={({userId}) => userId}
          getItemLayout={(_people, index) => ({
            index,
            length: DOCKED_WIDTH,
            offset: index * DOCKED_WIDTH,
          })}
          renderItem={({item}) => (
            <DockedPin
              look={lookOf(item, highlights)}
              onPress={() => onPress(item)}
              onLongPress={() => onLongPress(item)}
            />
          )}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {borderTopWidth: 1, borderColor: COLORS.hairline, backgroundColor: COLORS.fill},
  column: {
    width: '100%',
    maxWidth: SIZES.column,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
  },
  title: {paddingLeft: SPACING.gutter, paddingRight: SPACING.sm},
});
