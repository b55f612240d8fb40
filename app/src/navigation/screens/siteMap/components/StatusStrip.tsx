import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Banner} from 'src/components';
import LocationBanner from 'src/components/location/LocationBanner';
import StandingLine from 'src/components/standing/StandingLine';
import OutOfTokensBanner from 'src/components/tokens/OutOfTokensBanner';
import {COLORS} from 'src/constants';
import {useAppSelector} from 'src/redux';
import {selectLink} from 'src/redux/radioSlice';

import type {Scene} from '../types';
import TalkerLine from './TalkerLine';

/** Under the title: where the user stands or who is talking, and what needs attention. */
export default function StatusStrip({
  site,
  map,
  error,
}: Scene & {error: string | null}): ReactElement {
  const reconnecting = useAppSelector(selectLink) === 'reconnecting';
  const short = map.sites.find(({outOfTokens, status}) => outOfTokens && status === 'live');
  return (
    <View style={styles.strip}>
      <View>
        <StandingLine siteId={site.id} />
        <TalkerLine />
      </View>
      {!reconnecting && (
        <>
          {error && <Banner message={`The map may be out of date. ${error}`} />}
          <OutOfTokensBanner site={short ?? site} />
          <LocationBanner />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {borderBottomWidth: 1, borderColor: COLORS.hairline},
});
