import type {RootState} from 'src/redux';
import {selectAppOpen} from 'src/redux/phoneSlice';
import {selectStanding} from 'src/redux/standingSlice';

import type {Situation} from './cadence';

export const selectSituation = (state: RootState): Situation => ({
  standing: selectStanding(state),
  isAppOpen: selectAppOpen(state),
  isWatched: state.radio.isWatched,
  wakeRings: state.location.rings?.circles ?? null,
});
