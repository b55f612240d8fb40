import {plural, t} from '@lingui/core/macro';
import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Badge, IconButton} from 'src/components';
import {SCREENS, SIZES} from 'src/constants';
import {useSheetHost} from 'src/contexts/SheetHost';
import {useWaiting} from 'src/navigation/screens/crew/hooks/useWaiting';
import {useAdditions} from 'src/navigation/screens/groups/hooks/useAdditions';
import {useAppNavigation} from 'src/navigation/types';

import {useScene} from '../contexts';
import MenuSheet from './sheets/MenuSheet';

/** The ways to Pending and to the menu, each with a count of what awaits the foreman there. */
export default function TopButtons(): ReactElement {
  const navigation = useAppNavigation();
  const {site} = useScene();
  const {present} = useSheetHost();
  const waitingCount = useWaiting().length;
  const additions = useAdditions();
  return (
    <>
      {site.role === 'foreman' && waitingCount > 0 && (
        <BadgedButton
          icon="user-plus"
          label={plural(waitingCount, {other: '# waiting for approval'})}
          count={waitingCount}
          onPress={() => navigation.navigate(SCREENS.PENDING, {siteId: site.id})}
        />
      )}
      <BadgedButton
        icon="more-vertical"
        label={t`Site menu`}
        count={additions.length}
        onPress={() => present(<MenuSheet />)}
      />
    </>
  );
}

function BadgedButton({
  count,
  ...button
}: ComponentProps<typeof IconButton> & {count: number}): ReactElement {
  return (
    <View>
      <IconButton size={SIZES.glove} {...button} />
      <View aria-hidden pointerEvents="none" style={styles.badge}>
        <Badge count={count} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {position: 'absolute', top: 4, right: 2},
});
