import {plural, t} from '@lingui/core/macro';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Badge, Dot, IconButton} from 'src/components';
import {COLORS, SCREENS, SIZES} from 'src/constants';
import {useSheetHost} from 'src/contexts/SheetHost';
import {useWaiting} from 'src/navigation/screens/crew/hooks/useWaiting';
import {useAdditions} from 'src/navigation/screens/groups/hooks/useAdditions';
import {useAppNavigation} from 'src/navigation/types';

import {useScene} from '../contexts';
import MenuSheet from './sheets/MenuSheet';

/** The ways to Pending and to the menu, each marked when something awaits the foreman there. */
export default function TopButtons(): ReactElement {
  const navigation = useAppNavigation();
  const {site} = useScene();
  const {present} = useSheetHost();
  const waitingCount = useWaiting().length;
  const additions = useAdditions();
  return (
    <>
      {site.role === 'foreman' && waitingCount > 0 && (
        <View>
          <IconButton
            icon="user-plus"
            label={plural(waitingCount, {other: '# waiting for approval'})}
            size={SIZES.glove}
            onPress={() => navigation.navigate(SCREENS.PENDING, {siteId: site.id})}
          />
          <View aria-hidden pointerEvents="none" style={styles.badge}>
            <Badge count={waitingCount} />
          </View>
        </View>
      )}
      <View>
        <IconButton
          icon="more-vertical"
          label={t`Site menu`}
          size={SIZES.glove}
          onPress={() => present(<MenuSheet />)}
        />
        {additions.length > 0 && (
          <View pointerEvents="none" style={styles.dot}>
            <Dot color={COLORS.accent} />
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  badge: {position: 'absolute', top: 4, right: -2},
  dot: {position: 'absolute', top: 12, right: 10},
});
