import {plural, t} from '@lingui/core/macro';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Site} from '@jobsite/core/protocol';
import {AppText, IconButton} from 'src/components';
import {SIZES} from 'src/constants';
import {tokenCount} from 'src/helpers/tokens';
import {useAppNavigation} from 'src/navigation/types';
import {useAppSelector} from 'src/redux';
import {selectSiteLabel} from 'src/redux/sitesSlice';

import {useInsider} from '../hooks/useInsider';

interface Props {
  site: Site | undefined;
  children?: ReactNode;
}

function summaryOf({status, tokenBalance, onShiftCount}: Site): string {
  const tokens = tokenCount(tokenBalance);
  if (status !== 'live') return `${status === 'paused' ? t`Paused` : t`Archived`} · ${tokens}`;
  return `${tokens} · ${plural(onShiftCount, {other: '# on shift'})}`;
}

export default function TopBar({site, children}: Props): ReactElement {
  const navigation = useAppNavigation();
  const insider = useInsider(site);
  const title = useAppSelector(state => site && selectSiteLabel(state, site));
  return (
    <View style={styles.bar}>
      <IconButton
        icon="arrow-left"
        label={t`Back`}
        size={SIZES.glove}
        onPress={navigation.goBack}
      />
      <View style={styles.text}>
        <AppText role="heading" variant="heading" numberOfLines={1}>
          {title ?? t`Site`}
        </AppText>
        {site && insider && (
          <AppText testID="site-summary" variant="caption" numberOfLines={1}>
            {summaryOf(site)}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', alignItems: 'center'},
  text: {flex: 1},
});
