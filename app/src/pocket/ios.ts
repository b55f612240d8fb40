import {t} from '@lingui/core/macro';

import type {Cancel} from '@jobsite/core/radio';
import {showToast} from 'src/components/indicators/toast';
import {warn} from 'src/helpers/warn';
import {channel} from 'src/platform/ios/channel';
import {dismissNotification, showNotification} from 'src/push/notifications';
import {type RootState, store} from 'src/redux';
import {follow} from 'src/redux/follow';
import {selectAppOpen, selectWorking} from 'src/redux/phoneSlice';
import {pushChanged} from 'src/redux/pushSlice';
import {selectIsOnline} from 'src/redux/radioSlice';
import {radio} from 'src/socket';

import PushToTalk, {type ChannelState} from '../../modules/push-to-talk';
import {setRadioOff} from './radioOff';
import {askForShiftPermissions, checkVolumeIfDue, followReadiness} from './readiness';
import {selectChannelName} from './status';
import {pressFromOutside} from './talkButton';
import type {Pocket} from './types';

/** Far more calls than can pass while one push is on its way. */
const ENDED_CALLS_KEPT = 50;

const selectWish = (state: RootState): {working: boolean; appOpen: boolean} => ({
  working: selectWorking(state),
  appOpen: selectAppOpen(state),
});

function tellJoinFailed(reason: unknown): void {
  warn(reason);
  showToast(t`Push to Talk could not start. Keep the app open to talk and hear calls.`);
}

/** Joining needs the app open. A shift begun elsewhere joins when it next is. */
function joinOrLeave(): void {
  const state = store.getState();
  const {working, appOpen} = selectWish(state);
  const {ready, joined} = channel.state;
  const lacksChannel = ready && !joined && working;
  setRadioOff(lacksChannel && !appOpen);
  if (joined && !working) PushToTalk.leave().catch(warn);
  if (lacksChannel && appOpen) PushToTalk.join(selectChannelName(state)).catch(tellJoinFailed);
}

function describeChannel(): void {
  if (!channel.state.joined) return;
  const state = store.getState();
  PushToTalk.rename(selectChannelName(state)).catch(warn);
  PushToTalk.setConnected(selectIsOnline(state)).catch(warn);
  PushToTalk.takeMediaKeys(state.settings.headsetButton).catch(warn);
}

function rememberEndedCalls(): (transmissionId: string) => boolean {
  let ids: string[] = [];
  radio.onEvent(event => {
    if (event.type !== 'talker' || event.speaker) return;
    ids = [event.transmissionId, ...ids].slice(0, ENDED_CALLS_KEPT);
  });
  return transmissionId => ids.includes(transmissionId);
}

function showTalker(title: string | null): void {
  const id = 'talker';
  if (title === null) return void dismissNotification(id).catch(warn);
  const body = selectChannelName(store.getState());
  showNotification({id, title, body, silent: true, onScreenAlready: true}).catch(warn);
}

function tellCutOff(): void {
  showNotification({
    id: 'cut_off',
    title: t`Your call was cut off`,
    body: t`The end of it was not sent. Say it again.`,
    onScreenAlready: true,
  }).catch(warn);
}

/** Returns the release of the press that a button outside the app has begun, if one has. */
function answerButton(source: ChannelState['transmitting']): Cancel | void {
  if (source === 'no' || source === 'app') return;
  const stop = (): void => channel.stopTransmitting();
  // Before iOS 17, a headset's or a car's play button transmits whatever the app has asked for.
  if (source === 'headset' && !store.getState().settings.headsetButton) return stop();
  return pressFromOutside(stop);
}

export const pocket: Pocket = {
  askForShiftPermissions,
  start(endShift) {
    let releaseButton: Cancel | void;

    channel.start({
      isOver: rememberEndedCalls(),
      onCutOff: tellCutOff,
      onOwnPlayback: showTalker,
      onChange(now, before) {
        const changed = (key: keyof ChannelState): boolean => now[key] !== before[key];
        if (changed('leftByUser') && now.leftByUser) endShift();
        // A restored channel keeps its saved token until iOS gives another.
        if (now.token || (now.ready && !now.joined)) {
          store.dispatch(pushChanged({pttToken: now.token || null}));
        }
        // A suspended app's socket is dead, though it may not know yet.
        if (changed('pushCount')) radio.checkLink();
        if (changed('audioActive')) checkVolumeIfDue();
        if (changed('transmitting')) {
          releaseButton?.();
          releaseButton = answerButton(now.transmitting);
        }
        if (changed('ready') || changed('joined')) {
          joinOrLeave();
          describeChannel();
        }
      },
    });

    PushToTalk.addListener('onRefused', ({request, message}) => {
      if (request === 'join' && !channel.state.joined) tellJoinFailed(message);
    });
    follow(selectWish, joinOrLeave);
    follow(
      state => [selectChannelName(state), selectIsOnline(state), state.settings.headsetButton],
      describeChannel,
    );
    followReadiness();
  },
};
