import type {ReactElement} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';

import {type Person, lookOf} from '@jobsite/core/map';
import {AppText} from 'src/components';
import {RADII, SPACING} from 'src/constants';

import {FLOATING} from '../helpers/floating';
import {useHighlights} from '../hooks/useCrew';
import DockedPin, {DOCKED_WIDTH} from './DockedPin';

interface Props {
  people: Person[];
  onPress: (person: Person) => void;
  onLongPress: (person: Person) => void;
}

/** Those with no position to show, as pins that work like any other. */
export default function Dock({people, onPress, onLongPress}: Props): ReactElement | null {
  const highlights = useHighlights();
  if (people.length === 0) return null;
  return (
    <View testID="dock" style={styles.dock}>
      <AppText variant="caption" numberOfLines={1} style={styles.title}>
        {people.length > 1 ? `No position · ${people.length.toLocaleString()}` : 'No position'}
      </AppText>
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        data={people}
        extraData={highlights}
        initialNumToRender={6}
        windowSize={2}
        style={{width: Math.min(people.length, 3.5) * DOCKED_WIDTH}}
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
  );
}

const styles = StyleSheet.create({
  dock: {...FLOATING, alignItems: 'center', borderRadius: RADII.button, overflow: 'hidden'},
  title: {alignSelf: 'flex-start', paddingHorizontal: SPACING.sm, paddingTop: SPACING.xs},
});
