import {t} from '@lingui/core/macro';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {RADIUS_RANGE_M, type SiteType} from '@jobsite/core/protocol';
import {AppText, IconButton, RangeSlider} from 'src/components';
import {COLORS} from 'src/constants';

import {formatDistance} from '../helpers/wording';

const STEP_M = {main: 10, off: 5};
const GPS_ERROR_M = 50;

interface Props {
  type: SiteType;
  radiusM: number;
  onChange: (radiusM: number) => void;
}

export default function RadiusField({type, radiusM, onChange}: Props): ReactElement {
  const {min, max} = RADIUS_RANGE_M[type];
  const step = STEP_M[type];
  const set = (value: number): void => onChange(Math.min(max, Math.max(min, Math.round(value))));
  const gpsError = formatDistance(GPS_ERROR_M);
  return (
    <View>
      <View style={styles.row}>
        <AppText variant="label">{t`Radius`}</AppText>
        <AppText testID="radius" variant="strong">
          {formatDistance(radiusM)}
        </AppText>
      </View>
      <View style={styles.row}>
        <IconButton
          icon="minus"
          label={t`Smaller`}
          disabled={radiusM <= min}
          onPress={() => set(radiusM - step)}
        />
        <RangeSlider
          key={type}
          label={t`Radius in metres`}
          reading={formatDistance(radiusM)}
          value={radiusM}
          range={[min, max]}
          step={step}
          onChange={set}
        />
        <IconButton
          icon="plus"
          label={t`Larger`}
          disabled={radiusM >= max}
          onPress={() => set(radiusM + step)}
        />
      </View>
      {radiusM < GPS_ERROR_M && (
        <AppText role="status" variant="quiet" color={COLORS.amber}>
          {t`A fence under ${gpsError} is close to GPS error. People near its edge may drop in and out.`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between'},
});
