import {untilDelivered} from 'src/helpers/untilDelivered';
import {store} from 'src/redux';
import {follow} from 'src/redux/follow';
import {selectHasLocation} from 'src/redux/locationSlice';
import {endingShiftChanged, selectWorking, shiftForgotten} from 'src/redux/phoneSlice';
import {selectStanding} from 'src/redux/standingSlice';

import {selectNeedsLocation, sendShiftEnd} from '.';

/** Sees that a shift which is over on this phone is over on the server too. */
export function followShift(): void {
  // An end that waited for signal must not end a later shift, begun on another device.
  follow(
    state => [selectStanding(state)?.onShift, selectStanding(state)?.shiftEndsAt],
    () => () => void store.dispatch(shiftForgotten()),
  );

  // A phone closes the app when its permission is taken away, so this is often found at launch.
  follow(
    state =>
      selectWorking(state) &&
      state.phone.reportsShift &&
      !selectHasLocation(state) &&
      selectNeedsLocation(state),
    withdrawn => {
      if (withdrawn) store.dispatch(endingShiftChanged(true));
    },
  );

  follow(
    state => state.phone.endingShift && state.standing.isLive,
    owed => (owed ? untilDelivered(sendShiftEnd) : undefined),
  );
}
