import {t} from '@lingui/core/macro';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Rect, Size} from '@jobsite/core/map';
import {SIZES, SPACING} from 'src/constants';
import {useAppDispatch, useAppSelector} from 'src/redux';
import {settingsChanged} from 'src/redux/settingsSlice';

import MapButton from './MapButton';
import {HAS_GOOGLE_MAP} from './google';

export const useSatellite = (): boolean =>
  useAppSelector(state => HAS_GOOGLE_MAP && state.settings.satellite);

/** Google's logo and terms, or the scale bar. */
const FOOT_PX = 26;

/** Where no pin may go: under the row, when it is given this many buttons, and along the foot. */
export function coveredParts(count: number, map: Size): [row: Rect, foot: Rect] {
  const width = (count + Number(HAS_GOOGLE_MAP)) * SIZES.glove + SPACING.xs;
  return [
    {x: map.width - width, y: 0, width, height: SIZES.glove},
    {x: 0, y: map.height - FOOT_PX, width: map.width, height: FOOT_PX},
  ];
}

/** At the top, since Google's logo and terms are at the foot. */
export default function MapButtons({children}: {children: ReactNode}): ReactElement {
  const dispatch = useAppDispatch();
  const satellite = useSatellite();
  return (
    <View pointerEvents="box-none" style={styles.row}>
      {HAS_GOOGLE_MAP && (
        <MapButton
          icon={satellite ? 'map' : 'globe'}
          label={satellite ? t`Street map` : t`Satellite view`}
          onPress={() => dispatch(settingsChanged({satellite: !satellite}))}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {position: 'absolute', top: 2, right: SPACING.xs, flexDirection: 'row'},
});
