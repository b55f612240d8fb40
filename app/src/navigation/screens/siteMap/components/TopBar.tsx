import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {isInsider} from '@jobsite/core/map';
import type {Site, SiteMap} from '@jobsite/core/protocol';
import {AppText, Badge, IconButton} from 'src/components';
import {SCREENS, SIZES} from 'src/constants';
import {useSheetHost} from 'src/contexts/SheetHost';
import {countOf} from 'src/helpers/text';
import {useAppNavigation} from 'src/navigation/types';
import {useAppSelector} from 'src/redux';
import {selectStanding} from 'src/redux/standingSlice';

import {pendingCountOf} from '../helpers/sites';
import MenuSheet from './sheets/MenuSheet';

interface Props {
  site: Site | undefined;
  map: SiteMap | null;
}

function summaryOf({status, tokenBalance, onShiftCount}: Site): string {
  const tokens = countOf(tokenBalance, 'token');
  if (status !== 'live') return `${status === 'paused' ? 'Paused' : 'Archived'} · ${tokens}`;
  return `${tokens} · ${onShiftCount.toLocaleString()} on shift`;
}

export default function TopBar({site, map}: Props): ReactElement {
  const sheets = useSheetHost();
  const navigation = useAppNavigation();
  const standing = useAppSelector(selectStanding);
  // The server gives anyone else zeros, which are not true.
  const insider = site && standing && isInsider(site, standing);
  const waiting = map ? pendingCountOf(map) : 0;
  return (
    <View style={styles.bar}>
      <IconButton icon="arrow-left" label="Back" size={SIZES.glove} onPress={navigation.goBack} />
      <View style={styles.text}>
        <AppText role="heading" variant="heading" numberOfLines={1}>
          {site?.name ?? 'Site'}
        </AppText>
        {site && insider && (
          <AppText testID="site-summary" variant="caption" numberOfLines={1}>
            {summaryOf(site)}
          </AppText>
        )}
      </View>
      {site && waiting > 0 && (
        <View>
          <IconButton
            icon="user-plus"
            label={`${waiting} waiting for approval`}
            size={SIZES.glove}

            onPress={() => navigation.navigate(SCREENS.PENDING, {siteId: site.id})}
          />
          <View aria-hidden pointerEvents="none" style={styles.badge}>
            <Badge count={waiting} />
          </View>
        </View>
      )}
      {map && (
        <IconButton
          icon="more-vertical"
          label="Site menu"
          size={SIZES.glove}
          onPress={() => sheets.present(<MenuSheet />)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', alignItems: 'center'},
  text: {flex: 1},
  badge: {position: 'absolute', top: 4, right: -2},
});
