import {useLayoutEffect, useRef} from 'react';

import {SCREENS} from 'src/constants';
import {useAppNavigation} from 'src/navigation/types';
import {useAppSelector} from 'src/redux';
import {selectStanding} from 'src/redux/standingSlice';

/** During a shift the app opens on the active site's map, with the list behind it. */
export function useOpenOnShift(): void {
  const navigation = useAppNavigation();
  const standing = useAppSelector(selectStanding);
  const decided = useRef(false);

  useLayoutEffect(() => {
    if (!standing || decided.current) return;
    decided.current = true;
    const {activeSiteId, shiftEndsAt} = standing;
    // A saved standing may be yesterday's.
    const onShift = shiftEndsAt !== null && Date.parse(shiftEndsAt) > Date.now();
    if (onShift && activeSiteId && navigation.isFocused()) {
      navigation.navigate(SCREENS.SITE_MAP, {siteId: activeSiteId});
    }
  }, [navigation, standing]);
}
