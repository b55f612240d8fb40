import {type PayloadAction, createSlice} from '@reduxjs/toolkit';

export interface SettingsState {
  /** One tap opens the microphone and the next closes it. */
  latchTalk: boolean;
  /** Off until asked for: any app on the phone can imitate these keys. */
  hardwareKeys: boolean;
  /** Off until asked for: the same button plays and pauses music. */
  headsetButton: boolean;
  satellite: boolean;
  locationExplained: boolean;
}

const initialState: SettingsState = {
  latchTalk: false,
  hardwareKeys: false,
  headsetButton: false,
  satellite: false,
  locationExplained: false,
};

const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (state, {payload}: PayloadAction<Partial<SettingsState>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const {settingsChanged} = settingsSlice.actions;
export default settingsSlice.reducer;
