import type {Cancel} from '@jobsite/core/radio';
import {showToast} from 'src/components/indicators/toast';
import {warn} from 'src/helpers/warn';
import {type RootState, store} from 'src/redux';
import {follow} from 'src/redux/follow';
import {selectAppOpen, selectWorking} from 'src/redux/phoneSlice';
import {pushChanged} from 'src/redux/pushSlice';
import {selectIsOnline} from 'src/redux/radioSlice';
import {radio} from 'src/socket';

import PushToTalk, {type ChannelState} from '../../../../modules/push-to-talk';
import {askForShiftPermissions} from '../shiftPermissions';
import {selectChannelName} from '../status';
import {pressFromOutside} from '../talkButton';
import type {Os} from '../types';
import {channel} from './channel';

const selectWish = (state: RootState): {working: boolean; appOpen: boolean} => ({
  working: selectWorking(state),
  appOpen: selectAppOpen(state),
});

const tellJoinFailed = ({message}: {message: string}): void =>
  showToast(`The radio could not start. ${message}`);

/** Joining needs the app open. A shift begun elsewhere joins when it next is. */
function joinOrLeave(): void {
  const state = store.getState();
  const {working, appOpen} = selectWish(state);
  const {ready, joined} = channel.state;
  if (joined && !working) PushToTalk.leave().catch(warn);
  else if (ready && !joined && working && appOpen) {
    PushToTalk.join(selectChannelName(state)).catch(tellJoinFailed);
  }
}

function describeChannel(): void {
  if (!channel.state.joined) return;
  const state = store.getState();
  PushToTalk.rename(selectChannelName(state)).catch(warn);
  PushToTalk.setConnected(selectIsOnline(state)).catch(warn);
}

export const os: Os = {
  askForShiftPermissions,
  start(endShift) {
    let releaseButton: Cancel | null = null;

    channel.start((now, before) => {
      const changed = (key: keyof ChannelState): boolean => now[key] !== before[key];
      if (changed('leftByUser') && now.leftByUser) endShift();
      // A restored channel keeps its saved token until iOS gives another.
      if (now.token || (now.ready && !now.joined)) {
        store.dispatch(pushChanged({pttToken: now.token || null}));
      }
      // A suspended app's socket is dead, though it may not know yet.
      if (changed('pushCount')) radio.checkLink();
      if (changed('transmitting')) {
        releaseButton?.();
        releaseButton =
          now.transmitting === 'system' ? pressFromOutside(() => channel.stopTransmitting()) : null;
      }
      if (changed('ready') || changed('joined')) {
        joinOrLeave();
        describeChannel();
      }
    });

    PushToTalk.addListener('onRefused', refusal => {
      if (refusal.request === 'join' && !channel.state.joined) tellJoinFailed(refusal);
    });
    follow(selectWish, joinOrLeave);
    follow(state => [selectChannelName(state), selectIsOnline(state)], describeChannel);
  },
};
