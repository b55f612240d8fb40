import {useEffect} from 'react';

import {SCREENS} from 'src/constants';
import {useAppNavigation} from 'src/navigation/types';
import {useAppDispatch, useAppSelector} from 'src/redux';
import {destinationChanged} from 'src/redux/phoneSlice';

/** Goes back to a screen that is open already, and does not stack a second. */
const REUSE = {pop: true};

/** Opens the screen that was asked for from outside React. Home lies under every other screen. */
export function useDestination(): void {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const destination = useAppSelector(state => state.phone.destination);

  useEffect(() => {
    if (!destination) return;
    dispatch(destinationChanged(null));
    if (destination.screen === SCREENS.SITES) {
      return navigation.navigate(SCREENS.TABS, {screen: SCREENS.SITES}, REUSE);
    }
    const {screen, ...params} = destination;
    if (screen === SCREENS.TOKENS) navigation.navigate(SCREENS.TABS, {screen, params}, REUSE);
    else navigation.navigate(screen, params, REUSE);
  }, [destination, dispatch, navigation]);
}
