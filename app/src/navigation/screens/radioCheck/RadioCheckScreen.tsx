import {t} from '@lingui/core/macro';
import type {ReactElement} from 'react';
import {shallowEqual} from 'react-redux';

import {Header, Screen} from 'src/components';
import {useAppSelector} from 'src/redux';
import {selectLocationPermission, selectLocationPrecision} from 'src/redux/locationSlice';

import CheckRow from './CheckRow';
import VoiceCheckPanel from './VoiceCheckPanel';
import {
  checkBattery,
  checkLocation,
  checkMicrophone,
  checkNotifications,
  checkVolume,
  selectChannelCheck,
  selectSignalCheck,
} from './checks';
import {useDeviceFacts} from './useDeviceFacts';

export default function RadioCheckScreen(): ReactElement {
  const facts = useDeviceFacts();
  const signal = useAppSelector(selectSignalCheck, shallowEqual);
  const channel = useAppSelector(selectChannelCheck, shallowEqual);
  const permission = useAppSelector(selectLocationPermission);
  const precision = useAppSelector(selectLocationPrecision);
  return (
    <Screen scroll header={<Header back title={t`Radio check`} />} footer={<VoiceCheckPanel />}>
      {facts && (
        <>
          <CheckRow title={t`Microphone`} check={checkMicrophone(facts.microphone)} />
          <CheckRow title={t`Volume`} check={checkVolume(facts.volume)} />
          <CheckRow title={t`Signal`} check={signal} />
          <CheckRow title={t`Channel`} check={channel} />
          <CheckRow
            title={t`Location`}
            check={checkLocation({permission, precision}, facts.locationOn)}
          />
          {facts.notifications !== null && (
            <CheckRow title={t`Notifications`} check={checkNotifications(facts.notifications)} />
          )}
          {facts.batteryLimited !== null && (
            <CheckRow title={t`Battery`} check={checkBattery(facts.batteryLimited)} />
          )}
        </>
      )}
    </Screen>
  );
}
