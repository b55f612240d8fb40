import type {Cancel} from '@jobsite/core/radio';
import {warn} from 'src/helpers/warn';
import {type RootState, store} from 'src/redux';
import {follow} from 'src/redux/follow';
import {batteryAsked, selectAppOpen, selectWorking} from 'src/redux/phoneSlice';

import RadioService from '../../../../modules/radio-service';
import {askForShiftPermissions} from '../shiftPermissions';
import {selectChannelName, selectLockScreenLine} from '../status';
import {pressFromOutside} from '../talkButton';
import type {Os} from '../types';
import {KEY_ACTIONS, motionOf} from './hardwareKeys';

const selectNotice = (state: RootState): [title: string, text: string] =>
  selectWorking(state)
    ? [selectLockScreenLine(state), selectChannelName(state)]
    : ['Near a site', 'Checking whether you have walked in or out.'];

function followService(): void {
  follow(
    state => ({
      working: selectWorking(state),
      appOpen: selectAppOpen(state),
      // Without a service, Android gives a background app only a few fixes an hour.
      approaching: state.location.approach !== null,
      permission: state.location.permission,
    }),
    ({working, appOpen, approaching}) => {
      // A shift's service can be started only while the app is open. Then it just carries on.
      if (working && !appOpen) return;
      const notice = selectNotice(store.getState());
      const wanted = working || approaching;
      (wanted ? RadioService.start(working, ...notice) : RadioService.stop()).catch(warn);
    },
  );
  follow(selectNotice, notice => void RadioService.show(...notice).catch(warn));
}

function listenForKeys(): Cancel {
  let release: Cancel | null = null;
  const letGo = (): void => {
    release?.();
    release = null;
  };
  const subscription = RadioService.addListener('onKey', broadcast => {
    const motion = motionOf(broadcast);
    if (motion === 'down') release ??= pressFromOutside();
    if (motion === 'up') letGo();
  });
  RadioService.listenForKeys(KEY_ACTIONS).catch(warn);
  return () => {
    RadioService.listenForKeys([]).catch(warn);
    subscription.remove();
    letGo();
  };
}

export const os: Os = {
  async askForShiftPermissions() {
    await askForShiftPermissions();
    if (store.getState().phone.batteryAsked) return;
    store.dispatch(batteryAsked());
    await RadioService.askToIgnoreBatteryLimits().catch(warn);
  },
  start(endShift) {
    followService();
    RadioService.addListener('onEndShift', endShift);
    follow(
      state => selectWorking(state) && state.settings.hardwareKeys,
      on => (on ? listenForKeys() : undefined),
    );
  },
};
