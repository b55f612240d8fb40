import {t} from '@lingui/core/macro';
import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import type {Chosen} from '@jobsite/core/map';
import {IconButton} from 'src/components';
import {COLORS, SCREENS, SIZES, SPACING} from 'src/constants';
import {useSheetHost} from 'src/contexts/SheetHost';
import {useAppNavigation} from 'src/navigation/types';
import {useAppDispatch, useAppSelector} from 'src/redux';
import {selectAim, targetChosen} from 'src/redux/targetSlice';

import {useScene} from '../contexts';
import {fencesOf} from '../helpers/sites';
import GloveChip from './GloveChip';
import SelectionChips from './SelectionChips';
import CrewSheet from './sheets/CrewSheet';

/** Everyone, the user's groups and the Off Sites, after what can be done with a selection. */
export default function TargetRow({withSearch}: {withSearch: boolean}): ReactElement {
  const {site, map} = useScene();
  const {present} = useSheetHost();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {selection, chosen} = useAppSelector(selectAim);
  const selecting = Object.keys(selection).length > 0;
  const choice = (target: Chosen | null): {selected: boolean; onPress: () => void} => ({
    selected: !selecting && chosen?.id === target?.id,
    onPress: () => dispatch(targetChosen(target)),
  });

  return (
    <View style={styles.edge}>
      <View style={styles.row}>
        {withSearch && (
          <IconButton
            icon="search"
            label={t`Find people`}
            size={SIZES.glove}
            onPress={() => present(<CrewSheet />)}
          />
        )}
        {/* A new selection starts the row afresh, so that its actions are in view. */}
        <ScrollView
          key={String(selecting)}
          horizontal
          showsHorizontalScrollIndicator={!withSearch}
          contentContainerStyle={[styles.chips, !withSearch && styles.inset]}>
          {selecting && <SelectionChips />}
          <GloveChip label={t`Everyone`} {...choice(null)} />
          {[...map.groups]
            .sort((a, b) => a.name.localeCompare(b.name))
            .map(({id, name, colour}) => (
              <GloveChip
                key={id}
                label={name}
                dot={colour}
                {...choice({kind: 'group', id, name})}
              />
            ))}
          {fencesOf({site, map})
            .filter(({type}) => type === 'off')
            .map(({id, name}) => (
              <GloveChip key={id} label={name} icon="flag" {...choice({kind: 'site', id, name})} />
            ))}
          {site.role === 'foreman' && (
            <GloveChip
              label={t`Add a group`}
              icon="plus"
              onPress={() => navigation.navigate(SCREENS.GROUP_FORM, {siteId: site.id})}
            />
          )}
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  edge: {borderTopWidth: 1, borderColor: COLORS.hairline, paddingVertical: 2},
  row: {
    width: '100%',
    maxWidth: SIZES.column,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
  },
  inset: {paddingLeft: SPACING.sm},
  chips: {paddingRight: SPACING.md},
});
