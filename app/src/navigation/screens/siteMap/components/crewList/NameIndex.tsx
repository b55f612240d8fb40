import {t} from '@lingui/core/macro';
import {type ReactElement, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';

import {type NameRange, nameRanges} from '@jobsite/core/map';
import type {Member} from '@jobsite/core/protocol';
import {AppText, Touchable} from 'src/components';
import {COLORS, RADII, SIZES, SPACING} from 'src/constants';

interface Props {
  /** Sorted by name. */
  people: Member[];
  onChoose: (range: NameRange<Member>) => void;
}

/** Takes a gloved hand to any name in a long list without the keyboard. */
export default function NameIndex({people, onChoose}: Props): ReactElement {
  const ranges = useMemo(() => nameRanges(people), [people]);
  return (
    <View testID="name-index" style={styles.grid}>
      {ranges.map(range => {
        const {from, to} = range;
        return (
          <Touchable
            key={range.people[0]!.userId}
            style={styles.key}
            onPress={() => onChoose(range)}>
            <AppText variant="label" centred numberOfLines={1}>
              {from}
            </AppText>
            {to !== from && (
              <AppText variant="caption" centred numberOfLines={1}>
                {t({message: `to ${to}`, context: 'end of a range of names'})}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: SPACING.gutter - 2},
  key: {
    width: '25%',
    minHeight: SIZES.glove,
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: COLORS.white,
    borderRadius: RADII.field,
    backgroundColor: COLORS.fill,
  },
});
