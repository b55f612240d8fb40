import {useLayoutEffect, useRef} from 'react';

import {SCREENS} from 'src/constants';
import {useAppNavigation} from 'src/navigation/types';
import {useAppSelector} from 'src/redux';
import {selectWorking} from 'src/redux/phoneSlice';
import {selectStanding} from 'src/redux/standingSlice';

/**
 * During a shift the app opens on the active site's map, with the list behind it. A shift begun
 * outside the fence opens it on walking in.
 */
export function useOpenOnShift(): void {
  const navigation = useAppNavigation();
  const standing = useAppSelector(selectStanding);
  const working = useAppSelector(selectWorking);
  const mapIsDue = useRef(true);

  useLayoutEffect(() => {
    if (!standing) return;
    const {activeSiteId, shiftEndsAt} = standing;
    // A saved standing may be yesterday's.
    const onShift = working && shiftEndsAt !== null && Date.parse(shiftEndsAt) > Date.now();
    if (mapIsDue.current && onShift && activeSiteId && navigation.isFocused()) {
      navigation.navigate(SCREENS.SITE_MAP, {siteId: activeSiteId});
    }
    mapIsDue.current = onShift && !activeSiteId;
  }, [navigation, standing, working]);
}
