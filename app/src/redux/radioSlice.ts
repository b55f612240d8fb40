import {type PayloadAction, createSelector, createSlice} from '@reduxjs/toolkit';

import {
  type Caller,
  type Delivery,
  type LinkState,
  type MissedTransmission,
  type RadioState,
  type RecentTransmission,
  STOPPED_RADIO,
  type TalkState,
  type Talker,
} from '@jobsite/core/radio';

import type {RootState} from './store';

/** A mirror of the radio client's state, for screens. The client is the one that decides. */
const radioSlice = createSlice({
  name: 'radio',
  initialState: STOPPED_RADIO,
  reducers: {
    radioChanged: (_state, {payload}: PayloadAction<RadioState>) => payload,
  },
});

export const {radioChanged} = radioSlice.actions;
export default radioSlice.reducer;

export const selectLink = (state: RootState): LinkState => state.radio.link;
export const selectIsOnline = (state: RootState): boolean => state.radio.link === 'online';
export const selectIsReconnecting = (state: RootState): boolean =>
  state.radio.link === 'reconnecting';
/** The link is up, but nothing is getting through. */
export const selectIsStalled = (state: RootState): boolean => state.radio.signal === 'stalled';
export const selectTalk = (state: RootState): TalkState => state.radio.talk;
export const selectTalker = (state: RootState): Talker | null => state.radio.talker;
export const selectDeliveries = (state: RootState): Delivery[] => state.radio.deliveries;
export const selectRecent = (state: RootState): RecentTransmission[] => state.radio.recent;
export const selectMissed = (state: RootState): MissedTransmission[] => state.radio.missed;
export const selectLastCaller = (state: RootState): Caller | null => state.radio.lastCaller;
export const selectLastCallerId = (state: RootState): string | null =>
  state.radio.lastCaller?.speaker.id ?? null;
export const selectSignalIsWeak = ({radio}: RootState): boolean =>
  radio.link === 'online' && (radio.signal === 'weak' || radio.signal === 'stalled');

export const selectUnseenMissed = createSelector(selectMissed, missed =>
  missed.filter(({seen}) => !seen),
);

/** Whether this phone has a transmission's audio, or can still get it. */
export function selectCanPlay(state: RootState, id: string, now: number): boolean {
  if (selectRecent(state).some(({transmissionId}) => transmissionId === id)) return true;
  const missed = selectMissed(state).find(({transmissionId}) => transmissionId === id);
  return selectIsOnline(state) && now < (missed?.playableUntil ?? 0);
}
