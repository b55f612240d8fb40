import {t} from '@lingui/core/macro';

import {type Cancel, isKeyed} from '@jobsite/core/radio';
import {warn} from 'src/helpers/warn';
import {focusGate} from 'src/platform/android/focusGate';
import {onHardwareKey} from 'src/platform/android/hardwareKeys';
import {onHeadsetButton} from 'src/platform/android/headsetButton';
import {type RootState, store} from 'src/redux';
import {follow} from 'src/redux/follow';
import {batteryAsked, selectAppOpen, selectWorking} from 'src/redux/phoneSlice';
import {selectTalk} from 'src/redux/radioSlice';

import RadioService from '../../modules/radio-service';
import {setRadioOff} from './radioOff';
import {askForShiftPermissions, followReadiness} from './readiness';
import {selectChannelName, selectLockScreenLine, selectTalkLabel} from './status';
import {latch, pressFromOutside} from './talkButton';
import type {Pocket} from './types';

/** Talk and Stop are two actions, so that a second tap on Stop cannot open the microphone. */
type Action = 'talk' | 'stop' | 'endShift';
/** The service's notification, with the label of each of its buttons. */
type Notice = {title: string; text: string} & Partial<Record<Action, string>>;

function selectNotice(state: RootState): Notice {
  if (!selectWorking(state)) {
    return {title: t`Near a site`, text: t`Checking whether you have walked in or out.`};
  }
  return {
    title: selectLockScreenLine(state),
    text: selectChannelName(state),
    ...(isKeyed(selectTalk(state)) ? {stop: t`Stop talking`} : {talk: selectTalkLabel(state)}),
    endShift: t`End shift`,
  };
}

function followService(): void {
  follow(selectNotice, ({title, text, ...buttons}) => {
    RadioService.show(title, text, Object.keys(buttons), Object.values(buttons)).catch(warn);
  });

  let startedForShift = false;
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
      if (working && !appOpen && startedForShift) return;
      startedForShift = working && appOpen;
      setRadioOff(working && !appOpen);
      const wanted = working ? appOpen : approaching;
      (wanted ? RadioService.start(working, t`Radio`) : RadioService.stop()).catch(onRefused);
    },
  );

  function onRefused(): void {
    startedForShift = false;
    setRadioOff(selectWorking(store.getState()));
  }
  RadioService.addListener('onRefused', onRefused);
}

function holdWithHardwareKey(): Cancel {
  let release: Cancel | null = null;
  const letGo = (): void => {
    release?.();
    release = null;
  };
  const stopListening = onHardwareKey(motion => {
    if (motion === 'down') release ??= pressFromOutside();
    else letGo();
  });
  return () => {
    stopListening();
    letGo();
  };
}

function latchWithHeadset(): Cancel {
  const stopListening = onHeadsetButton(({mayOpen}) => {
    if (latch.isOpen) latch.close();
    else if (mayOpen) latch.open();
  });
  return () => {
    stopListening();
    latch.release();
  };
}

/** Asked once the service is running, because the question takes the app out of the foreground. */
function askAboutBatteryOnce(): void {
  follow(
    state => selectWorking(state) && selectAppOpen(state) && !state.phone.batteryAsked,
    due => {
      if (!due) return;
      store.dispatch(batteryAsked());
      if (RadioService.isBatteryLimited()) RadioService.askToLiftBatteryLimit().catch(warn);
    },
  );
}

export const pocket: Pocket = {
  askForShiftPermissions,
  start(endShift) {
    followService();
    followReadiness();
    askAboutBatteryOnce();

    const actions: Record<Action, () => void> = {talk: latch.open, stop: latch.close, endShift};
    RadioService.addListener('onAction', ({action}) => actions[action as Action]());
    focusGate.headset.onHangUp = latch.release;
    follow(selectWorking, working => (working ? latch.release : undefined));
    follow(
      state => selectWorking(state) && state.settings.hardwareKeys,
      on => (on ? holdWithHardwareKey() : undefined),
    );
    follow(
      state => selectWorking(state) && state.settings.headsetButton,
      on => (on ? latchWithHeadset() : undefined),
    );
  },
};
