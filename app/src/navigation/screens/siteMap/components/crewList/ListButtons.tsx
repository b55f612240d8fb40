import {plural, t} from '@lingui/core/macro';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Member} from '@jobsite/core/protocol';
import {Button, IconButton} from 'src/components';
import {COLORS, RADII, SIZES, SPACING} from 'src/constants';
import {idsOf} from 'src/navigation/screens/crew/helpers/decisions';
import {useAppDispatch, useAppSelector} from 'src/redux';
import {peopleToggled, selectSelection} from 'src/redux/targetSlice';

import {useShowOnMap} from '../../contexts';

interface Props {
  people: Member[];
  onSelectedAll?: () => void;
  onDone?: () => void;
}

/** What can be done with everyone whom a list shows. */
export default function ListButtons({people, onSelectedAll, onDone}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const showOnMap = useShowOnMap();
  const selection = useAppSelector(selectSelection);
  const count = people.length;
  return (
    <View style={styles.buttons}>
      {count > 0 && (
        <>
          <IconButton
            icon="zoom-in"
            label={t`Show on map`}
            size={SIZES.glove}
            style={styles.show}
            onPress={() => {
              showOnMap({userIds: idsOf(people)});
              onDone?.();
            }}
          />
          <Button
            kind="secondary"
            title={
              people.every(({userId}) => userId in selection)
                ? t`Deselect all`
                : plural(count, {other: 'Select all #'})
            }
            style={styles.button}
            onPress={() => {
              dispatch(peopleToggled(people));
              onSelectedAll?.();
            }}
          />
        </>
      )}
      {onDone && <Button title={t`Done`} style={styles.done} onPress={onDone} />}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.sm,
  },
  show: {borderRadius: RADII.button, backgroundColor: COLORS.fill},
  button: {flexGrow: 1, flexShrink: 1},
  done: {flexGrow: 1},
});
